import {
  formatExactQuantity,
  formatQuantity,
  formatSignedNumber,
} from "../../src/common/units/formatQuantity";
import { ANGLE, FINE_LENGTH, FORCE, LENGTH, LINEAR_LOAD } from "../../src/common/units/quantities";

test.each([
  ["192.36 mm", 192.357, LENGTH.mm],
  ["1.01 mm", 1.005, LENGTH.mm],
  ["−2.56 mm", -2.56, LENGTH.mm],
  ["0.00 mm", -0.001, LENGTH.mm],
  ["8.750 in", 222.25, LENGTH.inch],
  ["0.0598 in", 1.51892, FINE_LENGTH.inch],
  ["100.0 t", 980.665, FORCE.tonne],
  ["110.2 US tons", 980.665, FORCE.usTon],
  ["33.6 US tons/ft", 980.665, LINEAR_LOAD.usTon],
])("formatQuantity gives %s", (expectedText, value, quantity) => {
  expect(formatQuantity(value, quantity)).toBe(expectedText);
});

test.each([
  ["90°", 90, ANGLE],
  ["22.5°", 22.5, ANGLE],
  ["70.00 mm", 70, LENGTH.mm],
  ["1.524 mm", 1.524, LENGTH.mm],
])("formatExactQuantity gives %s", (expectedText, value, quantity) => {
  expect(formatExactQuantity(value, quantity)).toBe(expectedText);
});

test.each([
  ["+0.65", 0.65],
  ["−0.65", -0.65],
  ["0.00", 0.001],
])("formatSignedNumber gives %s", (expectedText, valueMm) => {
  expect(formatSignedNumber(valueMm, LENGTH.mm)).toBe(expectedText);
});
