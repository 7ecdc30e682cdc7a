import { createStylesHook } from "../../../common/theme/createStylesHook";

export const useProgramStyles = createStylesHook(({ gutter, isPhone }) => ({
  content: { gap: 12, padding: gutter },
  fill: { flex: 1 },
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 16,
    rowGap: 10,
    padding: 12,
  },
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    flexGrow: 10,
    flexShrink: 1,
    flexBasis: isPhone ? "100%" : 520,
    columnGap: 20,
    rowGap: 6,
  },
  figure: { maxWidth: "100%" },
  actions: { flexDirection: "row", flexGrow: 1, gap: isPhone ? 8 : 12 },
  action: { flexGrow: 1 },
  footer: {
    flexDirection: isPhone ? "column" : "row",
    alignItems: isPhone ? "stretch" : "center",
    gap: 12,
  },
  depthNotice: { flexGrow: 1, flexShrink: 1 },
  fieldRow: { flexDirection: "row", gap: 10 },
  wideField: { flex: 1.4 },
}));
