const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 15_000;

/** Returns the delay after `failureCount` consecutive failures, which is at least 1. */
export function calculateBackoffMs(failureCount: number): number {
  return Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}
