import { calculateDistanceToEdge, type Point } from "@bendline/bending";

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
const GRID_HASH_MULTIPLIER = 2 ** 26;

export function calculateDistance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** Returns a function that gives points within `tolerance` of each other the same node. */
function createNodeResolver(nodes: GraphNode[], tolerance: number): (point: Point) => GraphNode {
  const grid = new Map<number, GraphNode[]>();
  const getCellKey = (x: number, y: number): number =>
    Math.floor(x / (2 * tolerance)) * GRID_HASH_MULTIPLIER + Math.floor(y / (2 * tolerance));

  return (point) => {
    // These offsets reach every cell that is within `tolerance` of the point.
    for (const offsetX of [-tolerance, tolerance]) {
      for (const offsetY of [-tolerance, tolerance]) {
        const match = grid
          .get(getCellKey(point.x + offsetX, point.y + offsetY))
          ?.find((node) => calculateDistance(node.point, point) <= tolerance);
        if (match) return match;
      }
    }
    const node = { point, exits: [] };
    const key = getCellKey(point.x, point.y);
    grid.set(key, [...(grid.get(key) ?? []), node]);
    nodes.push(node);
    return node;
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
  // Creating all nodes first makes equal points resolve equally where two nodes are in reach.
  for (const path of paths) {
    resolveNode(path[0]);
    resolveNode(path[path.length - 1]);
  }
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
