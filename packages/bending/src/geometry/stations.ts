import type { Point } from "../records";

/** A point on a path, with the path's direction there. */
export type Station = Point & { headingRad: number };

/** A circular arc that is tangent to `start`. A positive `sweepRad` turns counter-clockwise. */
export type PathArc = { start: Station; radiusMm: number; sweepRad: number };

export function advanceStation({ x, y, headingRad }: Station, distanceMm: number): Station {
  return {
    x: x + distanceMm * Math.cos(headingRad),
    y: y + distanceMm * Math.sin(headingRad),
    headingRad,
  };
}

/** Moves perpendicular to the heading: to its left for a positive `offsetMm`. */
export function offsetStation({ x, y, headingRad }: Station, offsetMm: number): Point {
  return { x: x - offsetMm * Math.sin(headingRad), y: y + offsetMm * Math.cos(headingRad) };
}

export function getArcCenter({ start, radiusMm, sweepRad }: PathArc): Point {
  return offsetStation(start, sweepRad < 0 ? -radiusMm : radiusMm);
}

/** The station at `fraction` of the sweep: 0 is the start of the arc and 1 its end. */
export function getArcStation({ start, radiusMm, sweepRad }: PathArc, fraction: number): Station {
  const signedRadiusMm = sweepRad < 0 ? -radiusMm : radiusMm;
  const headingRad = start.headingRad + sweepRad * fraction;
  return {
    x: start.x + signedRadiusMm * (Math.sin(headingRad) - Math.sin(start.headingRad)),
    y: start.y - signedRadiusMm * (Math.cos(headingRad) - Math.cos(start.headingRad)),
    headingRad,
  };
}
