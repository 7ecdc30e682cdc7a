import { seedPlannedPart } from "@bendline/dev/demo/seedRecords";
import { generateAccount } from "@bendline/dev/server/createShop";

import { submitAccountRequest } from "../support/accountActions";
import { enterText, getButton, signIn, tapButton, tapMenuItem } from "../support/actions";
import { expect, test } from "../support/fixtures";
import { CHANNEL, openStep } from "../support/partActions";

test("shows a rejected applicant the reason, and lets them resend", async ({
  page,
  shop,
  openDevice,
}) => {
  await tapButton(page, "Request an account");
  await submitAccountRequest(page, generateAccount("A."), shop.name, shop.code);
  const { page: administratorPage } = await openDevice();
  await signIn(administratorPage, shop.administrator);
  await tapButton(administratorPage, "Members, 1 waiting");
  await tapButton(administratorPage, "Reject A.");
  await enterText(administratorPage, "Reason", "Use your full name.");
  await tapButton(administratorPage, "Reject");
  await expect(administratorPage.getByText("Nobody is waiting.")).toBeVisible();

  await tapButton(page, "Refresh");
  await expect(page.getByText("Use your full name.")).toBeVisible();
  await tapButton(page, "Send a new request");
  await enterText(page, "Your name", "Applicant");
  await tapButton(page, "Send request");

  await expect(page.getByText("Request pending")).toBeVisible();
  await expect(getButton(administratorPage, "Approve Applicant")).toBeVisible();
});

test("resets a forgotten password with an administrator's code", async ({
  page,
  shop,
  openDevice,
}) => {
  const operator = await shop.addMember("operator");
  const { page: administratorPage } = await openDevice();
  await signIn(administratorPage, shop.administrator);
  await tapButton(administratorPage, "Members");
  await tapButton(administratorPage, `Manage ${operator.name}`);
  await tapMenuItem(administratorPage, "Issue reset code");
  const resetCode = await administratorPage
    .getByRole("dialog")
    .getByText(/^[A-Z\d]{8}$/)
    .textContent();

  await tapButton(page, "Forgot password");
  await enterText(page, "Reset code", resetCode.toLowerCase());
  await enterText(page, "Username", operator.username);
  await enterText(page, "New password", "another password");
  await tapButton(page, "Set password and sign in");

  await expect(getButton(page, "New part")).toBeVisible();
});

test("takes a removed member from an open part to Request status", async ({
  page,
  shop,
  api,
  setup,
  openDevice,
}) => {
  const operator = await shop.addMember("operator");
  await seedPlannedPart(api, setup, CHANNEL);
  await openStep(page, operator, "Channel", "Simulate");
  const { page: administratorPage } = await openDevice();
  await signIn(administratorPage, shop.administrator);

  await tapButton(administratorPage, "Members");
  await tapButton(administratorPage, `Manage ${operator.name}`);
  await tapMenuItem(administratorPage, "Remove from shop");
  await tapButton(administratorPage, "Remove");

  await expect(page.getByText("You were removed from your shop")).toBeVisible();
});
