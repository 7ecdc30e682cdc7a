import type { ReactNode } from "react";
import { Text as NativeText, StyleSheet, type TextProps } from "react-native";

import { MAX_FONT_SCALE } from "../theme/metrics";
import type { Palette } from "../theme/palette";
import { usePalette } from "../theme/themes";
import { TYPESCALE } from "../theme/typography";

export type TextVariant = Exclude<`${keyof typeof TYPESCALE}`, "default">;

type Props = TextProps & {
  variant?: TextVariant;
  color?: keyof Palette;
  /** Uses tabular figures. Off for prose, because Inter then widens hyphens and spaces too. */
  isNumeric?: boolean;
};

export function Text({
  variant = "bodyMedium",
  color = "text",
  isNumeric = false,
  style,
  ...textProps
}: Props): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPESCALE[variant], { color: palette[color] }, isNumeric && styles.numeric, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  numeric: { fontVariant: ["tabular-nums"] },
});
