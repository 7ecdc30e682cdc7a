import { memo, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { TouchableRipple } from "react-native-paper";

import { Badge } from "../../../common/components/Badge";
import { Card } from "../../../common/components/Card";
import { Icon, type IconName } from "../../../common/components/Icon";
import { IconButton } from "../../../common/components/IconButton";
import { OptionsMenu, type MenuOption } from "../../../common/components/OptionsMenu";
import { SyncStatusBadge } from "../../../common/components/SyncStatusBadge";
import { Text } from "../../../common/components/Text";
import { ProfileThumbnail } from "../../../common/drawings/profile/ProfileThumbnail";
import { useLayout } from "../../../common/layout/LayoutProvider";
import { describeSheet } from "../../../common/text/describeSheet";
import { formatRelativeTime } from "../../../common/text/formatRelativeTime";
import { joinDetails } from "../../../common/text/joinDetails";
import { useUnits } from "../../../common/units/UnitsProvider";
import { toPartContent, type DraftContent } from "../../../context/part/partContent";
import type { PartListItem } from "../../../services/shop/partList";
import type { StoredPart } from "../../../services/shop/partService";
import { usePartRowStyles } from "../styles/usePartRowStyles";

const THUMBNAIL_SIZE = { width: 104, height: 68 };
const PHONE_THUMBNAIL_SIZE = { width: 84, height: 72 };

export type PartAction = "open" | "rename" | "duplicate" | "discardDraft" | "delete";

type Props = {
  item: PartListItem;
  currentTimeMs: number;
  isSyncDelayed: boolean;
  onAction: (action: PartAction, item: PartListItem) => void;
};

export const PartRow = memo(function PartRow({
  item,
  currentTimeMs,
  isSyncDelayed,
  onAction,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = usePartRowStyles();
  const { isPhone } = useLayout();
  const { fineLength } = useUnits();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const { name, part, draft, material, syncStatus } = item;
  const content = toPartContent(item as StoredPart<DraftContent>, name);
  const sheetText = describeSheet(material, content.thicknessMm, fineLength, t);
  const flangeText = t("parts.flangeCount", { count: content.flanges.length });
  const timeText = formatRelativeTime(item.editedAtMs, currentTimeMs, t);
  const hasSyncBadge = syncStatus !== "synced" && (syncStatus !== "waiting" || isSyncDelayed);

  const options: MenuOption[] = [
    { label: t("common.rename"), icon: "pencil-outline", onPress: () => onAction("rename", item) },
    {
      label: t("common.duplicate"),
      icon: "content-copy",
      onPress: () => onAction("duplicate", item),
    },
    ...(part && draft
      ? [
          {
            label: t("parts.discardDraft.action"),
            icon: "undo" as const,
            onPress: () => onAction("discardDraft", item),
          },
        ]
      : []),
    {
      label: t("common.delete"),
      icon: "delete-outline",
      isDestructive: true,
      onPress: () => onAction("delete", item),
    },
  ];

  function renderSwipeAction(action: "duplicate" | "delete", icon: IconName): ReactNode {
    return (
      <TouchableRipple
        borderless
        role="button"
        aria-label={t(`common.${action}`)}
        style={[styles.action, styles[`${action}Action`]]}
        onPress={() => {
          swipeableRef.current?.close();
          onAction(action, item);
        }}
      >
        <>
          <Icon name={icon} size={24} color="card" />
          <Text variant="labelLarge" color="card">
            {t(`common.${action}`)}
          </Text>
        </>
      </TouchableRipple>
    );
  }

  const badges = (draft || hasSyncBadge) && (
    <View style={styles.badges}>
      {draft && <Badge tone="neutral" icon="pencil-outline" label={t("parts.draft")} />}
      {hasSyncBadge && <SyncStatusBadge status={syncStatus} />}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={styles.swipeable}
      onSwipeableWillOpen={() => setIsSwiped(true)}
      onSwipeableWillClose={() => setIsSwiped(false)}
      renderRightActions={() => (
        <View aria-hidden={!isSwiped} style={styles.actions}>
          {renderSwipeAction("duplicate", "content-copy")}
          {renderSwipeAction("delete", "delete-outline")}
        </View>
      )}
    >
      <Card hasPadding={false} style={styles.card}>
        <TouchableRipple
          role="button"
          aria-label={t("parts.open", { name })}
          accessibilityHint={joinDetails(
            sheetText,
            flangeText,
            timeText,
            hasSyncBadge && t(`sync.statuses.${syncStatus}`),
          )}
          onPress={() => onAction("open", item)}
          style={styles.touchable}
        >
          <>
            <ProfileThumbnail
              profile={content}
              size={isPhone ? PHONE_THUMBNAIL_SIZE : THUMBNAIL_SIZE}
            />
            <View style={styles.text}>
              <Text variant={isPhone ? "titleMedium" : "titleLarge"} numberOfLines={1}>
                {name}
              </Text>
              <Text
                variant={isPhone ? "bodySmall" : "bodyMedium"}
                color="secondaryText"
                numberOfLines={1}
              >
                {joinDetails(sheetText, !isPhone && flangeText)}
              </Text>
              {isPhone && (
                <Text variant="bodySmall" color="secondaryText" numberOfLines={1}>
                  {joinDetails(flangeText, timeText)}
                </Text>
              )}
              {isPhone && badges}
            </View>
            {!isPhone && badges}
            {!isPhone && <Text color="secondaryText">{timeText}</Text>}
          </>
        </TouchableRipple>
        <OptionsMenu
          options={options}
          renderAnchor={(openMenu) => (
            <IconButton
              icon="dots-vertical"
              color="secondaryText"
              label={t("parts.actions", { name })}
              onPress={openMenu}
            />
          )}
        />
      </Card>
    </Swipeable>
  );
});
