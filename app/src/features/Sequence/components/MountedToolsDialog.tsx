import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Dialog } from "../../../common/components/Dialog";
import { Text } from "../../../common/components/Text";
import type { PlannedPart } from "../../../common/steps/plannedPart";
import { compareTools } from "../../../common/text/toolOrder";
import { isLive } from "../../../services/api/recordRules";
import type { Tool } from "../../../services/api/records";
import { ToolGrid, type ToolChoice } from "./ToolGrid";

type Props = { planned: PlannedPart; onPlan: (tools: Tool[]) => void; onDismiss: () => void };

export function MountedToolsDialog({
  planned: { input, steps },
  onPlan,
  onDismiss,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [mountedIds, setMountedIds] = useState(
    steps.flatMap(({ punchId, dieId }) => [punchId, dieId]),
  );
  const tools = input.tools.filter(isLive).sort(compareTools);
  const mountedTools = tools.filter(({ id }) => mountedIds.includes(id));
  const hasPunchAndDie = new Set(mountedTools.map(({ kind }) => kind)).size === 2;

  const choices = tools.map((tool): ToolChoice => {
    const isSelected = mountedIds.includes(tool.id);
    return {
      tool,
      isSelected,
      status: isSelected
        ? { label: t("sequence.mounted.isMounted"), icon: "check-circle", color: "primary" }
        : undefined,
      onPress: () =>
        setMountedIds(
          isSelected ? mountedIds.filter((id) => id !== tool.id) : [...mountedIds, tool.id],
        ),
    };
  });

  function planWithMountedTools(): void {
    onPlan(mountedTools);
    onDismiss();
  }

  return (
    <Dialog
      title={t("sequence.mounted.title")}
      maxWidth={800}
      onDismiss={onDismiss}
      actions={[
        { label: t("common.cancel"), variant: "neutralText", onPress: onDismiss },
        {
          label: t("sequence.mounted.plan"),
          isDisabled: !hasPunchAndDie,
          onPress: planWithMountedTools,
        },
      ]}
    >
      <Text color="secondaryText">{t("sequence.mounted.description")}</Text>
      <ToolGrid role="checkbox" choices={choices} />
    </Dialog>
  );
}
