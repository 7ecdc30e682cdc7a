import { createPlanInput, createPlannedPart } from "../../src/common/steps/plannedPart";
import { createPlannedRecords } from "./partRecords";

/** Evaluates the first sequence of `records`. */
export function createTestPlan(
  { parts, materials, machines, tools, sequences, testBends = [] } = createPlannedRecords(),
) {
  const input = createPlanInput(
    { part: parts[0], material: materials[0], tools },
    machines[0],
    testBends,
  );
  return createPlannedPart(input, sequences[0].steps);
}
