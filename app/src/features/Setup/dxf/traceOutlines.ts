import { calculateOutlineArea, type Point } from "@bendline/bending";

import type { GraphNode, HalfEdge } from "./pathGraph";

/** Cuts a closed walk at every node that it visits twice. A dead end becomes a loop of no area. */
function splitIntoLoops(walk: HalfEdge[]): HalfEdge[][] {
  const loops: HalfEdge[][] = [];
  const stack: HalfEdge[] = [];
  const stackIndices = new Map<GraphNode, number>();
  for (const edge of walk) {
    stackIndices.set(edge.from, stack.length);
    stack.push(edge);
    const startIndex = stackIndices.get(edge.to);
    if (startIndex === undefined) continue;
    const loop = stack.splice(startIndex);
    for (const { from } of loop) stackIndices.delete(from);
    loops.push(loop);
  }
  return loops;
}

/** Returns the outer boundary of each closed shape, whatever lines cross it or hang from it. */
export function traceOutlines(nodes: GraphNode[]): Point[][] {
  const visitedEdges = new Set<HalfEdge>();
  const outlines: Point[][] = [];
  for (const firstEdge of nodes.flatMap(({ exits }) => exits)) {
    if (visitedEdges.has(firstEdge)) continue;
    const walk: HalfEdge[] = [];
    for (
      let edge: HalfEdge | undefined = firstEdge;
      edge && !visitedEdges.has(edge);
      edge = edge.next
    ) {
      visitedEdges.add(edge);
      walk.push(edge);
    }
    for (const loop of splitIntoLoops(walk)) {
      if (loop[0].twin === loop[1]) continue;
      const outline = loop.flatMap(({ path }) => path.slice(1));
      // A walk keeps its face on the left, so it runs clockwise around the outside of a shape.
      if (calculateOutlineArea(outline) < 0) outlines.push(outline);
    }
  }
  return outlines;
}

/** Groups the nodes that paths connect. */
export function findComponents(nodes: GraphNode[]): GraphNode[][] {
  const visitedNodes = new Set<GraphNode>();
  return nodes.flatMap((firstNode) => {
    if (visitedNodes.has(firstNode)) return [];
    const component = new Set([firstNode]);
    for (const node of component) {
      visitedNodes.add(node);
      for (const { to } of node.exits) component.add(to);
    }
    return [[...component]];
  });
}
