import { getSavedAtMs, isLive } from "../api/recordRules";
import type { Part, Sequence } from "../api/records";
import { ServiceError } from "../api/ServiceError";
import { deleteDraft, findDraft, storeDraft } from "../database/drafts";
import { countParts } from "../database/partCounts";
import type { PartQuery } from "../database/partSearch";
import { findRecord, listPartSequences } from "../database/records";
import type { ScopedDatabase } from "../database/scopedDatabase";
import type { Draft, Transaction } from "../database/types";
import { copyPart, type CopyDependencies } from "../sync/copyPart";
import { enqueueSave } from "../sync/enqueue";
import { loadPartPage, type PartPage } from "./partList";

/** `part` may be a tombstone. `draft`, when present, is newer than `part`. */
export type StoredPart<Content = unknown> = { part?: Part; draft?: Draft<Content> };

export type PartService = {
  find<Content>(partId: string): Promise<StoredPart<Content>>;
  /** Returns the live sequences, last saved first: the first is the active one. */
  listSequences(partId: string): Promise<Sequence[]>;
  listPage(query: PartQuery): Promise<PartPage>;
  count(): Promise<number>;
  saveDraft(draft: Omit<Draft, "editedAt">): Promise<void>;
  discardDraft(partId: string): Promise<void>;
  /** Renames the part and its draft. */
  rename(partId: string, name: string): Promise<void>;
  /** Copies the part with its sequences and its draft, and returns the copy's ID. */
  duplicate(partId: string, name: string): Promise<string>;
};

export function createPartService(
  { read, write }: ScopedDatabase,
  dependencies: CopyDependencies,
): PartService {
  const { clock } = dependencies;

  function saveDraft(transaction: Transaction, draft: Omit<Draft, "editedAt">): Promise<void> {
    return storeDraft(transaction, { ...draft, editedAt: clock.getCurrentTime().toISOString() });
  }

  async function renamePart(transaction: Transaction, partId: string, name: string): Promise<void> {
    const { part, draft } = await getStoredPart(transaction, partId);
    if (part) await enqueueSave(transaction, "parts", { ...part, name }, clock);
    if (draft) await saveDraft(transaction, { ...draft, name });
  }

  async function duplicatePart(
    transaction: Transaction,
    partId: string,
    name: string,
  ): Promise<string> {
    const { part, draft } = await getStoredPart(transaction, partId);
    const original = {
      part: part && { ...part, name },
      draft: draft && { ...draft, name },
      sequences: await listLiveSequences(transaction, partId),
    };
    return copyPart(transaction, original, dependencies);
  }

  return {
    find: (partId) => read((transaction) => findStoredPart(transaction, partId)),
    listSequences: (partId) => read((transaction) => listLiveSequences(transaction, partId)),
    listPage: (query) => read((transaction) => loadPartPage(transaction, query)),
    count: () => read(countParts),
    saveDraft: (draft) => write((transaction) => saveDraft(transaction, draft)),
    discardDraft: (partId) => write((transaction) => deleteDraft(transaction, partId)),
    rename: (partId, name) => write((transaction) => renamePart(transaction, partId, name)),
    duplicate: (partId, name) => write((transaction) => duplicatePart(transaction, partId, name)),
  };
}

async function findStoredPart<Content>(
  transaction: Transaction,
  partId: string,
): Promise<StoredPart<Content>> {
  return {
    part: await findRecord(transaction, "parts", partId),
    draft: (await findDraft(transaction, partId)) as Draft<Content> | undefined,
  };
}

async function getStoredPart(transaction: Transaction, partId: string): Promise<StoredPart> {
  const stored = await findStoredPart(transaction, partId);
  if (stored.part || stored.draft) return stored;
  throw new ServiceError("not_found", `part ${partId} does not exist`);
}

async function listLiveSequences(transaction: Transaction, partId: string): Promise<Sequence[]> {
  const part = await findRecord(transaction, "parts", partId);
  // The sequences of a deleted part become tombstones only when the server has deleted it.
  if (!part || !isLive(part)) return [];
  const sequences = await listPartSequences(transaction, partId);
  return sequences
    .filter(isLive)
    .sort((a, b) => getSavedAtMs(b) - getSavedAtMs(a) || (a.id < b.id ? -1 : 1));
}
