import { memo, type ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { Badge } from "../../../common/components/Badge";
import { Card } from "../../../common/components/Card";
import { Statistic } from "../../../common/components/Statistic";
import { Text } from "../../../common/components/Text";
import { useLayout } from "../../../common/layout/LayoutProvider";
import { AxisCard } from "../../../common/steps/AxisCard";
import { describeStep } from "../../../common/steps/describeStep";
import { IssueList } from "../../../common/steps/IssueList";
import type { PlannedPart } from "../../../common/steps/plannedPart";
import { useTextContext } from "../../../common/steps/useTextContext";
import { joinDetails } from "../../../common/text/joinDetails";
import { useSimulateStyles } from "../styles/useSimulateStyles";

type Props = { planned: PlannedPart; stepIndex: number };

export const StepPanel = memo(function StepPanel({
  planned: { input, steps },
  stepIndex,
}: Props): ReactNode {
  const context = useTextContext();
  const { t } = context;
  const styles = useSimulateStyles();
  const { isPhone } = useLayout();
  const { columnLabels, angleConvention } = input.machine;
  const step = steps[stepIndex];
  const { depth, backgauge, gaugeHeight, angle, punch, die, handling, retract, issues } =
    describeStep(step, input.machine, context);
  const fontSize = isPhone ? 28 : 60;

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
      <View style={styles.panelHeading}>
        <Text role="heading" variant={isPhone ? "titleLarge" : "headlineLarge"}>
          {t("steps.stepOf", { number: stepIndex + 1, total: steps.length })}
        </Text>
        <Text color="secondaryText">{joinDetails(punch, die)}</Text>
      </View>
      <View style={styles.badges}>
        {!step.scene.collision && (
          <Badge tone="success" icon="check-circle" label={t("simulate.noCollision")} />
        )}
        {handling && <Badge {...handling} />}
        {retract !== undefined && (
          <Badge tone="warning" icon="arrow-expand-right" label={retract} />
        )}
      </View>
      <IssueList issues={issues} />
      <View style={styles.axes}>
        <AxisCard
          label={columnLabels.depth}
          value={depth}
          note={t("steps.fromContact")}
          fontSize={fontSize}
          style={styles.axis}
        />
        <AxisCard
          label={columnLabels.backgauge}
          value={backgauge}
          fontSize={fontSize}
          style={styles.axis}
        />
      </View>
      <Card style={styles.otherValues}>
        <Statistic label={t(`steps.angles.${angleConvention}`)} value={angle} style={styles.fill} />
        <Statistic
          label={columnLabels.r}
          value={gaugeHeight.text}
          suffix={gaugeHeight.unit}
          style={styles.fill}
        />
      </Card>
    </ScrollView>
  );
});
