import { planSequence } from "@bendline/bending";

import { createStarterSet } from "../../../src/features/Setup/starterSet";
import { createPart } from "../../support/recordFactories";

const { machines, materials, tools } = createStarterSet((name) => name);

describe("createStarterSet", () => {
  it.each(materials)("plans a 50/100/50 channel in 2 mm of $name on the V16", (material) => {
    const part = createPart({ insideRadiusOverrideMm: 2 });
    const expectedStep = {
      dieId: tools.find(({ name }) => name === "V16 85°").id,
      depthMm: expect.any(Number),
      backgaugeMm: expect.any(Number),
      issues: [],
    };

    expect(planSequence({ part, material, machine: machines[0], tools })).toMatchObject({
      isValid: true,
      steps: [expectedStep, expectedStep],
    });
  });

  it("marks every record as typical values", () => {
    expect(
      [...machines, ...materials, ...tools].filter((record) => !record.hasTypicalValues),
    ).toEqual([]);
  });

  it("gives a shop that works in inches a machine in inches and US tons", () => {
    expect(createStarterSet((name) => name, "inch").machines).toMatchObject([
      { lengthUnit: "inch", forceUnit: "usTon" },
    ]);
  });
});
