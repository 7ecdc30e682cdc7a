import {
  calculateDepthAtMachineY,
  calculateMachineY,
  checkTestBend,
  createSetupFingerprint,
  getBendSetup,
  selectEffectiveTestBends,
  selectTestBends,
} from "../../src";
import {
  createInput,
  createStep,
  evaluateLastStep,
  machine,
  overrideTool,
} from "../support/builders";

const setup = getBendSetup(createInput("50 u90 50"), createStep(0, "start"));

function createTestBend(measuredBendAngleDeg, depthMm, overrides = {}) {
  return {
    punchId: "punch-straight",
    dieId: "die-v16-85",
    thicknessMm: 2,
    measuredBendAngleDeg,
    depthMm,
    ...overrides,
  };
}

function calculateProgramDepth(testBends) {
  return evaluateLastStep(createInput("50 u90 50", { testBends })).depthMm;
}

test("a test bend that hit its target keeps its depth", () => {
  expect(calculateProgramDepth([createTestBend(90, 6.5)])).toBe(6.5);
});

test.each([{ thicknessMm: 1.5 }, { dieId: "die-v25-85" }, { punchId: "punch-gooseneck" }])(
  "a test bend with %j does not apply",
  (overrides) => {
    expect(calculateProgramDepth([createTestBend(90, 6.5, overrides)])).toBe(
      calculateProgramDepth([]),
    );
  },
);

test.each([
  ["within 5°", createTestBend(86, 6.2), 1],
  ["that would make Y fall", createTestBend(60, 6.6), 1],
  ["at another angle", createTestBend(45, 3.1), 2],
])("after a newer test bend %s, the expected number count", (_, newer, expectedCount) => {
  expect(selectEffectiveTestBends(setup, [createTestBend(90, 6.5), newer])).toHaveLength(
    expectedCount,
  );
});

test.each([
  [3, 43, { status: "accepted" }],
  [3, 22, { status: "questioned", isSwapLikely: false }],
  [3, 135, { isSwapLikely: true }],
  [9, 45, { status: "refused", reason: "depthOutOfRange" }],
])(
  "a depth of %f that measures %f° of 45° is %j",
  (depthMm, measuredBendAngleDeg, expectedCheck) => {
    expect(
      checkTestBend(setup, [], { depthMm, measuredBendAngleDeg, targetBendAngleDeg: 45 }),
    ).toMatchObject(expectedCheck);
  },
);

test.each([
  ["a renamed die", {}, { name: "New name" }, 1],
  ["a reground die", {}, { dieShoulderRadiusMm: 2 }, 0],
  [
    "a new reference",
    { ramReference: { readingMm: 100, direction: "rises", stackHeightMm: 182 } },
    {},
    0,
  ],
  ["another machine", { id: "machine-2" }, {}, 0],
])("selectTestBends handles %s", (_, machineChanges, dieChanges, expectedCount) => {
  const setupFingerprint = createSetupFingerprint(machine, setup.punch, setup.die);
  const stored = createTestBend(90, 6.5, {
    machineId: "machine-1",
    materialId: "material-1",
    setupFingerprint,
  });

  const selected = selectTestBends(
    [stored],
    { id: "machine-1", ...machineChanges },
    "material-1",
    overrideTool("die-v16-85", dieChanges),
  );

  expect(selected).toHaveLength(expectedCount);
});

describe.each([
  ["rises", 186.35],
  ["falls", 213.65],
])("on a scale that %s, with a punch that is 20 mm taller", (direction, expectedYMm) => {
  const reference = { readingMm: 200, direction, stackHeightMm: 182 };

  it("converts a depth to the machine's Y", () => {
    expect(calculateMachineY(reference, 202, 6.35)).toBe(expectedYMm);
  });

  it("converts the machine's Y back", () => {
    expect(calculateDepthAtMachineY(reference, 202, expectedYMm)).toBe(6.35);
  });
});
