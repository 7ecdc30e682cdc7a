import fc from "fast-check";

import { analyzePart, isError } from "../../src";
import { createInput, tools } from "./builders";

const SEED = 20270108;

export function assertProperty(arbitrary, runCount, check) {
  fc.assert(fc.property(arbitrary, check), {
    seed: Number(process.env.SEED ?? SEED),
    numRuns: runCount * Number(process.env.SCALE ?? 1),
    endOnFailure: true,
  });
}

const flangeArbitrary = fc.record({
  lengthMm: fc.noBias(fc.integer({ min: 14, max: 130 })),
  critical: fc.constantFrom(false, false, true),
  direction: fc.constantFrom("up", "down"),
  bendAngleDeg: fc.constantFrom(90, 90, 90, 90, 30, 45, 60, 82, 104, 120),
});

/** Parts that do not cross themselves. */
export function generateParts(maxBendCount) {
  return fc
    .record({
      thicknessMm: fc.constantFrom(1, 1.5, 2, 3),
      flanges: fc.array(flangeArbitrary, {
        minLength: 2,
        maxLength: maxBendCount + 1,
        size: "max",
      }),
    })
    .map(({ thicknessMm, flanges }) => ({
      thicknessMm,
      flanges: flanges.with(-1, { ...flanges.at(-1), bendAngleDeg: undefined }),
    }))
    .filter((part) => !analyzePart(createInput(part)).issues.some(isError));
}

function generateSteps({ flanges, thicknessMm }) {
  const bendIndices = [...flanges.slice(1).keys()];
  const punches = tools.filter(({ kind }) => kind === "punch");
  const dies = tools.filter(
    ({ dieOpeningMm }) => dieOpeningMm >= 5 * thicknessMm && dieOpeningMm <= 12 * thicknessMm,
  );
  const generateStep = (bendIndex) =>
    fc.record({
      bendIndex: fc.constant(bendIndex),
      gaugeSide: fc.constantFrom("start", "end"),
      punchId: fc.constantFrom(...punches.map(({ id }) => id)),
      punchReversed: fc.boolean(),
      dieId: fc.constantFrom(...dies.map(({ id }) => id)),
    });
  return fc
    .shuffledSubarray(bendIndices, { minLength: bendIndices.length })
    .chain((order) => fc.tuple(...order.map(generateStep)));
}

/** One step of a random sequence, valid or not, in which no flange is shorter than its setbacks. */
export function generateSequenceSteps(maxBendCount) {
  return generateParts(maxBendCount)
    .chain((part) =>
      fc.record({
        part: fc.constant(part),
        steps: generateSteps(part),
        stepIndex: fc.noBias(fc.nat(part.flanges.length - 2)),
      }),
    )
    .filter(({ part, steps }) => analyzePart(createInput(part), steps).issues.length === 0);
}
