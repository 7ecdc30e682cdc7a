import type { Tool } from "../../services/api/records";
import { compareNames } from "./names";

/** Punches before dies, blunt before acute, then by opening and height. */
export function compareTools(a: Tool, b: Tool): number {
  return (
    Number(a.kind === "die") - Number(b.kind === "die") ||
    b.angleDeg - a.angleDeg ||
    (a.dieOpeningMm ?? 0) - (b.dieOpeningMm ?? 0) ||
    a.heightMm - b.heightMm ||
    compareNames(a, b)
  );
}
