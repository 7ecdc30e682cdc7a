import { useMemo } from "react";

import {
  createPlanInput,
  createPlannedPart,
  type PlannedPart,
} from "../../../common/steps/plannedPart";
import { useOpenPart } from "../../../context/part/OpenPartProvider";
import { getProgramSignature, type Run } from "./run";

export type ProgramUpdate = { sequenceId: string; planned: PlannedPart; signature: string };

/** The part's current program for the run's blank, when it differs from the one being run. */
export function useProgramUpdate(run: Run, running: PlannedPart): ProgramUpdate | undefined {
  const { sizedPart, sequences, activeSequence, machines, testBends } = useOpenPart();
  const sequence = sequences.find(({ id }) => id === run.sequenceId) ?? activeSequence;
  const machine = machines.find(({ id }) => id === sequence?.machineId);
  const blankLengthMm = running.input.part.blankLengthMm ?? running.plan.flatLengthMm;

  const current = useMemo(() => {
    if (!sizedPart?.isProfileValid || !sequence || !machine) return undefined;
    const input = createPlanInput(
      { ...sizedPart, part: { ...sizedPart.part, blankLengthMm } },
      machine,
      testBends,
    );
    const planned = createPlannedPart(input, sequence.steps);
    return { sequenceId: sequence.id, planned, signature: getProgramSignature(planned) };
  }, [sizedPart, sequence, machine, testBends, blankLengthMm]);

  const knownSignatures = [getProgramSignature(running), run.declinedSignature];
  return current && !knownSignatures.includes(current.signature) ? current : undefined;
}
