import { findGauging } from "../backgauge/gauging";
import { isError } from "../issues";
import type { GaugeSide, StepParameters } from "../plan";
import { findBendIssues, findSupportIssue } from "../step/bendIssues";
import { getOppositeSide, getSideBits, hasBend, type BendMask } from "../step/bendMasks";
import { createSideTree, getSide } from "../step/sides";
import { createBendContext, type BendContext, type SequenceContext } from "../step/stepContext";
import type { ToolSetup } from "../step/toolSetup";
import { createMask } from "./cost";
import { getSweepCache, isPrefixClear, type SideCache, type SweepCache } from "./sideCache";
import { rankDies, rankPunchMounts } from "./toolRanking";

const UNKNOWN = 0;
export const BLOCKED = 1;
const UNSTABLE = 2;
export const STABLE = 3;

type SidePosition = "rear" | "front";

/** One side of one bend in one position on one setup, with its verdicts by `getSideBits`. */
type SideCheck = { punch: SweepCache; die: SweepCache; verdicts: Uint8Array };

type BendCheck = {
  context: BendContext;
  sides: Record<GaugeSide, SideCache>;
  checks: Record<SidePosition, Record<GaugeSide, SideCheck | null>>;
};

/** A tool setup that the planner may use, with the cached results of its checks. */
export type Candidate = {
  /** 0 is the most robust. */
  rank: number;
  setup: ToolSetup;
  /** The bends that have an error on this setup whatever the order. */
  errorMask: BendMask;
  /** The bends that have an error or a warning on this setup whatever the order. */
  issueMask: BendMask;
  bends: BendCheck[];
};

/** Every owned setup with the die opening of `sequence`, in rank order. */
export function* generateCandidates(sequence: SequenceContext): Generator<Candidate, void> {
  const { input, adjustedProfile: profile } = sequence;
  const sides = profile.bends.map((_, bendIndex) => ({
    start: { tree: createSideTree(profile, bendIndex, "start"), sweeps: new Map() },
    end: { tree: createSideTree(profile, bendIndex, "end"), sweeps: new Map() },
  }));
  const dies = rankDies(input.tools, profile.bends[0].dieOpeningMm);
  let rank = 0;
  for (const { punch, punchReversed } of rankPunchMounts(input.tools)) {
    for (const die of dies) {
      const setup = sequence.createSetup(punch, punchReversed, die);
      const bends = profile.bends.map((_, bendIndex) => ({
        context: createBendContext(sequence, bendIndex, setup),
        sides: sides[bendIndex],
        checks: { rear: { start: null, end: null }, front: { start: null, end: null } },
      }));
      const bendIssues = bends.map(({ context }) => findBendIssues(context));
      const errorMask = createMask(bendIssues, (issues) => issues.some(isError));
      const issueMask = createMask(bendIssues, (issues) => issues.length > 0);
      yield { rank: rank++, setup, errorMask, issueMask, bends };
    }
  }
}

function createSideCheck(
  { context, sides }: BendCheck,
  side: GaugeSide,
  position: SidePosition,
): SideCheck {
  const { setup, stroke } = context;
  return {
    punch: getSweepCache(sides[side], stroke, setup.punchBodies[position]),
    die: getSweepCache(sides[side], stroke, setup.dieBodies[position]),
    verdicts: new Uint8Array(sides[side].tree.leaves.length),
  };
}

function checkSide(
  bend: BendCheck,
  formedMask: BendMask,
  side: GaugeSide,
  position: SidePosition,
): number {
  const { context } = bend;
  const check = (bend.checks[position][side] ??= createSideCheck(bend, side, position));
  const sideBits = getSideBits(formedMask, context.bendIndex, side);
  if (check.verdicts[sideBits] !== UNKNOWN) return check.verdicts[sideBits];

  const shape = getSide(bend.sides[side].tree, formedMask);
  const isClear =
    isPrefixClear(check.die, shape) &&
    isPrefixClear(check.punch, shape) &&
    !findSupportIssue(context, formedMask, side);
  let verdict = isClear ? STABLE : BLOCKED;
  if (isClear && position === "rear") {
    const gauging = findGauging(context, shape);
    if (!gauging) verdict = BLOCKED;
    else if (!gauging.contact.isStable) verdict = UNSTABLE;
  }
  check.verdicts[sideBits] = verdict;
  return verdict;
}

/**
 * `BLOCKED`, `UNSTABLE` or `STABLE`, for a bend outside `candidate.errorMask`. Each side collides
 * independently and depends only on its own formed bends, so each is checked once for each shape.
 */
export function checkStep(
  candidate: Candidate,
  formedMask: BendMask,
  bendIndex: number,
  gaugeSide: GaugeSide,
): number {
  const bend = candidate.bends[bendIndex];
  if (checkSide(bend, formedMask, getOppositeSide(gaugeSide), "front") === BLOCKED) return BLOCKED;
  return checkSide(bend, formedMask, gaugeSide, "rear");
}

export function isStepValid(
  candidate: Candidate,
  formedMask: BendMask,
  bendIndex: number,
  gaugeSide: GaugeSide,
): boolean {
  return (
    !hasBend(candidate.errorMask, bendIndex) &&
    checkStep(candidate, formedMask, bendIndex, gaugeSide) !== BLOCKED
  );
}

export function createStepParameters(
  { setup: { punch, punchReversed, die } }: Candidate,
  bendIndex: number,
  gaugeSide: GaugeSide,
): StepParameters {
  return { bendIndex, gaugeSide, punchId: punch.id, punchReversed, dieId: die.id };
}
