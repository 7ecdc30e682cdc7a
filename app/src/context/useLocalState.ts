import type { UseQueryResult } from "@tanstack/react-query";

import { useShopQuery } from "./useShop";

/** Returns the value that `useShop().localState.set` stored under `key`, or null. */
export function useLocalState<Value>(key: string): UseQueryResult<Value | null> {
  return useShopQuery(["localState", key], ["localState"], (shop) =>
    shop.localState.get<Value>(key),
  );
}
