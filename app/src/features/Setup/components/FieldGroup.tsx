import { Children, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "../../../common/components/Text";

/** Lays short fields out in two columns. */
export function FieldGrid({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

type GroupProps = PropsWithChildren<{ title: string; description?: string }>;

export function FieldGroup({ title, description, children }: GroupProps): ReactNode {
  return (
    <View style={styles.group}>
      <View>
        <Text role="heading" variant="titleLarge">
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="bodySmall" color="secondaryText">
            {description}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", rowGap: 18 },
  cell: { width: "48.5%" },
  group: { gap: 16, paddingTop: 6 },
});
