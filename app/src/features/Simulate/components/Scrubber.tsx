import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type AccessibilityActionEvent } from "react-native";
import { usePanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { GestureArea } from "../../../common/components/GestureArea";
import { Text } from "../../../common/components/Text";
import { useMeasuredSize } from "../../../common/layout/useMeasuredSize";
import type { Playback } from "../hooks/usePlayback";
import { SCRUBBER_THUMB_SIZE, useSimulateStyles } from "../styles/useSimulateStyles";
import { PHASES } from "../timeline";

const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const ACCESSIBILITY_INCREMENT = 0.1;

export function Scrubber({
  playback,
  caption,
}: {
  playback: Playback;
  caption: string;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useSimulateStyles();
  const [size, handleLayout] = useMeasuredSize();
  const { progress, position, pause } = playback;
  const travel = Math.max((size?.width ?? 0) - SCRUBBER_THUMB_SIZE, 1);

  const seekTo = ({ x }: { x: number }): void => {
    "worklet";
    progress.set(Math.min(Math.max((x - SCRUBBER_THUMB_SIZE / 2) / travel, 0), 1));
  };
  const gesture = usePanGesture({
    minDistance: 0,
    onBegin: (event) => {
      "worklet";
      seekTo(event);
      scheduleOnRN(pause);
    },
    onUpdate: seekTo,
  });
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * travel }],
  }));

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const sign = nativeEvent.actionName === "increment" ? 1 : -1;
    pause();
    progress.set(Math.min(Math.max(progress.get() + sign * ACCESSIBILITY_INCREMENT, 0), 1));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t("simulate.scrubber")}
      aria-valuetext={caption}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onLayout={handleLayout}
      style={styles.scrubber}
    >
      <View style={styles.phases}>
        {PHASES.map((phase) => (
          <Text
            key={phase}
            variant={phase === position ? "labelMedium" : "bodySmall"}
            color={phase === position ? "text" : "secondaryText"}
            numberOfLines={1}
            style={styles.phase}
          >
            {t(`simulate.phases.${phase}`)}
          </Text>
        ))}
      </View>
      <View style={styles.trackArea}>
        <View style={styles.track}>
          <Animated.View style={[styles.trackFill, fillStyle]} />
        </View>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
      <GestureArea gesture={gesture} />
    </View>
  );
}
