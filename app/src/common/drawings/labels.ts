import type { Point } from "@bendline/bending";

import type { Size } from "../layout/useMeasuredSize";
import { DRAWING_PALETTE } from "../theme/palette";
import type { Shape } from "./shapes";

const DEFAULT_FONT_SIZE = 13;
/** Of Inter's widest digit, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.64;
const NARROW_CHARACTER_WIDTH = 0.32;

type TextAnchor = "start" | "middle" | "end";
type ChipStyle = { fontSize: number; fill: string; textFill: string };

export function estimateTextWidth(text: string, fontSize: number): number {
  const narrowCount = text.match(/[ .,]/g)?.length ?? 0;
  return (
    fontSize *
    ((text.length - narrowCount) * CHARACTER_WIDTH + narrowCount * NARROW_CHARACTER_WIDTH)
  );
}

/** `y` is the middle of the text, in view coordinates. */
export function createLabel(
  text: string,
  { x, y }: Point,
  textAnchor: TextAnchor,
  fill: string = DRAWING_PALETTE.text,
  fontSize: number = DEFAULT_FONT_SIZE,
): Shape {
  return {
    kind: "text",
    text,
    x,
    y: y + 0.35 * fontSize,
    fontSize,
    weight: "semiBold",
    textAnchor,
    fill,
  };
}

export function measureChip(text: string, fontSize: number): Size {
  return { width: estimateTextWidth(text, fontSize) + fontSize, height: 1.85 * fontSize };
}

/** Text on a rounded rectangle. */
export function createChip(
  text: string,
  center: Point,
  { fontSize, fill, textFill }: ChipStyle,
): Shape[] {
  const { width, height } = measureChip(text, fontSize);
  return [
    {
      kind: "rect",
      x: center.x - width / 2,
      y: center.y - height / 2,
      width,
      height,
      rx: height / 4,
      fill,
    },
    createLabel(text, center, "middle", textFill, fontSize),
  ];
}
