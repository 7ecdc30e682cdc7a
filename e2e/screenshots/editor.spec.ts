import { DEMO_PROFILES } from "@bendline/dev/demo/profiles";
import { seedPart, seedPlannedPart } from "@bendline/dev/demo/seedRecords";

import { selectInches } from "../support/accountActions";
import { enterNumber, goToStep, openPart, signIn, tapButton } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { LONG_FLANGE } from "../support/extremeParts";
import { expect, test } from "../support/fixtures";
import {
  enterLengths,
  enterSheet,
  HAT_CORNERS,
  tapCorners,
  toggleCritical,
} from "../support/partActions";
import { chooseOption } from "../support/setupActions";

test("new part", async ({ page, shop, setup }) => {
  await signIn(page, shop.administrator);
  await tapButton(page, "New part");
  await captureScreen(page, "sketch-empty");
  await tapCorners(page, HAT_CORNERS);
  await captureScreen(page, "sketch");
  await tapButton(page, "Next");
  await captureScreen(page, "size-empty");
  await enterLengths(page, ["25", "40", "70", "0", "25"]);
  await captureScreen(page, "size-invalid");
  await enterSheet(page, setup.materials[0].name, "2");
  await enterNumber(page, "Flange 4 length", "40");
  await captureScreen(page, "size");
  await tapButton(page, /^Flange 4 is measured/);
  await captureScreen(page, "size-references");
  await tapButton(page, "Cancel");
  await enterNumber(page, "Bend 4 angle", "120");
  await expect(page.getByText(/is past 90°/)).toBeVisible();
  await captureScreen(page, "size-question");
  await chooseOption(page, "To the tangent");
  await goToStep(page, "Sketch");
  await captureScreen(page, "sketch-sized");
});

test("adjust", async ({ page, shop, api, setup }) => {
  await seedPart(api, setup, DEMO_PROFILES.hatSection);
  await signIn(page, shop.administrator);
  await openPart(page, "Hat section");
  await goToStep(page, "Adjust");
  await captureScreen(page, "adjust");
  await toggleCritical(page, 1, 4, 5);
  await enterNumber(page, "Blank length in hand", "187");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "adjust-all-critical");
});

for (const [name, profile] of Object.entries({
  "twelve-flanges": DEMO_PROFILES.trapezoidDeck,
  "long-flange": LONG_FLANGE,
  inch: DEMO_PROFILES.doorFrame,
})) {
  test(`every step of a part: ${name}`, async ({ page, shop, api, setup }) => {
    await seedPlannedPart(api, setup, profile);
    await signIn(page, shop.administrator);
    if (name === "inch") await selectInches(page);
    await openPart(page, profile.name);
    for (const step of ["Sketch", "Size", "Adjust", "Sequence", "Simulate", "Program"]) {
      await goToStep(page, step);
      await captureScreen(page, `${step.toLowerCase()}-${name}`);
    }
  });
}
