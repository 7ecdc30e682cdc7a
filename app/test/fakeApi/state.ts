import { randomUUID } from "node:crypto";

import { COLLECTIONS } from "../../src/services/api/recordRules";
import type {
  AccessRequest,
  AnyRecord,
  Collection,
  Me,
  Role,
} from "../../src/services/api/records";

export type FakeShop = {
  id: string;
  name: string;
  code: string;
  /** The writes in order. A cursor is an index into it. */
  changeLog: { collection: Collection; record: AnyRecord }[];
  records: Record<Collection, Map<string, AnyRecord>>;
  resultsByIdempotencyKey: Map<string, { fingerprint: string; response: FakeResponse }>;
};

export type FakeAccount = {
  id: string;
  username: string;
  password: string;
  name?: string;
  status: Me["status"];
  role?: Role;
  /** The shop that the account belongs to, or has asked to join. */
  shop?: FakeShop;
  accessRequest?: AccessRequest;
  resetCode?: string;
};

export type FakeSession = { account: FakeAccount; isRevoked: boolean; usedGeneration: number };

export type FakeRequest = {
  method: string;
  path: string;
  query: Record<string, string | number | null | undefined>;
  accessToken?: string;
  idempotencyKey?: string;
  body?: unknown;
};

export type FakeResponse = { status: number; body?: unknown; headers?: Record<string, string> };

export function createState(getCurrentTime: () => Date) {
  return {
    getTimestamp: (offsetMs = 0) => new Date(getCurrentTime().getTime() + offsetMs).toISOString(),
    epoch: 1,
    pageSize: 500,
    shops: [] as FakeShop[],
    accounts: [] as FakeAccount[],
    sessionsByAccessToken: new Map<string, FakeSession>(),
    refreshTokens: new Map<string, { session: FakeSession; generation: number }>(),
    changeListeners: new Set<(shop: FakeShop) => void>(),
  };
}

export type FakeState = ReturnType<typeof createState>;

export function addShop(state: FakeState, name: string): FakeShop {
  const shop = {
    id: randomUUID(),
    name,
    code: `SHOP${String(state.shops.length + 1).padStart(2, "0")}`,
    changeLog: [],
    records: Object.fromEntries(COLLECTIONS.map((collection) => [collection, new Map()])),
    resultsByIdempotencyKey: new Map(),
  } as FakeShop;
  state.shops.push(shop);
  return shop;
}

export function announceChange(state: FakeState, shop: FakeShop) {
  for (const listener of state.changeListeners) listener(shop);
}

/** Ignores letter case, spaces and hyphens, as the server does in shop codes and reset codes. */
export function normalizeCode(code: string) {
  return code.replace(/[\s-]/g, "").toUpperCase();
}
