import type { RamReference, Tool } from "../records";
import { roundAxisValue } from "../tolerances";

type ToolHeight = Pick<Tool, "heightMm">;

export function calculateStackHeight(
  punch: ToolHeight,
  die: ToolHeight,
  thicknessMm: number,
): number {
  return punch.heightMm + die.heightMm + thicknessMm;
}

/** The controller's Y at `depthMm` below sheet contact. */
export function calculateMachineY(
  reference: RamReference,
  stackHeightMm: number,
  depthMm: number,
): number {
  const sign = reference.direction === "rises" ? 1 : -1;
  return roundAxisValue(
    reference.readingMm + sign * (reference.stackHeightMm - stackHeightMm + depthMm),
  );
}

/** The controller's Y when the punch touches the sheet. */
export function calculateContactReading(reference: RamReference, stackHeightMm: number): number {
  return calculateMachineY(reference, stackHeightMm, 0);
}
