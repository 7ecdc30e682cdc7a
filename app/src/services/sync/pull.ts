import type { SendRequest } from "../api/httpClient";
import { fetchChanges } from "../api/recordRequests";
import { COLLECTIONS, isLive } from "../api/recordRules";
import type { Changes, Sequence } from "../api/records";
import { getErrorCode } from "../api/ServiceError";
import { listConflicts, listMutations, updateMutation } from "../database/mutations";
import { findServerCopy, storeServerCopies } from "../database/records";
import type { RunTransaction } from "../database/scopedDatabase";
import { getPullProgress, restartLoad, setPullProgress } from "../database/scopes";
import type { Transaction } from "../database/types";
import { settleIfEqual } from "./outcomes";
import { isFrozen } from "./queueOrder";
import { offerMissingRecords, offerRevertedRecords } from "./restoreRecovery";

/** Stores every change after the cursor. Each page commits with its cursor, so a pull resumes. */
export async function pullChanges(write: RunTransaction, send: SendRequest): Promise<void> {
  for (;;) {
    const { cursor, isLoaded } = await write(getPullProgress);
    try {
      const changes = await fetchChanges(send, cursor);
      if (isLoaded && changes.cursor === cursor) return;
      await write((transaction) => applyChanges(transaction, changes, isLoaded));
      if (!changes.hasMore) return;
    } catch (error) {
      if (getErrorCode(error) !== "cursor_expired" || cursor === null) throw error;
      await write(restartLoad);
    }
  }
}

/** A part's version does not cover its sequences, so its delete would erase their new edits unseen. */
async function holdOutdatedPartDeletes(
  transaction: Transaction,
  sequences: Sequence[],
): Promise<void> {
  if (sequences.length === 0) return;
  for (const mutation of await listMutations(transaction)) {
    if (mutation.status !== "waiting" || isFrozen(mutation) || isLive(mutation.record)) continue;
    for (const { id, version } of sequences.filter(
      (sequence) => sequence.partId === mutation.id && isLive(sequence),
    )) {
      const knownCopy = await findServerCopy(transaction, { collection: "sequences", id });
      if (version > (knownCopy?.version ?? 0))
        await updateMutation(transaction, mutation, { status: "conflict" });
    }
  }
}

async function applyChanges(
  transaction: Transaction,
  changes: Changes,
  wasLoaded: boolean,
): Promise<void> {
  const { cursor, hasMore } = changes;
  if (wasLoaded) await holdOutdatedPartDeletes(transaction, changes.sequences);
  for (const collection of COLLECTIONS.filter((name) => changes[name].length > 0)) {
    if (!wasLoaded) await offerRevertedRecords(transaction, collection, changes[collection]);
    await storeServerCopies(transaction, collection, changes[collection]);
  }
  await setPullProgress(transaction, { cursor, isLoaded: wasLoaded || !hasMore });
  if (hasMore) return;
  if (!wasLoaded) await offerMissingRecords(transaction);
  for (const conflict of await listConflicts(transaction))
    await settleIfEqual(transaction, conflict);
}
