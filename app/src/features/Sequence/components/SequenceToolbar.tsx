import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, type ButtonProps } from "../../../common/components/Button";
import { Dialog } from "../../../common/components/Dialog";
import { IconButton } from "../../../common/components/IconButton";
import { NameDialog } from "../../../common/components/NameDialog";
import { useLayout } from "../../../common/layout/LayoutProvider";
import type { PlannedPart } from "../../../common/steps/plannedPart";
import { sortByName } from "../../../common/text/names";
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE } from "../../../common/theme/metrics";
import { useOpenPart } from "../../../context/part/OpenPartProvider";
import type { PartSequence } from "../../../context/part/sequenceRecords";
import type { AutoSequence } from "../hooks/useAutoSequence";
import type { SequenceEditor } from "../hooks/useSequenceEditor";
import { useSequenceStyles } from "../styles/useSequenceStyles";
import { MountedToolsDialog } from "./MountedToolsDialog";
import { VariantRow } from "./VariantRow";

type Props = { planned: PlannedPart; editor: SequenceEditor; autoSequence: AutoSequence };

export function SequenceToolbar({ planned, editor, autoSequence }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useSequenceStyles();
  const { isPhone } = useLayout();
  const { sequences, activeSequence, saveSequence } = useOpenPart();
  const [dialog, setDialog] = useState<"mountedTools" | "variants" | "newVariant" | null>(null);
  const { input } = planned;
  const name = activeSequence?.name ?? "";

  function closeDialog(): void {
    setDialog(null);
  }

  function saveAsVariant(variantName: string): void {
    editor.saveAsVariant(variantName);
    closeDialog();
  }

  function switchVariant(sequence: PartSequence): void {
    saveSequence(sequence);
    closeDialog();
  }

  const saveAction = {
    label: t("sequence.variants.save"),
    variant: "tonal",
    onPress: () => setDialog("newVariant"),
  } satisfies ButtonProps;

  return (
    <View style={styles.toolbar}>
      <Button
        isCompact={isPhone}
        icon={isPhone ? undefined : "auto-fix"}
        label={t("sequence.auto")}
        isPending={autoSequence.progress !== null}
        onPress={() => autoSequence.startSearch(input)}
      />
      <IconButton
        icon="tools"
        label={t("sequence.mounted.title")}
        color="onPrimaryContainer"
        containerColor="primaryContainer"
        size={isPhone ? MIN_TOUCH_SIZE : CONTROL_HEIGHT}
        onPress={() => setDialog("mountedTools")}
      />
      <Button
        isIconTrailing
        isCompact={isPhone}
        variant="neutral"
        icon="menu-down"
        label={name}
        accessibilityLabel={t("sequence.variants.label", { name })}
        onPress={() => setDialog("variants")}
        style={styles.variantButton}
      />
      {!isPhone && <Button {...saveAction} />}
      {dialog === "mountedTools" && (
        <MountedToolsDialog
          planned={planned}
          onPlan={(tools) => autoSequence.startSearch({ ...input, tools })}
          onDismiss={closeDialog}
        />
      )}
      {dialog === "variants" && (
        <Dialog
          title={t("sequence.variants.title")}
          maxWidth={680}
          onDismiss={closeDialog}
          actions={[saveAction, { label: t("common.close"), onPress: closeDialog }]}
        >
          {sortByName(sequences).map((sequence) => (
            <VariantRow
              key={sequence.id}
              sequence={sequence}
              input={input}
              onUse={() => switchVariant(sequence)}
            />
          ))}
        </Dialog>
      )}
      {dialog === "newVariant" && (
        <NameDialog
          title={t("sequence.variants.save")}
          initialName={t("sequence.variants.suggestedName", { number: sequences.length + 1 })}
          onSave={saveAsVariant}
          onDismiss={closeDialog}
        />
      )}
    </View>
  );
}
