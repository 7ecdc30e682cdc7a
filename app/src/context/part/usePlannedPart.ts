import { useMemo } from "react";

import {
  createPlanInput,
  createPlannedPart,
  type PlannedPart,
  type ShopPlanInput,
} from "../../common/steps/plannedPart";
import { sortByName } from "../../common/text/names";
import { isLive } from "../../services/api/recordRules";
import type { Machine } from "../../services/api/records";
import { useLocalState } from "../useLocalState";
import { useOpenPart, type OpenPart } from "./OpenPartProvider";

/** The local state key of the machine that this user chose last. */
export const LAST_MACHINE_KEY = "lastMachineId";

/** The active sequence's machine; without a sequence, the one chosen last or else the first. */
function useMachine({ activeSequence, machines }: OpenPart): Machine | undefined {
  const { data: lastMachineId, isPending } = useLocalState<string>(LAST_MACHINE_KEY);
  if (activeSequence) return machines.find(({ id }) => id === activeSequence.machineId);
  const liveMachines = isPending ? [] : sortByName(machines.filter(isLive));
  return liveMachines.find(({ id }) => id === lastMachineId) ?? liveMachines.at(0);
}

/** `input` needs a sized part and a machine. `planned` needs a sequence too. */
export function usePlannedPart(): { input?: ShopPlanInput; planned?: PlannedPart } {
  const openPart = useOpenPart();
  const { sizedPart, material, tools, testBends, activeSequence } = openPart;
  const machine = useMachine(openPart);
  const part = sizedPart?.isProfileValid ? sizedPart.part : undefined;
  const input = useMemo(
    () =>
      part && material && machine && createPlanInput({ part, material, tools }, machine, testBends),
    [part, material, tools, machine, testBends],
  );
  const steps = activeSequence?.steps;
  const planned = useMemo(() => input && steps && createPlannedPart(input, steps), [input, steps]);
  return { input, planned };
}
