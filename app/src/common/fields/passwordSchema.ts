import type { TFunction } from "i18next";
import { z } from "zod";

/** The server's limits, in bytes of UTF-8. */
const MIN_PASSWORD_BYTES = 8;
const MAX_PASSWORD_BYTES = 72;

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function createPasswordSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .refine((text) => countBytes(text) >= MIN_PASSWORD_BYTES, t("common.passwordTooShort"))
    .refine((text) => countBytes(text) <= MAX_PASSWORD_BYTES, t("common.passwordTooLong"));
}
