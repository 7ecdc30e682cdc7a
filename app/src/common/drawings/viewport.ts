import type { Bounds, Point } from "@bendline/bending";

import type { Size } from "../layout/useMeasuredSize";

/** Maps model coordinates (+y up) to view coordinates (+y down). */
export type Viewport = { scale: number; offsetX: number; offsetY: number };

/** Keeps the scale finite for bounds that are a single point. */
const MIN_EXTENT = 1e-3;

/** Centres `bounds` in `size` at the largest scale that leaves `padding` on each side. */
export function fitViewport(
  bounds: Bounds,
  size: Size,
  padding: number,
  verticalPadding: number = padding,
): Viewport {
  const scale = Math.min(
    Math.max(size.width - 2 * padding, 1) / Math.max(bounds.maxX - bounds.minX, MIN_EXTENT),
    Math.max(size.height - 2 * verticalPadding, 1) /
      Math.max(bounds.maxY - bounds.minY, MIN_EXTENT),
  );
  return {
    scale,
    offsetX: (size.width - (bounds.minX + bounds.maxX) * scale) / 2,
    offsetY: (size.height + (bounds.minY + bounds.maxY) * scale) / 2,
  };
}

export function projectPoint({ x, y }: Point, { scale, offsetX, offsetY }: Viewport): Point {
  return { x: offsetX + x * scale, y: offsetY - y * scale };
}

export function unprojectPoint({ x, y }: Point, { scale, offsetX, offsetY }: Viewport): Point {
  return { x: (x - offsetX) / scale, y: (offsetY - y) / scale };
}

export function projectPoints(points: readonly Point[], viewport: Viewport): Point[] {
  return points.map((point) => projectPoint(point, viewport));
}
