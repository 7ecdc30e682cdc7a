import type { Point } from "../records";
import { calculateDistanceToEdge } from "./outlineEdges";

/**
 * Douglas-Peucker on a closed outline. It merges collinear edges, so each face is one edge.
 * Stops early with `maxPointCount + 1` points, which bounds its quadratic worst case.
 */
export function simplifyOutline(
  outline: readonly Point[],
  toleranceMm: number,
  maxPointCount = Infinity,
): Point[] {
  // The vertex farthest from any other is a corner of the convex hull, so it can anchor the ring.
  const distances = outline.map(({ x, y }) => Math.hypot(x - outline[0].x, y - outline[0].y));
  const anchorIndex = distances.reduce(
    (best, distance, index) => (distance > distances[best] ? index : best),
    0,
  );
  const ring = [...outline.slice(anchorIndex), ...outline.slice(0, anchorIndex + 1)];
  const keptIndices = new Set([0]);
  const spans = [[0, ring.length - 1]];
  for (const [first, last] of spans) {
    if (keptIndices.size > maxPointCount) break;
    let farthestIndex = -1;
    let farthestDistanceMm = toleranceMm;
    for (let index = first + 1; index < last; index++) {
      const distanceMm = calculateDistanceToEdge(ring[index], ring[first], ring[last]);
      if (distanceMm > farthestDistanceMm) {
        farthestIndex = index;
        farthestDistanceMm = distanceMm;
      }
    }
    if (farthestIndex >= 0) {
      keptIndices.add(farthestIndex);
      spans.push([first, farthestIndex], [farthestIndex, last]);
    }
  }
  return ring.filter((_, index) => keptIndices.has(index));
}
