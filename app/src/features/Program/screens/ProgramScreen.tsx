import { setBackgaugeCorrection, summarizePlan } from "@bendline/bending";
import { useState, type ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { Button } from "../../../common/components/Button";
import { Notice, type NoticeProps } from "../../../common/components/Notice";
import { Screen } from "../../../common/components/Screen";
import { useLayout } from "../../../common/layout/LayoutProvider";
import type { PartScreenProps, PartStep } from "../../../common/routes";
import { NotPlannedState } from "../../../common/steps/NotPlannedState";
import type { PlannedPart } from "../../../common/steps/plannedPart";
import { useTextContext } from "../../../common/steps/useTextContext";
import { useOpenPart } from "../../../context/part/OpenPartProvider";
import { toStoredSteps, type PartSequence } from "../../../context/part/sequenceRecords";
import { usePlannedPart } from "../../../context/part/usePlannedPart";
import { getPreviousTexts, haveValuesChanged } from "../changedValues";
import { ConfirmToolsDialog } from "../components/ConfirmToolsDialog";
import { LengthDialog } from "../components/LengthDialog";
import { ProgramCards } from "../components/ProgramCards";
import { ProgramSummary } from "../components/ProgramSummary";
import { ProgramTable } from "../components/ProgramTable";
import { TestBendDialog } from "../components/TestBendDialog";
import { useToolConfirmations } from "../hooks/useToolConfirmations";
import { createProgram, getCells } from "../program";
import { useProgramStyles } from "../styles/useProgramStyles";

/** From this height only the table's rows scroll, so its labels and the corrections stay in view. */
const MIN_SCROLLING_TABLE_WINDOW_HEIGHT = 740;

type Props = { planned: PlannedPart; sequence: PartSequence; onOpenStep: (step: PartStep) => void };

function ProgramView({ planned, sequence, onOpenStep }: Props): ReactNode {
  const context = useTextContext();
  const { t } = context;
  const styles = useProgramStyles();
  const { isPhone } = useLayout();
  const { saveSequence } = useOpenPart();
  const [dialog, setDialog] = useState<"testBend" | "length" | "tools" | null>(null);
  const {
    input: { machine },
    plan,
    steps,
  } = planned;
  const unconfirmedStep = steps.find(useToolConfirmations(machine).needsConfirmation);
  // One column never mixes the two scales.
  const reference = unconfirmedStep ? undefined : machine.ramReference;
  const program = createProgram(planned, reference, context);
  const { isCorrected, ...depthStatus } = program.depthStatus;
  const { criticalCount, directCriticalCount } = summarizePlan(planned.input.part, plan);
  const Steps = isPhone ? ProgramCards : ProgramTable;
  const rows = steps.map((step, index) => ({
    step,
    description: program.rows[index],
    cells: getCells(program.rows[index], index, t),
    previousTexts: getPreviousTexts(step, sequence.steps[index], machine, reference, context),
  }));

  const possibleNotices: (NoticeProps | false | undefined)[] = [
    program.error && {
      tone: "error",
      ...program.error,
      action: { label: t("program.invalid.action"), onPress: () => onOpenStep("Sequence") },
    },
    program.blankWarning !== undefined && {
      tone: "warning",
      message: program.blankWarning,
      action: { label: t("sequence.openAdjust"), onPress: () => onOpenStep("Adjust") },
    },
    plan.isValid &&
      directCriticalCount < criticalCount && {
        tone: "neutral",
        message: t("program.indirectCritical", { count: criticalCount - directCriticalCount }),
      },
    haveValuesChanged(steps, sequence.steps) && {
      tone: "info",
      title: t("program.changed.title"),
      message: t("program.changed.message"),
      action: {
        label: t("program.changed.accept"),
        onPress: () => saveSequence({ ...sequence, ...toStoredSteps(plan) }),
      },
    },
    unconfirmedStep && {
      tone: "warning",
      message: t("program.confirmTools.notice", {
        punch: unconfirmedStep.punch.name,
        die: unconfirmedStep.die.name,
      }),
      action: { label: t("program.confirmTools.action"), onPress: () => setDialog("tools") },
    },
  ];
  const notices = possibleNotices.filter((notice) => !!notice);
  const isTableScrolling =
    useWindowDimensions().height >= MIN_SCROLLING_TABLE_WINDOW_HEIGHT &&
    !isPhone &&
    notices.length < 2;

  function saveCorrection(stepIndex: number, correctionMm?: number): void {
    saveSequence({
      ...sequence,
      steps: setBackgaugeCorrection(sequence.steps, stepIndex, correctionMm),
    });
  }

  return (
    <Screen hasPadding={false}>
      <ScrollView
        scrollEnabled={!isTableScrolling}
        contentContainerStyle={[styles.content, isTableScrolling && styles.fill]}
      >
        <ProgramSummary planned={planned} program={program} />
        {notices.map((notice) => (
          <Notice key={notice.message} {...notice} />
        ))}
        <Steps program={program} rows={rows} />
        <View style={styles.footer}>
          <Notice
            tone={isCorrected ? "success" : "warning"}
            icon="angle-acute"
            {...depthStatus}
            action={{ label: t("program.testBend.action"), onPress: () => setDialog("testBend") }}
            style={styles.depthNotice}
          />
          <Button
            variant="neutral"
            icon="ruler"
            label={t("program.length.action")}
            onPress={() => setDialog("length")}
          />
        </View>
      </ScrollView>
      {dialog === "testBend" && (
        <TestBendDialog
          planned={planned}
          initialStepIndex={Math.max(
            steps.findIndex(({ testBendCount }) => testBendCount === 0),
            0,
          )}
          getReference={() => reference}
          onDismiss={() => setDialog(null)}
        />
      )}
      {dialog === "length" && (
        <LengthDialog
          planned={planned}
          initialStepIndex={0}
          onSave={saveCorrection}
          onDismiss={() => setDialog(null)}
        />
      )}
      {dialog === "tools" && unconfirmedStep && (
        <ConfirmToolsDialog
          step={unconfirmedStep}
          machine={machine}
          onDismiss={() => setDialog(null)}
        />
      )}
    </Screen>
  );
}

export function ProgramScreen({ navigation }: PartScreenProps<"Program">): ReactNode {
  const { activeSequence } = useOpenPart();
  const { planned } = usePlannedPart();

  if (!activeSequence || !planned?.steps.length)
    return (
      <NotPlannedState planned={planned} onOpenSequence={() => navigation.popTo("Sequence")} />
    );
  // A synced change of the steps or of the Y reference closes a dialog that was about the old ones.
  const key = JSON.stringify([
    planned.steps.map(({ bendIndex, gaugeSide, punchId, dieId }) => [
      bendIndex,
      gaugeSide,
      punchId,
      dieId,
    ]),
    planned.input.machine.ramReference,
  ]);
  return (
    <ProgramView
      key={key}
      planned={planned}
      sequence={activeSequence}
      onOpenStep={(step) => navigation.popTo(step)}
    />
  );
}
