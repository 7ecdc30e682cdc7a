import { DEMO_PROFILES } from "@bendline/dev/demo/profiles";
import { seedPart, seedPlannedPart } from "@bendline/dev/demo/seedRecords";

import { getButton, goToStep, openPart, signIn, tapButton } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { NARROW_OFFSET } from "../support/extremeParts";
import { expect, test } from "../support/fixtures";

test("sequence and simulation", async ({ page, shop, api, setup }) => {
  await seedPlannedPart(api, setup, DEMO_PROFILES.hatSection);
  await signIn(page, shop.administrator);
  await openPart(page, "Hat section");
  await goToStep(page, "Sequence");
  await tapButton(page, /^Step 3, /);
  await captureScreen(page, "sequence");
  await tapButton(page, "Mounted tools");
  await captureScreen(page, "sequence-mounted-tools");
  await tapButton(page, "Cancel");
  await tapButton(page, /^Variant: /);
  await captureScreen(page, "sequence-variants");
  await tapButton(page, "Close");
  await goToStep(page, "Simulate");
  await captureScreen(page, "simulate-start");
  await tapButton(page, "Step 4");
  const scrubber = page.getByRole("slider");
  await scrubber.tap({ position: { x: 0.74 * (await scrubber.boundingBox()).width, y: 30 } });
  await captureScreen(page, "simulate");
});

test("collision", async ({ page, shop, api, setup }) => {
  await seedPlannedPart(api, setup, DEMO_PROFILES.deepChannel);
  await signIn(page, shop.administrator);
  await openPart(page, "Deep channel");
  await goToStep(page, "Sequence");
  await tapButton(page, /^Step 2 punch/);
  await captureScreen(page, "sequence-tool-picker");
  await page.getByRole("radio", { name: /^Straight/ }).tap();
  await captureScreen(page, "sequence-collision");
  await goToStep(page, "Simulate");
  await tapButton(page, "Step 2");
  await expect(page.getByText("Collision", { exact: true })).toBeVisible();
  await captureScreen(page, "simulate-collision");
  await goToStep(page, "Program");
  await captureScreen(page, "program-invalid");
  await tapButton(page, "Run");
  await captureScreen(page, "run-refused");
});

test("no valid sequence", async ({ page, shop, api, setup }) => {
  await seedPart(api, setup, NARROW_OFFSET);
  await signIn(page, shop.administrator);
  await openPart(page, NARROW_OFFSET.name);
  await goToStep(page, "Sequence");
  await captureScreen(page, "sequence-impossible");
  await api.sendRequest("DELETE", `/machines/${setup.machines[0].id}?version=1`);
  await expect(getButton(page, "Open Setup")).toBeVisible();
  await captureScreen(page, "sequence-no-setup");
});
