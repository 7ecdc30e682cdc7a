export const MM_PER_INCH = 25.4;
export const MM_PER_M = 1000;
export const KN_PER_TONNE = 9.80665;

export function toRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function toDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}
