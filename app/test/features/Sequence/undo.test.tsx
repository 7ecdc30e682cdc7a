import { setBackgaugeCorrection } from "@bendline/bending";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createPartRecords, createPlannedRecords } from "../../support/partRecords";
import { createSequence } from "../../support/recordFactories";
import { pressButton, renderPartStep } from "../../support/renderApp";

async function selectStep(name) {
  await fireEvent.press(await screen.findByRole("tab", { name }));
}

test("undoes an edit after a visit to Simulate", async () => {
  await renderPartStep("Sequence", { records: createPlannedRecords() });
  await pressButton("Gauge other end");
  await selectStep("Simulate");
  await selectStep("Sequence");

  await pressButton("Undo");

  await waitFor(() => expect(screen.getAllByLabelText("X 47.97")).toHaveLength(2));
});

test("does not undo across another device's edit", async () => {
  const { server } = await renderPartStep("Sequence", { records: createPlannedRecords() });
  await pressButton("Gauge other end");
  await waitFor(() => expect(server.findRecord("sequences", "sequence-1").version).toBe(2));
  const sequence = server.findRecord("sequences", "sequence-1");

  server.saveRecord("sequences", {
    ...sequence,
    steps: setBackgaugeCorrection(sequence.steps, 1, 1),
  });
  await screen.findByLabelText("X 48.97");

  expect(screen.getByRole("button", { name: "Undo" })).toBeDisabled();
});

test("undoes the radius that a fix has set", async () => {
  await renderPartStep("Sequence", {
    records: createPartRecords({ insideRadiusOverrideMm: 0.5 }, [createSequence()]),
  });
  await pressButton("Set the radius to 0.80 mm");

  await pressButton("Undo");
  await selectStep("Size");

  expect(await screen.findByLabelText("Inside radius")).toHaveDisplayValue("0.50");
});
