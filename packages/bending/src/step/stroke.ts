import { createMotionInterval, type MotionInterval, type Pose } from "../geometry/motion";
import { toBendAngle } from "../part/formulas";
import type { Profile } from "../part/profile";
import type { Die, Tool } from "../records";
import { toDegrees, toRadians } from "../units";

/** The centre of the rear shoulder radius is (xMm, −radiusMm). */
export type Shoulder = { xMm: number; radiusMm: number };

/**
 * The kinematics of one bend. Each side rotates by half of the stroke angle, with its outer face
 * tangent to a die shoulder and the punch tip on the inside of the radius.
 */
export type Stroke = {
  insideRadiusMm: number;
  neutralRadiusMm: number;
  outsideRadiusMm: number;
  shoulder: Shoulder;
  /** The commanded angle, limited by the angles of the punch and the die. */
  toolLimitedAngleDeg: number;
  /** `toolLimitedAngleDeg`, or less where the bend's arc reaches the shoulders first. */
  endAngleDeg: number;
};

export function getShoulder(die: Die): Shoulder {
  const radiusMm = die.dieShoulderRadiusMm ?? 0;
  const xMm = die.dieOpeningMm / 2 + radiusMm * Math.tan(toRadians(45 - die.angleDeg / 4));
  return { xMm, radiusMm };
}

/** The largest turn under load that the angles of the tools allow. */
export function getMaxStrokeAngle(punch: Tool, die: Die): number {
  return toBendAngle(Math.max(punch.angleDeg, die.angleDeg));
}

export function createStroke(profile: Profile, bendIndex: number, punch: Tool, die: Die): Stroke {
  const bend = profile.bends[bendIndex];
  const insideRadiusMm = Math.max(bend.insideRadiusMm, punch.tipRadiusMm);
  const outsideRadiusMm = insideRadiusMm + profile.thicknessMm;
  const shoulder = getShoulder(die);
  const toolLimitedAngleDeg = Math.min(bend.commandedAngleDeg, getMaxStrokeAngle(punch, die));
  const arcLimitRad = Math.asin(Math.min(1, shoulder.xMm / (outsideRadiusMm + shoulder.radiusMm)));
  return {
    insideRadiusMm,
    neutralRadiusMm: insideRadiusMm + profile.kFactor * profile.thicknessMm,
    outsideRadiusMm,
    shoulder,
    toolLimitedAngleDeg,
    endAngleDeg: Math.min(toolLimitedAngleDeg, toStrokeAngle(arcLimitRad)),
  };
}

/** The rotation of each side, in radians. */
export function toSideRotation(strokeAngleDeg: number): number {
  return toRadians(strokeAngleDeg) / 2;
}

export function toStrokeAngle(rotationRad: number): number {
  return 2 * toDegrees(rotationRad);
}

/** Height of the punch tip in the machine frame. */
export function calculatePunchTipY(stroke: Stroke, rotationRad: number): number {
  const { xMm, radiusMm } = stroke.shoulder;
  const arcCenterY =
    (stroke.outsideRadiusMm + radiusMm - xMm * Math.sin(rotationRad)) / Math.cos(rotationRad) -
    radiusMm;
  return arcCenterY - stroke.insideRadiusMm;
}

/** Maps a side that lies flat on the die to a frame in which the punch tip is at (0, `tipY`). */
export function getSidePose(stroke: Stroke, rotationRad: number, tipY: number): Pose {
  const cosine = Math.cos(rotationRad);
  const sine = Math.sin(rotationRad);
  // The length that the growing arc takes from the side.
  const drawInMm = stroke.neutralRadiusMm * rotationRad;
  return {
    rotationRad,
    cosine,
    sine,
    x: stroke.outsideRadiusMm * sine - drawInMm * cosine,
    y: tipY + stroke.insideRadiusMm - stroke.outsideRadiusMm * cosine - drawInMm * sine,
  };
}

/** The motion of a side over the whole stroke, in the frame of the punch or of the die. */
export function createSideMotion(stroke: Stroke, frame: Tool["kind"]): MotionInterval {
  const { outsideRadiusMm, shoulder } = stroke;
  const dieScaleMm = Math.max(shoulder.xMm, outsideRadiusMm + shoulder.radiusMm);
  const isPunchFrame = frame === "punch";
  return createMotionInterval(
    {
      getPose: (rotationRad) =>
        getSidePose(
          stroke,
          rotationRad,
          isPunchFrame ? 0 : calculatePunchTipY(stroke, rotationRad),
        ),
      // The pivot's offset and the draw-in contribute under 5 outside radii. The second derivative
      // of the punch's descent adds at most 2·dieScaleMm/cos³.
      getAccelerationBound: (rotationRad) =>
        isPunchFrame ? 5 * outsideRadiusMm : (7 * dieScaleMm) / Math.cos(rotationRad) ** 3,
    },
    toSideRotation(stroke.endAngleDeg),
  );
}
