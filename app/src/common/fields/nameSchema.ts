import type { TFunction } from "i18next";
import { z } from "zod";

import { MAX_NAME_LENGTH, normalizeName } from "../text/names";

export function createNameSchema(
  t: TFunction,
  requiredMessage: string = t("common.nameRequired"),
): z.ZodString {
  return z
    .string()
    .overwrite(normalizeName)
    .min(1, requiredMessage)
    .max(MAX_NAME_LENGTH, t("common.nameTooLong", { maxLength: MAX_NAME_LENGTH }));
}
