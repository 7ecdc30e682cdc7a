import type { Collection, RecordInput, RecordOf, SetupCollection } from "../api/records";
import { deleteDraft } from "../database/drafts";
import { countPartsUsing } from "../database/partCounts";
import { findRecord, listRecords } from "../database/records";
import type { ScopedDatabase } from "../database/scopedDatabase";
import type { Transaction } from "../database/types";
import type { Clock } from "../dependencies";
import { enqueueDelete, enqueueSave } from "../sync/enqueue";

type RecordChange = {
  [Name in Collection]: { collection: Name; record: RecordInput<Name> };
}[Collection];

/** Reads return the last unsent edit of a record, or else the server's copy, or its tombstone. */
export type RecordService = {
  list<Name extends Collection>(collection: Name): Promise<RecordOf<Name>[]>;
  find<Name extends Collection>(collection: Name, id: string): Promise<RecordOf<Name> | undefined>;
  /**
   * Creates or replaces a record, and removes a part's draft. An editor passes the same `version`
   * with every save: its own writes never conflict, and anyone else's since that version does.
   */
  save<Name extends Collection>(collection: Name, record: RecordInput<Name>): Promise<void>;
  /** Saves in one transaction. */
  saveAll(changes: RecordChange[]): Promise<void>;
  /** A part takes its draft and its sequences with it. */
  delete(collection: Collection, id: string): Promise<void>;
  countPartsUsing(collection: SetupCollection, id: string): Promise<number>;
};

export function createRecordService({ read, write }: ScopedDatabase, clock: Clock): RecordService {
  async function saveRecord<Name extends Collection>(
    transaction: Transaction,
    collection: Name,
    record: RecordInput<Name>,
  ): Promise<void> {
    await enqueueSave(transaction, collection, record, clock);
    if (collection === "parts") await deleteDraft(transaction, record.id);
  }

  return {
    list: (collection) => read((transaction) => listRecords(transaction, collection)),
    find: (collection, id) => read((transaction) => findRecord(transaction, collection, id)),
    save: (collection, record) =>
      write((transaction) => saveRecord(transaction, collection, record)),
    saveAll: (changes) =>
      write(async (transaction) => {
        for (const { collection, record } of changes)
          await saveRecord(transaction, collection, record);
      }),
    delete: (collection, id) =>
      write(async (transaction) => {
        await enqueueDelete(transaction, { collection, id }, clock);
        if (collection === "parts") await deleteDraft(transaction, id);
      }),
    countPartsUsing: (collection, id) =>
      read((transaction) => countPartsUsing(transaction, collection, id)),
  };
}
