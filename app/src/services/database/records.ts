import { and, eq, sql, type SQL } from "drizzle-orm";

import type { AnyRecord, Collection, RecordKey, RecordOf, Sequence } from "../api/records";
import { matchAny, matchCollection, matchKey } from "./conditions";
import { records } from "./schema";
import { markChanged } from "./transaction";
import type { Transaction } from "./types";

type RecordRow = typeof records.$inferSelect;

const mutationsOfRow = sql.raw(`from mutations where mutations.scope_id = records.scope_id
  and mutations.collection = records.collection and mutations.record_id = records.id`);

export const hasMutation = sql`exists (select 1 ${mutationsOfRow})`;

/** What the user sees of a row: the last unsent edit, or else the server's copy. */
export const visibleRecord = sql`coalesce(
  (select record ${mutationsOfRow} order by position desc limit 1), records.server_copy)`.mapWith(
  records.serverCopy,
);

/** Returns the visible records that match `condition`, tombstones included. */
export async function listRecords<Name extends Collection>(
  { orm, scope }: Transaction,
  collection: Name,
  condition?: SQL,
): Promise<RecordOf<Name>[]> {
  const rows = await orm
    .select({ record: visibleRecord })
    .from(records)
    .where(and(matchCollection(records, scope, collection), condition));
  return rows.map((row) => row.record as RecordOf<Name>);
}

export function listRecordsById<Name extends Collection>(
  transaction: Transaction,
  collection: Name,
  ids: string[],
): Promise<RecordOf<Name>[]> {
  return listRecords(transaction, collection, matchAny(records.id, ids));
}

export async function findRecord<Name extends Collection>(
  transaction: Transaction,
  collection: Name,
  id: string,
): Promise<RecordOf<Name> | undefined> {
  return (await listRecords(transaction, collection, eq(records.id, id))).at(0);
}

export function listPartSequences(transaction: Transaction, partId: string): Promise<Sequence[]> {
  return listRecords(transaction, "sequences", eq(records.partId, partId));
}

export async function findServerCopy(
  { orm, scope }: Transaction,
  key: RecordKey,
): Promise<AnyRecord | undefined> {
  const row = await orm
    .select({ serverCopy: records.serverCopy })
    .from(records)
    .where(matchKey(records, scope, key))
    .get();
  return row?.serverCopy ?? undefined;
}

export function listRows({ orm, scope }: Transaction, condition?: SQL): Promise<RecordRow[]> {
  return orm
    .select()
    .from(records)
    .where(and(eq(records.scopeId, scope.id), condition));
}

/** Returns the rows that the running full load has not confirmed and that match `condition`. */
export function listStaleRows(transaction: Transaction, condition?: SQL): Promise<RecordRow[]> {
  return listRows(transaction, and(eq(records.isStale, true), condition));
}

/** Selects the rows of any number of `keys` with one parameter. */
export function matchAnyKey(keys: RecordKey[]): SQL {
  const pairs = JSON.stringify(keys.map(({ collection, id }) => [collection, id]));
  return sql`(${records.collection}, ${records.id}) in (select value ->> 0, value ->> 1 from json_each(${pairs}))`;
}

function createRow(
  scopeId: number,
  collection: Collection,
  record: AnyRecord,
): typeof records.$inferInsert {
  return { scopeId, collection, id: record.id, partId: "partId" in record ? record.partId : null };
}

/** Stores `serverCopies`, except where a later version is cached, as after a replayed write. */
export async function storeServerCopies(
  transaction: Transaction,
  collection: Collection,
  serverCopies: AnyRecord[],
): Promise<void> {
  const { orm, scope } = transaction;
  for (const { id } of serverCopies) markChanged(transaction, { collection, id });
  await orm
    .insert(records)
    .values(
      serverCopies.map((serverCopy) => ({
        ...createRow(scope.id, collection, serverCopy),
        serverCopy,
      })),
    )
    .onConflictDoUpdate({
      target: [records.scopeId, records.collection, records.id],
      set: { serverCopy: sql`excluded.server_copy`, partId: sql`excluded.part_id`, isStale: false },
      setWhere: sql`is_stale
        or excluded.server_copy ->> 'version' > coalesce(server_copy ->> 'version', 0)`,
    });
}

/** Adds the row that makes a queued `record` visible, unless it has one. */
export async function ensureRow(
  { orm, scope }: Transaction,
  collection: Collection,
  record: AnyRecord,
): Promise<void> {
  await orm
    .insert(records)
    .values(createRow(scope.id, collection, record))
    .onConflictDoNothing();
}

/** Records that the server does not have the record. */
export async function clearServerCopy(transaction: Transaction, key: RecordKey): Promise<void> {
  const { orm, scope } = transaction;
  markChanged(transaction, key);
  await orm
    .update(records)
    .set({ serverCopy: null, isStale: false })
    .where(matchKey(records, scope, key));
}
