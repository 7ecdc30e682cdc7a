import type { TFunction } from "i18next";

import { COLUMNS } from "../../common/steps/columns";
import type { StepDescription } from "../../common/steps/describeStep";
import { getCells, type Program } from "./program";

function listStepLines(
  { columnLabels, columnHints }: Program,
  row: StepDescription,
  index: number,
  t: TFunction,
): string[] {
  const cells = getCells(row, index, t);
  const valueLines = COLUMNS.filter((column) => column !== "step").map((column) => {
    const { text, notes } = cells[column];
    const details = [columnHints[column], ...notes].filter(Boolean).join("; ");
    return `  ${columnLabels[column]}: ${text}${details && ` (${details})`}`;
  });
  const issueLines = row.issues.map(
    ({ severity, message }) => `  ${t(`program.issuePrefixes.${severity}`)}: ${message}`,
  );
  return ["", `${columnLabels.step} ${index + 1}`, ...issueLines, ...valueLines];
}

/** One block for each step, since a table loses its alignment in a messaging app. */
export function formatProgramText(program: Program, t: TFunction): string {
  const { title, subtitle, figures, error, depthStatus, rows } = program;
  return [
    title,
    subtitle,
    ...figures.map(({ label, value, suffix = "" }) => `${label}: ${value} ${suffix}`.trimEnd()),
    `${depthStatus.title}. ${depthStatus.message ?? ""}`.trimEnd(),
    ...(program.blankWarning
      ? [`${t("program.issuePrefixes.warning")}: ${program.blankWarning}`]
      : []),
    ...(error ? [`${t("program.issuePrefixes.error")}: ${error.title}. ${error.message}`] : []),
    ...rows.flatMap((row, index) => listStepLines(program, row, index, t)),
    "",
  ].join("\n");
}
