import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Card } from "../components/Card";
import { Text } from "../components/Text";
import { joinDetails } from "../text/joinDetails";
import type { AxisValue } from "./describeStep";

/** Six characters fit the card at full size. */
const MAX_FULL_SIZE_LENGTH = 6;

type Props = {
  label: string;
  value: AxisValue;
  fontSize: number;
  note?: string;
  style?: StyleProp<ViewStyle>;
};

function getValueFont(text: string, fullSize: number): { fontSize: number; lineHeight: number } {
  return {
    fontSize: fullSize * Math.min(1, MAX_FULL_SIZE_LENGTH / text.length),
    lineHeight: 1.15 * fullSize,
  };
}

/** An axis value that can be read from an arm's length. */
export function AxisCard({ label, value, fontSize, note, style }: Props): ReactNode {
  const details = joinDetails(value.converted, note);
  return (
    <Card
      accessible
      aria-label={`${label}: ${value.text} ${value.unit}`}
      accessibilityHint={details}
      hasPadding={false}
      style={[styles.card, style]}
    >
      <View style={styles.heading}>
        <Text variant="labelLarge" color="secondaryText" numberOfLines={1}>
          {label}
        </Text>
        <Text variant="bodySmall" color="secondaryText">
          {details}
        </Text>
      </View>
      <View style={styles.value}>
        <Text
          isNumeric
          variant="displayMedium"
          maxFontSizeMultiplier={1}
          style={getValueFont(value.text, fontSize)}
        >
          {value.text}
        </Text>
        <Text variant="bodyLarge" color="secondaryText">
          {value.unit}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: "center", paddingHorizontal: 16, paddingTop: 10, paddingBottom: 4 },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: 8,
  },
  value: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 6 },
});
