import { screen, waitFor } from "@testing-library/react-native";

import { createPlannedRecords } from "../../support/partRecords";
import {
  createDie,
  createMachine,
  createMaterial,
  createPart,
  createPunch,
} from "../../support/recordFactories";
import { enterNumber, pressButton, pressMenuItem, renderPartStep } from "../../support/renderApp";

const ramReference = { readingMm: 200, direction: "falls", stackHeightMm: 180 };

function renderProgram(overrides = {}, options = {}) {
  return renderPartStep("Program", { records: createPlannedRecords(overrides), ...options });
}

test.each(["tablet", "portrait", "phone"])(
  "uses the machine's depth label on a %s",
  async (windowSize) => {
    const columnLabels = { ...createMachine().columnLabels, depth: "Y1" };

    await renderProgram({ machines: [createMachine({ columnLabels })] }, { windowSize });

    expect((await screen.findAllByText("Y1"))[0]).toBeOnTheScreen();
  },
);

test("shows axis values in the machine's unit, with the user's beside them", async () => {
  await renderProgram({ machines: [createMachine({ lengthUnit: "inch" })] });

  expect(await screen.findAllByText("1.889")).toHaveLength(2);
  expect(screen.getAllByText("47.97 mm")).toHaveLength(2);
});

test("shares the program as text", async () => {
  const { device } = await renderProgram();

  await pressButton("Share as text");

  await waitFor(() =>
    expect(device.files.shareText).toHaveBeenCalledWith(
      "U channel",
      expect.stringContaining("X: 47.97"),
    ),
  );
});

test("says when the setup sheet cannot be shared", async () => {
  const { device } = await renderProgram();
  device.printing.sharePdf.mockRejectedValue(new Error("disk is full"));

  await pressButton("Setup sheet");
  await pressMenuItem("Share PDF");

  expect(await screen.findByText(/^Couldn't share or print/)).toBeOnTheScreen();
});

test("stores changed values when they are accepted", async () => {
  const { server } = await renderProgram({ materials: [createMaterial({ kFactor: 0.4 })] });
  await screen.findAllByText("was 47.97");

  await pressButton("Accept");

  await waitFor(() =>
    expect(server.findRecord("sequences", "sequence-1").steps[0].backgaugeMm).toBe(48.08),
  );
});

test("warns when the remembered blank is far from the flat length", async () => {
  await renderProgram({ parts: [createPart({ blankLengthMm: 150 })] });

  expect(await screen.findByText(/more than 10% off/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Off flat length: −41.88 mm")).toBeOnTheScreen();
});

test("flags a deleted tool", async () => {
  await renderProgram({
    tools: [createPunch(), createDie({ deletedAt: "2026-01-06T08:00:00.000Z" })],
  });

  expect(await screen.findAllByText("V16 85° (deleted)")).toHaveLength(2);
});

describe("on a referenced machine", () => {
  const machines = [createMachine({ ramReference })];

  async function confirmTools() {
    await pressButton("Check tools");
    await pressButton("It reads 202.00");
    return screen.findAllByText("195.65");
  }

  it("shows depth from sheet contact until the tools are checked", async () => {
    await renderProgram({ machines });

    expect(await screen.findByText("mm from sheet contact")).toBeOnTheScreen();
    expect(screen.queryByText("195.65")).toBeNull();
  });

  it("shows Y on the machine's scale once they are", async () => {
    await renderProgram({ machines });

    expect(await confirmTools()).toHaveLength(2);
  });

  it("asks again after a tool's height changes", async () => {
    const { server } = await renderProgram({ machines });
    await confirmTools();

    server.saveRecord("tools", createPunch({ heightMm: 120 }));

    expect(await screen.findByRole("button", { name: "Check tools" })).toBeOnTheScreen();
  });

  it("stores a test bend's machine Y as depth from sheet contact", async () => {
    const { server } = await renderProgram({ machines });
    await confirmTools();

    await pressButton("Enter a test bend");
    await enterNumber("Measured inside angle", "91");
    await enterNumber("Y that you ran", "195.6");
    await pressButton("Save");

    await waitFor(() =>
      expect(server.listLiveRecords("testBends")).toMatchObject([
        { depthMm: 6.4, measuredBendAngleDeg: 89 },
      ]),
    );
  });
});
