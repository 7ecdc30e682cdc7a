import { screen, waitFor } from "@testing-library/react-native";

import { createPartRecords } from "../../support/partRecords";
import { createPart, createSequence, createSetupRecords } from "../../support/recordFactories";
import { enterText, pressButton, pressMenuItem, renderApp } from "../../support/renderApp";

const records = {
  ...createSetupRecords(),
  parts: [createPart(), createPart({ id: "part-2", name: "Door frame" })],
  sequences: [createSequence(), createSequence({ id: "sequence-2" })],
};

test.each(["tablet", "phone"])("shows the empty state on a %s", async (windowSize) => {
  await renderApp({ windowSize });

  expect(await screen.findByText("No parts yet — tap New part.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "New part" })).toBeOnTheScreen();
});

test("filters the parts by name", async () => {
  await renderApp({ records });
  await screen.findByText("U channel");

  await enterText("Search by name or material", " DOOR");

  await waitFor(() => expect(screen.queryByText("U channel")).toBeNull());
  expect(screen.getByText("Door frame")).toBeOnTheScreen();
});

test("says when no part matches", async () => {
  await renderApp({ records });

  await enterText("Search by name or material", "gusset");

  expect(await screen.findByText("No part matches “gusset”")).toBeOnTheScreen();
});

test("keeps the name of a duplicate within the server's limit", async () => {
  const { server } = await renderApp({ records: createPartRecords({ name: "x".repeat(200) }) });

  await pressButton(/^Actions for x/);
  await pressMenuItem("Duplicate");

  await waitFor(() =>
    expect(server.listLiveRecords("parts")[1].name).toBe(`${"x".repeat(195)} copy`),
  );
});

test("deletes a part and its sequences after confirmation", async () => {
  const { server } = await renderApp({ records });

  await pressButton("Actions for U channel");
  await pressMenuItem("Delete");
  await pressButton("Delete");

  await waitFor(() => expect(server.listLiveRecords("parts")).toMatchObject([{ id: "part-2" }]));
  expect(server.listLiveRecords("sequences")).toEqual([]);
});

test("marks a part that was renamed offline", async () => {
  const { network } = await renderApp({ records });
  network.setOnline(false);

  await pressButton("Actions for U channel");
  await pressMenuItem("Rename");
  await enterText("Name", "Tray");
  await pressButton("Save");

  expect(await screen.findByText("Waiting to sync")).toBeOnTheScreen();
  expect(await screen.findByText(/^You're offline. 1 change is saved/)).toBeOnTheScreen();
});
