import { memoize } from "../memoize";
import { findDie, findPunch } from "../part/toolSelection";
import type { Machine, TestBend, Tool } from "../records";

/** The fields of the API's test bend that decide whether it applies. */
export type StoredTestBend = TestBend & {
  id: string;
  machineId: string;
  materialId: string;
  updatedAt: string;
  measuredAt?: string;
  deletedAt?: string;
  setupFingerprint?: string;
};

type ReferencedMachine = Pick<Machine, "ramReference">;

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** 32-bit FNV-1a of the values at a resolution of 0.001. Stored fingerprints depend on this format. */
function hashValues(values: readonly number[]): string {
  const text = values.map((value) => Math.round(value * 1000)).join(",");
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return (hash >>> 0).toString(16).padStart(8, "0");
}

function hashTool(tool: Tool): string {
  return hashValues([
    tool.angleDeg,
    tool.tipRadiusMm,
    tool.heightMm,
    tool.dieOpeningMm ?? 0,
    tool.dieShoulderRadiusMm ?? 0,
    ...tool.profilePolygon.flatMap(({ x, y }) => [x, y]),
  ]);
}

function hashReference({ ramReference }: ReferencedMachine): string {
  if (!ramReference) return hashValues([]);
  const { readingMm, direction, stackHeightMm } = ramReference;
  return hashValues([readingMm, direction === "rises" ? 1 : -1, stackHeightMm]);
}

function joinHashes(machine: ReferencedMachine, punchHash: string, dieHash: string): string {
  return `${punchHash}-${dieHash}-${hashReference(machine)}`;
}

/** Changes with the tools' geometry and the machine's reference, but not with names or ratings. */
export function createSetupFingerprint(machine: ReferencedMachine, punch: Tool, die: Tool): string {
  return joinHashes(machine, hashTool(punch), hashTool(die));
}

function getMeasurementTime({ measuredAt, updatedAt }: StoredTestBend): number {
  return Date.parse(measuredAt ?? updatedAt);
}

/**
 * The value of `PlanInput.testBends`: those of one machine and material, oldest first, without the
 * deleted ones and those whose tools or machine reference have changed since.
 */
export function selectTestBends<T extends StoredTestBend>(
  testBends: readonly T[],
  machine: ReferencedMachine & { id: string },
  materialId: string,
  tools: readonly Tool[],
): T[] {
  const getToolHash = memoize(hashTool);

  function isCurrent({ punchId, dieId, setupFingerprint }: T): boolean {
    const punch = findPunch(tools, punchId);
    const die = findDie(tools, dieId);
    if (!punch || !die) return false;
    return (
      !setupFingerprint ||
      setupFingerprint === joinHashes(machine, getToolHash(punch), getToolHash(die))
    );
  }

  return testBends
    .filter((testBend) => testBend.machineId === machine.id && testBend.materialId === materialId)
    .filter((testBend) => !testBend.deletedAt && isCurrent(testBend))
    .sort(
      (first, second) =>
        getMeasurementTime(first) - getMeasurementTime(second) || (first.id < second.id ? -1 : 1),
    );
}
