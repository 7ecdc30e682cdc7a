import { createArcBoxes } from "../geometry/boxes";
import { transformBox, type MotionInterval } from "../geometry/motion";
import type { Collision } from "../issues";
import { getArcBoxes, listSegments, type SideSegment } from "../step/sides";
import type { StepContext } from "../step/stepContext";
import {
  calculatePunchTipY,
  createSideMotion,
  toSideRotation,
  toStrokeAngle,
  type Stroke,
} from "../step/stroke";
import type { Body } from "./bodies";
import {
  calculateContactPoint,
  findCrossedEdge,
  findSweptOverlap,
  type Overlap,
} from "./sweptOverlap";

const FIRST_CONTACT_RESOLUTION_RAD = toSideRotation(0.02);

/** The motion of one side of the part relative to one body. */
export type Sweep = { stroke: Stroke; body: Body; interval: MotionInterval };

export function createSweep(stroke: Stroke, body: Body): Sweep {
  return { stroke, body, interval: createSideMotion(stroke, body.kind) };
}

function selectEarlier(first: Overlap | null, second: Overlap | null): Overlap | null {
  return !first || (second && second.rotationRad < first.rotationRad) ? second : first;
}

function findActiveArcOverlapAt(
  { stroke, body, interval }: Sweep,
  root: SideSegment,
  rotationRad: number,
): Overlap | null {
  // Traced backward, from the flange to the middle of the bend.
  const arc = {
    start: { x: stroke.neutralRadiusMm * rotationRad, y: root.end.y, headingRad: Math.PI },
    radiusMm: (stroke.insideRadiusMm + stroke.outsideRadiusMm) / 2,
    sweepRad: -rotationRad,
  };
  const pose = interval.motion.getPose(rotationRad);
  for (const arcBox of createArcBoxes(arc, root.box.halfWidthMm)) {
    const box = transformBox(arcBox, pose);
    const edge = findCrossedEdge(box, body);
    if (edge) return { rotationRad, box, edge };
  }
  return null;
}

/** The arc being formed only grows and descends, so the end of the stroke decides. */
function findActiveArcOverlap(
  sweep: Sweep,
  root: SideSegment,
  resolutionRad: number,
): Overlap | null {
  let overlap = findActiveArcOverlapAt(sweep, root, sweep.interval.end.rotationRad);
  let clearRad = 0;
  while (overlap && overlap.rotationRad - clearRad > resolutionRad) {
    const middleRad = (clearRad + overlap.rotationRad) / 2;
    const middleOverlap = findActiveArcOverlapAt(sweep, root, middleRad);
    if (middleOverlap) overlap = middleOverlap;
    else clearRad = middleRad;
  }
  return overlap;
}

/** Whether the segment, without the previous ones, stays clear of the body for the whole stroke. */
export function isSegmentClear(segment: SideSegment, sweep: Sweep): boolean {
  const { body, interval } = sweep;
  const { formedBend } = segment;
  if (findSweptOverlap(segment.box, body, interval, Infinity)) return false;
  if (!segment.previous) return !findActiveArcOverlap(sweep, segment, Infinity);
  return (
    !formedBend ||
    !findSweptOverlap(formedBend.boundingBox, body, interval, Infinity) ||
    !getArcBoxes(formedBend).some((box) => findSweptOverlap(box, body, interval, Infinity))
  );
}

function findFirstOverlap(segment: SideSegment, sweep: Sweep): Overlap | null {
  if (isSegmentClear(segment, sweep)) return null;
  const resolutionRad = FIRST_CONTACT_RESOLUTION_RAD;
  return [segment.box, ...(segment.formedBend ? getArcBoxes(segment.formedBend) : [])]
    .map((box) => findSweptOverlap(box, sweep.body, sweep.interval, resolutionRad))
    .reduce(
      selectEarlier,
      segment.previous ? null : findActiveArcOverlap(sweep, segment, resolutionRad),
    );
}

type SideSweep = { segments: SideSegment[]; sweep: Sweep; isFront: boolean };

function listSideSweeps({ stroke, setup, sides }: StepContext): SideSweep[] {
  return (["rear", "front"] as const).flatMap((position) =>
    [setup.punchBodies, setup.dieBodies].map((bodies) => ({
      segments: listSegments(sides[position]),
      sweep: createSweep(stroke, bodies[position]),
      isFront: position === "front",
    })),
  );
}

export function isStrokeClear(context: StepContext): boolean {
  return listSideSweeps(context).every(({ segments, sweep }) =>
    segments.every((segment) => isSegmentClear(segment, sweep)),
  );
}

/** The first contact of the stroke with the punch, the die, the ram or the table. */
export function findCollision(context: StepContext): Collision | null {
  let collision: Collision | null = null;
  for (const { segments, sweep, isFront } of listSideSweeps(context)) {
    for (const segment of segments) {
      const overlap = findFirstOverlap(segment, sweep);
      if (!overlap) continue;
      const strokeAngleDeg = toStrokeAngle(overlap.rotationRad);
      if (collision && collision.strokeAngleDeg <= strokeAngleDeg) continue;

      const { x, y } = calculateContactPoint(overlap);
      const frameY =
        sweep.body.kind === "punch" ? calculatePunchTipY(sweep.stroke, overlap.rotationRad) : 0;
      collision = {
        flangeIndex: segment.flangeIndex,
        obstacle: overlap.edge.obstacle,
        contactPoint: { x: isFront ? -x : x, y: y + frameY },
        strokeAngleDeg,
      };
    }
  }
  return collision;
}
