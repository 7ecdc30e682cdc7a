import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Badge } from "../../../common/components/Badge";
import { Screen } from "../../../common/components/Screen";
import { DrawingCanvas } from "../../../common/drawings/DrawingCanvas";
import { useLayout } from "../../../common/layout/LayoutProvider";
import type { PartScreenProps } from "../../../common/routes";
import { describeStep } from "../../../common/steps/describeStep";
import { NotPlannedState } from "../../../common/steps/NotPlannedState";
import type { PlannedPart } from "../../../common/steps/plannedPart";
import { useTextContext } from "../../../common/steps/useTextContext";
import { usePlannedPart } from "../../../context/part/usePlannedPart";
import { PlaybackControls } from "../components/PlaybackControls";
import { Scrubber } from "../components/Scrubber";
import { SimulationView } from "../components/SimulationView";
import { StepPanel } from "../components/StepPanel";
import { StepStrip } from "../components/StepStrip";
import { usePlayback, type Playback } from "../hooks/usePlayback";
import { useSimulateStyles } from "../styles/useSimulateStyles";

function describePosition({ position, stepIndex }: Playback, t: TFunction): string {
  const number = stepIndex + 1;
  if (position === "start")
    return stepIndex === 0 ? t("simulate.flatBlank") : t("simulate.beforeBend", { number });
  if (position === "end") return t("simulate.afterBend", { number });
  return position === "contact" ? t("simulate.collision") : t(`simulate.phases.${position}`);
}

function Simulation({ planned }: { planned: PlannedPart }): ReactNode {
  const context = useTextContext();
  const { t } = context;
  const styles = useSimulateStyles();
  const { isPhone, isSideBySide } = useLayout();
  const playback = usePlayback(planned.steps);
  const { stepIndex, position } = playback;
  const step = planned.steps[stepIndex];
  const caption = describePosition(playback, t);
  const backgaugeText = describeStep(step, planned.input.machine, context).backgauge.text;

  return (
    <Screen style={styles.screen}>
      <View style={styles.viewColumn}>
        <View style={styles.fill}>
          <DrawingCanvas label={t("steps.drawing", { number: stepIndex + 1 })} style={styles.fill}>
            {(size) => (
              <SimulationView
                step={step}
                playback={playback}
                size={size}
                backgaugeText={backgaugeText}
              />
            )}
          </DrawingCanvas>
          <Badge
            tone={position === "contact" ? "error" : "neutral"}
            icon={position === "contact" ? "alert-octagon" : undefined}
            label={caption}
            style={styles.caption}
          />
        </View>
        <View style={styles.timelineRow}>
          {!(isPhone && isSideBySide) && (
            <StepStrip steps={planned.steps} stepIndex={stepIndex} onSelect={playback.playStep} />
          )}
          <Scrubber playback={playback} caption={caption} />
        </View>
      </View>
      <View style={styles.panelColumn}>
        <StepPanel planned={planned} stepIndex={stepIndex} />
        <PlaybackControls playback={playback} />
      </View>
    </Screen>
  );
}

export function SimulateScreen({ navigation }: PartScreenProps<"Simulate">): ReactNode {
  const { planned } = usePlannedPart();
  if (!planned?.steps.length)
    return (
      <NotPlannedState planned={planned} onOpenSequence={() => navigation.popTo("Sequence")} />
    );
  return <Simulation key={planned.steps.length} planned={planned} />;
}
