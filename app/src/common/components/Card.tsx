import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { createStylesHook } from "../theme/createStylesHook";
import { CARD_BORDER_WIDTH, CARD_RADIUS } from "../theme/metrics";

type Props = ViewProps & { isSelected?: boolean; hasError?: boolean; hasPadding?: boolean };

export function Card({
  isSelected = false,
  hasError = false,
  hasPadding = true,
  style,
  ...viewProps
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.card,
        hasPadding && styles.padded,
        isSelected && styles.selected,
        hasError && styles.error,
        style,
      ]}
      {...viewProps}
    />
  );
}

const useStyles = createStylesHook(({ palette, gutter }) => ({
  card: {
    backgroundColor: palette.card,
    borderColor: palette.cardBorder,
    borderWidth: CARD_BORDER_WIDTH,
    borderRadius: CARD_RADIUS,
    overflow: "hidden",
  },
  padded: { padding: gutter },
  selected: { backgroundColor: palette.selectedCard, borderColor: palette.primary },
  error: { backgroundColor: palette.errorContainer, borderColor: palette.error },
}));
