import { and, eq, sql } from "drizzle-orm";

import type { RecordKey } from "../api/records";
import { matchKey } from "./conditions";
import { ownVersions } from "./schema";
import type { Transaction } from "./types";

/**
 * Advances `baseVersion` over this scope's own acknowledged writes, and never over anyone else's.
 * An editor can therefore pass the version that it opened with every save.
 */
export async function advanceBaseVersion(
  { orm, scope }: Transaction,
  key: RecordKey,
  baseVersion: number,
): Promise<number> {
  const range = await orm
    .select()
    .from(ownVersions)
    .where(matchKey(ownVersions, scope, key))
    .get();
  return range && range.fromVersion <= baseVersion
    ? Math.max(baseVersion, range.toVersion)
    : baseVersion;
}

/** Extends the record's range when `fromVersion` is its end, and otherwise starts a new range. */
export async function addOwnVersions(
  { orm, scope }: Transaction,
  { collection, id }: RecordKey,
  fromVersion: number,
  toVersion: number,
): Promise<void> {
  await orm
    .insert(ownVersions)
    .values({ scopeId: scope.id, collection, id, fromVersion, toVersion })
    .onConflictDoUpdate({
      target: [ownVersions.scopeId, ownVersions.collection, ownVersions.id],
      set: {
        fromVersion: sql`iif(to_version = ${fromVersion}, from_version, ${fromVersion})`,
        toVersion,
      },
    });
}

export async function deleteOwnVersions(
  { orm, scope }: Transaction,
  key: RecordKey,
): Promise<void> {
  await orm.delete(ownVersions).where(matchKey(ownVersions, scope, key));
}

/** Deletes the ranges that end after the server's version, which only a restore can cause. */
export async function pruneOwnVersions({ orm, scope }: Transaction): Promise<void> {
  const isAheadOfServer = sql`to_version > coalesce((
    select server_copy ->> 'version' from records where records.scope_id = own_versions.scope_id
      and records.collection = own_versions.collection and records.id = own_versions.record_id), 0)`;
  await orm.delete(ownVersions).where(and(eq(ownVersions.scopeId, scope.id), isAheadOfServer));
}
