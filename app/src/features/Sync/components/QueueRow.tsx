import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../common/components/Button";
import { COLLECTION_ICONS } from "../../../common/components/collectionIcons";
import { ConfirmDialog } from "../../../common/components/ConfirmDialog";
import { ListRow } from "../../../common/components/ListRow";
import { joinDetails } from "../../../common/text/joinDetails";
import { useErrorSnackbar } from "../../../context/useErrorText";
import { useShop } from "../../../context/useShop";
import type { Collection } from "../../../services/api/records";
import type { QueueEntry } from "../../../services/sync/queueEntries";
import { getEntryName } from "../getEntryName";

const SETUP_COLLECTIONS: Collection[] = ["materials", "machines", "tools"];

type Props = { entry: QueueEntry; onReview: () => void };

export function QueueRow({ entry, onReview }: Props): ReactNode {
  const { t } = useTranslation();
  const { sync } = useShop();
  const showError = useErrorSnackbar();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const name = getEntryName(entry, t);
  const isNewSetupRecord =
    entry.operation === "create" && SETUP_COLLECTIONS.includes(entry.collection);
  const description = joinDetails(
    t(`sync.collections.${entry.collection}`),
    t(`sync.operations.${entry.operation}`),
    entry.isBlocked && t("sync.blocked"),
    entry.refusal && t(`errors.${entry.refusal.code}`),
  );

  return (
    <ListRow icon={COLLECTION_ICONS[entry.collection]} title={name} description={description}>
      {entry.status === "conflict" && (
        <Button
          isCompact
          label={t("sync.review")}
          accessibilityLabel={t("sync.reviewLabel", { name })}
          onPress={onReview}
        />
      )}
      {entry.status === "refused" && (
        <>
          <Button
            isCompact
            variant="dangerText"
            label={t("sync.discard.action")}
            onPress={() => setIsDiscarding(true)}
          />
          <Button
            isCompact
            variant="tonal"
            label={t("common.retry")}
            onPress={() => void sync.retry(entry).catch(showError)}
          />
        </>
      )}
      {isDiscarding && (
        <ConfirmDialog
          isDestructive
          title={t("sync.discard.title", { name })}
          message={isNewSetupRecord ? t("sync.discard.newSetupMessage") : t("sync.discard.message")}
          confirmLabel={t("sync.discard.action")}
          onConfirm={() => void sync.discard(entry).catch(showError)}
          onDismiss={() => setIsDiscarding(false)}
        />
      )}
    </ListRow>
  );
}
