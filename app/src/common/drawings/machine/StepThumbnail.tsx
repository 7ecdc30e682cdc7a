import { memo, type ReactNode } from "react";

import type { Size } from "../../layout/useMeasuredSize";
import type { PlannedStep } from "../../steps/plannedPart";
import { Thumbnail } from "../Thumbnail";
import { buildStepShapes, fitStepView } from "./stepShapes";

const MAX_REACH = 0.8;

export const StepThumbnail = memo(function StepThumbnail({
  step,
  size,
}: {
  step: PlannedStep;
  size: Size;
}): ReactNode {
  return (
    <Thumbnail
      size={size}
      shapes={buildStepShapes(step, "formed", fitStepView(step, MAX_REACH, size))}
    />
  );
});
