import { resolvePart, type Profile, type ResolvedPart } from "../part/profile";
import { getStepTools, selectDieOpenings } from "../part/toolSelection";
import type { StepParameters } from "../plan";
import type { PlanInput } from "../records";
import { getFormedMask, getOppositeSide, type BendMask } from "./bendMasks";
import { createSideTree, getSide, type SideSegment } from "./sides";
import { createStroke, type Stroke } from "./stroke";
import { createToolSetupFactory, type ToolSetup, type ToolSetupFactory } from "./toolSetup";

/** The part, resolved with one die opening for each bend. */
export type SequenceContext = ResolvedPart & { input: PlanInput; createSetup: ToolSetupFactory };

/** One bend on one tool setup, whatever the order. */
export type BendContext = {
  input: PlanInput;
  profile: Profile;
  bendIndex: number;
  setup: ToolSetup;
  stroke: Stroke;
};

export type StepContext = BendContext & {
  /** The bends of the earlier steps. */
  formedMask: BendMask;
  /** `rear` points to the backgauge, `front` to the operator. */
  sides: { rear: SideSegment; front: SideSegment };
};

export function createSequenceContext(
  input: PlanInput,
  steps: readonly StepParameters[],
  createSetup = createToolSetupFactory(input),
): SequenceContext {
  return { ...resolvePart(input, selectDieOpenings(input, steps).openingsMm), input, createSetup };
}

export function createBendContext(
  { input, adjustedProfile: profile }: SequenceContext,
  bendIndex: number,
  setup: ToolSetup,
): BendContext {
  const stroke = createStroke(profile, bendIndex, setup.punch, setup.die);
  return { input, profile, bendIndex, setup, stroke };
}

export function createStepContext(
  sequence: SequenceContext,
  steps: readonly StepParameters[],
  stepIndex: number,
): StepContext {
  const { bendIndex, gaugeSide, punchReversed } = steps[stepIndex];
  const { punch, die } = getStepTools(sequence.input.tools, steps[stepIndex]);
  const profile = sequence.adjustedProfile;
  const formedMask = getFormedMask(steps, stepIndex);
  return {
    ...createBendContext(sequence, bendIndex, sequence.createSetup(punch, punchReversed, die)),
    formedMask,
    sides: {
      rear: getSide(createSideTree(profile, bendIndex, gaugeSide), formedMask),
      front: getSide(createSideTree(profile, bendIndex, getOppositeSide(gaugeSide)), formedMask),
    },
  };
}
