import { calculateCommandedAngle, calculateInsideRadius } from "../part/formulas";
import { getStepTools } from "../part/toolSelection";
import type { StepParameters } from "../plan";
import type { Material, PartInput, TestBend } from "../records";
import { getMaxStrokeAngle } from "../step/stroke";
import { roundAxisValue } from "../tolerances";
import {
  calculateBottomingDepth,
  calculateDepthSlope,
  createNominalModel,
  createRefinedModel,
  getDepthBasis,
  type DepthModel,
  type ToolStack,
} from "./depthModel";

const DATUM_DEVIATION_MM = 0.1;
/** As fractions of the die opening. */
const HALF_SPAN_DEVIATION = 0.015;
const RADIUS_DEVIATION = 0.05;
const ANGLE_NOISE_DEG = 0.1;
const MIN_DEPTH_NOISE_MM = 0.001;

const REPLACEMENT_RANGE_DEG = 5;
const THICKNESS_TOLERANCE_MM = 0.005;

/** With the machine, these decide which test bends apply. */
export type BendSetup = ToolStack & { material: Material; insideRadiusOverrideMm?: number };

export type Calibration = { model: DepthModel; testBendCount: number };

function multiplyVectors(first: readonly number[], second: readonly number[]): number {
  return first.reduce((sum, value, index) => sum + value * second[index], 0);
}

/** Least squares regularised toward the refined model, solved one test bend at a time. */
function fitDepthModel(setup: BendSetup, testBends: readonly TestBend[]): DepthModel {
  const { die, material } = setup;
  const insideRadiusMm = calculateInsideRadius(
    material,
    die.dieOpeningMm,
    setup.insideRadiusOverrideMm,
  );
  const prior = createRefinedModel(setup, insideRadiusMm);
  let estimate = [prior.datumMm, prior.halfSpanMm, prior.radiusSumMm];
  let covariance = [
    [DATUM_DEVIATION_MM ** 2, 0, 0],
    [0, (HALF_SPAN_DEVIATION * die.dieOpeningMm) ** 2, 0],
    [0, 0, (RADIUS_DEVIATION * die.dieOpeningMm) ** 2],
  ];
  for (const { depthMm, measuredBendAngleDeg } of testBends) {
    const angleDeg = calculateCommandedAngle(measuredBendAngleDeg, material);
    const basis = getDepthBasis(angleDeg);
    const noiseMm = Math.max(
      MIN_DEPTH_NOISE_MM,
      ANGLE_NOISE_DEG * calculateDepthSlope(prior, angleDeg),
    );
    const projection = covariance.map((row) => multiplyVectors(row, basis));
    const residualVariance = multiplyVectors(projection, basis) + noiseMm ** 2;
    const gain = projection.map((value) => value / residualVariance);
    const residualMm = depthMm - multiplyVectors(estimate, basis);
    estimate = estimate.map((value, index) => value + gain[index] * residualMm);
    covariance = covariance.map((row, rowIndex) =>
      row.map((value, columnIndex) => value - gain[rowIndex] * projection[columnIndex]),
    );
  }
  const [datumMm, halfSpanMm, radiusSumMm] = estimate;
  return { datumMm, halfSpanMm, radiusSumMm };
}

/** The slope changes sign at most once, so both ends decide. */
function isIncreasingUpTo(model: DepthModel, commandedAngleDeg: number): boolean {
  return calculateDepthSlope(model, 0) > 0 && calculateDepthSlope(model, commandedAngleDeg) > 0;
}

/** Whether keeping `older` beside `newest` would make Y fall as b rises. */
function doesContradict(setup: BendSetup, older: readonly TestBend[], newest: TestBend): boolean {
  const hasInversion = older.some(
    ({ depthMm, measuredBendAngleDeg }) =>
      (depthMm - newest.depthMm) * (measuredBendAngleDeg - newest.measuredBendAngleDeg) <= 0,
  );
  const maxAngleDeg = getMaxStrokeAngle(setup.punch, setup.die);
  return (
    hasInversion ||
    (!isIncreasingUpTo(fitDepthModel(setup, [...older, newest]), maxAngleDeg) &&
      isIncreasingUpTo(fitDepthModel(setup, [newest]), maxAngleDeg))
  );
}

export function isTestDepthInRange(stack: ToolStack, depthMm: number): boolean {
  // A depth at bottoming can round up by half of the axis resolution.
  return depthMm > 0 && depthMm <= roundAxisValue(calculateBottomingDepth(stack));
}

function doesTestBendMatch(stack: ToolStack, testBend: TestBend): boolean {
  return (
    testBend.punchId === stack.punch.id &&
    testBend.dieId === stack.die.id &&
    Math.abs(testBend.thicknessMm - stack.thicknessMm) < THICKNESS_TOLERANCE_MM
  );
}

/** The elements of `testBends` (oldest first) that match the setup and that no newer one replaced. */
export function selectEffectiveTestBends<T extends TestBend>(
  setup: BendSetup,
  testBends: readonly T[],
): T[] {
  let effective: T[] = [];
  for (const testBend of testBends) {
    if (!doesTestBendMatch(setup, testBend) || !isTestDepthInRange(setup, testBend.depthMm))
      continue;
    const older = effective.filter(
      ({ measuredBendAngleDeg }) =>
        Math.abs(measuredBendAngleDeg - testBend.measuredBendAngleDeg) > REPLACEMENT_RANGE_DEG,
    );
    effective = doesContradict(setup, older, testBend) ? [testBend] : [...older, testBend];
  }
  return effective;
}

export function calibrateDepth(setup: BendSetup, testBends: readonly TestBend[] = []): Calibration {
  const effective = selectEffectiveTestBends(setup, testBends);
  return {
    model: effective.length > 0 ? fitDepthModel(setup, effective) : createNominalModel(setup),
    testBendCount: effective.length,
  };
}

/** The setup of a step whose tools are in `input.tools`. */
export function getBendSetup(
  { part, material, tools }: PartInput,
  step: Pick<StepParameters, "punchId" | "dieId">,
): BendSetup {
  const { thicknessMm, insideRadiusOverrideMm } = part;
  return { ...getStepTools(tools, step), thicknessMm, material, insideRadiusOverrideMm };
}
