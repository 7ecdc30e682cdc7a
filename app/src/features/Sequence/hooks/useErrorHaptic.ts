import { useEffect, useRef } from "react";

import { hasStepError, type PlannedStep } from "../../../common/steps/plannedPart";
import { useServices } from "../../../context/ServicesProvider";

/** Plays the error haptic whenever a bend that was clear gets an error. */
export function useErrorHaptic(steps: readonly PlannedStep[]): void {
  const { haptics } = useServices().device;
  const previousIndicesRef = useRef<number[]>([]);
  useEffect(() => {
    const bendIndices = steps.filter(hasStepError).map(({ bendIndex }) => bendIndex);
    if (bendIndices.some((index) => !previousIndicesRef.current.includes(index)))
      haptics.playError();
    previousIndicesRef.current = bendIndices;
  }, [steps, haptics]);
}
