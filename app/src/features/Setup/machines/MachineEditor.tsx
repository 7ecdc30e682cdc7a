import type { RamReference } from "@bendline/bending";
import { useState, type ReactNode } from "react";
import { Controller, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SwitchRow } from "../../../common/components/SwitchRow";
import { Text } from "../../../common/components/Text";
import { ChoiceField } from "../../../common/fields/ChoiceField";
import { FormNumberField } from "../../../common/fields/FormNumberField";
import { FormTextField } from "../../../common/fields/FormTextField";
import { useIsKeypadActive } from "../../../common/fields/KeypadProvider";
import { COLUMNS } from "../../../common/steps/columns";
import { useUnits } from "../../../common/units/UnitsProvider";
import type { RecordInput } from "../../../services/api/records";
import { FieldGrid, FieldGroup } from "../components/FieldGroup";
import { PreviewCanvas } from "../components/PreviewCanvas";
import { RecordEditor } from "../components/RecordEditor";
import { createMachineShapes, type MachineDimension } from "../drawings/machineShapes";
import { useRecordForm } from "../hooks/useRecordForm";
import { useSetup } from "../hooks/useSetup";
import { useValidValues } from "../hooks/useValidValues";
import { ColumnPreview } from "./ColumnPreview";
import { createMachineSchema, getTonnageQuantity, MACHINE_CHOICES } from "./machineSchema";
import { RamReferenceSection } from "./RamReferenceSection";

export function MachineEditor({ machine }: { machine: RecordInput<"machines"> }): ReactNode {
  const { t } = useTranslation();
  const { length } = useUnits();
  const { isReadOnly } = useSetup();
  const schema = createMachineSchema(t, length);
  const { form, editor } = useRecordForm({
    collection: "machines",
    record: machine,
    schema,
    toValues: (record) => ({
      ...record,
      forceUnit: record.forceUnit ?? "tonne",
      ramReference: record.ramReference ?? null,
    }),
    toRecord: (fields, baseRecord) => ({
      ...baseRecord,
      ...fields,
      ramReference: fields.ramReference ?? undefined,
    }),
  });
  const { control } = form;
  const fieldProps = { control, isReadOnly };
  const [forceUnit, lengthUnit, ramReference] = useWatch({
    control,
    name: ["forceUnit", "lengthUnit", "ramReference"],
  });
  const drawnMachine = useValidValues(control, schema) ?? machine;
  const [lastDimension, setLastDimension] = useState<MachineDimension>();
  const activeDimension = useIsKeypadActive() ? lastDimension : undefined;

  function saveRamReference(reference: RamReference | null): void {
    form.setValue("ramReference", reference, { shouldDirty: true });
    editor.saveRecord();
  }

  function renderLength(name: MachineDimension, signMode?: "signed"): ReactNode {
    const label = t(`setup.machines.fields.${name}`);
    return (
      <FormNumberField
        {...{ name, label, signMode }}
        onActivate={() => setLastDimension(name)}
        {...fieldProps}
      />
    );
  }

  function renderChoice(name: keyof typeof MACHINE_CHOICES): ReactNode {
    const label = t(`setup.machines.fields.${name}`);
    const options = MACHINE_CHOICES[name].map((value) => ({
      value,
      label: t(`setup.machines.choices.${value}`),
    }));
    return (
      <Controller
        control={control}
        name={name}
        render={({ field: { value, onChange } }) => (
          <ChoiceField {...{ label, options, value, onChange, isReadOnly }} />
        )}
      />
    );
  }

  const preview = (
    <PreviewCanvas
      label={t("setup.machines.diagram.label")}
      createShapes={(size) =>
        createMachineShapes({ t, length, size }, drawnMachine, activeDimension)
      }
    />
  );

  return (
    <RecordEditor editor={editor} preview={preview}>
      <FormTextField name="name" label={t("common.name")} {...fieldProps} />
      <FormNumberField
        name="maxTonnage"
        label={t("setup.machines.fields.maxTonnage")}
        quantity={getTonnageQuantity(forceUnit)}
        onActivate={() => setLastDimension(undefined)}
        {...fieldProps}
      />
      {renderChoice("forceUnit")}
      <FieldGroup title={t("setup.machines.frame")} description={t("setup.machines.frameHelp")}>
        <FieldGrid>
          {renderLength("ramThicknessMm")}
          {renderLength("tableWidthMm")}
        </FieldGrid>
      </FieldGroup>
      <FieldGroup
        title={t("setup.machines.backgauge")}
        description={t("setup.machines.backgaugeHelp")}
      >
        <FieldGrid>
          {renderLength("backgaugeMinMm", "signed")}
          {renderLength("backgaugeMaxMm")}
          {renderLength("gaugeHeightMinMm", "signed")}
          {renderLength("gaugeHeightMaxMm", "signed")}
          {renderLength("fingerHeightMm")}
          {renderLength("gaugeFingerOffsetMm", "signed")}
        </FieldGrid>
        <Controller
          control={control}
          name="hasGaugeHeightAxis"
          render={({ field: { value, onChange } }) => (
            <SwitchRow
              label={t("setup.machines.fields.hasGaugeHeightAxis")}
              isDisabled={isReadOnly}
              {...{ value, onChange }}
            >
              <Text variant="bodyLarge">{t("setup.machines.fields.hasGaugeHeightAxis")}</Text>
              <Text variant="bodySmall" color="secondaryText">
                {t("setup.machines.gaugeHeightAxisHelp")}
              </Text>
            </SwitchRow>
          )}
        />
      </FieldGroup>
      <FieldGroup title={t("setup.machines.columns")} description={t("setup.machines.columnsHelp")}>
        {renderChoice("lengthUnit")}
        {renderChoice("angleConvention")}
        <ColumnPreview control={control} />
        <FieldGrid>
          {COLUMNS.map((column) => (
            <FormTextField
              key={column}
              name={`columnLabels.${column}`}
              label={t(`setup.machines.columnLabels.${column}`)}
              {...fieldProps}
            />
          ))}
        </FieldGrid>
      </FieldGroup>
      <RamReferenceSection
        reference={ramReference}
        lengthUnit={lengthUnit}
        onChange={saveRamReference}
      />
    </RecordEditor>
  );
}
