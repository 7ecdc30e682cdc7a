import type { Quantity } from "./quantities";

const MINUS_SIGN = "−";
/** Absorbs binary rounding error, so that a decimal half such as 1.005 rounds up. */
const ROUNDING_BIAS = 1e-9;

function formatDecimal(value: number, decimals: number): string {
  const digits = (Math.abs(value) + ROUNDING_BIAS).toFixed(decimals);
  return value < 0 && Number(digits) !== 0 ? MINUS_SIGN + digits : digits;
}

/** Formats a stored value with the quantity's fixed decimals and no symbol: `70.00`. */
export function formatNumber(value: number, quantity: Quantity): string {
  return formatDecimal(value / quantity.scale, quantity.decimals);
}

/** Like `formatNumber`, with the further decimals that a typed value has: `1.524`, `22.5`. */
export function formatExactNumber(value: number, quantity: Quantity): string {
  const [whole, fraction = ""] = formatDecimal(value / quantity.scale, quantity.maxDecimals).split(
    ".",
  );
  const keptFraction = fraction.replace(/0+$/, "").padEnd(quantity.decimals, "0");
  return keptFraction === "" ? whole : `${whole}.${keptFraction}`;
}

/** Like `formatNumber`, with a plus sign on a positive value: `+0.65`. */
export function formatSignedNumber(value: number, quantity: Quantity): string {
  const text = formatNumber(value, quantity);
  return Number(text) > 0 ? `+${text}` : text;
}

function appendSymbol(text: string, { symbol }: Quantity): string {
  return symbol === "" || symbol === "°" ? text + symbol : `${text} ${symbol}`;
}

/** `70.00 mm` */
export function formatQuantity(value: number, quantity: Quantity): string {
  return appendSymbol(formatNumber(value, quantity), quantity);
}

/** `22.5°`, `1.524 mm` */
export function formatExactQuantity(value: number, quantity: Quantity): string {
  return appendSymbol(formatExactNumber(value, quantity), quantity);
}

/** A length as catalogues print it, without unit or trailing zeros: `0.8`, `120`. */
export function formatShortLength(lengthMm: number, length: Quantity): string {
  return formatExactNumber(lengthMm, { ...length, decimals: 0, maxDecimals: length.decimals });
}
