import { getToolOutline } from "../collision/bodies";
import { listOwnedDies, listOwnedPunches } from "../part/toolSelection";
import type { Die, Tool } from "../records";

export type PunchMount = { punch: Tool; punchReversed: boolean };

/** The more robust tool first: the larger angle, then the narrower outline. */
function compareTools(first: Tool, second: Tool): number {
  return (
    second.angleDeg - first.angleDeg ||
    getToolOutline(first).widthMm - getToolOutline(second).widthMm ||
    (first.id < second.id ? -1 : 1)
  );
}

/** Each owned punch as drawn and then, unless it is symmetric, reversed. */
export function rankPunchMounts(tools: readonly Tool[]): PunchMount[] {
  return listOwnedPunches(tools)
    .sort(compareTools)
    .flatMap((punch) =>
      (getToolOutline(punch).isSymmetric ? [false] : [false, true]).map((punchReversed) => ({
        punch,
        punchReversed,
      })),
    );
}

export function rankDies(tools: readonly Tool[], dieOpeningMm: number): Die[] {
  return listOwnedDies(tools)
    .filter((die) => die.dieOpeningMm === dieOpeningMm)
    .sort(compareTools);
}
