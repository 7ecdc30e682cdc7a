import { useMemo } from "react";

import {
  createPlanInput,
  createPlannedPart,
  type PlannedPart,
} from "../../../common/steps/plannedPart";
import { useOpenPart, type OpenPart } from "../../../context/part/OpenPartProvider";
import { createDepthScale } from "../depthScale";
import { getProgramSignature, type Run } from "./run";

export type ProgramUpdate = {
  planned: PlannedPart;
  signature: string;
  /** The Y reference or a tool's height changed, so the run's Y could drive the punch into the die. */
  isDepthUnsafe: boolean;
};

function hasContactReadingChanged(
  { input, steps }: PlannedPart,
  { machines, tools }: OpenPart,
): boolean {
  const reference = input.machine.ramReference;
  const currentReference = machines.find(({ id }) => id === input.machine.id)?.ramReference;
  return (
    reference !== undefined &&
    steps.some((step) => {
      const [punch, die] = [step.punch, step.die].map(
        (tool) => tools.find(({ id }) => id === tool.id) ?? tool,
      );
      return (
        createDepthScale(step, reference).toDisplayed(0) !==
        createDepthScale({ ...step, punch, die }, currentReference).toDisplayed(0)
      );
    })
  );
}

/** The part's current program for the run's machine and blank, when it differs from the run's. */
export function useProgramUpdate(run: Run, running: PlannedPart): ProgramUpdate | undefined {
  const openPart = useOpenPart();
  const { sizedPart, sequences, machines, tools, testBends } = openPart;
  const machine = machines.find(({ id }) => id === run.input.machine.id);
  const { steps } = sequences.find(({ machineId }) => machineId === machine?.id) ?? run;
  const { blankLengthMm } = run.input.part;
  const { part, material } = sizedPart?.isProfileValid ? sizedPart : run.input;

  const planned = useMemo(() => {
    if (!machine) return undefined;
    const input = createPlanInput(
      { part: { ...part, blankLengthMm }, material, tools },
      machine,
      testBends,
    );
    return createPlannedPart(input, steps);
  }, [part, material, tools, steps, machine, testBends, blankLengthMm]);
  if (!planned) return undefined;

  const signature = getProgramSignature(planned);
  const isDepthUnsafe = hasContactReadingChanged(running, openPart);
  const isKnown = [getProgramSignature(running), run.declinedSignature].includes(signature);
  return isKnown && !isDepthUnsafe ? undefined : { planned, signature, isDepthUnsafe };
}
