import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Size } from "../layout/useMeasuredSize";
import { DRAWING_PALETTE } from "../theme/palette";
import type { Shape } from "./shapes";
import { ShapesSvg } from "./ShapesSvg";

type Props = { shapes: readonly Shape[]; size: Size };

/** A small decorative drawing of a fixed size, for rows and cards. */
export function Thumbnail({ shapes, size }: Props): ReactNode {
  return (
    <View aria-hidden style={[styles.thumbnail, size]}>
      <ShapesSvg shapes={shapes} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    borderRadius: 10,
    backgroundColor: DRAWING_PALETTE.canvas,
    overflow: "hidden",
    pointerEvents: "none",
  },
});
