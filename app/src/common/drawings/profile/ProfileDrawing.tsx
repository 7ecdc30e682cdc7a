import type { Point } from "@bendline/bending";
import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";

import { memoizePressable } from "../../components/memoizePressable";
import type { Size } from "../../layout/useMeasuredSize";
import { MIN_TOUCH_SIZE } from "../../theme/metrics";
import { ShapesSvg } from "../ShapesSvg";
import { buildDimensionedProfile, type DimensionedProfile } from "./dimensionedProfile";

type Props = {
  profile: DimensionedProfile;
  size: Size;
  /** Names the action of a flange's dimension label for screen readers. */
  getActionLabel: (flangeIndex: number) => string;
  onPressDimension: (flangeIndex: number) => void;
};

type TouchAreaProps = Point & { width: number; label: string; onPress: () => void };

const TouchArea = memoizePressable(function TouchArea({
  x,
  y,
  width,
  label,
  onPress,
}: TouchAreaProps): ReactNode {
  const frame = { left: x - width / 2, top: y - MIN_TOUCH_SIZE / 2, width };
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={[styles.touchArea, frame]}
      onPress={onPress}
    />
  );
});

/** The content of a `DrawingCanvas`: the part with a dimension label to tap for each flange. */
export function ProfileDrawing({
  profile,
  size,
  getActionLabel,
  onPressDimension,
}: Props): ReactNode {
  const { shapes, labelBoxes } = buildDimensionedProfile(profile, size);
  return (
    <>
      <ShapesSvg shapes={shapes} size={size} />
      {labelBoxes.map(
        (box, index) =>
          box && (
            <TouchArea
              key={index}
              x={Math.round(box.center.x)}
              y={Math.round(box.center.y)}
              width={Math.max(box.width, MIN_TOUCH_SIZE)}
              label={getActionLabel(index)}
              onPress={() => onPressDimension(index)}
            />
          ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  touchArea: { position: "absolute", height: MIN_TOUCH_SIZE },
});
