export * from "./issues";
export type * from "./plan";
export type * from "./records";
export * from "./tooling";
export { KN_PER_TONNE, MM_PER_INCH, toDegrees, toRadians } from "./units";

export { calculateBounds } from "./geometry/points";

export type { AdjustedFlange, Adjustment, AdjustmentIssue } from "./part/adjustment";
export * from "./part/analysis";
export * from "./part/drawing";
export * from "./part/formulas";
export {
  calculateReferenceOffset,
  isTangentReferenceAllowed,
  resolveLengthReference,
} from "./part/lengthReferences";
export * from "./part/limits";
export type { Bend } from "./part/profile";
export * from "./part/sheetGauges";
export type { SheetShape } from "./part/sheetPath";
export { doStepsCoverBends, isDie, type DieSource } from "./part/toolSelection";
export type { ProfileIssue } from "./part/validation";

export * from "./sequence/editing";
export { evaluateSequence } from "./sequence/evaluateSequence";
export { getOppositeSide } from "./step/bendMasks";
export * from "./step/scene";
export * from "./sequence/summary";

export * from "./planner/fixes";
export * from "./planner/planSequence";
export * from "./planner/toolOptions";

export * from "./backgauge/correction";
export { getBendSetup, selectEffectiveTestBends, type BendSetup } from "./depth/calibration";
export * from "./depth/machineScale";
export * from "./depth/storedTestBends";
export * from "./depth/testBends";
