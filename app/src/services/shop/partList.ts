import { and, inArray } from "drizzle-orm";

import { isLive } from "../api/recordRules";
import type { Material, Part } from "../api/records";
import { matchAny } from "../database/conditions";
import { listDrafts } from "../database/drafts";
import { listMutations } from "../database/mutations";
import { searchEntries, type PartEntry, type PartQuery } from "../database/partSearch";
import { listRecords, listRecordsById } from "../database/records";
import { mutations, records } from "../database/schema";
import type { Draft, MutationStatus, Transaction } from "../database/types";

type SyncStatus = "synced" | MutationStatus;

/** At least one of `part` and `draft` is present. The other fields prefer the draft. */
export type PartListItem = {
  id: string;
  name: string;
  part?: Part;
  draft?: Draft;
  /** May be a tombstone. */
  material?: Material;
  editedAtMs: number;
  hasSequence: boolean;
  /** The most urgent status among the part and its sequences. A draft is never sent. */
  syncStatus: SyncStatus;
};

/** `next` is the `after` of the following page's query. */
export type PartPage = { items: PartListItem[]; next?: PartEntry };

export const STATUSES_BY_URGENCY: MutationStatus[] = ["conflict", "refused", "waiting"];

export async function loadPartPage(transaction: Transaction, query: PartQuery): Promise<PartPage> {
  const materials = await listRecords(transaction, "materials");
  const entries = await searchEntries(transaction, materials, query);
  const partIds = entries.map((entry) => entry.partId);
  const parts = (await listRecordsById(transaction, "parts", partIds)).filter(isLive);
  const drafts = await listDrafts(transaction, partIds);
  const sequences = await listRecords(transaction, "sequences", matchAny(records.partId, partIds));
  const queue = await listMutations(
    transaction,
    and(
      inArray(mutations.collection, ["parts", "sequences"]),
      matchAny(mutations.id, [...partIds, ...sequences.map((sequence) => sequence.id)]),
    ),
  );

  const items = entries.map(({ partId, editedAtMs }): PartListItem => {
    const part = parts.find(({ id }) => id === partId);
    const draft = drafts.find(({ id }) => id === partId);
    const { name = "", materialId } = draft ?? part ?? {};
    const partSequences = sequences.filter((sequence) => sequence.partId === partId);
    const recordIds = new Set([partId, ...partSequences.map((sequence) => sequence.id)]);
    const statuses = queue.filter(({ id }) => recordIds.has(id)).map(({ status }) => status);
    return {
      id: partId,
      name,
      part,
      draft,
      material: materials.find(({ id }) => id === materialId),
      editedAtMs,
      hasSequence: part !== undefined && partSequences.some(isLive),
      syncStatus: STATUSES_BY_URGENCY.find((status) => statuses.includes(status)) ?? "synced",
    };
  });
  return { items, next: entries.at(query.limit - 1) };
}
