import { seedPlannedPart } from "@bendline/dev/demo/seedRecords";
import { generateAccount } from "@bendline/dev/server/createShop";

import { selectInches, submitAccountRequest } from "../support/accountActions";
import {
  enterNumber,
  goToStep,
  openPart,
  signIn,
  tapButton,
  tapMenuItem,
  typeOnKeypad,
} from "../support/actions";
import { expect, test } from "../support/fixtures";
import {
  CHANNEL,
  chooseMaterial,
  enterLengths,
  enterSheet,
  getProgramColumn,
  HAT_CORNERS,
  openSetupSheet,
  PHONE_VIEWPORT,
  signInAndDisconnect,
  startFromShape,
  tapCorners,
  toggleCritical,
} from "../support/partActions";
import { chooseOption } from "../support/setupActions";

const HAT_BACKGAUGE_VALUES = ["23.49", "38.08", "68.08"];

async function expectHatProgram(page) {
  await expect(page.getByText("6.31", { exact: true })).toHaveCount(4);
  for (const value of HAT_BACKGAUGE_VALUES)
    await expect(page.getByText(value, { exact: true }).first()).toBeAttached();
}

for (const sizeName of ["tablet", "phone"]) {
  test(`takes a hat section from sketch to program on a ${sizeName}`, async ({
    page,
    shop,
    api,
    setup,
    openDevice,
  }) => {
    if (sizeName === "phone") await page.setViewportSize(PHONE_VIEWPORT);
    await signIn(page, await shop.addMember("operator"));
    await tapButton(page, "New part");
    await tapCorners(page, HAT_CORNERS);
    await tapButton(page, "Next");
    await enterLengths(page, ["25", "40", "70", "40", "25"]);
    await enterSheet(page, setup.materials[0].name, "2");
    await tapButton(page, "Next");
    await enterNumber(page, "Blank length in hand", "186.1");
    await toggleCritical(page, 2, 3);
    await tapButton(page, "Next");
    await tapButton(page, "Auto sequence");
    await goToStep(page, "Program");
    await expectHatProgram(page);

    await expect.poll(() => api.listRecords("sequences")).toHaveLength(1);
    await page.reload();
    await openPart(page, "Untitled part");
    await expectHatProgram(page);

    const { page: secondPage } = await openDevice();
    await signIn(secondPage, shop.administrator);
    await openPart(secondPage, "Untitled part");
    await expectHatProgram(secondPage);
  });
}

test("gets a new shop from its request to a first program", async ({ page, server }) => {
  const founder = generateAccount("Founder");
  await tapButton(page, "Request an account");
  await page.getByRole("switch", { name: "My shop is new to Bendline" }).tap();
  await submitAccountRequest(page, founder, "New shop");
  await expect(page.getByText("Request pending")).toBeVisible();

  const requestLines = (await server.runCommand("requests", "list")).split("\n");
  const [requestId] = requestLines.find((line) => line.includes(founder.username)).split(/\s/);
  await server.runCommand("requests", "approve", requestId);
  await tapButton(page, "Refresh");
  await tapButton(page, "Open Setup");
  await tapButton(page, "Add starter set");
  await tapButton(page, "Back");
  await startFromShape(page, "L angle");
  await enterLengths(page, ["40", "60"]);
  await enterSheet(page, "Mild steel", "2");
  await goToStep(page, "Sequence");
  await goToStep(page, "Program");

  await expect(getProgramColumn(page, "depth")).toHaveText(["6.31"]);
});

test("reaches a first U channel's program in 10 taps, digits aside", async ({
  page,
  shop,
  setup,
}) => {
  await signIn(page, shop.administrator);

  await startFromShape(page, "U channel");
  for (const length of ["50", "100", "50"]) {
    await typeOnKeypad(page, length);
    await tapButton(page, "Next field");
  }
  await typeOnKeypad(page, "2");
  await chooseMaterial(page, setup.materials[0].name);
  await goToStep(page, "Sequence");
  await goToStep(page, "Program");

  await expect(getProgramColumn(page, "backgauge")).toHaveText(["48.08", "98.08"]);
});

