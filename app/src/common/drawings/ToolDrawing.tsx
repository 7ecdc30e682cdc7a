import { calculateBounds, mirrorOutline, type Tool } from "@bendline/bending";
import { memo, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { useMeasuredSize, type Size } from "../layout/useMeasuredSize";
import { DRAWING_PALETTE } from "../theme/palette";
import { type Shape } from "./shapes";
import { ShapesSvg } from "./ShapesSvg";
import { createToolShape } from "./toolShape";
import { fitViewport } from "./viewport";

const PADDING_FRACTION = 0.1;

type Outline = Tool["profilePolygon"];

type Props = {
  tool: { profilePolygon: Outline };
  isReversed?: boolean;
  /** Must give the drawing a size: its content does not. */
  style?: StyleProp<ViewStyle>;
};

function fitToolShape(outline: Outline, size: Size): Shape {
  const padding = PADDING_FRACTION * Math.min(size.width, size.height);
  return createToolShape(outline, fitViewport(calculateBounds(outline), size, padding));
}

/** A decorative section of a punch or die, fitted to its box. */
export const ToolDrawing = memo(function ToolDrawing({
  tool,
  isReversed = false,
  style,
}: Props): ReactNode {
  const [size, handleLayout] = useMeasuredSize();
  const outline = isReversed ? mirrorOutline(tool.profilePolygon) : tool.profilePolygon;
  return (
    <View aria-hidden style={[styles.canvas, style]} onLayout={handleLayout}>
      <View style={StyleSheet.absoluteFill}>
        {size && <ShapesSvg shapes={[fitToolShape(outline, size)]} size={size} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  canvas: {
    borderRadius: 10,
    backgroundColor: DRAWING_PALETTE.canvas,
    overflow: "hidden",
    pointerEvents: "none",
  },
});
