import { createStylesHook } from "../../../common/theme/createStylesHook";
import { FIELD_RADIUS } from "../../../common/theme/metrics";

export const useRunStyles = createStylesHook(({ palette, gutter, isPhone, isSideBySide }) => {
  const gap = isPhone ? 8 : 12;
  // Not flexBasis: after a rotation, Yoga reuses the basis that it measured in the other direction.
  const leftColumn = isSideBySide ? { flexGrow: 1.15, width: 0 } : {};
  const rightColumn = isSideBySide ? { flexGrow: 1, width: 0 } : {};
  return {
    fill: { flex: 1 },
    start: { flex: 1, flexDirection: isSideBySide ? "row" : "column", gap: gutter },
    startDrawingColumn: { flex: 1, gap },
    startForm: { flex: 1, gap, ...(isSideBySide && { maxWidth: 472 }) },
    startContent: { gap },

    countField: { marginTop: 6 },
    screen: { gap },
    columns: {
      flexGrow: 1,
      flexDirection: isSideBySide ? "row" : "column",
      gap: isSideBySide ? gutter : gap,
    },
    drawingColumn: { flexGrow: 1, gap, ...leftColumn },
    valueColumn: { gap, ...rightColumn },
    drawing: { flexGrow: 1, minHeight: isSideBySide ? 0 : 130 },
    axis: { flexGrow: 1 },
    banner: {
      flexDirection: "row",
      alignItems: "center",
      gap: 12,
      paddingHorizontal: 16,
      paddingVertical: isPhone ? 6 : 12,
      borderRadius: FIELD_RADIUS,
      backgroundColor: palette.neutralContainer,
    },
    handlingBanner: { backgroundColor: palette.primaryContainer },
    details: {
      flexDirection: "row",
      alignItems: "center",
      gap: isPhone ? 16 : 32,
      paddingHorizontal: 16,
      paddingVertical: isPhone ? 6 : 12,
    },
    tools: { flex: 1, alignItems: "flex-end" },
    buttons: { flexDirection: "row", gap },
    footer: {
      flexDirection: isSideBySide ? "row" : "column",
      alignItems: isSideBySide ? "center" : "stretch",
      gap: isSideBySide ? gutter : gap,
    },
    correctionButtons: leftColumn,
    stepButtons: rightColumn,
    nextButton: {
      flex: 1,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: FIELD_RADIUS,
      backgroundColor: palette.primary,
    },
  };
});
