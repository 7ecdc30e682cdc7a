import {
  calculateBounds,
  type Point,
  type SeatingFace,
  type TemplateParameter,
} from "@bendline/bending";

import { createLabel } from "../../../common/drawings/labels";
import { buildPolylinePath, type Shape } from "../../../common/drawings/shapes";
import { createToolShape } from "../../../common/drawings/toolShape";
import {
  fitViewport,
  projectPoint,
  projectPoints,
  type Viewport,
} from "../../../common/drawings/viewport";
import type { Size } from "../../../common/layout/useMeasuredSize";
import { DRAWING_PALETTE } from "../../../common/theme/palette";
import { formatShortLength } from "../../../common/units/formatQuantity";
import { formatToolSizes } from "../tools/toolText";
import {
  createDimensionLine,
  createGuideLine,
  createSideCaptions,
  getLabelColor,
  type DrawingContext,
} from "./annotations";
import { getParameterLines, type DrawnTool } from "./parameterLines";

export type ToolHighlights = {
  /** The template parameter being edited. */
  parameter?: TemplateParameter;
  /** The faces on which an imported tool could seat. */
  faces?: SeatingFace[];
};

/** Space beside the tool for labels, and above and below it for captions. */
const SIDE_MARGIN = 84;
const VERTICAL_MARGIN = 30;
const LABEL_OFFSET = 16;
const MARKER_RADIUS = 14;

export function getFaceLetter(faceIndex: number): string {
  return String.fromCharCode("A".charCodeAt(0) + faceIndex);
}

function fitTool({ profilePolygon }: DrawnTool, size: Size): Viewport {
  const inset = SIDE_MARGIN - VERTICAL_MARGIN;
  const viewport = fitViewport(
    calculateBounds(profilePolygon),
    { ...size, width: size.width - 2 * inset },
    VERTICAL_MARGIN,
  );
  return { ...viewport, offsetX: viewport.offsetX + inset };
}

/** Markers alternate between two columns, since faces can be close in height. */
export function getFaceMarkerCenter(
  tool: DrawnTool,
  face: SeatingFace,
  faceIndex: number,
  size: Size,
): Point {
  const y = tool.kind === "punch" ? face.heightMm : -face.heightMm;
  const edge = projectPoint(
    { x: calculateBounds(tool.profilePolygon).minX, y },
    fitTool(tool, size),
  );
  return { x: edge.x - 26 - (faceIndex % 2) * 40, y: edge.y };
}

function createFaceShapes(
  tool: DrawnTool,
  face: SeatingFace,
  faceIndex: number,
  size: Size,
): Shape[] {
  const center = getFaceMarkerCenter(tool, face, faceIndex, size);
  const { offsetX, scale } = fitTool(tool, size);
  const spans = face.spans.map(({ minX, maxX }) =>
    [minX, maxX].map((x) => ({ x: offsetX + x * scale, y: center.y })),
  );
  const isMarked = face.heightMm === tool.heightMm;
  const stroke = isMarked ? DRAWING_PALETTE.highlight : DRAWING_PALETTE.part;
  const fill = isMarked ? DRAWING_PALETTE.highlightLabel : DRAWING_PALETTE.label;
  return [
    createGuideLine(center, spans[0][0]),
    {
      kind: "path",
      d: spans.map(buildPolylinePath).join(""),
      stroke,
      strokeWidth: isMarked ? 5 : 2,
    },
    { kind: "circle", cx: center.x, cy: center.y, r: MARKER_RADIUS, fill, stroke },
    createLabel(getFaceLetter(faceIndex), center, "middle"),
  ];
}

function createHeightShapes(
  { length, size }: DrawingContext,
  tool: DrawnTool,
  isActive: boolean,
): Shape[] {
  if (tool.heightMm === undefined) return [];
  const viewport = fitTool(tool, size);
  const seatY = tool.kind === "punch" ? tool.heightMm : -tool.heightMm;
  const ends = projectPoints(
    [
      { x: 0, y: 0 },
      { x: 0, y: seatY },
    ],
    viewport,
  );
  const x =
    projectPoint({ x: calculateBounds(tool.profilePolygon).maxX, y: 0 }, viewport).x + LABEL_OFFSET;
  return [
    ...ends.map((end) => createGuideLine(end, { x, y: end.y })),
    createDimensionLine({ x, y: ends[0].y }, { x, y: ends[1].y }, isActive),
    createLabel(
      formatShortLength(tool.heightMm, length),
      { x: x + 8, y: (ends[0].y + ends[1].y) / 2 },
      "start",
      getLabelColor(isActive),
    ),
  ];
}

/** A tool in the machine frame, with its working height and radius. */
export function createToolPreviewShapes(
  context: DrawingContext,
  tool: DrawnTool,
  { parameter, faces = [] }: ToolHighlights,
): Shape[] {
  const { t, length, size } = context;
  const viewport = fitTool(tool, size);
  const origin = projectPoint({ x: 0, y: 0 }, viewport);
  const workingEnd = tool.profilePolygon.filter(
    ({ y }) => Math.abs(y) * viewport.scale < LABEL_OFFSET,
  );
  const radiusX = origin.x + calculateBounds(workingEnd).minX * viewport.scale - LABEL_OFFSET;
  const isRadiusActive = parameter === "tipRadiusMm" || parameter === "dieShoulderRadiusMm";
  return [
    createGuideLine({ x: origin.x, y: 0 }, { x: origin.x, y: size.height }),
    ...createHeightShapes(context, tool, parameter === "heightMm"),
    createToolShape(tool.profilePolygon, viewport),
    createLabel(
      t("setup.tools.radiusLabel", formatToolSizes(tool, length)),
      { x: radiusX, y: origin.y - 4 },
      "end",
      getLabelColor(isRadiusActive),
    ),
    ...faces.flatMap((face, index) => createFaceShapes(tool, face, index, size)),
    ...(parameter ? getParameterLines(tool, parameter) : []).map(([start, end]) =>
      createDimensionLine(projectPoint(start, viewport), projectPoint(end, viewport), true),
    ),
    ...createSideCaptions(t, size),
  ];
}
