import { createMaterial, createPart, createSequence } from "../support/recordFactories";
import { createSyncedTablet } from "./createSyncedTablet";

/** Each part is newer than the one before it. */
function createNamedParts(names: string[]) {
  return names.map((name, index) =>
    createPart({ id: `part-${index + 1}`, name, updatedAt: new Date(index * 1000).toISOString() }),
  );
}

describe("search", () => {
  const NAMES = [
    "Türrahmen groß",
    "Hat 25×40",
    "100% done",
    "Lid_8¾",
    "Electricalenclosure",
    "Уголок",
  ];

  test.each([
    ["  RAHMEN ", ["Türrahmen groß"]],
    ["gross tur", ["Türrahmen groß"]],
    ["25x40", ["Hat 25×40"]],
    ["%", ["100% done"]],
    ["_", ["Lid_8¾"]],
    ["3/4", ["Lid_8¾"]],
    ["уго", ["Уголок"]],
    ["electricalenclosure", ["Electricalenclosure"]],
    ["electricalenvelope", []],
    ["hat rahmen", []],
    ["'; drop table records; --", []],
  ])("%j finds %j", async (search, expectedNames) => {
    const tablet = await createSyncedTablet({ records: { parts: createNamedParts(NAMES) } });
    expect(await tablet.listPartNames(search)).toEqual(expectedNames);
  });

  test("matches the material's name", async () => {
    const tablet = await createSyncedTablet();
    await tablet.shop.records.save("materials", createMaterial({ id: "brass", name: "Brass" }));
    await tablet.savePart({ id: "trim", name: "Trim channel", materialId: "brass" });
    expect(await tablet.listPartNames("brass channel")).toEqual(["Trim channel"]);
  });

  test("follows a rename", async () => {
    const tablet = await createSyncedTablet();
    await tablet.shop.parts.rename("part-1", "Bracket");
    expect(await tablet.listPartNames("channel")).toEqual([]);
    expect(await tablet.listPartNames("rack")).toEqual(["Bracket"]);
  });
});

test.each(["", "bracket", "39"])(
  "pages through the matches of %j, newest first",
  async (search) => {
    const names = Array.from({ length: 400 }, (_, index) => `bracket ${index}`);
    const { shop } = await createSyncedTablet({ records: { parts: createNamedParts(names) } });
    const actualNames = [];
    let after;
    do {
      const page = await shop.parts.listPage({ search, after, limit: 10 });
      actualNames.push(...page.items.map(({ name }) => name));
      after = page.next;
    } while (after);
    expect(actualNames).toEqual(names.filter((name) => name.includes(search)).reverse());
  },
);

describe("a row", () => {
  let tablet;

  beforeEach(async () => {
    tablet = await createSyncedTablet();
  });

  async function getRow() {
    return (await tablet.shop.parts.listPage({ search: "", limit: 1 })).items[0];
  }

  test("has the part's material and says that it has a sequence", async () => {
    expect(await getRow()).toMatchObject({
      material: { name: "Mild steel" },
      hasSequence: true,
      syncStatus: "synced",
    });
  });

  test("is waiting while one of its sequences is", async () => {
    await tablet.shop.records.delete("sequences", "sequence-1");
    expect(await getRow()).toMatchObject({ hasSequence: false, syncStatus: "waiting" });
  });

  test("shows a conflict in preference to waiting", async () => {
    await tablet.shop.records.save("sequences", createSequence({ name: "Mine" }));
    await tablet.savePart({ name: "Mine" });
    tablet.server.saveRecord("parts", createPart({ name: "Theirs" }));
    await tablet.syncNow();
    expect((await getRow()).syncStatus).toBe("conflict");
  });
});
