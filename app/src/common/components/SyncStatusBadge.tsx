import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { MutationStatus } from "../../services/database/types";
import { Badge } from "./Badge";

export function SyncStatusBadge({ status }: { status: MutationStatus }): ReactNode {
  const { t } = useTranslation();
  const isWaiting = status === "waiting";
  return (
    <Badge
      tone={isWaiting ? "warning" : "error"}
      icon={isWaiting ? "cloud-upload-outline" : "cloud-alert"}
      label={t(`sync.statuses.${status}`)}
    />
  );
}
