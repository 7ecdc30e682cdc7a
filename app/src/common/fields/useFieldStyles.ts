import { createStylesHook } from "../theme/createStylesHook";
import { CONTROL_HEIGHT, FIELD_RADIUS, MIN_TOUCH_SIZE } from "../theme/metrics";
import { FONT_FAMILIES } from "../theme/typography";

export const useFieldStyles = createStylesHook(({ palette }) => ({
  container: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: FIELD_RADIUS,
    backgroundColor: palette.card,
  },
  outline: {
    position: "absolute",
    inset: 0,
    borderRadius: FIELD_RADIUS,
    borderWidth: 1,
    borderColor: palette.outline,
    pointerEvents: "none",
  },
  activeOutline: { borderWidth: 2, borderColor: palette.primary },
  errorOutline: { borderWidth: 2, borderColor: palette.error },
  readOnlyOutline: { borderColor: palette.cardBorder },
  value: {
    flex: 1,
    minWidth: 0,
    paddingLeft: 14,
    paddingRight: 4,
    color: palette.text,
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 19,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  numericValue: { fontVariant: ["tabular-nums"] },
  rightAlignedValue: { textAlign: "right" },
  suffix: { paddingRight: 10 },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingLeft: 10 },
  regular: { minHeight: CONTROL_HEIGHT },
  large: { minHeight: 68, fontSize: 32 },
  textInput: { height: CONTROL_HEIGHT, fontSize: 19, backgroundColor: palette.card },
  textInputContent: { fontFamily: FONT_FAMILIES.semiBold, paddingLeft: 14 },
  textInputOutline: { borderRadius: FIELD_RADIUS },
  passwordContent: { paddingRight: CONTROL_HEIGHT },
  revealButton: { position: "absolute", top: 4, right: 4 },
}));
