import { memo, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { usePalette } from "../theme/themes";
import { TONE_COLORS, type Tone } from "../theme/tones";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type Props = { label: string; tone?: Tone; icon?: IconName; style?: StyleProp<ViewStyle> };

export const Badge = memo(function Badge({
  label,
  tone = "primary",
  icon,
  style,
}: Props): ReactNode {
  const palette = usePalette();
  const { container, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: palette[container] }, style]}>
      {icon && <Icon name={icon} size={17} color={content} />}
      <Text variant="labelMedium" color={content} style={styles.label}>
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 8,
  },
  label: { flexShrink: 1 },
});
