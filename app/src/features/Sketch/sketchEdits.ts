import {
  MAX_BEND_ANGLE_DEG,
  MAX_FLANGE_COUNT,
  MIN_BEND_ANGLE_DEG,
  toRadians,
  type Point,
} from "@bendline/bending";

import {
  advancePoint,
  calculateDistance,
  calculateHeading,
  calculateTurn,
  listTurns,
  translatePoint,
} from "../../common/drawings/polyline";
import {
  listSketchLengths,
  traceProfile,
  type RoughProfile,
} from "../../common/drawings/profile/roughProfile";
import type { FlangeContent } from "../../context/part/partContent";

export const SNAP_ANGLE_DEG = 15;
/** Absorbs the rounding error of angles that are calculated from vertices. */
const ANGLE_TOLERANCE_DEG = 0.001;

export type SketchRefusal = "tooManySegments" | "doublesBack" | "tooShort";
export type SketchEdit = { points: Point[] } | { refusal: SketchRefusal };

/** The point nearest `target` whose heading from `origin` is a multiple of 15° off `baseHeadingDeg`. */
function snapPoint(origin: Point, target: Point, baseHeadingDeg: number): Point {
  const offsetDeg = calculateHeading(origin, target) - baseHeadingDeg;
  const snappedOffsetDeg = Math.round(offsetDeg / SNAP_ANGLE_DEG) * SNAP_ANGLE_DEG;
  const distance =
    calculateDistance(origin, target) * Math.cos(toRadians(offsetDeg - snappedOffsetDeg));
  return advancePoint(origin, baseHeadingDeg + snappedOffsetDeg, distance);
}

function isStraight(turnDeg: number): boolean {
  return Math.abs(turnDeg) < MIN_BEND_ANGLE_DEG - ANGLE_TOLERANCE_DEG;
}

function isReversal(turnDeg: number): boolean {
  return Math.abs(turnDeg) > MAX_BEND_ANGLE_DEG + ANGLE_TOLERANCE_DEG;
}

/** Adds a segment toward `target`, or extends the last one when it continues straight. */
export function appendVertex(
  points: readonly Point[],
  target: Point,
  minLength: number,
): SketchEdit {
  const last = points.at(-1);
  const previous = points.at(-2);
  if (!last) return { points: [target] };
  if (calculateDistance(last, target) < minLength) return { refusal: "tooShort" };

  const vertex = snapPoint(last, target, previous ? calculateHeading(previous, last) : 0);
  if (!previous) return { points: [last, vertex] };
  const turnDeg = calculateTurn(previous, last, vertex);
  if (isStraight(turnDeg)) return { points: [...points.slice(0, -1), vertex] };
  if (points.length > MAX_FLANGE_COUNT) return { refusal: "tooManySegments" };
  return isReversal(turnDeg) ? { refusal: "doublesBack" } : { points: [...points, vertex] };
}

/**
 * Moves a vertex toward `target`. The vertices after it move along, so their segments keep their
 * headings. Returns undefined for a position that would remove a bend or fold one flat.
 */
export function moveVertex(
  points: readonly Point[],
  vertexIndex: number,
  target: Point,
  minLength: number,
): Point[] | undefined {
  const vertex = points[vertexIndex];
  const anchor = points[vertexIndex === 0 ? 1 : vertexIndex - 1];
  if (calculateDistance(anchor, target) < minLength) return undefined;

  const shift = translatePoint(
    snapPoint(anchor, target, calculateHeading(anchor, vertex)),
    vertex,
    -1,
  );
  const moved = points.map((point, index) => {
    const isMoving = vertexIndex === 0 ? index === 0 : index >= vertexIndex;
    return isMoving ? translatePoint(point, shift) : point;
  });
  return listTurns(moved).some((turnDeg) => isStraight(turnDeg) || isReversal(turnDeg))
    ? undefined
    : moved;
}

/** The vertices that Sketch shows: the sketched lengths, at the angles typed on Size. */
export function getSketchPoints(profile: RoughProfile): Point[] {
  return profile.flanges.length === 0
    ? [...profile.sketch]
    : traceProfile(profile, listSketchLengths(profile));
}

/** One flange for each segment of `points`, with the values that were already typed for it. */
export function deriveFlanges(
  points: readonly Point[],
  previousFlanges: readonly FlangeContent[],
): FlangeContent[] {
  const turnsDeg = listTurns(points);
  return points.slice(1).map((_, index) => {
    const flange: FlangeContent = previousFlanges[index] ?? {
      lengthMm: null,
      critical: false,
      direction: "up",
    };
    if (index === turnsDeg.length)
      return { ...flange, bendAngleDeg: undefined, endReference: undefined };
    const turnDeg = turnsDeg[index];
    return {
      ...flange,
      bendAngleDeg: Number(Math.abs(turnDeg).toFixed(6)),
      direction: turnDeg > 0 ? "up" : "down",
    };
  });
}
