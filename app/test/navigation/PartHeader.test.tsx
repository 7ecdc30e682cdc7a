import { screen, waitFor } from "@testing-library/react-native";

import { createPart, createSequence, createSetupRecords } from "../support/recordFactories";
import {
  enterText,
  pressButton,
  pressMenuItem,
  renderApp,
  renderPartStep,
} from "../support/renderApp";

const part = createPart({ name: "Channel" });
const records = { ...createSetupRecords(), parts: [part] };
const partRoute = { name: "Part", params: { partId: part.id } };

test("opens a part with a sequence on Program", async () => {
  await renderApp({ records: { ...records, sequences: [createSequence()] } }, partRoute);
  expect(await screen.findByRole("tab", { name: "Program" })).toBeSelected();
});

test("opens a part without a sequence on Size", async () => {
  await renderApp({ records }, partRoute);
  expect(await screen.findByRole("tab", { name: "Size" })).toBeSelected();
});

test("disables Next for a new part without a sketch", async () => {
  await renderPartStep("Sketch");
  expect(await screen.findByRole("button", { name: "Next" })).toBeDisabled();
});

test("disables Program until the part has a sequence", async () => {
  await renderPartStep("Sketch", { records });
  expect(await screen.findByRole("tab", { name: "Program" })).toBeDisabled();
});

test("saves a new name to the server", async () => {
  const { server } = await renderPartStep("Sketch", { records });
  await pressButton("Rename Channel");
  await enterText("Name", " Deep  channel ");
  await pressButton("Save");
  await waitFor(() => expect(server.findRecord("parts", part.id).name).toBe("Deep channel"));
});

test("changes the step from the step menu on a phone", async () => {
  await renderPartStep("Sketch", { records, windowSize: "phone" });
  await pressButton("Steps: Sketch, 1 of 6");
  await pressMenuItem("Adjust");
  expect(await screen.findByRole("button", { name: "Steps: Adjust, 3 of 6" })).toBeOnTheScreen();
});

test("says that the open part was deleted on another device", async () => {
  const { server } = await renderPartStep("Sketch", { records });
  await screen.findByRole("tab", { name: "Sketch" });
  server.deleteRecord("parts", part.id);
  expect(await screen.findByText("This part was deleted")).toBeOnTheScreen();
});
