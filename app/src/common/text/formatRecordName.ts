import type { TFunction } from "i18next";

/** Flags a material, tool or machine that was deleted but is still in use. */
export function formatRecordName(
  { name, deletedAt }: { name: string; deletedAt?: string },
  t: TFunction,
): string {
  return deletedAt === undefined ? name : t("common.deletedName", { name });
}
