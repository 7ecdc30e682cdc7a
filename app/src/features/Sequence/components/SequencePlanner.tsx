import {
  carryOverCorrections,
  findBlockingStep,
  toStepParameters,
  type Plan,
  type StepParameters,
} from "@bendline/bending";
import isEqual from "fast-deep-equal";
import { useState, type ReactNode } from "react";

import { Button } from "../../../common/components/Button";
import { EmptyState } from "../../../common/components/EmptyState";
import { Notice } from "../../../common/components/Notice";
import { Screen } from "../../../common/components/Screen";
import { useSnackbar } from "../../../common/components/SnackbarProvider";
import { describeIssue } from "../../../common/steps/describeIssue";
import type { PlannedPart, ShopPlanInput } from "../../../common/steps/plannedPart";
import { useTextContext } from "../../../common/steps/useTextContext";
import { formatQuantity } from "../../../common/units/formatQuantity";
import { useUnits } from "../../../common/units/UnitsProvider";
import { useOpenPart, useSizedPart } from "../../../context/part/OpenPartProvider";
import { useAutoSequence } from "../hooks/useAutoSequence";
import { useSequenceEditor } from "../hooks/useSequenceEditor";
import { PlanningProgress } from "./PlanningProgress";
import { SequenceEditorView } from "./SequenceEditorView";

type Props = {
  input: ShopPlanInput;
  planned?: PlannedPart;
  onOpenStep: (step: "Size" | "Adjust") => void;
};

function haveSameParameters(
  first: readonly StepParameters[],
  second: readonly StepParameters[],
): boolean {
  return isEqual(first.map(toStepParameters), second.map(toStepParameters));
}

/** Plans a part that has no sequence yet, and shows the editor once it has steps. */
export function SequencePlanner({ input, planned, onOpenStep }: Props): ReactNode {
  const context = useTextContext();
  const { t } = context;
  const showSnackbar = useSnackbar();
  const editor = useSequenceEditor(input);
  const { length } = useUnits();
  const { sequenceEdits, updateSequenceEdits } = useOpenPart();
  const flatLength = formatQuantity(useSizedPart().analysis.flatLengthMm, length);
  const [initialFlatLength] = useState(flatLength);

  function applyPlan(plan: Plan): void {
    const currentSteps = planned?.steps ?? [];
    const steps = carryOverCorrections(currentSteps, plan.steps);
    updateSequenceEdits({ automaticSteps: steps });
    if (!haveSameParameters(steps, currentSteps)) editor.setSteps(steps);
    else if (plan.isValid) showSnackbar(t("sequence.alreadyBest"));
  }

  const autoSequence = useAutoSequence(planned ? null : input, applyPlan);
  const planIssue = planned?.plan.issues.at(0);
  const planMessage = planIssue && describeIssue(planIssue, input.machine, context);

  if (!planned || planned.steps.length === 0) {
    return (
      <Screen>
        <PlanningProgress {...autoSequence} />
        {autoSequence.progress === null && (
          <EmptyState
            icon="auto-fix"
            title={planned ? t("sequence.planAgain") : t("steps.notPlanned.title")}
            message={planMessage}
          >
            <Button
              icon="auto-fix"
              label={t("sequence.auto")}
              onPress={() => autoSequence.startSearch(input)}
            />
          </EmptyState>
        )}
      </Screen>
    );
  }

  const blockingStep =
    haveSameParameters(planned.steps, sequenceEdits.automaticSteps) &&
    findBlockingStep(planned.plan);
  return (
    <SequenceEditorView
      planned={planned}
      editor={editor}
      autoSequence={autoSequence}
      onOpenSize={() => onOpenStep("Size")}
    >
      {blockingStep && (
        <Notice
          tone="error"
          title={t("sequence.noSequence")}
          message={t("sequence.blockedBy", {
            number: blockingStep.bendIndex + 1,
            cause: describeIssue(blockingStep.issue, input.machine, context),
          })}
        />
      )}
      {planIssue && (
        <Notice
          tone="error"
          message={planMessage}
          action={{ label: t("sequence.openAdjust"), onPress: () => onOpenStep("Adjust") }}
        />
      )}
      {flatLength !== initialFlatLength && (
        <Notice
          tone="info"
          message={t("sequence.flatLengthChanged", { flatLength, initialFlatLength })}
        />
      )}
    </SequenceEditorView>
  );
}
