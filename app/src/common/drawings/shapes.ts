import type { Point } from "@bendline/bending";

import type { FontWeight } from "../theme/typography";

/** SVG presentation attributes. An absent `fill` is none. */
export type Paint = {
  fill?: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
  /** Default: round. */
  strokeLinecap?: "butt";
  opacity?: number;
};

/** An element of a drawing, in view coordinates. The same shapes go to the screen and to print. */
export type Shape = Paint &
  (
    | { kind: "path"; d: string }
    | { kind: "circle"; cx: number; cy: number; r: number }
    | { kind: "rect"; x: number; y: number; width: number; height: number; rx?: number }
    | {
        kind: "text";
        text: string;
        x: number;
        /** The baseline. */
        y: number;
        fontSize: number;
        weight: FontWeight;
        textAnchor: "start" | "middle" | "end";
      }
  );

/** A `fill` that stands for the horizontal gradient of tool steel. */
export const TOOL_FILL = "toolGradient";

export function buildPolylinePath(points: readonly Point[]): string {
  return points
    .map(({ x, y }, index) => `${index === 0 ? "M" : "L"}${x.toFixed(2)} ${y.toFixed(2)}`)
    .join("");
}

export function buildPolygonPath(points: readonly Point[]): string {
  return points.length === 0 ? "" : `${buildPolylinePath(points)}Z`;
}
