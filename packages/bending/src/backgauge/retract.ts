import {
  doBoundsEnterBand,
  findPolygonExtent,
  findSegmentExtent,
  type Band,
} from "../geometry/bands";
import { getBoxCorners, type Box } from "../geometry/boxes";
import { splitInterval, sweepBox, type MotionInterval } from "../geometry/motion";
import { getArcBoxes, type SideSegment } from "../step/sides";
import type { BendContext } from "../step/stepContext";
import { calculatePunchTipY, createSideMotion, toSideRotation, type Stroke } from "../step/stroke";
import { CHORD_TOLERANCE_MM, OVERLAP_TOLERANCE_MM } from "../tolerances";
import { findBodyExtent } from "./finger";

const RETRACT_CLEARANCE_MM = 5;

/** Moves `band.minX` back until the moving box no longer enters the band. */
function clearSweptBox(box: Box, interval: MotionInterval, band: Band): void {
  const swept = sweepBox(box, interval);
  if (!doBoundsEnterBand(swept, band)) return;
  if (swept.marginMm > CHORD_TOLERANCE_MM) {
    // A flange that swings backward is farthest late in the stroke, which then prunes the rest.
    const halves = splitInterval(interval);
    clearSweptBox(box, halves[1], band);
    clearSweptBox(box, halves[0], band);
    return;
  }
  const firstCorners = getBoxCorners(swept.first);
  const lastCorners = getBoxCorners(swept.last);
  band.minX = findPolygonExtent(lastCorners, band);
  firstCorners.forEach((corner, index) => {
    band.minX = findSegmentExtent(corner, lastCorners[index], band);
  });
}

/** The largest x at which the inset side enters the band during the stroke, or `band.minX`. */
function findSideExtent(stroke: Stroke, side: SideSegment, band: Band): number {
  if (side.isFlat || side.reachMm + stroke.outsideRadiusMm < band.minX) return band.minX;
  const interval = createSideMotion(stroke, "die");
  const clearedBand = { ...band };
  for (let segment = side; segment.previous && !segment.isFlat; segment = segment.previous) {
    const { box, formedBend } = segment;
    clearSweptBox(box, interval, clearedBand);
    if (formedBend && doBoundsEnterBand(sweepBox(formedBend.boundingBox, interval), clearedBand)) {
      getArcBoxes(formedBend).forEach((arcBox) => clearSweptBox(arcBox, interval, clearedBand));
    }
  }
  return clearedBand.minX;
}

/**
 * The largest x at which the side or the punch passes through the band during the stroke, or null
 * when neither enters it by more than the overlap tolerance.
 */
function findStrokeExtent(
  { setup, stroke }: BendContext,
  side: SideSegment,
  band: Band,
): number | null {
  const minX = band.minX + OVERLAP_TOLERANCE_MM;
  const lowestTipY = calculatePunchTipY(stroke, toSideRotation(stroke.endAngleDeg));
  const punchBand = { minX, minY: band.minY - setup.thicknessMm, maxY: band.maxY - lowestTipY };
  const extentX = Math.max(
    findBodyExtent(setup.punchBodies.rear, punchBand),
    findSideExtent(stroke, side, band) + OVERLAP_TOLERANCE_MM,
  );
  return extentX > minX ? extentX : null;
}

/** How far the finger has to move back after sheet contact. 0 when it can stay. */
export function calculateRetract(context: BendContext, side: SideSegment, finger: Band): number {
  const extentX = findStrokeExtent(context, side, finger);
  return extentX === null ? 0 : extentX - finger.minX + RETRACT_CLEARANCE_MM;
}

/** Whether the retract leaves the finger at or before `maxX`. Faster than `calculateRetract`. */
export function isRetractWithin(
  context: BendContext,
  side: SideSegment,
  finger: Band,
  maxX: number,
): boolean {
  const minX = Math.max(finger.minX, maxX - RETRACT_CLEARANCE_MM - OVERLAP_TOLERANCE_MM);
  return findStrokeExtent(context, side, { minX, minY: finger.minY, maxY: finger.maxY }) === null;
}
