import { toInsideAngle } from "@bendline/bending";

import type { Machine } from "../../services/api/records";

export type AngleConvention = Machine["angleConvention"];

/** Converts a bend angle to `convention`. The conversion is its own inverse. */
export function convertAngle(angleDeg: number, convention: AngleConvention): number {
  return convention === "inside" ? toInsideAngle(angleDeg) : angleDeg;
}
