import type { AdjustmentIssue, PartAnalysis } from "@bendline/bending";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "../../common/components/Badge";
import { Notice } from "../../common/components/Notice";
import { Statistic } from "../../common/components/Statistic";
import { NumberField } from "../../common/fields/NumberField";
import { useDelayedFlag } from "../../common/hooks/useDelayedFlag";
import { TYPING_DELAY_MS } from "../../common/theme/metrics";
import { formatNumber, formatQuantity } from "../../common/units/formatQuantity";
import { useUnits } from "../../common/units/UnitsProvider";
import { blankLengthSchema } from "./partSchema";
import { useFieldErrorText } from "./useFieldErrorText";

type Props = {
  value: number | null;
  /** Of the part with `value` as its blank. */
  analysis: PartAnalysis;
  onChange: (blankLengthMm: number | null) => void;
};

function DifferenceBadge({ differenceMm }: { differenceMm: number }): ReactNode {
  const { t } = useTranslation();
  const { length } = useUnits();
  if (differenceMm === 0) return <Badge tone="success" icon="check" label={t("adjust.exact")} />;
  const label = t(`adjust.${differenceMm > 0 ? "extra" : "short"}`, {
    length: formatQuantity(Math.abs(differenceMm), length),
  });
  return <Badge tone="info" icon="arrow-expand-horizontal" label={label} />;
}

function describeAdjustmentIssue(issue: AdjustmentIssue, t: TFunction): string {
  if (issue.code !== "flangeWithoutLength") return t(`adjust.issues.${issue.code}`);
  return t("adjust.issues.flangeWithoutLength", { number: issue.flangeIndex + 1 });
}

/** The blank in hand against the flat length, as Adjust and the start of Run ask for it. */
export function BlankField({
  value,
  analysis: { flatLengthMm, adjustment },
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { length } = useUnits();
  const describeFieldError = useFieldErrorText();
  const schemaIssue = blankLengthSchema.safeParse(value).error?.issues[0];
  const issue = adjustment.issues.at(0);
  const isIssueShown = useDelayedFlag(issue !== undefined, TYPING_DELAY_MS);

  return (
    <>
      <View style={styles.row}>
        <Statistic
          label={t("adjust.flatLength")}
          value={formatNumber(flatLengthMm, length)}
          suffix={length.symbol}
        />
        {value !== null && !schemaIssue && (
          <DifferenceBadge differenceMm={adjustment.differenceMm} />
        )}
      </View>
      <NumberField
        size="large"
        label={t("adjust.blankLength")}
        placeholder={formatNumber(flatLengthMm, length)}
        helperText={value === null ? t("adjust.blankHelp") : undefined}
        value={value}
        error={schemaIssue && describeFieldError(schemaIssue)}
        onChange={(blankLengthMm) => onChange(blankLengthMm)}
      />
      {isIssueShown && issue && (
        <Notice tone={issue.severity} message={describeAdjustmentIssue(issue, t)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
    paddingBottom: 4,
  },
});
