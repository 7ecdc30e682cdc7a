import { drizzle } from "drizzle-orm/sqlite-proxy";

import { ServiceError } from "../api/ServiceError";
import { applyMigrations } from "./applyMigrations";
import migrations from "./migrations/statements.generated.json";
import type { Orm, SqliteConnection, SqlValue } from "./types";

/** Callbacks run one at a time in call order, so a callback must not call `read` or `write`. */
export type Database = {
  read<Result>(callback: (orm: Orm) => Promise<Result>): Promise<Result>;
  /** Runs `callback` in a transaction, which rolls back when it throws. */
  write<Result>(callback: (orm: Orm) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
};

function throwStorageError(cause: unknown): never {
  if (cause instanceof ServiceError) throw cause;
  throw new ServiceError("storage_failed", "SQLite operation failed", { cause });
}

export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  const orm = drizzle(async (sql, parameters: SqlValue[], method) => {
    const rows = await connection.execute(sql, parameters);
    return { rows: method === "get" ? rows[0] : rows };
  });
  let lastTask: Promise<unknown> = Promise.resolve();

  function runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task, task).catch(throwStorageError);
    lastTask = result;
    return result;
  }

  const database: Database = {
    read: (callback) => runExclusively(() => callback(orm)),
    write: (callback) => runExclusively(() => orm.transaction(() => callback(orm))),
    close: () => runExclusively(() => connection.close()),
  };
  await database.write(() => applyMigrations(connection, migrations));
  return database;
}
