import { DEMO_PROFILES } from "@bendline/dev/demo/profiles";
import { seedPlannedPart } from "@bendline/dev/demo/seedRecords";

import { enterNumber, openPart, signIn, tapButton } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";

test("program and run", async ({ page, shop, api, setup }) => {
  await seedPlannedPart(api, setup, DEMO_PROFILES.hatSection);
  await signIn(page, shop.administrator);
  await openPart(page, "Hat section");
  await captureScreen(page, "program");
  await tapButton(page, "Enter a test bend");
  await enterNumber(page, "Measured inside angle", "92");
  await captureScreen(page, "test-bend");
  await tapButton(page, "Save");
  await tapButton(page, "Correct a length");
  await enterNumber(page, "Measured length", "26");
  await captureScreen(page, "length-correction");
  await tapButton(page, "Cancel");
  await captureScreen(page, "program-corrected");
  await tapButton(page, "Run");
  await enterNumber(page, "Pieces (optional)", "2");
  await captureScreen(page, "run-start");
  await tapButton(page, "Start");
  await captureScreen(page, "run-first-step");
  await tapButton(page, "Next bend");
  await tapButton(page, "Next bend");
  await captureScreen(page, "run");
  await api.saveRecord("materials", { ...setup.materials[0], kFactor: 0.33 });
  await expect(page.getByText(/This program was changed/)).toBeAttached();
  await tapButton(page, "Next bend");
  await tapButton(page, "Finish piece");
  await captureScreen(page, "run-update");
  await tapButton(page, "Use the new values");
  await tapButton(page, "Start");
  for (const label of ["Next bend", "Next bend", "Next bend", "Finish piece"])
    await tapButton(page, label);
  await captureScreen(page, "run-complete");
});

test("machine scale", async ({ page, shop, api, setup }) => {
  await seedPlannedPart(api, setup, DEMO_PROFILES.zOffset);
  await api.saveRecord("machines", {
    ...setup.machines[0],
    hasGaugeHeightAxis: false,
    ramReference: { readingMm: 163.5, direction: "rises", stackHeightMm: 182 },
  });
  await signIn(page, shop.administrator);
  await openPart(page, "Z offset");
  await captureScreen(page, "program-unconfirmed");
  await tapButton(page, "Check tools");
  await captureScreen(page, "program-confirm-tools");
  await tapButton(page, /^It reads/);
  await captureScreen(page, "program-machine-scale");
});
