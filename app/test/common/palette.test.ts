import { DARK_PALETTE, DRAWING_PALETTE, LIGHT_PALETTE } from "../../src/common/theme/palette";
import { TONE_COLORS } from "../../src/common/theme/tones";

const MIN_CONTRAST_RATIO = 4.5;
const SURFACES = ["background", "card", "selectedCard", "errorContainer"];
const TEXT_COLORS = ["text", "secondaryText", "primary", "error", "warning", "success"];
const COLOR_PAIRS = [
  ...SURFACES.flatMap((surface) => TEXT_COLORS.map((textColor) => [textColor, surface])),
  ...Object.values(TONE_COLORS).map(({ content, container }) => [content, container]),
  ["onPrimary", "primary"],
  ["secondaryText", "neutralContainer"],
];

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ["light", LIGHT_PALETTE, COLOR_PAIRS],
  ["dark", DARK_PALETTE, COLOR_PAIRS],
  [
    "drawing",
    DRAWING_PALETTE,
    [
      ["secondaryText", "canvas"],
      ["text", "label"],
      ["text", "highlightLabel"],
      ["gaugeText", "gaugeLabel"],
    ],
  ],
])("%s palette", (_name, palette, colorPairs) => {
  test.each(colorPairs)("%s on %s has a contrast of 4.5 or more", (foreground, background) => {
    const actualRatio = calculateContrastRatio(palette[foreground], palette[background]);
    expect(actualRatio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
