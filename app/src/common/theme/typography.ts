import type { MD3Theme } from "react-native-paper";

/** Android selects a bundled font by family name alone, so each weight is its own family. */
export const FONT_FAMILIES = {
  regular: "Inter_400Regular",
  semiBold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

type Typescale = MD3Theme["fonts"];

function createFont(
  weight: FontWeight,
  fontSize: number,
  lineHeight: number,
): Typescale["bodyMedium"] {
  return {
    fontFamily: FONT_FAMILIES[weight],
    fontWeight: "normal",
    letterSpacing: 0,
    fontSize,
    lineHeight,
  };
}

export const TYPESCALE: Typescale = {
  default: { fontFamily: FONT_FAMILIES.regular, fontWeight: "normal", letterSpacing: 0 },
  displayLarge: createFont("bold", 96, 108),
  displayMedium: createFont("bold", 64, 74),
  displaySmall: createFont("bold", 36, 44),
  headlineLarge: createFont("bold", 30, 38),
  headlineMedium: createFont("bold", 26, 32),
  headlineSmall: createFont("bold", 22, 28),
  titleLarge: createFont("bold", 19, 24),
  titleMedium: createFont("semiBold", 17, 22),
  titleSmall: createFont("semiBold", 15, 20),
  bodyLarge: createFont("regular", 17, 24),
  bodyMedium: createFont("regular", 16, 22),
  bodySmall: createFont("regular", 14, 19),
  labelLarge: createFont("semiBold", 16, 22),
  labelMedium: createFont("semiBold", 14, 18),
  labelSmall: createFont("semiBold", 13, 16),
};
