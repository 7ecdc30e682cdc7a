import type { GaugeSide, StepParameters } from "../plan";
import { GAUGE_SIDES, hasBend, type BendMask } from "../step/bendMasks";
import { BLOCKED, checkStep, createStepParameters, STABLE, type Candidate } from "./candidates";
import {
  calculateStepCost,
  getOrientation,
  HANDLING_COST,
  TOOL_CHANGE_COST,
  type Orientation,
} from "./cost";
import { createCostTable, getCost, recordCost, type CostTable } from "./costTable";
import { estimateEarlierCost, estimateStepCost, type LowerBounds } from "./lowerBounds";
import { popItem, pushItem } from "./priorityQueue";

const ORIENTATIONS: readonly Orientation[] = [0, 1, 2, 3];
const RANK_SUM_RANGE = 2 ** 20;
const BEND_COUNT_RANGE = 16;

type SearchStep = { bendIndex: number; gaugeSide: GaugeSide; estimatedCost: number };

/** The last steps of a sequence: `step` and those after it. */
type SearchNode = {
  /** The bends that earlier steps still have to form. */
  formedMask: BendMask;
  formedCount: number;
  /** Null at the end of the sequence and at a tool change. */
  step: SearchStep | null;
  orientation: Orientation;
  /** In rank order: the setups that can run every step up to the next tool change. */
  candidates: Candidate[];
  /** False until `step` has been checked; `cost` and `candidates` are optimistic until then. */
  isChecked: boolean;
  cost: number;
  /** The ranks of the setups after the next tool change. */
  rankSum: number;
  next: SearchNode | null;
  priority: number;
};

type Search = {
  bounds: LowerBounds;
  /** The candidates, grouped by `errorMask`. */
  groups: Candidate[][];
  queue: SearchNode[];
  /** The expanded states, by candidate and `formedMask`. */
  expanded: CostTable;
  /** The states from which a tool change is queued, by `formedMask`. */
  toolChanges: CostTable;
};

function groupCandidates(
  candidates: readonly Candidate[],
  getKey: (candidate: Candidate) => number,
): Map<number, Candidate[]> {
  const groups = new Map<number, Candidate[]>();
  for (const candidate of candidates) {
    const key = getKey(candidate);
    const group = groups.get(key);
    if (group) group.push(candidate);
    else groups.set(key, [candidate]);
  }
  return groups;
}

/** Orders by the lower bound of the total cost, then by tool rank, then by depth. */
function enqueueNode({ bounds, queue }: Search, node: SearchNode): void {
  const { errorMask, rank } = node.candidates[0];
  const totalCost =
    node.cost +
    estimateEarlierCost(bounds, node.formedMask, node.orientation) +
    (node.formedMask & errorMask ? TOOL_CHANGE_COST : 0);
  node.priority =
    (totalCost * RANK_SUM_RANGE + node.rankSum + rank) * BEND_COUNT_RANGE + node.formedCount;
  pushItem(queue, node);
}

function getState({ bounds }: Search, candidate: Candidate, formedMask: BendMask): number {
  return (candidate.rank << bounds.model.bendCount) | formedMask;
}

/** Returns the candidates that run the step at its estimated cost, and requeues the costlier ones. */
function checkNode(search: Search, node: SearchNode, step: SearchStep): Candidate[] {
  const { formedMask } = node;
  const { bendIndex, gaugeSide, estimatedCost } = step;
  const groups = groupCandidates(node.candidates, (candidate) => {
    const verdict = checkStep(candidate, formedMask, bendIndex, gaugeSide);
    if (verdict === BLOCKED) return Infinity;
    const hasWarning = hasBend(candidate.issueMask, bendIndex);
    const { model } = search.bounds;
    return calculateStepCost(
      model,
      formedMask,
      bendIndex,
      gaugeSide,
      verdict === STABLE,
      hasWarning,
    );
  });
  groups.forEach((candidates, stepCost) => {
    if (stepCost === estimatedCost || stepCost === Infinity) return;
    const cost = node.cost - estimatedCost + stepCost;
    enqueueNode(search, { ...node, candidates, isChecked: true, cost });
  });
  return groups.get(estimatedCost) ?? [];
}

