import type { ReactNode } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormNumberField } from "../../../common/fields/FormNumberField";
import { FormTextField } from "../../../common/fields/FormTextField";
import { SelectField } from "../../../common/fields/SelectField";
import { ANGLE, RATIO } from "../../../common/units/quantities";
import { useUnits } from "../../../common/units/UnitsProvider";
import type { RecordInput } from "../../../services/api/records";
import { RecordEditor } from "../components/RecordEditor";
import { useRecordForm } from "../hooks/useRecordForm";
import { useSetup } from "../hooks/useSetup";
import { useValidValues } from "../hooks/useValidValues";
import { MaterialPreview } from "./MaterialPreview";
import { createMaterialSchema, GAUGE_TABLES, STRESS } from "./materialSchema";

const NUMBER_FIELDS = ["tensileMPa", "kFactor", "radiusFactor", "springbackDeg"] as const;

export function MaterialEditor({ material }: { material: RecordInput<"materials"> }): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useSetup();
  const stress = STRESS[useUnits().lengthUnit];
  const schema = createMaterialSchema(t, stress);
  const { form, editor } = useRecordForm({
    collection: "materials",
    record: material,
    schema,
    toValues: (record) => ({ ...record, gaugeTable: record.gaugeTable ?? null }),
    toRecord: (fields, baseRecord) => ({
      ...baseRecord,
      ...fields,
      gaugeTable: fields.gaugeTable ?? undefined,
    }),
  });
  const fieldProps = { control: form.control, isReadOnly };
  const validValues = useValidValues(form.control, schema);
  const quantities = {
    tensileMPa: stress,
    kFactor: RATIO,
    radiusFactor: RATIO,
    springbackDeg: ANGLE,
  };
  const gaugeOptions = [...GAUGE_TABLES, null].map((value) => ({
    value,
    label: t(`setup.materials.gaugeTables.${value ?? "none"}`),
  }));

  return (
    <RecordEditor editor={editor} preview={<MaterialPreview material={validValues ?? material} />}>
      <FormTextField name="name" label={t("common.name")} {...fieldProps} />
      {NUMBER_FIELDS.map((name) => (
        <FormNumberField
          key={name}
          name={name}
          label={t(`setup.materials.fields.${name}`)}
          helperText={t(`setup.materials.help.${name}`)}
          quantity={quantities[name]}
          {...fieldProps}
        />
      ))}
      <Controller
        control={form.control}
        name="gaugeTable"
        render={({ field }) => (
          <SelectField
            label={t("setup.materials.fields.gaugeTable")}
            helperText={t("setup.materials.help.gaugeTable")}
            options={gaugeOptions}
            value={field.value}
            isReadOnly={isReadOnly}
            onChange={field.onChange}
          />
        )}
      />
    </RecordEditor>
  );
}
