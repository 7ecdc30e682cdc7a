import { useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { IconButton } from "../../../common/components/IconButton";
import { Text } from "../../../common/components/Text";
import { StepDrawing } from "../../../common/drawings/machine/StepDrawing";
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
import { UpdateNotice } from "./UpdateNotice";
import type { ProgramUpdate } from "./useProgramUpdate";

type Props = {
  run: Run;
  planned: PlannedPart;
  stepIndex: number;
  update?: ProgramUpdate;
  onReview: () => void;
  onChange: (run: Run) => void;
};

export function RunStep({ run, planned, stepIndex, update, onReview, onChange }: Props): ReactNode {
  const context = useTextContext();
  const { t } = context;
  const styles = useRunStyles();
  const { isPhone } = useLayout();
  const { haptics } = useServices().device;
  const [isConfirmingTools, setIsConfirmingTools] = useState(false);
  const {
    progress,
    input: { machine },
  } = run;
  const step = planned.steps[stepIndex];
  const isUnconfirmed = useToolConfirmations(machine).needsConfirmation(step);
  const description = describeScaledStep(step, machine, machine.ramReference, context);
  const previousProgress = revertProgress(progress);

  function advanceRun(): void {
    haptics.playTick();
    onChange({ ...run, progress: advanceProgress(progress, update !== undefined) });
  }

  function getMainAction(): { label: string; onPress: () => void } {
    if (update?.isDepthUnsafe) return { label: t("run.update.review"), onPress: onReview };
    if (isUnconfirmed)
      return { label: t("program.confirmTools.action"), onPress: () => setIsConfirmingTools(true) };
    return {
      label: stepIndex === progress.stepCount - 1 ? t("run.finishPiece") : t("run.next"),
      onPress: advanceRun,
    };
  }

  const mainAction = getMainAction();

  return (
    <>
      <ScrollView
        key={stepIndex}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.columns}
      >
        <View style={styles.drawingColumn}>
          <UpdateNotice update={update} isBetweenPieces={stepIndex === 0} onReview={onReview} />
          <RunInstructions
            steps={planned.steps}
            stepIndex={stepIndex}
            run={run}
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
          <RunValues
            description={description}
            machine={machine}
            isDepthHidden={isUnconfirmed || update?.isDepthUnsafe === true}
          />
        </View>
      </ScrollView>
      <View style={styles.footer}>
        {!update?.isDepthUnsafe && (
          <RunCorrections run={run} planned={planned} stepIndex={stepIndex} onChange={onChange} />
        )}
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
            aria-label={mainAction.label}
            onPress={mainAction.onPress}
            style={styles.nextButton}
          >
            <Text variant={isPhone ? "headlineSmall" : "headlineLarge"} color="onPrimary">
              {mainAction.label}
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
