import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "./Card";
import { Text } from "./Text";

type Props = PropsWithChildren<{ title: string; description?: string }>;

/** A card with a heading. */
export function Section({ title, description, children }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" variant="titleLarge">
          {title}
        </Text>
        {description !== undefined && <Text color="secondaryText">{description}</Text>}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  heading: { gap: 2 },
});
