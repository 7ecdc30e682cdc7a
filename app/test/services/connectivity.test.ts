import { createDie, createPart } from "../support/recordFactories";
import { createSyncedTablet } from "./createSyncedTablet";

let tablet;

beforeEach(async () => {
  tablet = await createSyncedTablet();
});

describe("failed requests", () => {
  test.each([
    ["a network failure", { lose: "request" }],
    ["a captive portal's page", { response: { status: 200, body: "<html>Log in</html>" } }],
    ["a captive portal's JSON", { response: { status: 200, body: { status: "ok" } } }],
    ["a proxy's 401", { response: { status: 401, body: "Unauthorized" } }],
    ["a proxy's 404", { response: { status: 404, body: "Not found" } }],
    ["a proxy's 502", { response: { status: 502, body: "Bad gateway" } }],
    ["the server's 503", { problem: "service_unavailable" }],
  ])("%s means offline, and the edit stays queued", async (_, fault) => {
    tablet.network.injectFault({ operation: "PUT", ...fault });
    await tablet.savePart({ name: "Mine" });
    await tablet.syncNow();
    expect(tablet.getSyncState().isOnline).toBe(false);
    expect(await tablet.listQueue()).toMatchObject([{ status: "waiting" }]);
  });

  test("a request times out after 15 s", async () => {
    tablet.network.injectFault({ delayMs: 60_000 });
    void tablet.syncNow();
    await tablet.clock.advanceTime(14_999);
    expect(tablet.getSyncState()).toMatchObject({ isOnline: true, isSyncing: true });
    await tablet.clock.advanceTime(1);
    expect(tablet.getSyncState()).toMatchObject({ isOnline: false, isSyncing: false });
  });

  test("probes /health after 1, 2, 4, 8 and then every 15 s", async () => {
    tablet.network.injectFault({ lose: "request", count: Infinity });
    await tablet.syncNow();
    for (const [index, delayMs] of [1000, 2000, 4000, 8000, 15_000, 15_000].entries()) {
      await tablet.clock.advanceTime(delayMs - 1);
      expect(tablet.network.listRequests("GET /health")).toHaveLength(index);
      await tablet.clock.advanceTime(1);
      expect(tablet.network.listRequests("GET /health")).toHaveLength(index + 1);
    }
  });

  test("stays offline while /health answers with another body", async () => {
    tablet.network.setOnline(false);
    await tablet.clock.advanceTime(0);
    tablet.network.injectFault({ operation: "GET /health", response: { status: 200, body: "OK" } });
    tablet.network.setOnline(true);
    await tablet.clock.advanceTime(0);
    expect(tablet.getSyncState().isOnline).toBe(false);
    await tablet.clock.advanceTime(1000);
    expect(tablet.getSyncState()).toMatchObject({ isOnline: true, errorCode: undefined });
  });

  test("waits for Retry-After", async () => {
    tablet.network.injectFault({
      operation: "PUT",
      response: { status: 429, headers: { "retry-after": "30" } },
    });
    await tablet.savePart({ name: "Mine" });
    await tablet.syncNow();
    await tablet.clock.advanceTime(29_999);
    expect(tablet.listWrites()).toHaveLength(1);
    await tablet.clock.advanceTime(1);
    expect(await tablet.listQueue()).toEqual([]);
  });
});

describe("triggers", () => {
  test("sends a save within 200 ms", async () => {
    await tablet.savePart({ name: "Mine" });
    await tablet.clock.advanceTime(200);
    expect(tablet.server.findRecord("parts", "part-1").name).toBe("Mine");
  });

  test("syncs when the app returns to the foreground", async () => {
    tablet.network.listOpenSockets()[0].close();
    tablet.server.saveRecord("parts", createPart({ name: "Theirs" }));
    tablet.network.emitForeground();
    await tablet.clock.advanceTime(0);
    expect(await tablet.listPartNames()).toEqual(["Theirs"]);
  });

  test("requests during a cycle share one later cycle", async () => {
    const initialPullCount = tablet.network.listRequests("GET /changes").length;
    tablet.network.injectFault({ delayMs: 1000 });
    for (let count = 0; count < 5; count += 1) {
      void tablet.syncNow();
      await tablet.clock.advanceTime(100);
    }
    await tablet.clock.advanceTime(1000);
    expect(tablet.network.listRequests("GET /changes")).toHaveLength(initialPullCount + 2);
  });
});

describe("live events", () => {
  async function expectLiveUpdate() {
    const die = tablet.server.saveRecord("tools", createDie({ name: "Reground" }));
    await tablet.clock.advanceTime(0);
    expect(await tablet.shop.records.find("tools", die.id)).toEqual(die);
  }

  test("pulls a change as soon as it is announced", expectLiveUpdate);

  test("reconnects after the socket closes", async () => {
    tablet.network.listOpenSockets()[0].close();
    await tablet.clock.advanceTime(1000);
    await expectLiveUpdate();
  });

  test("reconnects with a new token after 4401", async () => {
    tablet.server.expireAccessTokens();
    tablet.network.listOpenSockets()[0].close(4401);
    await tablet.clock.advanceTime(1000);
    await expectLiveUpdate();
  });

  test("updates the count of pending requests", async () => {
    tablet.server.createAccount({ status: "pending" });
    await tablet.clock.advanceTime(0);
    expect(tablet.session.me.pendingRequestCount).toBe(1);
  });

  test("closes the socket on sign-out", async () => {
    await tablet.services.session.signOut();
    expect(tablet.network.listOpenSockets()).toEqual([]);
  });
});

test("starts offline with the stored session and records", async () => {
  tablet.network.setOnline(false);
  await tablet.restart();
  await tablet.clock.advanceTime(60_000);
  expect(tablet.getSyncState()).toMatchObject({ isOnline: false, isLoaded: true });
  expect(await tablet.listPartNames()).toEqual(["U channel"]);
});
