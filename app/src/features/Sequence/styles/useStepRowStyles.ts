import { createStylesHook } from "../../../common/theme/createStylesHook";
import { MIN_TOUCH_SIZE } from "../../../common/theme/metrics";

export const useStepRowStyles = createStylesHook(({ isPhone }) => ({
  card: { gap: 8, padding: isPhone ? 8 : 12 },
  main: {
    flexDirection: "row",
    alignItems: "center",
    gap: isPhone ? 8 : 12,
  },
  handle: {
    width: MIN_TOUCH_SIZE,
    height: isPhone ? 72 : 104,
    alignItems: "center",
    justifyContent: "center",
  },
  handleCell: { marginHorizontal: isPhone ? -10 : -12 },
  details: { flex: 1, gap: 8 },
  title: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 10,
  },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 6, paddingLeft: isPhone ? 0 : 36 },
  tools: { flexDirection: "row", gap: 8 },
  punchButton: { flexShrink: 1, flexGrow: isPhone ? 1 : 0, minWidth: 0 },
  dieButton: { maxWidth: "48%", flexGrow: isPhone ? 1 : 0 },
  values: { alignItems: "flex-end", gap: 2 },
  value: { flexDirection: "row", alignItems: "baseline", gap: 6 },
  issues: { gap: 6, paddingHorizontal: 4 },
  fixes: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: 8,
  },
}));
