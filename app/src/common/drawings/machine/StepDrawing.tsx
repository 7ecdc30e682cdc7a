import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import type { Size } from "../../layout/useMeasuredSize";
import type { PlannedStep } from "../../steps/plannedPart";
import { DrawingCanvas } from "../DrawingCanvas";
import { ShapesSvg } from "../ShapesSvg";
import { createBackgaugeDimension, createOperatorCaption } from "./machineShapes";
import { buildStepShapes, fitStepView, type StepPicture } from "./stepShapes";

type Props = StepPicture & {
  step: PlannedStep;
  stepIndex: number;
  backgaugeText: string;
  style?: StyleProp<ViewStyle>;
};

export function StepDrawing({
  step,
  stepIndex,
  pose,
  maxReach,
  backgaugeText,
  style,
}: Props): ReactNode {
  const { t } = useTranslation();

  function renderShapes(size: Size): ReactNode {
    const view = fitStepView(step, maxReach, size);
    const shapes = [
      ...buildStepShapes(step, pose, view),
      ...createBackgaugeDimension(
        step.scene,
        t("steps.backgaugeValue", { value: backgaugeText }),
        view,
      ),
      createOperatorCaption(t, view),
    ];
    return <ShapesSvg size={size} shapes={shapes} />;
  }

  return (
    <DrawingCanvas label={t("steps.drawing", { number: stepIndex + 1 })} style={style}>
      {renderShapes}
    </DrawingCanvas>
  );
}
