import { act, screen } from "@testing-library/react-native";

import { createPlannedRecords } from "../../support/partRecords";
import {
  createDie,
  createFlanges,
  createMachine,
  createPart,
  createPunch,
  createSequence,
  createStep,
} from "../../support/recordFactories";
import { enterNumber, pressButton, renderPartStep } from "../../support/renderApp";

async function startRun(records = createPlannedRecords()) {
  const app = await renderPartStep("Run", { records });
  await pressButton("Start");
  return app;
}

async function saveOnServer(server, collection, record) {
  server.saveRecord(collection, record);
  await screen.findByText("This program was changed");
}

test("keeps its values when a synced edit arrives", async () => {
  const { server } = await startRun();

  await saveOnServer(server, "machines", createMachine({ gaugeFingerOffsetMm: 1 }));

  expect(screen.getByLabelText("X: 47.97 mm")).toBeOnTheScreen();
});

test.each([
  ["Use the new values", "48.97"],
  ["Keep the current values", "47.97"],
])("offers a synced edit once the piece is finished: %s", async (choice, expectedBackgauge) => {
  const { server } = await startRun();
  await pressButton("Next bend");
  await saveOnServer(server, "machines", createMachine({ gaugeFingerOffsetMm: 1 }));

  await pressButton("Finish piece");
  await pressButton(choice);

  expect(await screen.findByLabelText(`X: ${expectedBackgauge} mm`)).toBeOnTheScreen();
});

test("asks for the blank again when the flat length has changed", async () => {
  const { server } = await startRun();
  await saveOnServer(server, "parts", createPart({ flanges: createFlanges([60, 150, 50]) }));

  for (const label of ["Review the change", "Use the new values", "Start"])
    await pressButton(label);

  expect(await screen.findByLabelText("X: 57.97 mm")).toBeOnTheScreen();
});

test("offers a variant that was made active elsewhere", async () => {
  const { server } = await startRun();
  const steps = [
    createStep({ gaugeSide: "end" }),
    createStep({ order: 1, bendIndex: 1, gaugeSide: "end" }),
  ];
  await saveOnServer(server, "sequences", createSequence({ id: "sequence-2", steps }));

  await pressButton("Review the change");

  expect(await screen.findByText(/X 47.97 → X 143.91/)).toBeOnTheScreen();
});

test("ignores the blank of another device's run", async () => {
  const { server, shop } = await startRun();
  server.saveRecord("parts", createPart({ blankLengthMm: 200 }));
  await act(() => shop.sync.syncNow());

  await pressButton("Next bend");
  await pressButton("Finish piece");

  expect(await screen.findByText("piece 2")).toBeOnTheScreen();
});

describe("after the Y reference has changed", () => {
  beforeEach(async () => {
    const ramReference = { readingMm: 150, direction: "rises", stackHeightMm: 182 };
    const { server } = await startRun(
      createPlannedRecords({ machines: [createMachine({ ramReference })] }),
    );
    await pressButton("Check tools");
    await pressButton("It reads 150.00");
    await screen.findByLabelText("Y: 156.35 mm");
    server.saveRecord(
      "machines",
      createMachine({ ramReference: { ...ramReference, readingMm: 135 } }),
    );
  });

  it("hides the old Y", async () => {
    expect(await screen.findByLabelText("Y: —")).toBeOnTheScreen();
  });

  it("does not offer to keep it", async () => {
    await pressButton("Review the change");

    expect(await screen.findAllByText("Y 156.35 → Y 141.35")).toHaveLength(2);
    expect(screen.queryByRole("button", { name: "Keep the current values" })).toBeNull();
  });
});

describe("when a tool's height changes in a piece, after a declined update", () => {
  beforeEach(async () => {
    const ramReference = { readingMm: 150, direction: "rises", stackHeightMm: 182 };
    const tools = [createPunch(), createPunch({ id: "punch-other" }), createDie()];
    const { server } = await startRun(
      createPlannedRecords({ machines: [createMachine({ ramReference })], tools }),
    );
    const steps = [1, 0].map((bendIndex, order) =>
      createStep({ order, bendIndex, gaugeSide: "end", punchId: "punch-other" }),
    );
    await saveOnServer(server, "sequences", createSequence({ steps }));
    for (const label of [
      "Review the change",
      "Keep the current values",
      "Check tools",
      "It reads 150.00",
      "Next bend",
    ])
      await pressButton(label);
    server.saveRecord("tools", createPunch({ heightMm: 110 }));
  });

  it("hides the old Y, also from the test bend dialog", async () => {
    expect(await screen.findByLabelText("Y: —")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Angle is off" })).toBeNull();
  });

  it("starts the other program at its first step", async () => {
    await pressButton("Review the change");
    await pressButton("Use the new values");

    expect(await screen.findByRole("heading", { name: "Step 1 of 2" })).toBeOnTheScreen();
  });
});

test("accepts a change that needs a longer blank than the run's", async () => {
  const { server } = await startRun(
    createPlannedRecords({ parts: [createPart({ blankLengthMm: 194 })] }),
  );
  const flanges = createFlanges([50, 190, 50]).map((flange) => ({
    ...flange,
    critical: flange.index === 1,
  }));
  await saveOnServer(server, "parts", createPart({ flanges }));

  await pressButton("Review the change");
  await pressButton("Use the new values");
  await enterNumber("Blank length in hand", "283.88");
  await pressButton("Start");

  expect(await screen.findByLabelText("X: 48.97 mm")).toBeOnTheScreen();
});
