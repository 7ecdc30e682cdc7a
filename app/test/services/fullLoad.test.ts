import { createPart } from "../support/recordFactories";
import { createSyncedTablet } from "./createSyncedTablet";

test("an interrupted first load resumes at its cursor", async () => {
  const tablet = await createSyncedTablet({ status: "signedOut" });
  tablet.server.state.pageSize = 2;
  tablet.network.injectFault({
    operation: "GET /changes",
    beforeResponse: () => tablet.network.setOnline(false),
  });
  await tablet.signIn(tablet.account);
  await tablet.restart();
  expect(tablet.getSyncState().isLoaded).toBe(false);

  tablet.network.setOnline(true);
  await tablet.syncNow();
  expect(tablet.getSyncState().isLoaded).toBe(true);
  expect(
    tablet.network.listRequests("GET /changes").filter(({ query }) => !query.cursor),
  ).toHaveLength(1);
  expect(await tablet.listPartNames()).toEqual(["U channel"]);
});

describe("after the server is restored from a backup", () => {
  let tablet;
  let restoreBackup;

  beforeEach(async () => {
    tablet = await createSyncedTablet();
    tablet.server.state.pageSize = 3;
    restoreBackup = tablet.server.createBackup();
  });

  async function loseSyncedEdit(changes) {
    await tablet.savePart(changes);
    await tablet.syncNow();
    restoreBackup();
  }

  test("sends the queue", async () => {
    await tablet.savePart({ name: "Mine" });
    restoreBackup();
    await tablet.syncNow();
    expect(tablet.server.findRecord("parts", "part-1").name).toBe("Mine");
    expect(await tablet.listQueue()).toEqual([]);
  });

  test.each([
    ["a record that the server lacks", { id: "new", version: 0 }],
    ["an edit that the server lacks", { id: "part-1" }],
  ])("offers %s, and keep mine sends it again", async (_, fields) => {
    await loseSyncedEdit({ ...fields, name: "Mine" });
    await tablet.syncNow();
    const queue = await tablet.listQueue();
    expect(queue).toMatchObject([{ id: fields.id, status: "conflict" }]);

    await tablet.shop.sync.keepMine(queue[0]);
    await tablet.syncNow();
    expect(tablet.server.findRecord("parts", fields.id).name).toBe("Mine");
  });

  test("take server removes a record that the server lacks", async () => {
    await loseSyncedEdit({ id: "new", version: 0, name: "Mine" });
    await tablet.syncNow();
    await tablet.shop.sync.takeServer({ collection: "parts", id: "new" });
    expect(await tablet.listPartNames()).toEqual(["U channel"]);
  });

  test("withdraws an offer when another device has sent the record", async () => {
    await loseSyncedEdit({ id: "new", version: 0 });
    await tablet.syncNow();
    tablet.server.saveRecord("parts", createPart({ id: "new" }));
    await tablet.syncNow();
    expect(await tablet.listQueue()).toEqual([]);
  });

  test("does not overwrite another edit that has reused a version number", async () => {
    await loseSyncedEdit({ name: "Mine" });
    tablet.server.saveRecord("parts", createPart({ name: "Theirs" }));
    await tablet.savePart({ name: "Mine again", version: 2 });
    await tablet.syncNow();
    expect(await tablet.listQueue()).toMatchObject([
      { status: "conflict", serverRecord: { name: "Theirs" } },
    ]);
  });
});
