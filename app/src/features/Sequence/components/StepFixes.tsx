import { suggestFixes, type StepFix, type StepParameters } from "@bendline/bending";
import type { TFunction } from "i18next";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../../common/components/Button";
import { getTool, hasStepError, type PlannedPart } from "../../../common/steps/plannedPart";
import { formatQuantity } from "../../../common/units/formatQuantity";
import { useUnits } from "../../../common/units/UnitsProvider";
import type { Tool } from "../../../services/api/records";
import type { SequenceEditor } from "../hooks/useSequenceEditor";
import { useStepRowStyles } from "../styles/useStepRowStyles";

const MAX_FIX_COUNT = 2;

type Props = {
  planned: PlannedPart;
  stepIndex: number;
  editor: SequenceEditor;
  onOpenSize: () => void;
};

function describeFix(fix: StepFix, tools: Tool[], t: TFunction): string {
  function describePunch({
    punchId,
    punchReversed,
  }: Pick<StepParameters, "punchId" | "punchReversed">): string {
    const { name } = getTool(tools, punchId);
    return punchReversed ? t("steps.reversedPunch", { name }) : name;
  }

  switch (fix.kind) {
    case "punch":
      return t("sequence.fixes.useTool", { name: describePunch(fix) });
    case "die":
      return t("sequence.fixes.useTool", { name: getTool(tools, fix.dieId).name });
    case "tools":
      return t("sequence.fixes.useTools", {
        punch: describePunch(fix),
        die: getTool(tools, fix.dieId).name,
      });
    case "move":
      return t("sequence.fixes.move", { number: fix.toIndex + 1 });
    default:
      return t(`sequence.fixes.${fix.kind}`);
  }
}

/** Buttons for the changes that the engine has checked to clear a step. */
export function StepFixes({ planned, stepIndex, editor, onOpenSize }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStepRowStyles();
  const { length } = useUnits();

  const { input, steps } = planned;
  const fixes = useMemo(
    () => suggestFixes(input, steps, stepIndex).slice(0, MAX_FIX_COUNT),
    [input, steps, stepIndex],
  );
  const radiusIssue = steps[stepIndex].issues.find((issue) => issue.code === "punchRadiusTooLarge");
  const hasError = hasStepError(steps[stepIndex]);
  if (!hasError && !radiusIssue) return null;

  return (
    <View style={styles.fixes}>
      {radiusIssue && (
        <Button
          isCompact
          variant="warning"
          label={t("sequence.fixes.useRadius", {
            radius: formatQuantity(radiusIssue.punchRadiusMm, length),
          })}
          onPress={() => editor.setInsideRadius(radiusIssue.punchRadiusMm)}
        />
      )}
      {fixes.map((fix) => (
        <Button
          key={fix.kind}
          isCompact
          variant="danger"
          label={describeFix(fix, input.tools, t)}
          onPress={() => editor.setSteps(fix.steps)}
        />
      ))}
      {hasError && fixes.length === 0 && (
        <Button
          isCompact
          variant="dangerText"
          label={t("sequence.fixes.editSizes")}
          onPress={onOpenSize}
        />
      )}
    </View>
  );
}
