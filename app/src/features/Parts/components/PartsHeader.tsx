import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { BrandMark } from "../../../common/components/BrandMark";
import { Button } from "../../../common/components/Button";
import { HeaderBar } from "../../../common/components/HeaderBar";
import type { IconName } from "../../../common/components/Icon";
import { IconButton } from "../../../common/components/IconButton";
import { Text } from "../../../common/components/Text";
import { useDelayedFlag } from "../../../common/hooks/useDelayedFlag";
import { useLayout } from "../../../common/layout/LayoutProvider";
import { usePalette } from "../../../common/theme/themes";
import { useSession } from "../../../context/useSession";
import { useSyncState } from "../../../context/useSync";
import { usePartsStyles } from "../styles/usePartsStyles";

type Props = { onNavigate: (route: "Setup" | "Members" | "Settings") => void };
type LinkProps = {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
};

function HeaderLink({ label, accessibilityLabel = label, ...link }: LinkProps): ReactNode {
  const { isPhone } = useLayout();
  if (isPhone) return <IconButton label={accessibilityLabel} {...link} />;
  return (
    <Button
      isCompact
      variant="neutralText"
      label={label}
      accessibilityLabel={accessibilityLabel}
      {...link}
    />
  );
}

export function PartsHeader({ onNavigate }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = usePartsStyles();
  const palette = usePalette();
  const { isPhone } = useLayout();
  const { me } = useSession();
  const isSyncSlow = useDelayedFlag(useSyncState("isSyncing"));
  const requestCount = me?.pendingRequestCount ?? 0;

  return (
    <HeaderBar>
      <View style={styles.brand}>
        <BrandMark size={isPhone ? 36 : 42} />
        <View style={styles.fill}>
          <Text variant="titleLarge">{isPhone ? t("parts.title") : t("common.appName")}</Text>
          <Text variant="bodySmall" color="secondaryText" numberOfLines={1}>
            {me?.shop?.name}
          </Text>
        </View>
      </View>
      {isSyncSlow && <ActivityIndicator color={palette.primary} aria-label={t("sync.syncing")} />}
      <HeaderLink icon="tools" label={t("setup.title")} onPress={() => onNavigate("Setup")} />
      {me?.role === "admin" && (
        <View>
          <HeaderLink
            icon="account-group"
            label={t("members.title")}
            accessibilityLabel={
              requestCount > 0 ? t("parts.membersLabel", { requestCount }) : undefined
            }
            onPress={() => onNavigate("Members")}
          />
          {requestCount > 0 && (
            <View aria-hidden style={styles.requestCount}>
              <Text variant="labelSmall" color="onPrimary">
                {requestCount}
              </Text>
            </View>
          )}
        </View>
      )}
      <HeaderLink
        icon="account-circle-outline"
        label={t("settings.title")}
        onPress={() => onNavigate("Settings")}
      />
    </HeaderBar>
  );
}
