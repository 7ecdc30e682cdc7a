import type { ReactNode } from "react";
import { Controller, type Control, type FieldPath, type FieldValues } from "react-hook-form";

import { NumberField, type NumberFieldProps } from "./NumberField";

type Props<Values extends FieldValues, Output> = Omit<NumberFieldProps, "value" | "onChange"> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** The form's value is null while the field is empty, and NaN while its text is no number. */
export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...fieldProps
}: Props<Values, Output>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <NumberField
          ref={field.ref}
          value={field.value ?? null}
          onChange={(value) => field.onChange(value)}
          error={fieldState.error?.message ?? error}
          {...fieldProps}
        />
      )}
    />
  );
}
