import type { Point } from "@bendline/bending";

import type { Size } from "../../layout/useMeasuredSize";
import { advancePoint } from "../polyline";

const LABEL_GAP = 3;
const SEARCH_STEP = 10;
const SEARCH_DIRECTION_COUNT = 24;

export type LabelBox = Size & { center: Point };

/** The free space of a drawing, in view coordinates. */
export type LabelLayout = {
  /** Occupies `box` and returns true, unless it overlaps the part, a label or the canvas edge. */
  reserveBox(box: LabelBox): boolean;
  /** Keeps later boxes off the segment from `start` to `end`. */
  reserveLine(start: Point, end: Point): void;
  /** Occupies the free box nearest to `box`, at most `maxDistance` away. */
  reserveNearestBox(box: LabelBox, maxDistance?: number): LabelBox | undefined;
};

/** Separating axis test. */
function doesSegmentCrossBox(
  start: Point,
  end: Point,
  { center, width, height }: LabelBox,
  margin: number,
): boolean {
  const halfWidth = width / 2 + margin;
  const halfHeight = height / 2 + margin;
  const halfX = (end.x - start.x) / 2;
  const halfY = (end.y - start.y) / 2;
  const offsetX = start.x + halfX - center.x;
  const offsetY = start.y + halfY - center.y;
  return (
    Math.abs(offsetX) <= halfWidth + Math.abs(halfX) &&
    Math.abs(offsetY) <= halfHeight + Math.abs(halfY) &&
    Math.abs(offsetX * halfY - offsetY * halfX) <=
      halfWidth * Math.abs(halfY) + halfHeight * Math.abs(halfX)
  );
}

function doLabelsOverlap(first: LabelBox, second: LabelBox): boolean {
  return (
    Math.abs(first.center.x - second.center.x) < (first.width + second.width) / 2 + LABEL_GAP &&
    Math.abs(first.center.y - second.center.y) < (first.height + second.height) / 2 + LABEL_GAP
  );
}

function isInsideCanvas({ center, width, height }: LabelBox, canvas: Size): boolean {
  return (
    Math.abs(center.x - canvas.width / 2) <= (canvas.width - width) / 2 - LABEL_GAP &&
    Math.abs(center.y - canvas.height / 2) <= (canvas.height - height) / 2 - LABEL_GAP
  );
}

export function createLabelLayout(
  canvas: Size,
  centerLine: readonly Point[],
  thickness: number,
): LabelLayout {
  const margin = thickness / 2 + LABEL_GAP;
  const reservedBoxes: LabelBox[] = [];
  const reservedLines: { start: Point; end: Point }[] = [];

  function reserveBox(box: LabelBox): boolean {
    const isFree =
      isInsideCanvas(box, canvas) &&
      !reservedBoxes.some((other) => doLabelsOverlap(box, other)) &&
      !reservedLines.some(({ start, end }) => doesSegmentCrossBox(start, end, box, 0)) &&
      !centerLine.some(
        (end, index) => index > 0 && doesSegmentCrossBox(centerLine[index - 1], end, box, margin),
      );
    if (isFree) reservedBoxes.push(box);
    return isFree;
  }

  function reserveNearestBox(
    box: LabelBox,
    maxDistance: number = Math.hypot(canvas.width, canvas.height),
  ): LabelBox | undefined {
    if (reserveBox(box)) return box;
    for (let distance = SEARCH_STEP; distance <= maxDistance; distance += SEARCH_STEP) {
      for (let index = 0; index < SEARCH_DIRECTION_COUNT; index++) {
        const center = advancePoint(box.center, (360 * index) / SEARCH_DIRECTION_COUNT, distance);
        const candidate = { width: box.width, height: box.height, center };
        if (reserveBox(candidate)) return candidate;
      }
    }
    return undefined;
  }

  return {
    reserveBox,
    reserveLine: (start, end) => reservedLines.push({ start, end }),
    reserveNearestBox,
  };
}
