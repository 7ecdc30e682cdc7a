import type { SqliteConnection } from "./types";

/** Runs the migrations after the first `PRAGMA user_version` ones. Call it in a transaction. */
export async function applyMigrations(
  connection: SqliteConnection,
  migrations: string[][],
): Promise<void> {
  const [[userVersion]] = await connection.execute("PRAGMA user_version", []);
  const appliedCount = Number(userVersion);
  if (appliedCount > migrations.length) {
    throw new Error(`user_version must be at most ${migrations.length}, got ${appliedCount}`);
  }
  // Without a write, the app still opens on a device whose storage is full.
  if (appliedCount === migrations.length) return;
  for (const statement of migrations.slice(appliedCount).flat()) {
    await connection.execute(statement, []);
  }
  await connection.execute(`PRAGMA user_version = ${migrations.length}`, []);
}
