import { listCandidateOpenings } from "../part/toolSelection";
import type { GaugeSide, StepParameters } from "../plan";
import type { PlanInput } from "../records";
import { moveStep, toStepParameters, updateStep } from "../sequence/editing";
import { findBlankIssue } from "../sequence/evaluateSequence";
import { getOppositeSide } from "../step/bendMasks";
import { isStepClear } from "../step/evaluateStep";
import { createSequenceContext, type SequenceContext } from "../step/stepContext";
import { rankDies, rankPunchMounts } from "./toolRanking";

type StepEdit =
  | { kind: "reversePunch"; punchReversed: boolean }
  | { kind: "gaugeSide"; gaugeSide: GaugeSide }
  | { kind: "punch"; punchId: string; punchReversed: boolean }
  | { kind: "die"; dieId: string }
  | { kind: "tools"; punchId: string; punchReversed: boolean; dieId: string }
  | { kind: "move"; toIndex: number };

/** `steps` is the whole sequence after the edit. */
export type StepFix = StepEdit & { steps: StepParameters[] };

function applyEdit(
  steps: readonly StepParameters[],
  stepIndex: number,
  edit: StepEdit,
): StepParameters[] {
  if (edit.kind === "move") return moveStep(steps, stepIndex, edit.toIndex);
  return steps.map((step, index) =>
    index === stepIndex ? updateStep(step, edit) : toStepParameters(step),
  );
}

/** The edits of each kind, in order of preference. */
function listEdits(
  { input, adjustedProfile }: SequenceContext,
  steps: readonly StepParameters[],
  stepIndex: number,
): Record<StepEdit["kind"], StepEdit[]> {
  const step = steps[stepIndex];
  const punches = rankPunchMounts(input.tools)
    .map(({ punch, punchReversed }) => ({ punchId: punch.id, punchReversed }))
    .filter(({ punchId }) => punchId !== step.punchId);
  // The same opening comes first, because another one changes the flat length.
  const openingsMm = new Set([
    adjustedProfile.bends[step.bendIndex].dieOpeningMm,
    ...listCandidateOpenings(input.tools, input.part.thicknessMm),
  ]);
  const dieIds = [...openingsMm]
    .flatMap((openingMm) => rankDies(input.tools, openingMm).map((die) => die.id))
    .filter((dieId) => dieId !== step.dieId);
  return {
    punch: punches.map((punch) => ({ kind: "punch", ...punch })),
    reversePunch: [{ kind: "reversePunch", punchReversed: !step.punchReversed }],
    gaugeSide: [{ kind: "gaugeSide", gaugeSide: getOppositeSide(step.gaugeSide) }],
    die: dieIds.map((dieId) => ({ kind: "die", dieId })),
    tools: dieIds.flatMap((dieId) => punches.map((punch) => ({ kind: "tools", ...punch, dieId }))),
    move: [...steps.keys()]
      .filter((toIndex) => toIndex !== stepIndex)
      .sort(
        (first, second) =>
          Math.abs(first - stepIndex) - Math.abs(second - stepIndex) || first - second,
      )
      .map((toIndex) => ({ kind: "move", toIndex })),
  };
}

/**
 * Edits that clear every error of a step and give no other step its first: the best of each kind.
 * Changing both tools is offered only when no smaller edit works. Empty for a step without errors.
 */
export function suggestFixes(
  input: PlanInput,
  steps: readonly StepParameters[],
  stepIndex: number,
): StepFix[] {
  const sequence = createSequenceContext(input, steps);
  if (isStepClear(sequence, steps, stepIndex)) return [];
  const clearBendIndices = new Set(
    steps.filter((_, index) => isStepClear(sequence, steps, index)).map((step) => step.bendIndex),
  );

  function isFix(edit: StepEdit): boolean {
    const editedSteps = applyEdit(steps, stepIndex, edit);
    const edited = createSequenceContext(input, editedSteps, sequence.createSetup);
    if (findBlankIssue(edited.adjustment) && !findBlankIssue(sequence.adjustment)) return false;
    if (!isStepClear(edited, editedSteps, edit.kind === "move" ? edit.toIndex : stepIndex))
      return false;
    const affectsOtherSteps = edit.kind === "move" || "dieId" in edit;
    return (
      !affectsOtherSteps ||
      editedSteps.every(
        ({ bendIndex }, index) =>
          !clearBendIndices.has(bendIndex) || isStepClear(edited, editedSteps, index),
      )
    );
  }

  function findFirstFix(edits: readonly StepEdit[]): StepFix[] {
    const edit = edits.find(isFix);
    return edit ? [{ ...edit, steps: applyEdit(steps, stepIndex, edit) }] : [];
  }

  const { reversePunch, punch, gaugeSide, move, die, tools } = listEdits(
    sequence,
    steps,
    stepIndex,
  );
  const fixes = [reversePunch, punch, gaugeSide, move, die].flatMap(findFirstFix);
  return fixes.length > 0 ? fixes : findFirstFix(tools);
}
