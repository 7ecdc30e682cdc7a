import { useState, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../common/components/Button";
import { Notice } from "../../../common/components/Notice";
import { useLayout } from "../../../common/layout/LayoutProvider";
import { useQueueStatus } from "../hooks/useQueueStatus";
import type { EditorState } from "../hooks/useRecordForm";
import { useSetup } from "../hooks/useSetup";
import { DeleteRecordDialog } from "./DeleteRecordDialog";
import { EditorPanel } from "./EditorPanel";

type Props = PropsWithChildren<{
  editor: EditorState;
  preview: ReactNode;
  onDuplicate?: () => void;
}>;

/** Surrounds the fields of a machine, tool or material with its notices and actions. */
export function RecordEditor({ editor, preview, onDuplicate, children }: Props): ReactNode {
  const { collection, record, isSaving, saveError, saveRecord } = editor;
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const { navigation, isReadOnly } = useSetup();
  const queueStatus = useQueueStatus(record.id);
  const [isDeleting, setIsDeleting] = useState(false);
  const isStored = record.version !== undefined;

  const footer = isReadOnly ? (
    <Notice tone="neutral" icon="lock-outline" message={t("setup.readOnlyMessage")} />
  ) : (
    <>
      {saveError !== undefined && <Notice tone="error" message={saveError} />}
      <View style={styles.actions}>
        {isStored && (
          <Button
            isCompact={isPhone}
            variant="dangerText"
            label={t("common.delete")}
            onPress={() => setIsDeleting(true)}
          />
        )}
        {isStored && onDuplicate && (
          <Button
            isCompact={isPhone}
            variant="text"
            label={t("common.duplicate")}
            onPress={onDuplicate}
          />
        )}
        <Button
          isCompact={isPhone}
          isPending={isSaving}
          label={saveError === undefined ? t("common.save") : t("common.retry")}
          onPress={saveRecord}
          style={styles.saveButton}
        />
      </View>
    </>
  );

  return (
    <EditorPanel preview={preview} footer={footer} isNarrow={collection === "tools"}>
      {queueStatus && queueStatus !== "waiting" && (
        <Notice
          tone="error"
          message={t(`setup.sync.${queueStatus}Message`)}
          action={{
            label: t("setup.sync.review"),
            onPress: () => navigation.navigate("Sync", { recordId: record.id }),
          }}
        />
      )}
      {record.hasTypicalValues && (
        <Notice
          tone="warning"
          message={isReadOnly ? t("setup.typicalReadOnly") : t(`setup.${collection}.typical`)}
        />
      )}
      {children}
      {isDeleting && (
        <DeleteRecordDialog
          collection={collection}
          record={record}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </EditorPanel>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap" },
  saveButton: { flexGrow: 1, maxWidth: 150, marginLeft: "auto" },
});
