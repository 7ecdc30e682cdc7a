import type { Clock } from "../dependencies";

type Scheduler = {
  /** Resolves after a run that starts later than this call. Calls during a run share the next. */
  runNow: () => Promise<void>;
  /** Ensures that a run starts within `delayMs`. */
  runWithin: (delayMs: number) => void;
  stop: () => void;
};

/** Runs `task` one at a time. `task` never rejects, and returns the delay before its next run. */
export function createScheduler(clock: Clock, task: () => Promise<number>): Scheduler {
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let isStopped = false;
  /** The cancel function of each pending timer, by its delay. */
  const timers = new Map<number, () => void>();

  function cancelTimers(): void {
    for (const cancelTimer of timers.values()) cancelTimer();
    timers.clear();
  }

  async function runTask(): Promise<void> {
    isRunQueued = false;
    cancelTimers();
    if (!isStopped) runWithin(await task());
  }

  function runNow(): Promise<void> {
    if (!isRunQueued) lastRun = lastRun.then(runTask);
    isRunQueued = true;
    return lastRun;
  }

  function runWithin(delayMs: number): void {
    if (isStopped || timers.has(delayMs)) return;
    timers.set(
      delayMs,
      clock.startTimer(() => void runNow(), delayMs),
    );
  }

  function stop(): void {
    isStopped = true;
    cancelTimers();
  }

  return { runNow, runWithin, stop };
}
