import { mirrorPoint } from "../geometry/points";
import type { Point } from "../records";
import { toDegrees } from "../units";

export type Edge = {
  start: Point;
  end: Point;
  length: number;
  /** Counter-clockwise from +x, in (-180, 180]. */
  directionDeg: number;
};

const CONTACT_TOLERANCE_MM = 1e-6;

/** Returns the edges of an open path. */
export function getPathEdges(path: readonly Point[]): Edge[] {
  return path.slice(1).map((end, index) => {
    const start = path[index];
    const deltaX = end.x - start.x;
    const deltaY = end.y - start.y;
    const directionDeg = toDegrees(Math.atan2(deltaY, deltaX));
    return { start, end, length: Math.hypot(deltaX, deltaY), directionDeg };
  });
}

export function getOutlineEdges(outline: readonly Point[]): Edge[] {
  return getPathEdges([...outline, outline[0]]);
}

/** Returns the same ring, starting at `startIndex`. */
export function shiftOutline(outline: readonly Point[], startIndex: number): Point[] {
  return [...outline.slice(startIndex), ...outline.slice(0, startIndex)];
}

export function mirrorPoints(points: readonly Point[]): Point[] {
  return points.map(mirrorPoint);
}

/** The x at which the line through a non-horizontal `edge` reaches `y`. */
export function interpolateEdgeX({ start, end }: Edge, y: number): number {
  return start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y);
}

export function calculateDistanceToEdge(point: Point, start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const projection = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const fraction = Math.min(1, Math.max(0, projection / (deltaX ** 2 + deltaY ** 2 || 1)));
  const offsetX = point.x - start.x - fraction * deltaX;
  const offsetY = point.y - start.y - fraction * deltaY;
  return Math.sqrt(offsetX * offsetX + offsetY * offsetY);
}

/** Twice the signed area of the triangle; positive when `point` is left of start → end. */
function calculateSide(start: Point, end: Point, point: Point): number {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

/** Positive for a counter-clockwise outline. */
export function calculateOutlineArea(outline: readonly Point[]): number {
  let doubleArea = 0;
  for (let index = 2; index < outline.length; index++) {
    doubleArea += calculateSide(outline[0], outline[index - 1], outline[index]);
  }
  return doubleArea / 2;
}

function intersectEdges({ start, end }: Edge, other: Edge): Point | undefined {
  const startSide = calculateSide(other.start, other.end, start);
  const endSide = calculateSide(other.start, other.end, end);
  if (startSide === endSide || startSide * endSide > 0) return undefined;
  const fraction = startSide / (startSide - endSide);
  const point = {
    x: start.x + fraction * (end.x - start.x),
    y: start.y + fraction * (end.y - start.y),
  };
  return calculateDistanceToEdge(point, other.start, other.end) < CONTACT_TOLERANCE_MM
    ? point
    : undefined;
}

/** Returns the first point at which two edges that are not neighbours cross or touch. */
export function findOutlineCrossing(outline: readonly Point[]): Point | undefined {
  const edges = getOutlineEdges(outline);
  for (const [index, edge] of edges.entries()) {
    const endIndex = index === 0 ? edges.length - 1 : edges.length;
    for (let otherIndex = index + 2; otherIndex < endIndex; otherIndex++) {
      const crossing = intersectEdges(edge, edges[otherIndex]);
      if (crossing) return crossing;
    }
  }
  return undefined;
}
