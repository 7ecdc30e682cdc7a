import {
  calculateDepthAtMachineY,
  calculateMachineY,
  calculateStackHeight,
  type RamReference,
} from "@bendline/bending";

import type { TextContext } from "../../common/steps/describeIssue";
import { describeStep, type StepDescription } from "../../common/steps/describeStep";
import type { PlannedStep } from "../../common/steps/plannedPart";
import type { Machine } from "../../services/api/records";

/** Converts between the depth from sheet contact and the Y that a screen shows for one step. */
export type DepthScale = {
  toDisplayed(depthMm: number): number;
  toDepth(displayedMm: number): number;
};

const CONTACT_SCALE: DepthScale = {
  toDisplayed: (depthMm) => depthMm,
  toDepth: (depthMm) => depthMm,
};

/** Without `reference`, Y is the depth from sheet contact. */
export function createDepthScale(
  { punch, die, thicknessMm }: PlannedStep,
  reference: RamReference | undefined,
): DepthScale {
  if (!reference) return CONTACT_SCALE;
  const stackHeightMm = calculateStackHeight(punch, die, thicknessMm);
  return {
    toDisplayed: (depthMm) => calculateMachineY(reference, stackHeightMm, depthMm),
    toDepth: (machineYMm) => calculateDepthAtMachineY(reference, stackHeightMm, machineYMm),
  };
}

export function getDisplayedDepth(
  step: PlannedStep,
  reference: RamReference | undefined,
): number | null {
  return step.depthMm === null ? null : createDepthScale(step, reference).toDisplayed(step.depthMm);
}

export function describeScaledStep(
  step: PlannedStep,
  machine: Machine,
  reference: RamReference | undefined,
  context: TextContext,
): StepDescription {
  return describeStep({ ...step, depthMm: getDisplayedDepth(step, reference) }, machine, context);
}
