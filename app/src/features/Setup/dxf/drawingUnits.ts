import { MM_PER_INCH, normalizeOutline, type Point } from "@bendline/bending";

export const DRAWING_UNITS = ["mm", "inch", "cm"] as const;
export type DrawingUnit = (typeof DRAWING_UNITS)[number];

const MM_PER_UNIT: Record<DrawingUnit, number> = { mm: 1, inch: MM_PER_INCH, cm: 10 };
/** The values of the header variable $INSUNITS. */
const UNITS_BY_HEADER_CODE: Partial<Record<number, DrawingUnit>> = { 1: "inch", 4: "mm", 5: "cm" };
const TOOL_SIZE_RANGE_MM = { min: 16, max: 700 };

export function getDeclaredUnit(headerCode = 0): DrawingUnit | undefined {
  return UNITS_BY_HEADER_CODE[headerCode];
}

export function isToolSize(size: number, unit: DrawingUnit): boolean {
  const sizeMm = size * MM_PER_UNIT[unit];
  return sizeMm >= TOOL_SIZE_RANGE_MM.min && sizeMm <= TOOL_SIZE_RANGE_MM.max;
}

/** Many files keep their template's unit, so the declared one holds only if the size fits it. */
export function inferUnit(size: number, declaredUnit?: DrawingUnit): DrawingUnit | undefined {
  return [declaredUnit ?? "mm", ...DRAWING_UNITS].find((unit) => isToolSize(size, unit));
}

/** Returns the outline in millimetres and ready to measure, unless it has too many points. */
export function scaleOutline(outline: readonly Point[], unit: DrawingUnit): Point[] | undefined {
  const scale = MM_PER_UNIT[unit];
  return normalizeOutline(outline.map(({ x, y }) => ({ x: x * scale, y: y * scale })));
}
