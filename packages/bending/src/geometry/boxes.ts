import type { Bounds, Point } from "../records";
import { CHORD_TOLERANCE_MM } from "../tolerances";
import { getArcCenter, type PathArc, type Station } from "./stations";

/** An oriented rectangle, centred on (x, y), whose length runs along the unit vector (axisX, axisY). */
export type Box = {
  x: number;
  y: number;
  axisX: number;
  axisY: number;
  halfLengthMm: number;
  halfWidthMm: number;
};

export function createStraightBox(start: Station, lengthMm: number, halfWidthMm: number): Box {
  const axisX = Math.cos(start.headingRad);
  const axisY = Math.sin(start.headingRad);
  const halfLengthMm = Math.max(0, lengthMm / 2);
  return {
    x: start.x + axisX * halfLengthMm,
    y: start.y + axisY * halfLengthMm,
    axisX,
    axisY,
    halfLengthMm,
    halfWidthMm,
  };
}

/** A box parallel to the arc's tangent at `fraction`, between two distances from its centre. */
function createTangentBox(
  arc: PathArc,
  fraction: number,
  nearMm: number,
  farMm: number,
  halfLengthMm: number,
): Box {
  const center = getArcCenter(arc);
  const headingRad = arc.start.headingRad + arc.sweepRad * fraction;
  const axisX = Math.cos(headingRad);
  const axisY = Math.sin(headingRad);
  const offsetMm = (Math.sign(arc.sweepRad) * (nearMm + farMm)) / 2;
  return {
    x: center.x + offsetMm * axisY,
    y: center.y - offsetMm * axisX,
    axisX,
    axisY,
    halfLengthMm,
    halfWidthMm: (farMm - nearMm) / 2,
  };
}

/** Boxes that fill the band of `halfWidthMm` around an arc, to within `CHORD_TOLERANCE_MM`. */
export function createArcBoxes(arc: PathArc, halfWidthMm: number): Box[] {
  const outerRadiusMm = arc.radiusMm + halfWidthMm;
  const maxSweepRad = 2 * Math.acos(1 - CHORD_TOLERANCE_MM / outerRadiusMm);
  const boxCount = Math.ceil(Math.abs(arc.sweepRad) / maxSweepRad);
  const halfSweepRad = Math.abs(arc.sweepRad) / boxCount / 2;
  const farMm = outerRadiusMm * Math.cos(halfSweepRad);
  const halfLengthMm = outerRadiusMm * Math.sin(halfSweepRad);
  return Array.from({ length: boxCount }, (_, index) =>
    createTangentBox(
      arc,
      (index + 0.5) / boxCount,
      arc.radiusMm - halfWidthMm,
      farMm,
      halfLengthMm,
    ),
  );
}

/** One box that contains the band of `halfWidthMm` around an arc of at most 180°. */
export function createArcBoundingBox(arc: PathArc, halfWidthMm: number): Box {
  const outerRadiusMm = arc.radiusMm + halfWidthMm;
  const halfSweepRad = Math.abs(arc.sweepRad) / 2;
  const nearMm = (arc.radiusMm - halfWidthMm) * Math.cos(halfSweepRad);
  return createTangentBox(arc, 0.5, nearMm, outerRadiusMm, outerRadiusMm * Math.sin(halfSweepRad));
}

export function getBoxCorners({ x, y, axisX, axisY, halfLengthMm, halfWidthMm }: Box): Point[] {
  const lengthX = axisX * halfLengthMm;
  const lengthY = axisY * halfLengthMm;
  const widthX = -axisY * halfWidthMm;
  const widthY = axisX * halfWidthMm;
  return [
    { x: x - lengthX - widthX, y: y - lengthY - widthY },
    { x: x + lengthX - widthX, y: y + lengthY - widthY },
    { x: x + lengthX + widthX, y: y + lengthY + widthY },
    { x: x - lengthX + widthX, y: y - lengthY + widthY },
  ];
}

function hasSeparatingAxis(box: Box, other: Box): boolean {
  const cosine = Math.abs(box.axisX * other.axisX + box.axisY * other.axisY);
  const sine = Math.abs(box.axisX * other.axisY - box.axisY * other.axisX);
  const alongMm = Math.abs((other.x - box.x) * box.axisX + (other.y - box.y) * box.axisY);
  const acrossMm = Math.abs((other.y - box.y) * box.axisX - (other.x - box.x) * box.axisY);
  return (
    alongMm > box.halfLengthMm + other.halfLengthMm * cosine + other.halfWidthMm * sine ||
    acrossMm > box.halfWidthMm + other.halfLengthMm * sine + other.halfWidthMm * cosine
  );
}

export function doBoxesOverlap(first: Box, second: Box): boolean {
  return !hasSeparatingAxis(first, second) && !hasSeparatingAxis(second, first);
}

/** An upper bound of the distance from the origin to any point of the box. */
export function calculateBoxReach(box: Box): number {
  return Math.sqrt(box.x * box.x + box.y * box.y) + box.halfLengthMm + box.halfWidthMm;
}

export function getBoxBounds({ x, y, axisX, axisY, halfLengthMm, halfWidthMm }: Box): Bounds {
  const cosine = Math.abs(axisX);
  const sine = Math.abs(axisY);
  const halfX = cosine * halfLengthMm + sine * halfWidthMm;
  const halfY = sine * halfLengthMm + cosine * halfWidthMm;
  return { minX: x - halfX, minY: y - halfY, maxX: x + halfX, maxY: y + halfY };
}
