import { isError, type PlanIssue } from "../issues";
import type { Adjustment } from "../part/adjustment";
import {
  doStepsCoverBends,
  findDie,
  findPunch,
  listOwnedDies,
  listOwnedPunches,
} from "../part/toolSelection";
import type { Plan, StepParameters } from "../plan";
import type { PlanInput } from "../records";
import { evaluateStep } from "../step/evaluateStep";
import { createSequenceContext } from "../step/stepContext";

/** The reason why the steps cannot be evaluated. Steps that name deleted tools still can. */
function findUnresolvedIssue(
  { part, tools }: PlanInput,
  steps: readonly StepParameters[],
): PlanIssue | null {
  const coversBends = doStepsCoverBends(part, steps);
  const hasTools = steps.every(
    (step) => findPunch(tools, step.punchId) && findDie(tools, step.dieId),
  );
  if (coversBends && hasTools) return null;

  const hasPunch = listOwnedPunches(tools).length > 0;
  const hasDie = listOwnedDies(tools).length > 0;
  if (!hasPunch || !hasDie) return { code: "missingTools", severity: "error", hasPunch, hasDie };
  const reason = coversBends ? "missingTool" : "bendsChanged";
  return { code: "staleSequence", severity: "error", reason };
}

export function findBlankIssue({ issues, differenceMm }: Adjustment): PlanIssue | null {
  if (!issues.some((issue) => issue.code === "allFlangesCritical")) return null;
  return { code: "blankLengthMismatch", severity: "error", differenceMm };
}

/** Derives every value and issue of a sequence from the current inputs. */
export function evaluateSequence(
  input: PlanInput,
  stepParameters: readonly StepParameters[],
): Plan {
  const sequence = createSequenceContext(input, stepParameters);
  const unresolvedIssue = findUnresolvedIssue(input, stepParameters);
  const issues = [unresolvedIssue, findBlankIssue(sequence.adjustment)].filter(
    (issue) => issue !== null,
  );
  const steps = unresolvedIssue
    ? []
    : stepParameters.map((_, index) => evaluateStep(sequence, stepParameters, index));
  return {
    steps,
    issues,
    isValid: issues.length === 0 && !steps.some((step) => step.issues.some(isError)),
    flatLengthMm: sequence.flatLengthMm,
    adjustedLengthsMm: sequence.adjustedProfile.outsideLengthsMm,
  };
}
