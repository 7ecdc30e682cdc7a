import type { Point } from "../records";
import { toRadians } from "../units";
import {
  getPathEdges,
  interpolateEdgeX,
  mirrorPoints,
  shiftOutline,
  type Edge,
} from "./outlineEdges";
import { FACE_TOLERANCE_MM, MAX_FLANK_ASYMMETRY_DEG, type WorkingFeature } from "./toolGeometry";

/** The slopes from horizontal that a flank can have. Steeper is the wall of a relief slot. */
const FLANK_SLOPE_RANGE_DEG = { min: 10, max: 87 };
const MIN_OPENING_MM = 1;
/** The least share of the groove's depth that a flank spans, which no chord of a radius does. */
const MIN_FLANK_DEPTH_FRACTION = 0.2;

/** The longest inclined edge of `path`, which runs from the top face down and toward +x. */
function findFlank(path: readonly Point[]): Edge | undefined {
  const { min, max } = FLANK_SLOPE_RANGE_DEG;
  return getPathEdges(path)
    .filter(({ directionDeg }) => -directionDeg >= min && -directionDeg <= max)
    .sort((a, b) => b.length - a.length)
    .at(0);
}

/** `groove` runs from the top face at the rear shoulder to the top face at the front shoulder. */
function measureGroove(groove: readonly Point[], topY: number): WorkingFeature | undefined {
  const frontFlank = findFlank([...groove].reverse());
  const rearFlank = findFlank(mirrorPoints(groove));
  if (!frontFlank || !rearFlank) return undefined;

  const depthMm = topY - Math.min(...groove.map(({ y }) => y));
  const isSymmetric =
    Math.abs(frontFlank.directionDeg - rearFlank.directionDeg) <= MAX_FLANK_ASYMMETRY_DEG;
  const hasStraightFlanks = [frontFlank, rearFlank].every(
    ({ start, end }) => start.y - end.y >= MIN_FLANK_DEPTH_FRACTION * depthMm,
  );
  const frontX = interpolateEdgeX(frontFlank, topY);
  const rearX = -interpolateEdgeX(rearFlank, topY);
  if (!isSymmetric || !hasStraightFlanks || rearX - frontX < MIN_OPENING_MM) return undefined;

  const angleDeg = 180 + frontFlank.directionDeg + rearFlank.directionDeg;
  // A shoulder radius meets its flank Rd·(1 − sin(angle / 2)) below the top face.
  const tangentDepthMm = topY - (frontFlank.start.y + rearFlank.start.y) / 2;
  const dieShoulderRadiusMm = tangentDepthMm / (1 - Math.sin(toRadians(angleDeg / 2)));
  return {
    origin: { x: (frontX + rearX) / 2, y: topY },
    dimensions: { angleDeg, tipRadiusMm: 0, dieOpeningMm: rearX - frontX, dieShoulderRadiusMm },
  };
}

/** Finds every V in the top face of a counter-clockwise outline, from the front to the rear. */
export function findDieGrooves(outline: readonly Point[]): WorkingFeature[] {
  const topIndex = outline.reduce((best, { y }, index) => (y > outline[best].y ? index : best), 0);
  const ring = [...shiftOutline(outline, topIndex), outline[topIndex]];
  const topY = ring[0].y;
  const topIndices = ring.flatMap(({ y }, index) => (y >= topY - FACE_TOLERANCE_MM ? [index] : []));
  return (
    topIndices
      .slice(1)
      .map((endIndex, index) => ring.slice(topIndices[index], endIndex + 1))
      // The ring runs toward -x across the top face; the one span toward +x is the body.
      .filter((span) => span[0].x > span[span.length - 1].x)
      .flatMap((groove) => measureGroove(groove, topY) ?? [])
      .sort((a, b) => a.origin.x - b.origin.x)
  );
}
