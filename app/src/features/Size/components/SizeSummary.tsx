import type { PartAnalysis } from "@bendline/bending";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import { Card } from "../../../common/components/Card";
import { Statistic } from "../../../common/components/Statistic";
import { formatNumber, formatShortLength } from "../../../common/units/formatQuantity";
import { FORCE, LINEAR_LOAD } from "../../../common/units/quantities";
import { useUnits } from "../../../common/units/UnitsProvider";
import { useOpenPart } from "../../../context/part/OpenPartProvider";
import { useForceUnit } from "../../../context/useForceUnit";
import { useSizeStyles } from "../styles/useSizeStyles";

/** The analysis of the open part, unless its flat length must not be shown. */
function useValidAnalysis(): PartAnalysis | undefined {
  const { sizedPart } = useOpenPart();
  return sizedPart?.isProfileValid ? sizedPart.analysis : undefined;
}

export function FlatLength({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const { length } = useUnits();
  const analysis = useValidAnalysis();
  return (
    <Statistic
      label={t("size.summary.flatLength")}
      value={analysis ? formatNumber(analysis.flatLengthMm, length) : t("common.noValue")}
      suffix={analysis && length.symbol}
      style={style}
    />
  );
}

function BendStatistics({
  analysis: { bends, dieSource, forceKn, forceKnPerM },
}: {
  analysis: PartAnalysis;
}): ReactNode {
  const { t } = useTranslation();
  const { length } = useUnits();
  const forceUnit = useForceUnit();
  const deductionsMm = bends.map(({ deductionMm }) => deductionMm);
  const isUniform = new Set(deductionsMm).size === 1;
  const deductionMm = isUniform
    ? deductionsMm[0]
    : deductionsMm.reduce((sumMm, valueMm) => sumMm + valueMm);
  const openings = [
    ...new Set(bends.map(({ dieOpeningMm }) => formatShortLength(dieOpeningMm, length))),
  ];
  const force = (forceKn === undefined ? LINEAR_LOAD : FORCE)[forceUnit];

  return (
    <>
      <Statistic
        label={isUniform ? t("size.summary.deduction") : t("size.summary.totalDeduction")}
        value={formatNumber(deductionMm, length)}
        suffix={length.symbol}
      />
      <Statistic
        label={t(`size.summary.dieSources.${dieSource}`)}
        value={t("size.summary.opening", { opening: openings.join("/") })}
        suffix={length.symbol}
      />
      <Statistic
        label={t("size.summary.force")}
        value={formatNumber(forceKn ?? forceKnPerM, force)}
        suffix={force.symbol}
      />
    </>
  );
}

export function SizeSummary(): ReactNode {
  const styles = useSizeStyles();
  const analysis = useValidAnalysis();
  return (
    <Card style={styles.summary}>
      <FlatLength />
      {analysis && <BendStatistics analysis={analysis} />}
    </Card>
  );
}
