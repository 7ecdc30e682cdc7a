import { buildTemplateTool, resolveTemplateParameters, type ToolTemplate } from "@bendline/bending";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "../../../common/components/Text";
import { FormNumberField } from "../../../common/fields/FormNumberField";
import { FormTextField } from "../../../common/fields/FormTextField";
import { useIsKeypadActive } from "../../../common/fields/KeypadProvider";
import { LENGTH, LINEAR_LOAD } from "../../../common/units/quantities";
import { useUnits } from "../../../common/units/UnitsProvider";
import { useForceUnit } from "../../../context/useForceUnit";
import type { RecordInput } from "../../../services/api/records";
import { FieldGrid } from "../components/FieldGroup";
import { RecordEditor } from "../components/RecordEditor";
import type { ToolHighlights } from "../drawings/toolShapes";
import { useRecordForm } from "../hooks/useRecordForm";
import { useSetup } from "../hooks/useSetup";
import { useValidValues } from "../hooks/useValidValues";
import { ToolPreview } from "./ToolPreview";
import {
  createTemplateToolSchema,
  getParameterQuantity,
  listTemplateParameters,
} from "./toolSchemas";
import { suggestToolName } from "./toolText";

type Props = { tool: RecordInput<"tools">; template: ToolTemplate; onDuplicate: () => void };

export function TemplateToolEditor({ tool, template, onDuplicate }: Props): ReactNode {
  const { t } = useTranslation();
  const { length } = useUnits();
  const { isReadOnly } = useSetup();
  const load = LINEAR_LOAD[useForceUnit()];
  const schema = createTemplateToolSchema(t, template, length, load);
  const { form, editor } = useRecordForm({
    collection: "tools",
    record: tool,
    schema,
    toValues: (record) => ({
      name: record.name,
      maxLoadKnPerM: record.maxLoadKnPerM ?? null,
      parameters: resolveTemplateParameters(template, { ...record.templateParameters, ...record }),
    }),
    toRecord: ({ name, maxLoadKnPerM, parameters }, baseRecord) => ({
      ...baseRecord,
      ...buildTemplateTool(template, parameters),
      name,
      maxLoadKnPerM: maxLoadKnPerM ?? undefined,
    }),
  });
  const { control, getValues, setValue } = form;
  const fieldProps = { control, isReadOnly };
  const validValues = useValidValues(control, schema);
  const drawnTool = validValues ? buildTemplateTool(template, validValues.parameters) : tool;
  const [lastParameter, setLastParameter] = useState<ToolHighlights["parameter"]>();
  const activeParameter = useIsKeypadActive() ? lastParameter : undefined;

  // A name that states the sizes follows them, so that a V20 is never called V16.
  const [metricName, inchName] = [LENGTH.mm, LENGTH.inch].map((unit) =>
    suggestToolName(t, { ...drawnTool, template }, unit),
  );
  const previousNamesRef = useRef({ metricName, inchName });
  const { isDirty } = form.formState;
  useEffect(() => {
    const previous = previousNamesRef.current;
    const name = getValues("name")
      .replace(previous.metricName, metricName)
      .replace(previous.inchName, inchName);
    previousNamesRef.current = { metricName, inchName };
    if (isDirty && name !== getValues("name")) setValue("name", name, { shouldDirty: true });
  }, [metricName, inchName, isDirty, getValues, setValue]);

  return (
    <RecordEditor
      editor={editor}
      preview={<ToolPreview tool={drawnTool} parameter={activeParameter} />}
      onDuplicate={onDuplicate}
    >
      <FormTextField name="name" label={t("common.name")} {...fieldProps} />
      <FieldGrid>
        {listTemplateParameters(template).map((parameter) => (
          <FormNumberField
            key={parameter}
            name={`parameters.${parameter}`}
            label={
              parameter === "angleDeg"
                ? t(`setup.tools.angles.${tool.kind}`)
                : t(`setup.tools.fields.${parameter}`)
            }
            quantity={getParameterQuantity(parameter, length)}
            onActivate={() => setLastParameter(parameter)}
            {...fieldProps}
          />
        ))}
        <FormNumberField
          name="maxLoadKnPerM"
          label={t("setup.tools.fields.maxLoadKnPerM")}
          quantity={load}
          onActivate={() => setLastParameter(undefined)}
          {...fieldProps}
        />
      </FieldGrid>
      <Text variant="bodySmall" color="secondaryText">
        {t(`setup.tools.heightHelp.${tool.kind}`)} {t("setup.tools.loadHelp")}
      </Text>
    </RecordEditor>
  );
}
