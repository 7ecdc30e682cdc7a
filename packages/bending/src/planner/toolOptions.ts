import { getToolOutline } from "../collision/bodies";
import { listOwnedDies, listOwnedPunches } from "../part/toolSelection";
import type { StepParameters } from "../plan";
import type { PlanInput, Tool } from "../records";
import type { StepChanges } from "../sequence/editing";
import { isStepClear } from "../step/evaluateStep";
import { createSequenceContext } from "../step/stepContext";
import { createToolSetupFactory } from "../step/toolSetup";

export type ToolOption = {
  tool: Tool;
  /** The step has no error with this tool and its present other tool. */
  isClear: boolean;
  /** Mounts the tool. A punch is reversed where only that clears the step. */
  changes: StepChanges;
};

/** Whether reversing the punch changes its outline. */
export function isPunchReversible(punch: Tool): boolean {
  return !getToolOutline(punch).isSymmetric;
}

/** Every owned tool, in the order of `input.tools`, checked on one step. */
export function listToolOptions(
  input: PlanInput,
  steps: readonly StepParameters[],
  stepIndex: number,
): { punches: ToolOption[]; dies: ToolOption[] } {
  const current = steps[stepIndex];
  const createSetup = createToolSetupFactory(input);

  function checkOption(tool: Tool, changes: StepChanges): ToolOption {
    const edited = steps.map((step, index) =>
      index === stepIndex ? { ...step, ...changes } : step,
    );
    const sequence = createSequenceContext(input, edited, createSetup);
    return { tool, changes, isClear: isStepClear(sequence, edited, stepIndex) };
  }

  function checkPunch(punch: Tool): ToolOption {
    const punchReversed = punch.id === current.punchId && current.punchReversed;
    const option = checkOption(punch, { punchId: punch.id, punchReversed });
    if (option.isClear || !isPunchReversible(punch)) return option;
    const opposite = checkOption(punch, { punchId: punch.id, punchReversed: !punchReversed });
    return opposite.isClear ? opposite : option;
  }

  return {
    punches: listOwnedPunches(input.tools).map(checkPunch),
    dies: listOwnedDies(input.tools).map((die) => checkOption(die, { dieId: die.id })),
  };
}
