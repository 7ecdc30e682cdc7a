import type { Flange, LengthReference } from "../records";
import { toRadians } from "../units";
import type { BendSection } from "./formulas";

export function isTangentReferenceAllowed(bendAngleDeg: number): boolean {
  return bendAngleDeg > 90;
}

/** An absent reference, and `tangent` on a bend of 90° or less, mean `outside`. */
export function resolveLengthReference(
  reference: LengthReference | undefined,
  bendAngleDeg: number,
): LengthReference {
  if (reference === "tangent" && !isTangentReferenceAllowed(bendAngleDeg)) return "outside";
  return reference ?? "outside";
}

/** What one end adds to the outside length. A cut edge has no `bend`. */
export function calculateEndOffset(reference?: LengthReference, bend?: BendSection): number {
  if (!bend) return 0;
  const tangent = Math.tan(toRadians(bend.angleDeg) / 2);
  switch (resolveLengthReference(reference, bend.angleDeg)) {
    case "outside":
      return 0;
    case "inside":
      return bend.thicknessMm * tangent;
    case "tangent":
      return (bend.insideRadiusMm + bend.thicknessMm) * (tangent - 1);
  }
}

/** The flange's outside length minus its length between the drawing's references. */
export function calculateReferenceOffset(
  flange: Pick<Flange, "startReference" | "endReference">,
  flangeIndex: number,
  bends: readonly BendSection[],
): number {
  return (
    calculateEndOffset(flange.startReference, bends[flangeIndex - 1]) +
    calculateEndOffset(flange.endReference, bends[flangeIndex])
  );
}
