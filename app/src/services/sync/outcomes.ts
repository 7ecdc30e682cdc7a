import { getSavedAtMs, hasSameContent, isLive } from "../api/recordRules";
import type { AnyRecord } from "../api/records";
import type { ServiceError } from "../api/ServiceError";
import {
  deleteMutation,
  listRecordMutations,
  updateMutation,
  type Mutation,
} from "../database/mutations";
import { addOwnVersions, advanceBaseVersion } from "../database/ownVersions";
import { clearServerCopy, findServerCopy, storeServerCopies } from "../database/records";
import type { Transaction } from "../database/types";

/** Replaces `mutation` with the server's answer, and bases the record's next mutation on it. */
export async function acknowledgeMutation(
  transaction: Transaction,
  mutation: Mutation,
  answer: AnyRecord,
): Promise<void> {
  await storeServerCopies(transaction, mutation.collection, [answer]);
  await addOwnVersions(transaction, mutation, mutation.record.version, answer.version);
  await deleteMutation(transaction, mutation);
  for (const successor of await listRecordMutations(transaction, mutation)) {
    const version = await advanceBaseVersion(transaction, successor, successor.record.version);
    await updateMutation(transaction, successor, { record: { ...successor.record, version } });
  }
}

/** Holds `mutation` for the user, unless a later edit of the record supersedes it. */
export async function holdMutation(
  transaction: Transaction,
  mutation: Mutation,
  error: ServiceError,
): Promise<void> {
  const { code, field, currentRecord } = error;
  const queued = await listRecordMutations(transaction, mutation);
  // Deleting a part removes the mutations of its sequences, also one that is in flight.
  if (queued.at(0)?.position !== mutation.position) return;

  if (currentRecord) await storeServerCopies(transaction, mutation.collection, [currentRecord]);
  if (code === "not_found") await clearServerCopy(transaction, mutation);
  // An earlier attempt may have been applied, although its response was lost.
  if (await settleIfEqual(transaction, mutation)) return;
  if (queued.length > 1) return deleteMutation(transaction, mutation);
  if (!isConflict(error)) {
    return updateMutation(transaction, mutation, { status: "refused", refusal: { code, field } });
  }
  await updateMutation(transaction, mutation, { status: "conflict", idempotencyKey: null });
}

function isConflict({ code, field }: ServiceError): boolean {
  const isPartDeleted = code === "reference_not_found" && field === "partId";
  return code === "version_conflict" || code === "not_found" || isPartDeleted;
}

/** A later `savedAt` makes a sequence the active one, so it is sent again on the newer version. */
function isLaterSelection(record: AnyRecord, serverCopy: AnyRecord): boolean {
  return (
    "savedAt" in record &&
    isLive(record) &&
    record.version < serverCopy.version &&
    getSavedAtMs(record) > getSavedAtMs(serverCopy)
  );
}

/** Resolves `mutation` and returns true when the server's copy already has its content. */
export async function settleIfEqual(
  transaction: Transaction,
  mutation: Mutation,
): Promise<boolean> {
  const serverCopy = await findServerCopy(transaction, mutation);
  // Two devices never save a sequence at the same time, so `savedAt` is no difference.
  const savedAt = serverCopy && "savedAt" in serverCopy && { savedAt: serverCopy.savedAt };
  if (!hasSameContent({ ...mutation.record, ...savedAt }, serverCopy)) return false;
  if (!serverCopy) {
    await deleteMutation(transaction, mutation);
  } else if (isLaterSelection(mutation.record, serverCopy)) {
    const record = { ...mutation.record, version: serverCopy.version };
    await updateMutation(transaction, mutation, {
      record,
      status: "waiting",
      idempotencyKey: null,
    });
  } else {
    await acknowledgeMutation(transaction, mutation, serverCopy);
  }
  return true;
}
