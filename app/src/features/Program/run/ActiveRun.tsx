import { useKeepAwake } from "expo-keep-awake";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../common/components/Button";
import { ConfirmDialog } from "../../../common/components/ConfirmDialog";
import { EmptyState } from "../../../common/components/EmptyState";
import { IconButton } from "../../../common/components/IconButton";
import { Screen } from "../../../common/components/Screen";
import { ScreenHeader } from "../../../common/components/ScreenHeader";
import { Text } from "../../../common/components/Text";
import { createPlannedPart } from "../../../common/steps/plannedPart";
import { formatRunPiece, formatRunStep } from "../../../context/useUnfinishedRun";
import { useRunStyles } from "../styles/useRunStyles";
import { isRunComplete, type Run } from "./run";
import { RunStep } from "./RunStep";
import { UpdateOffer } from "./UpdateOffer";
import { useProgramUpdate } from "./useProgramUpdate";

type Props = { run: Run; onChange: (run: Run) => void; onPause: () => void; onEnd: () => void };

export function ActiveRun({ run, onChange, onPause, onEnd }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useRunStyles();
  const [isEnding, setIsEnding] = useState(false);
  const { input, steps, progress } = run;
  const planned = useMemo(() => createPlannedPart(input, steps), [input, steps]);
  const update = useProgramUpdate(run, planned);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const [isReviewing, setIsReviewing] = useState(progress.stepIndex === 0);
  // A change that arrives later never replaces a step by itself.
  if (isReviewing && !update) setIsReviewing(false);

  function renderContent(): ReactNode {
    const isPaused = progress.stepIndex === null && !isRunComplete(progress);
    if (update && (isReviewing || isPaused))
      return <UpdateOffer run={run} planned={planned} update={update} onDecided={onChange} />;
    if (progress.stepIndex !== null)
      return (
        <RunStep
          run={run}
          planned={planned}
          stepIndex={progress.stepIndex}
          update={update}
          onReview={() => setIsReviewing(true)}
          onChange={onChange}
        />
      );

    const pieceCount = isRunComplete(progress)
      ? progress.completedPieceCount + 1
      : progress.pieceCount;
    return (
      <EmptyState tone="success" icon="check-bold" title={formatRunPiece(progress, t)}>
        <Button
          variant="neutral"
          label={t("run.extraPiece")}
          onPress={() =>
            onChange({
              ...run,
              progress: { ...progress, pieceCount, stepIndex: update ? null : 0 },
            })
          }
        />
        <Button label={t("common.done")} onPress={onEnd} />
      </EmptyState>
    );
  }

  const header = (
    <ScreenHeader title={formatRunStep(progress, t)} subtitle={input.part.name} onBack={onPause}>
      <Text variant="titleMedium" color="primary">
        {formatRunPiece(progress, t)}
      </Text>
      <IconButton
        icon="stop-circle-outline"
        label={t("run.end")}
        onPress={() => setIsEnding(true)}
      />
    </ScreenHeader>
  );

  return (
    <Screen header={header} style={styles.screen}>
      {renderContent()}
      {isEnding && (
        <ConfirmDialog
          title={t("run.endTitle")}
          message={t("run.endMessage")}
          confirmLabel={t("run.end")}
          onConfirm={onEnd}
          onDismiss={() => setIsEnding(false)}
        />
      )}
    </Screen>
  );
}
