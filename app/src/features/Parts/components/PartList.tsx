import { useMutation } from "@tanstack/react-query";
import { useCallback, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, RefreshControl } from "react-native";

import { useCurrentTime } from "../../../common/hooks/useCurrentTime";
import { createCopyName } from "../../../common/text/createCopyName";
import { usePalette } from "../../../common/theme/themes";
import { useErrorSnackbar } from "../../../context/useErrorText";
import { useShop } from "../../../context/useShop";
import { useIsSyncDelayed } from "../../../context/useSync";
import type { PartListItem } from "../../../services/shop/partList";
import { usePartsStyles } from "../styles/usePartsStyles";
import { PartActionDialog, type PendingAction } from "./PartActionDialog";
import { PartRow, type PartAction } from "./PartRow";

type Props = { items: PartListItem[]; onEndReached: () => void; onOpen: (partId: string) => void };

export function PartList({ items, onEndReached, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = usePartsStyles();
  const palette = usePalette();
  const shop = useShop();
  const showError = useErrorSnackbar();
  const currentTimeMs = useCurrentTime();
  const isSyncDelayed = useIsSyncDelayed();
  const listRef = useRef<FlatList<PartListItem>>(null);
  const [pendingAction, setPendingAction] = useState<PendingAction | null>(null);
  const refresh = useMutation({ mutationFn: () => shop.sync.syncNow() });

  const duplicatePart = useCallback(
    async ({ id, name }: PartListItem): Promise<void> => {
      await shop.parts.duplicate(id, createCopyName(name, t));
      listRef.current?.scrollToOffset({ offset: 0 });
    },
    [shop, t],
  );

  const handleAction = useCallback(
    (action: PartAction, item: PartListItem): void => {
      if (action === "open") onOpen(item.id);
      else if (action === "duplicate") duplicatePart(item).catch(showError);
      else setPendingAction({ action, item });
    },
    [onOpen, duplicatePart, showError],
  );

  return (
    <>
      <FlatList
        ref={listRef}
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <PartRow
            item={item}
            currentTimeMs={currentTimeMs}
            isSyncDelayed={isSyncDelayed}
            onAction={handleAction}
          />
        )}
        windowSize={5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        refreshControl={
          <RefreshControl
            refreshing={refresh.isPending}
            colors={[palette.primary]}
            tintColor={palette.primary}
            onRefresh={() => refresh.mutate()}
          />
        }
        onEndReached={onEndReached}
      />
      {pendingAction && (
        <PartActionDialog {...pendingAction} onDismiss={() => setPendingAction(null)} />
      )}
    </>
  );
}
