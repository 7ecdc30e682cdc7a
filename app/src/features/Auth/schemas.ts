import type { TFunction } from "i18next";
import { z } from "zod";

import { createNameSchema } from "../../common/fields/nameSchema";
import { createPasswordSchema } from "../../common/fields/passwordSchema";
import { MAX_NAME_LENGTH } from "../../common/text/names";
import type {
  AccessRequestInput,
  Credentials,
  PasswordResetInput,
} from "../../services/api/records";

const SHOP_CODE_LENGTH = 6;

export type AccountRequestValues = Required<AccessRequestInput> & Credentials;

function createUsernameSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, t("auth.usernameRequired"))
    .max(MAX_NAME_LENGTH, t("common.nameTooLong", { maxLength: MAX_NAME_LENGTH }));
}

export function createCredentialsSchema(t: TFunction): z.ZodType<Credentials, Credentials> {
  return z.object({ username: createUsernameSchema(t), password: createPasswordSchema(t) });
}

export function createPasswordResetSchema(
  t: TFunction,
): z.ZodType<PasswordResetInput, PasswordResetInput> {
  return z.object({
    username: createUsernameSchema(t),
    resetCode: createNameSchema(t, t("auth.reset.codeRequired")),
    newPassword: createPasswordSchema(t),
  });
}

/** An applicant who is signed in already has credentials. */
export function createAccountRequestSchema(
  t: TFunction,
  isSignedIn: boolean,
): z.ZodType<AccountRequestValues, AccountRequestValues> {
  return z
    .object({
      name: createNameSchema(t),
      shopName: createNameSchema(t, t("auth.request.shopNameRequired")),
      shopCode: z.string().overwrite((code) => code.replace(/[\s-]/g, "")),
      isNewShop: z.boolean(),
      username: isSignedIn ? z.string() : createUsernameSchema(t),
      password: isSignedIn ? z.string() : createPasswordSchema(t),
    })
    .refine(
      ({ isNewShop, shopCode }) => isNewShop || [0, SHOP_CODE_LENGTH].includes(shopCode.length),
      { path: ["shopCode"], error: t("auth.request.shopCodeLength") },
    );
}
