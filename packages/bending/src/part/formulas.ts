import type { Machine, Material } from "../records";
import { KN_PER_TONNE, MM_PER_M, toRadians } from "../units";

/** `angleDeg` is the turn from flat. */
export type BendSection = { angleDeg: number; insideRadiusMm: number; thicknessMm: number };

/** Makers' charts use 1.33 to 1.55. An overload check takes the high side. */
const FORCE_FACTOR = 1.5;

export function calculateInsideRadius(
  material: Material,
  dieOpeningMm: number,
  overrideMm?: number,
): number {
  return overrideMm ?? dieOpeningMm * material.radiusFactor;
}

/** Length of the neutral axis through the bend. */
export function calculateBendAllowance(section: BendSection, kFactor: number): number {
  return toRadians(section.angleDeg) * (section.insideRadiusMm + kFactor * section.thicknessMm);
}

/** Distance from the start of the radius to the apex of the outer faces. */
export function calculateOutsideSetback(section: BendSection): number {
  return Math.tan(toRadians(section.angleDeg) / 2) * (section.insideRadiusMm + section.thicknessMm);
}

export function calculateBendDeduction(section: BendSection, kFactor: number): number {
  return 2 * calculateOutsideSetback(section) - calculateBendAllowance(section, kFactor);
}

/** The turn under load that springs back to `bendAngleDeg`. */
export function calculateCommandedAngle(bendAngleDeg: number, material: Material): number {
  return bendAngleDeg * (1 + material.springbackDeg / 90);
}

export function toInsideAngle(bendAngleDeg: number): number {
  return 180 - bendAngleDeg;
}

export function toBendAngle(insideAngleDeg: number): number {
  return 180 - insideAngleDeg;
}

/** Air-bending force in kN per metre of bend length. */
export function calculateForcePerMetre(
  material: Material,
  thicknessMm: number,
  dieOpeningMm: number,
): number {
  return (FORCE_FACTOR * material.tensileMPa * thicknessMm ** 2) / dieOpeningMm;
}

/** Total force in kN, or undefined for a part without `bendLengthMm`. */
export function calculateForce(forceKnPerM: number, bendLengthMm?: number): number | undefined {
  return bendLengthMm === undefined ? undefined : (forceKnPerM * bendLengthMm) / MM_PER_M;
}

/** The machine's rating in kN. */
export function calculateMaxForce(machine: Pick<Machine, "maxTonnage">): number {
  return machine.maxTonnage * KN_PER_TONNE;
}

/** The longest bend, in mm, that the machine's rating allows. */
export function calculateMaxBendLength(
  machine: Pick<Machine, "maxTonnage">,
  forceKnPerM: number,
): number {
  return (calculateMaxForce(machine) / forceKnPerM) * MM_PER_M;
}
