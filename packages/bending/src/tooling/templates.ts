import { V_DIE, type DieParameter } from "./dieTemplate";
import {
  ACUTE_PUNCH,
  GOOSENECK_PUNCH,
  STRAIGHT_PUNCH,
  type BladePunchParameter,
  type GooseneckParameter,
} from "./punchTemplates";
import type { ParameterRange, TemplateDefinition } from "./templateDefinition";
import { roundOutline, type ToolGeometry } from "./toolGeometry";

export const TOOL_TEMPLATES = ["straightPunch", "gooseneckPunch", "acutePunch", "vDie"] as const;
export type ToolTemplate = (typeof TOOL_TEMPLATES)[number];
export type TemplateParameter = BladePunchParameter | GooseneckParameter | DieParameter;
/** An absent parameter takes the template's default; another template's parameter is ignored. */
export type TemplateParameters = Partial<Record<TemplateParameter, number>>;

export type TemplateViolation = ParameterRange & {
  parameter: TemplateParameter;
  /** True when `min` follows from the other parameters, so changing those also resolves it. */
  isDependent: boolean;
};

export type TemplateTool = ToolGeometry & {
  template: ToolTemplate;
  /** The parameters that are not fields of the tool itself. */
  templateParameters: Record<string, number>;
};

type TemplateInstance = {
  values: TemplateParameters;
  violations: TemplateViolation[];
  buildGeometry: () => ToolGeometry;
};

function findViolations<Parameter extends TemplateParameter>(
  { ranges, calculateMinimums }: TemplateDefinition<Parameter>,
  values: Record<Parameter, number>,
): TemplateViolation[] {
  const names = Object.keys(ranges) as Parameter[];
  const outOfRange = names
    .filter((name) => !(values[name] >= ranges[name].min && values[name] <= ranges[name].max))
    .map((parameter) => ({ parameter, ...ranges[parameter], isDependent: false }));
  if (outOfRange.length > 0) return outOfRange;

  const minimums = calculateMinimums(values);
  return names.flatMap((parameter) => {
    const min = minimums[parameter] ?? 0;
    return values[parameter] < min
      ? [{ parameter, min, max: ranges[parameter].max, isDependent: true }]
      : [];
  });
}

function instantiateDefinition<Parameter extends TemplateParameter>(
  definition: TemplateDefinition<Parameter>,
  parameters: TemplateParameters,
): TemplateInstance {
  const values = { ...definition.defaults };
  for (const name of Object.keys(values) as Parameter[]) {
    values[name] = parameters[name] ?? values[name];
  }
  return {
    values,
    violations: findViolations(definition, values),
    buildGeometry: () => definition.buildGeometry(values),
  };
}

function instantiateTemplate(
  template: ToolTemplate,
  parameters: TemplateParameters,
): TemplateInstance {
  switch (template) {
    case "straightPunch":
      return instantiateDefinition(STRAIGHT_PUNCH, parameters);
    case "gooseneckPunch":
      return instantiateDefinition(GOOSENECK_PUNCH, parameters);
    case "acutePunch":
      return instantiateDefinition(ACUTE_PUNCH, parameters);
    case "vDie":
      return instantiateDefinition(V_DIE, parameters);
  }
}

/** Returns exactly the template's parameters, in display order, with defaults filled in. */
export function resolveTemplateParameters(
  template: ToolTemplate,
  parameters: TemplateParameters = {},
): TemplateParameters {
  return instantiateTemplate(template, parameters).values;
}

export function validateTemplateParameters(
  template: ToolTemplate,
  parameters: TemplateParameters,
): TemplateViolation[] {
  return instantiateTemplate(template, parameters).violations;
}

/** Builds a tool's numbers and its outline from the same parameters. Throws if they are invalid. */
export function buildTemplateTool(
  template: ToolTemplate,
  parameters: TemplateParameters = {},
): TemplateTool {
  const { values, violations, buildGeometry } = instantiateTemplate(template, parameters);
  if (violations.length > 0) {
    const [{ parameter, min, max }] = violations;
    throw new RangeError(
      `${parameter} of ${template} must be in [${min}, ${max}], got ${String(values[parameter])}`,
    );
  }
  const geometry = buildGeometry();
  return {
    ...geometry,
    profilePolygon: roundOutline(geometry.profilePolygon),
    template,
    templateParameters: Object.fromEntries(
      Object.entries(values).filter(([name]) => !(name in geometry)),
    ),
  };
}
