import { isError } from "../../src";
import { evaluateStep } from "../../src/step/evaluateStep";
import { createSequenceContext } from "../../src/step/stepContext";

/** An oracle for the planner: it scores every order and every choice of gauged sides. */

function compareCosts(first, second) {
  return first.map((count, index) => count - second[index]).find(Boolean) ?? 0;
}

function selectCheapest(costs) {
  return costs.filter(Boolean).sort(compareCosts)[0] ?? null;
}

function countIndirectCriticalFlanges({ flanges }, earlierSteps, step) {
  const isDone = (bendIndex) =>
    bendIndex < 0 ||
    bendIndex === flanges.length - 1 ||
    [...earlierSteps, step].some((formed) => formed.bendIndex === bendIndex);
  return [step.bendIndex, step.bendIndex + 1].filter(
    (index) =>
      flanges[index].critical &&
      isDone(index - 1) &&
      isDone(index) &&
      step.gaugeContact.gaugedFlangeIndex !== index,
  ).length;
}

function hasFlatBendOnGaugedSide({ flanges }, earlierSteps, { bendIndex, gaugeSide }) {
  return [...flanges.slice(1).keys()]
    .filter((index) => (gaugeSide === "start" ? index < bendIndex : index > bendIndex))
    .some((index) => earlierSteps.every((step) => step.bendIndex !== index));
}

/** [tool changes, warnings, indirect critical flanges, order breaks, handlings]. */
function scoreStep(part, earlierSteps, step) {
  return [
    0,
    Number(step.issues.length > 0),
    countIndirectCriticalFlanges(part, earlierSteps, step),
    Number(hasFlatBendOnGaugedSide(part, earlierSteps, step)),
    0,
  ];
}

function addCosts(...costs) {
  return costs.reduce((sum, cost) => sum.map((count, index) => count + cost[index]));
}

export function scorePlan(part, { steps }) {
  return addCosts(
    ...steps.map((step, index) => scoreStep(part, steps.slice(0, index), step)),
    ...steps.map((step) => [Number(step.hasToolChange), 0, 0, 0, Number(step.flip || step.rotate)]),
  );
}

function listSetups(tools, dieOpeningMm) {
  const dies = tools.filter((tool) => tool.dieOpeningMm === dieOpeningMm);
  return tools
    .filter(({ kind }) => kind === "punch")
    .flatMap((punch) => dies.map((die) => ({ punchId: punch.id, dieId: die.id })))
    .flatMap((pair) => [false, true].map((punchReversed) => ({ ...pair, punchReversed })));
}

/** Returns a function that gives a step's cost on each setup, or null where it has an error. */
function createStepScorer(input, bendIndices, setups) {
  const sequence = createSequenceContext(
    input,
    bendIndices.map((bendIndex) => ({ bendIndex, ...setups[0] })),
  );
  const cache = {};
  return (earlierSteps, choice) => {
    const formedIndices = earlierSteps.map(({ bendIndex }) => bendIndex).sort();
    return (cache[JSON.stringify([formedIndices, choice])] ??= setups.map((setup) => {
      const steps = [...earlierSteps, { ...choice, ...setup }];
      const step = evaluateStep(sequence, steps, earlierSteps.length);
      return step.issues.some(isError) ? null : scoreStep(input.part, earlierSteps, step);
    }));
  };
}

function enumerateOpening(input, dieOpeningMm) {
  const { flanges } = input.part;
  const bendIndices = [...flanges.slice(1).keys()];
  const setups = listSetups(input.tools, dieOpeningMm);
  const scoreSetups = createStepScorer(input, bendIndices, setups);
  const getOrientation = (step) => `${step.gaugeSide} ${flanges[step.bendIndex].direction}`;

  /** `costs` has the lowest cost of `steps` for each setup of the last step. */
  function completeSequence(steps, costs) {
    const cheapest = selectCheapest(costs);
    if (!cheapest || steps.length === bendIndices.length) return cheapest;
    const afterToolChange = addCosts(cheapest, [1, 0, 0, 0, 0]);
    const completions = bendIndices
      .filter((bendIndex) => steps.every((step) => step.bendIndex !== bendIndex))
      .flatMap((bendIndex) => ["start", "end"].map((gaugeSide) => ({ bendIndex, gaugeSide })))
      .map((choice) => {
        const isHandled = getOrientation(steps.at(-1) ?? choice) !== getOrientation(choice);
        const handlingCost = [0, 0, 0, 0, Number(isHandled)];
        const nextCosts = scoreSetups(steps, choice).map(
          (stepCost, index) =>
            stepCost &&
            addCosts(selectCheapest([costs[index], afterToolChange]), stepCost, handlingCost),
        );
        return completeSequence([...steps, choice], nextCosts);
      });
    return selectCheapest(completions);
  }

  return completeSequence(
    [],
    setups.map(() => [0, 0, 0, 0, 0]),
  );
}

/** The die opening and the cost of the optimal sequence, or null when there is none. */
export function enumerateOptimum(input) {
  const { thicknessMm } = input.part;
  const getDistance = (openingMm) => Math.abs(openingMm - 8 * thicknessMm);
  const openingsMm = [...new Set(input.tools.flatMap((tool) => tool.dieOpeningMm ?? []))]
    .sort((first, second) => getDistance(first) - getDistance(second) || second - first)
    .filter(
      (openingMm, index) =>
        index === 0 || (openingMm >= 5 * thicknessMm && openingMm <= 16 * thicknessMm),
    );
  for (const dieOpeningMm of openingsMm) {
    const cost = enumerateOpening(input, dieOpeningMm);
    if (cost) return { dieOpeningMm, cost };
  }
  return null;
}
