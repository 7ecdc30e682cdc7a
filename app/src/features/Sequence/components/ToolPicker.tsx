import {
  listToolOptions,
  updateStep,
  type StepChanges,
  type StepParameters,
} from "@bendline/bending";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Dialog } from "../../../common/components/Dialog";
import { SwitchRow } from "../../../common/components/SwitchRow";
import { getTool, type PlannedPart } from "../../../common/steps/plannedPart";
import { compareTools } from "../../../common/text/toolOrder";
import type { Tool } from "../../../services/api/records";
import { ToolGrid, type ToolChoice } from "./ToolGrid";

type Props = {
  planned: PlannedPart;
  stepIndex: number;
  kind: Tool["kind"];
  onChange: (steps: StepParameters[]) => void;
  onDismiss: () => void;
};

export function ToolPicker({
  planned: { input, steps },
  stepIndex,
  kind,
  onChange,
  onDismiss,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [isForAllSteps, setIsForAllSteps] = useState(false);
  const options = useMemo(() => {
    const sortedInput = { ...input, tools: [...input.tools].sort(compareTools) };
    const { punches, dies } = listToolOptions(sortedInput, steps, stepIndex);
    return (kind === "punch" ? punches : dies).sort(
      (first, second) => Number(second.isClear) - Number(first.isClear),
    );
  }, [input, steps, stepIndex, kind]);

  function mountTool(changes: StepChanges): void {
    onChange(
      steps.map((step, index) =>
        isForAllSteps || index === stepIndex ? updateStep(step, changes) : step,
      ),
    );
    onDismiss();
  }

  const choices = options.map(({ tool, isClear, changes }): ToolChoice => ({
    tool: getTool(input.tools, tool.id),
    isSelected: tool.id === steps[stepIndex][kind].id,
    isReversed: changes.punchReversed,
    status: isClear
      ? { label: t("sequence.picker.clears"), icon: "check-circle", color: "success" }
      : { label: t("sequence.picker.fails"), icon: "close", color: "secondaryText" },
    onPress: () => mountTool(changes),
  }));

  return (
    <Dialog
      title={t(`sequence.picker.titles.${kind}`, { number: stepIndex + 1 })}
      maxWidth={800}
      onDismiss={onDismiss}
      actions={[{ label: t("common.cancel"), variant: "neutralText", onPress: onDismiss }]}
    >
      <SwitchRow
        label={t("sequence.picker.applyToAll")}
        value={isForAllSteps}
        onChange={setIsForAllSteps}
      />
      <ToolGrid role="radio" choices={choices} />
    </Dialog>
  );
}
