import { createStepScene, evaluateSequence } from "../../src";
import {
  createInput,
  createPart,
  createStep,
  evaluateLastStep,
  findIssue,
  listIssueCodes,
  overrideTool,
} from "../support/builders";

test.each([
  ["shortFlange", createInput("9.9 u90 50")],
  ["insufficientShoulderSupport", createInput("11 u90 50")],
  ["angleUnreachable", createInput("50 u100 50")],
  ["insideRadiusTooLarge", createInput(createPart("50 u90 50", { insideRadiusOverrideMm: 12 }))],
  ["gaugeUnreachable", createInput("800 u90 50")],
  ["machineOverload", createInput(createPart("50 u90 50", { bendLengthMm: 7000 }))],
  [
    "toolOverload",
    createInput("50 u90 50", { tools: overrideTool("punch-straight", { maxLoadKnPerM: 150 }) }),
  ],
  ["dieOpeningOutOfRange", createInput(createPart("50 u45 50", { thicknessMm: 4.1 }))],
])("%s makes a sequence invalid", (expectedCode, input) => {
  const plan = evaluateSequence(input, [createStep(0, "start")]);

  expect(findIssue(plan.steps[0], expectedCode)).toMatchObject({ severity: "error" });
  expect(plan.isValid).toBe(false);
});

test.each([
  ["dieOpeningOutOfRange", createPart("50 u90 50", { thicknessMm: 0.9 })],
  ["punchRadiusTooLarge", createPart("50 u90 50", { insideRadiusOverrideMm: 0.5 })],
  ["unstableGauge", createPart("30 u45 80 u90 50")],
])("%s is only a warning", (expectedCode, part) => {
  const plan = evaluateSequence(
    createInput(part),
    part.flanges.slice(1).map((_, index) => createStep(index, "start")),
  );

  expect(plan.steps.at(-1).issues).toMatchObject([{ code: expectedCode, severity: "warning" }]);
  expect(plan.isValid).toBe(true);
});

test("an unreachable angle has no depth", () => {
  expect(evaluateLastStep(createInput("50 u179 50")).depthMm).toBeNull();
});

test("an unreachable gauge has neither X nor R", () => {
  expect(evaluateLastStep(createInput("800 u90 50"))).toMatchObject({
    backgaugeMm: null,
    gaugeHeightMm: null,
  });
});

test("force is 1.5·Rm·T²/W", () => {
  const step = evaluateLastStep(createInput(createPart("50 u90 50", { bendLengthMm: 1200 })));

  expect(step).toMatchObject({ forceKnPerM: 157.5, forceKn: 189 });
});

test.each([
  ["missingTools", createInput("50 u90 50", { tools: [] })],
  ["staleSequence", createInput("50 u90 50 u90 50")],
  ["blankLengthMismatch", createInput(createPart("50* u90 50*", { blankLengthMm: 97 }))],
])("a plan has the issue %s", (expectedCode, input) => {
  expect(listIssueCodes(evaluateSequence(input, [createStep(0, "start")]))).toEqual([expectedCode]);
});

describe("retract", () => {
  const steps = [createStep(0, "start"), createStep(1, "start")];

  it("is 0 for a face that lifts off the finger", () => {
    expect(evaluateLastStep(createInput("25 u90 60 u90 50"), steps).retractMm).toBe(0);
  });

  it("clears a flange that points down by 5 mm over the whole stroke", () => {
    const input = createInput("25 u90 40 d90 50");
    const { finger, endAngleDeg, getPose } = createStepScene(input, steps, 1);
    // The flange's outer face, sampled every 0.05 mm and every 0.1°.
    let maxX = finger.minX;
    for (let angleDeg = 0; angleDeg <= endAngleDeg; angleDeg += 0.1) {
      const [start, end] = getPose(angleDeg).flangeOutlines[0];
      for (let fraction = 0; fraction <= 1; fraction += 0.0025) {
        const y = start.y + fraction * (end.y - start.y);
        if (y > finger.minY && y < finger.maxY)
          maxX = Math.max(maxX, start.x + fraction * (end.x - start.x));
      }
    }

    expect(evaluateLastStep(input, steps).retractMm).toBeCloseTo(maxX - finger.minX + 5, 0);
  });
});
