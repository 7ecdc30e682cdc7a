import { toStepParameters, type Plan } from "@bendline/bending";

import type { RecordInput } from "../../services/api/records";

export type PartSequence = RecordInput<"sequences">;

/** The fields of a Sequence record that hold a plan's values. */
export function toStoredSteps(plan: Plan): Pick<PartSequence, "steps" | "hasCollision"> {
  const steps = plan.steps.map((step, order) => ({
    ...toStepParameters(step),
    order,
    flip: step.flip,
    rotate: step.rotate,
    depthMm: step.depthMm,
    backgaugeMm: step.backgaugeMm,
    gaugeHeightMm: step.gaugeHeightMm,
    retractMm: step.retractMm,
    collision: step.issues.some(({ code }) => code === "collision"),
  }));
  return { steps, hasCollision: steps.some(({ collision }) => collision) };
}
