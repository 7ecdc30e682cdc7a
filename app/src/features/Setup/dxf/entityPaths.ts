import { sampleArc, type Point } from "@bendline/bending";
import type { Entity, EntityOf, Vertex } from "dxf";

const FULL_TURN_RAD = 2 * Math.PI;
/** Arcs are sampled by angle, since the drawing's unit is not known yet. */
const MAX_CHORD_SWEEP_RAD = FULL_TURN_RAD / 72;
const MIN_CHORD_COUNT = 4;
const MIN_BULGE = 1e-6;

/** A missing coordinate becomes NaN, which the caller reports as a damaged file. */
export function toPoint({ x = NaN, y = NaN }: Vertex): Point {
  return { x, y };
}

function sampleSweep(center: Point, radius: number, startRad: number, sweepRad: number): Point[] {
  // An even count keeps the middle of the arc, which is the lowest point of a tip.
  const chordCount = 2 * Math.ceil(Math.abs(sweepRad) / MAX_CHORD_SWEEP_RAD / 2);
  return sampleArc(
    { center, radius, startRad, sweepRad },
    Math.max(MIN_CHORD_COUNT, chordCount || 0),
  );
}

/** The counter-clockwise sweep from `startRad` to `endRad`, in (0, 2π]. */
function calculateSweep(startRad: number, endRad: number): number {
  const sweepRad = (endRad - startRad) % FULL_TURN_RAD;
  return sweepRad > 0 ? sweepRad : sweepRad + FULL_TURN_RAD;
}

/** `bulge` is the tangent of a quarter of the arc's sweep, positive counter-clockwise. */
function sampleBulge(start: Point, end: Point, bulge: number): Point[] {
  if (Math.abs(bulge) < MIN_BULGE) return [start, end];
  const centerOffset = (1 / bulge - bulge) / 4;
  const center = {
    x: (start.x + end.x) / 2 - centerOffset * (end.y - start.y),
    y: (start.y + end.y) / 2 + centerOffset * (end.x - start.x),
  };
  const radius = Math.hypot(start.x - center.x, start.y - center.y);
  const startRad = Math.atan2(start.y - center.y, start.x - center.x);
  return sampleSweep(center, radius, startRad, 4 * Math.atan(bulge));
}

function samplePolyline({ vertices, closed }: EntityOf<"LWPOLYLINE" | "POLYLINE">): Point[][] {
  return (closed ? vertices : vertices.slice(0, -1)).map((vertex, index) =>
    sampleBulge(
      toPoint(vertex),
      toPoint(vertices[(index + 1) % vertices.length]),
      vertex.bulge ?? 0,
    ),
  );
}

function sampleEllipse(ellipse: EntityOf<"ELLIPSE">): Point[] {
  const { majorX = NaN, majorY = NaN, axisRatio = NaN, startAngle = 0, endAngle = 0 } = ellipse;
  const center = toPoint(ellipse);
  return sampleSweep({ x: 0, y: 0 }, 1, startAngle, calculateSweep(startAngle, endAngle)).map(
    ({ x, y }) => ({
      x: center.x + x * majorX - y * axisRatio * majorY,
      y: center.y + x * majorY + y * axisRatio * majorX,
    }),
  );
}

/** Returns one path for each line or arc of `entity`, in the entity's own coordinates. */
export function getEntityPaths(entity: Entity): Point[][] {
  switch (entity.type) {
    case "LINE":
      return [[toPoint(entity.start), toPoint(entity.end)]];
    case "ARC": {
      const { r = NaN, startAngle = NaN, endAngle = NaN } = entity;
      return [sampleSweep(toPoint(entity), r, startAngle, calculateSweep(startAngle, endAngle))];
    }
    case "ELLIPSE":
      return [sampleEllipse(entity)];
    case "LWPOLYLINE":
      return samplePolyline(entity);
    case "POLYLINE":
      return entity.polygonMesh || entity.polyfaceMesh ? [] : samplePolyline(entity);
    default:
      return [];
  }
}
