import type { ReactNode } from "react";

import { Button } from "../components/Button";
import { EmptyState } from "../components/EmptyState";
import { describeIssue } from "./describeIssue";
import type { PlannedPart } from "./plannedPart";
import { useTextContext } from "./useTextContext";

type Props = { planned?: PlannedPart; onOpenSequence: () => void };

/** Replaces a screen that needs steps, when the part has no sequence or a stale one. */
export function NotPlannedState({ planned, onOpenSequence }: Props): ReactNode {
  const context = useTextContext();
  const { t } = context;
  const issue = planned?.plan.issues.at(0);
  return (
    <EmptyState
      icon="format-list-numbered"
      title={t("steps.notPlanned.title")}
      message={planned && issue && describeIssue(issue, planned.input.machine, context)}
    >
      <Button label={t("steps.notPlanned.action")} onPress={onOpenSequence} />
    </EmptyState>
  );
}
