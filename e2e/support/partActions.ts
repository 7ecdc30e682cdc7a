import type { Profile } from "@bendline/dev/demo/profiles";
import type { Account } from "@bendline/dev/server/createShop";
import { expect, type Page } from "@playwright/test";

import {
  enterNumber,
  enterText,
  getButton,
  goToStep,
  openPart,
  signIn,
  tapButton,
  tapMenuItem,
} from "./actions";
import type { Device } from "./fixtures";
import { dragByTouch, getCenter } from "./gestures";

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export const CHANNEL: Profile = {
  name: "Channel",
  thicknessMm: 2,
  lengthsMm: [50, 100, 50],
  bendAnglesDeg: [90, 90],
  headingDeg: -90,
};

/** The corners of a hat section, as fractions of the canvas, with a finger's inaccuracy. */
export const HAT_CORNERS = [
  [0.1, 0.7],
  [0.3, 0.705],
  [0.305, 0.35],
  [0.7, 0.36],
  [0.695, 0.7],
  [0.9, 0.695],
];

export async function getSketchPosition(page: Page, [xFraction, yFraction]: number[]) {
  const box = await page.getByRole("img", { name: "Sketch of the profile" }).boundingBox();
  return { x: box.x + xFraction * box.width, y: box.y + yFraction * Math.min(box.height, 520) };
}

export async function tapCorners(page: Page, corners: number[][]) {
  await expect(page.getByText(/of 12 segments/)).toBeVisible();
  for (const corner of corners) {
    const { x, y } = await getSketchPosition(page, corner);
    await page.touchscreen.tap(x, y);
    // Gesture handlers read the sketch of the last render.
    await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
  }
}

export async function startFromShape(page: Page, shape: string) {
  await tapButton(page, "New part");
  await tapButton(page, shape);
  await tapButton(page, "Next");
}

export async function enterLengths(page: Page, lengths: string[]) {
  for (const [index, length] of lengths.entries())
    await enterNumber(page, `Flange ${index + 1} length`, length);
}

export async function chooseMaterial(page: Page, name: string) {
  await tapButton(page, /^Material: /);
  await tapMenuItem(page, name);
}

export async function enterSheet(page: Page, materialName: string, thickness: string) {
  const isPhone = page.viewportSize().width === PHONE_VIEWPORT.width;
  if (isPhone) await tapButton(page, "Material and thickness");
  await chooseMaterial(page, materialName);
  await enterNumber(page, "Thickness", thickness);
  if (isPhone) await tapButton(page, "Close");
}

export async function toggleCritical(page: Page, ...flangeNumbers: number[]) {
  for (const number of flangeNumbers)
    await page.getByRole("switch", { name: `Flange ${number} critical` }).tap();
}

/** The cells of one column of the program table. */
export function getProgramColumn(page: Page, column: "angle" | "depth" | "backgauge" | "punch") {
  const position = { angle: 2, depth: 3, backgauge: 4, punch: 6 }[column];
  return page.locator(`[role=cell]:nth-child(${position}) > :first-child`);
}

export async function renamePart(page: Page, name: string, newName: string) {
  await tapButton(page, `Actions for ${name}`);
  await tapMenuItem(page, "Rename");
  await enterText(page, "Name", newName);
  await tapButton(page, "Save");
  await expect(getButton(page, `Open ${newName}`)).toBeVisible();
}

export async function swipePart(page: Page, name: string) {
  const from = await getCenter(getButton(page, `Open ${name}`));
  await dragByTouch(page, [{ from, to: { ...from, x: Math.max(from.x - 260, 5) } }]);
}

export async function pickTool(page: Page, buttonName: RegExp, toolName: RegExp) {
  await tapButton(page, buttonName);
  await page.getByRole("radio", { name: toolName }).tap();
}

export async function openStep(page: Page, member: Account, partName: string, step: string) {
  await signIn(page, member);
  await openPart(page, partName);
  await goToStep(page, step);
}

/** Waits until `partName` has synced to the device, then cuts its connection. */
export async function signInAndDisconnect(
  { page, network }: Device,
  member: Account,
  partName: string,
) {
  await signIn(page, member);
  await expect(getButton(page, `Open ${partName}`)).toBeVisible();
  network.disconnect();
}

/** The angle between the first and the last flange of the simulated sheet, in whole degrees. */
export async function measureSimulatedTurn(page: Page) {
  const path = await page.getByTestId("simulatedSheet").getAttribute("d");
  const points = path
    .slice(1)
    .split("L")
    .map((pair) => pair.split(" ").map(Number));
  const [firstRad, lastRad] = [points.slice(0, 2), points.slice(-2)].map(([start, end]) =>
    Math.atan2(end[1] - start[1], end[0] - start[0]),
  );
  return Math.round((Math.acos(Math.cos(lastRad - firstRad)) * 180) / Math.PI);
}

/** In a browser, printing opens the sheet in a new tab. */
export async function openSetupSheet(page: Page) {
  const popup = page.waitForEvent("popup");
  await tapButton(page, "Setup sheet");
  await tapMenuItem(page, "Print");
  return popup;
}
