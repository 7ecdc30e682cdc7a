import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TouchableRipple } from "react-native-paper";

import { Icon, type IconName } from "../../../common/components/Icon";
import { Text } from "../../../common/components/Text";
import { usePalette } from "../../../common/theme/themes";
import { TONE_COLORS, type Tone } from "../../../common/theme/tones";
import { useQueue, useSyncState } from "../../../context/useSync";
import { usePartsStyles } from "../styles/usePartsStyles";

type BannerContent = { tone: Tone; icon: IconName; message: string };

function useBannerContent(): BannerContent | undefined {
  const { t } = useTranslation();
  const isOnline = useSyncState("isOnline");
  const errorCode = useSyncState("errorCode");
  const { data: queue = [] } = useQueue();
  const heldCount = queue.filter(({ status }) => status !== "waiting").length;

  if (!isOnline) {
    const message =
      queue.length === 0
        ? t("parts.banner.offline")
        : t("parts.banner.offlineUnsent", { count: queue.length });
    return { tone: "warning", icon: "cloud-off-outline", message };
  }
  if (heldCount > 0)
    return {
      tone: "error",
      icon: "sync-alert",
      message: t("parts.banner.held", { count: heldCount }),
    };
  return errorCode && { tone: "error", icon: "cloud-alert", message: t("parts.banner.failed") };
}

export function SyncBanner({ onPress }: { onPress: () => void }): ReactNode {
  const styles = usePartsStyles();
  const palette = usePalette();
  const banner = useBannerContent();
  if (!banner) return null;

  const { container, content } = TONE_COLORS[banner.tone];
  return (
    <TouchableRipple
      role="button"
      aria-label={banner.message}
      aria-live="polite"
      onPress={onPress}
      style={[styles.banner, { backgroundColor: palette[container] }]}
    >
      <>
        <Icon name={banner.icon} color={content} />
        <Text variant="titleSmall" color={content} style={styles.fill}>
          {banner.message}
        </Text>
        <Icon name="chevron-right" color={content} />
      </>
    </TouchableRipple>
  );
}
