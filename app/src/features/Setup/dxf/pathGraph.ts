import { calculateDistanceToEdge, type Point } from "@bendline/bending";

import { calculateDistance } from "../../../common/drawings/polyline";

/** A point at which paths end. `exits` is sorted counter-clockwise. */
export type GraphNode = { point: Point; exits: HalfEdge[] };

/** One direction of a path. */
export type HalfEdge = {
  from: GraphNode;
  to: GraphNode;
  path: Point[];
  exitAngleRad: number;
  /** The half-edge that follows this one around the face on its left. */
  next?: HalfEdge;
  twin?: HalfEdge;
};

/** No outline has this many lines at one point, and the duplicate check is quadratic in them. */
const MAX_EXIT_COUNT = 64;
const MAX_JUNCTION_TEST_COUNT = 2_000_000;
/** The side of a cell of the spatial hash, in tolerances. Most points then need one lookup. */
const CELL_TOLERANCE_COUNT = 8;
const GRID_HASH_MULTIPLIER = 32_749;

/** Returns a function that maps a point to the oldest node within `tolerance`, or to a new one. */
function createNodeResolver(nodes: GraphNode[], tolerance: number): (point: Point) => GraphNode {
  const nodeIndicesByCell = new Map<number, number[]>();
  const toCell = (coordinate: number): number =>
    Math.floor(coordinate / (CELL_TOLERANCE_COUNT * tolerance));
  const getCellsInReach = (coordinate: number): number[] => {
    const first = toCell(coordinate - tolerance);
    return first === toCell(coordinate + tolerance) ? [first] : [first, first + 1];
  };

  return (point) => {
    let matchIndex = nodes.length;
    for (const column of getCellsInReach(point.x)) {
      for (const row of getCellsInReach(point.y)) {
        for (const index of nodeIndicesByCell.get(column * GRID_HASH_MULTIPLIER + row) ?? []) {
          if (index < matchIndex && calculateDistance(nodes[index].point, point) <= tolerance)
            matchIndex = index;
        }
      }
    }
    if (matchIndex === nodes.length) {
      const key = toCell(point.x) * GRID_HASH_MULTIPLIER + toCell(point.y);
      nodeIndicesByCell.set(key, [...(nodeIndicesByCell.get(key) ?? []), matchIndex]);
      nodes.push({ point, exits: [] });
    }
    return nodes[matchIndex];
  };
}

function createHalfEdge(from: GraphNode, to: GraphNode, path: Point[]): HalfEdge {
  // The offset of 1 rad moves the wrap-around away from the horizontal lines of a drawing.
  const directionRad = Math.atan2(path[1].y - path[0].y, path[1].x - path[0].x);
  const angleRad = (directionRad + Math.PI + 1) % (2 * Math.PI);
  // Overlapping lines leave at one angle. The longer one counts as lying to the same side at both
  // ends, which keeps the graph planar.
  const tieBreakRad =
    1e-8 * calculateDistance(from.point, to.point) * Math.sign(Math.PI - angleRad);
  return { from, to, path, exitAngleRad: angleRad + tieBreakRad };
}

function getMiddlePoint(path: Point[]): Point {
  const before = path[Math.floor((path.length - 1) / 2)];
  const after = path[Math.ceil((path.length - 1) / 2)];
  return { x: (before.x + after.x) / 2, y: (before.y + after.y) / 2 };
}

/** Joins paths at their ends, in any order and direction. Drops duplicates and zero lengths. */
export function buildPathGraph(paths: Point[][], tolerance: number): GraphNode[] {
  const nodes: GraphNode[] = [];
  const resolveNode = createNodeResolver(nodes, tolerance);
  for (const path of paths) {
    const from = resolveNode(path[0]);
    const to = resolveNode(path[path.length - 1]);
    if (from === to || Math.max(from.exits.length, to.exits.length) >= MAX_EXIT_COUNT) continue;
    const snappedPath = [from.point, ...path.slice(1, -1), to.point];
    const isDuplicate = from.exits.some(
      (exit) =>
        exit.to === to &&
        calculateDistance(getMiddlePoint(exit.path), getMiddlePoint(snappedPath)) <= tolerance,
    );
    if (isDuplicate) continue;
    const forward = createHalfEdge(from, to, snappedPath);
    const backward = createHalfEdge(to, from, [...snappedPath].reverse());
    forward.twin = backward;
    backward.twin = forward;
    from.exits.push(forward);
    to.exits.push(backward);
  }
  for (const { exits } of nodes) {
    exits.sort((a, b) => a.exitAngleRad - b.exitAngleRad);
    exits.forEach(({ twin }, index) => {
      if (twin) twin.next = exits.at(index - 1);
    });
  }
  return nodes;
}

export function getLooseEnds(nodes: GraphNode[]): Point[] {
  return nodes.filter(({ exits }) => exits.length === 1).map(({ point }) => point);
}

/** Splits each straight path where another path ends on it. Large drawings are left as they are. */
export function splitAtJunctions(
  paths: Point[][],
  nodes: GraphNode[],
  tolerance: number,
): Point[][] {
  if (paths.length * nodes.length > MAX_JUNCTION_TEST_COUNT) return paths;
  return paths.flatMap((path) => {
    if (path.length > 2) return [path];
    const [start, end] = path;
    const junctions = nodes
      .filter(({ point }) => calculateDistanceToEdge(point, start, end) <= tolerance)
      .map(({ point }) => point)
      .sort((a, b) => calculateDistance(start, a) - calculateDistance(start, b));
    return junctions.length > 2
      ? junctions.slice(1).map((point, index) => [junctions[index], point])
      : [path];
  });
}
