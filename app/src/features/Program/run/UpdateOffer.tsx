import type { ReactNode } from "react";

import { Button } from "../../../common/components/Button";
import { ListRow } from "../../../common/components/ListRow";
import { Notice } from "../../../common/components/Notice";
import { ScrollColumn } from "../../../common/components/ScrollColumn";
import { Section } from "../../../common/components/Section";
import type { TextContext } from "../../../common/steps/describeIssue";
import { describeStep } from "../../../common/steps/describeStep";
import type { PlannedPart, PlannedStep } from "../../../common/steps/plannedPart";
import { useTextContext } from "../../../common/steps/useTextContext";
import { joinDetails } from "../../../common/text/joinDetails";
import { createSnapshot, describeFirstError, type Run } from "./run";
import type { ProgramUpdate } from "./useProgramUpdate";

type Props = {
  run: Run;
  planned: PlannedPart;
  update: ProgramUpdate;
  onChange: (run: Run) => void;
};

function listStepTexts(
  { input: { machine }, steps }: PlannedPart,
  index: number,
  context: TextContext,
): string[] {
  const { t } = context;
  const step = steps.at(index);
  if (!step) return [];
  const { angle, backgauge, depth, punch, die } = describeStep(step, machine, context);
  return [
    t("steps.bend", { number: step.bendIndex + 1 }),
    angle,
    t("steps.backgaugeValue", { value: backgauge.text }),
    t("run.update.depth", { value: depth.text }),
    punch,
    die,
    machine.name,
  ];
}

export function UpdateOffer({ run, planned, update, onChange }: Props): ReactNode {
  const context = useTextContext();
  const { t } = context;
  const { isValid } = update.planned.plan;

  function renderStepChanges(_step: PlannedStep, index: number): ReactNode {
    const previousTexts = listStepTexts(planned, index, context);
    const changes = listStepTexts(update.planned, index, context).flatMap((current, textIndex) => {
      const previous = previousTexts[textIndex] ?? t("common.noValue");
      return current === previous ? [] : t("run.update.change", { previous, current });
    });
    return (
      changes.length > 0 && (
        <ListRow
          key={index}
          icon="swap-horizontal"
          title={t("steps.step", { number: index + 1 })}
          description={joinDetails(...changes)}
        />
      )
    );
  }

  function acceptUpdate(): void {
    const progress = { ...run.progress, stepIndex: 0, stepCount: update.planned.steps.length };
    onChange({
      ...createSnapshot(update.sequenceId, update.planned),
      progress,
      updatedAtPieceCount: progress.completedPieceCount,
    });
  }

  function declineUpdate(): void {
    onChange({
      ...run,
      declinedSignature: update.signature,
      progress: { ...run.progress, stepIndex: 0 },
    });
  }

  return (
    <ScrollColumn>
      <Section
        title={t("run.update.title")}
        description={isValid ? t("run.update.message") : undefined}
      >
        {!isValid && (
          <Notice
            tone="error"
            title={t("run.update.invalid")}
            message={describeFirstError(update.planned, context)}
          />
        )}
        {isValid && update.planned.steps.map(renderStepChanges)}
        {isValid && <Button label={t("run.update.accept")} onPress={acceptUpdate} />}
        <Button variant="neutral" label={t("run.update.decline")} onPress={declineUpdate} />
      </Section>
    </ScrollColumn>
  );
}
