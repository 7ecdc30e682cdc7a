import { createStylesHook } from "../../../common/theme/createStylesHook";
import { CARD_RADIUS } from "../../../common/theme/metrics";

export const usePartRowStyles = createStylesHook(({ palette, isPhone }) => ({
  swipeable: { borderRadius: CARD_RADIUS },
  card: { flexDirection: "row", alignItems: "center", paddingRight: isPhone ? 0 : 8 },
  touchable: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: isPhone ? 12 : 20,
    padding: 10,
    paddingRight: isPhone ? 0 : 10,
  },
  text: { flex: 1, gap: 2 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  actions: { flexDirection: "row", gap: 6, paddingLeft: 6 },
  action: {
    width: isPhone ? 92 : 112,
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    borderRadius: CARD_RADIUS,
  },
  duplicateAction: { backgroundColor: palette.primary },
  deleteAction: { backgroundColor: palette.error },
}));
