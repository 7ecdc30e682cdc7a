import { createMaterial, createPart, createSequence } from "../support/recordFactories";
import { createSyncedTablet } from "./createSyncedTablet";

let tablet;

beforeEach(async () => {
  tablet = await createSyncedTablet();
});

describe("merging", () => {
  test("ten offline edits and a restart raise the version by 1", async () => {
    tablet.network.setOnline(false);
    for (let number = 1; number <= 10; number += 1) {
      await tablet.shop.parts.rename("part-1", `Name ${number}`);
      await tablet.syncNow();
    }
    await tablet.restart();
    tablet.network.setOnline(true);
    await tablet.clock.advanceTime(0);
    expect(tablet.server.findRecord("parts", "part-1")).toMatchObject({
      name: "Name 10",
      version: 2,
    });
  });

  test("an edit of an unsent record merges into its create", async () => {
    await tablet.savePart({ id: "new", version: 0, name: "First" });
    await tablet.savePart({ id: "new", version: 0, name: "Second" });
    await tablet.syncNow();
    expect(tablet.server.findRecord("parts", "new")).toMatchObject({ name: "Second", version: 1 });
  });

  test("an unchanged save queues nothing", async () => {
    await tablet.savePart({ blankLengthMm: undefined });
    expect(await tablet.listQueue()).toEqual([]);
  });

  test("deleting an unsent part sends nothing", async () => {
    const copyId = await tablet.shop.parts.duplicate("part-1", "Copy");
    await tablet.shop.records.delete("parts", copyId);
    await tablet.syncNow();
    expect(tablet.listWrites()).toEqual([]);
  });

  test("a part can use a material that was created and deleted offline", async () => {
    await tablet.shop.records.save("materials", createMaterial({ id: "brass", version: 0 }));
    await tablet.savePart({ materialId: "brass" });
    await tablet.shop.records.delete("materials", "brass");
    await tablet.syncNow();
    expect(tablet.server.findRecord("parts", "part-1").materialId).toBe("brass");
    expect(tablet.server.findRecord("materials", "brass")).toHaveProperty("deletedAt");
  });
});

describe("freezing", () => {
  test("repeats a write under the same key after its response is lost", async () => {
    tablet.network.injectFault({ operation: "PUT", lose: "response" });
    await tablet.savePart({ name: "Mine" });
    await tablet.syncNow();
    await tablet.restart();
    await tablet.syncNow();
    const [first, second] = tablet.network.listRequests("PUT");
    expect(second).toEqual(first);
    expect(tablet.server.findRecord("parts", "part-1").version).toBe(2);
    expect(await tablet.listQueue()).toEqual([]);
  });

  test("an edit after a lost response takes the acknowledged version", async () => {
    tablet.network.injectFault({ operation: "PUT", lose: "response" });
    await tablet.savePart({ name: "First" });
    await tablet.syncNow();
    await tablet.savePart({ name: "Second" });
    await tablet.syncNow();
    expect(tablet.server.findRecord("parts", "part-1")).toMatchObject({
      name: "Second",
      version: 3,
    });
  });

  test("keeps an edit that is saved while a request is in flight", async () => {
    tablet.network.injectFault({
      operation: "PUT",
      beforeResponse: () => tablet.savePart({ name: "Second" }),
    });
    await tablet.savePart({ name: "First" });
    await tablet.syncNow();
    expect(tablet.server.findRecord("parts", "part-1")).toMatchObject({
      name: "Second",
      version: 3,
    });
  });

  test("deletes a record whose create may have been applied", async () => {
    tablet.network.injectFault({ operation: "POST", lose: "response" });
    await tablet.savePart({ id: "new", version: 0 });
    await tablet.syncNow();
    await tablet.shop.records.delete("parts", "new");
    await tablet.syncNow();
    expect(tablet.server.findRecord("parts", "new")).toHaveProperty("deletedAt");
  });
});

describe("order", () => {
  test("sends unrelated edits in the order of their first save", async () => {
    await tablet.savePart({ id: "new", version: 0 });
    await tablet.shop.records.delete("testBends", "test-bend-1");
    await tablet.savePart({ name: "Mine" });
    await tablet.savePart({ id: "new", version: 0, name: "Edited" });
    await tablet.syncNow();
    expect(tablet.listWrites()).toEqual([
      "POST /parts",
      "DELETE /test-bends/test-bend-1",
      "PUT /parts/part-1",
    ]);
  });

  test("sends a record before the ones that refer to it", async () => {
    await tablet.shop.records.saveAll([
      { collection: "sequences", record: createSequence({ id: "s", version: 0, partId: "p" }) },
      { collection: "parts", record: createPart({ id: "p", version: 0, materialId: "m" }) },
      { collection: "materials", record: createMaterial({ id: "m", version: 0 }) },
    ]);
    await tablet.syncNow();
    expect(tablet.listWrites()).toEqual(["POST /materials", "POST /parts", "POST /sequences"]);
  });
});

describe("an open editor", () => {
  test("does not conflict with its own acknowledged saves", async () => {
    for (const name of ["First", "Second", "Third"]) {
      await tablet.savePart({ name });
      await tablet.syncNow();
    }
    expect(tablet.server.findRecord("parts", "part-1")).toMatchObject({
      name: "Third",
      version: 4,
    });
  });

  test("conflicts with a change that was pulled after it opened", async () => {
    tablet.server.saveRecord("parts", createPart({ thicknessMm: 3 }));
    await tablet.syncNow();
    await tablet.savePart({ name: "Mine" });
    await tablet.syncNow();
    expect(await tablet.listQueue()).toMatchObject([{ status: "conflict" }]);
  });

  test("conflicts with a change between two of its saves", async () => {
    await tablet.savePart({ name: "First" });
    await tablet.syncNow();
    tablet.server.saveRecord("parts", createPart({ thicknessMm: 3 }));
    await tablet.savePart({ name: "Second" });
    await tablet.syncNow();
    expect(await tablet.listQueue()).toMatchObject([{ status: "conflict" }]);
  });

  test("conflicts when its save merges into an edit of a later version", async () => {
    tablet.server.saveRecord("parts", createPart({ thicknessMm: 3 }));
    await tablet.syncNow();
    await tablet.shop.parts.rename("part-1", "Renamed");
    await tablet.savePart({ name: "Mine" });
    await tablet.syncNow();
    expect(await tablet.listQueue()).toMatchObject([{ status: "conflict" }]);
  });
});
