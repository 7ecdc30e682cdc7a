import type { GaugeContactKind, PlanIssue, StepIssue } from "./issues";
import type { Point } from "./records";

/** The end of the profile that points to the backgauge. */
export type GaugeSide = "start" | "end";

export type StepParameters = {
  bendIndex: number;
  gaugeSide: GaugeSide;
  punchId: string;
  /** The punch is mirrored in x. */
  punchReversed: boolean;
  dieId: string;
  backgaugeCorrectionMm?: number;
};

export type GaugeContact = {
  /** In the machine frame, with the part flat on the die; without offset and correction. */
  point: Point;
  kind: GaugeContactKind;
  /** The flange that the finger touches; for a radius, the flange before it. */
  flangeIndex: number;
  /** The contact is the cut edge or the first formed bend, of 90° or more. */
  isStable: boolean;
  /** The flange of the active bend whose own far end the finger touches, if any. */
  gaugedFlangeIndex: number | null;
};

export type Step = StepParameters & {
  /** The other face is up than in the previous step. */
  flip: boolean;
  /** The other end points to the backgauge than in the previous step. */
  rotate: boolean;
  /** Punch, punch orientation or die differs from the previous step's. */
  hasToolChange: boolean;
  /** The target turn from flat, without overbend. */
  bendAngleDeg: number;
  /** Ram travel from sheet contact. */
  depthMm: number | null;
  /** Test bends that corrected `depthMm`. 0: the depth is calculated. */
  testBendCount: number;
  /** X, with the finger offset and `backgaugeCorrectionMm`. */
  backgaugeMm: number | null;
  gaugeHeightMm: number | null;
  gaugeContact: GaugeContact | null;
  /** 0 when the finger can stay. */
  retractMm: number;
  forceKnPerM: number;
  /** Present when the part has a `bendLengthMm`. */
  forceKn?: number;
  /** Errors first. */
  issues: StepIssue[];
};

export type Plan = {
  /** Empty when `issues` has `missingTools` or `staleSequence`. */
  steps: Step[];
  /** The plan's own errors; each step has its issues too. */
  issues: PlanIssue[];
  isValid: boolean;
  flatLengthMm: number;
  /** Outside lengths. */
  adjustedLengthsMm: number[];
};
