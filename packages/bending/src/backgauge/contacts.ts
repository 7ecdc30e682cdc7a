import { getArcCenter, offsetStation } from "../geometry/stations";
import type { GaugeContact } from "../plan";
import { listSegments, type SideSegment } from "../step/sides";
import { EPSILON } from "../tolerances";

const FULL_TURN_RAD = 2 * Math.PI;

/** The point of the segment's formed bend at which the outer face looks straight to the rear. */
function findBendContact(segment: SideSegment, thicknessMm: number): GaugeContact | null {
  const { formedBend, previous } = segment;
  if (!formedBend || !previous) return null;
  const { arc } = formedBend;
  const turnRad = Math.PI / 2 - Math.sign(arc.sweepRad) * arc.start.headingRad;
  const turnToVerticalRad = turnRad - FULL_TURN_RAD * Math.floor(turnRad / FULL_TURN_RAD + EPSILON);
  const remainingRad = Math.abs(arc.sweepRad) - turnToVerticalRad;
  if (remainingRad < -EPSILON) return null;

  const center = getArcCenter(arc);
  const isFace = remainingRad < EPSILON;
  return {
    point: { x: center.x + arc.radiusMm + thicknessMm / 2, y: center.y },
    kind: isFace ? "face" : "radius",
    flangeIndex: isFace ? segment.flangeIndex : previous.flangeIndex,
    isStable: previous.isFlat,
    gaugedFlangeIndex: previous.previous ? null : previous.flangeIndex,
  };
}

/** The rear corner of the cut edge, or the lower corner of a vertical one. */
function getEdgeContact(side: SideSegment, thicknessMm: number): GaugeContact {
  const isDescending = Math.sin(side.end.headingRad) < -EPSILON;
  return {
    point: offsetStation(side.end, ((isDescending ? 1 : -1) * thicknessMm) / 2),
    kind: side.isFlat ? "edge" : "corner",
    flangeIndex: side.flangeIndex,
    isStable: side.isFlat,
    gaugedFlangeIndex: side.previous ? null : side.flangeIndex,
  };
}

/** The points that a finger could touch, from the active bend outward. Some may be obstructed. */
export function listGaugeContacts(side: SideSegment, thicknessMm: number): GaugeContact[] {
  const contacts = listSegments(side)
    .map((segment) => findBendContact(segment, thicknessMm))
    .filter((contact) => contact !== null);
  contacts.push(getEdgeContact(side, thicknessMm));
  return contacts;
}
