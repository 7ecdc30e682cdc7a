import { calculateBounds, type Bounds } from "@bendline/bending";

import type { Size } from "../../layout/useMeasuredSize";
import { hasStepError, type PlannedStep } from "../../steps/plannedPart";
import { DRAWING_PALETTE, type DrawingPalette } from "../../theme/palette";
import type { Shape } from "../shapes";
import { fitViewport } from "../viewport";
import {
  createContactRing,
  createDieShapes,
  createFingerShapes,
  createObstacleShape,
  createPartShape,
  createPunchShapes,
  type MachineView,
} from "./machineShapes";

/** As fractions of the punch's height. */
const VISIBLE_RAM = 0.1;
const VISIBLE_DIE = 0.42;
const MIN_HALF_WIDTH = 0.3;

export type StepPicture = {
  /** `formed` is the bottom of the stroke, or first contact in a step with a collision. */
  pose: "loaded" | "formed";
  /** How far the view follows a long flange from the bend line, in punch heights. */
  maxReach: number;
};

/** The region that holds the tools, the finger's tip and the part over its stroke. */
export function calculateStepBounds({ scene, punch }: PlannedStep, maxReach: number): Bounds {
  const { heightMm } = punch;
  const maxReachMm = maxReach * heightMm;
  const partPoints = [0, 0.5, 1].flatMap(
    (fraction) => scene.getPose(fraction * scene.endAngleDeg).centerLine,
  );
  const fingerPoints = scene.finger
    ? [{ x: scene.finger.minX + MIN_HALF_WIDTH * heightMm, y: scene.finger.minY }]
    : [];
  const { minX, minY, maxX, maxY } = calculateBounds([...partPoints, ...fingerPoints]);
  return calculateBounds([
    { x: Math.max(minX, -maxReachMm), y: Math.max(minY, -maxReachMm) },
    { x: Math.min(maxX, maxReachMm), y: Math.min(maxY, maxReachMm) },
    { x: -MIN_HALF_WIDTH * heightMm, y: -VISIBLE_DIE * heightMm },
    { x: MIN_HALF_WIDTH * heightMm, y: Math.min(1 + VISIBLE_RAM, maxReach) * heightMm },
    ...(scene.collision ? [scene.collision.contactPoint] : []),
  ]);
}

export function fitStepView(
  step: PlannedStep,
  maxReach: number,
  size: Size,
  palette: DrawingPalette = DRAWING_PALETTE,
): MachineView {
  const padding = 0.05 * Math.min(size.width, size.height);
  return {
    viewport: fitViewport(calculateStepBounds(step, maxReach), size, padding),
    size,
    palette,
  };
}

export function buildStepShapes(
  step: PlannedStep,
  poseName: StepPicture["pose"],
  view: MachineView,
): Shape[] {
  const { scene, thicknessMm } = step;
  const { viewport, palette } = view;
  const isFormed = poseName === "formed";
  const collision = isFormed ? scene.collision : null;
  const loadedPose = scene.getPose(0);
  const pose = isFormed
    ? scene.getPose(collision?.strokeAngleDeg ?? scene.endAngleDeg)
    : loadedPose;
  return [
    ...createDieShapes(scene, view),
    ...createPunchShapes(scene, pose.punchTipYMm, view),
    ...(collision ? [createObstacleShape(scene, collision.obstacle, pose.punchTipYMm, view)] : []),
    ...createFingerShapes(scene, isFormed ? step.retractMm : 0, view),
    ...(isFormed
      ? [
          createPartShape(loadedPose, thicknessMm, viewport, {
            stroke: palette.part,
            opacity: 0.25,
          }),
        ]
      : []),
    createPartShape(pose, thicknessMm, viewport, {
      stroke: hasStepError(step) ? palette.collision : palette.part,
    }),
    ...(collision ? [createContactRing(collision, view)] : []),
  ];
}
