import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Text } from "../../../common/components/Text";

/** A code that is read aloud or copied by hand. */
export function CodeText({ code }: { code: string }): ReactNode {
  return (
    <Text selectable variant="displaySmall" color="primary" style={styles.code}>
      {code}
    </Text>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 4 },
});
