import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "../../../common/components/Badge";
import { Button } from "../../../common/components/Button";
import { HeaderBar } from "../../../common/components/HeaderBar";
import type { IconName } from "../../../common/components/Icon";
import { IconButton } from "../../../common/components/IconButton";
import { Text } from "../../../common/components/Text";
import { useLayout } from "../../../common/layout/LayoutProvider";
import { createStylesHook } from "../../../common/theme/createStylesHook";
import { useSetup } from "../hooks/useSetup";
import { TabBar } from "./TabBar";

type ActionProps = { label: string; icon: IconName; isTonal?: boolean; onPress: () => void };

/** A button that shrinks to its icon where the header is short of space. */
export function HeaderAction({ isTonal = false, ...action }: ActionProps): ReactNode {
  const { isPhone, isSideBySide, isWide } = useLayout();
  if (isWide || !(isPhone || isSideBySide))
    return <Button variant={isTonal ? "tonal" : "primary"} {...action} />;
  return (
    <IconButton
      color={isTonal ? "onPrimaryContainer" : "onPrimary"}
      containerColor={isTonal ? "primaryContainer" : "primary"}
      {...action}
    />
  );
}

/** `children` are the tab's actions. In landscape the header holds the tabs too. */
export function SetupHeader({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isSideBySide } = useLayout();
  const { navigation, isReadOnly } = useSetup();
  return (
    <HeaderBar>
      <View style={styles.title}>
        <IconButton
          icon="arrow-left"
          label={t("common.back")}
          onPress={() => navigation.goBack()}
        />
        <Text role="heading" variant="headlineSmall" numberOfLines={1}>
          {t("setup.title")}
        </Text>
      </View>
      {isSideBySide && <TabBar />}
      <View style={styles.actions}>
        {isReadOnly ? (
          <Badge tone="neutral" icon="lock-outline" label={t("setup.readOnly")} />
        ) : (
          children
        )}
      </View>
    </HeaderBar>
  );
}

const useStyles = createStylesHook(({ isPhone, isWide }) => {
  // Equal sides keep the tabs in place, whichever actions the tab has.
  const side = {
    flexDirection: "row",
    alignItems: "center",
    flexGrow: 1,
    flexBasis: isWide ? 330 : 116,
  } as const;
  return {
    title: { ...side, flexShrink: 1, gap: isPhone ? 4 : 12 },
    actions: { ...side, justifyContent: "flex-end", gap: isPhone ? 8 : 12 },
  };
});
