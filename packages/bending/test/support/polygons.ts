/** Plain polygon geometry that shares no code with the engine. */

function measureDistance(first, second) {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function listEdges(polygon) {
  return polygon.map((point, index) => [point, polygon[(index + 1) % polygon.length]]);
}

function getTurnSign(first, second, third) {
  return Math.sign(
    (second.x - first.x) * (third.y - first.y) - (second.y - first.y) * (third.x - first.x),
  );
}

function doesEdgeStraddle(line, edge) {
  return getTurnSign(line[0], line[1], edge[0]) * getTurnSign(line[0], line[1], edge[1]) < 0;
}

export function doPolygonsCross(first, second) {
  const otherEdges = listEdges(second);
  return listEdges(first).some((edge) =>
    otherEdges.some((other) => doesEdgeStraddle(other, edge) && doesEdgeStraddle(edge, other)),
  );
}

export function measureDistanceToOutline(point, polygon) {
  const distances = listEdges(polygon).map(([start, end]) => {
    const length = measureDistance(start, end);
    if (length === 0) return measureDistance(point, start);
    const projection =
      ((point.x - start.x) * (end.x - start.x) + (point.y - start.y) * (end.y - start.y)) / length;
    return measureDistance(
      point,
      moveToward(start, end, Math.min(length, Math.max(0, projection))),
    );
  });
  return Math.min(...distances);
}

function moveToward(point, target, distanceMm) {
  const fraction = distanceMm / measureDistance(point, target);
  return {
    x: point.x + fraction * (target.x - point.x),
    y: point.y + fraction * (target.y - point.y),
  };
}

/** Shrinks a sheet outline, in which points `i` and `n − 1 − i` are on opposite faces. */
export function insetSheetOutline(outline, insetMm) {
  const inset = outline.map((point, index) => moveToward(point, outline.at(-1 - index), insetMm));
  const half = outline.length / 2;
  for (const [cornerIndex, neighborIndex] of [
    [0, 1],
    [half - 1, half - 2],
    [half, half + 1],
    [2 * half - 1, 2 * half - 2],
  ]) {
    inset[cornerIndex] = moveToward(inset[cornerIndex], inset[neighborIndex], insetMm);
  }
  return inset;
}
