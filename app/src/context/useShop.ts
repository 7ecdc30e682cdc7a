import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { useStore } from "zustand";

import type { Topic } from "../services/database/types";
import type { ShopServices } from "../services/shop/openShop";
import { useServices } from "./ServicesProvider";

/** For components that mount while the session's status is `approved`. */
export function useShop(): ShopServices {
  const currentShop = useStore(useServices().session.store, (session) => session.shop);
  // A screen can render once more between the end of the session and its own removal.
  const [initialShop] = useState(currentShop);
  const shop = currentShop ?? initialShop;
  if (!shop) throw new Error("useShop requires a session whose status is approved");
  return shop;
}

/** Reads from the shop's SQLite data, and again whenever one of `topics` changes. */
export function useShopQuery<Data, Selected = Data>(
  key: readonly unknown[],
  topics: readonly Topic[],
  load: (shop: ShopServices) => Promise<Data>,
  select?: (data: Data) => Selected,
): UseQueryResult<Selected> {
  const shop = useShop();
  return useQuery({
    queryKey: [shop.scopeId, ...key],
    queryFn: () => load(shop),
    select,
    meta: { topics },
    staleTime: Infinity,
  });
}
