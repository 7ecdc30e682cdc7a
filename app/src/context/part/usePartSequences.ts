import { startTransition, useOptimistic } from "react";

import { getSavedAtMs } from "../../services/api/recordRules";
import { useServices } from "../ServicesProvider";
import { useErrorSnackbar } from "../useErrorText";
import { useSequences } from "../useRecords";
import { useShop } from "../useShop";
import type { PartSequence } from "./sequenceRecords";

export type PartSequences = {
  /** Last saved first. */
  sequences: PartSequence[];
  activeSequence?: PartSequence;
  /** Saves `sequence`, which becomes the active one in the next render. */
  saveSequence(sequence: PartSequence): void;
  /** Saves `sequence` without making it the active one. */
  saveVariant(sequence: PartSequence): void;
};

function mergeSequence(sequences: PartSequence[], sequence: PartSequence): PartSequence[] {
  return [sequence, ...sequences.filter(({ id }) => id !== sequence.id)].sort(
    (first, second) => getSavedAtMs(second) - getSavedAtMs(first),
  );
}

export function usePartSequences(partId: string, storedSequences: PartSequence[]): PartSequences {
  const shop = useShop();
  const { clock } = useServices();
  const showError = useErrorSnackbar();
  const { refetch } = useSequences(partId);
  const [sequences, showSequence] = useOptimistic(storedSequences, mergeSequence);

  function storeSequence(sequence: PartSequence, savedAtMs: number): void {
    const record = { ...sequence, savedAt: new Date(savedAtMs).toISOString() };
    startTransition(async () => {
      showSequence(record);
      await shop.records.save("sequences", record).catch(showError);
      await refetch();
    });
  }

  function saveSequence(sequence: PartSequence): void {
    // Another device's clock may be ahead of this one's.
    storeSequence(
      sequence,
      Math.max(
        clock.getCurrentTime().getTime(),
        ...sequences.map((other) => getSavedAtMs(other) + 1),
      ),
    );
  }

  function saveVariant(sequence: PartSequence): void {
    storeSequence(
      sequence,
      getSavedAtMs(sequences.find(({ id }) => id === sequence.id) ?? sequence),
    );
  }

  return { sequences, activeSequence: sequences.at(0), saveSequence, saveVariant };
}
