import type { Credentials } from "@bendline/app/src/services/api/records";
import { expect, type Locator, type Page } from "@playwright/test";

const KEY_LABELS: Record<string, string> = {
  ".": "Decimal sign",
  "-": "Change sign",
  "/": "Fraction bar",
  " ": "Space",
};

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole("button", { name, exact: true });
}

export function getField(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole("textbox", { name, exact: true });
}

export async function tapButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  await getButton(scope, name).tap();
}

export async function tapMenuItem(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("menuitem", { name, exact: true }).tap();
}

export async function typeOnKeypad(page: Page, text: string): Promise<void> {
  const keypad = page.getByRole("group", { name: "Keypad" }).last();
  for (const character of text) await tapButton(keypad, KEY_LABELS[character] ?? character);
}

export async function enterNumber(page: Page, fieldName: string, text: string): Promise<void> {
  await getField(page, fieldName).tap();
  await typeOnKeypad(page, text);
}

export async function enterText(page: Page, fieldName: string, text: string): Promise<void> {
  await getField(page, fieldName).tap();
  await getField(page, fieldName).fill(text);
}

export async function submitSignIn(page: Page, credentials: Credentials): Promise<void> {
  await enterText(page, "Username", credentials.username);
  await enterText(page, "Password", credentials.password);
  await tapButton(page, "Sign in");
}

/** Signs an approved member in, and waits for Parts. */
export async function signIn(page: Page, credentials: Credentials): Promise<void> {
  await submitSignIn(page, credentials);
  await expect(getButton(page, "New part").first()).toBeVisible();
}

export async function openPart(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { name: `Open ${name}` }).tap();
}

/** Goes to a step of the open part: by its tab on a tablet, by the step menu on a phone. */
export async function goToStep(page: Page, step: string): Promise<void> {
  const tab = page.getByRole("tab", { name: step, exact: true });
  const menuButton = getButton(page, /^Steps: /);
  await expect(tab.or(menuButton)).toBeVisible();
  if (await tab.isVisible()) return tab.tap();
  await menuButton.tap();
  await tapMenuItem(page, step);
}
