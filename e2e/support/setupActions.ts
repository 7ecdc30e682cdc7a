import type { Page } from "@playwright/test";

import type { Credentials } from "../../app/src/services/api/records";
import { signIn, tapButton } from "./actions";

export async function selectTab(page: Page, name: string): Promise<void> {
  await page.getByRole("tab", { name }).tap();
}

export async function openSetup(page: Page, member: Credentials, tabName: string): Promise<void> {
  await signIn(page, member);
  await tapButton(page, "Setup");
  await selectTab(page, tabName);
}

export async function openRecord(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { name: `${name}, ` }).tap();
}

export async function chooseOption(page: Page, name: string): Promise<void> {
  await page.getByRole("radio", { name, exact: true }).tap();
}

export async function chooseDxfFile(page: Page, name: string, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await tapButton(page, /^(Import DXF|Choose another file)$/);
  await (await fileChooser).setFiles({ name, mimeType: "image/vnd.dxf", buffer });
}
