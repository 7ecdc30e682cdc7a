import { evaluateSequence } from "../../src";
import sequenceCases from "../cases/sequences.json";

export const { machine, material, tools } = sequenceCases;

/**
 * Builds a part from lengths and bends in profile order: "50 u90 100* d45 50" has a 90° bend up, a
 * critical flange of 100 mm and a 45° bend down. The default thickness is 2 mm.
 */
export function createPart(profile, overrides = {}) {
  const flanges = [...profile.matchAll(/([\d.]+)(\*?)(?: ([ud])([\d.]+))?/g)].map(
    ([, length, criticalMark, direction, angle]) => ({
      lengthMm: Number(length),
      critical: criticalMark === "*",
      direction: direction === "d" ? "down" : "up",
      bendAngleDeg: angle && Number(angle),
    }),
  );
  return { thicknessMm: 2, flanges, ...overrides };
}

/** Sets `reference` on every flange end. The engine ignores it at a cut edge. */
export function setReferences(part, reference) {
  const references = { startReference: reference, endReference: reference };
  return { ...part, flanges: part.flanges.map((flange) => ({ ...flange, ...references })) };
}

/** `part` is a part or the profile text of `createPart`. */
export function createInput(part, overrides = {}) {
  const resolvedPart = typeof part === "string" ? createPart(part) : part;
  return { part: resolvedPart, machine, material, tools, ...overrides };
}

export function createStep(bendIndex, gaugeSide, overrides = {}) {
  const defaultTools = { punchId: "punch-straight", punchReversed: false, dieId: "die-v16-85" };
  return { bendIndex, gaugeSide, ...defaultTools, ...overrides };
}

export function getTool(toolId) {
  return tools.find(({ id }) => id === toolId);
}

/** The case tools, with `changes` applied to one of them. */
export function overrideTool(toolId, changes) {
  return tools.map((tool) => (tool.id === toolId ? { ...tool, ...changes } : tool));
}

export function evaluateLastStep(input, steps = [createStep(0, "start")]) {
  return evaluateSequence(input, steps).steps.at(-1);
}

export function listIssueCodes({ issues }) {
  return issues.map(({ code }) => code);
}

export function findIssue({ issues }, code) {
  return issues.find((issue) => issue.code === code);
}

/** Matches an array of numbers to two decimals. */
export function matchLengths(expectedLengthsMm) {
  return expectedLengthsMm.map((lengthMm) => expect.closeTo(lengthMm, 2));
}
