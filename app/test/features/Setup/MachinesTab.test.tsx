import { screen, within } from "@testing-library/react-native";

import { createMachine } from "../../support/recordFactories";
import { enterText, pressButton, pressMenuItem } from "../../support/renderApp";
import { chooseOption, pressDialogButton, renderSetup, saveForm, waitForSave } from "./renderSetup";

it("previews a column label as it is typed", async () => {
  await renderSetup("machines");

  await enterText("Depth label", "Y1");

  expect(within(screen.getByLabelText("Preview")).getByText("Y1")).toBeOnTheScreen();
});

it("stores a force typed in US tons as tonnes", async () => {
  const app = await renderSetup("machines");
  await chooseOption("US tons");
  await enterText("Max force", "175");

  await saveForm(app);

  expect(app.server.findRecord("machines", "machine-1")).toMatchObject({
    forceUnit: "usTon",
    maxTonnage: expect.closeTo(158.76),
  });
});

it("flags the longest X when the shortest passes it", async () => {
  await renderSetup("machines");

  await enterText("Shortest X", "800");

  expect(await screen.findByText("Must be more than the shortest X.")).toBeOnTheScreen();
});

it("clears the mark of typical values on saving, and changes no length in inch mode", async () => {
  const records = { machines: [createMachine({ hasTypicalValues: true })] };
  const app = await renderSetup("machines", { records, preferences: { lengthUnit: "inch" } });

  await saveForm(app);

  expect(app.server.findRecord("machines", "machine-1")).toEqual(
    createMachine({
      version: 2,
      forceUnit: "tonne",
      shopId: app.server.shop.id,
      updatedAt: expect.any(String),
    }),
  );
});

describe("the Y reference", () => {
  it("stores the reading, the direction and the height of punch, sheet and die", async () => {
    const app = await renderSetup("machines");
    await pressButton("Set Y reference");
    await pressButton("Punch: Choose");
    await pressMenuItem("Straight 85°");
    await pressButton("Die: Choose");
    await pressMenuItem("V16 85°");
    await pressButton("Next");
    await enterText("Sheet thickness", "1.98");
    await pressButton("Next");
    await chooseOption("Y gets smaller");
    await pressButton("Next");
    await enterText("Y on the controller", "212.4");

    await pressDialogButton("Stop where the punch touches", "Save");
    await waitForSave(app);

    expect(app.server.findRecord("machines", "machine-1").ramReference).toEqual({
      readingMm: 212.4,
      direction: "falls",
      stackHeightMm: 181.98,
    });
  });

  it("stays on the first step until both tools are chosen", async () => {
    await renderSetup("machines");
    await pressButton("Set Y reference");

    await pressButton("Next");

    expect(await screen.findAllByText("Choose the tool that is mounted.")).toHaveLength(2);
  });

  it("can be removed", async () => {
    const ramReference = { readingMm: 200, direction: "rises", stackHeightMm: 182 };
    const app = await renderSetup("machines", {
      records: { machines: [createMachine({ ramReference })] },
    });
    await pressButton("Remove");

    await pressDialogButton("Remove the Y reference?", "Remove");
    await waitForSave(app);

    expect(app.server.findRecord("machines", "machine-1")).not.toHaveProperty("ramReference");
  });
});
