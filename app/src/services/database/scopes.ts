import { and, eq, isNotNull, not } from "drizzle-orm";

import { pruneEntries } from "./partIndex";
import { hasMutation } from "./records";
import { localState, records, scopes } from "./schema";
import type { Orm, Scope, Transaction } from "./types";

type ScopeIdentity = { shopId: string; userId: string };
type PullProgress = { cursor: string | null; isLoaded: boolean };

export async function openScope(orm: Orm, identity: ScopeIdentity): Promise<Scope> {
  const [scope] = await orm
    .insert(scopes)
    .values(identity)
    .onConflictDoUpdate({ target: [scopes.shopId, scopes.userId], set: identity })
    .returning();
  return scope;
}

export function listUserScopes(orm: Orm, userId: string): Promise<Scope[]> {
  return orm.select().from(scopes).where(eq(scopes.userId, userId));
}

export async function getPullProgress({ orm, scope }: Transaction): Promise<PullProgress> {
  const progress = await orm.select().from(scopes).where(eq(scopes.id, scope.id)).get();
  return progress ?? { cursor: null, isLoaded: false };
}

export async function setPullProgress(
  { orm, scope }: Transaction,
  progress: PullProgress,
): Promise<void> {
  await orm.update(scopes).set(progress).where(eq(scopes.id, scope.id));
}

/** Makes the next pull a full load, which must confirm every server copy that is cached now. */
export async function restartLoad(transaction: Transaction): Promise<void> {
  await setPullProgress(transaction, { cursor: null, isLoaded: false });
  await transaction.orm
    .update(records)
    .set({ isStale: true })
    .where(and(eq(records.scopeId, transaction.scope.id), isNotNull(records.serverCopy)));
}

/** Deletes every record without an unsent edit. Drafts and the queue stay. */
export async function eraseCache(transaction: Transaction): Promise<void> {
  const { orm, scope } = transaction;
  await orm.delete(records).where(and(eq(records.scopeId, scope.id), not(hasMutation)));
  await restartLoad(transaction);
  await pruneEntries(transaction);
}

/** Like `eraseCache`, and also deletes local state and the server copies of edited records. */
export async function eraseShopData(transaction: Transaction): Promise<void> {
  const { orm, scope } = transaction;
  await eraseCache(transaction);
  await orm.update(records).set({ serverCopy: null }).where(eq(records.scopeId, scope.id));
  await orm.delete(localState).where(eq(localState.scopeId, scope.id));
}
