import { toInsideAngle } from "@bendline/bending";
import type { ReactNode } from "react";
import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "../../../common/components/Text";
import { COLUMNS } from "../../../common/steps/columns";
import { createStylesHook } from "../../../common/theme/createStylesHook";
import { FIELD_RADIUS } from "../../../common/theme/metrics";
import { formatNumber, formatQuantity } from "../../../common/units/formatQuantity";
import { ANGLE, FINE_LENGTH, LENGTH } from "../../../common/units/quantities";
import { type MachineFields, type MachineValues } from "./machineSchema";

const EXAMPLE_STEP = { bendAngleDeg: 60, depthMm: 4.05, backgaugeMm: 48.9, gaugeHeightMm: 0 };

/** One example step under the machine's column labels, in its unit and angle convention. */
export function ColumnPreview({
  control,
}: {
  control: Control<MachineValues, unknown, MachineFields>;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [labels, unit, convention] = useWatch({
    control,
    name: ["columnLabels", "lengthUnit", "angleConvention"],
  });
  const { bendAngleDeg, depthMm, backgaugeMm, gaugeHeightMm } = EXAMPLE_STEP;
  const values = {
    step: "1",
    angle: formatQuantity(
      convention === "inside" ? toInsideAngle(bendAngleDeg) : bendAngleDeg,
      ANGLE,
    ),
    depth: formatNumber(depthMm, FINE_LENGTH[unit]),
    backgauge: formatNumber(backgaugeMm, LENGTH[unit]),
    r: formatNumber(gaugeHeightMm, LENGTH[unit]),
    punch: t("setup.machines.preview.punch"),
    die: t("setup.machines.preview.die"),
    flip: t("setup.machines.preview.flip"),
  };

  return (
    <View role="group" aria-label={t("setup.machines.preview.title")} style={styles.table}>
      <Text variant="labelSmall" color="primary" style={styles.title}>
        {t("setup.machines.preview.title")}
      </Text>
      {COLUMNS.map((column) => (
        <View key={column} style={styles.cell}>
          <Text variant="labelSmall" color="secondaryText" numberOfLines={2}>
            {labels[column]}
          </Text>
          <Text isNumeric variant="titleMedium" numberOfLines={1}>
            {values[column]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ palette }) => ({
  table: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: 8,
    padding: 12,
    borderRadius: FIELD_RADIUS,
    backgroundColor: palette.neutralContainer,
  },
  title: { width: "100%" },
  cell: { width: "25%", justifyContent: "flex-end", paddingRight: 4 },
}));
