import {
  checkTestBend,
  createSetupFingerprint,
  getBendSetup,
  toInsideAngle,
  type RamReference,
  type TestBendEntry,
} from "@bendline/bending";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Dialog } from "../../../common/components/Dialog";
import { isValidBendAngle } from "../../../common/drawings/profile/roughProfile";
import { ChoiceField } from "../../../common/fields/ChoiceField";
import { NumberField } from "../../../common/fields/NumberField";
import { useDelayedFlag } from "../../../common/hooks/useDelayedFlag";
import type { PlannedPart, PlannedStep } from "../../../common/steps/plannedPart";
import { TYPING_DELAY_MS } from "../../../common/theme/metrics";
import { convertAngle } from "../../../common/units/convertAngle";
import { formatExactQuantity, formatQuantity } from "../../../common/units/formatQuantity";
import { ANGLE, FINE_LENGTH, PROGRAM_ANGLE } from "../../../common/units/quantities";
import { useServices } from "../../../context/ServicesProvider";
import { useErrorSnackbar } from "../../../context/useErrorText";
import { useShop } from "../../../context/useShop";
import type { RecordInput } from "../../../services/api/records";
import { createDepthScale } from "../depthScale";
import { useProgramStyles } from "../styles/useProgramStyles";
import { getNextMeasurementTime, listPossibleDepths } from "../testBendDepths";
import { StepField } from "./StepField";
import { TestBendResult } from "./TestBendResult";

type Props = {
  planned: PlannedPart;
  initialStepIndex: number;
  /** Returns the reference of the scale on which the screen shows the step's Y, if any. */
  getReference: (step: PlannedStep) => RamReference | undefined;
  onSaved?: (testBend: RecordInput<"testBends">) => void;
  onDismiss: () => void;
};

export function TestBendDialog({
  planned,
  initialStepIndex,
  getReference,
  onSaved,
  onDismiss,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useProgramStyles();
  const { records } = useShop();
  const { generateId, clock, device } = useServices();
  const [stepIndex, setStepIndex] = useState(initialStepIndex);
  const [angleDeg, setAngleDeg] = useState<number | null>(null);
  const { input } = planned;
  const { machine } = input;
  const { angleConvention } = machine;
  const depthQuantity = FINE_LENGTH[machine.lengthUnit];
  const step = planned.steps[stepIndex];
  const scale = createDepthScale(step, getReference(step));
  // The Y that was run stays as it was when the dialog opened, whatever syncs meanwhile.
  const [possibleDepthsMm, setPossibleDepthsMm] = useState(() =>
    listPossibleDepths(planned, stepIndex, clock.getCurrentTime()),
  );
  const [enteredDepthMm, setDisplayedDepthMm] = useState<number | null>();
  const defaultDepthMm =
    possibleDepthsMm.length === 1 ? scale.toDisplayed(possibleDepthsMm[0]) : null;
  const displayedDepthMm = enteredDepthMm === undefined ? defaultDepthMm : enteredDepthMm;

  const entry =
    isValidBendAngle(angleDeg) && displayedDepthMm !== null && !Number.isNaN(displayedDepthMm)
      ? {
          depthMm: scale.toDepth(displayedDepthMm),
          measuredBendAngleDeg: convertAngle(angleDeg, angleConvention),
          targetBendAngleDeg: step.bendAngleDeg,
        }
      : undefined;
  const check = entry && checkTestBend(getBendSetup(input, step), input.testBends, entry);
  const isQuestionShown = useDelayedFlag(check?.status === "questioned", TYPING_DELAY_MS);
  const swappedAngleDeg = toInsideAngle(angleDeg ?? 0);

  function selectStep(index: number): void {
    setStepIndex(index);
    setPossibleDepthsMm(listPossibleDepths(planned, index, clock.getCurrentTime()));
    setDisplayedDepthMm(undefined);
  }

  async function saveTestBend(values: TestBendEntry): Promise<void> {
    const testBend = {
      ...values,
      id: generateId(),
      machineId: machine.id,
      materialId: input.material.id,
      punchId: step.punchId,
      dieId: step.dieId,
      thicknessMm: step.thicknessMm,
      measuredAt: getNextMeasurementTime(input, clock.getCurrentTime()),
      setupFingerprint: createSetupFingerprint(machine, step.punch, step.die),
    };
    await records.save("testBends", testBend);
    device.haptics.playSuccess();
    onSaved?.(testBend);
    onDismiss();
  }

  const { mutate, isPending } = useMutation({
    mutationFn: saveTestBend,
    onError: useErrorSnackbar(),
  });

  return (
    <Dialog
      title={t("program.testBend.title")}
      isKeypadBeside
      hasUnsavedInput={angleDeg !== null}
      onDismiss={onDismiss}
      actions={[
        { label: t("common.cancel"), variant: "neutralText", onPress: onDismiss },
        {
          label: isQuestionShown ? t("program.testBend.saveAnyway") : t("common.save"),
          isDisabled: check?.status !== "accepted" && !isQuestionShown,
          isPending,
          onPress: () => entry && mutate(entry),
        },
      ]}
    >
      <StepField planned={planned} stepIndex={stepIndex} onChange={selectStep} />
      <View style={styles.fieldRow}>
        <NumberField
          autoFocus
          label={t(`program.testBend.measured.${angleConvention}`)}
          quantity={ANGLE}
          value={angleDeg}
          helperText={t("program.testBend.target", {
            angle: formatExactQuantity(
              convertAngle(step.bendAngleDeg, angleConvention),
              PROGRAM_ANGLE,
            ),
          })}
          error={
            angleDeg === null || isValidBendAngle(angleDeg)
              ? undefined
              : t("part.fieldErrors.angleRange")
          }
          onChange={(value) => setAngleDeg(value)}
          style={styles.wideField}
        />
        <NumberField
          label={t("program.testBend.depth")}
          quantity={depthQuantity}
          signMode={getReference(step) ? "signed" : "unsigned"}
          value={displayedDepthMm}
          helperText={getReference(step) ? t("run.machineScale") : t("steps.fromContact")}
          onChange={(value) => setDisplayedDepthMm(value)}
          style={styles.fill}
        />
      </View>
      {possibleDepthsMm.length > 1 && displayedDepthMm === null && (
        <ChoiceField
          label={t("program.testBend.depthChoice")}
          value={undefined}
          onChange={setDisplayedDepthMm}
          options={possibleDepthsMm
            .map(scale.toDisplayed)
            .map((value) => ({ value, label: formatQuantity(value, depthQuantity) }))}
        />
      )}
      {check && (
        <TestBendResult
          check={check}
          formatDepth={(depthMm) => formatQuantity(scale.toDisplayed(depthMm), depthQuantity)}
          swapAction={{
            label: t("program.testBend.useAngle", {
              angle: formatExactQuantity(swappedAngleDeg, ANGLE),
            }),
            onPress: () => setAngleDeg(swappedAngleDeg),
          }}
        />
      )}
    </Dialog>
  );
}
