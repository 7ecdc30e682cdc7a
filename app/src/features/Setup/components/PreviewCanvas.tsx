import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { DrawingCanvas } from "../../../common/drawings/DrawingCanvas";
import type { Shape } from "../../../common/drawings/shapes";
import { ShapesSvg } from "../../../common/drawings/ShapesSvg";
import type { Size } from "../../../common/layout/useMeasuredSize";

type Props = { label: string; hasGrid?: boolean; createShapes: (size: Size) => Shape[] };

/** A drawing that fills its parent. */
export function PreviewCanvas({ createShapes, ...canvasProps }: Props): ReactNode {
  return (
    <DrawingCanvas style={styles.canvas} {...canvasProps}>
      {(size) => <ShapesSvg shapes={createShapes(size)} size={size} />}
    </DrawingCanvas>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
});
