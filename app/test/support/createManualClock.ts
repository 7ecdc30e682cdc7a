import { setImmediate as flushMicrotasks } from "node:timers/promises";

/** A clock whose timers fire only inside `advanceTime`. */
export function createManualClock() {
  const timers = new Set<{ dueAtMs: number; callback: () => void }>();
  let currentTimeMs = Date.parse("2026-02-01T08:00:00.000Z");

  function startTimer(callback: () => void, delayMs: number) {
    const timer = { dueAtMs: currentTimeMs + delayMs, callback };
    timers.add(timer);
    return () => void timers.delete(timer);
  }

  /** Fires the timers in order, and lets the work that each one starts run to its next timer. */
  async function advanceTime(durationMs: number) {
    const endTimeMs = currentTimeMs + durationMs;
    for (;;) {
      await flushMicrotasks();
      const [timer] = [...timers].sort((a, b) => a.dueAtMs - b.dueAtMs);
      if (!timer || timer.dueAtMs > endTimeMs) break;
      timers.delete(timer);
      currentTimeMs = timer.dueAtMs;
      timer.callback();
    }
    currentTimeMs = endTimeMs;
  }

  return { getCurrentTime: () => new Date(currentTimeMs), startTimer, advanceTime };
}
