import type { Collision, Obstacle, Point, ScenePose, StepScene } from "@bendline/bending";
import type { TFunction } from "i18next";

import type { Size } from "../../layout/useMeasuredSize";
import type { DrawingPalette } from "../../theme/palette";
import { createChip, createLabel, measureChip } from "../labels";
import { buildPolygonPath, buildPolylinePath, type Paint, type Shape } from "../shapes";
import { createToolShape } from "../toolShape";
import { projectPoint, projectPoints, type Viewport } from "../viewport";

const MIN_SHEET_WIDTH = 2;
const FINGER_TIP_LENGTH_MM = 2.5;
const CONTACT_RING_RADIUS = 22;
const DIMENSION_FONT_SIZE = 15;
const DIMENSION_MARGIN = 30;

export type MachineView = { viewport: Viewport; size: Size; palette: DrawingPalette };

function shiftViewport(viewport: Viewport, xMm: number, yMm: number): Viewport {
  const { scale, offsetX, offsetY } = viewport;
  return { scale, offsetX: offsetX + xMm * scale, offsetY: offsetY - yMm * scale };
}

function createPolygonShape(points: readonly Point[], viewport: Viewport, paint: Paint): Shape {
  return { kind: "path", d: buildPolygonPath(projectPoints(points, viewport)), ...paint };
}

/** The table and the die. */
export function createDieShapes(scene: StepScene, { viewport, palette }: MachineView): Shape[] {
  return [
    createPolygonShape(scene.table, viewport, { fill: palette.machine }),
    createToolShape(scene.die, viewport),
  ];
}

/** The ram and the punch. */
export function createPunchShapes(
  scene: StepScene,
  punchTipYMm: number,
  { viewport, palette }: MachineView,
): Shape[] {
  const shifted = shiftViewport(viewport, 0, punchTipYMm);
  return [
    createPolygonShape(scene.ram, shifted, { fill: palette.machine }),
    createToolShape(scene.punch, shifted),
  ];
}

export function createFingerShapes(
  { finger }: StepScene,
  retractMm: number,
  { viewport, size, palette }: MachineView,
): Shape[] {
  if (!finger) return [];
  const { x, y } = projectPoint({ x: finger.minX + retractMm, y: finger.maxY }, viewport);
  const height = Math.max((finger.maxY - finger.minY) * viewport.scale, MIN_SHEET_WIDTH);
  const tipWidth = Math.max(FINGER_TIP_LENGTH_MM * viewport.scale, 3);
  return [
    { kind: "rect", x, y, width: Math.max(size.width - x, 0), height, fill: palette.finger },
    { kind: "rect", x, y, width: tipWidth, height, fill: palette.gaugeContact },
  ];
}

export function getSheetWidth(thicknessMm: number, { scale }: Viewport): number {
  return Math.max(thicknessMm * scale, MIN_SHEET_WIDTH);
}

export function createPartShape(
  pose: ScenePose,
  thicknessMm: number,
  viewport: Viewport,
  paint: Paint,
): Shape {
  const d = buildPolylinePath(projectPoints(pose.centerLine, viewport));
  return {
    kind: "path",
    d,
    strokeWidth: getSheetWidth(thicknessMm, viewport),
    strokeLinecap: "butt",
    ...paint,
  };
}

export function createObstacleShape(
  scene: StepScene,
  obstacle: Obstacle,
  punchTipYMm: number,
  { viewport, palette }: MachineView,
): Shape {
  const shiftMm = obstacle === "punch" || obstacle === "ram" ? punchTipYMm : 0;
  return createPolygonShape(scene[obstacle], shiftViewport(viewport, 0, shiftMm), {
    fill: palette.obstacle,
    stroke: palette.collision,
  });
}

export function createContactRing(
  { contactPoint }: Collision,
  { viewport, size, palette }: MachineView,
): Shape {
  const { x, y } = projectPoint(contactPoint, viewport);
  return {
    kind: "circle",
    cx: x,
    cy: y,
    r: Math.min(CONTACT_RING_RADIUS, size.height / 12),
    stroke: palette.text,
    strokeWidth: 2,
  };
}

/** The dimension from the bend line to the finger, along the bottom of the view. */
export function createBackgaugeDimension(
  { finger }: StepScene,
  text: string,
  { viewport, size, palette }: MachineView,
): Shape[] {
  if (!finger) return [];
  const tip = projectPoint({ x: finger.minX, y: finger.minY }, viewport);
  const y = size.height - DIMENSION_MARGIN;
  const lines = [
    [
      { x: viewport.offsetX, y: y - 8 },
      { x: viewport.offsetX, y: y + 8 },
    ],
    [
      { x: viewport.offsetX, y },
      { x: tip.x, y },
    ],
    [
      { x: tip.x, y: tip.y + 6 },
      { x: tip.x, y: y + 8 },
    ],
  ];
  const halfWidth = measureChip(text, DIMENSION_FONT_SIZE).width / 2 + 8;
  const fitsBetween = tip.x - viewport.offsetX > 2 * halfWidth;
  const x = Math.min(
    fitsBetween ? (viewport.offsetX + tip.x) / 2 : tip.x + halfWidth,
    size.width - halfWidth,
  );
  return [
    {
      kind: "path",
      d: lines.map(buildPolylinePath).join(""),
      stroke: palette.gaugeContact,
      strokeWidth: 1.5,
    },
    ...createChip(
      text,
      { x, y },
      { fontSize: DIMENSION_FONT_SIZE, fill: palette.gaugeLabel, textFill: palette.gaugeText },
    ),
  ];
}

export function createOperatorCaption(t: TFunction, { size, palette }: MachineView): Shape {
  return createLabel(
    t("common.operatorSide"),
    { x: 16, y: size.height - 18 },
    "start",
    palette.secondaryText,
  );
}
