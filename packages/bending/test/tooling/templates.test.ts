import fc from "fast-check";

import {
  buildTemplateTool,
  calculateOutlineArea,
  findOutlineCrossing,
  validateTemplateParameters,
} from "../../src/tooling";
import cases from "../cases/sequences.json";
import { generateTemplateTools } from "./templateTools";

const formatPoints = (points) => points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).sort();

describe("buildTemplateTool", () => {
  it.each([
    ["straightPunch", "punch-straight"],
    ["gooseneckPunch", "punch-gooseneck"],
    ["acutePunch", "punch-acute"],
    ["vDie", "die-v16-85"],
  ])("builds the default %s with the outline of %s", (template, toolId) => {
    const expectedTool = cases.tools.find(({ id }) => id === toolId);

    expect(formatPoints(buildTemplateTool(template).profilePolygon)).toEqual(
      formatPoints(expectedTool.profilePolygon),
    );
  });

  it("stores only the parameters that are not fields of the tool", () => {
    expect(buildTemplateTool("vDie").templateParameters).toEqual({
      bodyWidthMm: 26,
      baseWidthMm: 60,
      baseHeightMm: 20,
    });
  });

  it("builds a simple counter-clockwise outline from any valid parameters", () => {
    fc.assert(
      fc.property(generateTemplateTools(0.2, 4), ({ profilePolygon }) => {
        expect(findOutlineCrossing(profilePolygon)).toBeUndefined();
        expect(calculateOutlineArea(profilePolygon)).toBeGreaterThan(0);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  it("throws an error that names an invalid parameter", () => {
    expect(() => buildTemplateTool("vDie", { angleDeg: 181 })).toThrow(
      "angleDeg of vDie must be in [20, 120], got 181",
    );
  });
});

describe("validateTemplateParameters", () => {
  it("rejects NaN", () => {
    expect(validateTemplateParameters("acutePunch", { heightMm: NaN })).toMatchObject([
      { parameter: "heightMm", isDependent: false },
    ]);
  });

  it("requires a die body that is wider than the V and its shoulders", () => {
    expect(validateTemplateParameters("vDie", { dieOpeningMm: 25 })).toMatchObject([
      { parameter: "bodyWidthMm", min: expect.closeTo(26.52), isDependent: true },
    ]);
  });
});
