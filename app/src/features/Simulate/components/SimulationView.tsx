import { useEffectEvent, useLayoutEffect, useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Animated from "react-native-reanimated";

import { GestureArea } from "../../../common/components/GestureArea";
import { IconButton } from "../../../common/components/IconButton";
import type { MachineView } from "../../../common/drawings/machine/machineShapes";
import { calculateStepBounds } from "../../../common/drawings/machine/stepShapes";
import { fitViewport } from "../../../common/drawings/viewport";
import type { Size } from "../../../common/layout/useMeasuredSize";
import type { PlannedStep } from "../../../common/steps/plannedPart";
import { DRAWING_PALETTE } from "../../../common/theme/palette";
import type { Playback } from "../hooks/usePlayback";
import { applyZoom, NO_ZOOM, useZoom } from "../hooks/useZoom";
import { useSimulateStyles } from "../styles/useSimulateStyles";
import { HOLD_OFFSET } from "../timeline";
import { AnimatedMachine } from "./AnimatedMachine";

/** The view of the tools is this many die openings tall. */
const TOOL_VIEW_HEIGHT = 4;
const VIEW_PADDING = 16;

type Props = { step: PlannedStep; playback: Playback; size: Size; backgaugeText: string };

/** Fits the whole stroke, the part in the operator's hands, and the open ram. */
function fitAnimatedView(step: PlannedStep, size: Size): MachineView {
  const bounds = calculateStepBounds(step, Infinity);
  const animatedBounds = {
    ...bounds,
    minX: bounds.minX + HOLD_OFFSET.x,
    maxY: bounds.maxY + step.scene.openPunchTipYMm,
  };
  return {
    viewport: fitViewport(animatedBounds, size, VIEW_PADDING),
    size,
    palette: DRAWING_PALETTE,
  };
}

export function SimulationView({ step, playback, size, backgaugeText }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useSimulateStyles();
  const { zoom, gestureStyle, gesture, setZoom } = useZoom(size);
  const fittedView = useMemo(() => fitAnimatedView(step, size), [step, size]);
  const view = useMemo(
    () => ({ ...fittedView, viewport: applyZoom(fittedView.viewport, zoom) }),
    [fittedView, zoom],
  );
  const isZoomed = zoom.factor > 1;

  function zoomToTools(): void {
    const { scale, offsetX, offsetY } = fittedView.viewport;
    const factor = Math.max(
      size.height / (TOOL_VIEW_HEIGHT * (step.die.dieOpeningMm ?? 0) * scale),
      1.5,
    );
    setZoom({
      factor,
      x: size.width / 2 - factor * offsetX,
      y: 0.65 * size.height - factor * offsetY,
    });
  }

  // Each step has its own fitted view, in which the old zoom would show another region.
  const followTools = useEffectEvent(() => {
    if (isZoomed) zoomToTools();
  });
  useLayoutEffect(() => followTools(), [fittedView]);

  return (
    <>
      <Animated.View style={[styles.zoomLayer, gestureStyle]}>
        <AnimatedMachine
          step={step}
          timeline={playback.timeline}
          progress={playback.progress}
          view={view}
          backgaugeText={backgaugeText}
          isContactShown={playback.position === "contact"}
        />
      </Animated.View>
      <GestureArea gesture={gesture} />
      <IconButton
        icon={isZoomed ? "fit-to-screen-outline" : "magnify-plus-outline"}
        label={isZoomed ? t("simulate.fitView") : t("simulate.zoomToTools")}
        containerColor="neutralContainer"
        onPress={isZoomed ? () => setZoom(NO_ZOOM) : zoomToTools}
        style={styles.zoomButton}
      />
    </>
  );
}
