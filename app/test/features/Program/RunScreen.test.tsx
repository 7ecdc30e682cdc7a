import { screen, waitFor } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";

import { createCollidingRecords, createPlannedRecords } from "../../support/partRecords";
import { createMachine, createSequence, createStep } from "../../support/recordFactories";
import { enterNumber, pressButton, renderPartStep } from "../../support/renderApp";

jest.mock("expo-keep-awake");

async function startRun(records = createPlannedRecords(), options = {}) {
  const app = await renderPartStep("Run", { records, ...options });
  await pressButton("Start");
  return app;
}

async function finishPiece() {
  await pressButton("Next bend");
  await pressButton("Finish piece");
}

test.each(["tablet", "phone"])("shows the first step's values on a %s", async (windowSize) => {
  await startRun(createPlannedRecords(), { windowSize });

  expect(await screen.findByLabelText("X: 47.97 mm")).toBeOnTheScreen();
  expect(screen.getByLabelText("Y: 6.35 mm")).toBeOnTheScreen();
});

test("keeps the screen awake", async () => {
  useKeepAwake.mockClear();

  await startRun();

  expect(useKeepAwake).toHaveBeenCalled();
});

test("refuses an invalid sequence", async () => {
  await renderPartStep("Run", { records: createCollidingRecords() });

  expect(await screen.findByText("Flange 1 hits the punch.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Start" })).toBeNull();
});

test("refuses a blank that makes a flange too short", async () => {
  await renderPartStep("Run", { records: createPlannedRecords() });

  await enterNumber("Blank length in hand", "30");

  expect(screen.getByRole("button", { name: "Start" })).toBeDisabled();
});

test("counts pieces up to the entered number", async () => {
  await renderPartStep("Run", { records: createPlannedRecords() });
  await enterNumber("Pieces (optional)", "2");
  await pressButton("Start");

  await finishPiece();
  await finishPiece();

  expect(await screen.findByRole("heading", { name: "2 of 2 done" })).toBeOnTheScreen();
});

test("announces the tool change back to the first step's tools", async () => {
  const steps = [
    createStep(),
    createStep({ order: 1, bendIndex: 1, gaugeSide: "end", punchId: "punch-gooseneck" }),
  ];
  await startRun({ ...createCollidingRecords(), sequences: [createSequence({ steps })] });

  await finishPiece();

  expect(await screen.findByText("Change to Straight 85° and V16 85°")).toBeOnTheScreen();
});

test("applies the operator's own test bend at once", async () => {
  await startRun();

  await pressButton("Angle is off");
  await enterNumber("Measured inside angle", "92");
  await pressButton("Save");

  expect(await screen.findByLabelText("Y: 6.52 mm")).toBeOnTheScreen();
});

test("saves a length correction in the part's sequence", async () => {
  const { server } = await startRun();

  await pressButton("Length is off");
  await enterNumber("Measured length", "49.7");
  await pressButton("Save");

  expect(await screen.findByLabelText("X: 48.27 mm")).toBeOnTheScreen();
  await waitFor(() =>
    expect(server.findRecord("sequences", "sequence-1").steps[0].backgaugeCorrectionMm).toBe(0.3),
  );
});

test("hides Y on a referenced machine until the tools are checked", async () => {
  const ramReference = { readingMm: 200, direction: "rises", stackHeightMm: 182 };

  await startRun(createPlannedRecords({ machines: [createMachine({ ramReference })] }));

  expect(await screen.findByLabelText("Y: —")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Next bend" })).toBeNull();
});

test("resumes from Parts at its step", async () => {
  await startRun();
  await pressButton("Next bend");
  await pressButton("Back");
  await screen.findByText("Step 2 of 2 · piece 1 · blank 191.88 mm");

  await pressButton("Resume");

  expect(await screen.findByRole("heading", { name: "Step 2 of 2" })).toBeOnTheScreen();
});
