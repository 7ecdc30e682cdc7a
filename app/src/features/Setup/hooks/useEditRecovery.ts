import { useEffect } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useSnackbar } from "../../../common/components/SnackbarProvider";
import { useServices } from "../../../context/ServicesProvider";
import { useErrorSnackbar } from "../../../context/useErrorText";
import { useShop } from "../../../context/useShop";
import type { RecordInput, SetupCollection } from "../../../services/api/records";
import {
  INTERRUPTED_EDIT_KEY,
  parseFormValues,
  serializeFormValues,
  type InterruptedEdit,
} from "../interruptedEdit";
import { useInterruptedEdit, useSetup } from "./useSetup";

/** Stores a form's unsaved values when the session expires, and restores them once. */
export function useEditRecovery<Values extends FieldValues, Output>(
  { getValues, reset }: UseFormReturn<Values, unknown, Output>,
  collection: SetupCollection,
  baseRecord: RecordInput<SetupCollection>,
): void {
  const { t } = useTranslation();
  const sessionStore = useServices().session.store;
  const { localState } = useShop();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const { hasUnsavedChanges } = useSetup();
  const storedEdit = useInterruptedEdit(collection);
  const storedValues =
    storedEdit?.baseRecord.id === baseRecord.id ? storedEdit.serializedValues : undefined;

  useEffect(
    () =>
      sessionStore.subscribe(({ signOutReason }) => {
        if (signOutReason !== "expired" || !hasUnsavedChanges) return;
        const serializedValues = serializeFormValues(getValues());
        const edit: InterruptedEdit = { collection, baseRecord, serializedValues };
        localState.set(INTERRUPTED_EDIT_KEY, edit).catch(showError);
      }),
    [sessionStore, hasUnsavedChanges, collection, baseRecord, getValues, localState, showError],
  );

  useEffect(() => {
    if (!storedValues) return;
    reset(parseFormValues(storedValues) as Values, { keepDefaultValues: true });
    showSnackbar(t("setup.restored"));
    localState.delete(INTERRUPTED_EDIT_KEY).catch(showError);
  }, [storedValues, reset, showSnackbar, t, localState, showError]);
}
