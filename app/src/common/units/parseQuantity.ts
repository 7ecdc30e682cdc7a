import { parseMagnitude, type DecimalSign, type ParseError } from "./parseMagnitude";
import { LENGTH, MM_PER_FOOT, type Quantity } from "./quantities";

/** `value` is in stored units, and null for blank text. */
export type ParseResult = { value: number | null } | { error: ParseError };

type UnsignedResult = { value: number } | { error: ParseError };

const NUMBER_AND_SUFFIX = /^([\d ,./+-]*)(\D*)$/;
const FEET_AND_INCHES = /^(\d+) ?(?:'|ft)[ -]*(\d.*)$/;
/** Removes binary noise from a unit conversion: 0.06 in is 1.524 mm, not 1.5239999999999998. */
const SIGNIFICANT_DIGITS = 12;

/** Maps the characters of keyboards, autocorrect and pasted drawings to ASCII. */
function normalizeText(text: string): string {
  return text
    .replace(/[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+/g, " $&")
    .replace(/[º˚]/g, "°")
    .normalize("NFKC")
    .replace(/[\u200b-\u200f]/g, "")
    .replace(/[‐-—−]/g, "-")
    .replace(/[⁄∕]/g, "/")
    .replace(/[‘’′]/g, "'")
    .replace(/[“”]|''/g, '"')
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase();
}

function findScale(suffix: string, quantity: Quantity): number | undefined {
  if (suffix === "" || suffix === quantity.symbol.toLowerCase()) return quantity.scale;
  return new Map(Object.entries(quantity.suffixScales ?? {})).get(suffix);
}

function parseUnsigned(text: string, quantity: Quantity, decimalSign: DecimalSign): UnsignedResult {
  const [, numberText, suffixText] = NUMBER_AND_SUFFIX.exec(text) ?? [];
  if (numberText === undefined || (numberText === "" && suffixText !== "")) {
    return { error: { code: "notANumber" } };
  }
  const suffix = suffixText.replace(/\.$/, "");
  const scale = findScale(suffix, quantity);
  if (scale === undefined) return { error: { code: "unknownUnit", unit: suffix } };

  const result = parseMagnitude(numberText.trim(), decimalSign);
  if ("error" in result) return result;
  // A bare fraction in a millimetre field comes from an inch drawing: 25.4 times too small.
  if (result.isFraction && suffix === "" && quantity.symbol === LENGTH.mm.symbol) {
    return { error: { code: "fractionNeedsInches" } };
  }
  return { value: result.magnitude * scale };
}

function parseWithFeet(text: string, quantity: Quantity, decimalSign: DecimalSign): UnsignedResult {
  const match = findScale("ft", quantity) === undefined ? null : FEET_AND_INCHES.exec(text);
  if (match === null) return parseUnsigned(text, quantity, decimalSign);
  const inches = parseUnsigned(match[2], LENGTH.inch, decimalSign);
  return "error" in inches ? inches : { value: Number(match[1]) * MM_PER_FOOT + inches.value };
}

/** The parser behind every number field. `decimalSign` is the device's. */
export function parseQuantity(
  text: string,
  quantity: Quantity,
  decimalSign: DecimalSign,
): ParseResult {
  const normalizedText = normalizeText(text);
  if (normalizedText === "") return { value: null };

  const result = parseWithFeet(normalizedText.replace(/^[+-] ?/, ""), quantity, decimalSign);
  if ("error" in result) return result;
  const signedValue = normalizedText.startsWith("-") ? -result.value : result.value;
  return { value: Number(signedValue.toPrecision(SIGNIFICANT_DIGITS)) };
}
