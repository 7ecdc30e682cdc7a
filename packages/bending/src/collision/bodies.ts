import { calculateBounds, createRectangle, mirrorPoint } from "../geometry/points";
import type { Obstacle } from "../issues";
import type { Bounds, Machine, Point, Tool } from "../records";
import { simplifyOutline } from "../tooling/outlineSimplification";

/** The ram and the table have no far end. This is longer than any part. */
const UNBOUNDED_LENGTH_MM = 1e6;
const OUTLINE_TOLERANCE_MM = 0.01;

export type Edge = Bounds & {
  start: Point;
  end: Point;
  normalX: number;
  normalY: number;
  /** Distances of the ends from the origin. */
  startReachMm: number;
  endReachMm: number;
  obstacle: Obstacle;
};

/** A punch with the ram, or a die with the table, in the tool's own frame. */
export type Body = { kind: Tool["kind"]; edges: Edge[]; bounds: Bounds };

export type ToolOutline = { polygon: Point[]; isSymmetric: boolean; widthMm: number };

/** An imported outline has up to 2,000 points, and every edit of a sequence needs it again. */
const outlineCache = new WeakMap<Tool["profilePolygon"], ToolOutline>();

function isPolygonSymmetric(polygon: readonly Point[]): boolean {
  const toKey = ({ x, y }: Point): number =>
    Math.sign(x) * Math.round(Math.abs(x) / OUTLINE_TOLERANCE_MM) * UNBOUNDED_LENGTH_MM +
    Math.round(y / OUTLINE_TOLERANCE_MM);
  const keys = new Set(polygon.map(toKey));
  return polygon.every((point) => keys.has(toKey(mirrorPoint(point))));
}

/** The tool's outline without the points that move it by less than 0.01 mm. */
export function getToolOutline({ profilePolygon }: Tool): ToolOutline {
  let outline = outlineCache.get(profilePolygon);
  if (!outline) {
    const polygon = simplifyOutline(profilePolygon, OUTLINE_TOLERANCE_MM);
    const { minX, maxX } = calculateBounds(polygon);
    outline = { polygon, isSymmetric: isPolygonSymmetric(profilePolygon), widthMm: maxX - minX };
    outlineCache.set(profilePolygon, outline);
  }
  return outline;
}

export function getToolPolygon(tool: Tool, isMirrored: boolean): Point[] {
  const { polygon, isSymmetric } = getToolOutline(tool);
  return isMirrored && !isSymmetric ? polygon.map(mirrorPoint) : polygon;
}

/** The ram above a punch or the table below a die, cut off after `lengthMm`. */
export function createHolderPolygon(tool: Tool, machine: Machine, lengthMm: number): Point[] {
  const isPunch = tool.kind === "punch";
  const halfWidthMm = (isPunch ? machine.ramThicknessMm : machine.tableWidthMm) / 2;
  const minY = isPunch ? tool.heightMm : -tool.heightMm - lengthMm;
  return createRectangle({ minX: -halfWidthMm, minY, maxX: halfWidthMm, maxY: minY + lengthMm });
}

function createEdges(polygon: readonly Point[], obstacle: Obstacle): Edge[] {
  return polygon.map((start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    const lengthMm = Math.hypot(end.x - start.x, end.y - start.y);
    return {
      minX: Math.min(start.x, end.x),
      minY: Math.min(start.y, end.y),
      maxX: Math.max(start.x, end.x),
      maxY: Math.max(start.y, end.y),
      start,
      end,
      normalX: (start.y - end.y) / lengthMm,
      normalY: (end.x - start.x) / lengthMm,
      startReachMm: Math.hypot(start.x, start.y),
      endReachMm: Math.hypot(end.x, end.y),
      obstacle,
    };
  });
}

function createBody(tool: Tool, isMirrored: boolean, machine: Machine): Body {
  const polygon = getToolPolygon(tool, isMirrored);
  const holder = createHolderPolygon(tool, machine, UNBOUNDED_LENGTH_MM);
  return {
    kind: tool.kind,
    edges: [
      ...createEdges(polygon, tool.kind),
      ...createEdges(holder, tool.kind === "punch" ? "ram" : "table"),
    ],
    bounds: calculateBounds([...polygon, ...holder]),
  };
}

/**
 * Both sides of the part are modelled as pointing to +x, so the operator's side meets the mirrored
 * tool. For a symmetric tool `rear` and `front` are the same object.
 */
export type BodyPair = { rear: Body; front: Body };

export function createBodyPair(tool: Tool, machine: Machine): BodyPair {
  const rear = createBody(tool, false, machine);
  return { rear, front: getToolOutline(tool).isSymmetric ? rear : createBody(tool, true, machine) };
}
