import type { Point, Tool } from "../records";

/** The fields of a tool that its outline determines. */
export type ToolGeometry = Pick<
  Tool,
  "kind" | "angleDeg" | "tipRadiusMm" | "dieOpeningMm" | "dieShoulderRadiusMm" | "heightMm"
> & { profilePolygon: Point[] };

/** A punch's tip or a die's V, as found on an outline. */
export type WorkingFeature = {
  /** The point of the outline's frame that becomes the origin of the machine frame. */
  origin: Point;
  dimensions: Pick<Tool, "angleDeg" | "tipRadiusMm" | "dieOpeningMm" | "dieShoulderRadiusMm">;
  /** A sharp or asymmetric tip could also be a corner of a punch that lies on its side. */
  isAmbiguous?: boolean;
};

/** Points whose heights differ by no more than this are on one horizontal face. */
export const FACE_TOLERANCE_MM = 0.01;
export const MAX_FLANK_ASYMMETRY_DEG = 1;

const MICROMETRES_PER_MM = 1000;

function roundToMicrometre(lengthMm: number): number {
  // Adding 0 normalises -0, which JSON does not preserve.
  return Math.round(lengthMm * MICROMETRES_PER_MM) / MICROMETRES_PER_MM + 0;
}

/** Rounds a polygon for storage and drops the consecutive duplicates that rounding creates. */
export function roundOutline(outline: readonly Point[]): Point[] {
  const rounded = outline.map(({ x, y }) => ({ x: roundToMicrometre(x), y: roundToMicrometre(y) }));
  return rounded.filter((point, index) => {
    const next = rounded[(index + 1) % rounded.length];
    return point.x !== next.x || point.y !== next.y;
  });
}

/** Rounds a measured length to 0.005 mm, which keeps common inch sizes such as 9.525 exact. */
export function roundMeasuredLength(lengthMm: number): number {
  return Math.round(lengthMm * 200) / 200 + 0;
}
