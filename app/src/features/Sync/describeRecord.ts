import { calculateBounds, calculateMaxForce } from "@bendline/bending";
import type { TFunction } from "i18next";

import { COLUMNS } from "../../common/steps/columns";
import {
  describeReferences,
  getEndReferences,
  isOutsideLength,
} from "../../common/text/describeReferences";
import { joinDetails } from "../../common/text/joinDetails";
import {
  formatExactQuantity,
  formatNumber,
  formatQuantity,
  formatSignedNumber,
} from "../../common/units/formatQuantity";
import {
  ANGLE,
  COUNT,
  FORCE,
  LINEAR_LOAD,
  RATIO,
  type Quantity,
} from "../../common/units/quantities";
import type {
  Collection,
  Machine,
  Material,
  Part,
  RecordOf,
  Sequence,
  TestBend,
  Tool,
} from "../../services/api/records";

export type DescriptionContext = {
  t: TFunction;
  length: Quantity;
  /** The names of the shop's materials, machines and tools. */
  namesById: ReadonlyMap<string, string>;
};

/** Display text by field label. An absent value is undefined. */
type Description = Record<string, string | undefined>;

export type Difference = { label: string; localText?: string; serverText?: string };

const MACHINE_LENGTHS = [
  "ramThicknessMm",
  "tableWidthMm",
  "fingerHeightMm",
  "gaugeFingerOffsetMm",
  "backgaugeMinMm",
  "backgaugeMaxMm",
  "gaugeHeightMinMm",
  "gaugeHeightMaxMm",
] as const;
const TOOL_LENGTHS = ["tipRadiusMm", "heightMm", "dieOpeningMm", "dieShoulderRadiusMm"] as const;

function formatValue(value: number | null | undefined, quantity: Quantity): string | undefined {
  return typeof value === "number" ? formatExactQuantity(value, quantity) : undefined;
}

function describePart(part: Part, { t, length, namesById }: DescriptionContext): Description {
  const references = part.flanges.map((_, index) => getEndReferences(part.flanges, index));
  const flanges = part.flanges.map((flange, index) => [
    t("sync.fields.flange", { number: index + 1 }),
    joinDetails(
      formatValue(flange.lengthMm, length),
      !isOutsideLength(references[index]) && describeReferences(references[index], t),
      flange.bendAngleDeg !== undefined &&
        t(`part.bend.${flange.direction}`, {
          angle: formatExactQuantity(flange.bendAngleDeg, ANGLE),
        }),
      flange.critical && t("adjust.critical"),
    ),
  ]);
  return {
    [t("common.name")]: part.name,
    [t("size.material")]: namesById.get(part.materialId),
    [t("size.thickness")]: formatValue(part.thicknessMm, length),
    [t("size.insideRadius")]: formatValue(part.insideRadiusOverrideMm, length),
    [t("size.bendLength")]: formatValue(part.bendLengthMm, length),
    [t("program.blank")]: formatValue(part.blankLengthMm, length),
    ...Object.fromEntries(flanges),
  };
}

function describeSequence(
  sequence: Sequence,
  { t, length, namesById }: DescriptionContext,
): Description {
  const steps = sequence.steps.map((step, index) => [
    t("steps.step", { number: index + 1 }),
    joinDetails(
      t("steps.bend", { number: step.bendIndex + 1 }),
      t(`steps.gaugeSides.${step.gaugeSide}`),
      namesById.get(step.punchId),
      step.punchReversed && t("steps.reversed"),
      namesById.get(step.dieId),
      step.backgaugeMm !== null &&
        t("steps.backgaugeValue", { value: formatNumber(step.backgaugeMm, length) }),
      step.depthMm !== null && t("steps.depthValue", { value: formatNumber(step.depthMm, length) }),
      step.backgaugeCorrectionMm !== undefined &&
        t("steps.correction", { value: formatSignedNumber(step.backgaugeCorrectionMm, length) }),
    ),
  ]);
  return {
    [t("common.name")]: sequence.name,
    [t("steps.machine")]: namesById.get(sequence.machineId),
    ...Object.fromEntries(steps),
  };
}

