import type { ReactNode } from "react";
import { Pressable, type ViewStyle } from "react-native";

import type { Size } from "../../layout/useMeasuredSize";
import { MIN_TOUCH_SIZE } from "../../theme/metrics";
import { ShapesSvg } from "../ShapesSvg";
import { buildDimensionedProfile, type DimensionedProfile } from "./dimensionedProfile";
import type { LabelBox } from "./labelLayout";

type Props = {
  profile: DimensionedProfile;
  size: Size;
  /** Names the action of a flange's dimension label for screen readers. */
  getActionLabel: (flangeIndex: number) => string;
  onPressDimension: (flangeIndex: number) => void;
};

function getTouchArea({ center, width }: LabelBox): ViewStyle {
  const touchWidth = Math.max(width, MIN_TOUCH_SIZE);
  return {
    position: "absolute",
    left: center.x - touchWidth / 2,
    top: center.y - MIN_TOUCH_SIZE / 2,
    width: touchWidth,
    height: MIN_TOUCH_SIZE,
  };
}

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
            <Pressable
              key={index}
              role="button"
              aria-label={getActionLabel(index)}
              style={getTouchArea(box)}
              onPress={() => onPressDimension(index)}
            />
          ),
      )}
    </>
  );
}
