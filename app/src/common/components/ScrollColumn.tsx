import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView } from "react-native";

import { createStylesHook } from "../theme/createStylesHook";

/** A scrolling column of readable width, for a `Screen` without padding. */
export function ScrollColumn({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ gutter }) => ({
  column: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 820,
    alignSelf: "center",
    padding: gutter,
    gap: 12,
  },
}));
