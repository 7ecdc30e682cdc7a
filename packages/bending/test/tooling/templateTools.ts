import fc from "fast-check";

import {
  buildTemplateTool,
  resolveTemplateParameters,
  TOOL_TEMPLATES,
  validateTemplateParameters,
} from "../../src/tooling";

/** Generates valid tools whose parameters are their defaults times a factor in [min, max]. */
export function generateTemplateTools(minFactor: number, maxFactor: number) {
  const factor = fc.integer({ min: minFactor * 100, max: maxFactor * 100 });
  return fc
    .tuple(fc.constantFrom(...TOOL_TEMPLATES), fc.array(factor, { minLength: 7, maxLength: 7 }))
    .map(([template, percentages]) => {
      const entries = Object.entries(resolveTemplateParameters(template)).map(
        ([name, value], index) => [name, Math.round((value * percentages[index]) / 10) / 10],
      );
      return { template, parameters: Object.fromEntries(entries) };
    })
    .filter(
      ({ template, parameters }) => validateTemplateParameters(template, parameters).length === 0,
    )
    .map(({ template, parameters }) => buildTemplateTool(template, parameters));
}
