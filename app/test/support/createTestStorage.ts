import initSqlJs from "sql.js";

import type { SqliteConnection } from "../../src/services/database/types";

let sqlJs: ReturnType<typeof initSqlJs> | undefined;

/** An in-memory SQLite database that outlives its connections, as a file does. */
export async function createTestStorage() {
  const database = new (await (sqlJs ??= initSqlJs())).Database();
  database.run("PRAGMA journal_mode = MEMORY; PRAGMA locking_mode = EXCLUSIVE");
  let failingStatements: RegExp | undefined;

  async function openConnection(): Promise<SqliteConnection> {
    let isOpen = true;
    return {
      async execute(sql, parameters) {
        if (!isOpen) throw new Error("connection is closed");
        if (failingStatements?.test(sql)) throw new Error("database or disk is full");
        return database.exec(sql, parameters).at(0)?.values ?? [];
      },
      async close() {
        isOpen = false;
      },
    };
  }

  return {
    openConnection,
    /** Makes the statements that match `pattern` fail. Every write does by default. */
    failStatements: (pattern = /^(insert|update|delete)/i) => void (failingStatements = pattern),
    clearFailures: () => void (failingStatements = undefined),
    selectRows: (sql: string) => database.exec(sql).at(0)?.values ?? [],
    delete: () => database.close(),
  };
}
