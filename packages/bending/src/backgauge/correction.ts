import { calculateEndOffset, resolveLengthReference } from "../part/lengthReferences";
import type { StepParameters } from "../plan";
import type { LengthReference, PlanInput } from "../records";
import { getAdjacentBend, getAdjacentFlange, getFormedMask, hasBend } from "../step/bendMasks";
import { createSequenceContext } from "../step/stepContext";
import { roundAxisValue } from "../tolerances";

export const MAX_BACKGAUGE_CORRECTION_MM = 5;

/** The straight leg that a step's X sets: from its bend to the first formed bend or the cut edge. */
export type MeasurementTarget = {
  /** From the bend outward. With more than one, the leg is measured before the later steps. */
  flangeIndices: number[];
  /** Adjusted length between the two references. */
  lengthMm: number;
  bendReference: LengthReference;
  /** Null at a cut edge. */
  farReference: LengthReference | null;
};

export function getMeasurementTarget(
  input: PlanInput,
  steps: readonly StepParameters[],
  stepIndex: number,
): MeasurementTarget {
  const { bends, outsideLengthsMm } = createSequenceContext(input, steps).adjustedProfile;
  const { bendIndex, gaugeSide } = steps[stepIndex];
  const flatMask = ((1 << bends.length) - 1) & ~getFormedMask(steps, stepIndex);

  const flangeIndices = [getAdjacentFlange(bendIndex, gaugeSide)];
  let outsideLengthMm = outsideLengthsMm[flangeIndices[0]];
  let farBendIndex = getAdjacentBend(flangeIndices[0], gaugeSide);
  while (hasBend(flatMask, farBendIndex)) {
    const flangeIndex = getAdjacentFlange(farBendIndex, gaugeSide);
    flangeIndices.push(flangeIndex);
    outsideLengthMm += outsideLengthsMm[flangeIndex] - bends[farBendIndex].deductionMm;
    farBendIndex = getAdjacentBend(flangeIndex, gaugeSide);
  }

  const nearFlange = input.part.flanges[flangeIndices[0]];
  const farFlange = input.part.flanges[flangeIndices[flangeIndices.length - 1]];
  const nearReference = gaugeSide === "end" ? nearFlange.startReference : nearFlange.endReference;
  const farReference = gaugeSide === "end" ? farFlange.endReference : farFlange.startReference;
  const farBend = bends[farBendIndex];
  return {
    flangeIndices,
    lengthMm:
      outsideLengthMm -
      calculateEndOffset(nearReference, bends[bendIndex]) -
      calculateEndOffset(farReference, farBend),
    bendReference: resolveLengthReference(nearReference, bends[bendIndex].angleDeg),
    farReference: farBend ? resolveLengthReference(farReference, farBend.angleDeg) : null,
  };
}

/** The step's new `backgaugeCorrectionMm`. It must not be stored unless `isWithinLimit`. */
export function correctBackgauge(
  { backgaugeCorrectionMm = 0 }: Pick<StepParameters, "backgaugeCorrectionMm">,
  targetLengthMm: number,
  measuredLengthMm: number,
): { correctionMm: number; isWithinLimit: boolean } {
  const correctionMm = roundAxisValue(backgaugeCorrectionMm + targetLengthMm - measuredLengthMm);
  return { correctionMm, isWithinLimit: Math.abs(correctionMm) <= MAX_BACKGAUGE_CORRECTION_MM };
}
