import type { ReactNode } from "react";

import { Dialog } from "../../../common/components/Dialog";
import { Notice } from "../../../common/components/Notice";
import { Text } from "../../../common/components/Text";
import { AxisCard } from "../../../common/steps/AxisCard";
import type { PlannedStep } from "../../../common/steps/plannedPart";
import { useTextContext } from "../../../common/steps/useTextContext";
import type { Machine } from "../../../services/api/records";
import { describeScaledStep } from "../depthScale";
import { useToolConfirmations } from "../hooks/useToolConfirmations";

type Props = { step: PlannedStep; machine: Machine; onDismiss: () => void };

export function ConfirmToolsDialog({ step, machine, onDismiss }: Props): ReactNode {
  const context = useTextContext();
  const { t } = context;
  const { confirmTools } = useToolConfirmations(machine);
  const {
    depth: reading,
    punch,
    die,
  } = describeScaledStep({ ...step, depthMm: 0 }, machine, machine.ramReference, context);

  function confirmReading(): void {
    confirmTools(step);
    onDismiss();
  }

  return (
    <Dialog
      title={t("program.confirmTools.title")}
      onDismiss={onDismiss}
      actions={[
        { label: t("common.cancel"), variant: "neutralText", onPress: onDismiss },
        {
          label: t("program.confirmTools.confirm", { reading: reading.text }),
          onPress: confirmReading,
        },
      ]}
    >
      <Text variant="bodyLarge">{t("program.confirmTools.instructions", { punch, die })}</Text>
      <AxisCard label={t("program.confirmTools.reading")} value={reading} fontSize={56} />
      <Notice tone="warning" message={t("program.confirmTools.warning")} />
    </Dialog>
  );
}
