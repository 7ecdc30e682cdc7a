export type DecimalSign = "." | ",";

export type ParseError =
  | { code: "notANumber" }
  | { code: "incomplete" }
  | { code: "repeatedDecimalSign" }
  | { code: "zeroDenominator" }
  | { code: "improperFraction" }
  | { code: "fractionNeedsInches" }
  | { code: "unknownUnit"; unit: string }
  | { code: "ambiguousComma"; wholeText: string; decimalText: string };

export type Magnitude = { magnitude: number; isFraction: boolean } | { error: ParseError };

const FRACTION = /^(?:(\d+)(?: | ?[-+] ?))?(\d+) ?\/ ?(\d+)$/;
const INCOMPLETE = /^(?:[.,]?|\d+(?: | ?- ?)\d*\/?|\d+\/)$/;
const DECIMAL = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
const AMBIGUOUS_COMMA = /^[1-9]\d{0,2},\d{3}$/;
/** Digits in groups of three, then optionally a decimal sign other than the group separator. */
const GROUPED = /^[1-9]\d{0,2}([ .,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;

function parseDecimal(text: string): Magnitude {
  return { magnitude: Number(text.replace(",", ".")), isFraction: false };
}

function parseFraction(whole: number, numerator: number, denominator: number): Magnitude {
  if (denominator === 0) return { error: { code: "zeroDenominator" } };
  // "83/4" is "8 3/4" without its space far more often than it is 20.75.
  if (numerator >= denominator) return { error: { code: "improperFraction" } };
  return { magnitude: whole + numerator / denominator, isFraction: true };
}

/** Parses an unsigned decimal or fraction that has no unit and no outer spaces. */
export function parseMagnitude(text: string, decimalSign: DecimalSign): Magnitude {
  const fraction = FRACTION.exec(text);
  if (fraction) {
    const [, whole = "0", numerator, denominator] = fraction;
    return parseFraction(Number(whole), Number(numerator), Number(denominator));
  }
  if (decimalSign === "." && AMBIGUOUS_COMMA.test(text)) {
    const wholeText = text.replace(",", "");
    return { error: { code: "ambiguousComma", wholeText, decimalText: text.replace(",", ".") } };
  }
  if (DECIMAL.test(text)) return parseDecimal(text);

  const groupSeparator = GROUPED.exec(text)?.[1];
  if (groupSeparator !== undefined) return parseDecimal(text.replaceAll(groupSeparator, ""));
  if (INCOMPLETE.test(text)) return { error: { code: "incomplete" } };
  return { error: { code: /^[\d.,]+$/.test(text) ? "repeatedDecimalSign" : "notANumber" } };
}
