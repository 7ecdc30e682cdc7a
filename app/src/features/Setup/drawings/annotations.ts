import type { Point } from "@bendline/bending";
import type { TFunction } from "i18next";

import { createLabel } from "../../../common/drawings/labels";
import { buildPolylinePath, type Shape } from "../../../common/drawings/shapes";
import type { Size } from "../../../common/layout/useMeasuredSize";
import { DRAWING_PALETTE } from "../../../common/theme/palette";
import type { Quantity } from "../../../common/units/quantities";

const TICK_LENGTH = 5;
const CAPTION_MARGIN = 14;

export type DrawingContext = { t: TFunction; length: Quantity; size: Size };

export function createGuideLine(start: Point, end: Point): Shape {
  return {
    kind: "path",
    d: buildPolylinePath([start, end]),
    stroke: DRAWING_PALETTE.dimensionLine,
    strokeDasharray: "3 4",
  };
}

/** A line with a tick across each end. */
export function createDimensionLine(start: Point, end: Point, isHighlighted: boolean): Shape {
  const angleRad = Math.atan2(end.y - start.y, end.x - start.x);
  const tickX = TICK_LENGTH * Math.sin(angleRad);
  const tickY = -TICK_LENGTH * Math.cos(angleRad);
  const ticks = [start, end].map(({ x, y }) => [
    { x: x - tickX, y: y - tickY },
    { x: x + tickX, y: y + tickY },
  ]);
  return {
    kind: "path",
    d: [[start, end], ...ticks].map(buildPolylinePath).join(""),
    stroke: isHighlighted ? DRAWING_PALETTE.highlight : DRAWING_PALETTE.secondaryText,
    strokeWidth: isHighlighted ? 3 : 1,
  };
}

export function getLabelColor(isHighlighted: boolean): string {
  return isHighlighted ? DRAWING_PALETTE.highlight : DRAWING_PALETTE.text;
}

/** Names the operator's side and the backgauge's in the bottom corners. */
export function createSideCaptions(t: TFunction, { width, height }: Size): Shape[] {
  const y = height - CAPTION_MARGIN;
  return [
    createLabel(
      t("common.operatorSide"),
      { x: CAPTION_MARGIN, y },
      "start",
      DRAWING_PALETTE.secondaryText,
    ),
    createLabel(
      t("setup.backgaugeSide"),
      { x: width - CAPTION_MARGIN, y },
      "end",
      DRAWING_PALETTE.secondaryText,
    ),
  ];
}
