import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { usePalette } from "../theme/themes";
import { TONE_COLORS, type Tone } from "../theme/tones";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type Props = PropsWithChildren<{ icon: IconName; title: string; message?: string; tone?: Tone }>;

/** Fills the space of content that is empty, missing or failed. `children` are its next actions. */
export function EmptyState({ icon, title, message, tone = "primary", children }: Props): ReactNode {
  const palette = usePalette();
  const { container, content } = TONE_COLORS[tone];
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View style={[styles.iconContainer, { backgroundColor: palette[container] }]}>
        <Icon name={icon} size={44} color={content} />
      </View>
      <Text role="heading" variant="headlineSmall" style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="bodyLarge" color="secondaryText" style={styles.text}>
          {message}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 10, padding: 24 },
  iconContainer: {
    width: 88,
    height: 88,
    marginBottom: 8,
    borderRadius: 28,
    alignItems: "center",
    justifyContent: "center",
  },
  text: { maxWidth: 480, textAlign: "center" },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: 12,
    maxWidth: "100%",
    marginTop: 12,
  },
});
