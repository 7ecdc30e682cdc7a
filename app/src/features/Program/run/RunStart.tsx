import { analyzePart, isError } from "@bendline/bending";
import { useMemo, useState, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";
import { z } from "zod";

import { Button } from "../../../common/components/Button";
import { Notice } from "../../../common/components/Notice";
import { Section } from "../../../common/components/Section";
import { DrawingCanvas } from "../../../common/drawings/DrawingCanvas";
import { buildDimensionedProfile } from "../../../common/drawings/profile/dimensionedProfile";
import { ShapesSvg } from "../../../common/drawings/ShapesSvg";
import { FormScrollView } from "../../../common/fields/FormScrollView";
import { Keypad } from "../../../common/fields/Keypad";
import { NumberField } from "../../../common/fields/NumberField";
import { useDelayedFlag } from "../../../common/hooks/useDelayedFlag";
import { useLayout } from "../../../common/layout/LayoutProvider";
import { createPlannedPart, type PlannedPart } from "../../../common/steps/plannedPart";
import { useTextContext } from "../../../common/steps/useTextContext";
import { TYPING_DELAY_MS } from "../../../common/theme/metrics";
import { COUNT } from "../../../common/units/quantities";
import { createAdjustedProfile } from "../../../context/part/adjustedProfile";
import { BlankField } from "../../../context/part/BlankField";
import { useOpenPart } from "../../../context/part/OpenPartProvider";
import { blankLengthSchema } from "../../../context/part/partSchema";
import { useRunStyles } from "../styles/useRunStyles";
import { createRun, describeFirstError, type Run, type RunPosition } from "./run";

const pieceCountSchema = z.int().min(1).max(99_999).nullable();

const START_POSITION: RunPosition = { stepIndex: 0, completedPieceCount: 0, pieceCount: null };

type Props = PropsWithChildren<{
  planned: PlannedPart;
  initialProgress?: RunPosition;
  onStart: (run: Run) => void;
}>;

/** Confirms the blank. `children` is a notice that is shown until another blank is typed. */
export function RunStart({
  planned: saved,
  initialProgress = START_POSITION,
  onStart,
  children,
}: Props): ReactNode {
  const context = useTextContext();
  const { t } = context;
  const styles = useRunStyles();
  const { isSideBySide } = useLayout();
  const { editContent, commitContent } = useOpenPart();
  const savedBlankMm = saved.input.part.blankLengthMm ?? null;
  const [blankLengthMm, setBlankLengthMm] = useState(savedBlankMm);
  const [pieceCount, setPieceCount] = useState(initialProgress.pieceCount);
  const { success: isBlankValid, data: validBlankMm } = blankLengthSchema.safeParse(blankLengthMm);

  const planned = useMemo(() => {
    const part = { ...saved.input.part, blankLengthMm: validBlankMm ?? undefined };
    return createPlannedPart({ ...saved.input, part }, saved.steps);
  }, [saved, validBlankMm]);
  const analysis = analyzePart(planned.input, planned.steps);
  const isAdjustable = !analysis.adjustment.issues.some(isError);
  const isPlanErrorShown = useDelayedFlag(isAdjustable && !planned.plan.isValid, TYPING_DELAY_MS);
  const isCountValid = pieceCountSchema.safeParse(pieceCount).success;

  function startRun(): void {
    if (blankLengthMm !== savedBlankMm) {
      editContent(() => ({ blankLengthMm }));
      commitContent();
    }
    onStart(createRun(planned, { ...initialProgress, pieceCount }));
  }

  const profile = createAdjustedProfile(
    planned.input,
    planned.steps,
    planned.input.machine.angleConvention,
    context,
  );
  const drawing = (
    <DrawingCanvas label={t("adjust.drawing")} style={styles.drawing}>
      {(size) => <ShapesSvg size={size} shapes={buildDimensionedProfile(profile, size).shapes} />}
    </DrawingCanvas>
  );

  return (
    <View style={styles.start}>
      {isSideBySide && (
        <View style={styles.startDrawingColumn}>
          {drawing}
          <Keypad />
        </View>
      )}
      <View style={styles.startForm}>
        <FormScrollView contentContainerStyle={styles.startContent}>
          {blankLengthMm === savedBlankMm && children}
          <Section title={t("run.start.title")} description={t("run.start.description")}>
            <BlankField value={blankLengthMm} analysis={analysis} onChange={setBlankLengthMm} />
            {isPlanErrorShown && (
              <Notice
                tone="error"
                title={t("run.start.invalidBlank")}
                message={describeFirstError(planned, context)}
              />
            )}
            <NumberField
              label={t("run.start.pieceCount")}
              quantity={COUNT}
              value={pieceCount}
              error={isCountValid ? undefined : t("run.start.pieceCountRange")}
              onChange={(value) => setPieceCount(value)}
              style={styles.countField}
            />
          </Section>
          {!isSideBySide && drawing}
        </FormScrollView>
        <Button
          icon="play"
          label={t("run.start.action")}
          isDisabled={!(isBlankValid && isAdjustable && planned.plan.isValid && isCountValid)}
          onPress={startRun}
        />
      </View>
      {!isSideBySide && <Keypad />}
    </View>
  );
}
