import type { Part } from "../records";
import { MM_PER_INCH } from "../units";

const NEGLIGIBLE_DIFFERENCE_MM = 0.005;
const STORED_LENGTH_PRECISION_MM = 0.0005;
const LARGE_DIFFERENCE_RATIO = 0.1;

export type AdjustmentIssue =
  | { code: "allFlangesCritical"; severity: "error" }
  | { code: "flangeWithoutLength"; severity: "error"; flangeIndex: number }
  /** `ratio` is |Δ| divided by the flat length. */
  | { code: "largeDifference"; severity: "warning"; ratio: number };

export type AdjustedFlange = {
  /** Between the drawing's references. */
  lengthMm: number;
  outsideLengthMm: number;
  deltaMm: number;
};

export type Adjustment = {
  /** The part's blank, or the flat length when it has none. */
  blankLengthMm: number;
  /** Δ: blank length minus flat length. */
  differenceMm: number;
  flanges: AdjustedFlange[];
  /** Errors first. */
  issues: AdjustmentIssue[];
};

/** Zero for a blank that equals the flat length as displayed: to 0.01 mm or to 0.001 in. */
function calculateDifference(blankLengthMm: number, flatLengthMm: number): number {
  const displayedInchLengthMm = Number((flatLengthMm / MM_PER_INCH).toFixed(3)) * MM_PER_INCH;
  const isEqual =
    Math.abs(blankLengthMm - flatLengthMm) <= NEGLIGIBLE_DIFFERENCE_MM ||
    Math.abs(blankLengthMm - displayedInchLengthMm) <= STORED_LENGTH_PRECISION_MM;
  return isEqual ? 0 : blankLengthMm - flatLengthMm;
}

/** Spreads Δ over the non-critical flanges, in proportion to their outside lengths. */
export function adjustToBlank(
  part: Part,
  outsideLengthsMm: readonly number[],
  flatLengthMm: number,
): Adjustment {
  const blankLengthMm = part.blankLengthMm ?? flatLengthMm;
  const differenceMm = calculateDifference(blankLengthMm, flatLengthMm);
  const adjustableLengthMm = outsideLengthsMm
    .filter((_, index) => !part.flanges[index].critical)
    .reduce((sumMm, lengthMm) => sumMm + lengthMm, 0);
  const flanges = part.flanges.map(({ critical, lengthMm }, index) => {
    const deltaMm = critical ? 0 : (differenceMm * outsideLengthsMm[index]) / adjustableLengthMm;
    return {
      lengthMm: lengthMm + deltaMm,
      outsideLengthMm: outsideLengthsMm[index] + deltaMm,
      deltaMm,
    };
  });

  const issues: AdjustmentIssue[] = [];
  if (differenceMm !== 0 && part.flanges.every((flange) => flange.critical)) {
    issues.push({ code: "allFlangesCritical", severity: "error" });
  }
  flanges.forEach(({ lengthMm }, flangeIndex) => {
    if (lengthMm <= 0) issues.push({ code: "flangeWithoutLength", severity: "error", flangeIndex });
  });
  const ratio = Math.abs(differenceMm) / flatLengthMm;
  if (ratio > LARGE_DIFFERENCE_RATIO) {
    issues.push({ code: "largeDifference", severity: "warning", ratio });
  }
  return { blankLengthMm, differenceMm, flanges, issues };
}
