import { findBlockingStep, toStepParameters, type StepParameters } from "@bendline/bending";

import { describeIssue, type TextContext } from "../../../common/steps/describeIssue";
import type { PlannedPart, ShopPlanInput } from "../../../common/steps/plannedPart";
import type { RunProgress } from "../../../context/useUnfinishedRun";
import { getDisplayedDepth } from "../depthScale";

/** Stored in local state, with a copy of its inputs, so that no synced edit changes its values. */
export type Run = {
  input: ShopPlanInput;
  steps: StepParameters[];
  progress: RunProgress;
  /** The signature of a changed program that the operator chose not to use. */
  declinedSignature?: string;
  /** The pieces that were complete when the run took these inputs. */
  initialPieceCount: number;
};

export type RunPosition = Pick<RunProgress, "stepIndex" | "completedPieceCount" | "pieceCount">;

export function createRun({ input, plan, steps }: PlannedPart, position: RunPosition): Run {
  const blankLengthMm = input.part.blankLengthMm ?? plan.flatLengthMm;
  const tools = [...new Set(steps.flatMap(({ punch, die }) => [punch, die]))];
  return {
    input: { ...input, tools },
    steps: steps.map(toStepParameters),
    progress: { ...position, stepCount: steps.length, blankLengthMm },
    initialPieceCount: position.completedPieceCount,
  };
}

/** Equal for two programs that the operator would run in the same way. */
export function getProgramSignature({ input: { machine }, plan, steps }: PlannedPart): string {
  const stepValues = steps.map((step) => [
    toStepParameters(step),
    [step.bendAngleDeg, step.flip, step.backgaugeMm, step.gaugeHeightMm, step.retractMm],
    getDisplayedDepth(step, machine.ramReference),
  ]);
  return JSON.stringify([
    machine.id,
    machine.lengthUnit,
    plan.isValid,
    plan.flatLengthMm.toFixed(2),
    stepValues,
  ]);
}

export function isRunComplete({ completedPieceCount, pieceCount }: RunProgress): boolean {
  return pieceCount !== null && completedPieceCount >= pieceCount;
}

/** After the last step, the run stops between pieces only when there is something to decide. */
export function advanceProgress(progress: RunProgress, hasUpdate: boolean): RunProgress {
  const { stepIndex, stepCount, completedPieceCount } = progress;
  if (stepIndex !== null && stepIndex < stepCount - 1)
    return { ...progress, stepIndex: stepIndex + 1 };
  const counted = { ...progress, completedPieceCount: completedPieceCount + 1 };
  return { ...counted, stepIndex: hasUpdate || isRunComplete(counted) ? null : 0 };
}

/** The inverse of `advanceProgress`. Undefined at the first step of the first piece. */
export function revertProgress(progress: RunProgress): RunProgress | undefined {
  const { stepIndex, stepCount, completedPieceCount } = progress;
  if (stepIndex) return { ...progress, stepIndex: stepIndex - 1 };
  if (completedPieceCount === 0) return undefined;
  return { ...progress, stepIndex: stepCount - 1, completedPieceCount: completedPieceCount - 1 };
}

export function describeFirstError(
  { input, plan }: PlannedPart,
  context: TextContext,
): string | undefined {
  const issue = plan.issues.at(0) ?? findBlockingStep(plan)?.issue;
  return issue && describeIssue(issue, input.machine, context);
}
