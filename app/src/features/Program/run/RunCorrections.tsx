import { findEquivalentStep, setBackgaugeCorrection } from "@bendline/bending";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../../common/components/Button";
import { useLayout } from "../../../common/layout/LayoutProvider";
import type { PlannedPart } from "../../../common/steps/plannedPart";
import { useOpenPart } from "../../../context/part/OpenPartProvider";
import type { RecordInput } from "../../../services/api/records";
import { LengthDialog } from "../components/LengthDialog";
import { TestBendDialog } from "../components/TestBendDialog";
import { useToolConfirmations } from "../hooks/useToolConfirmations";
import { useRunStyles } from "../styles/useRunStyles";
import type { Run } from "./run";

type Props = { run: Run; planned: PlannedPart; stepIndex: number; onChange: (run: Run) => void };

/** The operator's own corrections apply to the run at once, and to the shop's records. */
export function RunCorrections({ run, planned, stepIndex, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useRunStyles();
  const { isPhone } = useLayout();
  const { sequences, saveVariant } = useOpenPart();
  const [dialog, setDialog] = useState<"testBend" | "length" | null>(null);
  const { machine } = run.input;
  const { needsConfirmation } = useToolConfirmations(machine);

  function addTestBend(testBend: RecordInput<"testBends">): void {
    onChange({ ...run, input: { ...run.input, testBends: [...run.input.testBends, testBend] } });
  }

  function saveCorrection(correctedIndex: number, correctionMm?: number): void {
    onChange({ ...run, steps: setBackgaugeCorrection(run.steps, correctedIndex, correctionMm) });
    // The variants may have changed since the run started. The newest with this step takes it.
    for (const sequence of sequences.filter(({ machineId }) => machineId === machine.id)) {
      const savedIndex = findEquivalentStep(sequence.steps, run.steps, correctedIndex);
      if (savedIndex < 0) continue;
      saveVariant({
        ...sequence,
        steps: setBackgaugeCorrection(sequence.steps, savedIndex, correctionMm),
      });
      return;
    }
  }

  return (
    <View style={[styles.buttons, styles.correctionButtons]}>
      <Button
        isCompact={isPhone}
        variant="neutral"
        icon="angle-acute"
        label={t("run.correctAngle")}
        onPress={() => setDialog("testBend")}
        style={styles.fill}
      />
      <Button
        isCompact={isPhone}
        variant="neutral"
        icon="ruler"
        label={t("run.correctLength")}
        onPress={() => setDialog("length")}
        style={styles.fill}
      />
      {dialog === "testBend" && (
        <TestBendDialog
          planned={planned}
          initialStepIndex={stepIndex}
          getReference={(step) => (needsConfirmation(step) ? undefined : machine.ramReference)}
          onSaved={addTestBend}
          onDismiss={() => setDialog(null)}
        />
      )}
      {dialog === "length" && (
        <LengthDialog
          planned={planned}
          initialStepIndex={stepIndex}
          onSave={saveCorrection}
          onDismiss={() => setDialog(null)}
        />
      )}
    </View>
  );
}
