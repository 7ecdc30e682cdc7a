import { createBodyPair, type BodyPair } from "../collision/bodies";
import { calibrateDepth, type Calibration } from "../depth/calibration";
import type { ToolStack } from "../depth/depthModel";
import { memoize } from "../memoize";
import type { Die, PlanInput, Tool } from "../records";

/** What is mounted on the machine for a step. */
export type ToolSetup = ToolStack & {
  punchReversed: boolean;
  punchBodies: BodyPair;
  dieBodies: BodyPair;
  calibration: Calibration;
};

export type ToolSetupFactory = (punch: Tool, punchReversed: boolean, die: Die) => ToolSetup;

/** The setups of one factory share the bodies of their tools. */
export function createToolSetupFactory(input: PlanInput): ToolSetupFactory {
  const { material, machine, testBends } = input;
  const { thicknessMm, insideRadiusOverrideMm } = input.part;
  const getBodies = memoize((tool: Tool) => createBodyPair(tool, machine));
  return (punch, punchReversed, die) => {
    const { rear, front } = getBodies(punch);
    return {
      punch,
      die,
      thicknessMm,
      punchReversed,
      punchBodies: punchReversed ? { rear: front, front: rear } : { rear, front },
      dieBodies: getBodies(die),
      calibration: calibrateDepth(
        { punch, die, thicknessMm, material, insideRadiusOverrideMm },
        testBends,
      ),
    };
  };
}
