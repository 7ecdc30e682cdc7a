import {
  calculateStackHeight,
  MAX_THICKNESS_MM,
  MIN_THICKNESS_MM,
  type RamReference,
} from "@bendline/bending";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Dialog } from "../../../common/components/Dialog";
import { Text } from "../../../common/components/Text";
import { ChoiceField } from "../../../common/fields/ChoiceField";
import { FormNumberField } from "../../../common/fields/FormNumberField";
import { SelectField } from "../../../common/fields/SelectField";
import { formatQuantity } from "../../../common/units/formatQuantity";
import type { Quantity } from "../../../common/units/quantities";
import { useUnits } from "../../../common/units/UnitsProvider";
import type { Tool } from "../../../services/api/records";
import { createRangeSchema } from "../numberSchema";

const MAX_READING_MM = 10_000;
const DIRECTIONS = ["rises", "falls"] as const;
const STEPS = [
  { name: "mount", fields: ["punch", "die"] },
  { name: "sheet", fields: ["thicknessMm"] },
  { name: "direction", fields: ["direction"] },
  { name: "contact", fields: ["readingMm"] },
] as const;

type Props = {
  tools: Tool[];
  /** How the controller shows Y. */
  reading: Quantity;
  onSubmit: (reference: RamReference) => void;
  onDismiss: () => void;
};

/** Guides the setup lead to one Y reading at sheet contact. Nothing is preselected. */
export function RamReferenceDialog({ tools, reading, onSubmit, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const { length, fineLength } = useUnits();
  const findTool = (id: string): Tool | undefined => tools.find((tool) => tool.id === id);
  const toolSchema = z
    .string()
    .transform(findTool)
    .pipe(z.custom<Tool>(Boolean, t("setup.reference.toolRequired")));
  const schema = z.object({
    punch: toolSchema,
    die: toolSchema,
    thicknessMm: createRangeSchema(t, fineLength, MIN_THICKNESS_MM, MAX_THICKNESS_MM),
    direction: z.enum(DIRECTIONS, t("setup.reference.directionRequired")),
    readingMm: createRangeSchema(t, reading, -MAX_READING_MM, MAX_READING_MM),
  });
  const { control, trigger, clearErrors, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { punch: "", die: "", thicknessMm: null, readingMm: null },
    mode: "onChange",
  });
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;

  const submitReference = handleSubmit(({ punch, die, thicknessMm, direction, readingMm }) =>
    onSubmit({
      readingMm,
      direction,
      stackHeightMm: calculateStackHeight(punch, die, thicknessMm),
    }),
  );

  async function goForward(): Promise<void> {
    if (isLastStep) return submitReference();
    if (await trigger(step.fields)) setStepIndex(stepIndex + 1);
  }

  function goBack(): void {
    clearErrors();
    setStepIndex(stepIndex - 1);
  }

  function describeHeight(tool: Tool | undefined): string | undefined {
    if (!tool) return undefined;
    const height = formatQuantity(tool.heightMm, length);
    return t(tool.hasTypicalValues ? "setup.reference.typicalHeight" : "setup.reference.height", {
      height,
    });
  }

  const fields = {
    mount: STEPS[0].fields.map((kind) => (
      <Controller
        key={kind}
        control={control}
        name={kind}
        render={({ field, fieldState }) => (
          <SelectField
            label={t(`setup.tools.kinds.${kind}`)}
            options={tools
              .filter((tool) => tool.kind === kind)
              .map((tool) => ({ value: tool.id, label: tool.name }))}
            placeholder={t("setup.choose")}
            value={field.value}
            helperText={describeHeight(findTool(field.value))}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    )),
    sheet: (
      <FormNumberField
        key="sheet"
        autoFocus
        control={control}
        name="thicknessMm"
        label={t("setup.reference.thickness")}
        quantity={fineLength}
      />
    ),
    direction: (
      <Controller
        control={control}
        name="direction"
        render={({ field, fieldState }) => (
          <ChoiceField
            label={t("setup.reference.direction")}
            options={DIRECTIONS.map((value) => ({
              value,
              label: t(`setup.reference.directions.${value}`),
            }))}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    ),
    contact: (
      <FormNumberField
        key="contact"
        autoFocus
        control={control}
        name="readingMm"
        label={t("setup.reference.reading")}
        quantity={reading}
        signMode="signed"
      />
    ),
  };

  return (
    <Dialog
      hasUnsavedInput
      title={t(`setup.reference.steps.${step.name}.title`)}
      onDismiss={onDismiss}
      actions={[
        { label: t("common.cancel"), variant: "neutralText", onPress: onDismiss },
        { label: t("common.back"), variant: "text", isDisabled: stepIndex === 0, onPress: goBack },
        {
          label: isLastStep ? t("common.save") : t("common.next"),
          onPress: () => void goForward(),
        },
      ]}
    >
      <Text variant="bodyLarge">
        <Text variant="titleMedium" color="primary">
          {t("setup.reference.progress", { step: stepIndex + 1, stepCount: STEPS.length })}
        </Text>
        {t(`setup.reference.steps.${step.name}.message`)}
      </Text>
      {fields[step.name]}
    </Dialog>
  );
}
