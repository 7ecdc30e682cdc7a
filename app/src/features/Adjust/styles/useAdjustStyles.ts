import { BLANK_DRAWING_HEIGHT } from "../../../common/drawings/profile/blankShapes";
import { createStylesHook } from "../../../common/theme/createStylesHook";

export const useAdjustStyles = createStylesHook(({ palette, gutter, isPhone, isSideBySide }) => ({
  screen: { flexDirection: isSideBySide ? "row" : "column", gap: isPhone ? 8 : gutter },
  drawingColumn: { flex: 1, gap: 12 },
  formColumn: { flex: 1, ...(isSideBySide && { maxWidth: 472 }) },
  form: { gap: 12 },
  canvas: isSideBySide ? { flex: 1 } : { height: isPhone ? 210 : 380 },
  blankCard: { gap: 12 },
  stripCard: { gap: 6, paddingBottom: 4 },
  strip: { height: BLANK_DRAWING_HEIGHT },
  flangeCard: { flexGrow: 1, paddingBottom: 4 },
  heading: { gap: 2, paddingBottom: 10 },
  row: { minHeight: isPhone ? 60 : 68, borderTopWidth: 1, borderColor: palette.cardBorder },
  rowContent: { flexDirection: "row", alignItems: "center", gap: isPhone ? 8 : 12 },
  lengths: {
    flex: 1,
    flexDirection: isPhone ? "column" : "row",
    alignItems: isPhone ? "flex-start" : "center",
    columnGap: 8,
    flexWrap: isPhone ? "nowrap" : "wrap",
  },
}));
