import type { StepParameters } from "../plan";
import type { Die, Part, PartInput, Tool } from "../records";
import { EPSILON } from "../tolerances";

/** Die openings as multiples of the thickness. */
export const OPENING_RATIO = { preferred: 8, min: 5, max: 16, errorBelow: 4 };

/** `thickness`: the shop owns no die, so the opening is 8·T. */
export type DieSource = "sequence" | "preferredDie" | "thickness";

export type DieChoice = Pick<StepParameters, "bendIndex" | "dieId">;

export function isDie(tool: Tool): tool is Die {
  return tool.kind === "die" && tool.dieOpeningMm !== undefined;
}

export function findPunch(tools: readonly Tool[], punchId: string): Tool | undefined {
  return tools.find((tool) => tool.id === punchId && tool.kind === "punch");
}

export function findDie(tools: readonly Tool[], dieId: string): Die | undefined {
  return tools.find((tool): tool is Die => tool.id === dieId && isDie(tool));
}

export function getStepTools(
  tools: readonly Tool[],
  { punchId, dieId }: Pick<StepParameters, "punchId" | "dieId">,
): { punch: Tool; die: Die } {
  const punch = findPunch(tools, punchId);
  const die = findDie(tools, dieId);
  if (!punch || !die) {
    throw new RangeError(`tools must contain punchId ${punchId} and dieId ${dieId}`);
  }
  return { punch, die };
}

export function listOwnedPunches(tools: readonly Tool[]): Tool[] {
  return tools.filter((tool) => tool.kind === "punch" && !tool.deletedAt);
}

export function listOwnedDies(tools: readonly Tool[]): Die[] {
  return tools.filter(isDie).filter((die) => !die.deletedAt);
}

export function isOpeningInRange(dieOpeningMm: number, thicknessMm: number): boolean {
  const ratio = dieOpeningMm / thicknessMm;
  return ratio > OPENING_RATIO.min - EPSILON && ratio < OPENING_RATIO.max + EPSILON;
}

/** The owned opening nearest 8·T (the larger on a tie), then the others in range by distance. */
export function listCandidateOpenings(tools: readonly Tool[], thicknessMm: number): number[] {
  const preferredMm = OPENING_RATIO.preferred * thicknessMm;
  return [...new Set(listOwnedDies(tools).map((die) => die.dieOpeningMm))]
    .sort((first, second) => {
      const differenceMm = Math.abs(first - preferredMm) - Math.abs(second - preferredMm);
      return Math.abs(differenceMm) > EPSILON ? differenceMm : second - first;
    })
    .filter((openingMm, index) => index === 0 || isOpeningInRange(openingMm, thicknessMm));
}

/** Whether the steps form each bend of the part exactly once. */
export function doStepsCoverBends(part: Part, steps: readonly { bendIndex: number }[]): boolean {
  const bendIndices = new Set(steps.map((step) => step.bendIndex));
  return (
    steps.length === part.flanges.length - 1 && steps.every((_, index) => bendIndices.has(index))
  );
}

function findSequenceOpenings(input: PartInput, steps: readonly DieChoice[]): number[] | null {
  if (!doStepsCoverBends(input.part, steps)) return null;
  const openingsMm = steps.map(() => 0);
  for (const { bendIndex, dieId } of steps) {
    const die = findDie(input.tools, dieId);
    if (!die) return null;
    openingsMm[bendIndex] = die.dieOpeningMm;
  }
  return openingsMm;
}

/** The die opening of each bend. Stale `steps` are ignored. */
export function selectDieOpenings(
  input: PartInput,
  steps: readonly DieChoice[] = [],
): { openingsMm: number[]; source: DieSource } {
  const sequenceOpeningsMm = findSequenceOpenings(input, steps);
  if (sequenceOpeningsMm) return { openingsMm: sequenceOpeningsMm, source: "sequence" };

  const { flanges, thicknessMm } = input.part;
  const ownedOpeningsMm = listCandidateOpenings(input.tools, thicknessMm);
  const openingMm = ownedOpeningsMm[0] ?? OPENING_RATIO.preferred * thicknessMm;
  return {
    openingsMm: flanges.slice(1).map(() => openingMm),
    source: ownedOpeningsMm.length > 0 ? "preferredDie" : "thickness",
  };
}
