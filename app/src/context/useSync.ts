import type { UseQueryResult } from "@tanstack/react-query";
import { useStore } from "zustand";

import { COLLECTIONS } from "../services/api/recordRules";
import type { QueueEntry } from "../services/sync/queueEntries";
import type { SyncState } from "../services/sync/syncEngine";
import { useShop, useShopQuery } from "./useShop";

/** Returns one field, since `isSyncing` and `lastSyncedAt` change with every cycle. */
export function useSyncState<Field extends keyof SyncState>(field: Field): SyncState[Field] {
  return useStore(useShop().sync.store, (state) => state[field]);
}

/** Returns the unsent edits. The actions on them are on `useShop().sync`. */
export function useQueue(): UseQueryResult<QueueEntry[]> {
  return useShopQuery(["queue"], COLLECTIONS, (shop) => shop.sync.listQueue());
}

/** False while an unsent edit is about to be sent, when a "waiting" badge would only flash. */
export function useIsSyncDelayed(): boolean {
  const hasFailed = useStore(
    useShop().sync.store,
    (state) => !state.isOnline || state.errorCode !== undefined,
  );
  const { data: queue = [] } = useQueue();
  return hasFailed || queue.some(({ isBlocked }) => isBlocked);
}
