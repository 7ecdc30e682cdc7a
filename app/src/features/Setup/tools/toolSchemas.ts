import {
  resolveTemplateParameters,
  validateTemplateParameters,
  type Point,
  type TemplateParameter,
  type ToolTemplate,
} from "@bendline/bending";
import type { TFunction } from "i18next";
import { z } from "zod";

import { createNameSchema } from "../../../common/fields/nameSchema";
import { formatQuantity } from "../../../common/units/formatQuantity";
import { ANGLE, type Quantity } from "../../../common/units/quantities";
import {
  createRangeSchema,
  createRequiredNumberSchema,
  formatRangeError,
  roundLimit,
} from "../numberSchema";

type CommonFields = { name: string; maxLoadKnPerM: number | null };
type TemplateFields<Value> = CommonFields & { parameters: Record<string, Value> };
type OutlineFields = CommonFields & { heightMm: number; profilePolygon: Point[] };

function createCommonShape(
  t: TFunction,
  load: Quantity,
): { [Key in keyof CommonFields]: z.ZodType<CommonFields[Key], CommonFields[Key]> } {
  return {
    name: createNameSchema(t),
    maxLoadKnPerM: createRangeSchema(t, load, 1, 100_000).nullable(),
  };
}

export function listTemplateParameters(template: ToolTemplate): TemplateParameter[] {
  return Object.keys(resolveTemplateParameters(template)) as TemplateParameter[];
}

export function getParameterQuantity(parameter: TemplateParameter, length: Quantity): Quantity {
  return parameter === "angleDeg" ? ANGLE : length;
}

export function createTemplateToolSchema(
  t: TFunction,
  template: ToolTemplate,
  length: Quantity,
  load: Quantity,
): z.ZodType<TemplateFields<number>, TemplateFields<number | null>> {
  const parameters = z
    .record(z.string(), createRequiredNumberSchema(t))
    .superRefine((values, context) => {
      for (const { parameter, min, max, isDependent } of validateTemplateParameters(
        template,
        values,
      )) {
        const quantity = getParameterQuantity(parameter, length);
        const message = isDependent
          ? t("setup.tools.dependentMinimum", {
              min: formatQuantity(roundLimit(min, quantity, "min"), quantity),
            })
          : formatRangeError(t, quantity, min, max);
        context.addIssue({ code: "custom", path: [parameter], message });
      }
    });
  return z.object({ ...createCommonShape(t, load), parameters });
}

export function createOutlineToolSchema(
  t: TFunction,
  load: Quantity,
): z.ZodType<OutlineFields, OutlineFields> {
  return z.object({
    ...createCommonShape(t, load),
    heightMm: z.number(),
    profilePolygon: z.custom<Point[]>(),
  });
}
