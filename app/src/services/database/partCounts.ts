import { and, count, eq, inArray, sql, type SQL } from "drizzle-orm";

import type { SetupCollection } from "../api/records";
import { matchCollection } from "./conditions";
import { visibleRecord } from "./records";
import { partEntries, records } from "./schema";
import type { Transaction } from "./types";

/** Counts the live parts and the drafts that match `condition`. */
export async function countParts({ orm, scope }: Transaction, condition?: SQL): Promise<number> {
  const [row] = await orm
    .select({ partCount: count() })
    .from(partEntries)
    .where(and(eq(partEntries.scopeId, scope.id), condition));
  return row.partCount;
}

export function countPartsUsing(
  transaction: Transaction,
  collection: SetupCollection,
  id: string,
): Promise<number> {
  if (collection === "materials") return countParts(transaction, eq(partEntries.materialId, id));
  const partIds = transaction.orm
    .select({ partId: records.partId })
    .from(records)
    .where(
      and(
        matchCollection(records, transaction.scope, "sequences"),
        sql`instr(${visibleRecord}, ${JSON.stringify(id)}) > 0`,
        sql`${visibleRecord} ->> 'deletedAt' is null`,
      ),
    );
  return countParts(transaction, inArray(partEntries.partId, partIds));
}
