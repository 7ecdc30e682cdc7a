import type { Account } from "@bendline/dev/server/createShop";
import type { Page } from "@playwright/test";

import { enterText, tapButton } from "./actions";
import { chooseOption } from "./setupActions";

/** Fills in Request account. Without `shopCode`, the request goes by the shop's name. */
export async function submitAccountRequest(
  page: Page,
  account: Account,
  shopName: string,
  shopCode?: string,
) {
  await enterText(page, "Your name", account.name);
  await enterText(page, "Username", account.username);
  await enterText(page, "Password", account.password);
  await enterText(page, "Shop name", shopName);
  if (shopCode) await enterText(page, "Shop code (optional)", shopCode);
  await tapButton(page, "Send request");
}

export async function signOut(page: Page) {
  await tapButton(page, "Settings");
  await tapButton(page, "Sign out");
  await tapButton(page.getByRole("dialog"), "Sign out");
}

export async function selectInches(page: Page) {
  await tapButton(page, "Settings");
  await chooseOption(page, "inch");
  await tapButton(page, "Back");
}
