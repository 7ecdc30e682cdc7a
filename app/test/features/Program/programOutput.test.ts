import { createI18n } from "../../../src/common/i18n/createI18n";
import { COLUMNS } from "../../../src/common/steps/columns";
import { createProgram } from "../../../src/features/Program/program";
import { formatProgramText } from "../../../src/features/Program/programText";
import { renderSetupSheet } from "../../../src/features/Program/sheet/setupSheet";
import { createTestPlan } from "../../support/createTestPlan";
import {
  createCollidingRecords,
  createPartRecords,
  createPlannedRecords,
} from "../../support/partRecords";
import {
  createDie,
  createFlanges,
  createMachine,
  createMaterial,
  createPart,
  createPunch,
  createSequence,
  createStep,
} from "../../support/recordFactories";

const context = { t: createI18n().t, lengthUnit: "mm" };

function renderText(records) {
  return formatProgramText(createProgram(createTestPlan(records), undefined, context), context.t);
}

function renderSheet(records) {
  const planned = createTestPlan(records);
  return renderSetupSheet(planned, createProgram(planned, undefined, context), "Jan 5", context);
}

/** An offset whose second step gauges against a flange that points down. */
function createRetractingRecords() {
  const steps = [createStep(), createStep({ order: 1, bendIndex: 1 })];
  return createPartRecords({ flanges: createFlanges([25, 40, 50], [90, -90]) }, [
    createSequence({ steps }),
  ]);
}

describe.each([
  ["text", renderText],
  ["setup sheet", renderSheet],
])("the %s", (_, renderOutput) => {
  it("repeats a step's error", () => {
    expect(renderOutput(createCollidingRecords())).toContain("Flange 1 hits the punch.");
  });

  it("repeats a step's retract", () => {
    expect(renderOutput(createRetractingRecords())).toMatch(/Retract \d+\.\d\d mm/);
  });

  it("marks R as a hand setting on a machine without that axis", () => {
    const machines = [createMachine({ hasGaugeHeightAxis: false })];

    expect(renderOutput(createPlannedRecords({ machines }))).toContain("set by hand");
  });
});

test.each([
  ["inside", "120.0°"],
  ["bend", "60.0°"],
])("shows the %s target angle without overbend", (angleConvention, expectedAngle) => {
  const records = createPlannedRecords({
    machines: [createMachine({ angleConvention })],
    parts: [createPart({ flanges: createFlanges([50, 100, 50], [60]) })],
  });

  expect(renderText(records)).toContain(`Angle: ${expectedAngle} (${angleConvention})`);
});

test.each([
  ["tonne", 1000, "Force: 16.1 of 100.0 t"],
  ["usTon", 1000, "Force: 17.7 of 110.2 US tons"],
  ["kilonewton", undefined, "Force: 158 kN/m, up to 6226 mm long"],
])("states the force in %s", (forceUnit, bendLengthMm, expectedLine) => {
  const records = createPlannedRecords({
    machines: [createMachine({ forceUnit })],
    parts: [createPart({ bendLengthMm })],
  });

  expect(renderText(records)).toContain(expectedLine);
});

test("escapes every name on the setup sheet", () => {
  const name = `<img src="x">`;
  const columnLabels = Object.fromEntries(COLUMNS.map((column) => [column, name]));
  const records = createPlannedRecords({
    parts: [createPart({ name })],
    materials: [createMaterial({ name })],
    machines: [createMachine({ name, columnLabels })],
    tools: [createPunch({ name }), createDie({ name })],
  });

  const sheet = renderSheet(records);

  expect(sheet).not.toContain("<img");
  expect(sheet).toContain("&#60;img src=&#34;x&#34;&#62;");
});
