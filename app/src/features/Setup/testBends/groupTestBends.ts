import { isDie, selectEffectiveTestBends, selectTestBends, type Die } from "@bendline/bending";

import { isLive } from "../../../services/api/recordRules";
import type { Machine, Material, TestBend, Tool } from "../../../services/api/records";

/** `outdated`: a tool or the machine's reference has changed. `replaced`: by a newer test bend. */
export type TestBendEntry = { testBend: TestBend; status: "effective" | "replaced" | "outdated" };

export type TestBendGroup = {
  key: string;
  machine: Machine;
  material: Material;
  punch: Tool;
  die: Tool & Die;
  thicknessMm: number;
  /** The test bends that correct the depth, oldest first. */
  effective: TestBend[];
  /** Newest first. */
  entries: TestBendEntry[];
};

type Records = { testBends: TestBend[]; machines: Machine[]; materials: Material[]; tools: Tool[] };

export function getMeasurementTime({ measuredAt, updatedAt }: TestBend): number {
  return Date.parse(measuredAt ?? updatedAt);
}

function createGroup(
  key: string,
  testBends: TestBend[],
  { machines, materials, tools }: Records,
): TestBendGroup | undefined {
  const [{ machineId, materialId, punchId, dieId, thicknessMm }] = testBends;
  const machine = machines.find(({ id }) => id === machineId);
  const material = materials.find(({ id }) => id === materialId);
  const punch = tools.find(({ id }) => id === punchId);
  const die = tools.find(({ id }) => id === dieId);
  // During the first sync a test bend can arrive before a record that it names.
  if (!machine || !material || !punch || !die || !isDie(die)) return undefined;

  const setup = { material, punch, die, thicknessMm };
  const current = selectTestBends(testBends, machine, materialId, [punch, die]);
  const effective = selectEffectiveTestBends(setup, current);
  const entries = testBends.map((testBend): TestBendEntry => {
    if (effective.includes(testBend)) return { testBend, status: "effective" };
    return { testBend, status: current.includes(testBend) ? "replaced" : "outdated" };
  });
  return { key, machine, ...setup, effective, entries };
}

/** Groups by machine, material, thickness and tools. The group bent most recently is first. */
export function groupTestBends(records: Records): TestBendGroup[] {
  const newestFirst = records.testBends
    .filter(isLive)
    .sort((a, b) => getMeasurementTime(b) - getMeasurementTime(a));
  const testBendsByKey = new Map<string, TestBend[]>();
  for (const testBend of newestFirst) {
    const { machineId, materialId, punchId, dieId, thicknessMm } = testBend;
    const key = [machineId, materialId, punchId, dieId, thicknessMm.toFixed(2)].join("/");
    testBendsByKey.set(key, [...(testBendsByKey.get(key) ?? []), testBend]);
  }
  return [...testBendsByKey].flatMap(
    ([key, testBends]) => createGroup(key, testBends, records) ?? [],
  );
}
