import { openDatabaseAsync } from "expo-sqlite";

import type { SqliteConnection, SqlValue } from "../database/types";

export async function openDeviceConnection(): Promise<SqliteConnection> {
  const database = await openDatabaseAsync("bendline.db");
  // `secure_delete` overwrites erased tokens and records, which would stay in free pages.
  await database.execAsync("PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON");

  async function execute(sql: string, parameters: SqlValue[]): Promise<unknown[][]> {
    const statement = await database.prepareAsync(sql);
    try {
      const result = await statement.executeForRawResultAsync(parameters);
      return await result.getAllAsync();
    } finally {
      await statement.finalizeAsync();
    }
  }

  return { execute, close: () => database.closeAsync() };
}
