import {
  MAX_BEND_ANGLE_DEG,
  MIN_BEND_ANGLE_DEG,
  type BendDirection,
  type Material,
  type Point,
} from "@bendline/bending";

import { advancePoint, calculateHeading, listSegmentLengths, listTurns } from "../polyline";

/** A part or a draft. Where a typed value is missing or invalid, the sketch supplies it. */
export type RoughProfile = {
  sketch: readonly Point[];
  flanges: readonly {
    lengthMm: number | null;
    bendAngleDeg?: number | null;
    direction: BendDirection;
  }[];
};

/** Gives a drawing its radii while the part has no material. No displayed value depends on it. */
export const PREVIEW_MATERIAL: Material = {
  tensileMPa: 420,
  kFactor: 0.4,
  radiusFactor: 0.16,
  springbackDeg: 0,
};

const DEFAULT_LENGTH_MM = 100;
const DEFAULT_BEND_ANGLE_DEG = 90;

export function isTypedLength(lengthMm: number | null): lengthMm is number {
  return lengthMm !== null && lengthMm > 0;
}

export function isValidBendAngle(angleDeg: number | null | undefined): angleDeg is number {
  return (
    typeof angleDeg === "number" && angleDeg >= MIN_BEND_ANGLE_DEG && angleDeg <= MAX_BEND_ANGLE_DEG
  );
}

export function getSketchHeading(sketch: readonly Point[]): number {
  return sketch.length < 2 ? 0 : calculateHeading(sketch[0], sketch[1]);
}

/** The API allows a sketch that does not match the flanges. Their lengths then replace it. */
export function listSketchLengths({ sketch, flanges }: RoughProfile): number[] {
  const lengths = listSegmentLengths(sketch);
  if (lengths.length === flanges.length && !lengths.includes(0)) return lengths;
  return flanges.map(({ lengthMm }) => (isTypedLength(lengthMm) ? lengthMm : DEFAULT_LENGTH_MM));
}

/** The typed lengths, and for the other flanges the sketch's at the largest typed scale. */
export function estimateLengths(profile: RoughProfile): number[] {
  const sketchLengths = listSketchLengths(profile);
  const scales = profile.flanges.map(({ lengthMm }, index) =>
    isTypedLength(lengthMm) ? lengthMm / sketchLengths[index] : 0,
  );
  const scale = Math.max(...scales) || DEFAULT_LENGTH_MM / Math.max(...sketchLengths);
  return profile.flanges.map(({ lengthMm }, index) =>
    isTypedLength(lengthMm) ? lengthMm : scale * sketchLengths[index],
  );
}

export function estimateBendAngles({ sketch, flanges }: RoughProfile): number[] {
  const sketchAnglesDeg = listTurns(sketch).map(Math.abs);
  return flanges
    .slice(0, -1)
    .map(
      ({ bendAngleDeg }, index) =>
        [bendAngleDeg, sketchAnglesDeg[index]].find(isValidBendAngle) ?? DEFAULT_BEND_ANGLE_DEG,
    );
}

/** The vertices of the profile with its typed angles and the given `lengths`. */
export function traceProfile(profile: RoughProfile, lengths: readonly number[]): Point[] {
  const anglesDeg = estimateBendAngles(profile);
  const points = [profile.sketch.at(0) ?? { x: 0, y: 0 }];
  let headingDeg = getSketchHeading(profile.sketch);
  profile.flanges.forEach(({ direction }, index) => {
    points.push(advancePoint(points[index], headingDeg, lengths[index]));
    headingDeg += (direction === "up" ? 1 : -1) * (anglesDeg[index] ?? 0);
  });
  return points;
}
