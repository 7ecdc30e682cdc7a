import { registerAccount } from "@bendline/dev/server/apiClient";
import { generateAccount } from "@bendline/dev/server/createShop";

import { submitAccountRequest } from "../support/accountActions";
import { getButton, signIn, submitSignIn, tapButton, tapMenuItem } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { LONG_NAME } from "../support/extremeParts";
import { expect, test } from "../support/fixtures";

test("sign-in", async ({ page }) => {
  await expect(getButton(page, "Sign in")).toBeVisible();
  await captureScreen(page, "sign-in");
  await submitSignIn(page, { username: "nobody", password: "wrong password" });
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "sign-in-failed");
  await tapButton(page, /^Server: /);
  await captureScreen(page, "sign-in-server");
  await tapButton(page, "Cancel");
  await tapButton(page, "Forgot password");
  await captureScreen(page, "reset-password");
});

test("access request", async ({ page, shop, api }) => {
  await tapButton(page, "Request an account");
  await tapButton(page, "Send request");
  await captureScreen(page, "request-account-invalid");
  await submitAccountRequest(page, generateAccount("Applicant"), shop.name, shop.code);
  await expect(getButton(page, "Refresh")).toBeVisible();
  await captureScreen(page, "request-pending");
  const { items } = await api.sendRequest("GET", "/access-requests");
  await api.sendRequest("POST", `/access-requests/${items[0].id}/reject`, {
    reason: "Use your full name.",
  });
  await tapButton(page, "Refresh");
  await captureScreen(page, "request-rejected");
});

test("members", async ({ page, shop, server, network }) => {
  await shop.addMember("operator");
  await shop.addMember("setup", generateAccount(LONG_NAME));
  const applicantApi = await registerAccount(server.url, generateAccount("Applicant"));
  await applicantApi.sendRequest("POST", "/access-requests", {
    name: "Applicant",
    shopName: shop.name,
  });
  await signIn(page, shop.administrator);
  await captureScreen(page, "parts-empty");
  await tapButton(page, /^Members/);
  await captureScreen(page, "members");
  await tapButton(page, "Manage Demo operator");
  await captureScreen(page, "members-menu");
  await tapMenuItem(page, "Issue reset code");
  await captureScreen(page, "members-reset-code");
  await tapButton(page, "Done");
  await tapButton(page, "Back");
  network.disconnect();
  await tapButton(page, /^Members/);
  await captureScreen(page, "members-offline");
  await tapButton(page, "Back");
  await tapButton(page, "Settings");
  await captureScreen(page, "settings");
  await tapButton(page, "Sign out");
  await captureScreen(page, "sign-out-offline");
});
