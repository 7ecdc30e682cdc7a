import type { Point } from "@bendline/bending";

import { DRAWING_PALETTE } from "../theme/palette";
import { buildPolygonPath, TOOL_FILL, type Shape } from "./shapes";
import { projectPoints, type Viewport } from "./viewport";

export function createToolShape(outline: readonly Point[], viewport: Viewport): Shape {
  const d = buildPolygonPath(projectPoints(outline, viewport));
  return {
    kind: "path",
    d,
    fill: TOOL_FILL,
    stroke: DRAWING_PALETTE.toolOutline,
    strokeWidth: 0.8,
  };
}
