import { calculateBoxReach, getBoxBounds, type Box } from "../geometry/boxes";
import { splitInterval, sweepBox, transformBox, type MotionInterval } from "../geometry/motion";
import { doBoundsOverlap } from "../geometry/points";
import type { Bounds, Point } from "../records";
import type { Body, Edge } from "./bodies";

/** Bisection stops when a box moves less than this; what remains is a graze. */
const MIN_TRAVEL_MM = 0.005;

/** `box` is in the body's frame, at `rotationRad`. */
export type Overlap = { rotationRad: number; box: Box; edge: Edge };

/** 1 when both values are above their limits, 2 when both are below the negated limits, else 0. */
function getSideCode(
  first: number,
  firstLimit: number,
  second: number,
  secondLimit: number,
): number {
  if (first > firstLimit) return second > secondLimit ? 1 : 0;
  return first < -firstLimit && second < -secondLimit ? 2 : 0;
}

/**
 * The separating axis test, as one bit for each direction of the edge's normal and of the box's
 * two axes. A bit is set when that direction separates them by more than the margins.
 */
function getSeparationCode(
  box: Box,
  edge: Edge,
  boxMarginMm: number,
  startMarginMm: number,
  endMarginMm: number,
): number {
  const { axisX, axisY, halfLengthMm, halfWidthMm } = box;
  const { normalX, normalY } = edge;
  const startX = edge.start.x - box.x;
  const startY = edge.start.y - box.y;
  const endX = edge.end.x - box.x;
  const endY = edge.end.y - box.y;
  const distanceMm = startX * normalX + startY * normalY;
  const extentMm =
    halfLengthMm * Math.abs(axisX * normalX + axisY * normalY) +
    halfWidthMm * Math.abs(axisX * normalY - axisY * normalX) +
    boxMarginMm;
  const normalCode = getSideCode(distanceMm, extentMm, distanceMm, extentMm);
  const lengthCode = getSideCode(
    startX * axisX + startY * axisY,
    halfLengthMm + startMarginMm,
    endX * axisX + endY * axisY,
    halfLengthMm + endMarginMm,
  );
  const widthCode = getSideCode(
    startY * axisX - startX * axisY,
    halfWidthMm + startMarginMm,
    endY * axisX - endX * axisY,
    halfWidthMm + endMarginMm,
  );
  return normalCode | (lengthCode << 2) | (widthCode << 4);
}

function doesBoxCrossEdge(box: Box, edge: Edge): boolean {
  return getSeparationCode(box, edge, 0, 0, 0) === 0;
}

/** An edge of the body that a stationary box overlaps. */
export function findCrossedEdge(box: Box, body: Body): Edge | undefined {
  const bounds = getBoxBounds(box);
  if (!doBoundsOverlap(bounds, body.bounds)) return undefined;
  const { minX, minY, maxX, maxY } = bounds;
  for (let index = 0; index < body.edges.length; index++) {
    const edge = body.edges[index];
    if (edge.maxX < minX || edge.maxY < minY || edge.minY > maxY || edge.minX > maxX) continue;
    if (doesBoxCrossEdge(box, edge)) return edge;
  }
  return undefined;
}

function searchInterval(
  box: Box,
  edges: readonly Edge[],
  bounds: Bounds,
  interval: MotionInterval,
  resolutionRad: number,
): Overlap | null {
  const swept = sweepBox(box, interval);
  if (!doBoundsOverlap(swept, bounds)) return null;

  const { minX, minY, maxX, maxY, first, last, marginMm } = swept;
  const { rotationRad } = interval.end;
  const spanRad = rotationRad - interval.start.rotationRad;
  const isShortest = spanRad * calculateBoxReach(box) < MIN_TRAVEL_MM;
  const isResolved = isShortest || spanRad <= resolutionRad;
  const unseparatedEdges: Edge[] = [];
  for (let index = 0; index < edges.length; index++) {
    const edge = edges[index];
    if (edge.maxX < minX || edge.maxY < minY || edge.minY > maxY || edge.minX > maxX) continue;
    const startMarginMm = interval.marginMm + interval.marginRatio * edge.startReachMm;
    const endMarginMm = interval.marginMm + interval.marginRatio * edge.endReachMm;
    const lastCode = getSeparationCode(last, edge, marginMm, startMarginMm, endMarginMm);
    if (lastCode === 0) {
      if (isResolved && doesBoxCrossEdge(last, edge)) return { rotationRad, box: last, edge };
    } else if (lastCode & getSeparationCode(first, edge, marginMm, startMarginMm, endMarginMm)) {
      continue;
    }
    unseparatedEdges.push(edge);
  }
  if (unseparatedEdges.length === 0 || isShortest) return null;

  const halves = splitInterval(interval);
  return (
    searchInterval(box, unseparatedEdges, bounds, halves[0], resolutionRad) ??
    searchInterval(box, unseparatedEdges, bounds, halves[1], resolutionRad)
  );
}

/**
 * Continuous collision detection by bisection. An edge is dropped for an interval when one
 * direction separates it from the box at both ends, by more than the paths deviate from their
 * chords. The result is at most `resolutionRad` after the first overlap; `Infinity` accepts any.
 */
export function findSweptOverlap(
  box: Box,
  body: Body,
  interval: MotionInterval,
  resolutionRad: number,
): Overlap | null {
  const loadedBox = transformBox(box, interval.start);
  const edge = findCrossedEdge(loadedBox, body);
  if (edge) return { rotationRad: 0, box: loadedBox, edge };
  return searchInterval(box, body.edges, body.bounds, interval, resolutionRad);
}

/** The middle of the part of the edge that is inside the box. */
export function calculateContactPoint({ box, edge: { start, end } }: Overlap): Point {
  let entryFraction = 0;
  let exitFraction = 1;
  for (const [axisX, axisY, extentMm] of [
    [box.axisX, box.axisY, box.halfLengthMm],
    [-box.axisY, box.axisX, box.halfWidthMm],
  ]) {
    const offsetMm = (start.x - box.x) * axisX + (start.y - box.y) * axisY;
    const spanMm = (end.x - start.x) * axisX + (end.y - start.y) * axisY;
    if (spanMm === 0) continue;
    const fractions = [(-extentMm - offsetMm) / spanMm, (extentMm - offsetMm) / spanMm];
    entryFraction = Math.max(entryFraction, Math.min(...fractions));
    exitFraction = Math.min(exitFraction, Math.max(...fractions));
  }
  const fraction = (entryFraction + exitFraction) / 2;
  return { x: start.x + fraction * (end.x - start.x), y: start.y + fraction * (end.y - start.y) };
}
