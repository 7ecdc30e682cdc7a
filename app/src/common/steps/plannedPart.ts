import {
  createStepScene,
  evaluateSequence,
  isError,
  selectTestBends,
  type Plan,
  type Step,
  type StepParameters,
  type StepScene,
} from "@bendline/bending";

import type { Machine, Material, RecordInput, TestBend, Tool } from "../../services/api/records";

/** The engine's `PlanInput`, as the shop's records. */
export type ShopPlanInput = {
  part: RecordInput<"parts">;
  material: Material;
  machine: Machine;
  tools: Tool[];
  testBends: RecordInput<"testBends">[];
};

export type PlannedStep = Step & { punch: Tool; die: Tool; thicknessMm: number; scene: StepScene };

export type PlannedPart = { input: ShopPlanInput; plan: Plan; steps: PlannedStep[] };

export function getTool(tools: readonly Tool[], toolId: string): Tool {
  const tool = tools.find(({ id }) => id === toolId);
  if (!tool) throw new RangeError(`tools must contain toolId ${toolId}`);
  return tool;
}

/** Sets the machine, and selects those of the shop's test bends that apply to it. */
export function createPlanInput(
  { part, material, tools }: Omit<ShopPlanInput, "machine" | "testBends">,
  machine: Machine,
  shopTestBends: readonly TestBend[],
): ShopPlanInput {
  return {
    part,
    material,
    tools,
    machine,
    testBends: selectTestBends(shopTestBends, machine, material.id, tools),
  };
}

/** A step that an edit leaves unchanged keeps its identity, so that its row is not redrawn. */
const stepCache = new WeakMap<ShopPlanInput, Map<string, PlannedStep>>();

/** Besides its own values, a step's scene depends on every bend's die and on which are formed. */
function getStepKey({ steps }: Plan, stepIndex: number): string {
  const bendStates = steps.map(
    ({ bendIndex, dieId }, index) => `${bendIndex} ${dieId} ${index < stepIndex}`,
  );
  return JSON.stringify([steps[stepIndex], bendStates.sort()]);
}

/** Derives every value and drawing of a sequence from the current `input`. */
export function createPlannedPart(
  input: ShopPlanInput,
  stepParameters: readonly StepParameters[],
): PlannedPart {
  const plan = evaluateSequence(input, stepParameters);
  const stepsByKey = stepCache.get(input) ?? new Map<string, PlannedStep>();
  stepCache.set(input, stepsByKey);

  const steps = plan.steps.map((step, index) => {
    const key = getStepKey(plan, index);
    const plannedStep = stepsByKey.get(key) ?? {
      ...step,
      punch: getTool(input.tools, step.punchId),
      die: getTool(input.tools, step.dieId),
      thicknessMm: input.part.thicknessMm,
      scene: createStepScene(input, plan.steps, index),
    };
    stepsByKey.set(key, plannedStep);
    return plannedStep;
  });
  return { input, plan, steps };
}

export function hasStepError({ issues }: Step): boolean {
  return issues.some(isError);
}
