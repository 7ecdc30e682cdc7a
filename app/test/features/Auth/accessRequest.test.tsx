import { screen } from "@testing-library/react-native";

import { enterText, pressButton, renderApp } from "../../support/renderApp";

async function submitRequest(shopCode) {
  await enterText("Your name", "Applicant");
  await enterText("Shop name", "Test shop");
  await enterText("Shop code (optional)", shopCode);
  await pressButton("Send request");
}

test("shows a sent request as pending", async () => {
  const { server } = await renderApp({ status: "unregistered" });

  await submitRequest(server.shop.code);

  expect(await screen.findByText("Request pending")).toBeOnTheScreen();
});

test.each([
  ["ZZZZZZ", /^No shop has that code/],
  ["ZZZ", "A shop code has six characters."],
])("refuses the shop code %s", async (shopCode, expectedMessage) => {
  await renderApp({ status: "unregistered" });

  await submitRequest(shopCode);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("opens Parts on Refresh after approval", async () => {
  const { server, account } = await renderApp({ status: "pending" });

  server.approveAccount(account);
  await pressButton("Refresh");

  expect(await screen.findByRole("button", { name: "New part" })).toBeOnTheScreen();
});

test("says so when Refresh finds no decision", async () => {
  await renderApp({ status: "pending" });

  await pressButton("Refresh");

  expect(await screen.findByText("No decision yet.")).toBeOnTheScreen();
});

test("shows the reason of a rejection", async () => {
  await renderApp({ status: "rejected", rejectionReason: "Wrong shop" });

  expect(await screen.findByText("Wrong shop")).toBeOnTheScreen();
});

test("returns to the status after a pending request is corrected", async () => {
  await renderApp({ status: "pending" });

  await pressButton("Edit request");
  await enterText("Shop name", "Corrected shop");
  await pressButton("Send request");

  expect(await screen.findByText(/^The administrator of Corrected shop/)).toBeOnTheScreen();
});
