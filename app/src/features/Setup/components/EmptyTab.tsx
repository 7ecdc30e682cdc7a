import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { v5 as createNameUuid } from "uuid";

import { Button } from "../../../common/components/Button";
import { COLLECTION_ICONS } from "../../../common/components/collectionIcons";
import { EmptyState } from "../../../common/components/EmptyState";
import { LoadingState } from "../../../common/components/LoadingState";
import { useSnackbar } from "../../../common/components/SnackbarProvider";
import { useUnits } from "../../../common/units/UnitsProvider";
import { useLiveRecords } from "../../../context/useRecords";
import { useSession } from "../../../context/useSession";
import { useShop } from "../../../context/useShop";
import { useSyncState } from "../../../context/useSync";
import type { SetupCollection } from "../../../services/api/records";
import { useSetup } from "../hooks/useSetup";
import { createStarterSet } from "../starterSet";

type Props = { collection: SetupCollection };

/** Offers the starter set, which fills every collection that is still empty. */
export function EmptyTab({ collection }: Props): ReactNode {
  const { t } = useTranslation();
  const shopId = useSession().me?.shop?.id;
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

  async function saveStarterSet(): Promise<void> {
    // Two devices that add the set to the same records derive the same IDs, so it exists once.
    const recordCount = (
      await Promise.all([
        records.list("machines"),
        records.list("materials"),
        records.list("tools"),
      ])
    ).flat().length;
    const { machines, materials, tools } = createStarterSet(
      (name) => createNameUuid(`${shopId}/${recordCount}/${name}`, createNameUuid.URL),
      lengthUnit,
    );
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
  const state = { icon: COLLECTION_ICONS[collection], title: t(`setup.${collection}.empty`) };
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
