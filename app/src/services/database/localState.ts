import { and, eq, type SQL } from "drizzle-orm";

import { localState } from "./schema";
import type { Transaction } from "./types";

function matchStateKey({ scope }: Transaction, key: string): SQL | undefined {
  return and(eq(localState.scopeId, scope.id), eq(localState.key, key));
}

export async function findLocalState<Value>(
  transaction: Transaction,
  key: string,
): Promise<Value | null> {
  const row = await transaction.orm
    .select()
    .from(localState)
    .where(matchStateKey(transaction, key))
    .get();
  return (row?.value ?? null) as Value | null;
}

export async function storeLocalState(
  transaction: Transaction,
  key: string,
  value: unknown,
): Promise<void> {
  transaction.changedTopics.add("localState");
  await transaction.orm
    .insert(localState)
    .values({ scopeId: transaction.scope.id, key, value })
    .onConflictDoUpdate({ target: [localState.scopeId, localState.key], set: { value } });
}

export async function deleteLocalState(transaction: Transaction, key: string): Promise<void> {
  transaction.changedTopics.add("localState");
  await transaction.orm.delete(localState).where(matchStateKey(transaction, key));
}
