import { useStore } from "zustand";

import type { Preferences } from "../services/preferenceService";
import { useServices } from "./ServicesProvider";
import { useErrorSnackbar } from "./useErrorText";

export function usePreferences(): [Preferences, (changes: Partial<Preferences>) => void] {
  const { preferences } = useServices();
  const showError = useErrorSnackbar();
  return [
    useStore(preferences.store),
    (changes) => void preferences.update(changes).catch(showError),
  ];
}
