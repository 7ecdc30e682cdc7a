import type { Theme as NavigationTheme } from "@react-navigation/native";
import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from "react-native-paper";

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "./palette";
import { FONT_FAMILIES, TYPESCALE } from "./typography";

export type AppTheme = MD3Theme & { palette: Palette };

export function createAppTheme(isDark: boolean, isMotionReduced: boolean): AppTheme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const inversePalette = isDark ? LIGHT_PALETTE : DARK_PALETTE;
  return {
    ...baseTheme,
    palette,
    fonts: TYPESCALE,
    animation: { scale: isMotionReduced ? 0 : 1 },
    colors: {
      ...baseTheme.colors,
      ...palette,
      secondary: palette.primary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.onPrimaryContainer,
      onBackground: palette.text,
      surface: palette.card,
      onSurface: palette.text,
      surfaceVariant: palette.neutralContainer,
      onSurfaceVariant: palette.secondaryText,
      surfaceDisabled: palette.neutralContainer,
      onSurfaceDisabled: palette.outline,
      outlineVariant: palette.cardBorder,
      onError: palette.background,
      inverseSurface: inversePalette.neutralContainer,
      inverseOnSurface: inversePalette.text,
      inversePrimary: inversePalette.primary,
      elevation: {
        level0: "transparent",
        level1: palette.card,
        level2: palette.card,
        level3: palette.card,
        level4: palette.card,
        level5: palette.card,
      },
    },
  };
}

export function createNavigationTheme({ dark, palette }: AppTheme): NavigationTheme {
  return {
    dark,
    colors: { ...palette, border: palette.cardBorder, notification: palette.primary },
    fonts: {
      regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: "normal" },
      medium: { fontFamily: FONT_FAMILIES.semiBold, fontWeight: "normal" },
      bold: { fontFamily: FONT_FAMILIES.bold, fontWeight: "normal" },
      heavy: { fontFamily: FONT_FAMILIES.bold, fontWeight: "normal" },
    },
  };
}

export function usePalette(): Palette {
  return useTheme<AppTheme>().palette;
}
