import type { StoreApi } from "zustand/vanilla";

import type { RecordKey } from "../api/records";
import type { ScopedDatabase } from "../database/scopedDatabase";
import type { CopyDependencies } from "../sync/copyPart";
import { listQueueEntries, type QueueEntry } from "../sync/queueEntries";
import { discardEdits, keepLocalRecord, retryRefusal, type Resolution } from "../sync/resolution";
import type { SyncEngine, SyncState } from "../sync/syncEngine";

export type SyncService = {
  store: StoreApi<SyncState>;
  /** Resolves when a whole cycle has run. A failure shows in `store` and does not reject. */
  syncNow(): Promise<void>;
  /** Returns one entry for each record with an unsent edit, in queue order. */
  listQueue(): Promise<QueueEntry[]>;
  /** Resolves a conflict by overwriting `entry.serverRecord`, or by copying a deleted part. */
  keepMine(entry: QueueEntry): Promise<Resolution>;
  /** Resolves a conflict by dropping the local edit. */
  takeServer(key: RecordKey): Promise<void>;
  /** Sends a refused edit again. */
  retry(key: RecordKey): Promise<void>;
  /** Drops a refused edit. */
  discard(key: RecordKey): Promise<void>;
};

export function createSyncService(
  { read, write }: ScopedDatabase,
  { store, syncNow }: SyncEngine,
  dependencies: CopyDependencies,
): SyncService {
  function discard(key: RecordKey): Promise<void> {
    return write((transaction) => discardEdits(transaction, key));
  }

  return {
    store,
    syncNow,
    listQueue: () => read(listQueueEntries),
    keepMine: (entry) => write((transaction) => keepLocalRecord(transaction, entry, dependencies)),
    takeServer: discard,
    retry: (key) => write((transaction) => retryRefusal(transaction, key)),
    discard,
  };
}
