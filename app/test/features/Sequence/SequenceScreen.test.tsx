import { screen, waitFor } from "@testing-library/react-native";

import {
  createCollidingRecords,
  createPartRecords,
  createPlannedRecords,
} from "../../support/partRecords";
import {
  createFlanges,
  createMachine,
  createPunch,
  createSequence,
} from "../../support/recordFactories";
import {
  pressButton,
  pressMenuItem,
  pressRadio,
  pressSwitch,
  renderPartStep,
} from "../../support/renderApp";

function renderSequence(records = createPlannedRecords(), options = {}) {
  return renderPartStep("Sequence", { records, ...options });
}

test.each(["tablet", "phone"])(
  "plans and saves a sequence on first opening on a %s",
  async (windowSize) => {
    const { server } = await renderSequence(createPartRecords(), { windowSize });

    expect(await screen.findAllByLabelText("Y 6.35")).toHaveLength(2);
    await waitFor(() => expect(server.listLiveRecords("sequences")).toHaveLength(1));
  },
);

test("prompts to open Setup without a die", async () => {
  await renderSequence({ ...createPartRecords(), tools: [createPunch()] });

  expect(await screen.findByRole("button", { name: "Open Setup" })).toBeOnTheScreen();
});

test("names the bend that blocks every sequence", async () => {
  await renderSequence(createPartRecords({ flanges: createFlanges([50, 100, 5]) }));

  expect(await screen.findByText("No collision-free sequence; try other tools.")).toBeOnTheScreen();
  expect(screen.getByText(/^Bend 2 blocks it. Short flange: flange 3/)).toBeOnTheScreen();
});

test("asks to plan again after the bend count has changed", async () => {
  await renderSequence(
    createPartRecords({ flanges: createFlanges([50, 100]) }, [createSequence()]),
  );

  expect(await screen.findByText("Plan this part again")).toBeOnTheScreen();
});

test("moves the selected step by button", async () => {
  await renderSequence();

  await pressButton("Move down");

  expect(await screen.findByRole("button", { name: "Step 2, bend 1" })).toBeSelected();
});

test("recalculates X when the other end is gauged", async () => {
  await renderSequence();

  await pressButton("Gauge other end");

  expect(await screen.findByLabelText("X 143.91")).toBeOnTheScreen();
});

test("plays a haptic for a step with a collision", async () => {
  const { device } = await renderSequence(createCollidingRecords());

  await screen.findByText("Flange 1 hits the punch.");

  expect(device.haptics.playError).toHaveBeenCalledTimes(1);
});

test("clears a collision with the offered tool", async () => {
  await renderSequence(createCollidingRecords());

  await pressButton(/^Use Gooseneck 85°/);

  await waitFor(() => expect(screen.queryByText("Flange 1 hits the punch.")).toBeNull());
});

test("mounts a tool for all steps", async () => {
  await renderSequence(createCollidingRecords());

  await pressButton(/^Step 2 punch/);
  await pressSwitch("Use it for all steps");
  await pressRadio("Gooseneck 85° · Clears");

  expect(await screen.findAllByRole("button", { name: /punch: Gooseneck/ })).toHaveLength(2);
});

test("plans with the mounted tools only", async () => {
  await renderSequence(createCollidingRecords());

  await pressButton("Mounted tools");
  await pressButton("Plan with these tools");

  expect(await screen.findByText("No collision-free sequence; try other tools.")).toBeOnTheScreen();
});

test("checks the steps against a newly chosen machine", async () => {
  const smallMachine = createMachine({ id: "machine-2", name: "Small brake", backgaugeMaxMm: 40 });
  await renderSequence(createPlannedRecords({ machines: [createMachine(), smallMachine] }));

  await pressButton("Machine: Reference brake");
  await pressMenuItem("Small brake");

  expect(
    await screen.findAllByText("The backgauge needs X 47.97 mm, but stops at 40.00 mm."),
  ).toHaveLength(2);
});

test("offers the punch's radius as the part's override", async () => {
  const { server } = await renderSequence(
    createPartRecords({ insideRadiusOverrideMm: 0.5 }, [createSequence()]),
  );

  await pressButton("Set the radius to 0.80 mm");

  await waitFor(() =>
    expect(server.findRecord("parts", "part-1").insideRadiusOverrideMm).toBe(0.8),
  );
});

test("switches to a variant although another device's clock is ahead", async () => {
  const sequences = [
    createSequence({ savedAt: "2099-01-01T00:00:00.000Z" }),
    createSequence({ id: "sequence-2", name: "Other" }),
  ];
  await renderSequence(createPlannedRecords({ sequences }));

  await pressButton("Variant: Sequence 1");
  await pressButton("Use Other");

  expect(await screen.findByRole("button", { name: "Variant: Other" })).toBeOnTheScreen();
});