function enqueueEarlierSteps(search: Search, node: SearchNode): void {
  const { bounds } = search;
  for (let bendIndex = 0; bendIndex < bounds.model.bendCount; bendIndex++) {
    const formedMask = node.formedMask & ~(1 << bendIndex);
    if (formedMask === node.formedMask || hasBend(node.candidates[0].errorMask, bendIndex))
      continue;
    for (const gaugeSide of GAUGE_SIDES) {
      const orientation = getOrientation(bounds.model, bendIndex, gaugeSide);
      const estimatedCost = estimateStepCost(bounds, formedMask, bendIndex, gaugeSide);
      enqueueNode(search, {
        formedMask,
        formedCount: node.formedCount - 1,
        step: { bendIndex, gaugeSide, estimatedCost },
        orientation,
        candidates: node.candidates,
        isChecked: false,
        cost: node.cost + estimatedCost + (orientation === node.orientation ? 0 : HANDLING_COST),
        rankSum: node.rankSum,
        next: node,
        priority: 0,
      });
    }
  }
}

function enqueueToolChanges(search: Search, node: SearchNode): void {
  const { formedMask, orientation } = node;
  if (getCost(search.toolChanges, formedMask, orientation) <= node.cost) return;
  recordCost(search.toolChanges, formedMask, orientation, node.cost);
  const cost = node.cost + TOOL_CHANGE_COST;
  const rankSum = node.rankSum + node.candidates[0].rank;
  for (const candidates of search.groups) {
    enqueueNode(search, { ...node, step: null, candidates, cost, rankSum, next: node });
  }
}

/** Keeps in `node.candidates` the setups for which it is valid and the cheapest way to its state. */
function settleNode(search: Search, node: SearchNode): void {
  const { formedMask, orientation, cost, step } = node;
  node.candidates = node.candidates.filter(
    (candidate) =>
      cost < getCost(search.expanded, getState(search, candidate, formedMask), orientation),
  );
  if (node.candidates.length === 0) return;
  if (step && !node.isChecked) node.candidates = checkNode(search, node, step);
  for (const candidate of node.candidates) {
    recordCost(search.expanded, getState(search, candidate, formedMask), orientation, cost);
  }
}

function collectSteps(first: SearchNode): StepParameters[] {
  const steps: StepParameters[] = [];
  let candidate = first.candidates[0];
  for (let node = first; node.next; node = node.next) {
    if (node.step)
      steps.push(createStepParameters(candidate, node.step.bendIndex, node.step.gaugeSide));
    else candidate = node.next.candidates[0];
  }
  return steps;
}

function createSearch(allCandidates: readonly Candidate[], bounds: LowerBounds): Search {
  const { allBendsMask, bendCount } = bounds.model;
  const search: Search = {
    bounds,
    groups: [...groupCandidates(allCandidates, ({ errorMask }) => errorMask).values()],
    queue: [],
    expanded: createCostTable(allCandidates.length << bendCount),
    toolChanges: createCostTable(1 << bendCount),
  };
  for (const candidates of search.groups) {
    for (const orientation of ORIENTATIONS) {
      enqueueNode(search, {
        formedMask: allBendsMask,
        formedCount: bendCount,
        step: null,
        orientation,
        candidates,
        isChecked: true,
        cost: 0,
        rankSum: 0,
        next: null,
        priority: 0,
      });
    }
  }
  return search;
}

/**
 * A* backward from the finished part, where most collisions are, over the sets of formed bends.
 * A step's geometry is checked only when it leaves the queue. Yields the fraction of the sets
 * visited, and returns the cheapest valid sequence. One must exist.
 */
export function* searchSteps(
  candidates: readonly Candidate[],
  bounds: LowerBounds,
): Generator<number, StepParameters[]> {
  const search = createSearch(candidates, bounds);
  const visitedMasks = new Set<BendMask>();
  for (let node = popItem(search.queue); node; node = popItem(search.queue)) {
    settleNode(search, node);
    if (node.candidates.length > 0) {
      if (node.formedMask === 0) return collectSteps(node);
      enqueueEarlierSteps(search, node);
      if (node.step) enqueueToolChanges(search, node);
    } else if (visitedMasks.has(node.formedMask)) {
      continue;
    }
    visitedMasks.add(node.formedMask);
    yield visitedMasks.size / (bounds.model.allBendsMask + 1);
  }
  throw new RangeError("candidates must have a valid sequence, as checkFeasibility reports");
}
