import { createStylesHook } from "../../../common/theme/createStylesHook";
import { DRAWING_PALETTE } from "../../../common/theme/palette";

export const useAuthStyles = createStylesHook(({ palette, gutter, isPhone }) => ({
  screen: { flex: 1, flexDirection: "row", backgroundColor: palette.background },
  panel: { flex: 1.2, margin: gutter, marginRight: 0 },
  panelText: { position: "absolute", inset: 40, justifyContent: "space-between" },
  lightText: { color: DRAWING_PALETTE.text },
  column: { flex: 1 },
  content: { alignItems: "center", justifyContent: "center", gap: 16, padding: gutter },
  brand: { flexDirection: "row", alignItems: "center", gap: 14, paddingVertical: 8 },
  card: { width: "100%", maxWidth: 400, gap: 20, padding: isPhone ? 18 : 24 },
  heading: { gap: 4 },
  actions: { gap: 6 },
}));
