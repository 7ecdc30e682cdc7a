import { eq, sql, type Column, type SQL } from "drizzle-orm";

import type { RecordKey } from "../api/records";
import type { Scope } from "./types";

type KeyedTable = { scopeId: Column; collection: Column; id: Column };

export function matchCollection(
  table: KeyedTable,
  scope: Scope,
  collection: RecordKey["collection"],
): SQL {
  return sql`${eq(table.scopeId, scope.id)} and ${eq(table.collection, collection)}`;
}

export function matchKey(table: KeyedTable, scope: Scope, key: RecordKey): SQL {
  return sql`${matchCollection(table, scope, key.collection)} and ${eq(table.id, key.id)}`;
}

/** Like `inArray`, but binds one parameter for any number of `values`. */
export function matchAny(column: Column, values: (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
