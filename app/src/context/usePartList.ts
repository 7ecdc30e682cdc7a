import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import type { PartEntry } from "../services/database/partSearch";
import type { PartListItem, PartPage } from "../services/shop/partList";
import { useShop, useShopQuery } from "./useShop";

const PAGE_SIZE = 36;

function selectItems({ pages }: InfiniteData<PartPage>): PartListItem[] {
  return pages.flatMap((page) => page.items);
}

/** Returns the parts and drafts whose name or material has each word of `search`, newest first. */
export function usePartList(search: string): UseInfiniteQueryResult<PartListItem[]> {
  const shop = useShop();
  return useInfiniteQuery({
    queryKey: [shop.scopeId, "partList", search],
    queryFn: ({ pageParam }) => shop.parts.listPage({ search, after: pageParam, limit: PAGE_SIZE }),
    initialPageParam: undefined as PartEntry | undefined,
    getNextPageParam: (page) => page.next,
    select: selectItems,
    placeholderData: keepPreviousData,
    meta: { topics: ["parts", "sequences", "materials"] },
    staleTime: Infinity,
  });
}

export function usePartCount(): UseQueryResult<number> {
  return useShopQuery(["partCount"], ["parts"], (shop) => shop.parts.count());
}
