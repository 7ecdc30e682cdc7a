import type { GaugeSide, StepParameters } from "../plan";
import { getFormedMask } from "../step/bendMasks";
import { countStepErrors } from "../step/evaluateStep";
import { createStepContext, type SequenceContext } from "../step/stepContext";
import { createStepParameters, isStepValid, type Candidate } from "./candidates";

type StepOption = { candidate: Candidate; bendIndex: number; gaugeSide: GaugeSide };

function toParameters({ candidate, bendIndex, gaugeSide }: StepOption): StepParameters {
  return createStepParameters(candidate, bendIndex, gaugeSide);
}

/** The first of the options with the fewest errors after `steps`. */
function selectOption(
  sequence: SequenceContext,
  steps: readonly StepParameters[],
  options: readonly StepOption[],
): StepOption {
  const formedMask = getFormedMask(steps, steps.length);
  const validOption = options.find(({ candidate, bendIndex, gaugeSide }) =>
    isStepValid(candidate, formedMask, bendIndex, gaugeSide),
  );
  if (validOption) return validOption;

  let best = { option: options[0], errorCount: Infinity };
  for (const option of options) {
    const context = createStepContext(sequence, [...steps, toParameters(option)], steps.length);
    const errorCount = countStepErrors(context, best.errorCount);
    if (errorCount < best.errorCount) best = { option, errorCount };
    if (errorCount === 1) break;
  }
  return best.option;
}

/** Outer to inner: each step takes the first or the last flat bend, with the fewest errors. */
export function* generateFallbackSteps(
  sequence: SequenceContext,
  candidates: readonly Candidate[],
): Generator<StepParameters, void> {
  const steps: StepParameters[] = [];
  let mounted = candidates[0];
  let firstIndex = 0;
  let lastIndex = sequence.adjustedProfile.bends.length - 1;
  while (firstIndex <= lastIndex) {
    const options = [...new Set([mounted, ...candidates])].flatMap((candidate): StepOption[] => [
      { candidate, bendIndex: firstIndex, gaugeSide: "start" },
      { candidate, bendIndex: lastIndex, gaugeSide: "end" },
      { candidate, bendIndex: firstIndex, gaugeSide: "end" },
      { candidate, bendIndex: lastIndex, gaugeSide: "start" },
    ]);
    const option = selectOption(sequence, steps, options);
    mounted = option.candidate;
    if (option.bendIndex === firstIndex) firstIndex++;
    else lastIndex--;
    steps.push(toParameters(option));
    yield toParameters(option);
  }
}
