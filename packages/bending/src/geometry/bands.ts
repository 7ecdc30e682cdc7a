import type { Bounds, Point } from "../records";

/** The region between two heights that extends from `minX` toward +x without end. */
export type Band = Omit<Bounds, "maxX">;

export function doBoundsEnterBand(bounds: Bounds, band: Band): boolean {
  return bounds.maxX > band.minX && bounds.maxY > band.minY && bounds.minY < band.maxY;
}

/** The largest x of a line segment inside the band, or `band.minX` when it stays outside. */
export function findSegmentExtent(start: Point, end: Point, band: Band): number {
  const rear = start.x > end.x ? start : end;
  const front = rear === start ? end : start;
  if (rear.x <= band.minX) return band.minX;
  if (rear.y >= band.minY && rear.y <= band.maxY) return rear.x;

  const fraction = ((rear.y < band.minY ? band.minY : band.maxY) - rear.y) / (front.y - rear.y);
  if (fraction < 0 || fraction > 1) return band.minX;
  return Math.max(band.minX, rear.x + fraction * (front.x - rear.x));
}

/** The largest x of a closed polygon inside the band, or `band.minX` when it stays outside. */
export function findPolygonExtent(polygon: readonly Point[], band: Band): number {
  return polygon.reduce(
    (extentX, point, index) =>
      Math.max(extentX, findSegmentExtent(point, polygon[(index + 1) % polygon.length], band)),
    band.minX,
  );
}
