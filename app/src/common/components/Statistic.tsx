import { memo, type ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { useLayout } from "../layout/LayoutProvider";
import type { Palette } from "../theme/palette";
import { Text } from "./Text";

type Props = {
  label: string;
  value: string;
  /** Smaller text after the value, such as its unit. */
  suffix?: string;
  color?: keyof Palette;
  style?: StyleProp<ViewStyle>;
};

export const Statistic = memo(function Statistic({
  label,
  value,
  suffix,
  color,
  style,
}: Props): ReactNode {
  const { isPhone } = useLayout();
  const suffixText = suffix ? ` ${suffix}` : "";
  return (
    <View accessible aria-label={`${label}: ${value}${suffixText}`} style={style}>
      <Text variant="bodySmall" color="secondaryText" numberOfLines={1}>
        {label}
      </Text>
      <Text variant={isPhone ? "titleLarge" : "headlineMedium"} color={color} numberOfLines={1}>
        {value}
        <Text variant={isPhone ? "bodySmall" : "bodyMedium"} color="secondaryText">
          {suffixText}
        </Text>
      </Text>
    </View>
  );
});
