import { act, screen } from "@testing-library/react-native";

import { enterText, pressButton, renderApp } from "../../support/renderApp";

async function submitCredentials(username, password) {
  await enterText("Username", username);
  await enterText("Password", password);
  await pressButton("Sign in");
}

test("opens Parts for an approved member, whatever the username's case and spaces", async () => {
  const { account } = await renderApp({ status: "signedOut" });

  await submitCredentials(` ${account.username.toUpperCase()} `, account.password);

  expect(await screen.findByRole("button", { name: "New part" })).toBeOnTheScreen();
});

test("says that the password is wrong", async () => {
  const { account } = await renderApp({ status: "signedOut" });

  await submitCredentials(account.username, "another password");

  expect(await screen.findByText("The username or password is wrong.")).toBeOnTheScreen();
});

test("says that the server is unreachable", async () => {
  const { account, network } = await renderApp({ status: "signedOut" });
  network.setOnline(false);

  await submitCredentials(account.username, account.password);

  expect(await screen.findByText(/^Can't reach the server/)).toBeOnTheScreen();
});

test("counts a password's length in bytes", async () => {
  await renderApp({ status: "signedOut" });

  await submitCredentials("user", "ü".repeat(37));

  expect(await screen.findByText(/^That password is too long/)).toBeOnTheScreen();
});

test("changes the server address", async () => {
  await renderApp({ status: "signedOut", windowSize: "phone" });

  await pressButton("Server: bendline.test");
  await enterText("Server address", " Shop.example.com/ ");
  await pressButton("Connect");

  expect(await screen.findByRole("button", { name: "Server: shop.example.com" })).toBeOnTheScreen();
});

test("returns to Sign-in with the username when the session expires", async () => {
  const { server, account, shop } = await renderApp();

  server.expireSessions(account);
  await act(() => shop.sync.syncNow());

  expect(await screen.findByText(/^Your session has ended/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Username")).toHaveDisplayValue(account.username);
});

test("puts a wrong reset code's error beside its field", async () => {
  const { account } = await renderApp({ status: "signedOut" });
  await enterText("Username", account.username);
  await pressButton("Forgot password");

  await enterText("Reset code", "AAAAAAAA");
  await enterText("New password", "another password");
  await pressButton("Set password and sign in");

  expect(await screen.findByText(/^That reset code is wrong/)).toBeOnTheScreen();
});
