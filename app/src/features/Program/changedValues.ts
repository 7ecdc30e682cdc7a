import type { RamReference } from "@bendline/bending";

import type { TextContext } from "../../common/steps/describeIssue";
import type { PlannedStep } from "../../common/steps/plannedPart";
import type { Machine, Step } from "../../services/api/records";
import { describeScaledStep } from "./depthScale";
import type { Column } from "./program";

const RECORDED_FIELDS = [
  "depthMm",
  "backgaugeMm",
  "gaugeHeightMm",
  "retractMm",
  "flip",
  "rotate",
] as const;

export function haveValuesChanged(
  steps: readonly PlannedStep[],
  savedSteps: readonly Step[],
): boolean {
  return steps.some((step, index) =>
    RECORDED_FIELDS.some((field) => step[field] !== savedSteps[index][field]),
  );
}

/** The saved text of each axis value that differs from the current one. */
export function getPreviousTexts(
  step: PlannedStep,
  savedStep: Step,
  machine: Machine,
  reference: RamReference | undefined,
  context: TextContext,
): Partial<Record<Column, string>> {
  const { depth, backgauge, gaugeHeight } = describeScaledStep(
    { ...step, ...savedStep },
    machine,
    reference,
    context,
  );
  return {
    depth: step.depthMm === savedStep.depthMm ? undefined : depth.text,
    backgauge: step.backgaugeMm === savedStep.backgaugeMm ? undefined : backgauge.text,
    r: step.gaugeHeightMm === savedStep.gaugeHeightMm ? undefined : gaugeHeight.text,
  };
}
