import { findPartKey, isLive } from "../api/recordRules";
import type { AnyRecord, Collection, Part, RecordKey, RecordOf } from "../api/records";
import { listMutations, type Mutation } from "../database/mutations";
import { listRows, matchAnyKey } from "../database/records";
import type { MutationStatus, Refusal, Transaction } from "../database/types";
import { findPrerequisite } from "./queueOrder";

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

function formatKey({ collection, id }: RecordKey): string {
  return `${collection}/${id}`;
}

/** Runs two statements for a queue of any length, because it is refetched after every write. */
export async function listQueueEntries(transaction: Transaction): Promise<QueueEntry[]> {
  const queue = await listMutations(transaction);
  const partKeys = queue.flatMap(({ collection, record }) => findPartKey(collection, record) ?? []);
  const rows = await listRows(transaction, matchAnyKey([...queue, ...partKeys]));
  const serverCopiesByKey = new Map(rows.map((row) => [formatKey(row), row.serverCopy]));
  const mutationsByKey = new Map<string, Mutation[]>();
  for (const mutation of queue)
    mutationsByKey.set(formatKey(mutation), [...listQueued(mutation), mutation]);

  function listQueued(key: RecordKey): Mutation[] {
    return mutationsByKey.get(formatKey(key)) ?? [];
  }

  function findServerCopy(key: RecordKey): AnyRecord | undefined {
    return serverCopiesByKey.get(formatKey(key)) ?? undefined;
  }

  function findVisibleRecord(key: RecordKey): AnyRecord | undefined {
    return listQueued(key).at(-1)?.record ?? findServerCopy(key);
  }

  async function createEntry(queued: Mutation[]): Promise<QueueEntry> {
    const [first] = queued;
    const { collection, id, record } = queued[queued.length - 1];
    const prerequisite = await findPrerequisite(first, listQueued);
    const partKey = findPartKey(collection, record);
    const serverPart = partKey && findServerCopy(partKey);
    return {
      collection,
      id,
      operation: getOperation(record),
      status: first.status,
      localRecord: record,
      serverRecord: findServerCopy(first),
      refusal: first.refusal ?? undefined,
      isBlocked: first.status === "waiting" && prerequisite.status !== "waiting",
      part: partKey && collection === "sequences" ? findVisibleRecord(partKey) : undefined,
      isPartDeleted: serverPart !== undefined && !isLive(serverPart),
    } as QueueEntry;
  }

  return Promise.all([...mutationsByKey.values()].map(createEntry));
}

function getOperation(record: AnyRecord): QueueEntry["operation"] {
  if (!isLive(record)) return "delete";
  return record.version === 0 ? "create" : "update";
}
