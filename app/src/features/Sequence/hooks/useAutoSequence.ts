import { searchSequence, type Plan, type PlanInput } from "@bendline/bending";
import { useEffect, useEffectEvent, useState } from "react";

/** The planner yields to rendering and touch input after this long. */
const SLICE_DURATION_MS = 24;

export type AutoSequence = {
  /** From 0 to 1 while a search runs, else null. */
  progress: number | null;
  startSearch: (input: PlanInput) => void;
  cancelSearch: () => void;
};

/** Runs the planner in slices. With `initialInput`, it starts on mount. */
export function useAutoSequence(
  initialInput: PlanInput | null,
  onPlanned: (plan: Plan) => void,
): AutoSequence {
  const [input, setInput] = useState(initialInput);
  const [progress, setProgress] = useState(0);
  const reportPlan = useEffectEvent(onPlanned);

  useEffect(() => {
    if (!input) return;
    const search = searchSequence(input);
    let timer = setTimeout(runSlice, 0);

    function runSlice(): void {
      const deadlineMs = performance.now() + SLICE_DURATION_MS;
      let result = search.next();
      while (!result.done && performance.now() < deadlineMs) result = search.next();
      if (result.done) {
        setInput(null);
        reportPlan(result.value);
      } else {
        // Whole percentages keep most slices from rendering.
        setProgress(Math.floor(result.value * 100) / 100);
        timer = setTimeout(runSlice, 0);
      }
    }

    return () => clearTimeout(timer);
  }, [input]);

  function startSearch(newInput: PlanInput): void {
    setProgress(0);
    setInput(newInput);
  }

  return { progress: input && progress, startSearch, cancelSearch: () => setInput(null) };
}
