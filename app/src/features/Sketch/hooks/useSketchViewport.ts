import { calculateBounds, type Point } from "@bendline/bending";
import { useState } from "react";

import { fitViewport, projectPoints, type Viewport } from "../../../common/drawings/viewport";
import type { Size } from "../../../common/layout/useMeasuredSize";

const PADDING_FRACTION = { x: 0.14, y: 0.22 };
const MIN_EDGE_DISTANCE = 4;

function createViewport(points: readonly Point[], size: Size): Viewport {
  if (points.length < 2) {
    const { x, y } = points.at(0) ?? { x: 0, y: 0 };
    return { scale: 1, offsetX: size.width / 2 - x, offsetY: size.height / 2 + y };
  }
  return fitViewport(
    calculateBounds(points),
    size,
    PADDING_FRACTION.x * size.width,
    PADDING_FRACTION.y * size.height,
  );
}

/** Stays still while the user draws, and fits the sketch again only when a vertex leaves the view. */
export function useSketchViewport(points: readonly Point[], size: Size): Viewport {
  const [viewport, setViewport] = useState(() => createViewport(points, size));
  const [checkedPoints, setCheckedPoints] = useState(points);
  if (points !== checkedPoints) {
    setCheckedPoints(points);
    const { minX, minY, maxX, maxY } = calculateBounds(projectPoints(points, viewport));
    const edgeDistance = Math.min(minX, minY, size.width - maxX, size.height - maxY);
    if (edgeDistance < MIN_EDGE_DISTANCE) setViewport(createViewport(points, size));
  }
  return viewport;
}
