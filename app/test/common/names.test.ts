import { normalizeName, truncateText } from "../../src/common/text/names";
import { buildFileName } from "../../src/services/device/fileName";

test("normalizeName removes the characters that the server refuses", () => {
  expect(normalizeName("  Door\u0000frame \ud83d\n left ")).toBe("Door frame left");
});

test("normalizeName keeps a surrogate pair", () => {
  expect(normalizeName("Bracket 🔧")).toBe("Bracket 🔧");
});

test("truncateText never splits a surrogate pair", () => {
  expect(truncateText("a🔧b", 2)).toBe("a🔧");
});

test.each([
  ["Hat section 90°", "Hat section 90°.txt"],
  ["../../Tür/rahmen #3?", "Tür rahmen 3.txt"],
  ["///", "Bendline.txt"],
  ["x".repeat(200), `${"x".repeat(60)}.txt`],
])("buildFileName turns %j into %j", (title, expectedName) => {
  expect(buildFileName(title, "txt")).toBe(expectedName);
});
