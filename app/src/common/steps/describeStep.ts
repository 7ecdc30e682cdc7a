import type { Issue } from "@bendline/bending";
import type { TFunction } from "i18next";

import type { Machine } from "../../services/api/records";
import type { IconName } from "../components/Icon";
import { formatRecordName } from "../text/formatRecordName";
import { convertAngle } from "../units/convertAngle";
import {
  formatExactQuantity,
  formatNumber,
  formatQuantity,
  formatSignedNumber,
} from "../units/formatQuantity";
import {
  FINE_LENGTH,
  LENGTH,
  PROGRAM_ANGLE,
  type LengthUnit,
  type Quantity,
} from "../units/quantities";
import { describeIssue, type TextContext } from "./describeIssue";
import type { PlannedStep } from "./plannedPart";

/** A value in the machine's unit. `converted` repeats it in the user's unit where that differs. */
export type AxisValue = { text: string; unit: string; converted?: string };

type Handling = { label: string; icon: IconName };

export type IssueMessage = { severity: Issue["severity"]; message: string };

/** A step as every screen, the shared text and the setup sheet show it. */
export type StepDescription = {
  /** The target, in the machine's angle convention. */
  angle: string;
  depth: AxisValue;
  backgauge: AxisValue;
  gaugeHeight: AxisValue;
  correction?: string;
  retract?: string;
  punch: string;
  die: string;
  handling?: Handling;
  issues: IssueMessage[];
};

function describeAxisValue(
  valueMm: number | null,
  quantities: Record<LengthUnit, Quantity>,
  machine: Machine,
  { t, lengthUnit }: TextContext,
): AxisValue {
  if (valueMm === null) return { text: t("common.noValue"), unit: "" };
  const quantity = quantities[machine.lengthUnit];
  return {
    text: formatNumber(valueMm, quantity),
    unit: quantity.symbol,
    converted:
      lengthUnit === machine.lengthUnit
        ? undefined
        : formatQuantity(valueMm, quantities[lengthUnit]),
  };
}

function describeHandling({ flip, rotate }: PlannedStep, t: TFunction): Handling | undefined {
  if (flip && rotate) return { label: t("steps.handling.both"), icon: "autorenew" };
  if (flip) return { label: t("steps.handling.flip"), icon: "flip-vertical" };
  return rotate ? { label: t("steps.handling.rotate"), icon: "rotate-360" } : undefined;
}

export function describeStep(
  step: PlannedStep,
  machine: Machine,
  context: TextContext,
): StepDescription {
  const { t } = context;
  const length = LENGTH[machine.lengthUnit];
  const punchName = formatRecordName(step.punch, t);
  return {
    angle: formatExactQuantity(
      convertAngle(step.bendAngleDeg, machine.angleConvention),
      PROGRAM_ANGLE,
    ),
    depth: describeAxisValue(step.depthMm, FINE_LENGTH, machine, context),
    backgauge: describeAxisValue(step.backgaugeMm, LENGTH, machine, context),
    gaugeHeight: describeAxisValue(step.gaugeHeightMm, LENGTH, machine, context),
    correction: step.backgaugeCorrectionMm
      ? t("steps.correction", { value: formatSignedNumber(step.backgaugeCorrectionMm, length) })
      : undefined,
    retract:
      step.retractMm > 0
        ? t("steps.retract", { length: formatQuantity(step.retractMm, length) })
        : undefined,
    punch: step.punchReversed ? t("steps.reversedPunch", { name: punchName }) : punchName,
    die: formatRecordName(step.die, t),
    handling: describeHandling(step, t),
    issues: step.issues.map((issue) => ({
      severity: issue.severity,
      message: describeIssue(issue, machine, context),
    })),
  };
}
