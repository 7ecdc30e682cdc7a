import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Dialog } from "./Dialog";
import { Text } from "./Text";

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isPending?: boolean;
  onConfirm: () => void;
  onDismiss: () => void;
};

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isPending,
  onConfirm,
  onDismiss,
}: Props): ReactNode {
  const { t } = useTranslation();
  const variant = isDestructive ? "danger" : "primary";
  return (
    <Dialog
      title={title}
      onDismiss={onDismiss}
      actions={[
        { label: cancelLabel ?? t("common.cancel"), variant: "neutralText", onPress: onDismiss },
        { label: confirmLabel, variant, isPending, onPress: onConfirm },
      ]}
    >
      <Text variant="bodyLarge" color="secondaryText">
        {message}
      </Text>
    </Dialog>
  );
}
