import type { TFunction } from "i18next";

import { joinDetails } from "../../common/text/joinDetails";
import type { QueueEntry } from "../../services/sync/queueEntries";

export function getEntryName(entry: QueueEntry, t: TFunction): string {
  if (entry.collection === "testBends") return t("sync.collections.testBends");
  return joinDetails(entry.part?.name, entry.localRecord.name);
}
