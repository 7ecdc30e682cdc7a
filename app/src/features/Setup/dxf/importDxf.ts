import {
  findOutlineCrossing,
  findToolOrientation,
  measureOutline,
  type Point,
  type ToolOrientation,
} from "@bendline/bending";

import { calculateDistance } from "../../../common/drawings/polyline";
import { getDeclaredUnit, inferUnit, scaleOutline, type DrawingUnit } from "./drawingUnits";
import { DxfError } from "./DxfError";
import { calculateSize, findGap, type Gap } from "./findGap";
import { flattenDrawing } from "./flattenDrawing";
import { parseDrawing } from "./parseDrawing";
import { buildPathGraph, splitAtJunctions } from "./pathGraph";
import { traceOutlines } from "./traceOutlines";

/** A closed shape that has a tip or a V. */
export type ToolOutline = {
  /** In the drawing's coordinates. */
  points: Point[];
  unit: DrawingUnit;
  /** The file names no unit, or one in which the outline can't be a tool. */
  isUnitInferred: boolean;
  orientation: ToolOrientation;
};

export const MAX_DXF_SIZE_BYTES = 5 * 1024 * 1024;
const MAX_CANDIDATE_COUNT = 40;
const MAX_TRACED_POINT_COUNT = 10_000;
/** Fewer corners make an arrowhead. */
const MIN_TOOL_POINT_COUNT = 5;
/** A shape that is this much smaller than the tool is a letter or a symbol. */
const MIN_RELATIVE_SIZE = 0.25;
/** A drawing under this many units across is taken to be in inches, and joined more finely. */
const MAX_INCH_DRAWING_SIZE = 50;
const JOIN_TOLERANCES = { inch: 0.001, mm: 0.02 };

function recognizeTool(points: Point[], declaredUnit?: DrawingUnit): ToolOutline | undefined {
  const unit = inferUnit(calculateSize(points), declaredUnit);
  const outline = unit && points.length <= MAX_TRACED_POINT_COUNT && scaleOutline(points, unit);
  if (!outline || outline.length < MIN_TOOL_POINT_COUNT) return undefined;
  const orientation = findToolOrientation(outline);
  if (!orientation) return undefined;
  const [{ profilePolygon }] = measureOutline(outline, orientation);
  if (findOutlineCrossing(profilePolygon)) return undefined;
  return { points, unit, isUnitInferred: unit !== declaredUnit, orientation };
}

function getLargestOutlines(outlines: Point[][]): Point[][] {
  return outlines
    .filter((points) => points.length >= MIN_TOOL_POINT_COUNT)
    .map((points) => ({ points, size: calculateSize(points) }))
    .sort((a, b) => b.size - a.size)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ points }) => points);
}

function recognizeTools(outlines: Point[][], gap?: Gap, declaredUnit?: DrawingUnit): ToolOutline[] {
  const tools = getLargestOutlines(outlines).flatMap(
    (points) => recognizeTool(points, declaredUnit) ?? [],
  );
  const sizes = tools.map(({ points }) => calculateSize(points));
  const minSize = MIN_RELATIVE_SIZE * Math.max(gap?.size ?? 0, ...sizes);
  return tools.filter((_, index) => sizes[index] >= minSize);
}

function createFailure(
  outlines: Point[][],
  splines: Point[][],
  tolerance: number,
  gap?: Gap,
): DxfError {
  const isAtGap = (point: Point): boolean =>
    gap?.markers.some((marker) => calculateDistance(marker, point) <= tolerance) ?? true;
  if (splines.some((spline) => spline.length === 0 || spline.some(isAtGap)))
    return new DxfError("spline", gap);

  const largest = getLargestOutlines(outlines).at(0);
  if (gap) return new DxfError("openOutline", gap);
  if (!largest) return new DxfError(outlines.length > 0 ? "noTool" : "noGeometry");
  const outline = largest.length <= MAX_TRACED_POINT_COUNT && scaleOutline(largest, "mm");
  if (!outline) return new DxfError("tooComplex");
  const crossing = findOutlineCrossing(outline);
  const location = { paths: [[...outline, outline[0]]], markers: crossing ? [crossing] : [] };
  return new DxfError(crossing ? "crossedOutline" : "noTool", location);
}

/** Returns the tool outlines in a DXF file, largest first and at least one, or throws `DxfError`. */
export function importDxf(bytes: Uint8Array): ToolOutline[] {
  if (bytes.length > MAX_DXF_SIZE_BYTES) throw new DxfError("tooLarge");
  const drawing = parseDrawing(bytes);
  const declaredUnit = getDeclaredUnit(drawing.header.insUnits);
  const { pathsByLayer, splines } = flattenDrawing(drawing);
  const layers = [...pathsByLayer.values()];
  const paths = layers.flat();
  const isSmall = calculateSize(paths.map(([start]) => start)) < MAX_INCH_DRAWING_SIZE;
  const tolerance = isSmall ? JOIN_TOLERANCES.inch : JOIN_TOLERANCES.mm;
  const nodes = buildPathGraph(paths, tolerance);
  const gap = findGap(nodes, tolerance);
  const outlines = traceOutlines(nodes);

  // Each attempt joins more lines than the one before, and so is likelier to take in a dimension.
  const attempts = [
    (): Point[][] =>
      layers.length > 1
        ? layers.flatMap((layer) => traceOutlines(buildPathGraph(layer, tolerance)))
        : [],
    (): Point[][] => outlines,
    (): Point[][] =>
      traceOutlines(buildPathGraph(splitAtJunctions(paths, nodes, tolerance), tolerance)),
  ];
  for (const traceAttempt of attempts) {
    const tools = recognizeTools(traceAttempt(), gap, declaredUnit);
    if (tools.length > 0) return tools;
  }
  throw createFailure(outlines, splines, tolerance, gap);
}
