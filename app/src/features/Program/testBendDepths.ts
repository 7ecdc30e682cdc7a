import { evaluateSequence, getBendSetup, selectEffectiveTestBends } from "@bendline/bending";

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
 * The depths at which the measured piece may have been bent: the step's own, preceded by the one
 * from before a recent test bend. Assuming the newer one would apply that correction twice.
 */
export function listPossibleDepths(
  { input, steps }: PlannedPart,
  stepIndex: number,
  currentTime: Date,
): number[] {
  const step = steps[stepIndex];
  const newest = selectEffectiveTestBends(getBendSetup(input, step), input.testBends).at(-1);
  const isRecent = newest && currentTime.getTime() - getMeasuredAtMs(newest) < RECENT_TEST_BEND_MS;
  const testBends = input.testBends.filter((testBend) => !isRecent || testBend !== newest);
  const previousDepthMm = evaluateSequence({ ...input, testBends }, steps).steps[stepIndex].depthMm;
  return [...new Set([previousDepthMm, step.depthMm])].filter((depthMm) => depthMm !== null);
}
