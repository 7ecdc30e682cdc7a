import { buildTemplateTool, type Bounds, type Machine, type Point } from "@bendline/bending";

import { createLabel } from "../../../common/drawings/labels";
import type { Shape } from "../../../common/drawings/shapes";
import { createToolShape } from "../../../common/drawings/toolShape";
import { fitViewport, projectPoint, type Viewport } from "../../../common/drawings/viewport";
import { DRAWING_PALETTE } from "../../../common/theme/palette";
import { formatShortLength } from "../../../common/units/formatQuantity";
import {
  createDimensionLine,
  createGuideLine,
  createSideCaptions,
  getLabelColor,
  type DrawingContext,
} from "./annotations";

export type MachineDimension = Exclude<keyof Machine, "name" | "maxTonnage" | "ramReference">;

type Annotation = {
  key: "ram" | "table" | "finger" | "backgauge" | "gaugeHeight";
  /** One length, or the two ends of a travel. */
  fields: MachineDimension[];
  line: [Point, Point];
  label: Point;
  anchor: "start" | "middle" | "end";
};

// In millimetres from the middle of the die's top face. Widths are to scale; travels are not.
const VIEW: Bounds = { minX: -150, maxX: 270, minY: -125, maxY: 170 };
const MAX_DRAWN_WIDTH_MM = 130;
const MAX_DRAWN_FINGER_HEIGHT_MM = 36;
const PUNCH_CLEARANCE_MM = 22;
const FINGER_X_MM = 110;
const FAR_MM = 2000;
const PUNCH = buildTemplateTool("straightPunch");
const DIE = buildTemplateTool("vDie");
const RAM_Y_MM = PUNCH_CLEARANCE_MM + PUNCH.heightMm;

function createBlock({ minX, minY, maxX, maxY }: Bounds, fill: string, viewport: Viewport): Shape {
  const corner = projectPoint({ x: minX, y: maxY }, viewport);
  return {
    kind: "rect",
    ...corner,
    width: (maxX - minX) * viewport.scale,
    height: (maxY - minY) * viewport.scale,
    fill,
  };
}

function annotateWidth(
  key: Annotation["key"],
  field: MachineDimension,
  halfWidthMm: number,
  y: number,
): Annotation {
  const line: Annotation["line"] = [
    { x: -halfWidthMm, y },
    { x: halfWidthMm, y },
  ];
  return { key, fields: [field], line, label: { x: halfWidthMm + 10, y }, anchor: "start" };
}

/** A side view of the brake that labels each dimension, and highlights the one being edited. */
export function createMachineShapes(
  { t, length, size }: DrawingContext,
  machine: Pick<Machine, MachineDimension>,
  activeField?: MachineDimension,
): Shape[] {
  const viewport = fitViewport(VIEW, size, 4);
  const project = (point: Point): Point => projectPoint(point, viewport);
  const ramX = Math.min(machine.ramThicknessMm, MAX_DRAWN_WIDTH_MM) / 2;
  const tableX = Math.min(machine.tableWidthMm, MAX_DRAWN_WIDTH_MM) / 2;
  const fingerY = Math.min(machine.fingerHeightMm, MAX_DRAWN_FINGER_HEIGHT_MM) / 2;

  const annotations: Annotation[] = [
    annotateWidth("ram", "ramThicknessMm", ramX, RAM_Y_MM + 22),
    annotateWidth("table", "tableWidthMm", tableX, -DIE.heightMm - 16),
    {
      key: "finger",
      fields: ["fingerHeightMm"],
      line: [
        { x: FINGER_X_MM + 16, y: -fingerY },
        { x: FINGER_X_MM + 16, y: fingerY },
      ],
      label: { x: FINGER_X_MM + 16, y: fingerY + 18 },
      anchor: "middle",
    },
    {
      key: "backgauge",
      fields: ["backgaugeMinMm", "backgaugeMaxMm"],
      line: [
        { x: 0, y: -40 },
        { x: FINGER_X_MM, y: -40 },
      ],
      label: { x: FINGER_X_MM + 10, y: -40 },
      anchor: "start",
    },
    {
      key: "gaugeHeight",
      fields: ["gaugeHeightMinMm", "gaugeHeightMaxMm"],
      line: [
        { x: 245, y: -22 },
        { x: 245, y: 80 },
      ],
      label: { x: 233, y: 72 },
      anchor: "end",
    },
  ];

  return [
    createBlock(
      { minX: -ramX, maxX: ramX, minY: RAM_Y_MM, maxY: FAR_MM },
      DRAWING_PALETTE.machine,
      viewport,
    ),
    createBlock(
      { minX: -tableX, maxX: tableX, minY: -FAR_MM, maxY: -DIE.heightMm },
      DRAWING_PALETTE.machine,
      viewport,
    ),
    createBlock(
      { minX: FINGER_X_MM, maxX: FAR_MM, minY: -fingerY, maxY: fingerY },
      DRAWING_PALETTE.finger,
      viewport,
    ),
    createToolShape(
      PUNCH.profilePolygon.map(({ x, y }) => ({ x, y: y + PUNCH_CLEARANCE_MM })),
      viewport,
    ),
    createToolShape(DIE.profilePolygon, viewport),
    createBlock(
      { minX: -110, maxX: FINGER_X_MM, minY: 0, maxY: 2.5 },
      DRAWING_PALETTE.part,
      viewport,
    ),
    createGuideLine(project({ x: FINGER_X_MM, y: 0 }), project({ x: FINGER_X_MM, y: -40 })),
    ...annotations.flatMap(({ key, fields, line, label, anchor }) => {
      const isActive = fields.some((field) => field === activeField);
      const [value, maxValue] = fields.map((field) => formatShortLength(machine[field], length));
      const text = t(`setup.machines.diagram.${key}`, { value, maxValue });
      return [
        createDimensionLine(project(line[0]), project(line[1]), isActive),
        createLabel(text, project(label), anchor, getLabelColor(isActive)),
      ];
    }),
    ...createSideCaptions(t, size),
  ];
}
