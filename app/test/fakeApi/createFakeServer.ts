import { randomUUID } from "node:crypto";

import { COLLECTIONS, isLive } from "../../src/services/api/recordRules";
import type { Collection, RecordInput, RecordOf, Role } from "../../src/services/api/records";
import { authRoutes, revokeSessions } from "./authRoutes";
import {
  approveApplicant,
  memberRoutes,
  rejectApplicant,
  requestAccess,
  updateMember,
} from "./memberRoutes";
import { recordRoutes } from "./recordRoutes";
import { createBackup, stampRecord, storeRecord, storeTombstone } from "./recordStore";
import { createRouter } from "./router";
import { addShop, createState, type FakeAccount } from "./state";

export type SeedRecords = { [Name in Collection]?: RecordOf<Name>[] };
export type AccountOptions = Partial<FakeAccount> & { rejectionReason?: string };
export type FakeServer = ReturnType<typeof createFakeServer>;

/** An in-memory server with the operations that the app calls, and one shop. */
export function createFakeServer(getCurrentTime = () => new Date()) {
  const state = createState(getCurrentTime);
  const shop = addShop(state, "Test shop");
  const otherMember = { id: randomUUID(), shop } as FakeAccount;

  /** Adds an approved operator of `shop`, unless `options` say otherwise. */
  function createAccount(options: AccountOptions = {}) {
    const number = state.accounts.length + 1;
    const { id = randomUUID(), username = `user${number}`, password = "test password" } = options;
    const {
      name = `Test user ${number}`,
      status = "approved",
      rejectionReason = "Unknown applicant",
    } = options;
    const { name: shopName, code: shopCode } = options.shop ?? shop;
    const account: FakeAccount = { id, username, password, status: "none" };
    state.accounts.push(account);
    if (status !== "none") requestAccess(state, account, { name, shopName, shopCode });
    if (status === "rejected") rejectApplicant(state, account, rejectionReason);
    if (status === "approved" || status === "removed")
      approveApplicant(state, account, options.role);
    account.status = status;
    return account;
  }

  /** Stores the records as they are, with their versions, owners and timestamps. */
  function seedRecords(records: SeedRecords) {
    for (const collection of COLLECTIONS) {
      for (const record of records[collection] ?? [])
        storeRecord(state, shop, collection, { ...record, shopId: shop.id });
    }
  }

  return {
    state,
    shop,
    handleRequest: createRouter(state, [...authRoutes, ...memberRoutes, ...recordRoutes]),

    createShop: (name: string) => addShop(state, name),
    createAccount,
    approveAccount: (account: FakeAccount, role?: Role) => approveApplicant(state, account, role),
    rejectAccount: (account: FakeAccount, reason: string) =>
      rejectApplicant(state, account, reason),
    /** For example `{ role: "operator" }` or `{ status: "removed" }`. */
    updateAccount: (account: FakeAccount, changes: Partial<FakeAccount>) =>
      updateMember(state, account, changes),
    /** The next request gets 401, and a refresh succeeds. */
    expireAccessTokens: () => state.sessionsByAccessToken.clear(),
    /** The next request gets 401, and so does a refresh. */
    expireSessions: (account: FakeAccount) => revokeSessions(state, account),

    seedRecords,
    /** Writes the record's next version, as another member would. */
    saveRecord: <Name extends Collection>(collection: Name, record: RecordInput<Name>) =>
      storeRecord(state, shop, collection, stampRecord(state, otherMember, collection, record)),
    deleteRecord: (collection: Collection, id: string) =>
      storeTombstone(state, shop, collection, id),
    /** Also finds a tombstone. */
    findRecord: <Name extends Collection>(collection: Name, id: string) =>
      shop.records[collection].get(id) as RecordOf<Name> | undefined,
    listLiveRecords: <Name extends Collection>(collection: Name) =>
      [...shop.records[collection].values()].filter(isLive) as RecordOf<Name>[],
    createBackup: () => createBackup(state, shop),
  };
}
