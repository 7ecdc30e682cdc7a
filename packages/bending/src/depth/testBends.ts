import { calculateCommandedAngle, toInsideAngle } from "../part/formulas";
import { MAX_BEND_ANGLE_DEG, MIN_BEND_ANGLE_DEG } from "../part/limits";
import type { TestBend } from "../records";
import {
  calibrateDepth,
  isTestDepthInRange,
  selectEffectiveTestBends,
  type BendSetup,
} from "./calibration";
import { calculateBottomingDepth, createNominalModel, solveDepth } from "./depthModel";

const MAX_UNQUESTIONED_DEVIATION_DEG = 20;

export type TestBendEntry = Pick<TestBend, "depthMm" | "measuredBendAngleDeg"> & {
  targetBendAngleDeg: number;
};

type Correction = {
  /** The depth for the target angle once the test bend is saved. */
  correctedDepthMm: number;
  /** Test bends that count now and will not afterwards. */
  replacedCount: number;
};

export type TestBendCheck = {
  /** Measured minus target bend angle. */
  deviationDeg: number;
  /** The value is far from the target, but near it when inside and bend angle are swapped. */
  isSwapLikely: boolean;
} & (
  | ({ status: "accepted" | "questioned" } & Correction)
  | {
      status: "refused";
      /** Which depth is out of range: the one that was run, or the one that the target would need. */
      reason: "depthOutOfRange" | "correctionOutOfRange";
      bottomingDepthMm: number;
    }
);

export type DepthCurvePoint = {
  bendAngleDeg: number;
  /** Null where the angle or the depth is out of range. */
  calculatedDepthMm: number | null;
  /** Also null without test bends. */
  correctedDepthMm: number | null;
};

/** Checks an entry before it is saved. `testBends` are the saved ones, oldest first. */
export function checkTestBend(
  setup: BendSetup,
  testBends: readonly TestBend[],
  { depthMm, measuredBendAngleDeg, targetBendAngleDeg }: TestBendEntry,
): TestBendCheck {
  const isNearTarget = (angleDeg: number): boolean =>
    Math.abs(angleDeg - targetBendAngleDeg) <= MAX_UNQUESTIONED_DEVIATION_DEG;
  const deviation = {
    deviationDeg: measuredBendAngleDeg - targetBendAngleDeg,
    isSwapLikely:
      !isNearTarget(measuredBendAngleDeg) && isNearTarget(toInsideAngle(measuredBendAngleDeg)),
  };
  const refusal = {
    ...deviation,
    status: "refused",
    bottomingDepthMm: calculateBottomingDepth(setup),
  } as const;
  if (!isTestDepthInRange(setup, depthMm)) return { ...refusal, reason: "depthOutOfRange" };

  const { punch, die, thicknessMm, material } = setup;
  const testBend = { punchId: punch.id, dieId: die.id, thicknessMm, depthMm, measuredBendAngleDeg };
  const { model, testBendCount } = calibrateDepth(setup, [...testBends, testBend]);
  const commandedAngleDeg = calculateCommandedAngle(targetBendAngleDeg, material);
  const correctedDepthMm = solveDepth(setup, model, commandedAngleDeg).depthMm;
  if (correctedDepthMm === null) return { ...refusal, reason: "correctionOutOfRange" };
  return {
    ...deviation,
    status: isNearTarget(measuredBendAngleDeg) ? "accepted" : "questioned",
    correctedDepthMm,
    replacedCount: selectEffectiveTestBends(setup, testBends).length + 1 - testBendCount,
  };
}

/** Depth for each whole bend angle at which at least one of the two depths exists. */
export function createDepthCurve(
  setup: BendSetup,
  testBends: readonly TestBend[],
): DepthCurvePoint[] {
  const nominalModel = createNominalModel(setup);
  const { model, testBendCount } = calibrateDepth(setup, testBends);
  const points: DepthCurvePoint[] = [];
  for (let bendAngleDeg = MIN_BEND_ANGLE_DEG; bendAngleDeg <= MAX_BEND_ANGLE_DEG; bendAngleDeg++) {
    const angleDeg = calculateCommandedAngle(bendAngleDeg, setup.material);
    const calculatedDepthMm = solveDepth(setup, nominalModel, angleDeg).depthMm;
    const correctedDepthMm = testBendCount > 0 ? solveDepth(setup, model, angleDeg).depthMm : null;
    if (calculatedDepthMm !== null || correctedDepthMm !== null) {
      points.push({ bendAngleDeg, calculatedDepthMm, correctedDepthMm });
    }
  }
  return points;
}
