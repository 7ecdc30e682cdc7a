import type { GaugeSide } from "../plan";
import type { Part } from "../records";
import { getSideBits, type BendMask } from "../step/bendMasks";

/** A count never exceeds 12, so in base 16 the sum of these weights compares lexicographically. */
export const HANDLING_COST = 1;
const ORDER_COST = 16;
const INDIRECT_COST = 16 ** 2;
const WARNING_COST = 16 ** 3;
export const TOOL_CHANGE_COST = 16 ** 4;

/** The face that is up and the gauged end, as 0 to 3. A change is a flip or a rotation. */
export type Orientation = number;

/** What the cost of a step depends on, apart from tools and geometry. */
export type CostModel = {
  bendCount: number;
  allBendsMask: BendMask;
  downMask: BendMask;
  /** The bends under 90°, against which the finger has no stable contact. */
  shallowMask: BendMask;
  /** Bit `i` is flange `i`. */
  criticalMask: number;
};

export function createMask<T>(
  items: readonly T[],
  isMember: (item: T, index: number) => boolean,
): number {
  return items.reduce(
    (mask, item, index) => (isMember(item, index) ? mask | (1 << index) : mask),
    0,
  );
}

export function createCostModel({ flanges }: Part): CostModel {
  const bends = flanges.slice(0, -1);
  return {
    bendCount: bends.length,
    allBendsMask: (1 << bends.length) - 1,
    downMask: createMask(bends, (bend) => bend.direction === "down"),
    shallowMask: createMask(bends, ({ bendAngleDeg = 0 }) => bendAngleDeg < 90),
    criticalMask: createMask(flanges, (flange) => flange.critical),
  };
}

export function getOrientation(
  model: CostModel,
  bendIndex: number,
  gaugeSide: GaugeSide,
): Orientation {
  return ((model.downMask >> bendIndex) & 1) | (gaugeSide === "start" ? 0 : 2);
}

/** Whether the first formed bend on the gauged side, if there is one, is 90° or more. */
export function canGaugeBeStable(
  model: CostModel,
  formedMask: BendMask,
  bendIndex: number,
  gaugeSide: GaugeSide,
): boolean {
  const sideBits = getSideBits(formedMask, bendIndex, gaugeSide);
  if (sideBits === 0) return true;
  const nearestBit =
    gaugeSide === "start"
      ? 1 << (31 - Math.clz32(sideBits))
      : (sideBits & -sideBits) << (bendIndex + 1);
  return (model.shallowMask & nearestBit) === 0;
}

/** The cost of a step, without handling and tool change. */
export function calculateStepCost(
  model: CostModel,
  formedMask: BendMask,
  bendIndex: number,
  gaugeSide: GaugeSide,
  isGaugeStable: boolean,
  hasToolWarning: boolean,
): number {
  // A flange of this bend is completed when its far end is a formed bend or a cut edge.
  const startsDone = (formedMask << 1) | 1;
  const endsDone = formedMask | (1 << model.bendCount);
  const startCount = ((model.criticalMask & startsDone) >> bendIndex) & 1;
  const endCount = ((model.criticalMask & endsDone) >> (bendIndex + 1)) & 1;
  const gaugedCount = gaugeSide === "start" ? startCount : endCount;
  const flatMask = model.allBendsMask & ~formedMask;
  return (
    (isGaugeStable && !hasToolWarning ? 0 : WARNING_COST) +
    (startCount + endCount - (isGaugeStable ? gaugedCount : 0)) * INDIRECT_COST +
    (getSideBits(flatMask, bendIndex, gaugeSide) === 0 ? 0 : ORDER_COST)
  );
}
