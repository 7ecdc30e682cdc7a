import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { createStylesHook } from "../theme/createStylesHook";
import { Text } from "./Text";

type Props = { index: number; isHighlighted?: boolean };

/** Shows a flange's or step's zero-based `index` as the number that users count from 1. */
export const IndexBadge = memo(function IndexBadge({
  index,
  isHighlighted = false,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isHighlighted && styles.highlighted]}>
      <Text variant="labelLarge" color={isHighlighted ? "onPrimary" : "text"}>
        {index + 1}
      </Text>
    </View>
  );
});

const useStyles = createStylesHook(({ palette }) => ({
  badge: {
    width: 34,
    height: 34,
    borderRadius: 10,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.neutralContainer,
  },
  highlighted: { backgroundColor: palette.primary },
}));
