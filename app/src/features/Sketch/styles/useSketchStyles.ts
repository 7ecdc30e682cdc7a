import { createStylesHook } from "../../../common/theme/createStylesHook";
import { FIELD_RADIUS } from "../../../common/theme/metrics";
import { DRAWING_PALETTE } from "../../../common/theme/palette";

export const useSketchStyles = createStylesHook(({ palette, isPhone, gutter }) => ({
  canvas: { flex: 1 },
  status: {
    position: "absolute",
    top: gutter,
    left: gutter,
    right: gutter,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 16,
    rowGap: 8,
    pointerEvents: "none",
  },
  count: {
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: 8,
    backgroundColor: DRAWING_PALETTE.label,
  },
  countText: { color: DRAWING_PALETTE.text },
  hint: { flexShrink: 1, color: DRAWING_PALETTE.secondaryText },
  refusal: { color: DRAWING_PALETTE.collision },
  toolbar: { flexDirection: "row", alignItems: "center", gap: isPhone ? 8 : 12 },
  shapeButton: { marginRight: "auto", flexShrink: 1 },
  shapes: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: 8,
  },
  shape: {
    alignItems: "center",
    gap: 4,
    minWidth: 108,
    padding: 6,
    borderRadius: FIELD_RADIUS,
    backgroundColor: palette.neutralContainer,
  },
}));
