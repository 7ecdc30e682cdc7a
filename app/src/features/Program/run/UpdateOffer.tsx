import isEqual from "fast-deep-equal";
import { useState, type ReactNode } from "react";

import { Button } from "../../../common/components/Button";
import { ListRow } from "../../../common/components/ListRow";
import { Notice } from "../../../common/components/Notice";
import { ScrollColumn } from "../../../common/components/ScrollColumn";
import { Section } from "../../../common/components/Section";
import type { TextContext } from "../../../common/steps/describeIssue";
import type { PlannedPart, PlannedStep } from "../../../common/steps/plannedPart";
import { useTextContext } from "../../../common/steps/useTextContext";
import { joinDetails } from "../../../common/text/joinDetails";
import { formatQuantity } from "../../../common/units/formatQuantity";
import { useUnits } from "../../../common/units/UnitsProvider";
import { describeScaledStep } from "../depthScale";
import { createRun, describeFirstError, type Run } from "./run";
import { RunStart } from "./RunStart";
import type { ProgramUpdate } from "./useProgramUpdate";

type Props = {
  run: Run;
  planned: PlannedPart;
  update: ProgramUpdate;
  onDecided: (run: Run) => void;
};

function listStepTexts(
  { input: { machine }, steps }: PlannedPart,
  index: number,
  context: TextContext,
): (string | undefined)[] {
  const { t } = context;
  const step = steps.at(index);
  if (!step) return [];
  const description = describeScaledStep(step, machine, machine.ramReference, context);
  return [
    t("steps.bend", { number: step.bendIndex + 1 }),
    description.angle,
    t("steps.backgaugeValue", { value: description.backgauge.text }),
    t("steps.depthValue", { value: description.depth.text }),
    t("steps.gaugeHeightValue", { value: description.gaugeHeight.text }),
    description.retract,
    description.punch,
    description.die,
    description.handling?.label,
    t(`steps.gaugeSides.${step.gaugeSide}`),
  ];
}

function haveSameFirstSteps(first: PlannedPart, second: PlannedPart, stepCount: number): boolean {
  const [firstValues, secondValues] = [first, second].map(({ steps }) =>
    steps
      .slice(0, stepCount)
      .map((step) => [
        step.bendIndex,
        step.gaugeSide,
        step.flip,
        step.bendAngleDeg,
        step.backgaugeMm,
      ]),
  );
  return first.steps.length === second.steps.length && isEqual(firstValues, secondValues);
}

export function UpdateOffer({ run, planned, update, onDecided }: Props): ReactNode {
  const context = useTextContext();
  const { t } = context;
  const { length } = useUnits();
  const [isConfirmingBlank, setIsConfirmingBlank] = useState(false);
  const { isValid } = update.planned.plan;
  const [previousFlatLength, flatLength] = [planned, update.planned].map(({ plan }) =>
    formatQuantity(plan.flatLengthMm, length),
  );
  const hasNewFlatLength = flatLength !== previousFlatLength;
  const progress = { ...run.progress, stepIndex: run.progress.stepIndex ?? 0 };
  const canFinishPiece =
    !hasNewFlatLength && haveSameFirstSteps(planned, update.planned, progress.stepIndex);
  // Errors that come from the run's blank go away when a new one is entered.
  const canAccept = isValid || (hasNewFlatLength && update.planned.steps.length > 0);
  const updatedProgress = { ...progress, stepIndex: canFinishPiece ? progress.stepIndex : 0 };

  function renderStepChanges(_step: PlannedStep, index: number): ReactNode {
    const previousTexts = listStepTexts(planned, index, context);
    const changes = listStepTexts(update.planned, index, context).flatMap((text, textIndex) =>
      text === previousTexts[textIndex]
        ? []
        : t("run.update.change", {
            previous: previousTexts[textIndex] ?? t("common.noValue"),
            current: text ?? t("common.noValue"),
          }),
    );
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
    if (!hasNewFlatLength) onDecided(createRun(update.planned, updatedProgress));
    else setIsConfirmingBlank(true);
  }

  if (isConfirmingBlank && canAccept)
    return (
      <RunStart
        planned={update.planned}

        initialProgress={updatedProgress}
        onStart={onDecided}
      />
    );
  return (
    <ScrollColumn>
      <Section title={t("run.update.title")}>
        {update.isDepthUnsafe && <Notice tone="error" message={t("run.update.unsafe")} />}
        {!isValid && (
          <Notice
            tone="error"
            title={t("run.update.invalid")}
            message={describeFirstError(update.planned, context)}
          />
        )}
        {hasNewFlatLength && (
          <Notice
            tone="warning"
            title={t("size.summary.flatLength")}
            message={t("run.update.change", { previous: previousFlatLength, current: flatLength })}
          />
        )}
        {isValid && update.planned.steps.map(renderStepChanges)}
        {progress.stepIndex > 0 && !canFinishPiece && (
          <Notice tone="warning" message={t("run.update.restart")} />
        )}
        {canAccept && <Button label={t("run.update.accept")} onPress={acceptUpdate} />}
        {!update.isDepthUnsafe && (
          <Button
            variant="neutral"
            label={t("run.update.decline")}
            onPress={() => onDecided({ ...run, progress, declinedSignature: update.signature })}
          />
        )}
      </Section>
    </ScrollColumn>
  );
}
