import { screen } from "@testing-library/react-native";

import { createPartRecords } from "../../support/partRecords";
import {
  enterNumber,
  measureDrawings,
  pressButton,
  pressSwitch,
  renderPartStep,
} from "../../support/renderApp";

function renderAdjust(partOverrides = {}, options = {}) {
  return renderPartStep("Adjust", {
    records: createPartRecords({ insideRadiusOverrideMm: 2, ...partOverrides }),
    ...options,
  });
}

test.each(["tablet", "phone"])(
  "spreads the difference over the other flanges on a %s",
  async (windowSize) => {
    await renderAdjust({}, { windowSize });

    await pressSwitch("Flange 2 critical");
    await enterNumber("Blank length in hand", "194.36");

    expect(screen.getAllByText("51.00")).toHaveLength(2);
    expect(screen.getByText("100.00")).toBeOnTheScreen();
  },
);

test("shows the bend lines of a blank that is cut to the flat length", async () => {
  await renderAdjust();

  expect(await screen.findByLabelText("Bend lines at 48.09, 144.27")).toBeOnTheScreen();
});

test("holds a flange when its dimension is tapped", async () => {
  await renderAdjust();
  await measureDrawings();

  await pressButton("Hold or release flange 3");

  expect(screen.getByRole("switch", { name: "Flange 3 critical" })).toBeChecked();
});

test("blocks Next when every flange is critical and the blank differs", async () => {
  await renderAdjust({ blankLengthMm: 194.36 });

  for (const number of [1, 2, 3]) await pressSwitch(`Flange ${number} critical`);

  expect(await screen.findByText("Leave at least one flange non-critical.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Next" })).toBeDisabled();
});

test("warns about a blank that is over 10% off, without blocking Next", async () => {
  await renderAdjust({ blankLengthMm: 220 });

  expect(await screen.findByText(/more than 10% off/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Next" })).toBeEnabled();
});

test("blocks Next when the blank leaves a flange no length", async () => {
  await renderAdjust({ blankLengthMm: 80 });

  await pressSwitch("Flange 2 critical");

  expect(await screen.findByText(/leaves flange 1 no length/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Next" })).toBeDisabled();
});
