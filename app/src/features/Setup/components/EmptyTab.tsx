import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../common/components/Button";
import { EmptyState } from "../../../common/components/EmptyState";
import type { IconName } from "../../../common/components/Icon";
import { LoadingState } from "../../../common/components/LoadingState";
import { useSnackbar } from "../../../common/components/SnackbarProvider";
import { useUnits } from "../../../common/units/UnitsProvider";
import { useServices } from "../../../context/ServicesProvider";
import { useLiveRecords } from "../../../context/useRecords";
import { useShop } from "../../../context/useShop";
import { useSyncState } from "../../../context/useSync";
import type { SetupCollection } from "../../../services/api/records";
import { useSetup } from "../hooks/useSetup";
import { createStarterSet } from "../starterSet";

const ICONS: Record<SetupCollection, IconName> = {
  machines: "factory",
  tools: "tools",
  materials: "layers-outline",
};

type Props = { collection: SetupCollection };

/** Offers the starter set, which fills every collection that is still empty. */
export function EmptyTab({ collection }: Props): ReactNode {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const { records } = useShop();
  const { lengthUnit } = useUnits();
  const { isReadOnly } = useSetup();
  const showSnackbar = useSnackbar();
  const isLoaded = useSyncState("isLoaded");
  const isEmpty = {
    machines: useLiveRecords("machines").data?.length === 0,
    materials: useLiveRecords("materials").data?.length === 0,
    tools: useLiveRecords("tools").data?.length === 0,
  };

  function saveStarterSet(): Promise<void> {
    const { machines, materials, tools } = createStarterSet(generateId, lengthUnit);
    const changes = [
      ...machines.map((record) => ({ collection: "machines" as const, record })),
      ...materials.map((record) => ({ collection: "materials" as const, record })),
      ...tools.map((record) => ({ collection: "tools" as const, record })),
    ];
    return records.saveAll(changes.filter((change) => isEmpty[change.collection]));
  }
  const addition = useMutation({
    mutationFn: saveStarterSet,
    onSuccess: () => showSnackbar(t("setup.starterSet.added")),
    onError: () => showSnackbar(t("setup.starterSet.failed")),
  });

  // Before the first sync, the shop may have records that this device has not seen.
  if (!isLoaded) return <LoadingState message={t("setup.firstSync")} />;
  const state = { icon: ICONS[collection], title: t(`setup.${collection}.empty`) };
  if (isReadOnly) return <EmptyState {...state} message={t("setup.emptyReadOnly")} />;

  const isShopEmpty = Object.values(isEmpty).every(Boolean);
  return (
    <EmptyState
      {...state}
      message={isShopEmpty ? t("setup.starterSet.message") : t("setup.starterSet.partialMessage")}
    >
      <Button
        icon="package-variant"
        label={t("setup.starterSet.add")}
        isPending={addition.isPending || addition.isSuccess}
        onPress={() => addition.mutate()}
      />
    </EmptyState>
  );
}
