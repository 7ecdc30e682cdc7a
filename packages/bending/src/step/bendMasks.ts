import type { GaugeSide } from "../plan";

/** A set of bends, with bit `i` for bend `i`. */
export type BendMask = number;

export const GAUGE_SIDES: readonly GaugeSide[] = ["start", "end"];

export function hasBend(mask: BendMask, bendIndex: number): boolean {
  return bendIndex >= 0 && (mask & (1 << bendIndex)) !== 0;
}

export function getOppositeSide(side: GaugeSide): GaugeSide {
  return side === "start" ? "end" : "start";
}

/** The bends of `mask` on one side of a bend, shifted down to bit 0. */
export function getSideBits(mask: BendMask, bendIndex: number, side: GaugeSide): number {
  return side === "start" ? mask & ((1 << bendIndex) - 1) : mask >> (bendIndex + 1);
}

/** The flange on one side of a bend. */
export function getAdjacentFlange(bendIndex: number, side: GaugeSide): number {
  return side === "start" ? bendIndex : bendIndex + 1;
}

/** The bend at one end of a flange. At a cut edge the index is out of range. */
export function getAdjacentBend(flangeIndex: number, side: GaugeSide): number {
  return side === "start" ? flangeIndex - 1 : flangeIndex;
}

/** The bends of the steps before `stepIndex`. */
export function getFormedMask(
  steps: readonly { bendIndex: number }[],
  stepIndex: number,
): BendMask {
  return steps.slice(0, stepIndex).reduce((mask, step) => mask | (1 << step.bendIndex), 0);
}
