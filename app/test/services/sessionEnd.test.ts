import { createPart } from "../support/recordFactories";
import { createSyncedTablet } from "./createSyncedTablet";

let tablet;

beforeEach(async () => {
  tablet = await createSyncedTablet();
  await tablet.savePart({ name: "Unsent" });
  await tablet.shop.parts.saveDraft({ id: "draft-1", name: "Draft", sketch: [], content: {} });
  await tablet.shop.localState.set("run", { stepIndex: 1 });
});

function getServerPartName() {
  return tablet.server.findRecord("parts", "part-1").name;
}

describe("an expired session", () => {
  beforeEach(() => tablet.server.expireSessions(tablet.account));

  test("signs out with the reason", async () => {
    await tablet.syncNow();
    expect(tablet.session).toMatchObject({
      status: "signedOut",
      signOutReason: "expired",
      lastUsername: "user1",
    });
  });

  test("keeps the queue for the next sign-in", async () => {
    await tablet.syncNow();
    await tablet.restart();
    await tablet.signIn(tablet.account);
    expect(getServerPartName()).toBe("Unsent");
  });

  test("keeps a save that an editor makes while it unmounts", async () => {
    const { records } = tablet.shop;
    await tablet.syncNow();
    await records.save("parts", createPart({ name: "Last edit" }));
    await tablet.signIn(tablet.account);
    expect(getServerPartName()).toBe("Last edit");
  });
});

describe("signing out", () => {
  test("erases the tokens and the records that have no unsent edit, offline too", async () => {
    tablet.network.setOnline(false);
    await tablet.services.session.signOut();
    expect(tablet.storage.selectRows("select key from settings")).toEqual([["serverUrl"]]);
    expect(tablet.storage.selectRows("select id from records")).toEqual([["part-1"]]);
  });

  test("revokes the session on the server", async () => {
    await tablet.services.session.signOut();
    await tablet.clock.advanceTime(0);
    expect([...tablet.server.state.sessionsByAccessToken.values()]).toMatchObject([
      { isRevoked: true },
    ]);
  });

  test("ignores a pull that is still in flight", async () => {
    tablet.server.saveRecord("parts", createPart({ id: "late" }));
    tablet.network.injectFault({
      operation: "GET /changes",
      beforeResponse: tablet.services.session.signOut,
    });
    await tablet.syncNow();
    expect(tablet.storage.selectRows("select id from records")).toEqual([["part-1"]]);
  });
});

describe("a second user on the tablet", () => {
  beforeEach(async () => {
    await tablet.services.session.signOut();
    await tablet.signIn(tablet.server.createAccount());
    await tablet.clock.advanceTime(120_000);
  });

  test("does not see the first user's work", async () => {
    expect(await tablet.listPartNames()).toEqual(["U channel"]);
    expect(await tablet.listPartNames("unsent")).toEqual([]);
    expect(await tablet.listQueue()).toEqual([]);
    expect(await tablet.shop.localState.get("run")).toBeNull();
  });

  test("does not send the first user's work", () => {
    expect(tablet.listWrites()).toEqual([]);
  });

  test("leaves that work for the first user's next sign-in", async () => {
    await tablet.services.session.signOut();
    await tablet.signIn(tablet.account);
    expect(await tablet.listPartNames()).toEqual(["Unsent", "Draft"]);
    expect(getServerPartName()).toBe("Unsent");
  });
});

describe("a removed member", () => {
  beforeEach(async () => {
    tablet.server.updateAccount(tablet.account, { status: "removed" });
    await tablet.clock.advanceTime(1000);
  });

  test("has no shop, also after an offline restart", async () => {
    tablet.network.setOnline(false);
    await tablet.restart();
    expect(tablet.session).toMatchObject({ status: "removed", shop: undefined });
  });

  test("keeps no server copy and no local state", () => {
    expect(
      tablet.storage.selectRows("select id from records where server_copy is not null"),
    ).toEqual([]);
    expect(tablet.storage.selectRows("select key from local_state")).toEqual([]);
  });

  test("sends the unsent edits after being approved again", async () => {
    tablet.server.approveAccount(tablet.account);
    await tablet.services.session.refreshAccount();
    await tablet.syncNow();
    expect(getServerPartName()).toBe("Unsent");
  });
});

test("an account that has moved to another shop does not send the old shop's edits", async () => {
  tablet.server.updateAccount(tablet.account, { shop: tablet.server.createShop("Other shop") });
  await tablet.clock.advanceTime(120_000);
  expect(tablet.listWrites()).toEqual([]);
  expect(await tablet.listPartNames()).toEqual([]);
});

test("unsent edits follow the server to a new address", async () => {
  await tablet.services.session.signOut();
  await tablet.services.session.setServerUrl("moved.test");
  await tablet.signIn(tablet.account);
  expect(getServerPartName()).toBe("Unsent");
});
