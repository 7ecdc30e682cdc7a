import { randomUUID } from "node:crypto";

import { toStoredSteps } from "@bendline/app/src/context/part/sequenceRecords";
import { createStarterSet } from "@bendline/app/src/features/Setup/starterSet";
import type {
  Flange,
  Machine,
  Material,
  Part,
  RecordInput,
  RecordOf,
  Sequence,
  SetupCollection,
  Tool,
} from "@bendline/app/src/services/api/records";
import { planSequence, toRadians, type Point } from "@bendline/bending";

import type { ApiClient } from "../server/apiClient";
import type { Profile } from "./profiles";

export type ShopSetup = { machines: Machine[]; materials: Material[]; tools: Tool[] };

function saveRecords<Name extends SetupCollection>(
  api: ApiClient,
  collection: Name,
  records: RecordInput<Name>[],
): Promise<RecordOf<Name>[]> {
  return Promise.all(records.map((record) => api.saveRecord(collection, record)));
}

export async function seedStarterSet(api: ApiClient): Promise<ShopSetup> {
  const { machines, materials, tools } = createStarterSet(() => randomUUID());
  return {
    machines: await saveRecords(api, "machines", machines),
    materials: await saveRecords(api, "materials", materials),
    tools: await saveRecords(api, "tools", tools),
  };
}

function createFlanges({ lengthsMm, bendAnglesDeg, criticalIndices = [] }: Profile): Flange[] {
  return lengthsMm.map((lengthMm, index) => ({
    index,
    lengthMm,
    critical: criticalIndices.includes(index),
    bendAngleDeg: index < bendAnglesDeg.length ? Math.abs(bendAnglesDeg[index]) : undefined,
    direction: bendAnglesDeg[index] < 0 ? "down" : "up",
  }));
}

function createSketch({ lengthsMm, bendAnglesDeg, headingDeg = 0 }: Profile): Point[] {
  const points = [{ x: 0, y: 0 }];
  let headingRad = toRadians(headingDeg);
  lengthsMm.forEach((lengthMm, index) => {
    const { x, y } = points[index];
    points.push({ x: x + lengthMm * Math.cos(headingRad), y: y + lengthMm * Math.sin(headingRad) });
    headingRad += toRadians(bendAnglesDeg[index] ?? 0);
  });
  return points;
}

function findMaterial(setup: ShopSetup, { materialName = "Mild" }: Profile): Material {
  const material = setup.materials.find(({ name }) => name.includes(materialName));
  if (!material) throw new Error(`no material name contains materialName "${materialName}"`);
  return material;
}

export function seedPart(api: ApiClient, setup: ShopSetup, profile: Profile): Promise<Part> {
  return api.saveRecord("parts", {
    id: randomUUID(),
    name: profile.name,
    materialId: findMaterial(setup, profile).id,
    thicknessMm: profile.thicknessMm,
    insideRadiusOverrideMm: profile.insideRadiusOverrideMm,
    blankLengthMm: profile.blankLengthMm,
    bendLengthMm: profile.bendLengthMm,
    sketch: createSketch(profile),
    flanges: createFlanges(profile),
  });
}

/** Saves the part with its automatic sequence for the first machine. */
export async function seedPlannedPart(
  api: ApiClient,
  setup: ShopSetup,
  profile: Profile,
): Promise<{ part: Part; sequence: Sequence }> {
  const part = await seedPart(api, setup, profile);
  const [machine] = setup.machines;
  const material = findMaterial(setup, profile);
  const sequence = await api.saveRecord("sequences", {
    id: randomUUID(),
    partId: part.id,
    machineId: machine.id,
    name: "Standard",
    ...toStoredSteps(planSequence({ part, material, machine, tools: setup.tools })),
  });
  return { part, sequence };
}
