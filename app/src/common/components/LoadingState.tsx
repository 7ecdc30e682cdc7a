import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useDelayedFlag } from "../hooks/useDelayedFlag";
import { usePalette } from "../theme/themes";
import { Text } from "./Text";

type Props = { message?: string };

/** Stays blank for 400 ms, so that a fast load does not flash a spinner. */
export function LoadingState({ message }: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const isVisible = useDelayedFlag(true);
  return (
    <View style={styles.container}>
      {isVisible && (
        <ActivityIndicator size="large" color={palette.primary} aria-label={t("common.loading")} />
      )}
      {isVisible && message !== undefined && <Text color="secondaryText">{message}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: "center", justifyContent: "center", gap: 16, padding: 24 },
});
