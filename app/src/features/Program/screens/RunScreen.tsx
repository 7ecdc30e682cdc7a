import { useState, type ReactNode } from "react";

import { Button } from "../../../common/components/Button";
import { EmptyState } from "../../../common/components/EmptyState";
import { LoadingState } from "../../../common/components/LoadingState";
import { Notice } from "../../../common/components/Notice";
import { Screen } from "../../../common/components/Screen";
import { ScreenHeader } from "../../../common/components/ScreenHeader";
import type { PartScreenProps } from "../../../common/routes";
import { useTextContext } from "../../../common/steps/useTextContext";
import { useOpenPart } from "../../../context/part/OpenPartProvider";
import { usePlannedPart } from "../../../context/part/usePlannedPart";
import { formatRunProgress } from "../../../context/useUnfinishedRun";
import { ActiveRun } from "../run/ActiveRun";
import { describeFirstError, type Run } from "../run/run";
import { RunStart } from "../run/RunStart";
import { useStoredRun } from "../run/useStoredRun";

export function RunScreen({ navigation, route }: PartScreenProps<"Run">): ReactNode {
  const context = useTextContext();
  const { t } = context;
  const { partId, content, activeSequence } = useOpenPart();
  const { planned } = usePlannedPart();
  const { isPending, run, saveRun, deleteRun } = useStoredRun(partId);
  const [isStarted, setIsStarted] = useState(route.params?.shouldResume ?? false);

  function startRun(newRun: Run): void {
    saveRun(newRun);
    setIsStarted(true);
  }

  function endRun(): void {
    deleteRun();
    navigation.goBack();
  }

  function renderContent(): ReactNode {
    if (isPending) return <LoadingState />;
    const hasOtherBlank = run?.input.part.blankLengthMm !== planned?.input.part.blankLengthMm;
    const resumeNotice = run && (
      <Notice
        tone={hasOtherBlank ? "warning" : "primary"}
        icon="play-circle-outline"
        title={t(`run.start.${hasOtherBlank ? "otherBlank" : "unfinished"}`)}
        message={formatRunProgress(run.progress, context)}
        action={{ label: t("run.resume"), onPress: () => startRun(run) }}
      />
    );
    if (activeSequence && planned?.plan.isValid)
      return (
        <RunStart planned={planned} onStart={startRun}>
          {resumeNotice}
        </RunStart>
      );
    return (
      <>
        {resumeNotice}
        <EmptyState
          tone="error"
          icon="alert-octagon"
          title={t("run.refused")}
          message={planned ? describeFirstError(planned, context) : t("steps.notPlanned.title")}
        >
          <Button
            label={t("steps.notPlanned.action")}
            onPress={() => navigation.popTo("Sequence")}
          />
        </EmptyState>
      </>
    );
  }

  if (isStarted && run)
    return (
      <ActiveRun run={run} onChange={saveRun} onPause={() => navigation.goBack()} onEnd={endRun} />
    );
  return (
    <Screen
      header={
        <ScreenHeader
          title={t("part.steps.Run")}
          subtitle={content.name}
          onBack={() => navigation.goBack()}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}
