import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { useForm, type FieldValues, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import type { z } from "zod";

import { useSnackbar } from "../../../common/components/SnackbarProvider";
import { useKeypadStore } from "../../../common/fields/KeypadProvider";
import { useShop } from "../../../context/useShop";
import type { RecordInput, SetupCollection } from "../../../services/api/records";
import { useEditRecovery } from "./useEditRecovery";
import { useSetup } from "./useSetup";

type Options<Name extends SetupCollection, Values, Output> = {
  collection: Name;
  record: RecordInput<Name>;
  schema: z.ZodType<Output, Values>;
  toValues: (record: RecordInput<Name>) => NoInfer<Values>;
  toRecord: (output: Output, baseRecord: RecordInput<Name>) => RecordInput<Name>;
  /** The record took work before the form opened, so leaving it unsaved is questioned too. */
  hasPriorWork?: boolean;
};

export type EditorState = {
  collection: SetupCollection;
  record: RecordInput<SetupCollection>;
  isSaving: boolean;
  saveError?: string;
  saveRecord: () => void;
};

/** Edits one record. Changes from other devices load only while the form has none of its own. */
export function useRecordForm<Name extends SetupCollection, Values extends FieldValues, Output>({
  collection,
  record,
  schema,
  toValues,
  toRecord,
  hasPriorWork = false,
}: Options<Name, Values, Output>): {
  form: UseFormReturn<Values, unknown, Output>;
  editor: EditorState;
} {
  const { t } = useTranslation();
  const shop = useShop();
  const showSnackbar = useSnackbar();
  const keypadStore = useKeypadStore();
  const { setHasUnsavedChanges } = useSetup();
  const [baseRecord, setBaseRecord] = useState(record);
  const form = useForm<Values, unknown, Output>({
    values: toValues(baseRecord),
    resolver: zodResolver(schema),
  });
  const { subscribe, trigger } = form;
  const { isDirty, isSubmitting, errors } = form.formState;
  if (!isDirty && baseRecord !== record) setBaseRecord(record);

  const hasUnsavedChanges = isDirty || (hasPriorWork && record.version === undefined);
  useEffect(() => {
    setHasUnsavedChanges(hasUnsavedChanges);
    return (): void => setHasUnsavedChanges(false);
  }, [hasUnsavedChanges, setHasUnsavedChanges]);
  useEditRecovery(form, collection, baseRecord);

  // A field's limits can depend on other fields, so each change validates them all.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type }) => void (type === "change" && trigger()),
      }),
    [subscribe, trigger],
  );

  async function saveOutput(output: Output): Promise<void> {
    keypadStore.getState().hideKeypad();
    Keyboard.dismiss();
    const edited = { ...toRecord(output, baseRecord), hasTypicalValues: undefined };
    try {
      await shop.records.save(collection, edited);
      form.reset(toValues(edited));
      showSnackbar(t("setup.saved"));
    } catch {
      form.setError("root", { message: t("setup.saveFailed") });
    }
  }

  const saveRecord = (): void => void form.handleSubmit(saveOutput)();
  return {
    form,
    editor: {
      collection,
      record,
      isSaving: isSubmitting,
      saveError: errors.root?.message,
      saveRecord,
    },
  };
}
