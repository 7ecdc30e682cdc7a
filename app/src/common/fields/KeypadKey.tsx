import type { ReactNode } from "react";
import { TouchableRipple } from "react-native-paper";

import { Icon, type IconName } from "../components/Icon";
import { Text } from "../components/Text";
import { createStylesHook } from "../theme/createStylesHook";
import { FIELD_RADIUS } from "../theme/metrics";

export const KEY_GAP = 8;

type Props = {
  label: string;
  /** Shown large in place of `label`. */
  symbol?: string;
  icon?: IconName;
  isPrimary?: boolean;
  isDisabled?: boolean;
  /** Number of grid cells that the key covers along its row or column. */
  span?: number;
  onPress: () => void;
};

export function KeypadKey({
  label,
  symbol,
  icon,
  isPrimary = false,
  isDisabled = false,
  span = 1,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  const color = isPrimary ? "onPrimary" : "text";
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.key,
        { flexGrow: span, flexBasis: (span - 1) * KEY_GAP },
        isPrimary && styles.primaryKey,
        isDisabled && styles.disabledKey,
      ]}
    >
      {icon ? (
        <Icon name={icon} size={26} color={color} />
      ) : (
        <Text variant={symbol ? "headlineSmall" : "labelLarge"} color={color} style={styles.label}>
          {symbol ?? label}
        </Text>
      )}
    </TouchableRipple>
  );
}

const useStyles = createStylesHook(({ palette }) => ({
  key: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: FIELD_RADIUS,
    backgroundColor: palette.neutralContainer,
  },
  primaryKey: { backgroundColor: palette.primary },
  disabledKey: { opacity: 0.4 },
  label: { paddingHorizontal: 5, textAlign: "center" },
}));
