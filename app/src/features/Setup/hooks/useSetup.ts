import { createContext } from "react";

import { useRequiredContext } from "../../../common/hooks/useRequiredContext";
import type { RootScreenProps, SetupTab } from "../../../common/routes";

type SetupContextValue = {
  navigation: RootScreenProps<"Setup">["navigation"];
  tab: SetupTab;
  setTab: (tab: SetupTab) => void;
  isReadOnly: boolean;
  hasUnsavedChanges: boolean;
  setHasUnsavedChanges: (hasUnsavedChanges: boolean) => void;
  /** Runs `action` at once, or once the user has agreed to lose the unsaved changes. */
  confirmDiscard: (action: () => void) => void;
};

export const SetupContext = createContext<SetupContextValue | null>(null);

export function useSetup(): SetupContextValue {
  return useRequiredContext(SetupContext, "SetupScreen");
}
