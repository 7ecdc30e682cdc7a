import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from "drizzle-orm/sqlite-core";

import type { AnyRecord, Collection } from "../api/records";
import type { Draft, MutationStatus, Refusal } from "./types";

/** Device-wide values: server address, session and preferences. */
export const settings = sqliteTable("settings", {
  key: text("key").primaryKey(),
  value: text("value", { mode: "json" }).notNull(),
});

/**
 * One row per shop and user. Every table below is partitioned by it. The two UUIDs also identify
 * the server, whose address can change while edits are queued.
 */
export const scopes = sqliteTable(
  "scopes",
  {
    id: integer("id").primaryKey({ autoIncrement: true }),
    shopId: text("shop_id").notNull(),
    userId: text("user_id").notNull(),
    cursor: text("cursor"),
    /** False until a pull that started without a cursor has reached its last page. */
    isLoaded: integer("is_loaded", { mode: "boolean" }).notNull().default(false),
  },
  (table) => [uniqueIndex("scopes_identity").on(table.shopId, table.userId)],
);

/** One row per known record. `serverCopy` is null while the record exists only in `mutations`. */
export const records = sqliteTable(
  "records",
  {
    scopeId: integer("scope_id").notNull(),
    collection: text("collection").$type<Collection>().notNull(),
    id: text("id").notNull(),
    /** The part that a sequence belongs to; null in the other collections. */
    partId: text("part_id"),
    serverCopy: text("server_copy", { mode: "json" }).$type<AnyRecord>(),
    /** True until the running full load has confirmed that the server still has the record. */
    isStale: integer("is_stale", { mode: "boolean" }).notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.scopeId, table.collection, table.id] }),
    index("records_part").on(table.scopeId, table.collection, table.partId),
  ],
);

/** The write queue. `record.version` is the base version; `record.deletedAt` marks a delete. */
export const mutations = sqliteTable(
  "mutations",
  {
    position: integer("position").primaryKey({ autoIncrement: true }),
    scopeId: integer("scope_id").notNull(),
    collection: text("collection").$type<Collection>().notNull(),
    id: text("record_id").notNull(),
    record: text("record", { mode: "json" }).$type<AnyRecord>().notNull(),
    /** Assigned before the first attempt. A mutation that has one is frozen. */
    idempotencyKey: text("idempotency_key"),
    status: text("status").$type<MutationStatus>().notNull().default("waiting"),
    refusal: text("refusal", { mode: "json" }).$type<Refusal>(),
    serverErrorCount: integer("server_error_count").notNull().default(0),
  },
  (table) => [
    index("mutations_record").on(table.scopeId, table.collection, table.id),
    index("mutations_status").on(table.scopeId, table.status),
  ],
);

/** Every version of the record after `fromVersion`, up to `toVersion`, was written by this scope. */
export const ownVersions = sqliteTable(
  "own_versions",
  {
    scopeId: integer("scope_id").notNull(),
    collection: text("collection").$type<Collection>().notNull(),
    id: text("record_id").notNull(),
    fromVersion: integer("from_version").notNull(),
    toVersion: integer("to_version").notNull(),
  },
  (table) => [primaryKey({ columns: [table.scopeId, table.collection, table.id] })],
);

export const drafts = sqliteTable(
  "drafts",
  {
    scopeId: integer("scope_id").notNull(),
    partId: text("part_id").notNull(),
    draft: text("draft", { mode: "json" }).$type<Draft>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.scopeId, table.partId] })],
);

export const localState = sqliteTable(
  "local_state",
  {
    scopeId: integer("scope_id").notNull(),
    key: text("key").notNull(),
    value: text("value", { mode: "json" }),
  },
  (table) => [primaryKey({ columns: [table.scopeId, table.key] })],
);

/** Derived: the sort and search keys of each visible part or draft. */
export const partEntries = sqliteTable(
  "part_entries",
  {
    id: integer("id").primaryKey(),
    scopeId: integer("scope_id").notNull(),
    partId: text("part_id").notNull(),
    searchName: text("search_name").notNull(),
    materialId: text("material_id"),
    editedAtMs: integer("edited_at_ms").notNull(),
  },
  (table) => [
    uniqueIndex("part_entries_part").on(table.scopeId, table.partId),
    index("part_entries_recency").on(table.scopeId, table.editedAtMs),
    index("part_entries_material").on(table.materialId),
  ],
);

/** Derived: the suffixes of each word of a `searchName`, so that a substring is an index range. */
export const nameSuffixes = sqliteTable(
  "name_suffixes",
  {
    suffix: text("suffix").notNull(),
    entryId: integer("entry_id").notNull(),
  },
  (table) => [
    index("name_suffixes_suffix").on(table.suffix, table.entryId),
    index("name_suffixes_entry").on(table.entryId),
  ],
);
