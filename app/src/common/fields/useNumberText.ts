import { useState } from "react";

import { formatExactNumber } from "../units/formatQuantity";
import type { ParseError } from "../units/parseMagnitude";
import { parseQuantity } from "../units/parseQuantity";
import type { Quantity } from "../units/quantities";
import { useUnits } from "../units/UnitsProvider";

/** Allows for an owner that converts the value and back, as between inside and bend angle. */
const VALUE_TOLERANCE = 1e-9;

export type NumberValueProps = {
  /** In stored units. Null while the field is empty; NaN while its text is no number. */
  value: number | null;
  /** Called on every keystroke. */
  onChange: (value: number | null, isNegative: boolean) => void;
  /** `signed` adds a minus key. `magnitude` does too, but reports the sign only as `isNegative`. */
  signMode?: "unsigned" | "signed" | "magnitude";
};

type TypedText = { text: string; value: number | null; error?: ParseError };

type NumberText = { text: string; parseError?: ParseError; changeText: (text: string) => void };

function isSameValue(first: number | null, second: number | null): boolean {
  if (first === null || second === null) return first === second;
  return Object.is(first, second) || Math.abs(first - second) < VALUE_TOLERANCE;
}

/** Keeps the typed text while the field is active or the text is invalid; else formats `value`. */
export function useNumberText(
  { value, onChange, signMode }: NumberValueProps,
  quantity: Quantity,
  isActive: boolean,
): NumberText {
  const { decimalSign } = useUnits();
  const [typed, setTyped] = useState<TypedText | null>(null);
  if (typed && !typed.error && !isActive) setTyped(null);

  function changeText(text: string): void {
    const result = parseQuantity(text, quantity, decimalSign);
    const error = "error" in result ? result.error : undefined;
    const parsedValue = "error" in result ? NaN : result.value;
    const isNegative = parsedValue !== null && parsedValue < 0;
    const newValue = isNegative && signMode === "magnitude" ? -parsedValue : parsedValue;
    setTyped({ text, value: newValue, error });
    onChange(newValue, isNegative);
  }

  if (typed && isSameValue(typed.value, value)) {
    return { text: typed.text, parseError: typed.error, changeText };
  }
  if (value === null) return { text: "", changeText };
  if (Number.isNaN(value)) return { text: "", parseError: { code: "incomplete" }, changeText };
  return { text: formatExactNumber(value, quantity), changeText };
}
