import type { Bounds } from "../records";
import { calculateBoxReach, type Box } from "./boxes";

/** A rotation by `rotationRad` about the origin, followed by a translation by (x, y). */
export type Pose = { rotationRad: number; cosine: number; sine: number; x: number; y: number };

/** A rigid motion whose parameter is its rotation. */
export type Motion = {
  getPose: (rotationRad: number) => Pose;
  /**
   * Between two poses, the path of a point at distance d from the origin has a second derivative
   * of at most d plus this value, under the motion and under its inverse.
   */
  getAccelerationBound: (start: Pose, end: Pose) => number;
};

/** A node of the lazily built bisection tree of a motion. */
export type MotionInterval = {
  motion: Motion;
  start: Pose;
  end: Pose;
  /** A point at distance d from the origin stays within `marginMm + marginRatio · d` of its chord. */
  marginMm: number;
  marginRatio: number;
  halves: [MotionInterval, MotionInterval] | null;
};

function createInterval(motion: Motion, start: Pose, end: Pose): MotionInterval {
  const marginRatio = (end.rotationRad - start.rotationRad) ** 2 / 8;
  const marginMm = marginRatio * motion.getAccelerationBound(start, end);
  return { motion, start, end, marginMm, marginRatio, halves: null };
}

export function createMotionInterval(motion: Motion, endRotationRad: number): MotionInterval {
  return createInterval(motion, motion.getPose(0), motion.getPose(endRotationRad));
}

export function splitInterval(interval: MotionInterval): [MotionInterval, MotionInterval] {
  if (!interval.halves) {
    const { motion, start, end } = interval;
    const middle = motion.getPose((start.rotationRad + end.rotationRad) / 2);
    interval.halves = [createInterval(motion, start, middle), createInterval(motion, middle, end)];
  }
  return interval.halves;
}

export function transformBox(box: Box, pose: Pose): Box {
  const { cosine, sine } = pose;
  return {
    x: pose.x + box.x * cosine - box.y * sine,
    y: pose.y + box.x * sine + box.y * cosine,
    axisX: box.axisX * cosine - box.axisY * sine,
    axisY: box.axisX * sine + box.axisY * cosine,
    halfLengthMm: box.halfLengthMm,
    halfWidthMm: box.halfWidthMm,
  };
}

/** A box at both ends of an interval, with the bounds of everything that it covers in between. */
export type SweptBox = Bounds & { first: Box; last: Box; marginMm: number };

export function sweepBox(box: Box, interval: MotionInterval): SweptBox {
  const { abs, min, max } = Math;
  const { halfLengthMm, halfWidthMm } = box;
  const first = transformBox(box, interval.start);
  const last = transformBox(box, interval.end);
  const marginMm = interval.marginMm + interval.marginRatio * calculateBoxReach(box);
  const paddingMm = marginMm + halfWidthMm;
  const firstHalfX = abs(first.axisX) * halfLengthMm;
  const firstHalfY = abs(first.axisY) * halfLengthMm;
  const lastHalfX = abs(last.axisX) * halfLengthMm;
  const lastHalfY = abs(last.axisY) * halfLengthMm;
  return {
    minX: min(first.x - firstHalfX, last.x - lastHalfX) - paddingMm,
    minY: min(first.y - firstHalfY, last.y - lastHalfY) - paddingMm,
    maxX: max(first.x + firstHalfX, last.x + lastHalfX) + paddingMm,
    maxY: max(first.y + firstHalfY, last.y + lastHalfY) + paddingMm,
    first,
    last,
    marginMm,
  };
}
