import type { Body } from "../collision/bodies";
import {
  doBoundsEnterBand,
  findPolygonExtent,
  findSegmentExtent,
  type Band,
} from "../geometry/bands";
import { getBoxBounds, getBoxCorners, type Box } from "../geometry/boxes";
import type { Point } from "../records";
import { getArcBoxes, type SideSegment } from "../step/sides";
import type { BendContext } from "../step/stepContext";
import { OVERLAP_TOLERANCE_MM } from "../tolerances";

/** The largest x of a body inside the band, or `band.minX` when it stays outside. */
export function findBodyExtent({ bounds, edges }: Body, band: Band): number {
  let extentX = band.minX;
  if (!doBoundsEnterBand(bounds, band)) return extentX;
  for (let index = 0; index < edges.length; index++) {
    const edge = edges[index];
    if (edge.maxX > extentX && doBoundsEnterBand(edge, band)) {
      extentX = Math.max(extentX, findSegmentExtent(edge.start, edge.end, band));
    }
  }
  return extentX;
}

/** `bodyY` is the height of the body's origin in the machine frame. */
function doesBodyObstruct(body: Body, bodyY: number, finger: Band): boolean {
  const minX = finger.minX + OVERLAP_TOLERANCE_MM;
  return (
    findBodyExtent(body, { minX, minY: finger.minY - bodyY, maxY: finger.maxY - bodyY }) > minX
  );
}

function doesBoxObstruct(box: Box, finger: Band): boolean {
  return (
    doBoundsEnterBand(getBoxBounds(box), finger) &&
    findPolygonExtent(getBoxCorners(box), finger) > finger.minX
  );
}

function doesSideObstruct(side: SideSegment, finger: Band): boolean {
  for (let segment = side; segment.previous && !segment.isFlat; segment = segment.previous) {
    const { box, formedBend } = segment;
    if (doesBoxObstruct(box, finger)) return true;
    if (
      formedBend &&
      doesBoxObstruct(formedBend.boundingBox, finger) &&
      getArcBoxes(formedBend).some((arcBox) => doesBoxObstruct(arcBox, finger))
    ) {
      return true;
    }
  }
  return false;
}

/** The finger that touches `point`, or null when the part or a tool is in its way at sheet contact. */
export function positionFinger(
  { input, setup }: BendContext,
  side: SideSegment,
  point: Point,
): Band | null {
  const heightMm = input.machine.fingerHeightMm;
  let finger = { minX: point.x, minY: point.y - heightMm / 2, maxY: point.y + heightMm / 2 };
  if (doesBodyObstruct(setup.dieBodies.rear, 0, finger)) {
    if (point.y < -OVERLAP_TOLERANCE_MM) return null;
    finger = { minX: point.x, minY: 0, maxY: heightMm };
  }
  const isObstructed =
    doesBodyObstruct(setup.punchBodies.rear, setup.thicknessMm, finger) ||
    doesSideObstruct(side, finger);
  return isObstructed ? null : finger;
}
