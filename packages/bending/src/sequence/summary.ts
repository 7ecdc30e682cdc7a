import { isError, type StepIssue } from "../issues";
import type { Plan, Step } from "../plan";
import type { Part } from "../records";

export type PlanSummary = {
  toolChangeCount: number;
  /** Steps with a flip, a rotation or both. */
  handlingCount: number;
  /** Steps with an error. */
  errorCount: number;
  /** Steps with a warning. */
  warningCount: number;
  criticalCount: number;
  /** Critical flanges whose own far end the finger touches in the step that completes them. */
  directCriticalCount: number;
};

export type BlockingStep = { stepIndex: number; bendIndex: number; issue: StepIssue };

const ORDER_DEPENDENT_CODES: readonly StepIssue["code"][] = [
  "collision",
  "gaugeUnreachable",
  "insufficientShoulderSupport",
];

export function summarizePlan({ flanges }: Part, { steps }: Plan): PlanSummary {
  const countSteps = (isCounted: (step: Step) => boolean): number => steps.filter(isCounted).length;
  const gaugedIndices = new Set(steps.map((step) => step.gaugeContact?.gaugedFlangeIndex));
  return {
    toolChangeCount: countSteps((step) => step.hasToolChange),
    handlingCount: countSteps((step) => step.flip || step.rotate),
    errorCount: countSteps((step) => step.issues.some(isError)),
    warningCount: countSteps((step) => !step.issues.every(isError)),
    criticalCount: flanges.filter((flange) => flange.critical).length,
    directCriticalCount: flanges.filter(
      (flange, index) => flange.critical && gaugedIndices.has(index),
    ).length,
  };
}

/** The first error that no order can clear, else the first error. Null when no step has one. */
export function findBlockingStep({ steps }: Plan): BlockingStep | null {
  const errors = steps.flatMap(({ bendIndex, issues }, stepIndex) =>
    issues.filter(isError).map((issue) => ({ stepIndex, bendIndex, issue })),
  );
  return (
    errors.find(({ issue }) => !ORDER_DEPENDENT_CODES.includes(issue.code)) ?? errors[0] ?? null
  );
}
