import { act, screen, waitFor } from "@testing-library/react-native";

import { createPartRecords } from "../../support/partRecords";
import { createFlanges, createPart } from "../../support/recordFactories";
import {
  enterNumber,
  measureDrawings,
  pressButton,
  pressMenuItem,
  pressRadio,
  pressSwitch,
  renderPartStep,
  typeOnKeypad,
} from "../../support/renderApp";

function renderSize(partOverrides = {}, options = {}) {
  return renderPartStep("Size", {
    records: createPartRecords({ insideRadiusOverrideMm: 2, ...partOverrides }),
    ...options,
  });
}

test.each(["tablet", "portrait", "phone"])(
  "updates the flat length while typing on a %s",
  async (windowSize) => {
    await renderSize({}, { windowSize });
    await screen.findByLabelText("Flat length: 192.36 mm");

    await enterNumber("Flange 2 length", "110");

    expect(screen.getByLabelText("Flat length: 202.36 mm")).toBeOnTheScreen();
  },
);

test.each([
  ["Flange 1 length", "0", "Length must be greater than 0."],
  ["Flange 1 length", "12..5", "There is more than one decimal sign."],
  ["Bend 1 angle", "180", "The angle must be 1° to 179°."],
  ["Thickness", "26", "Thickness must be 0.50 mm to 25.00 mm."],
])("blocks Next while %s is %s", async (label, text, expectedMessage) => {
  await renderSize();

  await enterNumber(label, text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Next" })).toBeDisabled();
});

test.each([
  ["-90", "Down"],
  ["-90-", "Up"],
])("typing %s bends %s", async (keys, expectedDirection) => {
  await renderSize();

  await enterNumber("Bend 1 angle", keys);

  expect(
    screen.getByRole("button", { name: `Bend 1 direction: ${expectedDirection}` }),
  ).toBeOnTheScreen();
});

test("stores a typed inside angle as the bend angle", async () => {
  const { server } = await renderSize();

  await pressButton("Type inside angles");
  await enterNumber("Bend 1 inside angle", "135");
  await pressButton("Next");

  await waitFor(() =>
    expect(server.findRecord("parts", "part-1").flanges[0].bendAngleDeg).toBe(45),
  );
});

test("focuses a field when its dimension is tapped", async () => {
  await renderSize();
  await measureDrawings();

  await pressButton("Edit flange 3");
  await typeOnKeypad("7");

  expect(screen.getByLabelText("Flange 3 length")).toHaveDisplayValue("7");
});

test("shows no flat length for a bend past 90° until its reference is chosen", async () => {
  await renderSize();

  await enterNumber("Bend 1 angle", "120");

  expect(screen.getByLabelText("Flat length: —")).toBeOnTheScreen();
});

test.each([
  ["To the apex", "187.89"],
  ["To the tangent", "193.75"],
])("measures a 120° bend %s", async (answer, expectedLength) => {
  await renderSize();
  await enterNumber("Bend 1 angle", "120");

  await pressRadio(answer);

  expect(screen.getByLabelText(`Flat length: ${expectedLength} mm`)).toBeOnTheScreen();
});

test("takes a saved bend past 90° without a reference as measured to the apex", async () => {
  await renderSize({ flanges: createFlanges([50, 100, 50], [120]) });

  expect(await screen.findByLabelText("Flat length: 187.89 mm")).toBeOnTheScreen();
});

test("adds a thickness for each end when every flange is measured inside", async () => {
  await renderSize();

  await pressButton(/^Flange 1 is measured/);
  await pressRadio("Inside");
  await pressSwitch("Measure every flange this way");
  await pressButton("Save");

  expect(await screen.findByLabelText("Flat length: 200.36 mm")).toBeOnTheScreen();
});

test("sets the thickness by gauge", async () => {
  await renderSize({}, { preferences: { lengthUnit: "inch" } });

  await pressButton("Pick the thickness by gauge");
  await pressMenuItem(/^16 ga/);

  expect(screen.getByLabelText("Thickness")).toHaveDisplayValue("0.0598");
});

test("reports a profile that crosses itself", async () => {
  await renderSize({ flanges: createFlanges([100, 40, 40, 80]) });

  expect(await screen.findByText(/^Flanges 1 and 4 cross/)).toBeOnTheScreen();
});

test("keeps what is being typed when the part changes on the server", async () => {
  const { server, shop } = await renderSize();
  await enterNumber("Flange 1 length", "77");

  server.saveRecord("parts", createPart({ flanges: createFlanges([60, 100, 50]) }));
  await act(() => shop.sync.syncNow());
  await pressButton("Next");

  expect(
    await screen.findByText("This part was also changed on another device."),
  ).toBeOnTheScreen();
});
