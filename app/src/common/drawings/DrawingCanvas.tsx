import { memo, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { useMeasuredSize, type Size } from "../layout/useMeasuredSize";
import { CARD_RADIUS } from "../theme/metrics";
import { DRAWING_PALETTE } from "../theme/palette";
import { ShapesSvg } from "./ShapesSvg";

const GRID_SPACING = 32;

type Props = {
  /** Describes the drawing to screen readers. */
  label: string;
  hasGrid?: boolean;
  /** Must give the canvas a size, such as `flex: 1` or a height: its content does not. */
  style?: StyleProp<ViewStyle>;
  children: (size: Size) => ReactNode;
};

const Grid = memo(function Grid({ size }: { size: Size }): ReactNode {
  let d = "";
  for (let x = GRID_SPACING; x < size.width; x += GRID_SPACING) d += `M${x} 0V${size.height}`;
  for (let y = GRID_SPACING; y < size.height; y += GRID_SPACING) d += `M0 ${y}H${size.width}`;
  return <ShapesSvg size={size} shapes={[{ kind: "path", d, stroke: DRAWING_PALETTE.grid }]} />;
});

/** The dark panel of a drawing. It renders `children` once its size is known. */
export function DrawingCanvas({ label, hasGrid = true, style, children }: Props): ReactNode {
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View style={[styles.canvas, style]}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={StyleSheet.absoluteFill}
        onLayout={handleLayout}
      >
        {size && hasGrid && <Grid size={size} />}
      </View>
      <View style={styles.content}>{size && children(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {
    borderRadius: CARD_RADIUS,
    backgroundColor: DRAWING_PALETTE.canvas,
    overflow: "hidden",
  },
  content: { position: "absolute", inset: 0, pointerEvents: "box-none" },
});
