import { act, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { createPartRecords } from "../../support/partRecords";
import { enterNumber, measureDrawings, pressButton, renderPartStep } from "../../support/renderApp";

async function tapCanvas(...positions) {
  await measureDrawings();
  for (const [x, y] of positions)
    await act(() =>
      fireGestureHandler(getByGestureTestId("sketchTap"), [{ state: State.ACTIVE, x, y }]),
    );
}

test("adds a vertex with a haptic tick for each tap", async () => {
  const { device } = await renderPartStep("Sketch");

  await tapCanvas([100, 100], [100, 300], [400, 300]);

  expect(screen.getByText("2 of 12 segments")).toBeOnTheScreen();
  expect(device.haptics.playTick).toHaveBeenCalledTimes(3);
});

test("explains a tap that doubles back", async () => {
  await renderPartStep("Sketch");

  await tapCanvas([100, 100], [400, 100], [200, 102]);

  expect(screen.getByText(/^That folds back/)).toBeOnTheScreen();
});

test("restores the typed sizes when Clear is undone", async () => {
  await renderPartStep("Sketch", { records: createPartRecords() });

  await pressButton("Clear");
  await pressButton("Undo");
  await pressButton("Next");

  expect(await screen.findByLabelText("Flange 2 length")).toHaveDisplayValue("100.00");
});

test("has nothing to undo in a saved part that was not edited", async () => {
  await renderPartStep("Sketch", { records: createPartRecords() });

  expect(await screen.findByRole("button", { name: "Undo" })).toBeDisabled();
});

test("names a new part after its starting shape", async () => {
  await renderPartStep("Sketch");

  await pressButton("Lipped channel");

  expect(await screen.findByRole("button", { name: "Rename Lipped channel" })).toBeOnTheScreen();
});

test("starts a new part with the sheet that was saved last", async () => {
  await renderPartStep("Size", { records: createPartRecords() });
  await enterNumber("Thickness", "3");
  await pressButton("Back");
  await screen.findByText(/3.00 mm · 3 flanges/);

  await pressButton("New part");
  await pressButton("L angle");
  await pressButton("Next");

  expect(await screen.findByLabelText("Thickness")).toHaveDisplayValue("3.00");
});
