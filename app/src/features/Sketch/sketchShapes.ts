import type { Point } from "@bendline/bending";

import { createChip, measureChip } from "../../common/drawings/labels";
import {
  advancePoint,
  calculateDistance,
  calculateHeading,
  calculateMidpoint,
} from "../../common/drawings/polyline";
import { buildPolylinePath, type Shape } from "../../common/drawings/shapes";
import { DRAWING_PALETTE } from "../../common/theme/palette";
import { SNAP_ANGLE_DEG } from "./sketchEdits";

const LINE_WIDTH = 7;
const VERTEX_RADIUS = 10;
const PROTRACTOR_RADIUS = 84;
const LABEL_FONT_SIZE = 15;
/** Keeps the angle label clear of the finger. */
const DRAG_LABEL_OFFSET = 68;

/** A vertex under the finger, and the angle to show above it. */
type ActiveVertex = { index: number; angleText?: string };

function createProtractor(center: Point, baseHeadingDeg: number): Shape {
  const ticks = Array.from({ length: 360 / SNAP_ANGLE_DEG }, (_, index) => {
    const angleDeg = index * SNAP_ANGLE_DEG;
    const innerRadius = PROTRACTOR_RADIUS - (angleDeg % 90 === 0 ? 20 : 9);
    return [innerRadius, PROTRACTOR_RADIUS].map((radius) =>
      advancePoint(center, baseHeadingDeg + angleDeg, radius),
    );
  });
  return {
    kind: "path",
    d: ticks.map(buildPolylinePath).join(""),
    stroke: DRAWING_PALETTE.dimensionLine,
    strokeWidth: 1.5,
  };
}

function createActiveShapes({ x, y }: Point, angleText?: string): Shape[] {
  const { highlight, highlightLabel, text } = DRAWING_PALETTE;
  const labelStyle = { fontSize: 17, fill: highlightLabel, textFill: text };
  return [
    { kind: "circle", cx: x, cy: y, r: 32, fill: highlight, fillOpacity: 0.2 },
    { kind: "circle", cx: x, cy: y, r: VERTEX_RADIUS + 3, fill: highlight },
    ...(angleText ? createChip(angleText, { x, y: y - DRAG_LABEL_OFFSET }, labelStyle) : []),
  ];
}

function createLengthLabels(
  points: Point[],
  lengthTexts: readonly (string | undefined)[],
): Shape[] {
  const style = {
    fontSize: LABEL_FONT_SIZE,
    fill: DRAWING_PALETTE.label,
    textFill: DRAWING_PALETTE.text,
  };
  return lengthTexts.flatMap((text, index) => {
    if (text === undefined) return [];
    const [start, end] = points.slice(index);
    const doesLabelFit =
      calculateDistance(start, end) > measureChip(text, LABEL_FONT_SIZE).width + VERTEX_RADIUS;
    return doesLabelFit ? createChip(text, calculateMidpoint(start, end), style) : [];
  });
}

/** `points` are in view coordinates. `lengthTexts` are the sizes typed so far. */
export function buildSketchShapes(
  points: Point[],
  lengthTexts: readonly (string | undefined)[],
  activeVertex?: ActiveVertex,
): Shape[] {
  if (points.length === 0) return [];
  const { part, canvas } = DRAWING_PALETTE;
  const pivotIndex = activeVertex
    ? Math.min(Math.abs(activeVertex.index - 1), points.length - 1)
    : points.length - 1;
  const pivotHeadingDeg =
    pivotIndex > 0 ? calculateHeading(points[pivotIndex - 1], points[pivotIndex]) : 0;
  return [
    createProtractor(points[pivotIndex], pivotHeadingDeg),
    { kind: "path", d: buildPolylinePath(points), stroke: part, strokeWidth: LINE_WIDTH },
    ...points.map(({ x, y }): Shape => ({
      kind: "circle",
      cx: x,
      cy: y,
      r: VERTEX_RADIUS,
      fill: canvas,
      stroke: part,
      strokeWidth: 4,
    })),
    ...(activeVertex
      ? createActiveShapes(points[activeVertex.index], activeVertex.angleText)
      : createLengthLabels(points, lengthTexts)),
  ];
}
