import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../../common/components/ConfirmDialog";
import { useShop, useShopQuery } from "../../../context/useShop";
import type { SetupCollection } from "../../../services/api/records";
import { useSetup } from "../hooks/useSetup";

type Props = {
  collection: SetupCollection;
  record: { id: string; name: string };
  onClose: () => void;
};

export function DeleteRecordDialog({
  collection,
  record: { id, name },
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { records } = useShop();
  const { setHasUnsavedChanges } = useSetup();
  const partCount = useShopQuery(["partsUsing", id], ["parts", "sequences"], (shop) =>
    shop.records.countPartsUsing(collection, id),
  );
  const deletion = useMutation({
    mutationFn: () => records.delete(collection, id),
    onSuccess: () => {
      setHasUnsavedChanges(false);
      onClose();
    },
  });
  if (partCount.isPending) return null;

  function getMessage(): string {
    if (deletion.isError) return t("setup.delete.failed");
    if (partCount.data === undefined) return t("setup.delete.unknownUse");
    return partCount.data === 0
      ? t("setup.delete.unused")
      : t("setup.delete.inUse", { count: partCount.data });
  }

  return (
    <ConfirmDialog
      isDestructive
      isPending={deletion.isPending}
      title={t("setup.delete.title", { name })}
      message={getMessage()}
      confirmLabel={t("common.delete")}
      onConfirm={() => deletion.mutate()}
      onDismiss={onClose}
    />
  );
}
