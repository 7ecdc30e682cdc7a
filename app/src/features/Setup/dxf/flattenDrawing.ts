import { toRadians, type Point } from "@bendline/bending";
import type { Block, Drawing, Entity, EntityOf } from "dxf";

import { DxfError } from "./DxfError";
import { getEntityPaths, toPoint } from "./entityPaths";

export type FlatDrawing = {
  /** One path for each solid line or arc, in world coordinates. */
  pathsByLayer: Map<string, Point[][]>;
  /** The control polygon of each spline. A spline that has only fit points has an empty one. */
  splines: Point[][];
};

/** Maps (x, y) to (a·x + c·y + e, b·x + d·y + f). */
type Transform = readonly [a: number, b: number, c: number, d: number, e: number, f: number];
type InsertContext = { transform: Transform; layer: string; depth: number };

const IDENTITY: Transform = [1, 0, 0, 1, 0, 0];
const MIRROR_X: Transform = [-1, 0, 0, 1, 0, 0];
/** Inside a block, an entity on this layer takes the layer of its insert. */
const DEFAULT_LAYER = "0";
const FROZEN_LAYER_FLAG = 1;
const BROKEN_LINE_TYPE = /center|centre|dash|dot|hidden|phantom/i;
const MAX_BLOCK_DEPTH = 16;
/** Entities visited plus points produced. Nested blocks can multiply both without bound. */
const MAX_ELEMENT_COUNT = 600_000;

function combineTransforms([a, b, c, d, e, f]: Transform, inner: Transform): Transform {
  const [g, h, i, j, k, l] = inner;
  return [
    a * g + c * h,
    b * g + d * h,
    a * i + c * j,
    b * i + d * j,
    a * k + c * l + e,
    b * k + d * l + f,
  ];
}

function transformPath([a, b, c, d, e, f]: Transform, path: Point[]): Point[] {
  return path.map(({ x, y }) => {
    const point = { x: a * x + c * y + e, y: b * x + d * y + f };
    if (!Number.isFinite(point.x + point.y)) throw new DxfError("damaged");
    return point;
  });
}

function getInsertTransform(insert: EntityOf<"INSERT">, block: Block): Transform {
  const { x = 0, y = 0, scaleX = 1, scaleY = 1, rotation = 0 } = insert;
  const cos = Math.cos(toRadians(rotation));
  const sin = Math.sin(toRadians(rotation));
  return combineTransforms(
    [scaleX * cos, scaleX * sin, -scaleY * sin, scaleY * cos, x, y],
    [1, 0, 0, 1, -(block.x ?? 0), -(block.y ?? 0)],
  );
}

/** CAD programs save a mirrored entity as one that is seen from behind: its extrusion is -z. */
function orientEntity(entity: Entity, transform: Transform): [Entity, Transform] {
  const isSeenFromBehind = (entity.extrusionZ ?? 1) < 0;
  // Lines, splines and ellipses are in world coordinates whatever their extrusion.
  if (!isSeenFromBehind || entity.type === "LINE" || entity.type === "SPLINE")
    return [entity, transform];
  if (entity.type === "ELLIPSE")
    return [{ ...entity, axisRatio: -(entity.axisRatio ?? NaN) }, transform];
  return [entity, combineTransforms(transform, MIRROR_X)];
}

/** Centre lines, hidden edges and anything that the CAD program doesn't show are no outline. */
function isSolidAndVisible(entity: Entity, layerName: string, { tables }: Drawing): boolean {
  const { colorNumber = 0, flags = 0, lineTypeName = "" } = tables.layers[layerName] ?? {};
  if (entity.visible === false || colorNumber < 0 || flags & FROZEN_LAYER_FLAG) return false;
  if (entity.type === "INSERT") return true;
  const ownLineType = entity.lineTypeName ?? "BYLAYER";
  const lineType = ownLineType.toUpperCase() === "BYLAYER" ? lineTypeName : ownLineType;
  return !BROKEN_LINE_TYPE.test(lineType) && (tables.ltypes[lineType]?.elementCount ?? 0) < 2;
}

/** Resolves the blocks of the model space, and samples its entities. */
export function flattenDrawing(drawing: Drawing): FlatDrawing {
  const blocks = new Map(drawing.blocks.map((block) => [block.name?.toUpperCase(), block]));
  const flatDrawing: FlatDrawing = { pathsByLayer: new Map(), splines: [] };
  let elementCount = 0;

  function addPath(paths: Point[][], path: Point[], transform: Transform): void {
    elementCount += path.length;
    if (elementCount > MAX_ELEMENT_COUNT) throw new DxfError("tooComplex");
    paths.push(transformPath(transform, path));
  }

  function addEntity(source: Entity, parent: InsertContext): void {
    if (++elementCount > MAX_ELEMENT_COUNT) throw new DxfError("tooComplex");
    if (parent.depth > MAX_BLOCK_DEPTH) throw new DxfError("damaged");
    const layer = source.layer && source.layer !== DEFAULT_LAYER ? source.layer : parent.layer;
    if (!isSolidAndVisible(source, layer, drawing)) return;

    const [entity, transform] = orientEntity(source, parent.transform);
    if (entity.type === "INSERT") {
      const block = blocks.get(entity.block?.toUpperCase()) ?? {};
      const blockTransform = combineTransforms(transform, getInsertTransform(entity, block));
      const insertContext = { transform: blockTransform, layer, depth: parent.depth + 1 };
      for (const child of block.entities ?? []) addEntity(child, insertContext);
    } else if (entity.type === "SPLINE") {
      addPath(flatDrawing.splines, entity.controlPoints.map(toPoint), transform);
    } else {
      const paths = flatDrawing.pathsByLayer.get(layer) ?? [];
      for (const path of getEntityPaths(entity)) addPath(paths, path, transform);
      if (paths.length > 0) flatDrawing.pathsByLayer.set(layer, paths);
    }
  }

  const modelSpace = { transform: IDENTITY, layer: DEFAULT_LAYER, depth: 0 };
  for (const entity of drawing.entities) {
    if (!entity.paperSpace) addEntity(entity, modelSpace);
  }
  return flatDrawing;
}
