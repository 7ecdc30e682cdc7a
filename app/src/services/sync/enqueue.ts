import { hasSameContent, isLive, omitServerFields } from "../api/recordRules";
import type { AnyRecord, Collection, RecordInput, RecordKey } from "../api/records";
import {
  appendMutation,
  deleteMutation,
  deleteRecordMutations,
  listRecordMutations,
  updateMutation,
  type Mutation,
} from "../database/mutations";
import { advanceBaseVersion } from "../database/ownVersions";
import { findRecord, listPartSequences } from "../database/records";
import type { Transaction } from "../database/types";
import type { Clock } from "../dependencies";
import { settleIfEqual } from "./outcomes";
import { isFrozen } from "./queueOrder";

const OWNED_COLLECTIONS: Collection[] = ["parts", "testBends"];
/** Other records can refer to a tombstone of these, so the server needs it even if it is new. */
const REFERENCED_COLLECTIONS: Collection[] = ["materials", "machines", "tools"];

/** Does nothing when `input` equals the visible record. */
export async function enqueueSave<Name extends Collection>(
  transaction: Transaction,
  collection: Name,
  input: RecordInput<Name>,
  clock: Clock,
): Promise<void> {
  const { shopId, userId } = transaction.scope;
  const current: AnyRecord | undefined = await findRecord(transaction, collection, input.id);
  const ownerId = current && "ownerId" in current ? current.ownerId : userId;
  // The round trip drops undefined fields, which a stored record never has.
  const record = JSON.parse(
    JSON.stringify({
      ...omitServerFields(input),
      version: input.version ?? 0,
      shopId,
      ownerId: OWNED_COLLECTIONS.includes(collection) ? ownerId : undefined,
      updatedAt: clock.getCurrentTime().toISOString(),
    }),
  ) as AnyRecord;
  if (!hasSameContent(record, current)) await enqueueMutation(transaction, collection, record);
}

export async function enqueueDelete(
  transaction: Transaction,
  { collection, id }: RecordKey,
  clock: Clock,
): Promise<void> {
  const current = await findRecord(transaction, collection, id);
  if (!current || !isLive(current)) return;
  const deletedAt = clock.getCurrentTime().toISOString();
  await enqueueMutation(transaction, collection, { ...current, updatedAt: deletedAt, deletedAt });
  if (collection === "parts") await deleteSequenceMutations(transaction, id);
}

export async function deleteSequenceMutations(
  transaction: Transaction,
  partId: string,
): Promise<void> {
  for (const { id } of await listPartSequences(transaction, partId)) {
    await deleteRecordMutations(transaction, { collection: "sequences", id });
  }
}

/** Merges `edit` into the record's last mutation, or appends it when that one must be sent as is. */
async function enqueueMutation(
  transaction: Transaction,
  collection: Collection,
  edit: AnyRecord,
): Promise<void> {
  const key = { collection, id: edit.id };
  const queued = await listRecordMutations(transaction, key);
  const lastMutation = queued.at(-1);
  const editVersion = await advanceBaseVersion(transaction, key, edit.version);
  // The older base wins, so that no change that either edit has not seen is overwritten.
  const record = {
    ...edit,
    version: Math.min(editVersion, lastMutation?.record.version ?? Infinity),
  };
  const deletesUnsentRecord = queued.length === 1 && isCreate(queued[0]) && !isLive(record);

  if (
    !lastMutation ||
    isFrozen(lastMutation) ||
    (deletesUnsentRecord && REFERENCED_COLLECTIONS.includes(collection))
  ) {
    return appendMutation(transaction, collection, record);
  }
  if (lastMutation.status === "conflict") {
    await updateMutation(transaction, lastMutation, { record });
    await settleIfEqual(transaction, { ...lastMutation, record });
    return;
  }
  if (deletesUnsentRecord) return deleteMutation(transaction, lastMutation);
  return updateMutation(transaction, lastMutation, {
    record,
    status: "waiting",
    idempotencyKey: null,
    refusal: null,
    serverErrorCount: 0,
  });
}

function isCreate({ status, record }: Mutation): boolean {
  return status === "waiting" && record.version === 0 && isLive(record);
}
