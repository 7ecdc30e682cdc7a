import {
  analyzePart,
  calculateForce,
  calculateMaxBendLength,
  calculateMaxForce,
  type RamReference,
} from "@bendline/bending";
import type { TFunction } from "i18next";

import { COLUMNS } from "../../common/steps/columns";
import { describeIssue, type TextContext } from "../../common/steps/describeIssue";
import type { StepDescription } from "../../common/steps/describeStep";
import type { PlannedPart, PlannedStep } from "../../common/steps/plannedPart";
import { describeSheet } from "../../common/text/describeSheet";
import { formatRecordName } from "../../common/text/formatRecordName";
import {
  formatExactQuantity,
  formatNumber,
  formatQuantity,
  formatSignedNumber,
} from "../../common/units/formatQuantity";
import { FINE_LENGTH, FORCE, LENGTH, LINEAR_LOAD } from "../../common/units/quantities";
import { describeScaledStep } from "./depthScale";

export type Column = (typeof COLUMNS)[number];

type Figure = { label: string; value: string; suffix?: string };

/** What Program, the shared text and the setup sheet all say. */
export type Program = {
  title: string;
  subtitle: string;
  figures: Figure[];
  columnLabels: Record<Column, string>;
  columnHints: Partial<Record<Column, string>>;
  rows: StepDescription[];
  /** Present for an invalid program. */
  error?: { title: string; message: string };
  /** Present when the blank is far from the flat length. */
  blankWarning?: string;
  depthStatus: { isCorrected: boolean; title: string; message?: string };
};

function listFigures(
  { input: { part, machine }, plan, steps }: PlannedPart,
  differenceMm: number,
  { t, lengthUnit }: TextContext,
): Figure[] {
  const length = LENGTH[lengthUnit];
  const wholeLength = { ...length, decimals: 0 };
  const { forceUnit = "tonne" } = machine;
  const forceKnPerM = Math.max(...steps.map((step) => step.forceKnPerM));
  const forceKn = calculateForce(forceKnPerM, part.bendLengthMm);
  const maxLengthMm =
    Math.floor(calculateMaxBendLength(machine, forceKnPerM) / length.scale) * length.scale;
  const force =
    forceKn === undefined
      ? {
          value: formatNumber(forceKnPerM, LINEAR_LOAD[forceUnit]),
          suffix: t("program.linearForceSuffix", {
            unit: LINEAR_LOAD[forceUnit].symbol,
            maxLength: formatQuantity(maxLengthMm, wholeLength),
          }),
        }
      : {
          value: formatNumber(forceKn, FORCE[forceUnit]),
          suffix: t("program.forceSuffix", {
            maxForce: formatQuantity(calculateMaxForce(machine), FORCE[forceUnit]),
          }),
        };
  return [
    { label: t("steps.machine"), value: formatRecordName(machine, t) },
    {
      label: t("program.blank"),
      value: formatNumber(part.blankLengthMm ?? plan.flatLengthMm, length),
      suffix:
        part.bendLengthMm === undefined
          ? length.symbol
          : t("program.blankSuffix", {
              bendLength: formatExactQuantity(part.bendLengthMm, wholeLength),
            }),
    },
    ...(differenceMm === 0
      ? []
      : [
          {
            label: t("program.difference"),
            value: formatSignedNumber(differenceMm, length),
            suffix: length.symbol,
          },
        ]),
    { label: t("program.force"), ...force },
  ];
}

function describeDepthStatus(steps: readonly PlannedStep[], t: TFunction): Program["depthStatus"] {
  const countsByTools = new Map(
    steps.map((step) => [`${step.punchId}/${step.dieId}`, step.testBendCount]),
  );
  const count = [...countsByTools.values()].reduce((sum, value) => sum + value, 0);
  if (count === 0)
    return {
      isCorrected: false,
      title: t("program.depthStatus.calculated"),
      message: t("program.depthStatus.calculatedHelp"),
    };

  const stepNumbers = steps
    .flatMap(({ testBendCount }, index) => (testBendCount === 0 ? index + 1 : []))
    .join(", ");
  return {
    isCorrected: stepNumbers === "",
    title: t("program.depthStatus.corrected", { count }),
    message: stepNumbers === "" ? undefined : t("program.depthStatus.partly", { stepNumbers }),
  };
}

/** With `reference`, Y is on the machine's scale. */
export function createProgram(
  planned: PlannedPart,
  reference: RamReference | undefined,
  context: TextContext,
): Program {
  const { t, lengthUnit } = context;
  const {
    input: { part, material, machine },
    plan,
    steps,
  } = planned;
  const unit = LENGTH[machine.lengthUnit].symbol;
  const { adjustment } = analyzePart(planned.input, steps);
  const planMessages = plan.issues.map((issue) => describeIssue(issue, machine, context));
  return {
    title: part.name,
    subtitle: describeSheet(material, part.thicknessMm, FINE_LENGTH[lengthUnit], t),
    figures: listFigures(planned, adjustment.differenceMm, context),
    blankWarning: adjustment.issues.some(({ code }) => code === "largeDifference")
      ? t("adjust.issues.largeDifference")
      : undefined,
    columnLabels: machine.columnLabels,
    columnHints: {
      angle: t(`program.hints.angle.${machine.angleConvention}`),
      depth: t(`program.hints.${reference ? "machineDepth" : "contactDepth"}`, { unit }),
      backgauge: unit,
      r: t(`program.hints.${machine.hasGaugeHeightAxis ? "gaugeHeight" : "manualGaugeHeight"}`, {
        unit,
      }),
    },
    rows: steps.map((step) => describeScaledStep(step, machine, reference, context)),
    error: plan.isValid
      ? undefined
      : {
          title: t("program.invalid.title"),
          message: planMessages.join(" ") || t("program.invalid.message"),
        },
    depthStatus: describeDepthStatus(steps, t),
  };
}

/** A cell's value, and the notes that belong beside it. */
export type Cell = { text: string; notes: string[] };

export function getCells(row: StepDescription, index: number, t: TFunction): Record<Column, Cell> {
  function createCell(text: string, ...notes: (string | undefined)[]): Cell {
    return { text, notes: notes.filter((note) => note !== undefined) };
  }

  return {
    step: createCell(String(index + 1)),
    angle: createCell(row.angle),
    depth: createCell(row.depth.text, row.depth.converted),
    backgauge: createCell(row.backgauge.text, row.backgauge.converted, row.correction, row.retract),
    r: createCell(row.gaugeHeight.text, row.gaugeHeight.converted),
    punch: createCell(row.punch),
    die: createCell(row.die),
    flip: createCell(row.handling?.label ?? t("common.noValue")),
  };
}
