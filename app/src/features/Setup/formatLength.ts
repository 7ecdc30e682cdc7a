import { formatExactNumber } from "../../common/units/formatQuantity";
import type { Quantity } from "../../common/units/quantities";

/** A length as catalogues print it, without unit or trailing zeros: `0.8`, `120`. */
export function formatShortLength(lengthMm: number, length: Quantity): string {
  return formatExactNumber(lengthMm, { ...length, decimals: 0, maxDecimals: length.decimals });
}
