import type { Point } from "./records";

export type Obstacle = "punch" | "die" | "ram" | "table";

export type Collision = {
  flangeIndex: number;
  obstacle: Obstacle;
  /** In the machine frame, at `strokeAngleDeg`. */
  contactPoint: Point;
  /** Turn of the active bend at first contact. 0: the part cannot be loaded. */
  strokeAngleDeg: number;
};

/** All indices are zero-based. An error makes the sequence invalid; a warning does not. */
export type StepIssue =
  | ({ code: "collision"; severity: "error" } & Collision)
  | {
      code: "shortFlange";
      severity: "error";
      flangeIndex: number;
      /** Adjusted outside length. */
      lengthMm: number;
      minLengthMm: number;
      /** The rule that sets `minLengthMm`: W/2 + T, or the flange's setbacks. */
      reason: "dieOpening" | "setbacks";
    }
  | {
      code: "insufficientShoulderSupport";
      severity: "error";
      flangeIndex: number;
      /** Adjusted outside length. */
      lengthMm: number;
      minLengthMm: number;
    }
  | {
      code: "angleUnreachable";
      severity: "error";
      toolId: string;
      toolKind: "punch" | "die";
      toolAngleDeg: number;
      /** Inside angle at the bottom of the stroke, overbend included. */
      requiredInsideAngleDeg: number;
    }
  | {
      code: "depthOutOfRange";
      severity: "error";
      reason: "notPositive" | "notIncreasing" | "pastBottoming";
      /** The rejected value of the depth model. */
      depthMm: number;
      bottomingDepthMm: number;
    }
  | {
      code: "dieOpeningOutOfRange";
      severity: "error" | "warning";
      dieOpeningMm: number;
      minOpeningMm: number;
      maxOpeningMm: number;
    }
  | {
      code: "insideRadiusTooLarge";
      severity: "error";
      insideRadiusMm: number;
      maxInsideRadiusMm: number;
    }
  | {
      code: "gaugeUnreachable";
      severity: "error";
      /** Why the first contact that the finger can touch fails; `obstructed` when there is none. */
      reason: "backgaugeTravel" | "gaugeHeightTravel" | "retractTravel" | "obstructed";
      /** The axis position that this contact needs, and the limit that it passes. */
      requiredMm: number | null;
      limitMm: number | null;
    }
  | { code: "machineOverload"; severity: "error"; forceKn: number; maxForceKn: number }
  | {
      code: "toolOverload";
      severity: "error";
      toolId: string;
      toolKind: "punch" | "die";
      forceKnPerM: number;
      maxLoadKnPerM: number;
    }
  | {
      code: "punchRadiusTooLarge";
      severity: "warning";
      punchRadiusMm: number;
      insideRadiusMm: number;
    }
  | {
      code: "unstableGauge";
      severity: "warning";
      /** The flange that the finger touches; for a radius, the flange before it. */
      flangeIndex: number;
      contactKind: GaugeContactKind;
    };

export type GaugeContactKind = "edge" | "face" | "radius" | "corner";

export type PlanIssue =
  | { code: "missingTools"; severity: "error"; hasPunch: boolean; hasDie: boolean }
  | { code: "staleSequence"; severity: "error"; reason: "missingTool" | "bendsChanged" }
  | {
      code: "blankLengthMismatch";
      severity: "error";
      /** Blank length minus flat length. */
      differenceMm: number;
    };

export type Issue = StepIssue | PlanIssue;

export function isError(issue: Pick<Issue, "severity">): boolean {
  return issue.severity === "error";
}
