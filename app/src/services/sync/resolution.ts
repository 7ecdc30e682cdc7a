import { findPartKey, isLive } from "../api/recordRules";
import type { AnyRecord, RecordKey } from "../api/records";
import { deleteDraft, findDraft } from "../database/drafts";
import { deleteRecordMutations, listRecordMutations, updateMutation } from "../database/mutations";
import { addOwnVersions } from "../database/ownVersions";
import { findRecord, findServerCopy, listPartSequences } from "../database/records";
import type { Transaction } from "../database/types";
import { copyPart, type CopyDependencies } from "./copyPart";
import { deleteSequenceMutations } from "./enqueue";
import { isFrozen } from "./queueOrder";

/** `copiedPartId` is present when the part was deleted on the server and was saved as a copy. */
export type Resolution = { copiedPartId?: string };

/** Overwrites only `serverRecord`, which the user has seen. A later version conflicts again. */
export async function keepLocalRecord(
  transaction: Transaction,
  conflict: RecordKey & { serverRecord?: AnyRecord },
  dependencies: CopyDependencies,
): Promise<Resolution> {
  const mutation = (await listRecordMutations(transaction, conflict)).at(0);
  if (mutation?.status !== "conflict") return {};
  const partKey = findPartKey(mutation.collection, mutation.record);
  const serverPart = partKey && (await findServerCopy(transaction, partKey));
  if (serverPart && !isLive(serverPart) && isLive(mutation.record)) {
    return { copiedPartId: await copyDeletedPart(transaction, serverPart, dependencies) };
  }
  const version = conflict.serverRecord?.version ?? 0;
  // An editor that is still open on the old version must not raise the same conflict again.
  await addOwnVersions(transaction, conflict, Math.min(mutation.record.version, version), version);
  await updateMutation(transaction, mutation, {
    record: { ...mutation.record, version },
    status: "waiting",
    serverErrorCount: 0,
  });
  return {};
}

async function copyDeletedPart(
  transaction: Transaction,
  { id, deletedAt }: AnyRecord,
  dependencies: CopyDependencies,
): Promise<string> {
  const sequences = await listPartSequences(transaction, id);
  const original = {
    part: await findRecord(transaction, "parts", id),
    draft: await findDraft(transaction, id),
    // The sequences that were deleted with the part have its `deletedAt`.
    sequences: sequences.filter((sequence) => isLive(sequence) || sequence.deletedAt === deletedAt),
  };
  await deletePartEdits(transaction, id);
  return copyPart(transaction, original, dependencies);
}

/** Drops a held edit. A waiting one stays, since the server may have applied it. */
export async function discardEdits(transaction: Transaction, key: RecordKey): Promise<void> {
  const mutation = (await listRecordMutations(transaction, key)).at(0);
  if (!mutation || mutation.status === "waiting") return;
  if (key.collection === "parts") await deletePartEdits(transaction, key.id);
  else await deleteRecordMutations(transaction, key);
}

async function deletePartEdits(transaction: Transaction, partId: string): Promise<void> {
  await deleteRecordMutations(transaction, { collection: "parts", id: partId });
  await deleteDraft(transaction, partId);
  const serverPart = await findRecord(transaction, "parts", partId);
  if (!serverPart || !isLive(serverPart)) await deleteSequenceMutations(transaction, partId);
  else await holdSequenceMutations(transaction, partId);
}

/** Their edits were made for the part that has just been discarded, so the user decides on them. */
async function holdSequenceMutations(transaction: Transaction, partId: string): Promise<void> {
  for (const { id } of await listPartSequences(transaction, partId)) {
    const mutation = (await listRecordMutations(transaction, { collection: "sequences", id })).at(
      0,
    );
    if (mutation?.status === "waiting" && !isFrozen(mutation) && isLive(mutation.record)) {
      await updateMutation(transaction, mutation, { status: "conflict" });
    }
  }
}

/** Keeps the idempotency key, since a write that was answered with 500 may have been applied. */
export async function retryRefusal(transaction: Transaction, key: RecordKey): Promise<void> {
  const mutation = (await listRecordMutations(transaction, key)).at(0);
  if (mutation?.status !== "refused") return;
  await updateMutation(transaction, mutation, {
    status: "waiting",
    refusal: null,
    serverErrorCount: 0,
  });
}
