import { HANDLING_COST, type Orientation } from "./cost";

const UNREACHED_COST = 2 ** 29;

/**
 * The lowest cost of each state, with the orientations that attain it as a bit set. Every other
 * orientation is one handling away, so it needs no entry of its own.
 */
export type CostTable = { costs: Int32Array; orientations: Uint8Array };

export function createCostTable(stateCount: number): CostTable {
  return {
    costs: new Int32Array(stateCount).fill(UNREACHED_COST),
    orientations: new Uint8Array(stateCount),
  };
}

/** The lowest recorded cost of being in `state` with the part in `orientation`. */
export function getCost(table: CostTable, state: number, orientation: Orientation): number {
  return table.costs[state] + ((table.orientations[state] >> orientation) & 1 ? 0 : HANDLING_COST);
}

export function recordCost(
  table: CostTable,
  state: number,
  orientation: Orientation,
  cost: number,
): void {
  if (cost < table.costs[state]) {
    table.costs[state] = cost;
    table.orientations[state] = 1 << orientation;
  } else if (cost === table.costs[state]) {
    table.orientations[state] |= 1 << orientation;
  }
}
