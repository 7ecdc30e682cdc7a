import { evaluateSequence } from "../../src";
import programCases from "../cases/programs.json";
import { createInput, machine } from "../support/builders";

function listLengths({ flatLengthMm, adjustedLengthsMm, steps }) {
  const axisValues = steps.flatMap((step) => [step.depthMm, step.backgaugeMm, step.gaugeHeightMm]);
  return [flatLengthMm, ...adjustedLengthsMm, ...axisValues];
}

function listHandling({ steps }) {
  return steps.map(({ flip, rotate }) => ({ flip, rotate }));
}

describe("evaluateSequence on the reference programs", () => {
  // closeTo accepts a difference under half of 10 to the power of −precision.
  const precision = -Math.log10(2 * programCases.toleranceMm);

  it.each(programCases.cases)(
    "computes $part.name",
    ({ part, gaugeFingerOffsetMm, stepParameters, expected }) => {
      const input = createInput(part, { machine: { ...machine, gaugeFingerOffsetMm } });

      const plan = evaluateSequence(input, stepParameters);

      expect(plan.isValid).toBe(expected.isValid);
      expect(listHandling(plan)).toEqual(listHandling(expected));
      expect(listLengths(plan)).toEqual(
        listLengths(expected).map((lengthMm) => expect.closeTo(lengthMm, precision)),
      );
    },
  );
});
