import type { RamReference } from "@bendline/bending";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../common/components/Button";
import { ConfirmDialog } from "../../../common/components/ConfirmDialog";
import { Notice } from "../../../common/components/Notice";
import { useKeypadStore } from "../../../common/fields/KeypadProvider";
import { compareTools } from "../../../common/text/toolOrder";
import { formatQuantity } from "../../../common/units/formatQuantity";
import { FINE_LENGTH, type LengthUnit } from "../../../common/units/quantities";
import { useLiveRecords } from "../../../context/useRecords";
import { FieldGroup } from "../components/FieldGroup";
import { useSetup } from "../hooks/useSetup";
import { RamReferenceDialog } from "./RamReferenceDialog";

type Props = {
  reference: RamReference | null;
  /** The unit that the machine's controller shows. */
  lengthUnit: LengthUnit;
  onChange: (reference: RamReference | null) => void;
};

export function RamReferenceSection({ reference, lengthUnit, onChange }: Props): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: "setup.reference" });
  const { isReadOnly } = useSetup();
  const keypadStore = useKeypadStore();
  const { data: tools = [] } = useLiveRecords("tools");
  const [dialog, setDialog] = useState<"measure" | "remove" | null>(null);
  const reading = FINE_LENGTH[lengthUnit];
  const hasToolPair = new Set(tools.map(({ kind }) => kind)).size === 2;

  function startMeasuring(): void {
    keypadStore.getState().hideKeypad();
    setDialog("measure");
  }

  function applyReference(newReference: RamReference | null): void {
    setDialog(null);
    onChange(newReference);
  }

  return (
    <FieldGroup title={t("title")} description={t("help")}>
      {reference ? (
        <Notice
          tone="success"
          title={t("isSet")}
          message={t(`summary.${reference.direction}`, {
            reading: formatQuantity(reference.readingMm, reading),
            stack: formatQuantity(reference.stackHeightMm, reading),
          })}
        />
      ) : (
        <Notice
          tone="neutral"
          title={t("isNotSet")}
          message={hasToolPair ? t("notSetMessage") : t("needsTools")}
        />
      )}
      {!isReadOnly && (
        <View style={styles.actions}>
          <Button
            variant="tonal"
            label={reference ? t("repeat") : t("start")}
            isDisabled={!hasToolPair}
            onPress={startMeasuring}
          />
          {reference && (
            <Button variant="dangerText" label={t("remove")} onPress={() => setDialog("remove")} />
          )}
        </View>
      )}
      {dialog === "measure" && (
        <RamReferenceDialog
          tools={[...tools].sort(compareTools)}
          reading={reading}
          onSubmit={applyReference}
          onDismiss={() => setDialog(null)}
        />
      )}
      {dialog === "remove" && (
        <ConfirmDialog
          isDestructive
          title={t("removeTitle")}
          message={t("removeMessage")}
          confirmLabel={t("remove")}
          onConfirm={() => applyReference(null)}
          onDismiss={() => setDialog(null)}
        />
      )}
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});
