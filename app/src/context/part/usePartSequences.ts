import { startTransition, useCallback, useOptimistic } from "react";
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
};

function moveToFront(sequences: PartSequence[], sequence: PartSequence): PartSequence[] {
  return [sequence, ...sequences.filter(({ id }) => id !== sequence.id)];
}

export function usePartSequences(partId: string, storedSequences: PartSequence[]): PartSequences {
  const shop = useShop();
  const { clock } = useServices();
  const showError = useErrorSnackbar();
  const { refetch } = useSequences(partId);
  const [sequences, showSequence] = useOptimistic(storedSequences, moveToFront);

  const saveSequence = useCallback(
    (sequence: PartSequence): void => {
      const record = { ...sequence, savedAt: clock.getCurrentTime().toISOString() };
      startTransition(async () => {
        showSequence(record);
        await shop.records.save("sequences", record).catch(showError);
        await refetch();
      });
    },
    [shop, clock, showError, showSequence, refetch],
  );

  return { sequences, activeSequence: sequences.at(0), saveSequence };
}
