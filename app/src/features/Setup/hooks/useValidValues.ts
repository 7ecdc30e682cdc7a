import { useState } from "react";
import { useWatch, type Control, type FieldValues } from "react-hook-form";
import type { z } from "zod";

/** The form's last values that `schema` accepted, so that a preview survives a half-typed number. */
export function useValidValues<Values extends FieldValues, FormOutput, Output>(
  control: Control<Values, unknown, FormOutput>,
  schema: z.ZodType<Output>,
): Output | undefined {
  const values = useWatch({ control });
  const [last, setLast] = useState<{ values: unknown; output: Output }>();
  if (values === last?.values) return last.output;
  // No preview shows the name, and a new record has none yet.
  const { data: output } = schema.safeParse({ ...values, name: "preview" });
  if (output === undefined) return last?.output;
  setLast({ values, output });
  return output;
}
