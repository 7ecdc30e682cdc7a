import { DEMO_PROFILES } from "@bendline/dev/demo/profiles";
import { seedPart, seedPlannedPart } from "@bendline/dev/demo/seedRecords";

import { getButton, signIn, tapButton } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { LONG_FLANGE, LONG_NAME } from "../support/extremeParts";
import { expect, test } from "../support/fixtures";
import { renamePart, swipePart } from "../support/partActions";

test("list", async ({ page, shop, api, setup }) => {
  for (const profile of [...Object.values(DEMO_PROFILES)])
    await seedPlannedPart(api, setup, profile);
  await signIn(page, shop.administrator);
  await expect(getButton(page, "Open Hat section")).toBeVisible();
  await captureScreen(page, "parts");
  await seedPart(api, setup, LONG_FLANGE);
  await expect(getButton(page, `Open ${LONG_NAME}`)).toBeVisible();
  await swipePart(page, "Door frame");
  await captureScreen(page, "parts-swiped");
  await tapButton(page, "Delete");
  await captureScreen(page, "parts-delete");
  await tapButton(page, "Cancel");
  await page.getByPlaceholder("Search by name or material").fill("gusset");
  await captureScreen(page, "parts-no-results");
});

test("offline and conflict", async ({ page, shop, api, setup, network }) => {
  const part = await seedPart(api, setup, DEMO_PROFILES.hatSection);
  await signIn(page, shop.administrator);
  await expect(getButton(page, "Open Hat section")).toBeVisible();
  network.disconnect();
  await renamePart(page, "Hat section", "Roof hat");
  await captureScreen(page, "parts-offline");
  await tapButton(page, /^You're offline/);
  await captureScreen(page, "sync-waiting");
  const flanges = part.flanges.map((flange) => ({
    ...flange,
    lengthMm: flange.index === 2 ? 110 : flange.lengthMm,
  }));
  await api.saveRecord("parts", { ...part, flanges });
  network.reconnect();
  await tapButton(page, "Sync now");
  await expect(getButton(page, "Review Roof hat")).toBeVisible();
  await captureScreen(page, "sync-conflicts");
  await tapButton(page, "Review Roof hat");
  await captureScreen(page, "sync-conflict");
  await tapButton(page, "Take server");
  await captureScreen(page, "sync-empty");
});

test("loading", async ({ page, shop }) => {
  await page.route("**/changes*", () => {});
  await signIn(page, shop.administrator);
  await expect(page.getByText("Loading your shop's parts…")).toBeVisible();
  await captureScreen(page, "parts-loading");
});

test("crash", async ({ page }) => {
  await expect(getButton(page, "Sign in")).toBeVisible();
  // A second tab cannot open the database.
  const secondTab = await page.context().newPage();
  await secondTab.goto(page.url());
  await expect(getButton(secondTab, "Restart Bendline")).toBeVisible();
  await captureScreen(secondTab, "crash");
});
