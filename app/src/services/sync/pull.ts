import type { SendRequest } from "../api/httpClient";
import { fetchChanges } from "../api/recordRequests";
import { COLLECTIONS } from "../api/recordRules";
import type { Changes } from "../api/records";
import { getErrorCode } from "../api/ServiceError";
import { listConflicts } from "../database/mutations";
import { storeServerCopies } from "../database/records";
import type { RunTransaction } from "../database/scopedDatabase";
import { getPullProgress, restartLoad, setPullProgress } from "../database/scopes";
import type { Transaction } from "../database/types";
import { settleIfEqual } from "./outcomes";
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

async function applyChanges(
  transaction: Transaction,
  changes: Changes,
  wasLoaded: boolean,
): Promise<void> {
  const { cursor, hasMore } = changes;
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
