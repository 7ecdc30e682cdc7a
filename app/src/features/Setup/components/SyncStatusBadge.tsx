import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "../../../common/components/Badge";
import type { QueueEntry } from "../../../services/sync/queueEntries";

export function SyncStatusBadge({ status }: { status: QueueEntry["status"] }): ReactNode {
  const { t } = useTranslation();
  const isWaiting = status === "waiting";
  return (
    <Badge
      tone={isWaiting ? "neutral" : "error"}
      icon={isWaiting ? "cloud-upload-outline" : "cloud-alert"}
      label={t(`setup.sync.${status}`)}
    />
  );
}
