import fc from "fast-check";

import { formatExactNumber } from "../../src/common/units/formatQuantity";
import { parseQuantity } from "../../src/common/units/parseQuantity";
import { ANGLE, FORCE, LENGTH } from "../../src/common/units/quantities";

describe("in millimetres", () => {
  test.each([
    ["12,5", 12.5],
    [" 12.5 ", 12.5],
    ["12.5mm", 12.5],
    ["12.5 MM", 12.5],
    ["12.", 12],
    ["+0012.50\r\n", 12.5],
    ["１２．５", 12.5],
    ["−2.56", -2.56],
    ["0,125", 0.125],
    ["1.250", 1.25],
    ["1,250.5", 1250.5],
    ["1.250,5", 1250.5],
    ["1\u00a0250", 1250],
    ["2.5 m", 2500],
    ['8.75"', 222.25],
    ["1/2 in.", 12.7],
  ])("parses %j as %d", (text, expectedMm) => {
    expect(parseQuantity(text, LENGTH.mm, ".")).toEqual({ value: expectedMm });
  });

  test.each([
    ["1/0", "zeroDenominator"],
    ["12..5", "repeatedDecimalSign"],
    ["abc", "notANumber"],
    ["1e3", "notANumber"],
    ["1O0", "notANumber"],
    ["--5", "notANumber"],
    ["12 kg", "unknownUnit"],
    ["12 constructor", "unknownUnit"],
    ["3/4", "fractionNeedsInches"],
    ["-", "incomplete"],
  ])("rejects %j as %s", (text, expectedCode) => {
    expect(parseQuantity(text, LENGTH.mm, ".")).toMatchObject({ error: { code: expectedCode } });
  });

  test("offers both readings of 1,250 when the decimal sign is a point", () => {
    expect(parseQuantity("1,250", LENGTH.mm, ".")).toEqual({
      error: { code: "ambiguousComma", wholeText: "1250", decimalText: "1.250" },
    });
  });

  test("parses 1,250 as a decimal when the decimal sign is a comma", () => {
    expect(parseQuantity("1,250", LENGTH.mm, ",")).toEqual({ value: 1.25 });
  });

  test("returns null for blank text", () => {
    expect(parseQuantity("  ", LENGTH.mm, ".")).toEqual({ value: null });
  });
});

describe("in inches", () => {
  test.each([
    ["8 3/4", 222.25],
    ["8-3/4", 222.25],
    ["8¾", 222.25],
    ["¾", 19.05],
    ["1³⁄₁₆", 30.1625],
    ['8.75"', 222.25],
    ["8 3/4”", 222.25],
    [".060", 1.524],
    ["12.5mm", 12.5],
    ["8'", 2438.4],
    ["6' 8 1/2\"", 2044.7],
    ["3'-0\"", 914.4],
  ])("parses %j as %d mm", (text, expectedMm) => {
    expect(parseQuantity(text, LENGTH.inch, ".")).toEqual({ value: expectedMm });
  });

  test.each([
    ["83/4", "improperFraction"],
    ["8 3", "incomplete"],
    ["8 3/", "incomplete"],
  ])("rejects %j as %s", (text, expectedCode) => {
    expect(parseQuantity(text, LENGTH.inch, ".")).toMatchObject({ error: { code: expectedCode } });
  });
});

test.each(["90°", "90º", "90 deg"])("parses %j as an angle of 90", (text) => {
  expect(parseQuantity(text, ANGLE, ".")).toEqual({ value: 90 });
});

test("converts tonnes to kN", () => {
  expect(parseQuantity("100 t", FORCE.tonne, ".")).toEqual({ value: 980.665 });
});

test("returns a finite value or an error for any text", () => {
  const text = fc.string({ unit: fc.constantFrom(..."0123456789 .,/-+'\"¾min"), maxLength: 12 });
  fc.assert(
    fc.property(text, (typedText) => {
      const { value } = parseQuantity(typedText, LENGTH.inch, ".");
      expect(Number.isFinite(value ?? 0)).toBe(true);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test("parses a field's own text back to the same text", () => {
  const lengthMm = fc.integer({ min: -1e8, max: 1e8 }).map((microns) => microns / 1000);
  fc.assert(
    fc.property(lengthMm, fc.constantFrom(LENGTH.mm, LENGTH.inch), (valueMm, quantity) => {
      const expectedText = formatExactNumber(valueMm, quantity);
      const { value } = parseQuantity(expectedText, quantity, ",");
      expect(formatExactNumber(value, quantity)).toBe(expectedText);
    }),
    { seed: 1 },
  );
});
