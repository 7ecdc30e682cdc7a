import { screen } from "@testing-library/react-native";

import { createPlannedRecords } from "../../support/partRecords";
import { createFlanges, createPart, createTestBend } from "../../support/recordFactories";
import { enterNumber, pressButton, pressRadio, renderPartStep } from "../../support/renderApp";

async function openDialog(buttonName, overrides = {}) {
  const app = await renderPartStep("Program", {
    records: createPlannedRecords(overrides),
    role: "operator",
  });
  await pressButton(buttonName);
  return app;
}

describe("test bend", () => {
  it("corrects the depths offline", async () => {
    const { network } = await openDialog("Enter a test bend");
    network.setOnline(false);

    await enterNumber("Measured inside angle", "92");
    await pressButton("Save");

    expect(await screen.findByText("Depths are corrected from 1 test bend")).toBeOnTheScreen();
    expect(screen.getAllByText("6.52")).toHaveLength(2);
  });

  it("asks which Y bent a piece that is measured just after a correction", async () => {
    const testBends = ["first", "second"].map((id) =>
      createTestBend({ id, measuredAt: new Date().toISOString() }),
    );
    await openDialog("Enter a test bend", { testBends });

    await enterNumber("Measured inside angle", "92");
    await pressRadio("6.35 mm");

    expect(await screen.findByText("New Y: 6.52 mm")).toBeOnTheScreen();
  });

  it("asks whether inside and bend angle are swapped", async () => {
    await openDialog("Enter a test bend", {
      parts: [createPart({ flanges: createFlanges([50, 100, 50], [45, 45]) })],
    });

    await enterNumber("Measured inside angle", "44");
    await pressButton("Use 136°");

    expect(await screen.findByText(/^New Y: /)).toBeOnTheScreen();
  });

  it("refuses a depth past the bottom of the die", async () => {
    await openDialog("Enter a test bend");

    await enterNumber("Measured inside angle", "90");
    await enterNumber("Y that you ran", "63.5");

    expect(await screen.findByText(/past the bottom of the die/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });
});

describe("length correction", () => {
  it("changes the X of its own step only", async () => {
    await openDialog("Correct a length");

    await enterNumber("Measured length", "50.4");
    await pressButton("Save");

    expect(await screen.findByText("47.57")).toBeOnTheScreen();
    expect(screen.getByText("−0.40 corrected")).toBeOnTheScreen();
    expect(screen.getByText("47.97")).toBeOnTheScreen();
  });

  it("refuses more than 5 mm", async () => {
    await openDialog("Correct a length");

    await enterNumber("Measured length", "56");

    expect(await screen.findByText(/more than 5.00 mm/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });
});
