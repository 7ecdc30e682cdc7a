import type { TFunction } from "i18next";

import { MAX_NAME_LENGTH, truncateText } from "./names";

/** Shortens `name` where needed, so that the copy's name is within the server's limit. */
export function createCopyName(name: string, t: TFunction): string {
  const maxLength = MAX_NAME_LENGTH - t("common.copyName", { name: "" }).length;
  return t("common.copyName", { name: truncateText(name, maxLength) });
}
