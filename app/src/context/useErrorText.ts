import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { useSnackbar } from "../common/components/SnackbarProvider";
import { getErrorCode } from "../services/api/ServiceError";

/** Returns a function that puts a service's error into the user's words. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback((error) => t(`errors.${getErrorCode(error)}`), [t]);
}

/** Returns a rejection handler that shows the error in a snackbar. */
export function useErrorSnackbar(): (error: unknown) => void {
  const describeError = useErrorText();
  const showSnackbar = useSnackbar();
  return useCallback((error) => showSnackbar(describeError(error)), [describeError, showSnackbar]);
}
