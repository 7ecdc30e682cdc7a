import type { StepIssue } from "../issues";
import { toInsideAngle } from "../part/formulas";
import type { Die, Tool } from "../records";
import { getShoulder, toSideRotation } from "../step/stroke";
import { EPSILON, roundAxisValue } from "../tolerances";
import { toRadians } from "../units";

/** Y = datumMm + halfSpanMm·tan(b′/2) − radiusSumMm·(1/cos(b′/2) − 1) */
export type DepthModel = { datumMm: number; halfSpanMm: number; radiusSumMm: number };

export type ToolStack = { punch: Tool; die: Die; thicknessMm: number };

/** The model without test bends: the die opening as the span, and the punch tip as the radius. */
export function createNominalModel({ punch, die, thicknessMm }: ToolStack): DepthModel {
  return {
    datumMm: 0,
    halfSpanMm: die.dieOpeningMm / 2,
    radiusSumMm: getShoulder(die).radiusMm + punch.tipRadiusMm + thicknessMm,
  };
}

/** The model that test bends correct: the span of the shoulder centres, and the formed radius. */
export function createRefinedModel(stack: ToolStack, insideRadiusMm: number): DepthModel {
  const shoulder = getShoulder(stack.die);
  const formedRadiusMm = Math.max(insideRadiusMm, stack.punch.tipRadiusMm);
  return {
    datumMm: 0,
    halfSpanMm: shoulder.xMm,
    radiusSumMm: shoulder.radiusMm + formedRadiusMm + stack.thicknessMm,
  };
}

/** The factors of `datumMm`, `halfSpanMm` and `radiusSumMm` in Y. */
export function getDepthBasis(commandedAngleDeg: number): number[] {
  const rotationRad = toSideRotation(commandedAngleDeg);
  return [1, Math.tan(rotationRad), 1 - 1 / Math.cos(rotationRad)];
}

function calculateDepth(model: DepthModel, commandedAngleDeg: number): number {
  const basis = getDepthBasis(commandedAngleDeg);
  return model.datumMm + model.halfSpanMm * basis[1] + model.radiusSumMm * basis[2];
}

/** dY/db′ in mm per degree. */
export function calculateDepthSlope(model: DepthModel, commandedAngleDeg: number): number {
  const rotationRad = toSideRotation(commandedAngleDeg);
  const leverMm = model.halfSpanMm - model.radiusSumMm * Math.sin(rotationRad);
  return (toSideRotation(1) * leverMm) / Math.cos(rotationRad) ** 2;
}

/** The depth at which the punch presses the sheet against both faces of the V. */
export function calculateBottomingDepth({ punch, die, thicknessMm }: ToolStack): number {
  const halfAngleRad = toRadians(die.angleDeg) / 2;
  return (
    die.dieOpeningMm / 2 / Math.tan(halfAngleRad) +
    (punch.tipRadiusMm + thicknessMm) * (1 - 1 / Math.sin(halfAngleRad))
  );
}

function findDepthIssue(
  stack: ToolStack,
  model: DepthModel,
  commandedAngleDeg: number,
): StepIssue | null {
  const depthMm = calculateDepth(model, commandedAngleDeg);
  const bottomingDepthMm = calculateBottomingDepth(stack);
  const issue = { code: "depthOutOfRange", severity: "error", depthMm, bottomingDepthMm } as const;
  if (roundAxisValue(depthMm) <= 0) return { ...issue, reason: "notPositive" };
  if (calculateDepthSlope(model, commandedAngleDeg) < 0)
    return { ...issue, reason: "notIncreasing" };
  if (depthMm > bottomingDepthMm + EPSILON) return { ...issue, reason: "pastBottoming" };
  return null;
}

function findAngleIssues({ punch, die }: ToolStack, commandedAngleDeg: number): StepIssue[] {
  const requiredInsideAngleDeg = toInsideAngle(commandedAngleDeg);
  return [punch, die]
    .filter((tool) => requiredInsideAngleDeg < tool.angleDeg - EPSILON)
    .map((tool) => ({
      code: "angleUnreachable",
      severity: "error",
      toolId: tool.id,
      toolKind: tool.kind,
      toolAngleDeg: tool.angleDeg,
      requiredInsideAngleDeg,
    }));
}

/** The rounded depth, or null with the errors that rule it out. */
export function solveDepth(
  stack: ToolStack,
  model: DepthModel,
  commandedAngleDeg: number,
): { depthMm: number | null; issues: StepIssue[] } {
  const angleIssues = findAngleIssues(stack, commandedAngleDeg);
  if (angleIssues.length > 0) return { depthMm: null, issues: angleIssues };
  const depthIssue = findDepthIssue(stack, model, commandedAngleDeg);
  if (depthIssue) return { depthMm: null, issues: [depthIssue] };
  return { depthMm: roundAxisValue(calculateDepth(model, commandedAngleDeg)), issues: [] };
}
