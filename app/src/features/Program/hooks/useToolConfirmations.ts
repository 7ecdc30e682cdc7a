import { createSetupFingerprint } from "@bendline/bending";

import type { PlannedStep } from "../../../common/steps/plannedPart";
import { useErrorSnackbar } from "../../../context/useErrorText";
import { useLocalState } from "../../../context/useLocalState";
import { useShop } from "../../../context/useShop";
import type { Machine } from "../../../services/api/records";

const CONFIRMATIONS_KEY = "confirmedToolSetups";

export type ToolConfirmations = {
  /** True on a referenced machine until the operator has checked the step's tool heights on it. */
  needsConfirmation(step: PlannedStep): boolean;
  confirmTools(step: PlannedStep): void;
};

/** A confirmation lapses when a tool's geometry or the machine's reference changes. */
export function useToolConfirmations(machine: Machine): ToolConfirmations {
  const { localState } = useShop();
  const showError = useErrorSnackbar();
  const confirmedKeys = useLocalState<string[]>(CONFIRMATIONS_KEY).data ?? [];

  function getSetupKey({ punch, die }: PlannedStep): string {
    return [machine.id, punch.id, die.id, createSetupFingerprint(machine, punch, die)].join("/");
  }

  return {
    needsConfirmation: (step) =>
      machine.ramReference !== undefined && !confirmedKeys.includes(getSetupKey(step)),
    confirmTools: (step) =>
      void localState
        .set(CONFIRMATIONS_KEY, [...confirmedKeys, getSetupKey(step)])
        .catch(showError),
  };
}
