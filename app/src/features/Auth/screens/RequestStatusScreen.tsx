import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../../common/components/Button";
import { Notice } from "../../../common/components/Notice";
import type { RootScreenProps } from "../../../common/routes";
import { useServices } from "../../../context/ServicesProvider";
import { useErrorSnackbar, useErrorText } from "../../../context/useErrorText";
import { useSession } from "../../../context/useSession";
import type { Me } from "../../../services/api/records";
import { AuthLayout } from "../components/AuthLayout";
import { useAuthStyles } from "../styles/useAuthStyles";

function StatusNotice({ me }: { me: Me }): ReactNode {
  const { t } = useTranslation();
  const { status, accessRequest, rejectionReason } = me;
  if (status === "rejected")
    return <Notice tone="error" title={t("auth.status.reason")} message={rejectionReason} />;
  if (status === "removed") return <Notice tone="warning" message={t("auth.status.removed")} />;
  return (
    accessRequest && (
      <Notice
        tone="primary"
        icon="clock-outline"
        message={t(`auth.status.approvers.${accessRequest.approver}`, {
          shopName: accessRequest.shopName,
        })}
      />
    )
  );
}

export function RequestStatusScreen({ navigation }: RootScreenProps<"RequestStatus">): ReactNode {
  const { t } = useTranslation();
  const styles = useAuthStyles();
  const { session } = useServices();
  const { me } = useSession();
  const describeError = useErrorText();
  const showError = useErrorSnackbar();
  const refresh = useMutation({ mutationFn: () => session.refreshAccount() });
  // The screen renders once more before the navigator replaces it.
  if (!me || me.status === "none" || me.status === "approved") return null;

  const isPending = me.status === "pending";
  return (
    <AuthLayout
      title={t(`auth.status.titles.${me.status}`)}
      description={t("auth.status.signedInAs", { username: me.username })}
    >
      <StatusNotice me={me} />
      {refresh.isError && <Notice tone="error" message={describeError(refresh.error)} />}
      {refresh.isSuccess && isPending && (
        <Notice tone="neutral" message={t("auth.status.stillPending")} />
      )}
      <View style={styles.actions}>
        <Button
          icon="refresh"
          label={t("auth.status.refresh")}
          isPending={refresh.isPending}
          onPress={() => refresh.mutate()}
        />
        <Button
          isCompact
          variant="text"
          label={isPending ? t("auth.status.edit") : t("auth.status.resend")}
          onPress={() => navigation.navigate("RequestAccount")}
        />
        <Button
          isCompact
          variant="text"
          label={t("common.signOut")}
          onPress={() => void session.signOut().catch(showError)}
        />
      </View>
    </AuthLayout>
  );
}
