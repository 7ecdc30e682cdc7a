import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../common/components/Notice";
import { useOpenPart } from "../context/part/OpenPartProvider";
import { useQueue } from "../context/useSync";
import { usePartHeaderStyles } from "./usePartHeaderStyles";

type Props = { onReview: (recordId: string) => void };

/** Shown while an edit of the open part, or of one of its sequences, waits for a decision. */
export function PartSyncNotice({ onReview }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = usePartHeaderStyles();
  const { partId, sequences } = useOpenPart();
  const recordIds = [partId, ...sequences.map(({ id }) => id)];
  const { data: queue } = useQueue();
  const entry = queue?.find(({ id, status }) => status !== "waiting" && recordIds.includes(id));
  if (!entry) return null;
  return (
    <Notice
      tone="warning"
      icon="sync-alert"
      title={entry.status === "conflict" ? t("part.conflict.message") : t("part.conflict.refused")}
      action={{ label: t("part.conflict.action"), onPress: () => onReview(entry.id) }}
      style={styles.notice}
    />
  );
}
