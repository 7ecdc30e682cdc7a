import { QueryClient } from "@tanstack/react-query";

import type { Topic } from "../services/database/types";

declare module "@tanstack/react-query" {
  interface Register {
    /** A query is refetched when one of its `topics` changes. */
    queryMeta: { topics: readonly Topic[] };
  }
}

export function createQueryClient(): QueryClient {
  // SQLite is the cache. Without a second one, an editor never starts from an outdated result.
  const defaults = { networkMode: "always", retry: false, gcTime: 0 } as const;
  return new QueryClient({ defaultOptions: { queries: defaults, mutations: defaults } });
}

export function invalidateTopics(
  queryClient: QueryClient,
  topics: ReadonlySet<Topic>,
): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ meta }) => meta?.topics.some((topic) => topics.has(topic)) ?? false,
  });
}