function describeMachine(machine: Machine, { t, length }: DescriptionContext): Description {
  const { ramReference, forceUnit = "tonne", columnLabels } = machine;
  return {
    [t("common.name")]: machine.name,
    [t("setup.machines.fields.maxTonnage")]: formatValue(
      calculateMaxForce(machine),
      FORCE[forceUnit],
    ),
    ...Object.fromEntries(
      MACHINE_LENGTHS.map((field) => [
        t(`setup.machines.fields.${field}`),
        formatValue(machine[field], length),
      ]),
    ),
    [t("setup.machines.fields.hasGaugeHeightAxis")]: machine.hasGaugeHeightAxis
      ? t("sync.fields.yes")
      : t("sync.fields.no"),
    [t("setup.machines.fields.lengthUnit")]: t(`setup.machines.choices.${machine.lengthUnit}`),
    [t("setup.machines.fields.angleConvention")]: t(
      `setup.machines.choices.${machine.angleConvention}`,
    ),
    ...Object.fromEntries(
      COLUMNS.map((column) => [t(`setup.machines.columnLabels.${column}`), columnLabels[column]]),
    ),
    [t("setup.reference.title")]:
      ramReference &&
      t(`setup.reference.summary.${ramReference.direction}`, {
        reading: formatQuantity(ramReference.readingMm, length),
        stack: formatQuantity(ramReference.stackHeightMm, length),
      }),
  };
}

function describeTool(tool: Tool, { t, length }: DescriptionContext): Description {
  const { minX, maxX } = calculateBounds(tool.profilePolygon);
  return {
    [t("common.name")]: tool.name,
    [t(`setup.tools.angles.${tool.kind}`)]: formatValue(tool.angleDeg, ANGLE),
    ...Object.fromEntries(
      TOOL_LENGTHS.map((field) => [
        t(`setup.tools.fields.${field}`),
        formatValue(tool[field], length),
      ]),
    ),
    [t("setup.tools.fields.maxLoadKnPerM")]: formatValue(
      tool.maxLoadKnPerM,
      LINEAR_LOAD.kilonewton,
    ),
    [t("sync.fields.outline")]: t("sync.fields.outlineValue", {
      pointCount: tool.profilePolygon.length,
      width: formatQuantity(maxX - minX, length),
    }),
  };
}

function describeMaterial(material: Material, { t }: DescriptionContext): Description {
  return {
    [t("common.name")]: material.name,
    [t("setup.materials.fields.tensileMPa")]: formatValue(material.tensileMPa, {
      ...COUNT,
      symbol: "MPa",
    }),
    [t("setup.materials.fields.kFactor")]: formatValue(material.kFactor, RATIO),
    [t("setup.materials.fields.radiusFactor")]: formatValue(material.radiusFactor, RATIO),
    [t("setup.materials.fields.springbackDeg")]: formatValue(material.springbackDeg, ANGLE),
    [t("setup.materials.fields.gaugeTable")]: t(
      `setup.materials.gaugeTables.${material.gaugeTable ?? "none"}`,
    ),
  };
}

function describeTestBend(testBend: TestBend, { t, length }: DescriptionContext): Description {
  return {
    [t("sync.fields.depth")]: formatValue(testBend.depthMm, length),
    [t("sync.fields.measuredAngle")]: formatValue(testBend.measuredBendAngleDeg, ANGLE),
  };
}

const DESCRIBERS: {
  [Name in Collection]: (record: RecordOf<Name>, context: DescriptionContext) => Description;
} = {
  parts: describePart,
  sequences: describeSequence,
  machines: describeMachine,
  tools: describeTool,
  materials: describeMaterial,
  testBends: describeTestBend,
};

export function listDifferences<Name extends Collection>(
  collection: Name,
  localRecord: RecordOf<Name>,
  serverRecord: RecordOf<Name>,
  context: DescriptionContext,
): Difference[] {
  const local = DESCRIBERS[collection](localRecord, context);
  const server = DESCRIBERS[collection](serverRecord, context);
  return Object.keys({ ...local, ...server })
    .filter((label) => local[label] !== server[label])
    .map((label) => ({ label, localText: local[label], serverText: server[label] }));
}
