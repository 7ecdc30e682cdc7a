import type { MeasuredTool } from "@bendline/bending";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Statistic } from "../../../common/components/Statistic";
import { formatExactQuantity, formatNumber } from "../../../common/units/formatQuantity";
import { ANGLE } from "../../../common/units/quantities";
import { useUnits } from "../../../common/units/UnitsProvider";

const LENGTH_FIELDS = {
  punch: ["tipRadiusMm"],
  die: ["dieOpeningMm", "dieShoulderRadiusMm"],
} as const;

export function MeasuredSizes({ tool }: { tool: MeasuredTool }): ReactNode {
  const { t } = useTranslation();
  const { length } = useUnits();
  return (
    <View style={styles.row}>
      <Statistic
        label={t(`setup.tools.angles.${tool.kind}`)}
        value={formatExactQuantity(tool.angleDeg, ANGLE)}
      />
      {LENGTH_FIELDS[tool.kind].map((field) => (
        <Statistic
          key={field}
          label={t(`setup.tools.fields.${field}`)}
          value={formatNumber(tool[field] ?? 0, length)}
          suffix={length.symbol}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: 28, rowGap: 8, paddingHorizontal: 4 },
});
