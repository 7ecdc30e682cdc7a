// Each factory has a fixed default ID, and the defaults refer to each other.
// Pass an `id` for a second record of a kind.
import type {
  Flange,
  Machine,
  Material,
  Part,
  Sequence,
  Step,
  TestBend,
  Tool,
} from "../../src/services/api/records";

/** The first account that `createTestServices` adds to a server. */
export const TEST_USER_ID = "user-1";

const SERVER_FIELDS = { version: 1, shopId: "shop-1", updatedAt: "2026-01-05T08:00:00.000Z" };

/** Returns the polygon whose right half is `coordinates`, which start on the axis x = 0. */
function createSymmetricPolygon(coordinates: [number, number][]) {
  const rightHalf = coordinates.map(([x, y]) => ({ x, y }));
  const leftHalf = rightHalf.slice(1).map(({ x, y }) => ({ x: -x, y }));
  return [...rightHalf, ...leftHalf.reverse()];
}

export function createMaterial(overrides: Partial<Material> = {}): Material {
  return {
    ...SERVER_FIELDS,
    id: "material-1",
    name: "Mild steel",
    tensileMPa: 420,
    kFactor: 0.33,
    radiusFactor: 0.16,
    springbackDeg: 1.5,
    gaugeTable: "steel",
    ...overrides,
  };
}

export function createMachine(overrides: Partial<Machine> = {}): Machine {
  return {
    ...SERVER_FIELDS,
    id: "machine-1",
    name: "Reference brake",
    maxTonnage: 100,
    gaugeFingerOffsetMm: 0,
    columnLabels: {
      step: "Step",
      angle: "Angle",
      depth: "Y",
      backgauge: "X",
      r: "R",
      punch: "Punch",
      die: "Die",
      flip: "Flip",
    },
    ramThicknessMm: 50,
    tableWidthMm: 90,
    fingerHeightMm: 10,
    backgaugeMinMm: 0,
    backgaugeMaxMm: 750,
    gaugeHeightMinMm: -50,
    gaugeHeightMaxMm: 150,
    hasGaugeHeightAxis: true,
    lengthUnit: "mm",
    angleConvention: "inside",
    ...overrides,
  };
}

export function createPunch(overrides: Partial<Tool> = {}): Tool {
  return {
    ...SERVER_FIELDS,
    id: "punch-straight",
    kind: "punch",
    name: "Straight 85°",
    angleDeg: 85,
    tipRadiusMm: 0.8,
    heightMm: 100,
    // prettier-ignore
    profilePolygon: createSymmetricPolygon([
      [0, 0], [0.218, 0.03], [0.42, 0.119], [0.59, 0.26], [4, 3.981], [4, 50], [13, 75], [13, 100],
    ]),
    ...overrides,
  };
}

export function createDie(overrides: Partial<Tool> = {}): Tool {
  return {
    ...SERVER_FIELDS,
    id: "die-v16-85",
    kind: "die",
    name: "V16 85°",
    angleDeg: 85,
    tipRadiusMm: 0,
    dieOpeningMm: 16,
    dieShoulderRadiusMm: 1.5,
    heightMm: 80,
    // prettier-ignore
    profilePolygon: createSymmetricPolygon([
      [0, -8.73], [7.554, -0.487], [7.786, -0.281], [8.056, -0.127], [8.351, -0.032], [8.66, 0],
      [13, 0], [13, -60], [30, -60], [30, -80],
    ]),
    ...overrides,
  };
}

/** A negative angle bends down. An angle that `bendAnglesDeg` lacks is 90° up. */
export function createFlanges(lengthsMm: number[], bendAnglesDeg: number[] = []): Flange[] {
  return lengthsMm.map((lengthMm, index) => {
    const angleDeg = bendAnglesDeg[index] ?? 90;
    const bend = index < lengthsMm.length - 1 && { bendAngleDeg: Math.abs(angleDeg) };
    return { index, lengthMm, critical: false, direction: angleDeg < 0 ? "down" : "up", ...bend };
  });
}

function createSketch(flanges: Flange[]) {
  const points = [{ x: 0, y: 0 }];
  let headingRad = 0;
  for (const { lengthMm, bendAngleDeg = 0, direction } of flanges) {
    const { x, y } = points[points.length - 1];
    points.push({ x: x + lengthMm * Math.cos(headingRad), y: y + lengthMm * Math.sin(headingRad) });
    headingRad += ((direction === "up" ? bendAngleDeg : -bendAngleDeg) * Math.PI) / 180;
  }
  return points;
}

/** By default a 50/100/50 U channel in 2 mm of `createMaterial()`. */
export function createPart(overrides: Partial<Part> = {}): Part {
  const flanges = overrides.flanges ?? createFlanges([50, 100, 50]);
  return {
    ...SERVER_FIELDS,
    id: "part-1",
    ownerId: TEST_USER_ID,
    name: "U channel",
    materialId: "material-1",
    thicknessMm: 2,
    sketch: createSketch(flanges),
    flanges,
    ...overrides,
  };
}

export function createStep(overrides: Partial<Step> = {}): Step {
  return {
    order: 0,
    bendIndex: 0,
    gaugeSide: "start",
    punchId: "punch-straight",
    punchReversed: false,
    dieId: "die-v16-85",
    flip: false,
    rotate: false,
    depthMm: 6.35,
    backgaugeMm: 47.97,
    gaugeHeightMm: 0,
    retractMm: 0,
    collision: false,
    ...overrides,
  };
}

/** By default a valid sequence for `createPart()`, with the values that the engine calculates. */
export function createSequence(overrides: Partial<Sequence> = {}): Sequence {
  return {
    ...SERVER_FIELDS,
    id: "sequence-1",
    partId: "part-1",
    name: "Sequence 1",
    machineId: "machine-1",
    steps: [createStep(), createStep({ order: 1, bendIndex: 1, gaugeSide: "end", rotate: true })],
    hasCollision: false,
    ...overrides,
  };
}

export function createTestBend(overrides: Partial<TestBend> = {}): TestBend {
  return {
    ...SERVER_FIELDS,
    id: "test-bend-1",
    ownerId: TEST_USER_ID,
    machineId: "machine-1",
    materialId: "material-1",
    punchId: "punch-straight",
    dieId: "die-v16-85",
    thicknessMm: 2,
    depthMm: 6.35,
    measuredBendAngleDeg: 88,
    targetBendAngleDeg: 90,
    ...overrides,
  };
}

/** The material, machine and tools that the other defaults refer to. */
export function createSetupRecords() {
  return {
    materials: [createMaterial()],
    machines: [createMachine()],
    tools: [createPunch(), createDie()],
  };
}
