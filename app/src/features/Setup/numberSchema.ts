import type { TFunction } from "i18next";
import { z } from "zod";

import { formatExactNumber, formatExactQuantity } from "../../common/units/formatQuantity";
import type { Quantity } from "../../common/units/quantities";

/** The input is null while the field is empty. */
type NumberSchema<Output = number> = z.ZodType<Output, number | null>;

/** Makes the numbers of `Fields` nullable, as they are in a form. */
export type FormValues<Fields> = {
  [Key in keyof Fields]: Fields[Key] extends number ? number | null : Fields[Key];
};

/** Rounds a limit inward to the displayed decimals, so that typing it as displayed is valid. */
export function roundLimit(limit: number, quantity: Quantity, side: "min" | "max"): number {
  const step = quantity.scale / 10 ** quantity.decimals;
  const stepCount = Number((limit / step).toFixed(6));
  return step * (side === "min" ? Math.ceil(stepCount) : Math.floor(stepCount));
}

export function formatRangeError(
  t: TFunction,
  quantity: Quantity,
  min: number,
  max: number,
): string {
  return t("setup.outOfRange", {
    min: formatExactNumber(roundLimit(min, quantity, "min"), { ...quantity, decimals: 0 }),
    max: formatExactQuantity(roundLimit(max, quantity, "max"), { ...quantity, decimals: 0 }),
  });
}

export function createRequiredNumberSchema(t: TFunction): NumberSchema {
  return z
    .number()
    .nullable()
    .pipe(z.number(t("setup.numberRequired")));
}

export function createRangeSchema(
  t: TFunction,
  quantity: Quantity,
  min: number,
  max: number,
): NumberSchema {
  return createRequiredNumberSchema(t).refine(
    (value) => value >= min && value <= max,
    formatRangeError(t, quantity, min, max),
  );
}
