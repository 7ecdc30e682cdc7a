import type { Obstacle } from "@bendline/bending";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import {
  createBackgaugeDimension,
  createContactRing,
  createDieShapes,
  createFingerShapes,
  createObstacleShape,
  createOperatorCaption,
  createPartShape,
  createPunchShapes,
  getSheetWidth,
  type MachineView,
} from "../../../common/drawings/machine/machineShapes";
import type { Shape } from "../../../common/drawings/shapes";
import { ShapesSvg } from "../../../common/drawings/ShapesSvg";
import type { PlannedStep } from "../../../common/steps/plannedPart";
import { buildFramePath, interpolateFrame } from "../frameWorklets";
import type { Timeline } from "../timeline";

const AnimatedPath = Animated.createAnimatedComponent(Path);

type Props = {
  step: PlannedStep;
  timeline: Timeline;
  progress: SharedValue<number>;
  view: MachineView;
  backgaugeText: string;
  isContactShown: boolean;
};

/** Draws each rigid body once and moves it by a transform. Only the sheet's path is rebuilt. */
export const AnimatedMachine = memo(function AnimatedMachine({
  step,
  timeline,
  progress,
  view,
  backgaugeText,
  isContactShown,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { scene, thicknessMm } = step;
  const { keyframes } = timeline;
  const { viewport, size, palette } = view;
  const collision = isContactShown ? scene.collision : null;
  // The punch is drawn at its lowest and only moves up, so the ram's clipped top never shows.
  const lowestTipYMm = Math.min(...keyframes.map(({ punchTipYMm }) => punchTipYMm));

  const frame = useDerivedValue(() => interpolateFrame(keyframes, progress.get()));
  const sheetProps = useAnimatedProps(() => ({ d: buildFramePath(frame.get(), viewport) }));
  const punchStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (lowestTipYMm - frame.get().punchTipYMm) * viewport.scale }],
  }));
  const fingerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: frame.get().retractMm * viewport.scale }],
  }));

  function markObstacle(...obstacles: Obstacle[]): Shape[] {
    return collision && obstacles.includes(collision.obstacle)
      ? [createObstacleShape(scene, collision.obstacle, lowestTipYMm, view)]
      : [];
  }

  const fixedShapes = [
    ...createDieShapes(scene, view),
    ...markObstacle("die", "table"),
    createPartShape(scene.getPose(0), thicknessMm, viewport, {
      stroke: palette.part,
      opacity: 0.2,
    }),
    ...createBackgaugeDimension(scene, t("steps.backgaugeValue", { value: backgaugeText }), view),
    createOperatorCaption(t, view),
  ];

  return (
    <>
      <ShapesSvg size={size} shapes={fixedShapes} />
      <Animated.View style={[StyleSheet.absoluteFill, fingerStyle]}>
        <ShapesSvg size={size} shapes={createFingerShapes(scene, 0, view)} />
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, punchStyle]}>
        <ShapesSvg
          size={size}
          shapes={[
            ...createPunchShapes(scene, lowestTipYMm, view),
            ...markObstacle("punch", "ram"),
          ]}
        />
      </Animated.View>
      <View style={StyleSheet.absoluteFill}>
        <Svg aria-hidden width={size.width} height={size.height}>
          <AnimatedPath
            testID="simulatedSheet"
            animatedProps={sheetProps}
            fill="none"
            stroke={collision ? palette.collision : palette.part}
            strokeWidth={getSheetWidth(thicknessMm, viewport)}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      {collision && (
        <View style={StyleSheet.absoluteFill}>
          <ShapesSvg size={size} shapes={[createContactRing(collision, view)]} />
        </View>
      )}
    </>
  );
});
