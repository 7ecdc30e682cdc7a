import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Button as PaperButton } from "react-native-paper";

import { useDelayedFlag } from "../hooks/useDelayedFlag";
import { CONTROL_HEIGHT, FIELD_RADIUS, MAX_FONT_SCALE, MIN_TOUCH_SIZE } from "../theme/metrics";
import type { Palette } from "../theme/palette";
import { usePalette } from "../theme/themes";
import { TYPESCALE } from "../theme/typography";
import { Icon, type IconName } from "./Icon";
import { memoizePressable } from "./memoizePressable";

export type ButtonVariant =
  "primary" | "tonal" | "neutral" | "warning" | "danger" | "text" | "neutralText" | "dangerText";

const VARIANT_COLORS: Record<ButtonVariant, { container?: keyof Palette; content: keyof Palette }> =
  {
    primary: { container: "primary", content: "onPrimary" },
    tonal: { container: "primaryContainer", content: "onPrimaryContainer" },
    neutral: { container: "neutralContainer", content: "text" },
    warning: { container: "warning", content: "card" },
    danger: { container: "error", content: "card" },
    text: { content: "primary" },
    neutralText: { content: "text" },
    dangerText: { content: "error" },
  };

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isIconTrailing?: boolean;
  /** 48 dp tall instead of 56. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Ignores presses, and shows a spinner after 400 ms. */
  isPending?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export const Button = memoizePressable(function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isIconTrailing = false,
  isCompact = false,
  isDisabled = false,
  isPending = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const isSpinnerVisible = useDelayedFlag(isPending);
  const { container, content } = VARIANT_COLORS[variant];

  function handlePress(): void {
    if (!isPending) onPress();
  }

  // On iOS, Paper splits a button's style over two views, which breaks a maximum width.
  return (
    <View style={[styles.container, style]}>
      <PaperButton
        compact
        mode={container ? "contained" : "text"}
        buttonColor={container && palette[container]}
        textColor={palette[content]}
        icon={icon && (() => <Icon name={icon} color={isDisabled ? "outline" : content} />)}
        loading={isSpinnerVisible}
        disabled={isDisabled}
        accessibilityLabel={accessibilityLabel}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onPress={handlePress}
        style={styles.button}
        contentStyle={[
          isCompact ? styles.compactContent : styles.content,
          isIconTrailing && styles.reversedContent,
        ]}
        labelStyle={[isCompact ? TYPESCALE.labelLarge : TYPESCALE.titleMedium, styles.label]}
      >
        {label}
      </PaperButton>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { maxWidth: "100%" },
  button: { borderRadius: FIELD_RADIUS },
  content: { minHeight: CONTROL_HEIGHT, paddingHorizontal: 12 },
  compactContent: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 8 },
  label: { flexShrink: 1 },
  reversedContent: { flexDirection: "row-reverse" },
});
