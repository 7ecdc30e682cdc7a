import type { Point } from "../records";
import { toDegrees, toRadians } from "../units";
import {
  calculateDistanceToEdge,
  getPathEdges,
  mirrorPoints,
  shiftOutline,
  type Edge,
} from "./outlineEdges";
import { FACE_TOLERANCE_MM, MAX_FLANK_ASYMMETRY_DEG, type WorkingFeature } from "./toolGeometry";

/** A larger turn between two edges is a corner, not a vertex of a faceted radius. */
const MAX_CHORD_TURN_DEG = 35;
/** An edge that is this many times longer than the chord before it is a straight face. */
const MIN_FLANK_TO_CHORD_RATIO = 3;
/** A wider flat at the bottom is a seat or a flattening face. */
const MAX_FLAT_TIP_WIDTH_MM = 3;
const CHORD_FIT_TOLERANCE_MM = 0.01;
const TIP_FIT_TOLERANCE_MM = 0.03;
const MAX_LEVEL_SLOPE_DEG = 1;
/** The angle given to a round nose with parallel sides, since `angleDeg` must be positive. */
const MIN_ANGLE_DEG = 1;
/** A blunter corner is part of the body. */
const MAX_ANGLE_DEG = 135;

type TipSide = { chordEnds: Point[]; flank: Edge };
type Circle = { center: Point; radius: number };

/** Follows `path` from the bottom of the tip, up and toward +x, over the radius to the flank. */
function traceTipSide(path: readonly Point[], incomingDirectionDeg: number): TipSide {
  const edges = getPathEdges(path);
  let previousDirectionDeg = incomingDirectionDeg;
  let longestChordMm = 0;
  let index = 0;
  for (; index < edges.length - 1; index++) {
    const { directionDeg, length } = edges[index];
    const turnDeg = directionDeg - previousDirectionDeg;
    const isLong = index > 0 && length > MIN_FLANK_TO_CHORD_RATIO * longestChordMm;
    if (turnDeg < 0 || turnDeg > MAX_CHORD_TURN_DEG || directionDeg >= 90 || isLong) break;
    // A coarsely faceted radius has chords as long as a short flank.
    if (index >= 2 && !fitCircle(path.slice(0, index + 2), CHORD_FIT_TOLERANCE_MM)) break;
    previousDirectionDeg = directionDeg;
    longestChordMm = Math.max(longestChordMm, length);
  }
  return { chordEnds: path.slice(1, index + 1), flank: edges[index] };
}

/** Fits a circle to a counter-clockwise arc of 3 or more points, or fails if they are not on one. */
function fitCircle(arc: readonly Point[], toleranceMm: number): Circle | undefined {
  const first = arc[0];
  const last = arc[arc.length - 1];
  const middle = arc.reduce((best, point) =>
    calculateDistanceToEdge(point, first, last) > calculateDistanceToEdge(best, first, last)
      ? point
      : best,
  );
  const [a, b] = [middle, last].map(({ x, y }) => ({ x: x - first.x, y: y - first.y }));
  const determinant = 2 * (a.x * b.y - a.y * b.x);
  const offsetX = (b.y * (a.x ** 2 + a.y ** 2) - a.y * (b.x ** 2 + b.y ** 2)) / determinant;
  const offsetY = (a.x * (b.x ** 2 + b.y ** 2) - b.x * (a.x ** 2 + a.y ** 2)) / determinant;
  const center = { x: first.x + offsetX, y: first.y + offsetY };
  const radius = Math.hypot(offsetX, offsetY);
  const isCircular = arc.every(
    ({ x, y }) => Math.abs(Math.hypot(x - center.x, y - center.y) - radius) <= toleranceMm,
  );
  return isCircular ? { center, radius } : undefined;
}

/** Measures the tip between its flanks: a point, a narrow flat or a radius. */
function measureTip(tip: readonly Point[], flankAngleDeg: number): WorkingFeature | undefined {
  const first = tip[0];
  const last = tip[tip.length - 1];
  if (tip.length <= 2) {
    const widthMm = last.x - first.x;
    if (widthMm > MAX_FLAT_TIP_WIDTH_MM || flankAngleDeg < MIN_ANGLE_DEG) return undefined;
    const tipRadiusMm = widthMm / 2 / Math.cos(toRadians(flankAngleDeg / 2));
    const origin = { x: (first.x + last.x) / 2, y: first.y };
    return { origin, dimensions: { angleDeg: flankAngleDeg, tipRadiusMm } };
  }
  // Any three corners, and any symmetric four, lie on a circle.
  if (tip.length <= 4 && last.x - first.x > MAX_FLAT_TIP_WIDTH_MM) return undefined;
  const circle = fitCircle(tip, TIP_FIT_TOLERANCE_MM);
  if (!circle) return undefined;
  const { center, radius } = circle;
  // A radius that ends in corners can only form the angle between its end tangents.
  const sweepDeg = 2 * toDegrees(Math.atan2(last.x - center.x, center.y - last.y));
  const endsInCorners = 180 - sweepDeg > flankAngleDeg + MAX_CHORD_TURN_DEG;
  const angleDeg = Math.max(MIN_ANGLE_DEG, endsInCorners ? 180 - sweepDeg : flankAngleDeg);
  return {
    origin: { x: center.x, y: center.y - radius },
    dimensions: { angleDeg, tipRadiusMm: radius },
  };
}

/** Finds the tip at the bottom of a counter-clockwise outline. The result has 0 or 1 entries. */
export function findPunchTips(outline: readonly Point[]): WorkingFeature[] {
  const lowestIndex = outline.reduce(
    (best, { y }, index) => (y < outline[best].y ? index : best),
    0,
  );
  const ring = shiftOutline(outline, lowestIndex);
  const rearPath = ring;
  const frontPath = mirrorPoints([ring[0], ...ring.slice(1).reverse()]);
  const [rearSlopeDeg, frontSlopeDeg] = [rearPath, frontPath].map(
    (path) => getPathEdges(path.slice(0, 2))[0].directionDeg,
  );
  // A level edge at the bottom belongs to the tip, whatever the turn onto it.
  const rear = traceTipSide(rearPath, rearSlopeDeg < MAX_LEVEL_SLOPE_DEG ? 0 : -frontSlopeDeg);
  const front = traceTipSide(frontPath, frontSlopeDeg < MAX_LEVEL_SLOPE_DEG ? 0 : -rearSlopeDeg);
  const tip = [...mirrorPoints(front.chordEnds).reverse(), ring[0], ...rear.chordEnds];

  const body = ring.slice(rear.chordEnds.length + 1, ring.length - front.chordEnds.length);
  if (body.some(({ y }) => y < ring[0].y + FACE_TOLERANCE_MM)) return [];
  // Both sides of the sheet rise equally, so the flatter flank limits the bend.
  const flankSlopeDeg = Math.min(rear.flank.directionDeg, front.flank.directionDeg);
  const feature = flankSlopeDeg > 0 ? measureTip(tip, 180 - 2 * flankSlopeDeg) : undefined;
  if (!feature || feature.dimensions.angleDeg > MAX_ANGLE_DEG) return [];
  const asymmetryDeg = Math.abs(rear.flank.directionDeg - front.flank.directionDeg);
  return [{ ...feature, isAmbiguous: tip.length <= 2 || asymmetryDeg > MAX_FLANK_ASYMMETRY_DEG }];
}
