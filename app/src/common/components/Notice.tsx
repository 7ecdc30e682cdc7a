import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { useAnnouncement } from "../hooks/useAnnouncement";
import { joinDetails } from "../text/joinDetails";
import { FIELD_RADIUS } from "../theme/metrics";
import { usePalette } from "../theme/themes";
import { TONE_COLORS, type Tone } from "../theme/tones";
import { Button, type ButtonProps, type ButtonVariant } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const TONE_DEFAULTS: Record<Tone, { icon: IconName; buttonVariant: ButtonVariant }> = {
  neutral: { icon: "information-outline", buttonVariant: "primary" },
  primary: { icon: "information-outline", buttonVariant: "primary" },
  info: { icon: "information-outline", buttonVariant: "primary" },
  success: { icon: "check-circle-outline", buttonVariant: "primary" },
  warning: { icon: "alert-outline", buttonVariant: "warning" },
  error: { icon: "alert-octagon", buttonVariant: "danger" },
};

export type NoticeProps = {
  tone: Tone;
  title?: string;
  message?: string;
  icon?: IconName;
  /** The fix. It wraps below the text where the row is too narrow. */
  action?: ButtonProps;
  style?: StyleProp<ViewStyle>;
};

export function Notice({ tone, title, message, icon, action, style }: NoticeProps): ReactNode {
  const palette = usePalette();
  const { container, content } = TONE_COLORS[tone];
  const defaults = TONE_DEFAULTS[tone];
  useAnnouncement(tone === "error" ? joinDetails(title, message) : undefined);
  const colors = {
    backgroundColor: palette[container],
    borderColor: palette[tone === "error" ? "error" : container],
  };
  return (
    <View style={[styles.notice, colors, style]}>
      <View
        accessible
        role={tone === "error" ? "alert" : "status"}
        aria-live="polite"
        style={styles.content}
      >
        <Icon name={icon ?? defaults.icon} color={content} />
        <View style={styles.text}>
          {title !== undefined && (
            <Text variant="labelLarge" color={content}>
              {title}
            </Text>
          )}
          {message !== undefined && <Text color={content}>{message}</Text>}
        </View>
      </View>
      {action && <Button isCompact variant={defaults.buttonVariant} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: 12,
    rowGap: 8,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: FIELD_RADIUS,
    borderWidth: 1,
  },
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 220,
  },
  text: { flex: 1 },
});
