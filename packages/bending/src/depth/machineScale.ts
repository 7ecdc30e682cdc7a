import type { RamReference, Tool } from "../records";
import { roundAxisValue } from "../tolerances";

type ToolHeight = Pick<Tool, "heightMm">;

function getDirectionSign({ direction }: RamReference): number {
  return direction === "rises" ? 1 : -1;
}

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
  return roundAxisValue(
    reference.readingMm +
      getDirectionSign(reference) * (reference.stackHeightMm - stackHeightMm + depthMm),
  );
}

/** The controller's Y when the punch touches the sheet. */
export function calculateContactReading(reference: RamReference, stackHeightMm: number): number {
  return calculateMachineY(reference, stackHeightMm, 0);
}

/** The depth below sheet contact at which the controller shows `machineYMm`. */
export function calculateDepthAtMachineY(
  reference: RamReference,
  stackHeightMm: number,
  machineYMm: number,
): number {
  const travelMm = getDirectionSign(reference) * (machineYMm - reference.readingMm);
  return roundAxisValue(travelMm + stackHeightMm - reference.stackHeightMm);
}
