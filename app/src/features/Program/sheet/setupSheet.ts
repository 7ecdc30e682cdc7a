import { analyzePart, calculateBounds } from "@bendline/bending";
import type { TFunction } from "i18next";

import { buildStepShapes, fitStepView } from "../../../common/drawings/machine/stepShapes";
import {
  BLANK_DRAWING_HEIGHT,
  buildBlankShapes,
} from "../../../common/drawings/profile/blankShapes";
import { buildDimensionedProfile } from "../../../common/drawings/profile/dimensionedProfile";
import { createToolShape } from "../../../common/drawings/toolShape";
import { fitViewport } from "../../../common/drawings/viewport";
import { COLUMNS } from "../../../common/steps/columns";
import type { TextContext } from "../../../common/steps/describeIssue";
import type { StepDescription } from "../../../common/steps/describeStep";
import type { PlannedPart, PlannedStep } from "../../../common/steps/plannedPart";
import {
  describeReferences,
  getEndReferences,
  isOutsideLength,
} from "../../../common/text/describeReferences";
import { formatRecordName } from "../../../common/text/formatRecordName";
import { joinDetails } from "../../../common/text/joinDetails";
import { formatNumber, formatQuantity } from "../../../common/units/formatQuantity";
import { LENGTH } from "../../../common/units/quantities";
import { createAdjustedProfile } from "../../../context/part/adjustedProfile";
import type { Tool } from "../../../services/api/records";
import { getCells, type Program } from "../program";
import { html, type Markup } from "./markup";
import { PRINT_PALETTE, renderSvg } from "./renderSvg";
import { SHEET_STYLES } from "./sheetStyles";

const PAGE_WIDTH = 700;
const PROFILE_SIZE = { width: PAGE_WIDTH, height: 230 };
const STEP_SIZE = { width: 120, height: 76 };
const TOOL_SIZE = { width: 44, height: 52 };
const STEP_MAX_REACH = 1.2;

function renderProfile({ input, steps }: PlannedPart, { t, lengthUnit }: TextContext): Markup {
  const length = LENGTH[lengthUnit];
  const { flanges } = input.part;
  const { shapes } = buildDimensionedProfile(
    createAdjustedProfile(input, steps, input.machine.angleConvention, { t, lengthUnit }),
    PROFILE_SIZE,
    PRINT_PALETTE,
  );
  const referenceNotes = flanges.flatMap((_, index) => {
    const references = getEndReferences(flanges, index);
    return isOutsideLength(references)
      ? []
      : t("program.sheet.referenceNote", {
          number: index + 1,
          references: describeReferences(references, t),
        });
  });
  const notes = [
    ...(flanges.some(({ critical }) => critical) ? [t("program.sheet.criticalNote")] : []),
    t("program.sheet.outsideNote"),
    ...referenceNotes,
  ];
  return html`<h2>${t("program.sheet.profile", { unit: length.symbol })}</h2>
    ${renderSvg(shapes, PROFILE_SIZE)}<small>${notes.join(" ")}</small>`;
}

function renderBlank({ input, steps }: PlannedPart, { t, lengthUnit }: TextContext): Markup {
  const length = LENGTH[lengthUnit];
  const { adjustment, bendLinesMm } = analyzePart(input, steps);
  const blank = {
    lengthMm: adjustment.blankLengthMm,
    bendLines: bendLinesMm.map((positionMm) => ({
      positionMm,
      text: formatNumber(positionMm, length),
    })),
    regions: input.part.flanges.map(({ critical }, index) => ({
      text: String(index + 1),
      fill: critical ? PRINT_PALETTE.highlightLabel : PRINT_PALETTE.machine,
      textFill: PRINT_PALETTE.text,
    })),
    lineColor: PRINT_PALETTE.text,
  };
  return html`<h2>${t("program.sheet.blank", { unit: length.symbol })}</h2>
    ${renderSvg(buildBlankShapes(blank, PAGE_WIDTH), { width: PAGE_WIDTH, height: BLANK_DRAWING_HEIGHT })}`;
}

function renderTool(tool: Tool, { t, lengthUnit }: TextContext): Markup {
  const shape = createToolShape(
    tool.profilePolygon,
    fitViewport(calculateBounds(tool.profilePolygon), TOOL_SIZE, 1),
  );
  const height = formatQuantity(tool.heightMm, LENGTH[lengthUnit]);
  return html`<div class="tool">
    ${renderSvg([shape], TOOL_SIZE)}
    <div>
      ${formatRecordName(tool, t)}<small>${t("program.sheet.toolHeight", { height })}</small>
    </div>
  </div>`;
}

function renderStep(step: PlannedStep, row: StepDescription, index: number, t: TFunction): Markup {
  const cells = getCells(row, index, t);
  const shapes = buildStepShapes(
    step,
    "formed",
    fitStepView(step, STEP_MAX_REACH, STEP_SIZE, PRINT_PALETTE),
  );
  const valueCells = COLUMNS.map(
    (column) =>
      html`<td class="${column}">
        ${cells[column].text}${cells[column].notes.map((note) => html`<small>${note}</small>`)}
      </td>`,
  );
  const issueRows = row.issues.map(
    ({ severity, message }) =>
      html`<tr>
        <td class="${severity}" colspan="${COLUMNS.length + 1}">
          ${t(`program.issuePrefixes.${severity}`)}: ${message}
        </td>
      </tr>`,
  );
  return html`<tbody>
    <tr>
      ${valueCells[0]}
      <td>${renderSvg(shapes, STEP_SIZE)}</td>
      ${valueCells.slice(1)}
    </tr>
    ${issueRows}
  </tbody>`;
}

/** A self-contained HTML document for printing. */
export function renderSetupSheet(
  planned: PlannedPart,
  program: Program,
  dateText: string,
  context: TextContext,
): string {
  const { t } = context;
  const { title, subtitle, figures, error, depthStatus, columnLabels, columnHints, rows } = program;
  const tools = [...new Set(planned.steps.flatMap(({ punch, die }) => [punch, die]))];
  const headerCells = COLUMNS.map(
    (column) =>
      html`<th class="${column}">${columnLabels[column]}<small>${columnHints[column]}</small></th>`,
  );
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=${PAGE_WIDTH}" />
        <title>${title}</title>
        ${SHEET_STYLES}
      </head>
      <body>
        <small>${joinDetails(t("common.appName"), t("program.sheet.title"), dateText)}</small>
        <h1>${title}</h1>
        <div class="row">
          <div><small>${t("size.sheet.title")}</small>${subtitle}</div>
          ${figures.map(({ label, value, suffix }) => html`<div><small>${label}</small>${value} ${suffix}</div>`)}
        </div>
        ${error && html`<p class="error">${error.title}. ${error.message}</p>`}
        ${program.blankWarning && html`<p class="warning">${program.blankWarning}</p>`}
        ${renderProfile(planned, context)} ${renderBlank(planned, context)}
        <h2>${t("program.sheet.tools")}</h2>
        <div class="row">${tools.map((tool) => renderTool(tool, context))}</div>
        <h2>${t("part.steps.Program")}</h2>
        <p>${depthStatus.title}. ${depthStatus.message}</p>
        <table>
          <thead>
            <tr>
              ${headerCells[0]}
              <th></th>
              ${headerCells.slice(1)}
            </tr>
          </thead>
          ${planned.steps.map((step, index) => renderStep(step, rows[index], index, t))}
        </table>
      </body>
    </html>`.source;
}
