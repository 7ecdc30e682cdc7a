import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Dialog } from "../../../common/components/Dialog";
import { Notice } from "../../../common/components/Notice";
import { Text } from "../../../common/components/Text";
import { useServices } from "../../../context/ServicesProvider";
import { useErrorSnackbar } from "../../../context/useErrorText";
import { useQueue, useSyncState } from "../../../context/useSync";

export function SignOutDialog({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const isOnline = useSyncState("isOnline");
  const count = useQueue().data?.length ?? 0;
  const signOut = useMutation({ mutationFn: () => session.signOut(), onError: useErrorSnackbar() });

  return (
    <Dialog
      title={t("settings.signOut.title")}
      onDismiss={onDismiss}
      actions={[
        { label: t("common.cancel"), variant: "neutralText", onPress: onDismiss },
        {
          label: t("common.signOut"),
          variant: "danger",
          isPending: signOut.isPending,
          onPress: () => signOut.mutate(),
        },
      ]}
    >
      <Text variant="bodyLarge" color="secondaryText">
        {t("settings.signOut.message")}
      </Text>
      {!isOnline && (
        <Notice tone="warning" icon="cloud-off-outline" message={t("settings.signOut.offline")} />
      )}
      {count > 0 && <Notice tone="warning" message={t("settings.signOut.unsent", { count })} />}
    </Dialog>
  );
}
