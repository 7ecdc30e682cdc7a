import { createContext } from "react";

import { useRequiredContext } from "../../../common/hooks/useRequiredContext";
import type { RootScreenProps, SetupTab } from "../../../common/routes";
import type { SetupCollection } from "../../../services/api/records";
import type { InterruptedEdit } from "../interruptedEdit";

type SetupContextValue = {
  navigation: RootScreenProps<"Setup">["navigation"];
  tab: SetupTab;
  setTab: (tab: SetupTab) => void;
  isReadOnly: boolean;
  hasUnsavedChanges: boolean;
  setHasUnsavedChanges: (hasUnsavedChanges: boolean) => void;
  /** Runs `action` at once, or once the user has agreed to lose the unsaved changes. */
  confirmDiscard: (action: () => void) => void;
  /** Set until an editor has restored it. */
  interruptedEdit?: InterruptedEdit;
};

export const SetupContext = createContext<SetupContextValue | null>(null);

export function useSetup(): SetupContextValue {
  return useRequiredContext(SetupContext, "SetupScreen");
}

export function useInterruptedEdit<Name extends SetupCollection>(
  collection: Name,
): InterruptedEdit<Name> | undefined {
  const edit = useSetup().interruptedEdit;
  return edit?.collection === collection ? (edit as InterruptedEdit<Name>) : undefined;
}
