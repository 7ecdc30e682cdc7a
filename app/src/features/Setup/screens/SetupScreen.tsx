import { useState, type ComponentType, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../../common/components/ConfirmDialog";
import { KeypadProvider } from "../../../common/fields/KeypadProvider";
import type { RootScreenProps, SetupTab } from "../../../common/routes";
import { useSession } from "../../../context/useSession";
import { SetupContext } from "../hooks/useSetup";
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
  const [tab, setTab] = useState(route.params?.tab ?? "machines");
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const [pendingDiscard, setPendingDiscard] = useState<{ action: () => void } | null>(null);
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
