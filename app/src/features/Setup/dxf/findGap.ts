import { calculateBounds, type Point } from "@bendline/bending";

import { calculateDistance } from "../../../common/drawings/polyline";
import type { DxfErrorLocation } from "./DxfError";
import { getLooseEnds, type GraphNode } from "./pathGraph";
import { findComponents } from "./traceOutlines";

/** `markers` are the two ends of the gap, and `size` is the size of the open shape. */
export type Gap = DxfErrorLocation & { size: number };

/** Fewer nodes make a leader or a dimension, not an outline. */
const MIN_CHAIN_NODE_COUNT = 5;
const MAX_LOOSE_END_COUNT = 50;

/** The longer side of the bounding box. */
export function calculateSize(points: readonly Point[]): number {
  const { minX, minY, maxX, maxY } = calculateBounds(points);
  return Math.max(maxX - minX, maxY - minY);
}

/** Every tip and V has an inclined edge; frames and title blocks have none. */
function hasInclinedEdge(component: GraphNode[], tolerance: number): boolean {
  return component.some(({ point, exits }) =>
    exits.some(
      ({ to }) =>
        Math.min(Math.abs(to.point.x - point.x), Math.abs(to.point.y - point.y)) > tolerance,
    ),
  );
}

/** Finds the largest open shape that could be a tool, and the narrowest gap at one of its ends. */
export function findGap(nodes: GraphNode[], tolerance: number): Gap | undefined {
  const chain = findComponents(nodes)
    .filter(
      (component) =>
        component.length >= MIN_CHAIN_NODE_COUNT && hasInclinedEdge(component, tolerance),
    )
    .map((component) => ({
      component,
      looseEnds: getLooseEnds(component),
      size: calculateSize(component.map(({ point }) => point)),
    }))
    .filter(({ looseEnds }) => looseEnds.length >= 2 && looseEnds.length <= MAX_LOOSE_END_COUNT)
    .sort((a, b) => b.size - a.size)
    .at(0);
  if (!chain) return undefined;

  let markers = chain.looseEnds.slice(0, 2);
  for (const otherEnd of getLooseEnds(nodes)) {
    for (const end of chain.looseEnds) {
      if (
        end !== otherEnd &&
        calculateDistance(end, otherEnd) < calculateDistance(markers[0], markers[1])
      ) {
        markers = [end, otherEnd];
      }
    }
  }
  const paths = chain.component.flatMap(({ exits }) => exits.map(({ path }) => path));
  return { paths, markers, size: chain.size };
}
