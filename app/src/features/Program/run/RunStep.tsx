import { useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { IconButton } from "../../../common/components/IconButton";
import { Notice } from "../../../common/components/Notice";
import { Text } from "../../../common/components/Text";
import { StepDrawing } from "../../../common/drawings/machine/StepDrawing";
import { useDelayedFlag } from "../../../common/hooks/useDelayedFlag";
import { useLayout } from "../../../common/layout/LayoutProvider";
import type { PlannedPart } from "../../../common/steps/plannedPart";
import { useTextContext } from "../../../common/steps/useTextContext";
import { useServices } from "../../../context/ServicesProvider";
import { ConfirmToolsDialog } from "../components/ConfirmToolsDialog";
import { describeScaledStep } from "../depthScale";
import { useToolConfirmations } from "../hooks/useToolConfirmations";
import { useRunStyles } from "../styles/useRunStyles";
import { advanceProgress, revertProgress, type Run } from "./run";
import { RunCorrections } from "./RunCorrections";
import { RunInstructions } from "./RunInstructions";
import { RunValues } from "./RunValues";

type Props = {
  run: Run;
  planned: PlannedPart;
  stepIndex: number;
  hasUpdate: boolean;
  onChange: (run: Run) => void;
};

export function RunStep({ run, planned, stepIndex, hasUpdate, onChange }: Props): ReactNode {
  const context = useTextContext();
  const { t } = context;
  const styles = useRunStyles();
  const { isPhone } = useLayout();
  const { haptics } = useServices().device;
  const [isConfirmingTools, setIsConfirmingTools] = useState(false);
  // The operator's own correction reaches the run and the shop's records at different moments.
  const isUpdateShown = useDelayedFlag(hasUpdate);
  const {
    progress,
    input: { machine },
  } = run;
  const step = planned.steps[stepIndex];
  const isUnconfirmed = useToolConfirmations(machine).needsConfirmation(step);
  const description = describeScaledStep(step, machine, machine.ramReference, context);
  const previousProgress = revertProgress(progress);
  const advanceLabel = stepIndex === progress.stepCount - 1 ? t("run.finishPiece") : t("run.next");
  const nextLabel = isUnconfirmed ? t("program.confirmTools.action") : advanceLabel;

  function advanceRun(): void {
    haptics.playTick();
    onChange({ ...run, progress: advanceProgress(progress, hasUpdate) });
  }

  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.columns}>
        <View style={styles.drawingColumn}>
          <RunInstructions
            steps={planned.steps}
            stepIndex={stepIndex}
            isFirstPiece={progress.completedPieceCount === (run.updatedAtPieceCount ?? 0)}
            description={description}
          />
          <StepDrawing
            step={step}
            stepIndex={stepIndex}
            pose="loaded"
            maxReach={3}
            backgaugeText={description.backgauge.text}
            style={styles.drawing}
          />
        </View>
        <View style={styles.valueColumn}>
          <RunValues description={description} machine={machine} isDepthHidden={isUnconfirmed} />
          {isUpdateShown && <Notice tone="info" message={t("run.update.pending")} />}
        </View>
      </ScrollView>
      <View style={styles.footer}>
        <RunCorrections run={run} planned={planned} stepIndex={stepIndex} onChange={onChange} />
        <View style={[styles.buttons, styles.stepButtons]}>
          <IconButton
            icon="chevron-left"
            label={t("run.previous")}
            size={isPhone ? 64 : 88}
            containerColor="neutralContainer"
            isDisabled={!previousProgress}
            onPress={() => previousProgress && onChange({ ...run, progress: previousProgress })}
          />
          <TouchableRipple
            borderless
            role="button"
            aria-label={nextLabel}
            onPress={isUnconfirmed ? () => setIsConfirmingTools(true) : advanceRun}
            style={styles.nextButton}
          >
            <Text variant={isPhone ? "headlineSmall" : "headlineLarge"} color="onPrimary">
              {nextLabel}
            </Text>
          </TouchableRipple>
        </View>
      </View>
      {isConfirmingTools && (
        <ConfirmToolsDialog
          step={step}
          machine={machine}
          onDismiss={() => setIsConfirmingTools(false)}
        />
      )}
    </>
  );
}
