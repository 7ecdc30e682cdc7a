import { evaluateSequence } from "@bendline/bending";

import type { PlannedPart, ShopPlanInput } from "../../common/steps/plannedPart";
import type { RecordInput } from "../../services/api/records";

/** A piece from before a test bend may still be measured for this long. */
const RECENT_TEST_BEND_MS = 15 * 60_000;

function getMeasuredAtMs({ measuredAt }: RecordInput<"testBends">): number {
  return new Date(measuredAt ?? 0).getTime();
}

/** A new test bend must be the newest, even when another device's clock is ahead. */
export function getNextMeasurementTime({ testBends }: ShopPlanInput, currentTime: Date): string {
  const timeMs = Math.max(
    currentTime.getTime(),
    ...testBends.map((testBend) => getMeasuredAtMs(testBend) + 1),
  );
  return new Date(timeMs).toISOString();
}

/**
 * The depths at which the measured piece may have been bent: the step's own, preceded by those
 * from before each recent test bend. Assuming the newest would apply a correction twice.
 */
export function listPossibleDepths(
  { input, steps }: PlannedPart,
  stepIndex: number,
  currentTime: Date,
): number[] {
  const step = steps[stepIndex];
  const previousDepthsMm = input.testBends.flatMap((testBend, index) => {
    if (currentTime.getTime() - getMeasuredAtMs(testBend) > RECENT_TEST_BEND_MS) return [];
    const testBends = input.testBends.slice(0, index);
    return evaluateSequence({ ...input, testBends }, steps).steps[stepIndex].depthMm;
  });
  return [...new Set([...previousDepthsMm, step.depthMm])].filter((depthMm) => depthMm !== null);
}
