import { COLLECTION_PATHS } from "../../src/services/api/recordRequests";
import { COLLECTIONS, isLive } from "../../src/services/api/recordRules";
import type { Collection } from "../../src/services/api/records";
import { ProblemError } from "./problems";
import { stampRecord, storeRecord, storeTombstone } from "./recordStore";
import type { Route, RouteContext } from "./router";
import type { FakeResponse, FakeShop } from "./state";
import { validateBody, validateFlanges } from "./validation";

const RESOURCES = {
  materials: { schema: "Material", access: "setup" },
  machines: { schema: "Machine", access: "setup" },
  tools: { schema: "Tool", access: "setup" },
  parts: { schema: "Part", access: "member" },
  sequences: { schema: "Sequence", access: "member" },
  testBends: { schema: "TestBend", access: "member" },
} as const;

const REFERENCE_FIELDS = {
  partId: "parts",
  machineId: "machines",
  materialId: "materials",
  punchId: "tools",
  dieId: "tools",
};

/** A reference to a tombstone is valid, unless it is a part's. */
function checkReferences(shop: FakeShop, object, pathPrefix = "") {
  for (const [field, collection] of Object.entries(REFERENCE_FIELDS)) {
    const target = shop.records[collection].get(object[field]);
    if (field in object && (!target || (collection === "parts" && !isLive(target)))) {
      throw new ProblemError("reference_not_found", { field: pathPrefix + field });
    }
  }
  object.steps?.forEach((step, index) => checkReferences(shop, step, `steps.${index}.`));
}

function getWritableRecord({ account, id }: RouteContext, collection: Collection, version: number) {
  const currentRecord = account.shop.records[collection].get(id);
  if (!currentRecord) throw new ProblemError("not_found");
  if (
    collection === "testBends" &&
    account.role === "operator" &&
    currentRecord.ownerId !== account.id
  ) {
    throw new ProblemError("role_required");
  }
  const isDeletedPart = collection === "parts" && !isLive(currentRecord);
  if (currentRecord.version !== version || isDeletedPart)
    throw new ProblemError("version_conflict", { currentRecord });
  return currentRecord;
}

function parseRecord({ state, account, body }: RouteContext, collection: Collection) {
  const record = stampRecord(state, account, collection, body);
  validateBody(RESOURCES[collection].schema, record);
  if (collection === "parts") validateFlanges(record.flanges);
  return record;
}

function createRecord(context: RouteContext, collection: Collection) {
  const { shop } = context.account;
  const record = parseRecord(context, collection);
  const currentRecord = shop.records[collection].get(record.id);
  if (currentRecord) throw new ProblemError("version_conflict", { currentRecord });
  checkReferences(shop, record);
  return { status: 201, body: storeRecord(context.state, shop, collection, record) };
}

function updateRecord(context: RouteContext, collection: Collection) {
  const { shop } = context.account;
  const record = parseRecord(context, collection);
  getWritableRecord(context, collection, context.body.version);
  checkReferences(shop, record);
  return { status: 200, body: storeRecord(context.state, shop, collection, record) };
}

function deleteRecord(context: RouteContext, collection: Collection) {
  const { state, account, id, query } = context;
  const record = getWritableRecord(context, collection, query.version);
  const tombstone = isLive(record) ? storeTombstone(state, account.shop, collection, id) : record;
  return { status: 200, body: tombstone };
}

function writeIdempotently(context: RouteContext, write: () => FakeResponse) {
  const { account, idempotencyKey, method, path, query, body } = context;
  const results = account.shop.resultsByIdempotencyKey;
  const key = `${account.id}/${idempotencyKey}`;
  const fingerprint = JSON.stringify([method, path, query, body]);
  const result = results.get(key) ?? { fingerprint, response: write() };
  if (result.fingerprint !== fingerprint) throw new ProblemError("idempotency_key_reused");
  if (idempotencyKey) results.set(key, result);
  return result.response;
}

function listChanges({ state, account: { shop }, query }: RouteContext) {
  const [epoch, start] = query.cursor
    ? String(query.cursor).split(".").map(Number)
    : [state.epoch, 0];
  if (epoch !== state.epoch || start > shop.changeLog.length)
    throw new ProblemError("cursor_expired");
  const end = Math.min(start + state.pageSize, shop.changeLog.length);
  const changes = Object.fromEntries(COLLECTIONS.map((collection) => [collection, []]));
  for (const { collection, record } of shop.changeLog.slice(start, end)) {
    if (shop.records[collection].get(record.id) === record) changes[collection].push(record);
  }
  const hasMore = end < shop.changeLog.length;
  return { status: 200, body: { ...changes, cursor: `${epoch}.${end}`, hasMore } };
}

function createWriteRoutes(collection: Collection): Route[] {
  const path = COLLECTION_PATHS[collection];
  const writes = {
    [`POST ${path}`]: createRecord,
    [`PUT ${path}/{id}`]: updateRecord,
    [`DELETE ${path}/{id}`]: deleteRecord,
  };
  return Object.entries(writes).map(([operation, write]) => ({
    operation,
    access: RESOURCES[collection].access,
    handle: (context) => writeIdempotently(context, () => write(context, collection)),
  }));
}

export const recordRoutes: Route[] = [
  ...COLLECTIONS.flatMap(createWriteRoutes),
  { operation: "GET /changes", access: "member", handle: listChanges },
];
