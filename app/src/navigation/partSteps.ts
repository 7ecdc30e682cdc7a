import { MIN_FLANGE_COUNT } from "@bendline/bending";

import { PART_STEPS, type PartStep } from "../common/routes";
import type { OpenPart } from "../context/part/OpenPartProvider";

function findLastReachableStep({ content, sizedPart, activeSequence }: OpenPart): PartStep {
  if (content.flanges.length < MIN_FLANGE_COUNT) return "Sketch";
  if (!sizedPart?.isProfileValid) return "Size";
  const { issues } = sizedPart.analysis.adjustment;
  if (!sizedPart.isBlankValid || issues.some(({ severity }) => severity === "error")) {
    return "Adjust";
  }
  return activeSequence ? "Program" : "Sequence";
}

export function countReachableSteps(openPart: OpenPart): number {
  return openPart.isDeleted ? 0 : PART_STEPS.indexOf(findLastReachableStep(openPart)) + 1;
}

/** A planned part opens on its Program, unless an earlier step has an error to fix. */
export function findInitialStep(openPart: OpenPart): PartStep {
  const lastStep = findLastReachableStep(openPart);
  const isPlanned = openPart.activeSequence !== undefined && !openPart.isDraft;
  return isPlanned || lastStep === "Sketch" ? lastStep : "Size";
}
