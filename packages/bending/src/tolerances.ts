/** Absorbs floating-point error where a value may equal its limit exactly. */
export const EPSILON = 1e-9;

/** Contact, and overlap up to this depth, is not a collision. */
export const OVERLAP_TOLERANCE_MM = 0.15;

/** Maximum distance between a curve and the chords that replace it in a collision check. */
export const CHORD_TOLERANCE_MM = 0.02;

/** Rounds an axis value (Y, X or R) to 0.01 mm. */
export function roundAxisValue(valueMm: number): number {
  // Adding 0 normalises -0.
  return Math.round(valueMm * 100) / 100 + 0;
}
