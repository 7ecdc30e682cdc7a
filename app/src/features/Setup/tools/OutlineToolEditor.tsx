import { findSeatingFaces, mirrorOutline } from "@bendline/bending";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "../../../common/components/Button";
import { FormNumberField } from "../../../common/fields/FormNumberField";
import { FormTextField } from "../../../common/fields/FormTextField";
import { LINEAR_LOAD } from "../../../common/units/quantities";
import { useForceUnit } from "../../../context/useForceUnit";
import type { RecordInput } from "../../../services/api/records";
import { RecordEditor } from "../components/RecordEditor";
import { useRecordForm } from "../hooks/useRecordForm";
import { useSetup } from "../hooks/useSetup";
import { MeasuredSizes } from "./MeasuredSizes";
import { SeatingFaceField } from "./SeatingFaceField";
import { ToolPreview } from "./ToolPreview";
import { createOutlineToolSchema } from "./toolSchemas";

type Props = { tool: RecordInput<"tools">; onDuplicate: () => void };

/** Edits an imported tool. Its sizes come from its outline, so they can't be typed. */
export function OutlineToolEditor({ tool, onDuplicate }: Props): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useSetup();
  const load = LINEAR_LOAD[useForceUnit()];
  const { form, editor } = useRecordForm({
    collection: "tools",
    record: tool,
    schema: createOutlineToolSchema(t, load),
    toValues: ({ name, maxLoadKnPerM = null, heightMm, profilePolygon }) => ({
      name,
      maxLoadKnPerM,
      heightMm,
      profilePolygon,
    }),
    toRecord: (fields, baseRecord) => ({
      ...baseRecord,
      ...fields,
      maxLoadKnPerM: fields.maxLoadKnPerM ?? undefined,
    }),
    hasPriorWork: true,
  });
  const { control } = form;
  const { field: height } = useController({ control, name: "heightMm" });
  const { field: outline } = useController({ control, name: "profilePolygon" });
  const drawnTool = { ...tool, heightMm: height.value, profilePolygon: outline.value };
  const faces = findSeatingFaces(drawnTool);

  return (
    <RecordEditor
      editor={editor}
      preview={<ToolPreview tool={drawnTool} faces={faces} />}
      onDuplicate={onDuplicate}
    >
      <FormTextField name="name" label={t("common.name")} {...{ control, isReadOnly }} />
      <FormNumberField
        name="maxLoadKnPerM"
        label={t("setup.tools.fields.maxLoadKnPerM")}
        helperText={t("setup.tools.loadHelp")}
        quantity={load}
        {...{ control, isReadOnly }}
      />
      <MeasuredSizes tool={tool} />
      <SeatingFaceField
        kind={tool.kind}
        faces={faces}
        heightMm={height.value}
        isReadOnly={isReadOnly}
        onChange={height.onChange}
      />
      {!isReadOnly && (
        <Button
          variant="neutral"
          icon="flip-horizontal"
          label={t("setup.dxf.mirror")}
          onPress={() => outline.onChange(mirrorOutline(outline.value))}
        />
      )}
    </RecordEditor>
  );
}
