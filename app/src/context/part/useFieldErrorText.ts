import { MAX_THICKNESS_MM, MIN_THICKNESS_MM } from "@bendline/bending";
import { useTranslation } from "react-i18next";

import type { part } from "../../common/i18n/en/part";
import { formatQuantity } from "../../common/units/formatQuantity";
import { useUnits } from "../../common/units/UnitsProvider";
import { MAX_LENGTH_MM } from "./partSchema";

/** Returns a function that puts an issue of the part's schemas into the user's words and unit. */
export function useFieldErrorText(): (issue: { message: string }) => string {
  const { t } = useTranslation();
  const { length, fineLength } = useUnits();
  return ({ message }) =>
    t(`part.fieldErrors.${message as keyof typeof part.fieldErrors}`, {
      minThickness: formatQuantity(MIN_THICKNESS_MM, fineLength),
      maxThickness: formatQuantity(MAX_THICKNESS_MM, length),
      maxLength: formatQuantity(MAX_LENGTH_MM, { ...length, decimals: 0 }),
    });
}
