import type { SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

import type { Collection, Part } from "../api/records";
import type { ErrorCode } from "../api/ServiceError";

export type SqlValue = string | number | null;

/** What the app needs of a SQLite binding. */
export type SqliteConnection = {
  /** Runs one statement and returns its rows as arrays of column values. */
  execute(sql: string, parameters: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
};

export type Orm = SqliteRemoteDatabase;

/** The partition of the database that belongs to one user in one shop. */
export type Scope = {
  id: number;
  shopId: string;
  userId: string;
  /** Whether its first pull had finished when it was opened. */
  isLoaded: boolean;
};

/** Exclusive access to one scope, valid inside a `read` or `write` callback. */
export type Transaction = {
  orm: Orm;
  scope: Scope;
  changedTopics: Set<Topic>;
  /** The parts to reindex before the transaction commits. */
  changedPartIds: Set<string>;
};

/** What a query can depend on. Drafts belong to `parts`. */
export type Topic = Collection | "queue" | "localState";

export type MutationStatus = "waiting" | "conflict" | "refused";

/** Why the server refused a mutation. */
export type Refusal = { code: ErrorCode; field?: string };

/** An incomplete part. It shadows the saved part with the same `id`, if there is one. */
export type Draft<Content = unknown> = {
  id: string;
  /** The version of the part that the editor was opened on. Absent for a new part. */
  version?: number;
  name: string;
  sketch: Part["sketch"];
  materialId?: string;
  thicknessMm?: number;
  /** ISO 8601. */
  editedAt: string;
  /** The rest of the editor's state, as JSON. Renaming and copying change only the fields above. */
  content: Content;
};
