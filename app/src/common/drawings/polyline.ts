import { toDegrees, toRadians, type Point } from "@bendline/bending";

export function calculateDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** In degrees, counter-clockwise from +x. */
export function calculateHeading(start: Point, end: Point): number {
  return toDegrees(Math.atan2(end.y - start.y, end.x - start.x));
}

/** The turn at `vertex` in degrees, from −180 to 180. Counter-clockwise is positive. */
export function calculateTurn(previous: Point, vertex: Point, next: Point): number {
  return ((calculateHeading(vertex, next) - calculateHeading(previous, vertex) + 540) % 360) - 180;
}

export function listTurns(points: readonly Point[]): number[] {
  return points
    .slice(2)
    .map((next, index) => calculateTurn(points[index], points[index + 1], next));
}

export function listSegmentLengths(points: readonly Point[]): number[] {
  return points.slice(1).map((end, index) => calculateDistance(points[index], end));
}

export function translatePoint(point: Point, vector: Point, factor = 1): Point {
  return { x: point.x + factor * vector.x, y: point.y + factor * vector.y };
}

export function calculateMidpoint(start: Point, end: Point): Point {
  return { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
}

export function advancePoint(point: Point, headingDeg: number, distance: number): Point {
  const headingRad = toRadians(headingDeg);
  return translatePoint(point, { x: Math.cos(headingRad), y: Math.sin(headingRad) }, distance);
}
