import type { ReactNode } from "react";

import { SelectField } from "../../../common/fields/SelectField";
import { describeStep } from "../../../common/steps/describeStep";
import type { PlannedPart } from "../../../common/steps/plannedPart";
import { useTextContext } from "../../../common/steps/useTextContext";
import { joinDetails } from "../../../common/text/joinDetails";

type Props = { planned: PlannedPart; stepIndex: number; onChange: (stepIndex: number) => void };

export function StepField({ planned: { input, steps }, stepIndex, onChange }: Props): ReactNode {
  const context = useTextContext();
  const { t } = context;
  const options = steps.map((step, index) => {
    const { angle, punch, die } = describeStep(step, input.machine, context);
    return { value: index, label: joinDetails(String(index + 1), angle, punch, die) };
  });
  return (
    <SelectField
      label={t("program.testBend.step")}
      options={options}
      value={stepIndex}
      onChange={onChange}
    />
  );
}
