import {
  createMotionInterval,
  type Motion,
  type MotionInterval,
  type Pose,
} from "../geometry/motion";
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

/** The part of `Motion.getAccelerationBound` that the descent of the arc's centre causes. */
function calculateDescentBound(
  { outsideRadiusMm, shoulder }: Stroke,
  start: Pose,
  end: Pose,
): number {
  const radiusSumMm = outsideRadiusMm + shoulder.radiusMm;
  const maxSpeedMm = (shoulder.xMm - radiusSumMm * start.sine) / end.cosine ** 2;
  const maxAccelerationMm = Math.max(radiusSumMm, 2 * maxSpeedMm * end.sine) / end.cosine;
  const maxDescentMm = (shoulder.xMm * end.sine) / end.cosine;
  return maxDescentMm + 2 * maxSpeedMm + maxAccelerationMm;
}

/** The motion of a side over the whole stroke, in the frame of the punch or of the die. */
export function createSideMotion(stroke: Stroke, frame: Tool["kind"]): MotionInterval {
  const endRotationRad = toSideRotation(stroke.endAngleDeg);
  // The side turns about the arc's centre, which is off the origin, and is drawn in as it turns.
  const pivotBoundMm = stroke.outsideRadiusMm + (2 + endRotationRad) * stroke.neutralRadiusMm;
  const motion: Motion =
    frame === "punch"
      ? {
          getPose: (rotationRad) => getSidePose(stroke, rotationRad, 0),
          getAccelerationBound: () => pivotBoundMm,
        }
      : {
          getPose: (rotationRad) =>
            getSidePose(stroke, rotationRad, calculatePunchTipY(stroke, rotationRad)),
          getAccelerationBound: (start, end) =>
            pivotBoundMm + calculateDescentBound(stroke, start, end),
        };
  return createMotionInterval(motion, endRotationRad);
}
