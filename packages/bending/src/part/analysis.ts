import type { PartInput } from "../records";
import type { Adjustment } from "./adjustment";
import { calculateForce } from "./formulas";
import { calculateBendLines, resolvePart, type Bend } from "./profile";
import { selectDieOpenings, type DieChoice, type DieSource } from "./toolSelection";
import { validateProfile, type ProfileIssue } from "./validation";

export type PartAnalysis = {
  /** Not for display when `issues` has `flatLengthNotPositive`. */
  flatLengthMm: number;
  /** The drawing's lengths as outside lengths, before adjustment. */
  outsideLengthsMm: number[];
  bends: Bend[];
  /** The origin of each bend's `dieOpeningMm`. */
  dieSource: DieSource;
  /** The maximum over the bends. */
  forceKnPerM: number;
  /** Present when the part has a `bendLengthMm`. */
  forceKn?: number;
  issues: ProfileIssue[];
  adjustment: Adjustment;
  /** From the cut edge of flange 0, on the adjusted blank. */
  bendLinesMm: number[];
};

/** Uses the dies of `stepParameters`, else the preferred owned die, else an opening of 8·T. */
export function calculateFlatLength(
  input: PartInput,
  stepParameters?: readonly DieChoice[],
): number {
  return resolvePart(input, selectDieOpenings(input, stepParameters).openingsMm).flatLengthMm;
}

/** Selects dies as `calculateFlatLength` does. */
export function analyzePart(input: PartInput, stepParameters?: readonly DieChoice[]): PartAnalysis {
  const { openingsMm, source } = selectDieOpenings(input, stepParameters);
  const { flatLengthMm, adjustment, nominalProfile, adjustedProfile } = resolvePart(
    input,
    openingsMm,
  );
  const forceKnPerM = Math.max(...nominalProfile.bends.map((bend) => bend.forceKnPerM));
  return {
    flatLengthMm,
    outsideLengthsMm: nominalProfile.outsideLengthsMm,
    bends: nominalProfile.bends,
    dieSource: source,
    forceKnPerM,
    forceKn: calculateForce(forceKnPerM, input.part.bendLengthMm),
    issues: validateProfile(nominalProfile, flatLengthMm),
    adjustment,
    bendLinesMm: calculateBendLines(adjustedProfile),
  };
}
