import { createStylesHook } from "../../../common/theme/createStylesHook";
import { MIN_TOUCH_SIZE } from "../../../common/theme/metrics";
import { DRAWING_PALETTE } from "../../../common/theme/palette";

export const SCRUBBER_THUMB_SIZE = 28;

export const useSimulateStyles = createStylesHook(
  ({ palette, gutter, isPhone, isSideBySide, isWide }) => {
    const gap = isPhone ? 8 : 12;
    return {
      screen: { flexDirection: isSideBySide ? "row" : "column", gap: isPhone ? gap : gutter },
      fill: { flex: 1 },
      viewColumn: { flex: 1, gap },
      // A fixed size keeps the drawing still when the steps have different notes.
      panelColumn: isSideBySide ? { width: 312, gap } : { height: isPhone ? 316 : 400, gap },
      zoomLayer: { position: "absolute", inset: 0, transformOrigin: "left top" },
      zoomButton: { position: "absolute", top: 10, right: 10 },
      caption: { position: "absolute", top: 12, left: 12, pointerEvents: "none" },
      timelineRow: { flexDirection: isWide ? "row" : "column", gap: isWide ? 20 : gap },
      strip: { flexGrow: 0, flexShrink: 0, maxWidth: isWide ? "54%" : "100%" },
      stripContent: { gap: 6 },
      stripItem: { borderRadius: 13, borderWidth: 3, borderColor: palette.cardBorder },
      selectedStripItem: { borderColor: palette.primary },
      stripNumber: { position: "absolute", left: 6, bottom: 1, color: DRAWING_PALETTE.text },
      scrubber: {
        flexGrow: isWide ? 1 : 0,
        justifyContent: "center",
        gap: 2,
        minHeight: MIN_TOUCH_SIZE,
      },
      phases: { flexDirection: "row", paddingHorizontal: SCRUBBER_THUMB_SIZE / 2 },
      phase: { flex: 1, textAlign: "center" },
      trackArea: { height: SCRUBBER_THUMB_SIZE, justifyContent: "center" },
      track: {
        height: 8,
        marginHorizontal: SCRUBBER_THUMB_SIZE / 2,
        borderRadius: 4,
        backgroundColor: palette.cardBorder,
        overflow: "hidden",
      },
      trackFill: { flex: 1, backgroundColor: palette.primary, transformOrigin: "left" },
      thumb: {
        position: "absolute",
        width: SCRUBBER_THUMB_SIZE,
        height: SCRUBBER_THUMB_SIZE,
        borderRadius: SCRUBBER_THUMB_SIZE / 2,
        backgroundColor: palette.primary,
      },
      controls: { flexDirection: "row", gap },
      controlButton: { flex: 1 },
      panel: { flex: 1 },
      panelContent: { flexGrow: 1, gap: isPhone ? 6 : 12 },
      panelHeading: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "baseline",
        columnGap: 12,
      },
      badges: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
      axes: { flexGrow: 1, flexDirection: isSideBySide ? "column" : "row", gap: isPhone ? 6 : 12 },
      axis: isSideBySide
        ? { flexGrow: 1 }
        : { flexGrow: 1, width: 0, justifyContent: "space-between" },
      otherValues: {
        flexDirection: "row",
        paddingVertical: isPhone ? 6 : 14,
        paddingHorizontal: 16,
      },
    };
  },
);