test("takes a 16 ga hat section in fractions through a test bend and Run to its sheet", async ({
  page,
  shop,
  api,
  setup,
  openDevice,
}, testInfo) => {
  await api.saveRecord("machines", {
    ...setup.machines[0],
    lengthUnit: "inch",
    forceUnit: "usTon",
  });
  await signIn(page, await shop.addMember("operator"));
  await selectInches(page);
  await startFromShape(page, "Hat section");
  await enterLengths(page, ["7/8", "1 1/2", "2 3/4", "1 1/2", "7/8"]);
  await chooseMaterial(page, "Mild steel");
  await tapButton(page, "Pick the thickness by gauge");
  await tapMenuItem(page, "16 ga · 0.0598 in");
  await goToStep(page, "Sequence");
  await goToStep(page, "Program");
  const calculatedDepth = await getProgramColumn(page, "depth").first().textContent();

  await tapButton(page, "Enter a test bend");
  await typeOnKeypad(page, "92");
  await tapButton(page, "Save");
  await expect(page.getByText("Depths are corrected from 1 test bend")).toBeVisible();
  const correctedDepth = await getProgramColumn(page, "depth").first().textContent();
  expect(Number(correctedDepth)).toBeGreaterThan(Number(calculatedDepth));

  const { page: secondPage } = await openDevice();
  await signIn(secondPage, shop.administrator);
  await openPart(secondPage, "Hat section");
  await expect(getProgramColumn(secondPage, "depth")).toHaveText(Array(4).fill(correctedDepth));

  for (const label of ["Run", "Start", "Next bend", "Next bend", "Next bend"])
    await tapButton(page, label);
  await expect(page.getByRole("heading", { name: "Step 4 of 4" })).toBeVisible();
  await expect(page.getByLabel(`Depth (Y): ${correctedDepth} in`)).toBeVisible();

  await tapButton(page, "Back");
  const sheet = await openSetupSheet(page);
  await expect(sheet.locator("td.depth")).toHaveText(Array(4).fill(correctedDepth));
  await sheet.pdf({ path: testInfo.outputPath("setup-sheet.pdf") });
});

test("plans an acute stainless bracket measured to the tangent", async ({ page, shop, setup }) => {
  await signIn(page, shop.administrator);
  await startFromShape(page, "L angle");
  await enterLengths(page, ["80", "60"]);
  await enterSheet(page, setup.materials[2].name, "2");

  await tapButton(page, "Type inside angles");
  await enterNumber(page, "Bend 1 inside angle", "45");
  await chooseOption(page, "To the tangent");
  await goToStep(page, "Sequence");
  await goToStep(page, "Program");

  await expect(getProgramColumn(page, "angle")).toHaveText(["45.0°"]);
  await expect(getProgramColumn(page, "punch")).toHaveText(["Acute 28°"]);
});

test("runs a repeat job on a different blank", async ({ page, shop, api, setup }) => {
  await seedPlannedPart(api, setup, { ...CHANNEL, criticalIndices: [1], blankLengthMm: 194.32 });
  await signIn(page, shop.administrator);
  await openPart(page, "Channel");

  await tapButton(page, "Run");
  await enterNumber(page, "Blank length in hand", "196.32");
  await tapButton(page, "Start");

  await expect(page.getByLabel("Backgauge (X): 50.08 mm")).toBeVisible();
});

test("resumes a run at its step after an offline restart", async ({
  page,
  shop,
  api,
  setup,
  network,
}) => {
  await seedPlannedPart(api, setup, CHANNEL);
  await signInAndDisconnect({ page, network }, shop.administrator, "Channel");
  await openPart(page, "Channel");
  for (const label of ["Run", "Start", "Next bend"]) await tapButton(page, label);
  // Parts, which stays mounted below Run, shows the progress once it is stored.
  await expect(page.getByText("Step 2 of 2 · piece 1")).toBeAttached();

  await page.reload();
  await tapButton(page, "Resume");

  await expect(page.getByRole("heading", { name: "Step 2 of 2" })).toBeVisible();
});
