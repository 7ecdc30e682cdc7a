import { isError, planSequence, summarizePlan } from "../../src";
import sequenceCases from "../cases/sequences.json";
import { createInput, getTool } from "../support/builders";

const solvableCases = sequenceCases.cases.filter(({ expected }) => expected.isSolvable);
const unsolvableCases = sequenceCases.cases.filter(({ expected }) => !expected.isSolvable);

describe("planSequence on the reference cases", () => {
  it.each(solvableCases)("solves $part.name", ({ part, expected }) => {
    const plan = planSequence(createInput(part));

    const { toolChangeCount, criticalCount, directCriticalCount } = summarizePlan(part, plan);
    const openingsMm = new Set(plan.steps.map(({ dieId }) => getTool(dieId).dieOpeningMm));
    expect(plan.isValid).toBe(true);
    expect([...openingsMm]).toEqual([expected.dieOpeningMm]);
    expect(toolChangeCount).toBeLessThanOrEqual(expected.toolChangeCount ?? Infinity);
    expect(criticalCount - directCriticalCount).toBeLessThanOrEqual(
      expected.maxIndirectCriticalCount ?? Infinity,
    );
  });

  it.each(unsolvableCases)("returns every bend, and an error, for $part.name", ({ part }) => {
    const plan = planSequence(createInput(part));

    expect(plan.isValid).toBe(false);
    expect(plan.steps).toHaveLength(part.flanges.length - 1);
    expect(plan.steps.some((step) => step.issues.some(isError))).toBe(true);
  });
});
