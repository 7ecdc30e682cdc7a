import { act, screen, waitFor } from "@testing-library/react-native";

import { createPlannedRecords } from "../../support/partRecords";
import { createMaterial, createPart, createTestBend } from "../../support/recordFactories";
import { pressButton, renderApp } from "../../support/renderApp";

const records = createPlannedRecords({ testBends: [createTestBend()] });

/** Makes `editLocally` offline and `editOnServer` meanwhile, then opens the conflict. */
async function openConflict(editLocally, editOnServer) {
  const app = await renderApp({ records }, { name: "Sync" });
  app.network.setOnline(false);
  await act(() => editLocally(app.shop.records));
  editOnServer(app.server);
  app.network.setOnline(true);
  await pressButton(/^Review /);
  return app;
}

test.each([
  ["parts", { thicknessMm: 3 }, { thicknessMm: 4 }, ["Thickness", "3.00 mm", "4.00 mm"]],
  ["sequences", { name: "First" }, { name: "Second" }, ["Name", "First", "Second"]],
  ["machines", { maxTonnage: 80 }, { maxTonnage: 90 }, ["Max force", "80.0 t", "90.0 t"]],
  ["tools", { heightMm: 101 }, { heightMm: 102 }, ["Working height", "101.00 mm", "102.00 mm"]],
  ["materials", { kFactor: 0.4 }, { kFactor: 0.45 }, ["K-factor", "0.40", "0.45"]],
  ["testBends", { depthMm: 6.1 }, { depthMm: 6.2 }, ["Depth", "6.10 mm", "6.20 mm"]],
])(
  "lists what differs in a conflict of %s",
  async (collection, localChanges, serverChanges, expectedTexts) => {
    const [record] = records[collection];

    await openConflict(
      (local) => local.save(collection, { ...record, ...localChanges }),
      (server) => server.saveRecord(collection, { ...record, ...serverChanges }),
    );

    for (const text of expectedTexts) expect(await screen.findByText(text)).toBeOnTheScreen();
  },
);

test("keeps an edit of a deleted part as a copy", async () => {
  const { server } = await openConflict(
    (local) => local.save("parts", createPart({ name: "Edited" })),
    (remote) => remote.deleteRecord("parts", "part-1"),
  );

  await pressButton("Keep mine");

  await waitFor(() => expect(server.listLiveRecords("parts")).toMatchObject([{ name: "Edited" }]));
});

test("brings back a part that was deleted here but edited on the server", async () => {
  await openConflict(
    (local) => local.delete("parts", "part-1"),
    (server) => server.saveRecord("parts", createPart({ name: "Edited" })),
  );

  await pressButton("Take server");
  await screen.findByText("Nothing is waiting");
  await pressButton("Back");

  expect(await screen.findByRole("button", { name: "Open Edited" })).toBeOnTheScreen();
});

test("sends a refused edit again on Retry", async () => {
  const { network, shop, server } = await renderApp({ records }, { name: "Sync" });
  network.injectFault({ operation: "PUT /materials", problem: "role_required" });
  await act(() => shop.records.save("materials", createMaterial({ name: "S235" })));
  await screen.findByText(/Your role doesn't allow this/);

  await pressButton("Retry");

  await waitFor(() => expect(server.findRecord("materials", "material-1").name).toBe("S235"));
});

test("shows no connection error during the first sync after an outage", async () => {
  const { network } = await renderApp({ records }, { name: "Sync" });
  await act(() => network.setOnline(false));
  await screen.findByText(/Bendline keeps trying/);
  network.injectFault({ operation: "GET /me", beforeResponse: () => new Promise(() => undefined) });

  await act(() => network.setOnline(true));

  await waitFor(() => expect(screen.queryByText(/Bendline keeps trying/)).toBeNull());
  expect(screen.queryByText(/^Can't reach the server/)).toBeNull();
});
