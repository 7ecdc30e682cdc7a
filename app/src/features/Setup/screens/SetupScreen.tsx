import { useState, type ComponentType, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../../common/components/ConfirmDialog";
import { LoadingState } from "../../../common/components/LoadingState";
import { KeypadProvider } from "../../../common/fields/KeypadProvider";
import type { RootScreenProps, SetupTab } from "../../../common/routes";
import { useLocalState } from "../../../context/useLocalState";
import { useSession } from "../../../context/useSession";
import { SetupContext } from "../hooks/useSetup";
import { INTERRUPTED_EDIT_KEY, type InterruptedEdit } from "../interruptedEdit";
import { MachinesTab } from "../machines/MachinesTab";
import { MaterialsTab } from "../materials/MaterialsTab";
import { TestBendsTab } from "../testBends/TestBendsTab";
import { ToolsTab } from "../tools/ToolsTab";

const TAB_COMPONENTS: Record<SetupTab, ComponentType> = {
  machines: MachinesTab,
  tools: ToolsTab,
  materials: MaterialsTab,
  testBends: TestBendsTab,
};

export function SetupScreen({ navigation, route }: RootScreenProps<"Setup">): ReactNode {
  const { t } = useTranslation();
  const isReadOnly = useSession().me?.role === "operator";
  const editQuery = useLocalState<InterruptedEdit>(INTERRUPTED_EDIT_KEY);
  const interruptedEdit = isReadOnly ? undefined : (editQuery.data ?? undefined);
  const initialTab = interruptedEdit?.collection ?? route.params?.tab ?? "machines";
  const [tab, setTab] = useState<SetupTab>();
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const [pendingDiscard, setPendingDiscard] = useState<{ action: () => void } | null>(null);
  if (!tab && !editQuery.isPending) setTab(initialTab);
  if (!tab) return <LoadingState />;
  const Tab = TAB_COMPONENTS[tab];

  function confirmDiscard(action: () => void): void {
    if (hasUnsavedChanges) setPendingDiscard({ action });
    else action();
  }

  function discardChanges(): void {
    setPendingDiscard(null);
    pendingDiscard?.action();
  }

  return (
    <SetupContext
      value={{
        navigation,
        tab,
        setTab,
        isReadOnly,
        hasUnsavedChanges,
        setHasUnsavedChanges,
        confirmDiscard,
        interruptedEdit,
      }}
    >
      <KeypadProvider>
        <Tab />
      </KeypadProvider>
      {pendingDiscard && (
        <ConfirmDialog
          isDestructive
          title={t("setup.discard.title")}
          message={t("setup.discard.message")}
          confirmLabel={t("setup.discard.confirm")}
          cancelLabel={t("setup.discard.cancel")}
          onConfirm={discardChanges}
          onDismiss={() => setPendingDiscard(null)}
        />
      )}
    </SetupContext>
  );
}
