import type { Point, Tool } from "../records";
import { toRadians } from "../units";
import { findDieGrooves } from "./dieMeasurement";
import { calculateOutlineArea, getOutlineEdges, mirrorPoints } from "./outlineEdges";
import { simplifyOutline } from "./outlineSimplification";
import { findPunchTips } from "./punchMeasurement";
import { findSeatingFaces } from "./seatingFaces";
import {
  roundMeasuredLength,
  roundOutline,
  type ToolGeometry,
  type WorkingFeature,
} from "./toolGeometry";

/** A tool in the machine frame. Its height follows from the seating face that the user marks. */
export type MeasuredTool = Omit<ToolGeometry, "heightMm">;
/** How an outline is mounted: its kind, and its counter-clockwise rotation from the drawing. */
export type ToolOrientation = { kind: Tool["kind"]; rotationDeg: number };

export const MAX_OUTLINE_POINT_COUNT = 2000;
/** Above the rounding noise of coordinates saved with three decimals. */
const MEASUREMENT_TOLERANCE_MM = 0.0015;
/** Coarser than the measurement, since every stored point slows the collision check. */
const STORAGE_TOLERANCE_MM = 0.02;
const MIN_FACE_LENGTH_MM = 1;
const QUARTER_TURNS_DEG = [0, 180, 90, 270];
const AXIS_CANDIDATE_COUNT = 4;
const FEATURE_FINDERS = { punch: findPunchTips, die: findDieGrooves };

/**
 * Returns the outline counter-clockwise with one edge for each face, as the functions below
 * expect it, or undefined if that takes more than `MAX_OUTLINE_POINT_COUNT` points.
 */
export function normalizeOutline(points: readonly Point[]): Point[] | undefined {
  const outline = simplifyOutline(points, MEASUREMENT_TOLERANCE_MM, MAX_OUTLINE_POINT_COUNT);
  if (outline.length > MAX_OUTLINE_POINT_COUNT) return undefined;
  return calculateOutlineArea(outline) < 0 ? outline.reverse() : outline;
}

export function rotateOutline(outline: readonly Point[], rotationDeg: number): Point[] {
  const cos = Math.cos(toRadians(rotationDeg));
  const sin = Math.sin(toRadians(rotationDeg));
  return outline.map(({ x, y }) => ({ x: x * cos - y * sin, y: x * sin + y * cos }));
}

/** Swaps the operator's side and the backgauge's, and keeps the winding. */
export function mirrorOutline(outline: readonly Point[]): Point[] {
  return roundOutline(mirrorPoints(outline).reverse());
}

/** Keeps both ends of every face, so that a face between two radii stays exactly level. */
function coarsenRadii(outline: readonly Point[]): Point[] {
  const faceEnds = getOutlineEdges(outline)
    .filter(({ length }) => length >= MIN_FACE_LENGTH_MM)
    .flatMap(({ start, end }) => [start, end]);
  const keptPoints = new Set([...simplifyOutline(outline, STORAGE_TOLERANCE_MM), ...faceEnds]);
  return outline.filter((point) => keptPoints.has(point));
}

function createMeasuredTool(
  outline: readonly Point[],
  kind: Tool["kind"],
  { origin, dimensions }: WorkingFeature,
): MeasuredTool {
  const { angleDeg, tipRadiusMm, dieOpeningMm = 0, dieShoulderRadiusMm = 0 } = dimensions;
  const translated = outline.map(({ x, y }) => ({ x: x - origin.x, y: y - origin.y }));
  return {
    kind,
    angleDeg: Math.round(angleDeg * 10) / 10,
    tipRadiusMm: roundMeasuredLength(tipRadiusMm),
    ...(kind === "die" && {
      dieOpeningMm: roundMeasuredLength(dieOpeningMm),
      dieShoulderRadiusMm: roundMeasuredLength(dieShoulderRadiusMm),
    }),
    profilePolygon: roundOutline(coarsenRadii(translated)),
  };
}

/**
 * Measures a normalised outline in one orientation. Returns one tool for a tip that points down,
 * one for each V that opens upward, and none without a face to seat on.
 */
export function measureOutline(
  outline: readonly Point[],
  { kind, rotationDeg }: ToolOrientation,
): MeasuredTool[] {
  const rotated = rotateOutline(outline, rotationDeg);
  return FEATURE_FINDERS[kind](rotated)
    .map((feature) => createMeasuredTool(rotated, kind, feature))
    .filter((tool) => findSeatingFaces(tool).length > 0);
}

/** The rotations that align the most edges with the axes, after 0 for the drawing's own axes. */
function findAxisRotations(outline: readonly Point[]): number[] {
  const axes = new Map<number, { rotationDeg: number; longestEdgeMm: number; weight: number }>();
  for (const { directionDeg, length } of getOutlineEdges(outline)) {
    const rotationDeg = 90 * Math.round(directionDeg / 90) - directionDeg;
    const key = (Math.round(rotationDeg * 10) + 900) % 900;
    const axis = axes.get(key) ?? { rotationDeg, longestEdgeMm: 0, weight: 0 };
    const longest = length > axis.longestEdgeMm && { rotationDeg, longestEdgeMm: length };
    // The square root keeps one long flank from outweighing the several faces of the seat.
    axes.set(key, { ...axis, ...longest, weight: axis.weight + Math.sqrt(length) });
  }
  const heaviest = [...axes.values()].sort((a, b) => b.weight - a.weight);
  return [0, ...heaviest.slice(0, AXIS_CANDIDATE_COUNT).map(({ rotationDeg }) => rotationDeg)];
}

/** Finds the orientation nearest the drawing's in which a normalised outline is one of `kinds`. */
export function findToolOrientation(
  outline: readonly Point[],
  kinds: readonly Tool["kind"][] = ["die", "punch"],
): ToolOrientation | undefined {
  const orientations = findAxisRotations(outline)
    .flatMap((axisDeg) => QUARTER_TURNS_DEG.map((turnDeg) => axisDeg + turnDeg))
    .flatMap((rotationDeg) => kinds.map((kind) => ({ kind, rotationDeg })))
    .filter((orientation) => measureOutline(outline, orientation).length > 0);
  const unambiguous = orientations.find(({ kind, rotationDeg }) =>
    FEATURE_FINDERS[kind](rotateOutline(outline, rotationDeg)).some(
      ({ isAmbiguous }) => !isAmbiguous,
    ),
  );
  return unambiguous ?? orientations.at(0);
}
