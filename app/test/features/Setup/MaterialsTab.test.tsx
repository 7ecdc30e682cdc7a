import { screen } from "@testing-library/react-native";

import { enterText, pressButton, pressMenuItem } from "../../support/renderApp";
import { renderSetup, saveForm } from "./renderSetup";

it("adds a material with a gauge table", async () => {
  const app = await renderSetup("materials", { records: {} });
  await pressButton("Add material");
  await enterText("Name", " Aluminum  6061 ");
  await enterText("Tensile strength", "310");
  await pressButton("Gauge table: None");
  await pressMenuItem("Aluminum");

  await saveForm(app);

  expect(app.server.listLiveRecords("materials")).toMatchObject([
    { name: "Aluminum 6061", tensileMPa: 310, gaugeTable: "aluminum" },
  ]);
});

it("suggests half of a k-factor that could be a DIN value", async () => {
  await renderSetup("materials");

  await enterText("K-factor", "0.7");

  expect(await screen.findByText(/DIN values are twice ours.*enter 0\.35/)).toBeOnTheScreen();
});

it("does not save an empty field", async () => {
  const { shop } = await renderSetup("materials");
  await enterText("Springback", "");

  await pressButton("Save");

  expect(await screen.findByText("Enter a number.")).toBeOnTheScreen();
  expect(await shop.records.find("materials", "material-1")).toMatchObject({ springbackDeg: 1.5 });
});

it("takes tensile strength in ksi in inch mode", async () => {
  const app = await renderSetup("materials", { preferences: { lengthUnit: "inch" } });
  await enterText("Tensile strength", "60");

  await saveForm(app);

  expect(app.server.findRecord("materials", "material-1").tensileMPa).toBeCloseTo(413.69);
});
