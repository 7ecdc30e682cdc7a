import { and, eq } from "drizzle-orm";

import { matchAny } from "./conditions";
import { drafts } from "./schema";
import { markChanged } from "./transaction";
import type { Draft, Transaction } from "./types";

export async function listDrafts({ orm, scope }: Transaction, partIds: string[]): Promise<Draft[]> {
  const rows = await orm
    .select({ draft: drafts.draft })
    .from(drafts)
    .where(and(eq(drafts.scopeId, scope.id), matchAny(drafts.partId, partIds)));
  return rows.map((row) => row.draft);
}

export async function findDraft(
  transaction: Transaction,
  partId: string,
): Promise<Draft | undefined> {
  return (await listDrafts(transaction, [partId])).at(0);
}

export async function storeDraft(transaction: Transaction, draft: Draft): Promise<void> {
  const { orm, scope } = transaction;
  markChanged(transaction, { collection: "parts", id: draft.id });
  await orm
    .insert(drafts)
    .values({ scopeId: scope.id, partId: draft.id, draft })
    .onConflictDoUpdate({ target: [drafts.scopeId, drafts.partId], set: { draft } });
}

export async function deleteDraft(transaction: Transaction, partId: string): Promise<void> {
  const { orm, scope } = transaction;
  markChanged(transaction, { collection: "parts", id: partId });
  await orm.delete(drafts).where(and(eq(drafts.scopeId, scope.id), eq(drafts.partId, partId)));
}
