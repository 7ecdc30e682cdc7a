import { z } from "zod";

import type { SendRequest } from "./httpClient";
import { COLLECTIONS, isLive, omitServerFields } from "./recordRules";
import type { AnyRecord, Changes, Collection } from "./records";

export const COLLECTION_PATHS: Record<Collection, string> = {
  materials: "/materials",
  machines: "/machines",
  tools: "/tools",
  parts: "/parts",
  sequences: "/sequences",
  testBends: "/test-bends",
};

const recordShape = z.object({ id: z.string(), version: z.number(), updatedAt: z.string() });
const changesShape = z.object({
  cursor: z.string(),
  hasMore: z.boolean(),
  ...Object.fromEntries(COLLECTIONS.map((collection) => [collection, z.array(recordShape)])),
});

export function fetchChanges(send: SendRequest, cursor: string | null): Promise<Changes> {
  return send({ method: "GET", url: "/changes", params: { cursor }, responseShape: changesShape });
}

/** Deletes a tombstone, creates a record of version 0, and updates any other. */
export function writeRecord(
  send: SendRequest,
  collection: Collection,
  record: AnyRecord,
  idempotencyKey: string,
): Promise<AnyRecord> {
  const { id, version } = record;
  const path = COLLECTION_PATHS[collection];
  const request = {
    url: `${path}/${id}`,
    headers: { "Idempotency-Key": idempotencyKey },
    responseShape: recordShape,
  };
  if (!isLive(record)) return send({ ...request, method: "DELETE", params: { version } });
  const data = omitServerFields(record);
  if (version === 0) return send({ ...request, method: "POST", url: path, data });
  return send({ ...request, method: "PUT", data: { ...data, version } });
}
