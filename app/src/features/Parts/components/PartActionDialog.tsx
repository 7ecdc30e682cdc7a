import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../../common/components/ConfirmDialog";
import { NameDialog } from "../../../common/components/NameDialog";
import { useErrorSnackbar } from "../../../context/useErrorText";
import { useShop } from "../../../context/useShop";
import type { PartListItem } from "../../../services/shop/partList";

export type PendingAction = { action: "rename" | "discardDraft" | "delete"; item: PartListItem };

export function PartActionDialog({
  action,
  item,
  onDismiss,
}: PendingAction & { onDismiss: () => void }): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const showError = useErrorSnackbar();
  const { id, name } = item;

  function dismissAfter(write: Promise<void>): void {
    write.then(onDismiss, showError);
  }

  switch (action) {
    case "rename":
      return (
        <NameDialog
          title={t("part.renameTitle")}
          initialName={name}
          onSave={(newName) => dismissAfter(shop.parts.rename(id, newName))}
          onDismiss={onDismiss}
        />
      );
    case "discardDraft":
      return (
        <ConfirmDialog
          isDestructive
          title={t("parts.discardDraft.title", { name })}
          message={t("parts.discardDraft.message")}
          confirmLabel={t("parts.discardDraft.action")}
          onConfirm={() => dismissAfter(shop.parts.discardDraft(id))}
          onDismiss={onDismiss}
        />
      );
    case "delete":
      return (
        <ConfirmDialog
          isDestructive
          title={t("parts.delete.title", { name })}
          message={item.part ? t("parts.delete.message") : t("parts.delete.draftMessage")}
          confirmLabel={t("common.delete")}
          onConfirm={() => dismissAfter(shop.records.delete("parts", id))}
          onDismiss={onDismiss}
        />
      );
  }
}
