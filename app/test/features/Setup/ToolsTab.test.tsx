import { buildTemplateTool } from "@bendline/bending";
import { screen } from "@testing-library/react-native";

import { createDie } from "../../support/recordFactories";
import {
  enterNumber,
  enterText,
  measureDrawings,
  pressButton,
  pressMenuItem,
} from "../../support/renderApp";
import { renderSetup, saveForm } from "./renderSetup";

const records = { tools: [createDie(buildTemplateTool("vDie"))] };

it("builds a new punch's outline from the sizes typed on the keypad", async () => {
  const app = await renderSetup("tools", { records: {} });
  await pressButton("Add tool");
  await pressMenuItem("Gooseneck punch");
  await measureDrawings();
  await enterNumber("Throat depth", "40");
  await enterNumber("Max load", "50");

  await saveForm(app);

  expect(app.server.listLiveRecords("tools")).toMatchObject([
    {
      ...buildTemplateTool("gooseneckPunch", { throatDepthMm: 40 }),
      maxLoadKnPerM: expect.closeTo(490.33),
    },
  ]);
});

it("updates a name that states the sizes", async () => {
  await renderSetup("tools", { records });

  await enterText("V opening", "20");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("V20 85°");
});

it("says how wide the body must be for a larger V", async () => {
  await renderSetup("tools", { records });

  await enterText("V opening", "25");

  expect(await screen.findByText("At least 26.53 mm with these sizes.")).toBeOnTheScreen();
});

it("saves a duplicate as a new tool and leaves the original", async () => {
  const app = await renderSetup("tools", { records });
  await pressButton("Duplicate");
  await enterText("V opening", "12");

  await saveForm(app);

  expect(app.server.listLiveRecords("tools")).toMatchObject([
    { dieOpeningMm: 16, version: 1 },
    { dieOpeningMm: 12 },
  ]);
});

it("offers no fields for the sizes of an imported tool", async () => {
  await renderSetup("tools", { records: { tools: [createDie()] } });

  expect(await screen.findByLabelText("V opening: 16.00 mm")).toBeOnTheScreen();
  expect(screen.queryByLabelText("V opening")).toBeNull();
});
