import { createStylesHook } from "../common/theme/createStylesHook";
import { FIELD_RADIUS, MIN_TOUCH_SIZE } from "../common/theme/metrics";

export const usePartHeaderStyles = createStylesHook(({ palette, isPhone, gutter }) => ({
  row: { flexDirection: "row", alignItems: "center" },
  growing: { flex: 1 },
  shrinking: { flexShrink: 1 },
  fixed: { flexShrink: 0 },
  titleArea: { flex: 1, minWidth: 110, alignItems: "flex-start" },
  title: {
    justifyContent: "center",
    maxWidth: "100%",
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 4,
    borderRadius: FIELD_RADIUS,
  },
  nextButton: { minWidth: isPhone ? 80 : 148, marginLeft: isPhone ? 0 : 8 },
  stepperBar: {
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: palette.cardBorder,
    backgroundColor: palette.card,
  },
  stepper: { flexDirection: "row", justifyContent: "center", flexShrink: 1 },
  stepperMargin: { flex: 0.3 },
  step: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  currentStep: { backgroundColor: palette.primaryContainer },
  marker: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 12,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  doneMarker: { borderWidth: 0, backgroundColor: palette.primaryContainer },
  currentMarker: { borderWidth: 0, backgroundColor: palette.primary },
  notice: { marginHorizontal: gutter, marginTop: gutter },
}));
