import type { Bounds, Point } from "../records";

export function calculateBounds(points: readonly Point[]): Bounds {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    if (x < bounds.minX) bounds.minX = x;
    if (x > bounds.maxX) bounds.maxX = x;
    if (y < bounds.minY) bounds.minY = y;
    if (y > bounds.maxY) bounds.maxY = y;
  }
  return bounds;
}

export function doBoundsOverlap(first: Bounds, second: Bounds): boolean {
  return (
    first.minX <= second.maxX &&
    first.minY <= second.maxY &&
    second.minX <= first.maxX &&
    second.minY <= first.maxY
  );
}

export function createRectangle({ minX, minY, maxX, maxY }: Bounds): Point[] {
  return [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
  ];
}

/** Mirrors about x = 0. */
export function mirrorPoint({ x, y }: Point): Point {
  return { x: -x, y };
}
