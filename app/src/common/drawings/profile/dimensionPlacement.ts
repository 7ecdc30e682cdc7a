import type { PartDrawing, Point } from "@bendline/bending";

import type { Size } from "../../layout/useMeasuredSize";
import { calculateMidpoint, translatePoint } from "../polyline";
import { projectPoint, projectPoints, type Viewport } from "../viewport";
import type { LabelBox, LabelLayout } from "./labelLayout";

const EXTENSION_OVERSHOOT = 7;
/** Side of the flange, and row outward from it, in order of preference. */
const POSITIONS = [
  [1, 0],
  [-1, 0],
  [1, 1],
  [-1, 1],
] as const;

/** A flange's dimension in view coordinates. */
type ProjectedDimension = { start: Point; end: Point; normal: Point; flangeOutline: Point[] };

type DimensionPlacement = { box: LabelBox; lines: Point[][] };

function projectOnto(point: Point, axis: Point): number {
  return point.x * axis.x + point.y * axis.y;
}

export function projectDimension(
  drawing: PartDrawing,
  flangeIndex: number,
  viewport: Viewport,
): ProjectedDimension {
  const { start, end, normal } = drawing.dimensions[flangeIndex];
  const { minX, minY, maxX, maxY } = drawing.bounds;
  const center = calculateMidpoint({ x: minX, y: minY }, { x: maxX, y: maxY });
  // A flange between opposed bends has no outside, so it takes the side away from the centre.
  const hasOpposedBends =
    projectOnto(drawing.bendMarkers.at(flangeIndex)?.normal ?? normal, normal) < 0;
  const sign = hasOpposedBends && projectOnto(center, normal) > projectOnto(start, normal) ? -1 : 1;
  return {
    start: projectPoint(start, viewport),
    end: projectPoint(end, viewport),
    normal: { x: sign * normal.x, y: -sign * normal.y },
    flangeOutline: projectPoints(drawing.flangeOutlines[flangeIndex], viewport),
  };
}

/** How far a box of `size` reaches from its centre along the unit vector `axis`. */
function calculateReach({ width, height }: Size, axis: Point): number {
  return (Math.abs(axis.x) * width + Math.abs(axis.y) * height) / 2;
}

/** Positions the label on a dimension line, whose extension lines end on the measured points. */
export function positionOnDimensionLine(
  dimension: ProjectedDimension,
  labelSize: Size,
  gap: number,
  layout: LabelLayout,
): DimensionPlacement | undefined {
  const { start, end, flangeOutline } = dimension;
  for (const [side, row] of POSITIONS) {
    const axis = { x: side * dimension.normal.x, y: side * dimension.normal.y };
    const faceOffset = Math.max(...flangeOutline.map((point) => projectOnto(point, axis)));
    const lineOffset =
      faceOffset + (1 + row) * gap + (1 + 2 * row) * calculateReach(labelSize, axis);
    const [lineStart, lineEnd] = [start, end].map((point) =>
      translatePoint(point, axis, lineOffset - projectOnto(point, axis)),
    );
    const box = { ...labelSize, center: calculateMidpoint(lineStart, lineEnd) };
    if (!layout.reserveBox(box)) continue;

    const lines = [
      [start, translatePoint(lineStart, axis, EXTENSION_OVERSHOOT)],
      [end, translatePoint(lineEnd, axis, EXTENSION_OVERSHOOT)],
      [lineStart, lineEnd],
    ];
    return { box, lines };
  }
  return undefined;
}

/** Positions the label in the nearest free space, with a leader line to its flange. */
export function positionWithLeader(
  { flangeOutline }: ProjectedDimension,
  labelSize: Size,
  layout: LabelLayout,
): DimensionPlacement | undefined {
  const center = calculateMidpoint(flangeOutline[0], flangeOutline[2]);
  const box = layout.reserveNearestBox({ ...labelSize, center });
  return box && { box, lines: [[center, box.center]] };
}
