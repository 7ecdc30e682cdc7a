import { useCallback, useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { NumberField } from "../../../common/fields/NumberField";
import { SelectField } from "../../../common/fields/SelectField";
import { formatRecordName } from "../../../common/text/formatRecordName";
import { sortByName } from "../../../common/text/names";
import { formatNumber } from "../../../common/units/formatQuantity";
import { useUnits } from "../../../common/units/UnitsProvider";
import { useOpenPart } from "../../../context/part/OpenPartProvider";
import { isLive } from "../../../services/api/recordRules";
import { FIELD_ORDER } from "../fieldOrder";
import { useSizeErrors } from "../hooks/useSizeErrors";
import { useSizeStyles } from "../styles/useSizeStyles";
import { GaugeMenu } from "./GaugeMenu";

export function SheetFields(): ReactNode {
  const { t } = useTranslation();
  const styles = useSizeStyles();
  const { length, fineLength } = useUnits();
  const { content, editContent, material, materials, sizedPart } = useOpenPart();
  const errors = useSizeErrors(content);
  // A missing value turns red once it is the next one to enter.
  const hasAllLengths = content.flanges.every(({ lengthMm }) => lengthMm !== null);
  const materialOptions = sortByName(materials)
    .filter((other) => isLive(other) || other === material)
    .map((other) => ({ value: other.id, label: formatRecordName(other, t) }));
  const bendLength = useMemo(() => ({ ...length, decimals: 0 }), [length]);
  const setThickness = useCallback(
    (thicknessMm: number | null) => editContent(() => ({ thicknessMm })),
    [editContent],
  );
  const radiusMm = sizedPart?.analysis.bends[0].insideRadiusMm;

  return (
    <View style={styles.sheetFields}>
      <SelectField
        label={t("size.material")}
        placeholder={t("size.chooseMaterial")}
        options={materialOptions}
        value={content.materialId}
        error={hasAllLengths ? errors.materialId : undefined}
        onChange={(materialId) => editContent(() => ({ materialId }))}
        style={styles.wideField}
      />
      <View style={[styles.wideField, styles.thicknessGroup]}>
        <NumberField
          label={t("size.thickness")}
          quantity={fineLength}
          order={FIELD_ORDER.sheet}
          value={content.thicknessMm}
          error={hasAllLengths || content.thicknessMm !== null ? errors.thicknessMm : undefined}
          onChange={setThickness}
          style={styles.fill}
        />
        {material?.gaugeTable && (
          <GaugeMenu
            table={material.gaugeTable}
            thicknessMm={content.thicknessMm}
            onChange={setThickness}
          />
        )}
      </View>
      <NumberField
        label={t("size.insideRadius")}
        order={FIELD_ORDER.sheet}
        value={content.insideRadiusOverrideMm}
        error={errors.insideRadiusOverrideMm}
        suffix={content.insideRadiusOverrideMm === null ? "" : undefined}
        placeholder={
          radiusMm === undefined
            ? t("size.automatic")
            : t("size.automaticValue", { value: formatNumber(radiusMm, length) })
        }
        onChange={(insideRadiusOverrideMm) => editContent(() => ({ insideRadiusOverrideMm }))}
        style={styles.field}
      />
      <NumberField
        label={t("size.bendLength")}
        quantity={bendLength}
        order={FIELD_ORDER.sheet}
        value={content.bendLengthMm}
        error={errors.bendLengthMm}
        placeholder={t("size.optional")}
        suffix={content.bendLengthMm === null ? "" : undefined}
        onChange={(bendLengthMm) => editContent(() => ({ bendLengthMm }))}
        style={styles.field}
      />
    </View>
  );
}
