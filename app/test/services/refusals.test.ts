import { createMaterial, createSequence } from "../support/recordFactories";
import { createSyncedTablet } from "./createSyncedTablet";

let tablet;

beforeEach(async () => {
  tablet = await createSyncedTablet();
});

test("holds a refused edit with its code and field", async () => {
  await tablet.savePart({ thicknessMm: 99 });
  await tablet.clock.advanceTime(120_000);
  expect(await tablet.listQueue()).toMatchObject([
    { status: "refused", refusal: { code: "validation_failed", field: "thicknessMm" } },
  ]);
  expect(tablet.listWrites()).toHaveLength(1);
});

test("holds only the refused record and its dependants", async () => {
  await tablet.savePart({ thicknessMm: 99 });
  await tablet.shop.records.save("sequences", createSequence({ name: "Mine" }));
  await tablet.savePart({ id: "unrelated", version: 0 });
  await tablet.syncNow();
  expect(await tablet.listQueue()).toMatchObject([
    { id: "part-1", status: "refused", isBlocked: false },
    { id: "sequence-1", status: "waiting", isBlocked: true, part: { thicknessMm: 99 } },
  ]);
});

test("sends a refused record again when it is edited", async () => {
  await tablet.savePart({ thicknessMm: 99 });
  await tablet.syncNow();
  await tablet.savePart({ thicknessMm: 9 });
  await tablet.syncNow();
  expect(tablet.server.findRecord("parts", "part-1").thicknessMm).toBe(9);
});

test("a later edit supersedes one that is refused in flight", async () => {
  tablet.network.injectFault({
    operation: "PUT",
    beforeResponse: () => tablet.savePart({ thicknessMm: 9 }),
  });
  await tablet.savePart({ thicknessMm: 99 });
  await tablet.syncNow();
  expect(tablet.server.findRecord("parts", "part-1").thicknessMm).toBe(9);
});

test("retry sends an edit that the user's role did not allow before", async () => {
  tablet.server.updateAccount(tablet.account, { role: "operator" });
  await tablet.shop.records.save("materials", createMaterial({ name: "Mine" }));
  await tablet.syncNow();
  const [entry] = await tablet.listQueue();
  expect(entry.refusal.code).toBe("role_required");

  tablet.server.updateAccount(tablet.account, { role: "setup" });
  await tablet.shop.sync.retry(entry);
  await tablet.syncNow();
  expect(tablet.server.findRecord("materials", "material-1").name).toBe("Mine");
});

test("discard restores the server's copy", async () => {
  await tablet.savePart({ name: "Mine", thicknessMm: 99 });
  await tablet.syncNow();
  await tablet.shop.sync.discard({ collection: "parts", id: "part-1" });
  expect(await tablet.listPartNames()).toEqual(["U channel"]);
});

test("discarding a refused new part removes it and its sequences", async () => {
  tablet.network.injectFault({ operation: "POST", response: { status: 413, body: "Too large" } });
  const id = await tablet.shop.parts.duplicate("part-1", "Copy");
  await tablet.syncNow();
  await tablet.shop.sync.discard({ collection: "parts", id });
  expect(await tablet.listQueue()).toEqual([]);
  expect(await tablet.listPartNames()).toEqual(["U channel"]);
});

test("retries after two 500s", async () => {
  tablet.network.injectFault({ operation: "PUT", problem: "internal_error", count: 2 });
  await tablet.savePart({ name: "Mine" });
  await tablet.clock.advanceTime(10_000);
  expect(tablet.server.findRecord("parts", "part-1").name).toBe("Mine");
});

test("holds an edit after its third 500", async () => {
  tablet.network.injectFault({ operation: "PUT", problem: "internal_error", count: 3 });
  await tablet.savePart({ name: "Mine" });
  await tablet.clock.advanceTime(10_000);
  expect(await tablet.listQueue()).toMatchObject([{ refusal: { code: "internal_error" } }]);
});
