import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "../../../common/components/Card";
import { Statistic } from "../../../common/components/Statistic";
import { Text } from "../../../common/components/Text";
import { useLayout } from "../../../common/layout/LayoutProvider";
import { AxisCard } from "../../../common/steps/AxisCard";
import type { StepDescription } from "../../../common/steps/describeStep";
import type { Machine } from "../../../services/api/records";
import { useRunStyles } from "../styles/useRunStyles";

type Props = { description: StepDescription; machine: Machine; isDepthHidden: boolean };

export function RunValues({ description, machine, isDepthHidden }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useRunStyles();
  const { isPhone } = useLayout();
  const { backgauge, depth, gaugeHeight, angle, correction, punch, die } = description;
  const { columnLabels, angleConvention, hasGaugeHeightAxis, ramReference } = machine;
  const fontSize = isPhone ? 64 : 116;

  return (
    <>
      <AxisCard
        label={columnLabels.backgauge}
        value={backgauge}
        note={correction}
        fontSize={fontSize}
        style={styles.axis}
      />

      <AxisCard
        label={columnLabels.depth}
        value={isDepthHidden ? { text: t("common.noValue"), unit: "" } : depth}
        note={ramReference ? t("run.machineScale") : t("steps.fromContact")}
        fontSize={fontSize}
        style={styles.axis}
      />
      <Card style={styles.details}>
        <Statistic label={t(`steps.angles.${angleConvention}`)} value={angle} />
        <Statistic
          label={
            hasGaugeHeightAxis
              ? columnLabels.r
              : t("run.manualGaugeHeight", { label: columnLabels.r })
          }
          value={gaugeHeight.text}
          suffix={gaugeHeight.unit}
        />
        <View accessible style={styles.tools}>
          <Text variant={isPhone ? "labelMedium" : "titleMedium"} numberOfLines={2}>
            {punch}
          </Text>
          <Text variant={isPhone ? "labelMedium" : "titleMedium"} numberOfLines={1}>
            {die}
          </Text>
        </View>
      </Card>
    </>
  );
}
