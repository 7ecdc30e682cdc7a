import { applyMigrations } from "../../src/services/database/applyMigrations";
import migrations from "../../src/services/database/migrations/statements.generated.json";
import { openDatabase } from "../../src/services/database/openDatabase";
import { createTestStorage } from "../support/createTestStorage";
import { createMaterial, createPart } from "../support/recordFactories";
import { createSyncedTablet } from "./createSyncedTablet";

const LATER_MIGRATIONS = [...migrations, ["alter table mutations add note text"]];

describe("a failed local write", () => {
  test("rejects with storage_failed and rolls back all of its records", async () => {
    const tablet = await createSyncedTablet();
    tablet.storage.failStatements(/^insert into "part_entries"/);
    const save = tablet.shop.records.saveAll([
      { collection: "materials", record: createMaterial({ name: "Mine" }) },
      { collection: "parts", record: createPart({ name: "Mine" }) },
    ]);
    await expect(save).rejects.toMatchObject({ code: "storage_failed" });
    expect(await tablet.listQueue()).toEqual([]);
  });

  test("during a pull shows in the sync state and skips no change", async () => {
    const tablet = await createSyncedTablet();
    tablet.server.saveRecord("parts", createPart({ name: "Theirs" }));
    tablet.storage.failStatements();
    await tablet.syncNow();
    expect(tablet.getSyncState()).toMatchObject({ isOnline: true, errorCode: "storage_failed" });
    tablet.storage.clearFailures();
    await tablet.syncNow();
    expect(await tablet.listPartNames()).toEqual(["Theirs"]);
  });

  test("does not stop the app from starting", async () => {
    const tablet = await createSyncedTablet();
    tablet.storage.failStatements();
    await tablet.restart();
    expect(await tablet.listPartNames()).toEqual(["U channel"]);
  });
});

test("preferences outlive a sign-out and a restart", async () => {
  const tablet = await createSyncedTablet();
  await tablet.services.preferences.update({ lengthUnit: "inch" });
  await tablet.services.session.signOut();
  await tablet.restart();
  expect(tablet.services.preferences.store.getState()).toMatchObject({
    lengthUnit: "inch",
    themeMode: "automatic",
  });
});

test("local state outlives a restart until it is deleted", async () => {
  const tablet = await createSyncedTablet();
  await tablet.shop.localState.set("run", { stepIndex: 2 });
  await tablet.restart();
  expect(await tablet.shop.localState.get("run")).toEqual({ stepIndex: 2 });
  await tablet.shop.localState.delete("run");
  expect(await tablet.shop.localState.get("run")).toBeNull();
});

describe("migrations", () => {
  test("a later release runs only its new migrations and keeps the queue", async () => {
    const { storage, savePart } = await createSyncedTablet();
    await savePart({ name: "Mine" });
    await applyMigrations(await storage.openConnection(), LATER_MIGRATIONS);
    expect(storage.selectRows("select record_id, note from mutations")).toEqual([["part-1", null]]);
  });

  test("a failed migration leaves the database unchanged", async () => {
    const storage = await createTestStorage();
    storage.failStatements(/CREATE TABLE `settings`/);
    await expect(openDatabase(await storage.openConnection())).rejects.toMatchObject({
      code: "storage_failed",
    });
    expect(storage.selectRows("select name from sqlite_schema")).toEqual([]);
  });

  test("an earlier release refuses a later release's database", async () => {
    const connection = await (await createTestStorage()).openConnection();
    await applyMigrations(connection, LATER_MIGRATIONS);
    await expect(applyMigrations(connection, migrations)).rejects.toThrow(
      "user_version must be at most",
    );
  });
});
