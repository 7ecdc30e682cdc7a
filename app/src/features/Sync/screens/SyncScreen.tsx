import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../common/components/Button";
import { EmptyState } from "../../../common/components/EmptyState";
import { FailureState } from "../../../common/components/FailureState";
import { LoadingState } from "../../../common/components/LoadingState";
import { Notice } from "../../../common/components/Notice";
import { Screen } from "../../../common/components/Screen";
import { ScreenHeader } from "../../../common/components/ScreenHeader";
import { ScrollColumn } from "../../../common/components/ScrollColumn";
import { Section } from "../../../common/components/Section";
import { useSnackbar } from "../../../common/components/SnackbarProvider";
import type { RootScreenProps } from "../../../common/routes";
import { useErrorText } from "../../../context/useErrorText";
import { useShop } from "../../../context/useShop";
import { useQueue, useSyncState } from "../../../context/useSync";
import type { MutationStatus } from "../../../services/database/types";
import { STATUSES_BY_URGENCY } from "../../../services/shop/partList";
import type { Resolution } from "../../../services/sync/resolution";
import { OFFLINE_CODES } from "../../../services/sync/syncEngine";
import { ConflictDialog } from "../components/ConflictDialog";
import { QueueRow } from "../components/QueueRow";

function ConnectionNotice(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useSyncState("isOnline");
  const errorCode = useSyncState("errorCode");
  if (!isOnline)
    return <Notice tone="warning" icon="cloud-off-outline" message={t("sync.offline")} />;
  // The code of an outage stays set until the first cycle after it has ended.
  if (!errorCode || OFFLINE_CODES.includes(errorCode)) return null;
  return <Notice tone="error" message={t(`errors.${errorCode}`)} />;
}

export function SyncScreen({ navigation, route }: RootScreenProps<"Sync">): ReactNode {
  const { t } = useTranslation();
  const { sync } = useShop();
  const describeError = useErrorText();
  const showSnackbar = useSnackbar();
  const { data: queue, error, refetch } = useQueue();
  const [reviewedId, setReviewedId] = useState(route.params?.recordId);
  const manualSync = useMutation({ mutationFn: () => sync.syncNow() });
  const reviewedEntry = queue?.find(({ id, status }) => id === reviewedId && status === "conflict");

  function handleResolved({ copiedPartId }: Resolution): void {
    setReviewedId(undefined);
    if (copiedPartId) showSnackbar(t("sync.conflict.copied"));
    if (route.params?.recordId !== reviewedId) return;
    // The screen that asked for this conflict showed the part, which a copy has replaced.
    if (copiedPartId) navigation.popTo("Parts");
    else navigation.goBack();
  }

  function renderSection(status: MutationStatus): ReactNode {
    const entries = queue?.filter((entry) => entry.status === status) ?? [];
    return (
      entries.length > 0 && (
        <Section
          key={status}
          title={t(`sync.statuses.${status}`)}
          description={t(`sync.descriptions.${status}`)}
        >
          {entries.map((entry) => (
            <QueueRow key={entry.id} entry={entry} onReview={() => setReviewedId(entry.id)} />
          ))}
        </Section>
      )
    );
  }

  function renderContent(): ReactNode {
    if (error)
      return (
        <FailureState
          title={t("sync.loadFailed")}
          message={describeError(error)}
          onRetry={() => void refetch()}
        />
      );
    if (!queue) return <LoadingState />;
    return (
      <ScrollColumn>
        <ConnectionNotice />
        {STATUSES_BY_URGENCY.map(renderSection)}
        {queue.length === 0 && (
          <EmptyState
            tone="success"
            icon="cloud-check-outline"
            title={t("sync.empty.title")}
            message={t("sync.empty.message")}
          />
        )}
      </ScrollColumn>
    );
  }

  const header = (
    <ScreenHeader title={t("sync.title")} onBack={() => navigation.goBack()}>
      <Button
        isCompact
        variant="tonal"
        icon="sync"
        label={t("sync.syncNow")}
        isPending={manualSync.isPending}
        onPress={() => manualSync.mutate()}
      />
    </ScreenHeader>
  );

  return (
    <Screen hasPadding={false} header={header}>
      {renderContent()}
      {reviewedEntry && (
        <ConflictDialog
          entry={reviewedEntry}
          onDismiss={() => setReviewedId(undefined)}
          onResolved={handleResolved}
        />
      )}
    </Screen>
  );
}
