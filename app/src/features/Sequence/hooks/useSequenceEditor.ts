import { carryOverCorrections, evaluateSequence, type StepParameters } from "@bendline/bending";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSnackbar } from "../../../common/components/SnackbarProvider";
import { createPlanInput, type ShopPlanInput } from "../../../common/steps/plannedPart";
import { useOpenPart } from "../../../context/part/OpenPartProvider";
import { toStoredSteps, type PartSequence } from "../../../context/part/sequenceRecords";
import { LAST_MACHINE_KEY } from "../../../context/part/usePlannedPart";
import { useServices } from "../../../context/ServicesProvider";
import { useErrorSnackbar } from "../../../context/useErrorText";
import { useShop } from "../../../context/useShop";
import type { Machine } from "../../../services/api/records";

export type SequenceEditor = {
  canUndo: boolean;
  setSteps(steps: readonly StepParameters[]): void;
  setMachine(machine: Machine): void;
  undoEdit(): void;
  /** Makes the edited sequence a new variant, and takes the edits back from the original. */
  saveAsVariant(name: string): void;
};

/** Every edit is saved at once in the active sequence, or in a new one when the part has none. */
export function useSequenceEditor(input: ShopPlanInput): SequenceEditor {
  const { t } = useTranslation();
  const shop = useShop();
  const { generateId } = useServices();
  const showError = useErrorSnackbar();
  const showSnackbar = useSnackbar();
  const { partId, testBends, activeSequence, saveSequence, saveVariant } = useOpenPart();
  const [allHistory, setHistory] = useState<PartSequence[]>([]);
  const history = allHistory.filter(({ id }) => id === activeSequence?.id);

  function saveEdit(machine: Machine, steps: readonly StepParameters[]): void {
    const sequence = activeSequence ?? {
      id: generateId(),
      partId,
      name: t("sequence.defaultName"),
    };
    const plan = evaluateSequence(createPlanInput(input, machine, testBends), steps);
    if (activeSequence) setHistory([...history, activeSequence]);
    saveSequence({ ...sequence, machineId: machine.id, ...toStoredSteps(plan) });
  }

  function setMachine(machine: Machine): void {
    if (!activeSequence || machine.id === activeSequence.machineId) return;
    // A backgauge correction was measured on the previous machine.
    saveEdit(machine, carryOverCorrections([], activeSequence.steps));
    shop.localState.set(LAST_MACHINE_KEY, machine.id).catch(showError);
  }

  function undoEdit(): void {
    const previous = history.at(-1);
    if (!previous || !activeSequence) return;
    setHistory(history.slice(0, -1));
    saveSequence({ ...previous, name: activeSequence.name, version: activeSequence.version });
  }

  function saveAsVariant(name: string): void {
    if (!activeSequence) return;
    const original = history.at(0);
    setHistory([]);
    saveSequence({ ...activeSequence, id: generateId(), version: undefined, name });
    if (!original) return;
    saveVariant({ ...original, name: activeSequence.name });
    showSnackbar(t("sequence.variants.saved", { name, originalName: activeSequence.name }));
  }

  return {
    canUndo: history.length > 0,
    setSteps: (steps) => saveEdit(input.machine, steps),
    setMachine,
    undoEdit,
    saveAsVariant,
  };
}
