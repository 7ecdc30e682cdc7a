import { and, eq, gt, isNull, not, type SQL } from "drizzle-orm";

import type { AnyRecord, Collection, RecordKey } from "../api/records";
import { matchKey } from "./conditions";
import { ensureRow, hasMutation } from "./records";
import { mutations, records } from "./schema";
import { markChanged } from "./transaction";
import type { MutationStatus, Transaction } from "./types";

export type Mutation = typeof mutations.$inferSelect;

/** Returns the mutations that match `condition`, in queue order. */
export function listMutations({ orm, scope }: Transaction, condition?: SQL): Promise<Mutation[]> {
  return orm
    .select()
    .from(mutations)
    .where(and(eq(mutations.scopeId, scope.id), condition))
    .orderBy(mutations.position);
}

export function listRecordMutations(transaction: Transaction, key: RecordKey): Promise<Mutation[]> {
  return listMutations(transaction, matchKey(mutations, transaction.scope, key));
}

export function listConflicts(transaction: Transaction): Promise<Mutation[]> {
  return listMutations(transaction, eq(mutations.status, "conflict"));
}

export function findNextWaitingMutation(
  { orm, scope }: Transaction,
  afterPosition: number,
): Promise<Mutation | undefined> {
  return orm
    .select()
    .from(mutations)
    .where(
      and(
        eq(mutations.scopeId, scope.id),
        eq(mutations.status, "waiting"),
        gt(mutations.position, afterPosition),
      ),
    )
    .orderBy(mutations.position)
    .limit(1)
    .get();
}

function markQueueChanged(transaction: Transaction, key: RecordKey): void {
  transaction.changedTopics.add("queue");
  markChanged(transaction, key);
}

export async function appendMutation(
  transaction: Transaction,
  collection: Collection,
  record: AnyRecord,
  status: MutationStatus = "waiting",
): Promise<void> {
  const { orm, scope } = transaction;
  const key = { collection, id: record.id };
  markQueueChanged(transaction, key);
  await ensureRow(transaction, collection, record);
  await orm.insert(mutations).values({ scopeId: scope.id, ...key, record, status });
}

export async function updateMutation(
  transaction: Transaction,
  mutation: Mutation,
  changes: Partial<Mutation>,
): Promise<void> {
  if (changes.record || changes.status) markQueueChanged(transaction, mutation);
  await transaction.orm
    .update(mutations)
    .set(changes)
    .where(eq(mutations.position, mutation.position));
}

export function deleteMutation(transaction: Transaction, mutation: Mutation): Promise<void> {
  return deleteMutations(transaction, mutation, eq(mutations.position, mutation.position));
}

export function deleteRecordMutations(transaction: Transaction, key: RecordKey): Promise<void> {
  return deleteMutations(transaction, key, matchKey(mutations, transaction.scope, key));
}

/** Also deletes the record's row when it has neither a mutation nor a server copy left. */
async function deleteMutations(
  transaction: Transaction,
  key: RecordKey,
  condition: SQL,
): Promise<void> {
  const { orm, scope } = transaction;
  markQueueChanged(transaction, key);
  await orm.delete(mutations).where(condition);
  await orm
    .delete(records)
    .where(and(matchKey(records, scope, key), isNull(records.serverCopy), not(hasMutation)));
}
