import { createStylesHook } from "../../../common/theme/createStylesHook";
import { CONTROL_HEIGHT, FIELD_RADIUS, MIN_TOUCH_SIZE } from "../../../common/theme/metrics";

export const usePartsStyles = createStylesHook(({ palette, isPhone }) => {
  const margin = isPhone ? 12 : 24;
  return {
    fill: { flex: 1 },
    brand: { flex: 1, flexDirection: "row", alignItems: "center", gap: 14, paddingLeft: 10 },
    requestCount: {
      position: "absolute",
      top: 0,
      right: -2,
      minWidth: 22,
      alignItems: "center",
      paddingVertical: 2,
      paddingHorizontal: 5,
      borderRadius: 11,
      backgroundColor: palette.primary,
      pointerEvents: "none",
    },
    banner: {
      flexDirection: "row",
      alignItems: "center",
      gap: 12,
      minHeight: MIN_TOUCH_SIZE,
      paddingVertical: 6,
      paddingHorizontal: margin,
    },
    toolbar: {
      flexDirection: "row",
      alignItems: "center",
      gap: 12,
      paddingHorizontal: margin,
      paddingTop: isPhone ? 12 : 18,
      paddingBottom: 12,
    },
    title: { flexGrow: 1 },
    search: {
      flexGrow: isPhone ? 1 : 0,
      flexShrink: 1,
      width: 420,
      borderRadius: FIELD_RADIUS,
      borderWidth: 1,
      borderColor: palette.outline,
      backgroundColor: palette.card,
    },
    searchInput: {
      minHeight: CONTROL_HEIGHT - 2,
      paddingLeft: 0,
      outlineStyle: "solid",
      outlineWidth: 0,
    },
    notice: { marginHorizontal: margin, marginBottom: 12 },
    list: {
      gap: 12,
      paddingHorizontal: margin,
      paddingBottom: isPhone ? CONTROL_HEIGHT + 32 : margin,
    },
    floatingButton: { position: "absolute", right: 16, bottom: 16 },
  };
});
