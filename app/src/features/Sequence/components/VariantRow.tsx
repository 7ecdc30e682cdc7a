import { evaluateSequence, summarizePlan } from "@bendline/bending";
import type { TFunction } from "i18next";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "../../../common/components/Badge";
import { Button } from "../../../common/components/Button";
import { ConfirmDialog } from "../../../common/components/ConfirmDialog";
import { IconButton } from "../../../common/components/IconButton";
import { ListRow } from "../../../common/components/ListRow";
import { NameDialog } from "../../../common/components/NameDialog";
import { OptionsMenu, type MenuOption } from "../../../common/components/OptionsMenu";
import { createPlanInput, type ShopPlanInput } from "../../../common/steps/plannedPart";
import { formatRecordName } from "../../../common/text/formatRecordName";
import { joinDetails } from "../../../common/text/joinDetails";
import { useOpenPart } from "../../../context/part/OpenPartProvider";
import type { PartSequence } from "../../../context/part/sequenceRecords";
import { useErrorSnackbar } from "../../../context/useErrorText";
import { useShop } from "../../../context/useShop";

type Props = { sequence: PartSequence; input: ShopPlanInput; onUse: () => void };

function describeVariant(input: ShopPlanInput, { steps }: PartSequence, t: TFunction): string {
  const plan = evaluateSequence(input, steps);
  if (plan.steps.length === 0) return t("sequence.variants.stale");
  const { toolChangeCount, handlingCount, criticalCount, directCriticalCount } = summarizePlan(
    input.part,
    plan,
  );
  return joinDetails(
    !plan.isValid && t("sequence.variants.invalid"),
    formatRecordName(input.machine, t),
    t("sequence.variants.toolChanges", { count: toolChangeCount }),
    t("sequence.variants.handling", { count: handlingCount }),
    criticalCount > 0 &&
      t("sequence.variants.critical", { directCount: directCriticalCount, total: criticalCount }),
  );
}

export function VariantRow({ sequence, input, onUse }: Props): ReactNode {
  const { t } = useTranslation();
  const { records } = useShop();
  const showError = useErrorSnackbar();
  const { sequences, activeSequence, machines, testBends, saveVariant } = useOpenPart();
  const [dialog, setDialog] = useState<"rename" | "delete" | null>(null);
  const { id, name } = sequence;
  const machine = machines.find((other) => other.id === sequence.machineId) ?? input.machine;

  function renameVariant(newName: string): void {
    saveVariant({ ...sequence, name: newName });
    setDialog(null);
  }

  const options: MenuOption[] = [
    { label: t("common.rename"), icon: "pencil-outline", onPress: () => setDialog("rename") },
    {
      label: t("common.delete"),
      icon: "delete-outline",
      isDestructive: true,
      isDisabled: sequences.length === 1,
      onPress: () => setDialog("delete"),
    },
  ];

  return (
    <ListRow
      icon="format-list-numbered"
      title={name}
      description={describeVariant(createPlanInput(input, machine, testBends), sequence, t)}
    >
      {id === activeSequence?.id ? (
        <Badge tone="success" icon="check" label={t("sequence.variants.inUse")} />
      ) : (
        <Button
          isCompact
          variant="tonal"
          label={t("sequence.variants.use")}
          accessibilityLabel={t("sequence.variants.useLabel", { name })}
          onPress={onUse}
        />
      )}
      <OptionsMenu
        options={options}
        renderAnchor={(openMenu) => (
          <IconButton
            icon="dots-vertical"
            label={t("sequence.variants.actions", { name })}
            onPress={openMenu}
          />
        )}
      />
      {dialog === "rename" && (
        <NameDialog
          title={t("common.rename")}
          initialName={name}
          onSave={renameVariant}
          onDismiss={() => setDialog(null)}
        />
      )}
      {dialog === "delete" && (
        <ConfirmDialog
          isDestructive
          title={t("sequence.variants.deleteTitle", { name })}
          message={t("sequence.variants.deleteMessage")}
          confirmLabel={t("common.delete")}
          onConfirm={() => void records.delete("sequences", id).catch(showError)}
          onDismiss={() => setDialog(null)}
        />
      )}
    </ListRow>
  );
}
