import {
  correctBackgauge,
  evaluateSequence,
  findBlockingStep,
  getMeasurementTarget,
  isError,
  moveStep,
  planSequence,
  setBackgaugeCorrection,
  suggestFixes,
  updateStep,
} from "../../src";
import { assertProperty, generateParts } from "../support/arbitraries";
import { createInput, createStep } from "../support/builders";

const input = createInput("30 u90 80 u90 40");
const corrected = [
  createStep(0, "start", { backgaugeCorrectionMm: 0.2 }),
  createStep(1, "start", { backgaugeCorrectionMm: -0.3 }),
];

test("a backgauge correction is added to X", () => {
  const [uncorrectedStep] = evaluateSequence(input, setBackgaugeCorrection(corrected, 0)).steps;

  expect(evaluateSequence(input, corrected).steps[0].backgaugeMm).toBeCloseTo(
    uncorrectedStep.backgaugeMm + 0.2,
  );
});

test.each([
  [29.9, { correctionMm: 0.3, isWithinLimit: true }],
  [25, { correctionMm: 5.2, isWithinLimit: false }],
])(
  "a measured length of %f accumulates onto the correction",
  (measuredLengthMm, expectedResult) => {
    expect(correctBackgauge(corrected[0], 30, measuredLengthMm)).toEqual(expectedResult);
  },
);

test.each([{ gaugeSide: "end" }, { dieId: "die-v25-85" }, { punchReversed: true }])(
  "the change %j clears the correction",
  (changes) => {
    expect(updateStep(corrected[0], changes).backgaugeCorrectionMm).toBeUndefined();
  },
);

test("reordering clears the correction only where the gauged shape changes", () => {
  expect(moveStep(corrected, 1, 0).map((step) => step.backgaugeCorrectionMm)).toEqual([
    undefined,
    0.2,
  ]);
});

test("the measured leg spans the flanges that are still flat", () => {
  expect(getMeasurementTarget(input, moveStep(corrected, 1, 0), 0)).toMatchObject({
    flangeIndices: [1, 0],
    lengthMm: expect.closeTo(105.94, 2),
  });
});

test("every suggested fix clears its bend", () => {
  let fixCount = 0;
  assertProperty(generateParts(5), 60, (part) => {
    const partInput = createInput(part);
    const steps = planSequence(partInput).steps.toReversed();
    const blockingStep = findBlockingStep(evaluateSequence(partInput, steps));
    for (const fix of blockingStep ? suggestFixes(partInput, steps, blockingStep.stepIndex) : []) {
      const fixedStep = evaluateSequence(partInput, fix.steps).steps.find(
        ({ bendIndex }) => bendIndex === blockingStep.bendIndex,
      );
      fixCount++;

      expect(fixedStep.issues.filter(isError)).toEqual([]);
    }
  });
  expect(fixCount).toBeGreaterThan(0);
});
