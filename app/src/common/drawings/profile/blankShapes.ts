import { createLabel, estimateTextWidth } from "../labels";
import { buildPolylinePath, type Shape } from "../shapes";

const FONT_SIZE = 13;
const STRIP_TOP = 6;
const STRIP_HEIGHT = 42;
const FIRST_ROW_Y = STRIP_TOP + STRIP_HEIGHT + 20;
const ROW_HEIGHT = 17;
const LABEL_GAP = 8;

export const BLANK_DRAWING_HEIGHT = FIRST_ROW_Y + ROW_HEIGHT + FONT_SIZE / 2 + 2;

type Blank = {
  lengthMm: number;
  bendLines: readonly { positionMm: number; text: string }[];
  /** The regions between the bend lines. A `text` that does not fit is omitted. */
  regions: readonly { text: string; fill: string; textFill: string }[];
  lineColor: string;
};

/** Moves ascending `positions` until they are `spacing` apart and inside `width`. */
function spreadPositions(
  positions: readonly number[],
  spacing: number,
  margin: number,
  width: number,
): number[] {
  const spread = [...positions];
  for (let index = 0; index < spread.length; index++) {
    spread[index] = Math.max(spread[index], index === 0 ? margin : spread[index - 1] + spacing);
  }
  for (let index = spread.length - 1; index >= 0; index--) {
    spread[index] = Math.min(
      spread[index],
      index === spread.length - 1 ? width - margin : spread[index + 1] - spacing,
    );
  }
  return spread;
}

/** The flat blank with its bend lines, whose labels take two rows when one is too short. */
export function buildBlankShapes(
  { lengthMm, bendLines, regions, lineColor }: Blank,
  width: number,
): Shape[] {
  const lineXs = bendLines.map(
    ({ positionMm }) => Math.min(Math.max(positionMm / lengthMm, 0), 1) * width,
  );
  const edgeXs = [0, ...lineXs, width];
  const labelWidth =
    Math.max(...bendLines.map(({ text }) => estimateTextWidth(text, FONT_SIZE))) + LABEL_GAP;
  const rowCount = labelWidth * bendLines.length <= width ? 1 : 2;
  const labelXs = spreadPositions(lineXs, labelWidth / rowCount, labelWidth / 2, width);

  const regionShapes = regions.flatMap(({ text, fill, textFill }, index): Shape[] => {
    const x = edgeXs[index];
    const regionWidth = Math.max(edgeXs[index + 1] - x, 0);
    const rectangle: Shape = {
      kind: "rect",
      x,
      y: STRIP_TOP,
      width: regionWidth,
      height: STRIP_HEIGHT,
      fill,
    };
    const center = { x: x + regionWidth / 2, y: STRIP_TOP + STRIP_HEIGHT / 2 };
    return estimateTextWidth(text, FONT_SIZE) + 2 < regionWidth
      ? [rectangle, createLabel(text, center, "middle", textFill)]
      : [rectangle];
  });
  const lineShapes = bendLines.flatMap(({ text }, index): Shape[] => {
    const lineEnd = { x: lineXs[index], y: STRIP_TOP + STRIP_HEIGHT + 3 };
    const label = { x: labelXs[index], y: FIRST_ROW_Y + (index % rowCount) * ROW_HEIGHT };
    return [
      {
        kind: "path",
        d: buildPolylinePath([{ x: lineEnd.x, y: 1 }, lineEnd]),
        stroke: lineColor,
        strokeWidth: 2,
        strokeDasharray: "3 5",
      },
      {
        kind: "path",
        d: buildPolylinePath([
          lineEnd,
          { x: label.x, y: FIRST_ROW_Y - 9 },
          { x: label.x, y: label.y - 9 },
        ]),
        stroke: lineColor,
        opacity: 0.5,
      },
      createLabel(text, label, "middle", lineColor),
    ];
  });
  return [...regionShapes, ...lineShapes];
}
