import { and, desc, eq, or, sql, type SQL } from "drizzle-orm";

import type { Material } from "../api/records";
import { matchAny } from "./conditions";
import { nameSuffixes, partEntries } from "./schema";
import { normalizeSearchText, splitWords, truncateSuffix } from "./searchText";
import type { Transaction } from "./types";

/** A word with more matches than this fills a page sooner from the newest-first scan. */
const MAX_CANDIDATE_COUNT = 300;
/** A name's length limit. It keeps a pasted text within SQLite's expression depth. */
const MAX_SEARCH_LENGTH = 200;
const MAX_CODE_POINT = "\u{10ffff}";

export type PartEntry = { id: number; partId: string; editedAtMs: number };
type SearchTerm = { word: string; materialIds: string[] };
export type PartQuery = { search: string; after?: PartEntry; limit: number };

/** Returns, newest first, the entries whose name or material contains each word of `search`. */
export async function searchEntries(
  transaction: Transaction,
  materials: Material[],
  { search, after, limit }: PartQuery,
): Promise<PartEntry[]> {
  const { orm, scope } = transaction;
  const { id, partId, editedAtMs, scopeId } = partEntries;
  const terms = parseSearch(search, materials);
  const candidateIds = await findCandidateIds(transaction, terms);
  return orm
    .select({ id, partId, editedAtMs })
    .from(partEntries)
    .where(
      and(
        // The unary plus keeps the planner off the recency index, which it would scan in full.
        candidateIds
          ? sql`+${scopeId} = ${scope.id} and ${matchAny(id, candidateIds)}`
          : eq(scopeId, scope.id),
        after && sql`(${editedAtMs}, ${id}) < (${after.editedAtMs}, ${after.id})`,
        ...terms.map(matchTerm),
      ),
    )
    .orderBy(desc(editedAtMs), desc(id))
    .limit(limit);
}

function parseSearch(search: string, materials: Material[]): SearchTerm[] {
  return splitWords(normalizeSearchText(search.slice(0, MAX_SEARCH_LENGTH))).map((word) => ({
    word,
    materialIds: materials
      .filter((material) => normalizeSearchText(material.name).includes(word))
      .map((material) => material.id),
  }));
}

function matchTerm({ word, materialIds }: SearchTerm): SQL | undefined {
  return or(
    sql`instr(${partEntries.searchName}, ${word}) > 0`,
    matchAny(partEntries.materialId, materialIds),
  );
}

/** Returns a superset of the matching entry IDs, or undefined when every term is common. */
async function findCandidateIds(
  { orm }: Transaction,
  terms: SearchTerm[],
): Promise<number[] | undefined> {
  for (const { word, materialIds } of terms) {
    const prefix = truncateSuffix(word);
    const rows = await orm.values<[string]>(sql`select json_group_array(entry_id) from (
      select entry_id from ${nameSuffixes} where suffix between ${prefix} and ${prefix + MAX_CODE_POINT}
      union all select id from ${partEntries} where ${matchAny(partEntries.materialId, materialIds)}
      limit ${MAX_CANDIDATE_COUNT + 1})`);
    const candidateIds = JSON.parse(rows[0][0]) as number[];
    if (candidateIds.length <= MAX_CANDIDATE_COUNT) return candidateIds;
  }
  return undefined;
}
