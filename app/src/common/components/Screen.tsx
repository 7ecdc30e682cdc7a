import type { PropsWithChildren, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { createStylesHook } from "../theme/createStylesHook";

type Props = PropsWithChildren<{
  /** A `ScreenHeader`, which covers the top inset. A part's steps get theirs from the navigator. */
  header?: ReactNode;
  hasPadding?: boolean;
  style?: StyleProp<ViewStyle>;
}>;

export function Screen({ header, hasPadding = true, style, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      {header}
      <SafeAreaView edges={["left", "right", "bottom"]} style={styles.content}>
        <View style={[styles.content, hasPadding && styles.padded, style]}>{children}</View>
      </SafeAreaView>
    </View>
  );
}

const useStyles = createStylesHook(({ palette, gutter }) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  content: { flex: 1 },
  padded: { padding: gutter, gap: 12 },
}));
