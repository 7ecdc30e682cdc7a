// A full load compares the cache with the server, which may have been restored from a backup.
// Whatever the server has lost becomes a conflict, so that the user can send it again.
import { hasSameContent } from "../api/recordRules";
import type { AnyRecord, Collection, RecordKey } from "../api/records";
import { appendMutation, deleteRecordMutations } from "../database/mutations";
import { deleteOwnVersions, pruneOwnVersions } from "../database/ownVersions";
import { clearServerCopy, findRecord, listStaleRows, matchAnyKey } from "../database/records";
import type { Transaction } from "../database/types";

/** Call it before `loadedRecords` replace the cached copies. */
export async function offerRevertedRecords(
  transaction: Transaction,
  collection: Collection,
  loadedRecords: AnyRecord[],
): Promise<void> {
  const loadedById = new Map(loadedRecords.map((record) => [record.id, record]));
  const keys = loadedRecords.map(({ id }) => ({ collection, id }));
  for (const row of await listStaleRows(transaction, matchAnyKey(keys))) {
    const loaded = loadedById.get(row.id);
    if (row.serverCopy && loaded && isReverted(row.serverCopy, loaded))
      await offerRecord(transaction, row);
  }
}

/** Call it after the last page of a full load. */
export async function offerMissingRecords(transaction: Transaction): Promise<void> {
  for (const row of await listStaleRows(transaction)) {
    await offerRecord(transaction, row);
    await clearServerCopy(transaction, row);
  }
  await pruneOwnVersions(transaction);
}

function isReverted(cached: AnyRecord, loaded: AnyRecord): boolean {
  if (loaded.version === cached.version) return !hasSameContent(cached, loaded);
  return loaded.version < cached.version;
}

async function offerRecord(transaction: Transaction, key: RecordKey): Promise<void> {
  const record = await findRecord(transaction, key.collection, key.id);
  await deleteOwnVersions(transaction, key);
  await deleteRecordMutations(transaction, key);
  if (record) await appendMutation(transaction, key.collection, record, "conflict");
}
