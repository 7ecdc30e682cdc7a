import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../common/components/Button";
import { ConfirmDialog } from "../../../common/components/ConfirmDialog";
import { Dialog } from "../../../common/components/Dialog";
import type { IconName } from "../../../common/components/Icon";
import { ListRow } from "../../../common/components/ListRow";
import { OptionsMenu, type MenuOption } from "../../../common/components/OptionsMenu";
import { Text } from "../../../common/components/Text";
import { joinDetails } from "../../../common/text/joinDetails";
import { useServices } from "../../../context/ServicesProvider";
import { useSession } from "../../../context/useSession";
import type { Member, Role } from "../../../services/api/records";
import { useMemberMutation } from "../hooks/useMembers";
import { CodeText } from "./CodeText";

const ROLES: Role[] = ["operator", "setup", "admin"];
const ROLE_ICONS: Record<Role, IconName> = {
  operator: "account-outline",
  setup: "account-wrench-outline",
  admin: "shield-account-outline",
};

export function MemberRow({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const { members } = useServices();
  const { id, name, username } = member;
  const isCurrentUser = useSession().me?.id === id;
  const [isRemoving, setIsRemoving] = useState(false);
  const [unconfirmedRole, setUnconfirmedRole] = useState<Role | null>(null);
  const roleChange = useMemberMutation((role: Role) => members.changeRole(id, role));
  const removal = useMemberMutation(() => members.removeMember(id));
  const resetCode = useMemberMutation(() => members.createResetCode(id));

  const options: MenuOption[] = [
    ...ROLES.map((role) => ({
      label: t(`common.roles.${role}`),
      icon: ROLE_ICONS[role],
      isSelected: role === member.role,
      onPress: () =>
        isCurrentUser && role !== "admin" ? setUnconfirmedRole(role) : roleChange.mutate(role),
    })),
    { label: t("members.resetCode.action"), icon: "lock-reset", onPress: () => resetCode.mutate() },
    {
      label: t("members.remove.action"),
      icon: "account-remove-outline",
      isDestructive: true,
      onPress: () => setIsRemoving(true),
    },
  ];

  return (
    <ListRow
      icon={ROLE_ICONS[member.role]}
      title={name}
      description={joinDetails(username, isCurrentUser && t("members.list.you"))}
    >
      <OptionsMenu
        options={options}
        renderAnchor={(openMenu) => (
          <Button
            isCompact
            isIconTrailing
            variant="neutral"
            icon="menu-down"
            label={t(`common.roles.${member.role}`)}
            accessibilityLabel={t("members.list.actions", { name })}
            isPending={roleChange.isPending || resetCode.isPending}
            onPress={openMenu}
          />
        )}
      />
      {unconfirmedRole && (
        <ConfirmDialog
          title={t("members.demote.title")}
          message={t("members.demote.message")}
          confirmLabel={t("members.demote.confirm")}
          isPending={roleChange.isPending}
          onConfirm={() =>
            roleChange.mutate(unconfirmedRole, { onSettled: () => setUnconfirmedRole(null) })
          }
          onDismiss={() => setUnconfirmedRole(null)}
        />
      )}
      {isRemoving && (
        <ConfirmDialog
          isDestructive
          title={t("members.remove.title", { name })}
          message={t("members.remove.message")}
          confirmLabel={t("members.remove.confirm")}
          isPending={removal.isPending}
          onConfirm={() => removal.mutate(undefined, { onSettled: () => setIsRemoving(false) })}
          onDismiss={() => setIsRemoving(false)}
        />
      )}
      {resetCode.data && (
        <Dialog
          hasUnsavedInput
          title={t("members.resetCode.title", { name })}
          actions={[{ label: t("common.done"), onPress: resetCode.reset }]}
          onDismiss={resetCode.reset}
        >
          <CodeText code={resetCode.data.resetCode} />
          <Text variant="bodyLarge" color="secondaryText">
            {t("members.resetCode.message", { username })}
          </Text>
        </Dialog>
      )}
    </ListRow>
  );
}
