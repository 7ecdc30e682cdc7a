import { screen } from "@testing-library/react-native";

import { createFakeServer } from "../../fakeApi/createFakeServer";
import { pressButton, pressMenuItem, renderApp } from "../../support/renderApp";

function renderMembers() {
  const server = createFakeServer();
  const applicant = server.createAccount({ name: "Applicant", status: "pending" });
  const operator = server.createAccount({ name: "Colleague" });
  return renderApp({ server, name: "Owner" }, { name: "Members" }).then((app) => ({
    ...app,
    applicant,
    operator,
  }));
}

test("approves a request", async () => {
  await renderMembers();

  await pressButton("Approve Applicant");

  expect(await screen.findByRole("button", { name: "Manage Applicant" })).toBeOnTheScreen();
});

test("requires a reason to reject a request", async () => {
  const { applicant } = await renderMembers();

  await pressButton("Reject Applicant");
  await pressButton("Reject");

  expect(await screen.findByText("Enter a reason.")).toBeOnTheScreen();
  expect(applicant.status).toBe("pending");
});

test("changes a member's role", async () => {
  const { operator } = await renderMembers();

  await pressButton("Manage Colleague");
  await pressMenuItem("Setup lead");

  expect(await screen.findByText("Setup lead")).toBeOnTheScreen();
  expect(operator.role).toBe("setup");
});

test("explains why the last administrator cannot be demoted", async () => {
  await renderMembers();

  await pressButton("Manage Owner");
  await pressMenuItem("Operator");
  await pressButton("Change my role");

  expect(await screen.findByText(/^A shop needs an administrator/)).toBeOnTheScreen();
});

test("loads the members on Retry after a network failure", async () => {
  const { network } = await renderApp({ name: "Owner" });
  network.injectFault({ operation: "GET /members", lose: "request" });
  await pressButton("Members");

  await pressButton("Retry");

  expect(await screen.findByRole("button", { name: "Manage Owner" })).toBeOnTheScreen();
});

test("offers Members to administrators only", async () => {
  await renderApp({ role: "setup" });

  await screen.findByText("No parts yet — tap New part.");

  expect(screen.queryByRole("button", { name: "Members" })).toBeNull();
});
