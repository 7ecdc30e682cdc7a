import { analyzePart, calculateFlatLength, findSheetGauge } from "../../src";
import {
  createInput,
  createPart,
  createStep,
  matchLengths,
  material,
  setReferences,
  tools,
} from "../support/builders";

function createSizedInput(profile, thicknessMm, insideRadiusOverrideMm, kFactor) {
  return createInput(createPart(profile, { thicknessMm, insideRadiusOverrideMm }), {
    material: { ...material, kFactor },
  });
}

describe("flat length", () => {
  const channel = createSizedInput("50 u90 100 u90 50", 2, 2, 0.33);

  it("is 192.36 for a 50/100/50 channel", () => {
    expect(calculateFlatLength(channel)).toBeCloseTo(192.357, 3);
  });

  it("puts the channel's bend lines at 48.09 and 144.27", () => {
    expect(analyzePart(channel).bendLinesMm).toEqual(matchLengths([48.09, 144.27]));
  });

  it("matches the DIN 6935 example with tangent legs of 16 and 21", () => {
    const input = createSizedInput("16 u120 21", 5, 6, 0.35);

    expect(
      calculateFlatLength({ ...input, part: setReferences(input.part, "tangent") }),
    ).toBeCloseTo(31.23, 2);
  });

  it("leaves straight legs of 48.82 in a 100 mm blank that is bent in the middle", () => {
    const input = createSizedInput("50 u90 50", 1, 1, 0.5);

    const { adjustment, bends } = analyzePart({
      ...input,
      part: { ...input.part, blankLengthMm: 100 },
    });

    expect(adjustment.flanges[0].outsideLengthMm - bends[0].setbackMm).toBeCloseTo(48.82, 2);
  });

  it("adds one thickness for each right-angle end that is measured inside", () => {
    expect(
      calculateFlatLength({ ...channel, part: setReferences(channel.part, "inside") }),
    ).toBeCloseTo(200.36, 2);
  });

  it.each([
    ["sequence", 25, tools, [createStep(0, "start", { dieId: "die-v25-85" })]],
    ["preferredDie", 16, tools, undefined],
    ["thickness", 16.8, [], undefined],
  ])("takes the die opening from %s", (expectedSource, expectedOpeningMm, ownedTools, steps) => {
    const input = createInput(createPart("50 u90 50", { thicknessMm: 2.1 }), { tools: ownedTools });

    expect(analyzePart(input, steps)).toMatchObject({
      dieSource: expectedSource,
      bends: [{ dieOpeningMm: expectedOpeningMm }],
    });
  });
});

test.each([
  ["steel", 0.0598],
  ["galvanized", 0.0635],
  ["aluminum", 0.0508],
])("16 ga %s is %f in", (table, expectedThicknessIn) => {
  expect(findSheetGauge(table, expectedThicknessIn * 25.4).gauge).toBe(16);
});
