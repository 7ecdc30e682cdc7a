import {
  createDie,
  createMachine,
  createMaterial,
  createPart,
  createSequence,
  createTestBend,
} from "../support/recordFactories";
import { createSyncedTablet } from "./createSyncedTablet";

const RENAMES = { local: { name: "Mine" }, remote: { name: "Theirs" } };
const CASES = [
  { collection: "parts", record: createPart(), ...RENAMES },
  { collection: "sequences", record: createSequence(), ...RENAMES },
  { collection: "machines", record: createMachine(), ...RENAMES },
  { collection: "tools", record: createDie(), ...RENAMES },
  { collection: "materials", record: createMaterial(), ...RENAMES },
  {
    collection: "testBends",
    record: createTestBend(),
    local: { depthMm: 5 },
    remote: { depthMm: 7 },
  },
];

let tablet;

beforeEach(async () => {
  tablet = await createSyncedTablet();
});

async function syncUntilConflict() {
  await tablet.syncNow();
  const [entry] = await tablet.listQueue();
  expect(entry.status).toBe("conflict");
  return entry;
}

async function keepMineAndSync(entry) {
  const resolution = await tablet.shop.sync.keepMine(entry);
  await tablet.syncNow();
  return resolution;
}

describe.each(CASES)("$collection", ({ collection, record, local, remote }) => {
  async function editOnBothSides() {
    await tablet.shop.records.save(collection, { ...record, ...local });
    tablet.server.saveRecord(collection, { ...record, ...remote });
    return syncUntilConflict();
  }

  test("a conflict has both versions, and the local one stays visible", async () => {
    expect(await editOnBothSides()).toMatchObject({ localRecord: local, serverRecord: remote });
    expect(await tablet.shop.records.find(collection, record.id)).toMatchObject(local);
  });

  test("keep mine overwrites the server's version", async () => {
    await keepMineAndSync(await editOnBothSides());
    expect(tablet.server.findRecord(collection, record.id)).toMatchObject({ ...local, version: 3 });
  });

  test("take server drops the local edit", async () => {
    await tablet.shop.sync.takeServer(await editOnBothSides());
    expect(await tablet.shop.records.find(collection, record.id)).toMatchObject(remote);
  });

  test("keep mine deletes a record that someone else has edited", async () => {
    await tablet.shop.records.delete(collection, record.id);
    tablet.server.saveRecord(collection, { ...record, ...remote });
    await keepMineAndSync(await syncUntilConflict());
    expect(tablet.server.findRecord(collection, record.id)).toHaveProperty("deletedAt");
  });

  test("two deletes are no conflict", async () => {
    await tablet.shop.records.delete(collection, record.id);
    tablet.server.deleteRecord(collection, record.id);
    await tablet.syncNow();
    expect(await tablet.listQueue()).toEqual([]);
  });

  test("two equal edits are no conflict", async () => {
    await tablet.shop.records.save(collection, { ...record, ...local });
    tablet.server.saveRecord(collection, { ...record, ...local });
    await tablet.syncNow();
    expect(await tablet.listQueue()).toEqual([]);
  });
});

test.each(CASES.filter(({ collection }) => collection !== "parts"))(
  "keep mine restores a deleted record of $collection",
  async ({ collection, record, local }) => {
    await tablet.shop.records.save(collection, { ...record, ...local });
    tablet.server.deleteRecord(collection, record.id);
    await keepMineAndSync(await syncUntilConflict());
    expect(tablet.server.listLiveRecords(collection)).toContainEqual(
      expect.objectContaining({ id: record.id, ...local }),
    );
  },
);

describe("a part in conflict", () => {
  let entry;

  beforeEach(async () => {
    await tablet.savePart({ name: "Mine" });
    tablet.server.saveRecord("parts", createPart({ name: "Theirs" }));
    entry = await syncUntilConflict();
  });

  test("stays in conflict when it is edited again", async () => {
    await tablet.savePart({ name: "Mine again" });
    expect(await tablet.listQueue()).toMatchObject([
      { status: "conflict", localRecord: { name: "Mine again" } },
    ]);
  });

  test("conflicts again with a version that the user has not seen", async () => {
    tablet.server.saveRecord("parts", createPart({ name: "Theirs again" }));
    await tablet.syncNow();
    await tablet.shop.sync.keepMine(entry);
    expect((await syncUntilConflict()).serverRecord.name).toBe("Theirs again");
  });

  test("accepts the open editor's next save after keep mine", async () => {
    await keepMineAndSync(entry);
    await tablet.savePart({ name: "Mine again" });
    await tablet.syncNow();
    expect(tablet.server.findRecord("parts", "part-1").name).toBe("Mine again");
  });
});

test("take server brings back a deleted part with its sequences", async () => {
  await tablet.shop.records.delete("parts", "part-1");
  tablet.server.saveRecord("parts", createPart({ name: "Theirs" }));
  await tablet.shop.sync.takeServer(await syncUntilConflict());
  expect(await tablet.listPartNames()).toEqual(["Theirs"]);
  expect(await tablet.shop.parts.listSequences("part-1")).toHaveLength(1);
});

describe("a part that is deleted on the server", () => {
  beforeEach(async () => {
    tablet.server.saveRecord("sequences", createSequence({ id: "deleted-earlier" }));
    tablet.server.deleteRecord("sequences", "deleted-earlier");
    await tablet.clock.advanceTime(1000);
    tablet.server.deleteRecord("parts", "part-1");
  });

  test("keep mine saves a copy with the sequences that were deleted with it", async () => {
    await tablet.savePart({ name: "Mine" });
    const { copiedPartId } = await keepMineAndSync(await syncUntilConflict());
    expect(tablet.server.listLiveRecords("parts")).toMatchObject([
      { id: copiedPartId, name: "Mine" },
    ]);
    expect(tablet.server.listLiveRecords("sequences")).toMatchObject([{ partId: copiedPartId }]);
  });

  test.each([
    ["an edited", { id: "sequence-1" }],
    ["a new", { id: "new", version: 0 }],
  ])("keep mine on %s sequence saves it with a copy of the part", async (_, fields) => {
    await tablet.shop.records.save("sequences", createSequence({ ...fields, name: "Mine" }));
    const entry = await syncUntilConflict();
    expect(entry.isPartDeleted).toBe(true);
    const { copiedPartId } = await keepMineAndSync(entry);
    expect(tablet.server.listLiveRecords("sequences")).toContainEqual(
      expect.objectContaining({ partId: copiedPartId, name: "Mine" }),
    );
  });

  test("take server drops the edits of its sequences too", async () => {
    await tablet.savePart({ name: "Mine" });
    await tablet.shop.records.save("sequences", createSequence({ name: "Mine" }));
    await tablet.shop.sync.takeServer(await syncUntilConflict());
    expect(await tablet.listQueue()).toEqual([]);
  });
});
