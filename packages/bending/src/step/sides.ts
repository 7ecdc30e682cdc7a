import {
  calculateBoxReach,
  createArcBoundingBox,
  createArcBoxes,
  createStraightBox,
  type Box,
} from "../geometry/boxes";
import { advanceStation, getArcStation, type PathArc, type Station } from "../geometry/stations";
import { calculateStraightLength, type Profile } from "../part/profile";
import type { GaugeSide } from "../plan";
import { OVERLAP_TOLERANCE_MM } from "../tolerances";
import { toRadians } from "../units";
import {
  getAdjacentBend,
  getAdjacentFlange,
  getSideBits,
  hasBend,
  type BendMask,
} from "./bendMasks";

export type FormedBend = {
  arc: PathArc;
  halfWidthMm: number;
  boundingBox: Box;
  boxes: Box[] | null;
};

/**
 * One flange of a side of the active bend, with the bend that leads to it. The side lies flat on
 * the die and points to +x. Its boxes are inset by the overlap tolerance, so that any overlap with
 * them is a collision. The segment at the cut edge stands for the whole side.
 */
export type SideSegment = {
  /** Index in the binary tree of the side's shapes: 1 at the root, then 2·id + (formed ? 1 : 0). */
  id: number;
  /** The segment nearer to the active bend. */
  previous: SideSegment | null;
  flangeIndex: number;
  /** Null when the bend is flat, and part of `box`. */
  formedBend: FormedBend | null;
  box: Box;
  /** The far end of the flange's straight, at mid-thickness. */
  end: Station;
  /** No bend is formed up to this flange. */
  isFlat: boolean;
  /** An upper bound of the distance from the origin, over this and the previous segments. */
  reachMm: number;
};

/** The shapes of one side of one bend. Shapes that start alike share their segments. */
export type SideTree = {
  profile: Profile;
  bendIndex: number;
  side: GaugeSide;
  /** By `SideSegment.id`. */
  segments: (SideSegment | undefined)[];
  /** By `getSideBits`. */
  leaves: (SideSegment | undefined)[];
};

export function createSideTree(profile: Profile, bendIndex: number, side: GaugeSide): SideTree {
  const leafCount = 1 << (side === "start" ? bendIndex : profile.bends.length - 1 - bendIndex);
  return {
    profile,
    bendIndex,
    side,
    segments: new Array<undefined>(2 * leafCount).fill(undefined),
    leaves: new Array<undefined>(leafCount).fill(undefined),
  };
}

export function getArcBoxes(bend: FormedBend): Box[] {
  return (bend.boxes ??= createArcBoxes(bend.arc, bend.halfWidthMm));
}

function getHalfWidth(profile: Profile): number {
  return profile.thicknessMm / 2 - OVERLAP_TOLERANCE_MM;
}

function createFormedBend(tree: SideTree, bendIndex: number, start: Station): FormedBend {
  const { bends, thicknessMm } = tree.profile;
  const { angleDeg, direction, insideRadiusMm } = bends[bendIndex];
  // The active bend forms upward, and so does every bend of the same direction.
  const turnSign = direction === bends[tree.bendIndex].direction ? 1 : -1;
  const radiusMm = insideRadiusMm + thicknessMm / 2;
  const arc = { start, radiusMm, sweepRad: turnSign * toRadians(angleDeg) };
  const halfWidthMm = getHalfWidth(tree.profile);
  return { arc, halfWidthMm, boundingBox: createArcBoundingBox(arc, halfWidthMm), boxes: null };
}

function createSegment(tree: SideTree, previous: SideSegment | null, id: number): SideSegment {
  const { profile, side } = tree;
  const bendIndex = previous ? getAdjacentBend(previous.flangeIndex, side) : tree.bendIndex;
  const flangeIndex = getAdjacentFlange(bendIndex, side);
  const origin = previous?.end ?? { x: 0, y: profile.thicknessMm / 2, headingRad: 0 };
  const formedBend = previous && id % 2 === 1 ? createFormedBend(tree, bendIndex, origin) : null;

  const start = formedBend ? getArcStation(formedBend.arc, 1) : origin;
  const unbentMm = formedBend ? 0 : profile.bends[bendIndex].allowanceMm / (previous ? 1 : 2);
  const lengthMm = unbentMm + calculateStraightLength(profile, flangeIndex);
  const hasCutEdge = flangeIndex === 0 || flangeIndex === profile.bends.length;
  const insetLengthMm = hasCutEdge ? lengthMm - OVERLAP_TOLERANCE_MM : lengthMm;
  const box = createStraightBox(start, insetLengthMm, getHalfWidth(profile));
  return {
    id,
    previous,
    flangeIndex,
    formedBend,
    box,
    end: advanceStation(start, lengthMm),
    isFlat: !formedBend && (previous?.isFlat ?? true),
    reachMm: Math.max(
      previous?.reachMm ?? 0,
      calculateBoxReach(box),
      formedBend ? calculateBoxReach(formedBend.boundingBox) : 0,
    ),
  };
}

function buildSide(tree: SideTree, formedMask: BendMask): SideSegment {
  let segment = (tree.segments[1] ??= createSegment(tree, null, 1));
  while (segment.id < tree.leaves.length) {
    const isFormed = hasBend(formedMask, getAdjacentBend(segment.flangeIndex, tree.side));
    const id: number = 2 * segment.id + (isFormed ? 1 : 0);
    segment = tree.segments[id] ??= createSegment(tree, segment, id);
  }
  return segment;
}

/** The segment at the cut edge when the bends of `formedMask` are formed. */
export function getSide(tree: SideTree, formedMask: BendMask): SideSegment {
  return (tree.leaves[getSideBits(formedMask, tree.bendIndex, tree.side)] ??= buildSide(
    tree,
    formedMask,
  ));
}

/** From the active bend outward. */
export function listSegments(side: SideSegment): SideSegment[] {
  const segments = [];
  for (let segment: SideSegment | null = side; segment; segment = segment.previous) {
    segments.push(segment);
  }
  return segments.reverse();
}
