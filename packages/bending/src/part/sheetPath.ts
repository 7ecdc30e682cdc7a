import {
  advanceStation,
  getArcStation,
  offsetStation,
  type PathArc,
  type Station,
} from "../geometry/stations";
import type { Point } from "../records";
import { toRadians } from "../units";
import { calculateBendAllowance } from "./formulas";
import { calculateStraightLength, type Bend, type Profile } from "./profile";

const MAX_CHORD_SWEEP_DEG = 10;

/** How far a bend is formed. An `angleDeg` of 0 is flat. */
export type BendState = Pick<Bend, "angleDeg" | "insideRadiusMm">;

export type PathLine = { start: Station; end: Station; lengthMm: number };

/** The sheet's mid-thickness line: arc `i` joins lines `i` and `i + 1`. */
export type SheetPath = { lines: PathLine[]; arcs: PathArc[] };

export type SheetShape = {
  /** Closed polygon. Point count and order are the same in every pose of one part. */
  outline: Point[];
  /** Open polyline at mid-thickness, from the cut edge of flange 0. */
  centerLine: Point[];
  /** The rectangle of each flange between its radii. */
  flangeOutlines: Point[][];
};

/** +1 for a counter-clockwise turn, −1 for a clockwise one. */
export function getTurnSign(bend: Bend): number {
  return bend.direction === "up" ? 1 : -1;
}

/** Starts at the origin. The neutral axis keeps its length whatever the `bendStates`. */
export function traceSheetPath(
  profile: Profile,
  bendStates: readonly BendState[] = profile.bends,
  headingRad = 0,
): SheetPath {
  const { bends, thicknessMm, kFactor } = profile;
  const unbentLengthsMm = bendStates.map(
    ({ angleDeg, insideRadiusMm }, index) =>
      bends[index].allowanceMm -
      calculateBendAllowance({ angleDeg, insideRadiusMm, thicknessMm }, kFactor),
  );
  const path: SheetPath = { lines: [], arcs: [] };
  let start: Station = { x: 0, y: 0, headingRad };
  for (let index = 0; index <= bends.length; index++) {
    const unbentMm = ((unbentLengthsMm[index - 1] ?? 0) + (unbentLengthsMm[index] ?? 0)) / 2;
    const lengthMm = Math.max(0, calculateStraightLength(profile, index) + unbentMm);
    const end = advanceStation(start, lengthMm);
    path.lines.push({ start, end, lengthMm });
    if (index === bends.length) break;

    const arc = {
      start: end,
      radiusMm: bendStates[index].insideRadiusMm + thicknessMm / 2,
      sweepRad: getTurnSign(bends[index]) * toRadians(bendStates[index].angleDeg),
    };
    path.arcs.push(arc);
    start = getArcStation(arc, 1);
  }
  return path;
}

function createBand(stations: readonly Station[], thicknessMm: number): Point[] {
  return [
    ...stations.map((station) => offsetStation(station, -thicknessMm / 2)),
    ...stations.map((station) => offsetStation(station, thicknessMm / 2)).reverse(),
  ];
}

export function createSheetShape({ bends, thicknessMm }: Profile, path: SheetPath): SheetShape {
  const stations: Station[] = [];
  path.lines.forEach(({ start, end }, index) => {
    stations.push(start, end);
    // The finished angle sets the count, so that it does not depend on the pose.
    const chordCount = Math.ceil((bends[index]?.angleDeg ?? 0) / MAX_CHORD_SWEEP_DEG / 2) * 2;
    for (let chordIndex = 1; chordIndex < chordCount; chordIndex++) {
      stations.push(getArcStation(path.arcs[index], chordIndex / chordCount));
    }
  });
  return {
    outline: createBand(stations, thicknessMm),
    centerLine: stations.map(({ x, y }) => ({ x, y })),
    flangeOutlines: path.lines.map(({ start, end }) => createBand([start, end], thicknessMm)),
  };
}
