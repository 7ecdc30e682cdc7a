import { findGauging } from "../backgauge/gauging";
import { createHolderPolygon, getToolPolygon } from "../collision/bodies";
import { findCollision } from "../collision/strokeCollision";
import { findCrossedEdge } from "../collision/sweptOverlap";
import { transformBox } from "../geometry/motion";
import { getArcStation } from "../geometry/stations";
import type { Collision } from "../issues";
import { createSheetShape, getTurnSign, traceSheetPath, type SheetShape } from "../part/sheetPath";
import type { GaugeSide, StepParameters } from "../plan";
import type { Bounds, PlanInput, Point } from "../records";
import { hasBend } from "./bendMasks";
import { listSegments } from "./sides";
import { createSequenceContext, createStepContext, type StepContext } from "./stepContext";
import { calculatePunchTipY, getSidePose, toSideRotation } from "./stroke";

const FINGER_LENGTH_MM = 120;
/** The ram and the table are drawn this much longer than the blank. */
const HOLDER_EXTRA_LENGTH_MM = 1000;
const PUNCH_LIFTS_MM = [4, 8, 12, 16, 20];

/** The moving bodies at one instant, in the machine frame. */
export type ScenePose = SheetShape & { punchTipYMm: number; punch: Point[]; ram: Point[] };

/** One step in the machine frame: +x to the backgauge, +y up, the die's top face at y = 0. */
export type StepScene = {
  die: Point[];
  /** The table and the ram extend past any view, so a view is fitted to the other polygons. */
  table: Point[];
  /** With the punch tip at y = 0. */
  punch: Point[];
  ram: Point[];
  /** At the contact, before any retract. Null when the gauge is unreachable. */
  finger: Bounds | null;
  /** The commanded angle, or the tools' limit when they cannot reach it. */
  endAngleDeg: number;
  /** `endAngleDeg` after springback. */
  releasedAngleDeg: number;
  collision: Collision | null;
  /** A height above sheet contact at which the punch clears the loaded and the released part. */
  openPunchTipYMm: number;
  /** 0 is sheet contact; on the first step that is the flat blank. Clamped to `endAngleDeg`. */
  getPose: (strokeAngleDeg: number) => ScenePose;
  /** The part after springback, with the punch open. */
  getReleasedPose: () => ScenePose;
};

function createStrokeShape(
  context: StepContext,
  gaugeSide: GaugeSide,
  angleDeg: number,
): SheetShape {
  const { profile, bendIndex, formedMask, stroke } = context;
  const bendStates = profile.bends.map((bend, index) => {
    if (index === bendIndex) return { angleDeg, insideRadiusMm: stroke.insideRadiusMm };
    return hasBend(formedMask, index) ? bend : { angleDeg: 0, insideRadiusMm: 0 };
  });
  const path = traceSheetPath(profile, bendStates);
  const shape = createSheetShape(profile, path);

  // The middle of the active arc is level, directly below the punch tip.
  const middle = getArcStation(path.arcs[bendIndex], 0.5);
  const middleY = calculatePunchTipY(stroke, toSideRotation(angleDeg)) - profile.thicknessMm / 2;
  const cosine = Math.cos(middle.headingRad);
  const sine = Math.sin(middle.headingRad);
  const signX = gaugeSide === "end" ? 1 : -1;
  const signY = getTurnSign(profile.bends[bendIndex]);
  const toMachineFrame = ({ x, y }: Point): Point => ({
    x: signX * ((x - middle.x) * cosine + (y - middle.y) * sine),
    y: signY * ((y - middle.y) * cosine - (x - middle.x) * sine) + middleY,
  });
  return {
    outline: shape.outline.map(toMachineFrame),
    centerLine: shape.centerLine.map(toMachineFrame),
    flangeOutlines: shape.flangeOutlines.map((outline) => outline.map(toMachineFrame)),
  };
}

function isPunchClearAt(context: StepContext, angleDeg: number, punchTipYMm: number): boolean {
  const { stroke, setup, sides } = context;
  const rotationRad = toSideRotation(angleDeg);
  const pose = getSidePose(
    stroke,
    rotationRad,
    calculatePunchTipY(stroke, rotationRad) - punchTipYMm,
  );
  return (["rear", "front"] as const).every((position) =>
    listSegments(sides[position]).every(
      ({ box }) => !findCrossedEdge(transformBox(box, pose), setup.punchBodies[position]),
    ),
  );
}

function findOpenPunchTipY(context: StepContext, releasedAngleDeg: number): number {
  const { thicknessMm } = context.profile;
  let openY = thicknessMm;
  for (const liftMm of PUNCH_LIFTS_MM) {
    const tipY = thicknessMm + liftMm;
    if (![0, releasedAngleDeg].every((angleDeg) => isPunchClearAt(context, angleDeg, tipY))) break;
    openY = tipY;
  }
  return openY;
}

/** `steps` are those of a plan, so that their tools resolve. */
export function createStepScene(
  input: PlanInput,
  steps: readonly StepParameters[],
  stepIndex: number,
): StepScene {
  const sequence = createSequenceContext(input, steps);
  const context = createStepContext(sequence, steps, stepIndex);
  const { setup, stroke } = context;
  const bend = context.profile.bends[context.bendIndex];
  const holderLengthMm = Math.abs(sequence.adjustment.blankLengthMm) + HOLDER_EXTRA_LENGTH_MM;
  const punch = getToolPolygon(setup.punch, setup.punchReversed);
  const ram = createHolderPolygon(setup.punch, input.machine, holderLengthMm);
  const finger = findGauging(context, context.sides.rear)?.finger;
  const releasedAngleDeg = (stroke.endAngleDeg / bend.commandedAngleDeg) * bend.angleDeg;
  const openPunchTipYMm = findOpenPunchTipY(context, releasedAngleDeg);

  function createPose(angleDeg: number, punchTipYMm: number): ScenePose {
    const translate = ({ x, y }: Point): Point => ({ x, y: y + punchTipYMm });
    return {
      ...createStrokeShape(context, steps[stepIndex].gaugeSide, angleDeg),
      punchTipYMm,
      punch: punch.map(translate),
      ram: ram.map(translate),
    };
  }

  return {
    die: getToolPolygon(setup.die, false),
    table: createHolderPolygon(setup.die, input.machine, holderLengthMm),
    punch,
    ram,
    finger: finger ? { ...finger, maxX: finger.minX + FINGER_LENGTH_MM } : null,
    endAngleDeg: stroke.endAngleDeg,
    releasedAngleDeg,
    collision: findCollision(context),
    openPunchTipYMm,
    getPose: (strokeAngleDeg) => {
      const angleDeg = Math.min(Math.max(strokeAngleDeg, 0), stroke.endAngleDeg);
      return createPose(angleDeg, calculatePunchTipY(stroke, toSideRotation(angleDeg)));
    },
    getReleasedPose: () => createPose(releasedAngleDeg, openPunchTipYMm),
  };
}
