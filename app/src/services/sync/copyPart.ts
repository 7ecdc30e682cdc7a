import type { Part, Sequence } from "../api/records";
import { storeDraft } from "../database/drafts";
import type { Draft, Transaction } from "../database/types";
import type { AppDependencies } from "../dependencies";
import { enqueueSave } from "./enqueue";

export type CopyDependencies = Pick<AppDependencies, "clock" | "generateId">;

type PartCopySource = { part?: Part; draft?: Draft; sequences: Sequence[] };

/** Saves `original` under new IDs, and returns the new part ID. */
export async function copyPart(
  transaction: Transaction,
  { part, draft, sequences }: PartCopySource,
  { clock, generateId }: CopyDependencies,
): Promise<string> {
  const partId = generateId();
  if (part) await enqueueSave(transaction, "parts", { ...part, id: partId, version: 0 }, clock);
  for (const sequence of sequences) {
    // The copies are all updated now, so `savedAt` has to say which one is active.
    const savedAt = sequence.savedAt ?? sequence.updatedAt;
    const copy = { ...sequence, id: generateId(), version: 0, partId, savedAt };
    await enqueueSave(transaction, "sequences", copy, clock);
  }
  if (draft) {
    const editedAt = clock.getCurrentTime().toISOString();
    await storeDraft(transaction, { ...draft, id: partId, version: undefined, editedAt });
  }
  return partId;
}
