import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormTextField } from "../fields/FormTextField";
import { createNameSchema } from "../fields/nameSchema";
import { Dialog } from "./Dialog";

type Props = {
  title: string;
  initialName: string;
  onSave: (name: string) => void;
  onDismiss: () => void;
};

export function NameDialog({ title, initialName, onSave, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: initialName },
    resolver: zodResolver(z.object({ name: createNameSchema(t) })),
  });

  function submitName(): void {
    void handleSubmit(({ name }) => onSave(name))();
  }

  return (
    <Dialog
      title={title}
      onDismiss={onDismiss}
      hasUnsavedInput={formState.isDirty}
      actions={[
        { label: t("common.cancel"), variant: "neutralText", onPress: onDismiss },
        { label: t("common.save"), onPress: submitName },
      ]}
    >
      <FormTextField
        control={control}
        name="name"
        label={t("common.name")}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
    </Dialog>
  );
}
