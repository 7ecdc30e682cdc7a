import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { createStylesHook } from "../theme/createStylesHook";
import { FIELD_RADIUS, MIN_TOUCH_SIZE } from "../theme/metrics";
import { Icon } from "./Icon";
import { Text } from "./Text";

type Props<Value extends string> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A radio group in one row. Paper's SegmentedButtons are under 48 dp tall and have no radio role. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isDisabled = false,
  style,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <TouchableRipple
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, index > 0 && styles.divided, isSelected && styles.selected]}
          >
            <View style={styles.content}>
              {isSelected && <Icon name="check" size={18} color="onPrimaryContainer" />}
              <Text
                variant="labelLarge"
                color={isSelected ? "onPrimaryContainer" : "secondaryText"}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ palette }) => ({
  group: {
    flexDirection: "row",
    borderRadius: FIELD_RADIUS,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    overflow: "hidden",
  },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  divided: { borderLeftWidth: 1, borderColor: palette.outline },
  selected: { backgroundColor: palette.primaryContainer },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    paddingHorizontal: 10,
  },
  label: { flexShrink: 1, textAlign: "center" },
}));
