import {
  correctBackgauge,
  evaluateSequence,
  getMeasurementTarget,
  MAX_BACKGAUGE_CORRECTION_MM,
  setBackgaugeCorrection,
  type MeasurementTarget,
} from "@bendline/bending";
import type { TFunction } from "i18next";
import { useState, type ReactNode } from "react";

import { Dialog } from "../../../common/components/Dialog";
import { Notice } from "../../../common/components/Notice";
import { isTypedLength } from "../../../common/drawings/profile/roughProfile";
import { NumberField } from "../../../common/fields/NumberField";
import { useDelayedFlag } from "../../../common/hooks/useDelayedFlag";
import { describeIssue } from "../../../common/steps/describeIssue";
import type { PlannedPart } from "../../../common/steps/plannedPart";
import { useTextContext } from "../../../common/steps/useTextContext";
import { describeReferences } from "../../../common/text/describeReferences";
import { TYPING_DELAY_MS } from "../../../common/theme/metrics";
import { formatQuantity } from "../../../common/units/formatQuantity";
import { LENGTH, type Quantity } from "../../../common/units/quantities";
import { useUnits } from "../../../common/units/UnitsProvider";
import { StepField } from "./StepField";

type Props = {
  planned: PlannedPart;
  initialStepIndex: number;
  /** `correctionMm` is undefined to remove the step's correction. */
  onSave: (stepIndex: number, correctionMm: number | undefined) => void;
  onDismiss: () => void;
};

function describeTarget(
  { flangeIndices, lengthMm, bendReference, farReference }: MeasurementTarget,
  length: Quantity,
  t: TFunction,
): string {
  return t(`program.length.${flangeIndices.length === 1 ? "target" : "flatTarget"}`, {
    numbers: flangeIndices.map((index) => index + 1).join(", "),
    length: formatQuantity(lengthMm, length),
    references: describeReferences([bendReference, farReference], t).toLowerCase(),
  });
}

export function LengthDialog({ planned, initialStepIndex, onSave, onDismiss }: Props): ReactNode {
  const context = useTextContext();
  const { t } = context;
  const { length } = useUnits();
  const [stepIndex, setStepIndex] = useState(initialStepIndex);
  const [measuredMm, setMeasuredMm] = useState<number | null>(null);
  const { input, steps } = planned;
  const step = steps[stepIndex];
  const target = getMeasurementTarget(input, steps, stepIndex);
  const result = isTypedLength(measuredMm)
    ? correctBackgauge(step, target.lengthMm, measuredMm)
    : undefined;
  const correctedStep = result?.isWithinLimit
    ? evaluateSequence(input, setBackgaugeCorrection(steps, stepIndex, result.correctionMm)).steps[
        stepIndex
      ]
    : undefined;
  const backgaugeMm = correctedStep?.backgaugeMm ?? null;
  const travelIssue = correctedStep?.issues.find(({ code }) => code === "gaugeUnreachable");
  const isRefusalShown = useDelayedFlag(
    result !== undefined && backgaugeMm === null,
    TYPING_DELAY_MS,
  );

  function saveCorrection(correctionMm?: number): void {
    onSave(stepIndex, correctionMm);
    onDismiss();
  }

  return (
    <Dialog
      title={t("program.length.action")}
      isKeypadBeside
      hasUnsavedInput={measuredMm !== null}
      onDismiss={onDismiss}
      actions={[
        ...(step.backgaugeCorrectionMm
          ? [
              {
                label: t("program.length.remove"),
                variant: "dangerText" as const,
                onPress: () => saveCorrection(),
              },
            ]
          : []),
        { label: t("common.cancel"), variant: "neutralText", onPress: onDismiss },
        {
          label: t("common.save"),
          isDisabled: backgaugeMm === null,
          onPress: () => saveCorrection(result?.correctionMm),
        },
      ]}
    >
      <StepField planned={planned} stepIndex={stepIndex} onChange={setStepIndex} />
      <NumberField
        autoFocus
        label={t("program.length.measured")}
        value={measuredMm}
        helperText={describeTarget(target, length, t)}
        onChange={(value) => setMeasuredMm(value)}
      />
      {backgaugeMm !== null && (
        <Notice
          tone="success"
          title={t("program.length.result", {
            backgauge: formatQuantity(backgaugeMm, LENGTH[input.machine.lengthUnit]),
          })}
          message={t("program.length.resultMessage")}
        />
      )}
      {isRefusalShown && (
        <Notice
          tone="error"
          message={
            travelIssue
              ? describeIssue(travelIssue, input.machine, context)
              : t("program.length.tooLarge", {
                  limit: formatQuantity(MAX_BACKGAUGE_CORRECTION_MM, length),
                })
          }
        />
      )}
    </Dialog>
  );
}
