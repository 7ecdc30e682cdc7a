import { createStylesHook } from "../../../common/theme/createStylesHook";
import { MIN_TOUCH_SIZE } from "../../../common/theme/metrics";

export const useStepRowStyles = createStylesHook(({ isPhone }) => ({
  card: { gap: 8, padding: isPhone ? 8 : 12 },
  main: {
    flexDirection: "row",
    alignItems: "center",
    gap: isPhone ? 8 : 12,
    pointerEvents: "box-none",
  },
  handle: {
    width: MIN_TOUCH_SIZE,
    height: isPhone ? 72 : 104,
    alignItems: "center",
    justifyContent: "center",
  },
  handleCell: { marginHorizontal: isPhone ? -10 : -12 },
  details: { flex: 1, gap: 8, pointerEvents: "box-none" },
  title: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: 10,
    pointerEvents: "none",
  },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 6, pointerEvents: "none" },
  tools: { flexDirection: "row", gap: 8, pointerEvents: "box-none" },
  toolButton: { flexShrink: 1, flexGrow: isPhone ? 1 : 0 },
  values: { alignItems: "flex-end", gap: 2, pointerEvents: "none" },
  value: { flexDirection: "row", alignItems: "baseline", gap: 6 },
  issues: { gap: 6, paddingHorizontal: 4, pointerEvents: "none" },
  fixes: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: 8,
    pointerEvents: "box-none",
  },
}));
