import { screen } from "@testing-library/react-native";

import { createSetupRecords, createTestBend } from "../../support/recordFactories";
import { measureDrawings, pressButton } from "../../support/renderApp";
import { pressDialogButton, renderSetup } from "./renderSetup";

function renderTestBends(testBends, options = {}) {
  return renderSetup("testBends", { records: { ...createSetupRecords(), testBends }, ...options });
}

it("groups test bends by thickness", async () => {
  await renderTestBends([
    createTestBend(),
    createTestBend({ id: "test-bend-2", thicknessMm: 1.5 }),
  ]);
  await measureDrawings();

  expect(screen.getAllByLabelText(/^Mild steel · (1\.50|2\.00) mm/)).toHaveLength(2);
});

it("marks a test bend that a newer one within 5° has replaced", async () => {
  await renderTestBends([
    createTestBend({ measuredAt: "2026-01-01T08:00:00.000Z" }),
    createTestBend({
      id: "test-bend-2",
      measuredBendAngleDeg: 90,
      measuredAt: "2026-01-02T08:00:00.000Z",
    }),
  ]);

  const statuses = await screen.findAllByText(/^(In use|Replaced by a newer one)$/);

  expect(statuses.map(({ props }) => props.children)).toEqual([
    "In use",
    "Replaced by a newer one",
  ]);
});

it("marks a test bend whose tools have changed", async () => {
  await renderTestBends([createTestBend({ setupFingerprint: "00000000-00000000-00000000" })]);

  expect(await screen.findByText("Tools or Y reference changed")).toBeOnTheScreen();
});

it("deletes a test bend after confirmation", async () => {
  await renderTestBends([createTestBend()]);

  await pressButton("Delete 92° at 6.35 mm");
  await pressDialogButton("Delete this test bend?", "Delete");

  expect(await screen.findByText("No test bends yet")).toBeOnTheScreen();
});

it("lets an operator delete only their own test bends", async () => {
  const otherTestBend = createTestBend({
    id: "test-bend-2",
    ownerId: "user-2",
    measuredBendAngleDeg: 45,
    depthMm: 3,
  });
  await renderTestBends([createTestBend(), otherTestBend], { role: "operator" });

  expect(await screen.findByLabelText("Delete 92° at 6.35 mm")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Delete 135° at 3.00 mm")).toBeNull();
});
