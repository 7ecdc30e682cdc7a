import { act, fireEvent, screen } from "@testing-library/react-native";

import { createMaterial } from "../../support/recordFactories";
import { enterText, pressButton, pressMenuItem } from "../../support/renderApp";
import { renderSetup, saveForm } from "./renderSetup";

/** Expires the session, signs in as `nextAccount` and opens Setup. Returns the new session. */
async function reopenAfterExpiry({ server, account, shop, services }, nextAccount = account) {
  server.expireSessions(account);
  await act(() => shop.sync.syncNow());
  await enterText("Username", nextAccount.username);
  await enterText("Password", nextAccount.password);
  await pressButton("Sign in");
  await pressButton("Setup");
  await screen.findByLabelText("Name");
  const session = services.session.store.getState();
  await act(() => session.shop.sync.syncNow());
  return session;
}

it("saves an edit that an expired session interrupted", async () => {
  const app = await renderSetup("materials");
  await enterText("K-factor", "0.41");

  await saveForm(await reopenAfterExpiry(app));

  expect(app.server.findRecord("materials", "material-1").kFactor).toBe(0.41);
});

it("restores a tool that was never saved", async () => {
  const app = await renderSetup("tools", { records: {} });
  await pressButton("Add tool");
  await pressMenuItem("V die");
  await enterText("Name", "Shelf 3");

  await saveForm(await reopenAfterExpiry(app));

  expect(app.server.listLiveRecords("tools")).toMatchObject([{ name: "Shelf 3", kind: "die" }]);
});

it("refuses to save a restored load rating that is no number", async () => {
  const app = await renderSetup("tools");
  await enterText("Max load", "800/");
  await reopenAfterExpiry(app);

  await pressButton("Save");

  expect(await screen.findByText("Finish typing the number.")).toBeOnTheScreen();
  expect(screen.queryByText("Saved")).toBeNull();
});

it("saves into a conflict when another device changed the record meanwhile", async () => {
  const app = await renderSetup("materials");
  await enterText("Name", "S235");
  app.server.saveRecord("materials", createMaterial({ name: "DC01" }));

  await saveForm(await reopenAfterExpiry(app));

  expect(await screen.findByText("Someone else changed this too.")).toBeOnTheScreen();
});

it("does not restore a discarded edit again", async () => {
  const app = await renderSetup("materials");
  await enterText("Name", "S235");
  await reopenAfterExpiry(app);

  await fireEvent.press(screen.getByRole("tab", { name: "Tools" }));
  await pressButton("Discard");
  await fireEvent.press(screen.getByRole("tab", { name: "Materials" }));

  expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Mild steel");
});

it("does not show the edit to another user of the device", async () => {
  const app = await renderSetup("machines");
  await enterText("Name", "Bay 2");

  await reopenAfterExpiry(app, app.server.createAccount({ role: "admin" }));

  expect(screen.getByLabelText("Name")).not.toHaveDisplayValue("Bay 2");
});
