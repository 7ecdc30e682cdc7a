import { COLLECTIONS, isLive, omitServerFields } from "../../src/services/api/recordRules";
import type { AnyRecord, Collection } from "../../src/services/api/records";
import { announceChange, type FakeAccount, type FakeShop, type FakeState } from "./state";

/** Returns the next version of a record, with the fields that the server sets. */
export function stampRecord(state: FakeState, author: FakeAccount, collection: Collection, input) {
  const current = author.shop.records[collection].get(input.id);
  const hasOwner = collection === "parts" || collection === "testBends";
  return {
    ...omitServerFields(input),
    ...(hasOwner && { ownerId: current?.ownerId ?? author.id }),
    version: (current?.version ?? 0) + 1,
    shopId: author.shop.id,
    updatedAt: state.getTimestamp(),
  } as AnyRecord;
}

export function storeRecord(
  state: FakeState,
  shop: FakeShop,
  collection: Collection,
  record: AnyRecord,
) {
  shop.records[collection].set(record.id, record);
  shop.changeLog.push({ collection, record });
  announceChange(state, shop);
  return record;
}

export function storeTombstone(
  state: FakeState,
  shop: FakeShop,
  collection: Collection,
  id: string,
  deletedAt = state.getTimestamp(),
) {
  if (collection === "parts") {
    for (const sequence of shop.records.sequences.values()) {
      if (sequence.partId === id && isLive(sequence))
        storeTombstone(state, shop, "sequences", sequence.id, deletedAt);
    }
  }
  const record = shop.records[collection].get(id);
  const tombstone = { ...record, version: record.version + 1, updatedAt: deletedAt, deletedAt };
  return storeRecord(state, shop, collection, tombstone);
}

/** Returns a function that restores the shop's records and starts a new epoch. */
export function createBackup(state: FakeState, shop: FakeShop) {
  const changeLog = [...shop.changeLog];
  const results = new Map(shop.resultsByIdempotencyKey);
  return () => {
    state.epoch += 1;
    shop.changeLog = [...changeLog];
    shop.resultsByIdempotencyKey = new Map(results);
    for (const collection of COLLECTIONS) shop.records[collection].clear();
    for (const { collection, record } of changeLog) shop.records[collection].set(record.id, record);
  };
}
