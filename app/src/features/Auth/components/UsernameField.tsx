import type { ReactNode } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField } from "../../../common/fields/FormTextField";

type Props<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  onSubmitEditing: () => void;
};

export function UsernameField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t("auth.username")}
      autoCapitalize="none"
      autoComplete="username"
      returnKeyType="next"
      {...props}
    />
  );
}
