import type { GaugeSide } from "../plan";
import { GAUGE_SIDES, type BendMask } from "../step/bendMasks";
import {
  calculateStepCost,
  canGaugeBeStable,
  getOrientation,
  type CostModel,
  type Orientation,
} from "./cost";
import { createCostTable, getCost, recordCost, type CostTable } from "./costTable";

/** The exact costs of the problem without collisions, which no real sequence can undercut. */
export type LowerBounds = {
  model: CostModel;
  /** The bends that have a warning on every tool setup. */
  warningMask: BendMask;
  /** The cost of forming each set of bends from the flat blank. */
  table: CostTable;
};

export function estimateStepCost(
  { model, warningMask }: LowerBounds,
  formedMask: BendMask,
  bendIndex: number,
  gaugeSide: GaugeSide,
): number {
  const isStable = canGaugeBeStable(model, formedMask, bendIndex, gaugeSide);
  const hasWarning = ((warningMask >> bendIndex) & 1) === 1;
  return calculateStepCost(model, formedMask, bendIndex, gaugeSide, isStable, hasWarning);
}

/** The cost of forming `formedMask`, including the handling before a step in `orientation`. */
export function estimateEarlierCost(
  bounds: LowerBounds,
  formedMask: BendMask,
  orientation: Orientation,
): number {
  return formedMask === 0 ? 0 : getCost(bounds.table, formedMask, orientation);
}

export function createLowerBounds(model: CostModel, warningMask: BendMask): LowerBounds {
  const bounds = { model, warningMask, table: createCostTable(model.allBendsMask + 1) };
  for (let formedMask = 0; formedMask < model.allBendsMask; formedMask++) {
    for (let bendIndex = 0; bendIndex < model.bendCount; bendIndex++) {
      const nextMask = formedMask | (1 << bendIndex);
      if (nextMask === formedMask) continue;
      for (let sideIndex = 0; sideIndex < GAUGE_SIDES.length; sideIndex++) {
        const gaugeSide = GAUGE_SIDES[sideIndex];
        const orientation = getOrientation(model, bendIndex, gaugeSide);
        const cost =
          estimateEarlierCost(bounds, formedMask, orientation) +
          estimateStepCost(bounds, formedMask, bendIndex, gaugeSide);
        recordCost(bounds.table, nextMask, orientation, cost);
      }
    }
  }
  return bounds;
}
