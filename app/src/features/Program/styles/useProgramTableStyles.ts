import { createStylesHook } from "../../../common/theme/createStylesHook";

export const ROW_CONTENT_HEIGHT = 80;
const VALUE_HEIGHT = 48;

export const useProgramTableStyles = createStylesHook(({ palette, isWide, isPhone }) => {
  const valueColumn = { alignItems: "flex-end" } as const;
  return {
    table: { flexShrink: 1 },
    header: { paddingVertical: 10, backgroundColor: palette.selectedCard },
    cells: {
      flexDirection: "row",
      alignItems: "center",
      gap: isWide ? 16 : 8,
      paddingHorizontal: isWide ? 18 : 12,
    },
    row: {
      gap: 6,
      paddingVertical: 8,
      borderTopWidth: 1,
      borderColor: palette.cardBorder,
    },
    // The values of a row share a centre line, however many notes follow them.
    cell: { alignSelf: "flex-start", paddingTop: (ROW_CONTENT_HEIGHT - VALUE_HEIGHT) / 2 },
    stepCell: { alignSelf: "flex-start", height: ROW_CONTENT_HEIGHT },
    value: { justifyContent: "center", minHeight: isPhone ? 0 : VALUE_HEIGHT, maxWidth: "100%" },
    errorRow: { backgroundColor: palette.errorContainer },
    issues: { gap: 4, paddingHorizontal: 18 },
    rightAligned: { textAlign: "right" },
    step: { width: isWide ? 156 : 44, flexDirection: "row", alignItems: "center", gap: 18 },
    angle: { ...valueColumn, flex: isWide ? 0.8 : 0.95 },
    depth: { ...valueColumn, flex: isWide ? 1.75 : 1.6 },
    backgauge: { ...valueColumn, flex: 1.7 },
    r: { ...valueColumn, flex: isWide ? 1.3 : 1.1 },
    punch: { flex: 1.4, marginLeft: isWide ? 20 : 8 },
    die: { flex: 0.9 },
    flip: { flex: isWide ? 1.6 : 1.1, alignItems: "flex-start" },
    card: { gap: 10 },
    cardHeader: { flexDirection: "row", alignItems: "center", gap: 10 },
    cardTools: { flex: 1, gap: 4, alignItems: "flex-start" },
    cardValues: { flexDirection: "row", flexWrap: "wrap", rowGap: 6 },
    cardValue: { width: "50%" },
  };
});
