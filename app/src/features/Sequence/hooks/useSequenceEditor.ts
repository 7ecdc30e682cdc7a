import {
  carryOverCorrections,
  doStepsCoverBends,
  evaluateSequence,
  toStepParameters,
  type StepParameters,
} from "@bendline/bending";
import { useTranslation } from "react-i18next";

import { useSnackbar } from "../../../common/components/SnackbarProvider";
import { createPlanInput, type ShopPlanInput } from "../../../common/steps/plannedPart";
import { useOpenPart } from "../../../context/part/OpenPartProvider";
import type { UndoEntry } from "../../../context/part/sequenceEdits";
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
  setInsideRadius(radiusMm: number): void;
  undoEdit(): void;
  /** Makes the edited sequence a new variant, and takes the edits back from the original. */
  saveAsVariant(name: string): void;
};

function getSequenceKey(
  { id, machineId, steps }: PartSequence,
  radiusOverrideMm: number | null,
): string {
  return JSON.stringify([id, machineId, radiusOverrideMm, steps.map(toStepParameters)]);
}

/** Every edit is saved at once in the active sequence, or in a new one when the part has none. */
export function useSequenceEditor(input: ShopPlanInput): SequenceEditor {
  const { t } = useTranslation();
  const { localState } = useShop();
  const { generateId } = useServices();
  const showError = useErrorSnackbar();
  const showSnackbar = useSnackbar();
  const openPart = useOpenPart();
  const { partId, activeSequence, sequenceEdits, updateSequenceEdits } = openPart;
  const { insideRadiusOverrideMm } = openPart.content;
  // Undo must not erase a change that was made elsewhere since the last edit here.
  const isHistoryCurrent =
    activeSequence &&
    getSequenceKey(activeSequence, insideRadiusOverrideMm) === sequenceEdits.savedKey;
  const undoEntries = isHistoryCurrent ? sequenceEdits.undoEntries : [];

  function saveWithHistory(
    sequence: PartSequence,
    entries: UndoEntry[],
    radiusMm: number | null = insideRadiusOverrideMm,
  ): void {
    updateSequenceEdits({ undoEntries: entries, savedKey: getSequenceKey(sequence, radiusMm) });
    openPart.saveSequence(sequence);
    if (radiusMm === insideRadiusOverrideMm) return;
    openPart.editContent(() => ({ insideRadiusOverrideMm: radiusMm }));
    openPart.commitContent();
  }

  function saveEdit(machine: Machine, steps: readonly StepParameters[]): void {
    const sequence = activeSequence ?? {
      id: generateId(),
      partId,
      name: t("sequence.defaultName"),
    };
    const plan = evaluateSequence(createPlanInput(input, machine, openPart.testBends), steps);
    const isUndoable = activeSequence && doStepsCoverBends(input.part, activeSequence.steps);
    saveWithHistory(
      { ...sequence, machineId: machine.id, ...toStoredSteps(plan) },
      isUndoable ? [...undoEntries, { sequence: activeSequence }] : [],
    );
  }

  function setMachine(machine: Machine): void {
    if (!activeSequence || machine.id === activeSequence.machineId) return;
    // A backgauge correction was measured on the previous machine.
    saveEdit(machine, carryOverCorrections([], activeSequence.steps));
    localState.set(LAST_MACHINE_KEY, machine.id).catch(showError);
  }

  function setInsideRadius(radiusMm: number): void {
    if (!activeSequence) return;
    const plan = evaluateSequence(
      { ...input, part: { ...input.part, insideRadiusOverrideMm: radiusMm } },
      activeSequence.steps,
    );
    saveWithHistory(
      { ...activeSequence, ...toStoredSteps(plan) },
      [...undoEntries, { sequence: activeSequence, insideRadiusOverrideMm }],
      radiusMm,
    );
  }

  function undoEdit(): void {
    const entry = undoEntries.at(-1);
    if (!entry || !activeSequence) return;
    saveWithHistory(
      restoreSteps(activeSequence, entry),
      undoEntries.slice(0, -1),
      entry.insideRadiusOverrideMm,
    );
  }

  function saveAsVariant(name: string): void {
    if (!activeSequence) return;
    saveWithHistory({ ...activeSequence, id: generateId(), version: undefined, name }, []);
    if (undoEntries.length === 0) return;
    openPart.saveVariant(restoreSteps(activeSequence, undoEntries[0]));
    showSnackbar(t("sequence.variants.saved", { name, originalName: activeSequence.name }));
  }

  return {
    canUndo: undoEntries.length > 0,
    setSteps: (steps) => saveEdit(input.machine, steps),
    setMachine,
    setInsideRadius,
    undoEdit,
    saveAsVariant,
  };
}

function restoreSteps(sequence: PartSequence, entry: UndoEntry): PartSequence {
  const { machineId, steps, hasCollision } = entry.sequence;
  return { ...sequence, machineId, steps, hasCollision };
}
