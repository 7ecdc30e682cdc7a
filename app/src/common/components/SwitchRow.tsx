import type { PropsWithChildren, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { createStylesHook } from "../theme/createStylesHook";
import { CONTROL_HEIGHT } from "../theme/metrics";
import { Text } from "./Text";

type Props = PropsWithChildren<{
  /** Shown unless there are `children`; always read by screen readers. */
  label: string;
  /** Read by screen readers in place of `children`. */
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}>;

/** A switch whose whole row is the touch target, for use in gloves. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  isDisabled = false,
  style,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <TouchableRipple
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[styles.touchable, style]}
    >
      <View style={styles.row}>
        <View style={styles.content}>{children ?? <Text variant="bodyLarge">{label}</Text>}</View>
        <View style={[styles.track, value && styles.checkedTrack, isDisabled && styles.disabled]}>
          <View style={styles.thumb} />
        </View>
      </View>
    </TouchableRipple>
  );
}

const useStyles = createStylesHook(({ palette }) => ({
  touchable: { minHeight: CONTROL_HEIGHT, justifyContent: "center" },
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  content: { flex: 1 },
  track: { width: 56, padding: 4, borderRadius: 17, backgroundColor: palette.outline },
  checkedTrack: { alignItems: "flex-end", backgroundColor: palette.primary },
  disabled: { opacity: 0.5 },
  thumb: { width: 26, height: 26, borderRadius: 13, backgroundColor: palette.card },
}));
