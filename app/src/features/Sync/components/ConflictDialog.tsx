import { useMutation } from "@tanstack/react-query";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Dialog } from "../../../common/components/Dialog";
import { Notice } from "../../../common/components/Notice";
import { Text } from "../../../common/components/Text";
import { useErrorSnackbar } from "../../../context/useErrorText";
import { usePart } from "../../../context/useRecords";
import { useShop } from "../../../context/useShop";
import { isLive } from "../../../services/api/recordRules";
import type { QueueEntry } from "../../../services/sync/queueEntries";
import type { Resolution } from "../../../services/sync/resolution";
import { getEntryName } from "../getEntryName";
import { DifferenceTable } from "./DifferenceTable";
import { VersionPreview } from "./VersionPreview";

type Props = {
  entry: QueueEntry;
  onDismiss: () => void;
  onResolved: (resolution: Resolution) => void;
};

function explainConflict(
  { operation, localRecord, serverRecord, isPartDeleted }: QueueEntry,
  t: TFunction,
): string {
  if (operation === "delete") return t("sync.conflict.deletedHere");
  if (isPartDeleted) return t("sync.conflict.partDeletedOnServer");
  if (!serverRecord) return t("sync.conflict.missingOnServer");
  if (serverRecord.version <= localRecord.version) return t("sync.conflict.olderOnServer");
  return isLive(serverRecord) ? t("sync.conflict.edited") : t("sync.conflict.deletedOnServer");
}

export function ConflictDialog({ entry, onDismiss, onResolved }: Props): ReactNode {
  const { t } = useTranslation();
  const { sync } = useShop();
  const hasDraft = usePart(entry.id).data?.draft !== undefined;
  const { mutate, isPending } = useMutation({
    mutationFn: (choice: "mine" | "server") =>
      choice === "mine" ? sync.keepMine(entry) : sync.takeServer(entry).then(() => ({})),
    onSuccess: onResolved,
    onError: useErrorSnackbar(),
  });

  return (
    <Dialog
      title={t("sync.conflict.title", { name: getEntryName(entry, t) })}
      maxWidth={640}
      onDismiss={onDismiss}
      actions={[
        { label: t("sync.conflict.later"), variant: "neutralText", onPress: onDismiss },
        {
          label: t("sync.conflict.keepMine"),
          variant: "tonal",
          isPending,
          onPress: () => mutate("mine"),
        },
        {
          label: t("sync.conflict.takeServer"),
          variant: "tonal",
          isPending,
          onPress: () => mutate("server"),
        },
      ]}
    >
      <Text color="secondaryText">{explainConflict(entry, t)}</Text>
      <View style={styles.versions}>
        <VersionPreview title={t("sync.conflict.mine")} record={entry.localRecord} />
        <VersionPreview title={t("sync.conflict.server")} record={entry.serverRecord} />
      </View>
      <DifferenceTable entry={entry} />
      {hasDraft && <Notice tone="warning" message={t("sync.conflict.draft")} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  versions: { flexDirection: "row", gap: 12 },
});
