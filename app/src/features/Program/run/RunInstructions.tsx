import { haveSameTools } from "@bendline/bending";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "../../../common/components/Icon";
import { Notice } from "../../../common/components/Notice";
import { Text } from "../../../common/components/Text";
import { useLayout } from "../../../common/layout/LayoutProvider";
import type { StepDescription } from "../../../common/steps/describeStep";
import type { PlannedStep } from "../../../common/steps/plannedPart";
import { formatQuantity } from "../../../common/units/formatQuantity";
import { useUnits } from "../../../common/units/UnitsProvider";
import { useRunStyles } from "../styles/useRunStyles";
import type { Run } from "./run";

type Props = {
  steps: PlannedStep[];
  stepIndex: number;
  run: Run;
  description: StepDescription;
};

/** What to do before the stroke: the tools to mount, how to hold the part, and the retract. */
export function RunInstructions({
  steps,
  stepIndex,
  run: { progress, initialPieceCount },
  description: { handling, retract, punch, die },
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useRunStyles();
  const { isPhone } = useLayout();
  const { length } = useUnits();
  const step = steps[stepIndex];
  const isStart = stepIndex === 0 && progress.completedPieceCount === initialPieceCount;
  // A piece's first step follows the last step of the piece before it.
  const hasToolChange = !haveSameTools(step, steps[(stepIndex + steps.length - 1) % steps.length]);
  const color = handling ? "onPrimaryContainer" : "text";
  const defaultLabel =
    stepIndex === 0
      ? t("run.firstHandling", { length: formatQuantity(progress.blankLengthMm, length) })
      : t("run.noHandling");

  return (
    <>
      {(isStart || hasToolChange) && (
        <Notice
          tone={isStart ? "info" : "warning"}
          icon="tools"
          title={t(`run.${isStart ? "mountTools" : "changeTools"}`, { punch, die })}
        />
      )}
      <View accessible style={[styles.banner, handling && styles.handlingBanner]}>
        <Icon
          name={handling?.icon ?? "arrow-collapse-right"}
          size={isPhone ? 28 : 40}
          color={color}
        />
        <View style={styles.fill}>
          <Text variant={isPhone ? "titleLarge" : "headlineMedium"} color={color}>
            {handling?.label ?? defaultLabel}
          </Text>
          <Text variant={isPhone ? "bodySmall" : "bodyLarge"} color={color}>
            {t(`steps.gaugeSides.${step.gaugeSide}`)}
          </Text>
        </View>
      </View>
      {retract !== undefined && <Notice tone="warning" icon="arrow-expand-right" title={retract} />}
    </>
  );
}
