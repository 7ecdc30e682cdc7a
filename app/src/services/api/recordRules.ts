import isEqual from "fast-deep-equal";

import type { AnyRecord, Collection, RecordKey, Sequence, ServerField } from "./records";

/** Every collection comes after the ones that it refers to. */
export const COLLECTIONS: readonly Collection[] = [
  "materials",
  "machines",
  "tools",
  "parts",
  "sequences",
  "testBends",
];

const SERVER_FIELDS = new Set<string>([
  "version",
  "shopId",
  "ownerId",
  "updatedAt",
  "deletedAt",
] satisfies ServerField[]);

const REFERENCE_FIELDS: Partial<Record<string, Collection>> = {
  materialId: "materials",
  machineId: "machines",
  punchId: "tools",
  dieId: "tools",
  partId: "parts",
};

/** Returns false for a tombstone. */
export function isLive(record: { deletedAt?: string }): boolean {
  return record.deletedAt === undefined;
}

/** The sequence with the latest value is its part's active one. */
export function getSavedAtMs({ savedAt, updatedAt }: Partial<Sequence>): number {
  return new Date(savedAt ?? updatedAt ?? 0).getTime();
}

export function omitServerFields(record: object): object {
  return Object.fromEntries(Object.entries(record).filter(([field]) => !SERVER_FIELDS.has(field)));
}

/** Ignores the fields that the server sets. All tombstones equal each other and a missing record. */
export function hasSameContent(record: AnyRecord, other: AnyRecord | undefined): boolean {
  if (!other || !isLive(other)) return !isLive(record);
  return isLive(record) && isEqual(omitServerFields(record), omitServerFields(other));
}

/** Returns the records that the server must have before it accepts `record`. */
export function listReferences(record: AnyRecord): RecordKey[] {
  const objects: object[] = [record, ...("steps" in record ? record.steps : [])];
  const references = new Map<string, RecordKey>();
  for (const [field, id] of objects.flatMap((object) => Object.entries(object))) {
    const collection = REFERENCE_FIELDS[field];
    if (collection) references.set(String(id), { collection, id: String(id) });
  }
  return [...references.values()];
}

/** Returns the key of a part itself, or of the part that a sequence belongs to. */
export function findPartKey(collection: Collection, record: AnyRecord): RecordKey | undefined {
  if ("partId" in record) return { collection: "parts", id: record.partId };
  return collection === "parts" ? { collection, id: record.id } : undefined;
}
