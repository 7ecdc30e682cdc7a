import { screen } from "@testing-library/react-native";

import { DARK_PALETTE } from "../../../src/common/theme/palette";
import { createPartRecords } from "../../support/partRecords";
import { enterText, pressButton, pressRadio, renderApp } from "../../support/renderApp";

const route = { name: "Settings" };

test("shows parts in inches without changing them", async () => {
  const { shop } = await renderApp({ records: createPartRecords() }, route);

  await pressRadio("inch");
  await pressButton("Back");

  expect(await screen.findByText("Mild steel · 0.0787 in · 3 flanges")).toBeOnTheScreen();
  expect(await shop.sync.listQueue()).toEqual([]);
});

test("applies the dark theme", async () => {
  await renderApp({}, route);

  await pressRadio("Dark");

  expect(await screen.findByText("Theme")).toHaveStyle({ color: DARK_PALETTE.text });
});

test.each([
  ["test password", "Password changed."],
  ["wrong password", "That isn't your current password."],
])("answers a password change from %s", async (currentPassword, expectedMessage) => {
  await renderApp({}, route);

  await pressButton("Change password");
  await enterText("Current password", currentPassword);
  await enterText("New password", "another password");
  await pressButton("Save");

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("warns before signing out offline", async () => {
  const { network } = await renderApp({}, route);
  network.setOnline(false);

  await pressButton("Sign out");

  expect(await screen.findByText(/Signing in again needs a connection/)).toBeOnTheScreen();
});
