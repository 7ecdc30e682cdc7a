import { isLive } from "../api/recordRules";
import type { AnyRecord, Collection, Part, RecordOf } from "../api/records";
import { listMutations, type Mutation } from "../database/mutations";
import { findRecord, findServerCopy } from "../database/records";
import type { MutationStatus, Refusal, Transaction } from "../database/types";
import { findPrerequisite } from "./push";
import { findPartTombstone } from "./resolution";

type EntryOf<Name extends Collection> = {
  collection: Name;
  id: string;
  operation: "create" | "update" | "delete";
  status: MutationStatus;
  /** A tombstone when `operation` is `delete`. */
  localRecord: RecordOf<Name>;
  /** A tombstone when someone else deleted the record; absent when the server does not have it. */
  serverRecord?: RecordOf<Name>;
  /** Present when `status` is `refused`. */
  refusal?: Refusal;
  /** True when the entry waits for a record that it refers to, which is in conflict or refused. */
  isBlocked: boolean;
  /** The part of a sequence. */
  part?: Part;
  /** True when this part, or this sequence's part, is deleted on the server. Keeping it copies it. */
  isPartDeleted: boolean;
};

export type QueueEntry = { [Name in Collection]: EntryOf<Name> }[Collection];

export async function listQueueEntries(transaction: Transaction): Promise<QueueEntry[]> {
  const mutationsByRecord = new Map<string, Mutation[]>();
  for (const mutation of await listMutations(transaction)) {
    const key = `${mutation.collection}/${mutation.id}`;
    mutationsByRecord.set(key, [...(mutationsByRecord.get(key) ?? []), mutation]);
  }
  const entries: QueueEntry[] = [];
  for (const queued of mutationsByRecord.values())
    entries.push(await createEntry(transaction, queued));
  return entries;
}

async function createEntry(transaction: Transaction, queued: Mutation[]): Promise<QueueEntry> {
  const [first] = queued;
  const { record } = queued[queued.length - 1];
  const prerequisite = await findPrerequisite(transaction, first);
  return {
    collection: first.collection,
    id: first.id,
    operation: getOperation(record),
    status: first.status,
    localRecord: record,
    serverRecord: await findServerCopy(transaction, first),
    refusal: first.refusal ?? undefined,
    isBlocked: first.status === "waiting" && prerequisite.status !== "waiting",
    part: "partId" in record ? await findRecord(transaction, "parts", record.partId) : undefined,
    isPartDeleted: (await findPartTombstone(transaction, first)) !== undefined,
  } as QueueEntry;
}

function getOperation(record: AnyRecord): QueueEntry["operation"] {
  if (!isLive(record)) return "delete";
  return record.version === 0 ? "create" : "update";
}
