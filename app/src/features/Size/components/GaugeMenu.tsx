import { findSheetGauge, listSheetGauges, type GaugeTable } from "@bendline/bending";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "../../../common/components/Button";
import { OptionsMenu } from "../../../common/components/OptionsMenu";
import { joinDetails } from "../../../common/text/joinDetails";
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE } from "../../../common/theme/metrics";
import { formatQuantity } from "../../../common/units/formatQuantity";
import { useUnits } from "../../../common/units/UnitsProvider";

type Props = {
  table: GaugeTable;
  thicknessMm: number | null;
  onChange: (thicknessMm: number) => void;
};

export const GaugeMenu = memo(function GaugeMenu({
  table,
  thicknessMm,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { fineLength } = useUnits();
  const currentGauge = findSheetGauge(table, thicknessMm ?? 0)?.gauge;
  const options = listSheetGauges(table).map((entry) => ({
    label: joinDetails(
      t("size.gauge.value", { gauge: entry.gauge }),
      formatQuantity(entry.thicknessMm, fineLength),
    ),
    isSelected: entry.gauge === currentGauge,
    onPress: () => onChange(entry.thicknessMm),
  }));
  const label =
    currentGauge === undefined
      ? t("size.gauge.button")
      : t("size.gauge.value", { gauge: currentGauge });

  return (
    <OptionsMenu
      options={options}
      renderAnchor={(openMenu) => (
        <Button
          isCompact
          variant="tonal"
          label={label}
          accessibilityLabel={t("size.gauge.label")}
          onPress={openMenu}
          style={styles.button}
        />
      )}
    />
  );
});

const styles = StyleSheet.create({
  button: { marginTop: (CONTROL_HEIGHT - MIN_TOUCH_SIZE) / 2 },
});
