import {
  createArcBoundingBox,
  createArcBoxes,
  createStraightBox,
  doBoxesOverlap,
  type Box,
} from "../geometry/boxes";
import { advanceStation } from "../geometry/stations";
import { EPSILON, OVERLAP_TOLERANCE_MM } from "../tolerances";
import { sumSetbacks, type Profile } from "./profile";
import { traceSheetPath } from "./sheetPath";

export type ProfileIssue =
  | { code: "selfCrossing"; severity: "error"; flangeIndex: number; otherFlangeIndex: number }
  | { code: "flatLengthNotPositive"; severity: "error" }
  | {
      code: "flangeShorterThanSetbacks";
      severity: "warning";
      flangeIndex: number;
      /** Outside lengths. */
      lengthMm: number;
      minLengthMm: number;
    };

/** A straight or a radius. A radius counts as part of the flange before it. */
type Segment = { flangeIndex: number; boundingBox: Box; boxes: Box[] };

/** In path order. Each is inset by half of the tolerance, so that segments may touch. */
function listSegments(profile: Profile): Segment[] {
  const { lines, arcs } = traceSheetPath(profile);
  const insetMm = OVERLAP_TOLERANCE_MM / 2;
  const halfWidthMm = profile.thicknessMm / 2 - insetMm;
  return lines.flatMap(({ start, lengthMm }, flangeIndex) => {
    const insetStart = advanceStation(start, insetMm);
    const box = createStraightBox(insetStart, lengthMm - 2 * insetMm, halfWidthMm);
    const straight = { flangeIndex, boundingBox: box, boxes: [box] };
    if (flangeIndex === arcs.length) return [straight];
    const boundingBox = createArcBoundingBox(arcs[flangeIndex], halfWidthMm);
    const boxes = createArcBoxes(arcs[flangeIndex], halfWidthMm);
    return [straight, { flangeIndex, boundingBox, boxes }];
  });
}

function doSegmentsOverlap(first: Segment, second: Segment): boolean {
  return (
    doBoxesOverlap(first.boundingBox, second.boundingBox) &&
    first.boxes.some((box) => second.boxes.some((other) => doBoxesOverlap(box, other)))
  );
}

function findSelfCrossing(profile: Profile): ProfileIssue | null {
  const segments = listSegments(profile);
  for (const segment of segments) {
    const { flangeIndex } = segment;
    const other = segments.find(
      (candidate) =>
        candidate.flangeIndex > flangeIndex + 1 && doSegmentsOverlap(segment, candidate),
    );
    if (other) {
      const otherFlangeIndex = other.flangeIndex;
      return { code: "selfCrossing", severity: "error", flangeIndex, otherFlangeIndex };
    }
  }
  return null;
}

/** Errors first. Only the first self-crossing is reported. */
export function validateProfile(profile: Profile, flatLengthMm: number): ProfileIssue[] {
  const selfCrossing = findSelfCrossing(profile);
  const issues = selfCrossing ? [selfCrossing] : [];
  if (flatLengthMm <= 0) issues.push({ code: "flatLengthNotPositive", severity: "error" });
  profile.outsideLengthsMm.forEach((lengthMm, flangeIndex) => {
    const minLengthMm = sumSetbacks(profile, flangeIndex);
    if (lengthMm < minLengthMm - EPSILON) {
      const code = "flangeShorterThanSetbacks";
      issues.push({ code, severity: "warning", flangeIndex, lengthMm, minLengthMm });
    }
  });
  return issues;
}
