import { createPart, createSequence } from "../support/recordFactories";
import { createSyncedTablet } from "./createSyncedTablet";

const DRAFT = { id: "part-1", version: 1, name: "Draft", sketch: [], content: { lengthText: "5" } };

let tablet;

beforeEach(async () => {
  const sequences = [
    createSequence({ id: "active", name: "Active", savedAt: "2026-01-09T08:00:00.000Z" }),
    createSequence({ id: "older", name: "Older" }),
  ];
  tablet = await createSyncedTablet({ records: { sequences } });
});

async function listSequenceNames(partId: string) {
  return (await tablet.shop.parts.listSequences(partId)).map(({ name }) => name);
}

test("lists the sequence that was saved last first", async () => {
  await tablet.shop.records.save("sequences", createSequence({ id: "older", name: "Edited" }));
  expect(await listSequenceNames("part-1")).toEqual(["Edited", "Active"]);
});

test("a deleted part takes its draft and sequences at once", async () => {
  await tablet.shop.parts.saveDraft(DRAFT);
  await tablet.shop.records.delete("parts", "part-1");
  expect(await tablet.listPartNames()).toEqual([]);
  expect(await listSequenceNames("part-1")).toEqual([]);
});

test("a deleted part takes its sequences on the server", async () => {
  await tablet.shop.records.save("sequences", createSequence({ id: "unsent", version: 0 }));
  await tablet.shop.records.delete("parts", "part-1");
  await tablet.syncNow();
  expect(tablet.listWrites()).toEqual(["DELETE /parts/part-1"]);
  expect(tablet.server.listLiveRecords("sequences")).toEqual([]);
});

test("a duplicate has its own sequences, with the same one active", async () => {
  const copyId = await tablet.shop.parts.duplicate("part-1", "Copy");
  await tablet.syncNow();
  expect(await listSequenceNames(copyId)).toEqual(["Active", "Older"]);
  expect(tablet.server.listLiveRecords("sequences")).toHaveLength(4);
});

test("renaming an unknown part rejects with not_found", async () => {
  await expect(tablet.shop.parts.rename("unknown", "Name")).rejects.toMatchObject({
    code: "not_found",
  });
});

describe("a draft", () => {
  beforeEach(() => tablet.shop.parts.saveDraft(DRAFT));

  test("survives a restart and is never sent", async () => {
    await tablet.restart();
    await tablet.syncNow();
    expect((await tablet.shop.parts.find("part-1")).draft).toMatchObject(DRAFT);
    expect(tablet.listWrites()).toEqual([]);
  });

  test("is removed when its part is saved", async () => {
    await tablet.savePart({ name: "Complete" });
    expect(await tablet.listPartNames()).toEqual(["Complete"]);
  });

  test("can be discarded", async () => {
    await tablet.shop.parts.discardDraft("part-1");
    expect(await tablet.listPartNames()).toEqual(["U channel"]);
  });

  test("is renamed with its part", async () => {
    await tablet.shop.parts.rename("part-1", "Renamed");
    expect(await tablet.shop.parts.find("part-1")).toMatchObject({
      part: { name: "Renamed" },
      draft: { name: "Renamed" },
    });
  });

  test("is duplicated with its part, without the original's version", async () => {
    const { draft } = await tablet.shop.parts.find(
      await tablet.shop.parts.duplicate("part-1", "Copy"),
    );
    expect(draft).toMatchObject({ name: "Copy", content: DRAFT.content });
    expect(draft.version).toBeUndefined();
  });

  test("stays listed when someone else deletes its part", async () => {
    tablet.server.deleteRecord("parts", "part-1");
    await tablet.syncNow();
    expect(await tablet.listPartNames()).toEqual(["Draft"]);
  });
});

describe("countPartsUsing", () => {
  test.each([
    ["materials", "material-1", 2],
    ["machines", "machine-1", 1],
    ["tools", "die-v16-85", 1],
    ["tools", "die-v16", 0],
  ])("counts each part once for %s %s", async (collection, id, expectedCount) => {
    await tablet.shop.records.save("parts", createPart({ id: "no-sequence", version: 0 }));
    expect(await tablet.shop.records.countPartsUsing(collection, id)).toBe(expectedCount);
  });

  test("ignores deleted sequences", async () => {
    await tablet.shop.records.delete("sequences", "active");
    await tablet.shop.records.delete("sequences", "older");
    expect(await tablet.shop.records.countPartsUsing("machines", "machine-1")).toBe(0);
  });

  test("ignores the sequences of a deleted part", async () => {
    await tablet.shop.records.delete("parts", "part-1");
    expect(await tablet.shop.records.countPartsUsing("machines", "machine-1")).toBe(0);
  });
});
