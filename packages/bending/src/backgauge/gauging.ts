import type { Band } from "../geometry/bands";
import type { StepIssue } from "../issues";
import type { GaugeContact } from "../plan";
import type { Machine, Point } from "../records";
import type { SideSegment } from "../step/sides";
import type { BendContext } from "../step/stepContext";
import { roundAxisValue } from "../tolerances";
import { listGaugeContacts } from "./contacts";
import { positionFinger } from "./finger";
import { calculateRetract, isRetractWithin } from "./retract";

export type Gauging = { contact: GaugeContact; finger: Band };

type UnreachableIssue = Extract<StepIssue, { code: "gaugeUnreachable" }>;

export type BackgaugeValues = {
  backgaugeMm: number | null;
  gaugeHeightMm: number | null;
  gaugeContact: GaugeContact | null;
  retractMm: number;
  issue: StepIssue | null;
};

function createUnreachableIssue(
  reason: UnreachableIssue["reason"],
  requiredMm: number | null,
  limitMm: number | null,
): UnreachableIssue {
  return { code: "gaugeUnreachable", severity: "error", reason, requiredMm, limitMm };
}

function findRangeIssue(
  reason: UnreachableIssue["reason"],
  valueMm: number,
  minMm: number,
  maxMm: number,
): UnreachableIssue | null {
  if (valueMm >= minMm && valueMm <= maxMm) return null;
  return createUnreachableIssue(reason, valueMm, valueMm < minMm ? minMm : maxMm);
}

function toBackgauge(machine: Machine, contactX: number): number {
  return roundAxisValue(contactX + machine.gaugeFingerOffsetMm);
}

function findTravelIssue(machine: Machine, { x, y }: Point): UnreachableIssue | null {
  const { backgaugeMinMm, backgaugeMaxMm, gaugeHeightMinMm, gaugeHeightMaxMm } = machine;
  return (
    findRangeIssue("backgaugeTravel", toBackgauge(machine, x), backgaugeMinMm, backgaugeMaxMm) ??
    findRangeIssue("gaugeHeightTravel", roundAxisValue(y), gaugeHeightMinMm, gaugeHeightMaxMm)
  );
}

/** The first contact, from the bend outward, that the finger reaches together with its retract. */
export function findGauging(context: BendContext, side: SideSegment): Gauging | null {
  const { machine } = context.input;
  const maxX = machine.backgaugeMaxMm - machine.gaugeFingerOffsetMm;
  for (const contact of listGaugeContacts(side, context.profile.thicknessMm)) {
    if (findTravelIssue(machine, contact.point)) continue;
    const finger = positionFinger(context, side, contact.point);
    if (finger && isRetractWithin(context, side, finger, maxX)) return { contact, finger };
  }
  return null;
}

/** Why the first unobstructed contact fails, given that `findGauging` found none. */
function explainUnreachable(context: BendContext, side: SideSegment): UnreachableIssue {
  const { machine } = context.input;
  for (const { point } of listGaugeContacts(side, context.profile.thicknessMm)) {
    const finger = positionFinger(context, side, point);
    if (!finger) continue;
    const travelIssue = findTravelIssue(machine, point);
    if (travelIssue) return travelIssue;
    const requiredMm = toBackgauge(machine, point.x + calculateRetract(context, side, finger));
    return createUnreachableIssue("retractTravel", requiredMm, machine.backgaugeMaxMm);
  }
  return createUnreachableIssue("obstructed", null, null);
}

function createUnreachableValues(issue: UnreachableIssue): BackgaugeValues {
  return { backgaugeMm: null, gaugeHeightMm: null, gaugeContact: null, retractMm: 0, issue };
}

/** `correctionMm` moves X but never selects another contact. */
export function solveBackgauge(
  context: BendContext,
  side: SideSegment,
  correctionMm = 0,
): BackgaugeValues {
  const gauging = findGauging(context, side);
  if (!gauging) return createUnreachableValues(explainUnreachable(context, side));

  const { machine } = context.input;
  const { point, isStable, flangeIndex, kind } = gauging.contact;
  const correctedX = point.x + correctionMm;
  const travelIssue = findTravelIssue(machine, { x: correctedX, y: point.y });
  if (travelIssue) return createUnreachableValues(travelIssue);
  return {
    backgaugeMm: toBackgauge(machine, correctedX),
    gaugeHeightMm: roundAxisValue(point.y),
    gaugeContact: gauging.contact,
    retractMm: roundAxisValue(calculateRetract(context, side, gauging.finger)),
    issue: isStable
      ? null
      : { code: "unstableGauge", severity: "warning", flangeIndex, contactKind: kind },
  };
}
