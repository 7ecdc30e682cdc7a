import { createStylesHook } from "../../../common/theme/createStylesHook";

export const useProgramTableStyles = createStylesHook(({ palette, isWide }) => {
  const valueColumn = { alignItems: "flex-end" } as const;
  return {
    header: { paddingVertical: 10, backgroundColor: palette.selectedCard },
    cells: {
      flexDirection: "row",
      alignItems: "center",
      gap: isWide ? 16 : 8,
      paddingHorizontal: isWide ? 18 : 12,
    },
    row: {
      justifyContent: "center",
      gap: 6,
      minHeight: 88,
      paddingVertical: 8,
      borderTopWidth: 1,
      borderColor: palette.cardBorder,
    },
    errorRow: { backgroundColor: palette.errorContainer },
    issues: { gap: 4, paddingHorizontal: 18 },
    rightAligned: { textAlign: "right" },
    step: { width: isWide ? 156 : 44, flexDirection: "row", alignItems: "center", gap: 18 },
    angle: { ...valueColumn, flex: 0.8 },
    depth: { ...valueColumn, flex: 1.6 },
    backgauge: { ...valueColumn, flex: 1.7 },
    r: { ...valueColumn, flex: 1.1 },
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
