import { useMutation } from "@tanstack/react-query";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";

import { getErrorCode, type ErrorCode } from "../services/api/ServiceError";
import { useErrorText } from "./useErrorText";

type FormSubmission = {
  submitForm: () => void;
  isPending: boolean;
  /** The last failure, unless it is shown on a field. It stays until the next submission. */
  errorMessage?: string;
};

/** Validates `form` and sends its values. `fieldsByErrorCode` puts a failure beside its field. */
export function useFormSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  sendValues: (values: Output) => Promise<unknown>,
  fieldsByErrorCode: Partial<Record<ErrorCode, FieldPath<Values>>> = {},
): FormSubmission {
  const describeError = useErrorText();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (values: Output) => sendValues(values),
    onError: (failure) => {
      const field = fieldsByErrorCode[getErrorCode(failure)];
      if (field) form.setError(field, { message: describeError(failure) }, { shouldFocus: true });
    },
  });

  function submitForm(): void {
    if (!isPending) void form.handleSubmit((values) => mutate(values))();
  }

  const isFormError = error !== null && !fieldsByErrorCode[getErrorCode(error)];
  return { submitForm, isPending, errorMessage: isFormError ? describeError(error) : undefined };
}
