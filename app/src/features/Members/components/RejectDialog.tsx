import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Dialog } from "../../../common/components/Dialog";
import { Notice } from "../../../common/components/Notice";
import { FormTextField } from "../../../common/fields/FormTextField";
import { createNameSchema } from "../../../common/fields/nameSchema";
import { useServices } from "../../../context/ServicesProvider";
import { useFormSubmission } from "../../../context/useFormSubmission";
import type { AccessRequest } from "../../../services/api/records";
import { useMembersRefresh } from "../hooks/useMembers";

type Props = { request: AccessRequest; onDismiss: () => void };

export function RejectDialog({ request, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const { members } = useServices();
  const refreshMembers = useMembersRefresh();
  const form = useForm({
    defaultValues: { reason: "" },
    resolver: zodResolver(
      z.object({ reason: createNameSchema(t, t("members.requests.reasonRequired")) }),
    ),
  });
  const { submitForm, isPending, errorMessage } = useFormSubmission(form, ({ reason }) =>
    members.rejectRequest(request.id, reason).finally(refreshMembers),
  );

  return (
    <Dialog
      title={t("members.requests.rejectLabel", { name: request.name })}
      hasUnsavedInput={form.formState.isDirty}
      onDismiss={onDismiss}
      actions={[
        { label: t("common.cancel"), variant: "neutralText", onPress: onDismiss },
        { label: t("members.requests.reject"), variant: "danger", isPending, onPress: submitForm },
      ]}
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="reason"
        label={t("members.requests.reason")}
        helperText={t("members.requests.reasonHelp")}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
    </Dialog>
  );
}
