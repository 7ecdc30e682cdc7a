import type { Point, ScenePose } from "@bendline/bending";

import type { PlannedStep } from "../../common/steps/plannedPart";

export const PHASES = ["handle", "load", "pinch", "bend", "release"] as const;

/** Each phase takes an equal share of a step's progress, which runs from 0 to 1. */
const PHASE_SPAN = 1 / PHASES.length;
const BEND_KEYFRAME_COUNT = 16;
/** Where the operator holds the part between bends, in mm from its position on the die. */
export const HOLD_OFFSET = { x: -30, y: 8 };
const NO_OFFSET = { x: 0, y: 0 };

/** In the machine frame. `coordinates` alternates x and y along the sheet's centre line. */
export type Keyframe = {
  progress: number;
  coordinates: number[];
  punchTipYMm: number;
  retractMm: number;
};

export type Timeline = {
  keyframes: Keyframe[];
  /** The progress at first contact, or null without a collision. */
  contactProgress: number | null;
};

function getProgress(phase: (typeof PHASES)[number], fraction: number): number {
  return (PHASES.indexOf(phase) + fraction) * PHASE_SPAN;
}

function toCoordinates(
  { centerLine }: ScenePose,
  offset: Point = NO_OFFSET,
  scale: Point = { x: 1, y: 1 },
): number[] {
  return centerLine.flatMap(({ x, y }) => [offset.x + scale.x * x, offset.y + scale.y * y]);
}

/** The part as the previous step left it, turned and flipped to this step's orientation. */
function createHandlingKeyframes(
  step: PlannedStep,
  previousStep: PlannedStep | undefined,
): Keyframe[] {
  const pose = step.scene.getPose(0);
  const mirror = { x: step.rotate ? -1 : 1, y: step.flip ? -1 : 1 };
  const poses = [
    previousStep
      ? toCoordinates(previousStep.scene.getReleasedPose())
      : toCoordinates(pose, { ...HOLD_OFFSET, y: 0 }),
    toCoordinates(pose, HOLD_OFFSET, mirror),
    ...(step.rotate ? [toCoordinates(pose, HOLD_OFFSET, { ...mirror, x: 1 })] : []),
    ...(step.flip ? [toCoordinates(pose, HOLD_OFFSET)] : []),
  ];
  return poses.map((coordinates, index) => ({
    progress: getProgress("handle", index / (poses.length - 1)),
    coordinates,
    punchTipYMm: step.scene.openPunchTipYMm,
    retractMm: 0,
  }));
}

/** The stroke's keyframes are the poses that the collision check uses, first contact among them. */
export function createTimeline(step: PlannedStep, previousStep?: PlannedStep): Timeline {
  const { scene } = step;
  const { collision, endAngleDeg, openPunchTipYMm } = scene;

  function createKeyframe(progress: number, strokeAngleDeg: number): Keyframe {
    const pose = scene.getPose(strokeAngleDeg);
    return {
      progress,
      coordinates: toCoordinates(pose),
      punchTipYMm: pose.punchTipYMm,
      retractMm: step.retractMm,
    };
  }

  const contactFraction = collision && Math.min(collision.strokeAngleDeg / endAngleDeg || 0, 1);
  const regularFractions = Array.from(
    { length: BEND_KEYFRAME_COUNT + 1 },
    (_, index) => index / BEND_KEYFRAME_COUNT,
  );
  const strokeFractions = [...new Set([...regularFractions, contactFraction ?? 0])].sort(
    (first, second) => first - second,
  );
  const keyframes = [
    ...createHandlingKeyframes(step, previousStep),
    { ...createKeyframe(getProgress("load", 1), 0), punchTipYMm: openPunchTipYMm, retractMm: 0 },
    { ...createKeyframe(getProgress("pinch", 0.6), 0), retractMm: 0 },
    ...strokeFractions.map((fraction) =>
      createKeyframe(getProgress("bend", fraction), fraction * endAngleDeg),
    ),
    createKeyframe(getProgress("release", 0.35), scene.releasedAngleDeg),
    { ...createKeyframe(1, scene.releasedAngleDeg), punchTipYMm: openPunchTipYMm },
  ];
  return {
    keyframes,
    contactProgress: contactFraction === null ? null : getProgress("bend", contactFraction),
  };
}
