import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../common/components/Button";
import { ListRow } from "../../../common/components/ListRow";
import { useSnackbar } from "../../../common/components/SnackbarProvider";
import { useCurrentTime } from "../../../common/hooks/useCurrentTime";
import { formatRelativeTime } from "../../../common/text/formatRelativeTime";
import { joinDetails } from "../../../common/text/joinDetails";
import { useServices } from "../../../context/ServicesProvider";
import type { AccessRequest } from "../../../services/api/records";
import { useMemberMutation } from "../hooks/useMembers";
import { RejectDialog } from "./RejectDialog";

export function RequestRow({ request }: { request: AccessRequest }): ReactNode {
  const { t } = useTranslation();
  const { members } = useServices();
  const showSnackbar = useSnackbar();
  const currentTimeMs = useCurrentTime();
  const [isRejecting, setIsRejecting] = useState(false);
  const { id, name, username, shopCode, createdAt } = request;
  const approval = useMemberMutation(async () => {
    await members.approveRequest(id);
    showSnackbar(t("members.requests.approved", { name }));
  });
  const description = joinDetails(
    username,
    formatRelativeTime(Date.parse(createdAt), currentTimeMs, t),
    !shopCode && t("members.requests.withoutCode"),
  );

  return (
    <ListRow icon="account-clock-outline" title={name} description={description}>
      <Button
        isCompact
        variant="dangerText"
        label={t("members.requests.reject")}
        accessibilityLabel={t("members.requests.rejectLabel", { name })}
        onPress={() => setIsRejecting(true)}
      />
      <Button
        isCompact
        icon="check"
        label={t("members.requests.approve")}
        accessibilityLabel={t("members.requests.approveLabel", { name })}
        isPending={approval.isPending}
        onPress={() => approval.mutate()}
      />
      {isRejecting && <RejectDialog request={request} onDismiss={() => setIsRejecting(false)} />}
    </ListRow>
  );
}
