import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Dialog } from "../../../common/components/Dialog";
import { Notice } from "../../../common/components/Notice";
import { FormTextField } from "../../../common/fields/FormTextField";
import { useServices } from "../../../context/ServicesProvider";
import { useFormSubmission } from "../../../context/useFormSubmission";
import { useSession } from "../../../context/useSession";

export function ServerDialog({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const form = useForm({ defaultValues: { address: useSession().serverUrl } });
  const { submitForm, isPending, errorMessage } = useFormSubmission(form, ({ address }) =>
    session.setServerUrl(address).then(onDismiss),
  );
  return (
    <Dialog
      title={t("auth.server.title")}
      hasUnsavedInput={form.formState.isDirty}
      onDismiss={onDismiss}
      actions={[
        { label: t("common.cancel"), variant: "neutralText", onPress: onDismiss },
        { label: t("auth.server.connect"), isPending, onPress: submitForm },
      ]}
    >
      <FormTextField
        control={form.control}
        name="address"
        label={t("auth.server.address")}
        helperText={t("auth.server.help")}
        autoFocus
        autoCapitalize="none"
        inputMode="url"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
    </Dialog>
  );
}
