import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { createStylesHook } from "../theme/createStylesHook";

/** The bar at the top of a screen: a row of `children` below the status bar. */
export function HeaderBar({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView edges={["top", "left", "right"]} style={styles.bar}>
      <View style={styles.row}>{children}</View>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook(({ palette, isPhone, gutter }) => ({
  bar: { backgroundColor: palette.card, borderBottomWidth: 1, borderColor: palette.cardBorder },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: isPhone ? 4 : 12,
    minHeight: isPhone ? 63 : 79,
    paddingLeft: isPhone ? 4 : 12,
    paddingRight: gutter,
  },
}));
