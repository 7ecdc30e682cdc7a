import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Dialog } from "../../../common/components/Dialog";
import { Notice } from "../../../common/components/Notice";
import { useSnackbar } from "../../../common/components/SnackbarProvider";
import { FormTextField } from "../../../common/fields/FormTextField";
import { createPasswordSchema } from "../../../common/fields/passwordSchema";
import { useServices } from "../../../context/ServicesProvider";
import { useFormSubmission } from "../../../context/useFormSubmission";
import type { PasswordChangeInput } from "../../../services/api/records";

export function PasswordDialog({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const showSnackbar = useSnackbar();
  const form = useForm({
    defaultValues: { currentPassword: "", newPassword: "" },
    resolver: zodResolver(
      z.object({ currentPassword: createPasswordSchema(t), newPassword: createPasswordSchema(t) }),
    ),
  });

  async function changePassword(input: PasswordChangeInput): Promise<void> {
    await session.changePassword(input);
    showSnackbar(t("settings.password.changed"));
    onDismiss();
  }

  const { submitForm, isPending, errorMessage } = useFormSubmission(form, changePassword, {
    incorrect_password: "currentPassword",
  });

  return (
    <Dialog
      title={t("settings.password.change")}
      hasUnsavedInput={form.formState.isDirty}
      onDismiss={onDismiss}
      actions={[
        { label: t("common.cancel"), variant: "neutralText", onPress: onDismiss },
        { label: t("common.save"), isPending, onPress: submitForm },
      ]}
    >
      <FormTextField
        isPassword
        autoFocus
        control={form.control}
        name="currentPassword"
        label={t("settings.password.current")}
        autoComplete="current-password"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus("newPassword")}
      />
      <FormTextField
        isPassword
        control={form.control}
        name="newPassword"
        label={t("auth.newPassword")}
        helperText={t("settings.password.help")}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
    </Dialog>
  );
}
