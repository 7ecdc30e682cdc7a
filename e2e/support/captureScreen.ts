import path from "node:path";

import { test, type Page } from "@playwright/test";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../captures");
const TRANSITION_WAIT_MS = 450;

/** Writes `captures/<name>.<size>-<scheme>.png`, once transitions and ripples have ended. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(TRANSITION_WAIT_MS);
  const fileName = `${name}.${test.info().project.name}.png`;
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
}
