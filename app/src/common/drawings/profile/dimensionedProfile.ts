import type { PartDrawing, Point } from "@bendline/bending";
import type { TFunction } from "i18next";

import type { Size } from "../../layout/useMeasuredSize";
import { describeAngle } from "../../text/describeAngle";
import { DRAWING_PALETTE, type DrawingPalette } from "../../theme/palette";
import type { AngleConvention } from "../../units/convertAngle";
import { createChip, createLabel, estimateTextWidth, measureChip } from "../labels";
import { calculateDistance, translatePoint } from "../polyline";
import { buildPolygonPath, buildPolylinePath, type Shape } from "../shapes";
import { fitViewport, projectPoint, projectPoints, type Viewport } from "../viewport";
import {
  positionOnDimensionLine,
  positionWithLeader,
  projectDimension,
} from "./dimensionPlacement";
import { createLabelLayout, type LabelBox, type LabelLayout } from "./labelLayout";

const MIN_REGULAR_CANVAS = { width: 560, height: 320 };
const MAX_REGULAR_FLANGE_COUNT = 9;
const REGULAR_METRICS = { fontSize: 17, bendFontSize: 14, gap: 22, margin: 24 };
const COMPACT_METRICS = { fontSize: 13, bendFontSize: 11, gap: 9, margin: 8 };
const MAX_BEND_LABEL_DISTANCE = 10;
/** With less canvas width for each flange, dimension lines and bend labels would hide the part. */
const MIN_WIDTH_PER_FLANGE = 50;

export type DimensionedProfile = {
  drawing: PartDrawing;
  dimensions: readonly { text: string; isHighlighted?: boolean; hasError?: boolean }[];
  /** Omitted where there is no room beside the bend. */
  bendLabels: readonly string[];
};

export function listBendLabels(
  anglesDeg: readonly number[],
  convention: AngleConvention,
  t: TFunction,
): string[] {
  return anglesDeg.map((angleDeg, index) =>
    t("part.bendLabel", { number: index + 1, angle: describeAngle(angleDeg, convention, t) }),
  );
}

function createSheetShapes(
  { drawing, dimensions }: DimensionedProfile,
  viewport: Viewport,
  palette: DrawingPalette,
): Shape[] {
  // The stroke keeps a sheet visible when its thickness is under a pixel.
  function createPolygon(points: Point[], color: string): Shape {
    return {
      kind: "path",
      d: buildPolygonPath(projectPoints(points, viewport)),
      fill: color,
      stroke: color,
      strokeWidth: 1.2,
    };
  }

  const markedFlanges = dimensions.flatMap(({ isHighlighted, hasError }, index) =>
    isHighlighted || hasError
      ? createPolygon(
          drawing.flangeOutlines[index],
          hasError ? palette.collision : palette.highlight,
        )
      : [],
  );
  return [createPolygon(drawing.outline, palette.part), ...markedFlanges];
}

function createBendLabels(
  { drawing, bendLabels }: DimensionedProfile,
  viewport: Viewport,
  layout: LabelLayout,
  fontSize: number,
  palette: DrawingPalette,
): Shape[] {
  return bendLabels.flatMap((text, index) => {
    const { point, normal } = drawing.bendMarkers[index];
    const labelSize = { width: estimateTextWidth(text, fontSize), height: fontSize };
    const offset = { x: normal.x * (labelSize.width + fontSize), y: -normal.y * 2 * fontSize };
    const [outside, inside] = [1, -1].map((side) => ({
      ...labelSize,
      center: translatePoint(projectPoint(point, viewport), offset, side * Math.SQRT1_2),
    }));
    const box =
      layout.reserveNearestBox(outside, MAX_BEND_LABEL_DISTANCE) ??
      layout.reserveNearestBox(inside, MAX_BEND_LABEL_DISTANCE);
    return box ? createLabel(text, box.center, "middle", palette.secondaryText, fontSize) : [];
  });
}

/** Draws the part to scale. No label overlaps another or the part. */
export function buildDimensionedProfile(
  profile: DimensionedProfile,
  size: Size,
  palette: DrawingPalette = DRAWING_PALETTE,
): { shapes: Shape[]; labelBoxes: (LabelBox | undefined)[] } {
  const { drawing, dimensions } = profile;
  const isRegular =
    size.width >= MIN_REGULAR_CANVAS.width &&
    size.height >= MIN_REGULAR_CANVAS.height &&
    dimensions.length <= MAX_REGULAR_FLANGE_COUNT;
  const { fontSize, bendFontSize, gap, margin } = isRegular ? REGULAR_METRICS : COMPACT_METRICS;
  const labelSizes = dimensions.map(({ text }) => measureChip(text, fontSize));
  const typicalLabel = measureChip("000.00", fontSize);
  const isCrowded = size.width / dimensions.length < MIN_WIDTH_PER_FLANGE;
  const viewport = fitViewport(
    drawing.bounds,
    size,
    (isCrowded ? 0 : typicalLabel.width) + gap + margin,
    typicalLabel.height + gap + margin,
  );
  const thickness =
    calculateDistance(drawing.outline[0], drawing.outline[drawing.outline.length - 1]) *
    viewport.scale;
  const layout = createLabelLayout(size, projectPoints(drawing.centerLine, viewport), thickness);

  const projected = dimensions.map((_, index) => projectDimension(drawing, index, viewport));
  const placements = projected
    .map((dimension, index) =>
      isCrowded ? undefined : positionOnDimensionLine(dimension, labelSizes[index], gap, layout),
    )
    .map(
      (placement, index) =>
        placement ?? positionWithLeader(projected[index], labelSizes[index], layout),
    );

  const lines = placements.map((placement, index): Shape => ({
    kind: "path",
    d: placement?.lines.map(buildPolylinePath).join("") ?? "",
    stroke: dimensions[index].isHighlighted ? palette.highlight : palette.dimensionLine,
  }));
  const chips = placements.flatMap((placement, index) => {
    const { text, isHighlighted, hasError } = dimensions[index];
    const fill = isHighlighted ? palette.highlightLabel : palette.label;
    const textFill = hasError && !isHighlighted ? palette.collision : palette.text;
    return placement ? createChip(text, placement.box.center, { fontSize, fill, textFill }) : [];
  });
  for (const [start, end] of placements.flatMap((placement) => placement?.lines ?? []))
    layout.reserveLine(start, end);
  const bendShapes = isCrowded
    ? []
    : createBendLabels(profile, viewport, layout, bendFontSize, palette);

  return {
    shapes: [...lines, ...createSheetShapes(profile, viewport, palette), ...bendShapes, ...chips],
    labelBoxes: placements.map((placement) => placement?.box),
  };
}
