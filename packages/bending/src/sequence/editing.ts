import type { StepParameters } from "../plan";
import { getFormedMask, getSideBits } from "../step/bendMasks";

export type StepChanges = Partial<
  Pick<StepParameters, "gaugeSide" | "punchId" | "punchReversed" | "dieId">
>;

/** Drops the derived values of an evaluated or a stored step. */
export function toStepParameters(step: StepParameters): StepParameters {
  const { bendIndex, gaugeSide, punchId, punchReversed, dieId, backgaugeCorrectionMm } = step;
  const parameters = { bendIndex, gaugeSide, punchId, punchReversed, dieId };
  return backgaugeCorrectionMm ? { ...parameters, backgaugeCorrectionMm } : parameters;
}

export function haveSameTools(first: StepParameters, second: StepParameters): boolean {
  return (
    first.punchId === second.punchId &&
    first.punchReversed === second.punchReversed &&
    first.dieId === second.dieId
  );
}

/** A change of the gauged side or of a tool clears the step's backgauge correction. */
export function updateStep(step: StepParameters, changes: StepChanges): StepParameters {
  const updated = { ...step, ...changes };
  const isUnchanged = updated.gaugeSide === step.gaugeSide && haveSameTools(updated, step);
  return toStepParameters(isUnchanged ? updated : { ...updated, backgaugeCorrectionMm: 0 });
}

/** The bends on the gauged side that earlier steps have formed. */
function getGaugedShape(steps: readonly StepParameters[], stepIndex: number): number {
  const { bendIndex, gaugeSide } = steps[stepIndex];
  return getSideBits(getFormedMask(steps, stepIndex), bendIndex, gaugeSide);
}

/** The index in `otherSteps` with the bend, gauging and tools of `steps[stepIndex]`, or −1. */
export function findEquivalentStep(
  otherSteps: readonly StepParameters[],
  steps: readonly StepParameters[],
  stepIndex: number,
): number {
  const step = steps[stepIndex];
  return otherSteps.findIndex(
    (other, otherIndex) =>
      other.bendIndex === step.bendIndex &&
      other.gaugeSide === step.gaugeSide &&
      haveSameTools(other, step) &&
      getGaugedShape(otherSteps, otherIndex) === getGaugedShape(steps, stepIndex),
  );
}

/** Without `correctionMm`, or with 0, the step's correction is removed. */
export function setBackgaugeCorrection<T extends StepParameters>(
  steps: readonly T[],
  stepIndex: number,
  correctionMm?: number,
): T[] {
  return steps.map((step, index) =>
    index === stepIndex ? { ...step, backgaugeCorrectionMm: correctionMm || undefined } : step,
  );
}

/** Gives `steps` the corrections of the `previousSteps` that have the same gauging and tools. */
export function carryOverCorrections(
  previousSteps: readonly StepParameters[],
  steps: readonly StepParameters[],
): StepParameters[] {
  return steps.map((step, index) => {
    const match = previousSteps[findEquivalentStep(previousSteps, steps, index)];
    return toStepParameters({ ...step, backgaugeCorrectionMm: match?.backgaugeCorrectionMm });
  });
}

/** Clears the backgauge correction of every step whose gauged side changes shape. */
export function moveStep(
  steps: readonly StepParameters[],
  fromIndex: number,
  toIndex: number,
): StepParameters[] {
  const reordered = steps.filter((_, index) => index !== fromIndex);
  reordered.splice(toIndex, 0, steps[fromIndex]);
  return carryOverCorrections(steps, reordered);
}
