import { randomUUID } from "node:crypto";

import { Client, escapeIdentifier, type QueryResult } from "pg";

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? "postgres://postgres@127.0.0.1:5432/bendline_dev?sslmode=disable";

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs `sql` in the maintenance database of the PostgreSQL server at `databaseUrl`. */
async function queryCluster(
  databaseUrl: string,
  sql: string,
  parameters: string[] = [],
): Promise<QueryResult> {
  const client = new Client(replaceDatabaseName(databaseUrl, "postgres"));
  await client.connect().catch((cause: unknown) => {
    const { host } = new URL(databaseUrl);
    throw new Error(`cannot connect to PostgreSQL at ${host}: start it, or set DATABASE_URL`, {
      cause,
    });
  });
  try {
    return await client.query(sql, parameters);
  } finally {
    await client.end();
  }
}

export function generateTestDatabaseUrl(): string {
  return replaceDatabaseName(DEV_DATABASE_URL, `bendline_e2e_${randomUUID().slice(0, 8)}`);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const sql = "SELECT FROM pg_database WHERE datname = $1";
  const { rowCount } = await queryCluster(databaseUrl, sql, [name]);
  if (rowCount === 0) {
    await queryCluster(
      databaseUrl,
      `CREATE DATABASE ${escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await queryCluster(databaseUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
