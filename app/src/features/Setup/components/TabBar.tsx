import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { Text } from "../../../common/components/Text";
import { useLayout } from "../../../common/layout/LayoutProvider";
import type { SetupTab } from "../../../common/routes";
import { createStylesHook } from "../../../common/theme/createStylesHook";
import { MIN_TOUCH_SIZE } from "../../../common/theme/metrics";
import { useSetup } from "../hooks/useSetup";

const TABS: SetupTab[] = ["machines", "tools", "materials", "testBends"];

export function TabBar(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isPhone } = useLayout();
  const { tab: activeTab, setTab, confirmDiscard } = useSetup();

  function selectTab(tab: SetupTab): void {
    if (tab !== activeTab) confirmDiscard(() => setTab(tab));
  }

  return (
    <View role="tablist" style={styles.tabs}>
      {TABS.map((tab) => (
        <TouchableRipple
          key={tab}
          borderless
          role="tab"
          aria-selected={tab === activeTab}
          aria-label={t(`setup.${tab}.title`)}
          onPress={() => selectTab(tab)}
          style={[styles.tab, tab === activeTab && styles.activeTab]}
        >
          <Text
            variant={isPhone ? "titleSmall" : "titleMedium"}
            color={tab === activeTab ? "onPrimaryContainer" : "secondaryText"}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {t(`setup.${tab}.title`)}
          </Text>
        </TouchableRipple>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ palette, isPhone }) => ({
  tabs: { flexDirection: "row" },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: isPhone ? 10 : 22,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  activeTab: { backgroundColor: palette.primaryContainer },
}));
