import { isLive, listReferences } from "../api/recordRules";
import type { RecordKey } from "../api/records";
import type { Mutation } from "../database/mutations";

/** Returns a record's mutations in queue order. */
type ListQueued = (key: RecordKey) => Promise<Mutation[]> | Mutation[];

/** The server may have applied a frozen mutation, so it is repeated unchanged until it answers. */
export function isFrozen(mutation: Mutation): boolean {
  return mutation.status === "waiting" && mutation.idempotencyKey !== null;
}

/** Returns the first mutation that must succeed for the queued record `key` to be written. */
export async function findPrerequisite(key: RecordKey, listQueued: ListQueued): Promise<Mutation> {
  const [first] = await listQueued(key);
  if (first.status !== "waiting" || isFrozen(first) || !isLive(first.record)) return first;
  for (const reference of listReferences(first.record)) {
    if ((await listQueued(reference)).length > 0) return findPrerequisite(reference, listQueued);
  }
  return first;
}
