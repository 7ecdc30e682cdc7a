import { findGauging, solveBackgauge } from "../backgauge/gauging";
import { findCollision, isStrokeClear } from "../collision/strokeCollision";
import { solveDepth } from "../depth/depthModel";
import { isError, type StepIssue } from "../issues";
import { calculateForce } from "../part/formulas";
import type { Step, StepParameters } from "../plan";
import { haveSameTools, toStepParameters } from "../sequence/editing";
import { findBendIssues, findSupportIssue } from "./bendIssues";
import { GAUGE_SIDES } from "./bendMasks";
import { createStepContext, type SequenceContext, type StepContext } from "./stepContext";

/** The issues that need no geometry. */
function findRuleIssues(context: StepContext): StepIssue[] {
  const supportIssues = GAUGE_SIDES.map((side) =>
    findSupportIssue(context, context.formedMask, side),
  );
  return [...findBendIssues(context), ...supportIssues.filter((issue) => issue !== null)];
}

/** The number of errors on the step. Counting stops once it reaches `limit`. */
export function countStepErrors(context: StepContext, limit: number): number {
  let errorCount = findRuleIssues(context).filter(isError).length;
  if (errorCount < limit && !findGauging(context, context.sides.rear)) errorCount++;
  if (errorCount < limit && !isStrokeClear(context)) errorCount++;
  return errorCount;
}

/** Whether the step has no error. Faster than `evaluateStep`. */
export function isStepClear(
  sequence: SequenceContext,
  steps: readonly StepParameters[],
  stepIndex: number,
): boolean {
  return countStepErrors(createStepContext(sequence, steps, stepIndex), 1) === 0;
}

export function evaluateStep(
  sequence: SequenceContext,
  steps: readonly StepParameters[],
  stepIndex: number,
): Step {
  const parameters = steps[stepIndex];
  const previous = steps[Math.max(0, stepIndex - 1)];
  const context = createStepContext(sequence, steps, stepIndex);
  const { profile, setup, sides } = context;
  const bend = profile.bends[parameters.bendIndex];

  const issues = findRuleIssues(context);
  const collision = findCollision(context);
  if (collision) issues.push({ code: "collision", severity: "error", ...collision });
  const { issue: gaugeIssue, ...backgauge } = solveBackgauge(
    context,
    sides.rear,
    parameters.backgaugeCorrectionMm,
  );
  if (gaugeIssue) issues.push(gaugeIssue);

  return {
    ...toStepParameters(parameters),
    flip: bend.direction !== profile.bends[previous.bendIndex].direction,
    rotate: parameters.gaugeSide !== previous.gaugeSide,
    hasToolChange: !haveSameTools(parameters, previous),
    bendAngleDeg: bend.angleDeg,
    depthMm: solveDepth(setup, setup.calibration.model, bend.commandedAngleDeg).depthMm,
    testBendCount: setup.calibration.testBendCount,
    ...backgauge,
    forceKnPerM: bend.forceKnPerM,
    forceKn: calculateForce(bend.forceKnPerM, sequence.input.part.bendLengthMm),
    issues: [...issues.filter(isError), ...issues.filter((issue) => !isError(issue))],
  };
}
