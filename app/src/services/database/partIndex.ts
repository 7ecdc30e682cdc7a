import { and, eq, inArray, sql, type SQL } from "drizzle-orm";

import { isLive } from "../api/recordRules";
import { matchAny } from "./conditions";
import { listDrafts } from "./drafts";
import { listRecordsById } from "./records";
import { nameSuffixes, partEntries } from "./schema";
import { listSuffixes, normalizeSearchText } from "./searchText";
import type { Transaction } from "./types";

/** Keeps an insert within SQLite's limit of 32,766 parameters. */
const BATCH_SIZE = 500;

type IndexedFields = { id: string; name: string; materialId?: string; editedAt: string };

export async function reindexChangedParts(transaction: Transaction): Promise<void> {
  const ids = [...transaction.changedPartIds];
  for (let start = 0; start < ids.length; start += BATCH_SIZE) {
    await reindexParts(transaction, ids.slice(start, start + BATCH_SIZE));
  }
}

async function reindexParts(transaction: Transaction, ids: string[]): Promise<void> {
  const fieldsById = new Map<string, IndexedFields>();
  for (const part of (await listRecordsById(transaction, "parts", ids)).filter(isLive)) {
    fieldsById.set(part.id, { ...part, editedAt: part.updatedAt });
  }
  for (const draft of await listDrafts(transaction, ids)) fieldsById.set(draft.id, draft);

  await deleteEntries(transaction, matchAny(partEntries.partId, ids));
  if (fieldsById.size > 0) await insertEntries(transaction, [...fieldsById.values()]);
}

/** Deletes the entries that have neither a record nor a draft. */
export function pruneEntries(transaction: Transaction): Promise<void> {
  const scopeId = transaction.scope.id;
  return deleteEntries(
    transaction,
    sql`${partEntries.partId} not in (
      select id from records where scope_id = ${scopeId} and collection = 'parts'
      union select part_id from drafts where scope_id = ${scopeId})`,
  );
}

async function deleteEntries({ orm, scope }: Transaction, condition: SQL): Promise<void> {
  const scopedCondition = and(eq(partEntries.scopeId, scope.id), condition);
  const entryIds = orm.select({ id: partEntries.id }).from(partEntries).where(scopedCondition);
  await orm.delete(nameSuffixes).where(inArray(nameSuffixes.entryId, entryIds));
  await orm.delete(partEntries).where(scopedCondition);
}

async function insertEntries({ orm, scope }: Transaction, parts: IndexedFields[]): Promise<void> {
  const entries = await orm
    .insert(partEntries)
    .values(
      parts.map((part) => ({
        scopeId: scope.id,
        partId: part.id,
        searchName: normalizeSearchText(part.name),
        materialId: part.materialId,
        editedAtMs: Date.parse(part.editedAt),
      })),
    )
    .returning({ id: partEntries.id, searchName: partEntries.searchName });
  const suffixesByEntryId = Object.fromEntries(
    entries.map((entry) => [entry.id, listSuffixes(entry.searchName)]),
  );
  await orm.run(sql`insert into ${nameSuffixes} (entry_id, suffix)
    select entry.key, suffix.value
    from json_each(${JSON.stringify(suffixesByEntryId)}) entry, json_each(entry.value) suffix`);
}
