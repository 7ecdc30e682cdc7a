import { useState } from "react";

import { useErrorSnackbar } from "../../../context/useErrorText";
import { useLocalState } from "../../../context/useLocalState";
import { useShop } from "../../../context/useShop";
import { getRunKey, LAST_RUN_KEY } from "../../../context/useUnfinishedRun";
import type { Run } from "./run";

type StoredRun = {
  isPending: boolean;
  /** Null when the part has no unfinished run. */
  run: Run | null;
  saveRun: (run: Run) => void;
  deleteRun: () => void;
};

export function useStoredRun(partId: string): StoredRun {
  const { localState } = useShop();
  const showError = useErrorSnackbar();
  const query = useLocalState<Run>(getRunKey(partId));
  // A tap shows its result at once, without waiting for the write.
  const [latestRun, setLatestRun] = useState<Run>();

  function saveRun(run: Run): void {
    setLatestRun(run);
    Promise.all([
      localState.set(getRunKey(partId), run),
      localState.set(LAST_RUN_KEY, partId),
    ]).catch(showError);
  }

  return {
    isPending: query.isPending,
    run: latestRun ?? query.data ?? null,
    saveRun,
    deleteRun: () => void localState.delete(getRunKey(partId)).catch(showError),
  };
}
