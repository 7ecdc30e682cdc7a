import { screen } from "@testing-library/react-native";

import { createCollidingRecords, createPlannedRecords } from "../../support/partRecords";
import { measureDrawings, pressButton, renderPartStep } from "../../support/renderApp";

test.each(["tablet", "phone"])("opens on the flat blank on a %s", async (windowSize) => {
  await renderPartStep("Simulate", { records: createPlannedRecords(), windowSize });
  await measureDrawings();

  expect(screen.getByText("Flat blank")).toBeOnTheScreen();
});

test("shows the part after each bend on Next", async () => {
  await renderPartStep("Simulate", { records: createPlannedRecords() });
  await measureDrawings();

  for (const expectedCaption of ["After bend 1", "After bend 2"]) {
    await pressButton("Next");
    expect(await screen.findByText(expectedCaption)).toBeOnTheScreen();
  }
});

test("returns to the previous bend", async () => {
  await renderPartStep("Simulate", { records: createPlannedRecords() });
  await pressButton("Step 2");

  await pressButton("Previous");

  expect(await screen.findByText("After bend 1")).toBeOnTheScreen();
});

test("stops playback at first contact with a haptic", async () => {
  const { device } = await renderPartStep("Simulate", { records: createCollidingRecords() });
  await measureDrawings();
  await pressButton("Step 2");

  await pressButton("Play");

  expect(await screen.findByText("Collision")).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: "Play" })).toBeOnTheScreen();
  expect(device.haptics.playError).toHaveBeenCalledTimes(1);
});
