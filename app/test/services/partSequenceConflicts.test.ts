import { createPart, createSequence } from "../support/recordFactories";
import { createSyncedTablet } from "./createSyncedTablet";

let tablet;

beforeEach(async () => {
  tablet = await createSyncedTablet();
});

test("holds a sequence edit that was made for a discarded part edit", async () => {
  await tablet.savePart({ thicknessMm: 5 });
  await tablet.shop.records.save("sequences", createSequence({ name: "For 5 mm" }));
  tablet.server.saveRecord("parts", createPart({ name: "Renamed" }));
  await tablet.syncNow();

  await tablet.shop.sync.takeServer({ collection: "parts", id: "part-1" });
  await tablet.syncNow();

  expect(await tablet.listQueue()).toMatchObject([{ id: "sequence-1", status: "conflict" }]);
  expect(tablet.server.findRecord("sequences", "sequence-1").version).toBe(1);
});

test("holds a part's delete when someone has edited its sequence since", async () => {
  await tablet.shop.records.delete("parts", "part-1");
  tablet.server.saveRecord("sequences", createSequence({ name: "Corrected" }));

  await tablet.syncNow();

  expect(await tablet.listQueue()).toMatchObject([{ operation: "delete", status: "conflict" }]);
});

test("settles two saves of a sequence that differ only in their time", async () => {
  await tablet.shop.records.save(
    "sequences",
    createSequence({ savedAt: "2026-02-01T08:00:00.000Z" }),
  );
  tablet.server.saveRecord("sequences", createSequence({ savedAt: "2026-02-01T08:01:00.000Z" }));

  await tablet.syncNow();

  expect(await tablet.listQueue()).toEqual([]);
});

test("sends a later choice of variant although the sequence has a newer version", async () => {
  const savedAt = "2026-02-01T08:05:00.000Z";
  await tablet.shop.records.save("sequences", createSequence({ savedAt }));
  tablet.server.saveRecord("sequences", createSequence({ savedAt: "2026-02-01T08:01:00.000Z" }));

  await tablet.syncNow();

  expect(tablet.server.findRecord("sequences", "sequence-1")).toMatchObject({
    savedAt,
    version: 3,
  });
});
