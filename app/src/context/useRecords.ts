import type { UseQueryResult } from "@tanstack/react-query";

import { isLive } from "../services/api/recordRules";
import type { AnyRecord, RecordOf, Sequence, SetupCollection } from "../services/api/records";
import type { StoredPart } from "../services/shop/partService";
import { useShopQuery } from "./useShop";

/** The collections that are small enough to load whole. */
type ListedCollection = SetupCollection | "testBends";

/** Returns a collection with its tombstones, in no particular order. */
export function useRecords<Name extends ListedCollection>(
  collection: Name,
  select?: (records: RecordOf<Name>[]) => RecordOf<Name>[],
): UseQueryResult<RecordOf<Name>[]> {
  return useShopQuery([collection], [collection], (shop) => shop.records.list(collection), select);
}

export function useLiveRecords<Name extends ListedCollection>(
  collection: Name,
): UseQueryResult<RecordOf<Name>[]> {
  return useRecords(collection, selectLive);
}

function selectLive<Item extends AnyRecord>(records: Item[]): Item[] {
  return records.filter(isLive);
}

/** `Content` is the type that the editor stores in its drafts. */
export function usePart<Content = unknown>(partId: string): UseQueryResult<StoredPart<Content>> {
  return useShopQuery(["part", partId], ["parts"], (shop) => shop.parts.find<Content>(partId));
}

/** Returns the part's live sequences. The first is the active one. */
export function useSequences(partId: string): UseQueryResult<Sequence[]> {
  return useShopQuery(["sequences", partId], ["parts", "sequences"], (shop) =>
    shop.parts.listSequences(partId),
  );
}
