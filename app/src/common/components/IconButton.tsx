import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { IconButton as PaperIconButton } from "react-native-paper";

import { FIELD_RADIUS, MIN_TOUCH_SIZE } from "../theme/metrics";
import type { Palette } from "../theme/palette";
import { usePalette } from "../theme/themes";
import type { IconName } from "./Icon";
import { memoizePressable } from "./memoizePressable";

type Props = {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: keyof Palette;
  containerColor?: keyof Palette;
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const IconButton = memoizePressable(function IconButton({
  icon,
  label,
  onPress,
  color = "text",
  containerColor,
  size = MIN_TOUCH_SIZE,
  isDisabled = false,
  style,
}: Props): ReactNode {
  const palette = usePalette();
  return (
    <PaperIconButton
      icon={icon}
      size={size / 2 + 2}
      iconColor={palette[color]}
      containerColor={containerColor && palette[containerColor]}
      disabled={isDisabled}
      accessibilityLabel={label}
      hitSlop={0}
      onPress={() => onPress()}
      style={[styles.button, { width: size, height: size }, style]}
    />
  );
});

const styles = StyleSheet.create({
  button: { margin: 0, borderRadius: FIELD_RADIUS },
});
