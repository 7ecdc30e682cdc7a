import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { HeaderBar } from "./HeaderBar";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

type Props = PropsWithChildren<{ title: string; subtitle?: string; onBack: () => void }>;

/** A back button and a title, followed by `children` as the screen's actions. */
export function ScreenHeader({ title, subtitle, onBack, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <HeaderBar>
      <IconButton icon="arrow-left" label={t("common.back")} onPress={onBack} />
      <View style={styles.titles}>
        <Text role="heading" variant={subtitle ? "titleLarge" : "headlineSmall"} numberOfLines={1}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="bodySmall" color="secondaryText" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
