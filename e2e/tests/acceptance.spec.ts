import { randomUUID } from "node:crypto";

import { seedPart, seedPlannedPart } from "@bendline/dev/demo/seedRecords";
import { registerAccount } from "@bendline/dev/server/apiClient";
import { generateAccount } from "@bendline/dev/server/createShop";

import {
  enterNumber,
  enterText,
  getButton,
  openPart,
  signIn,
  submitSignIn,
  tapButton,
} from "../support/actions";
import { expect, test } from "../support/fixtures";
import {
  CHANNEL,
  enterLengths,
  enterSheet,
  measureSimulatedTurn,
  openStep,
  renamePart,
  signInAndDisconnect,
  startFromShape,
  swipePart,
  toggleCritical,
} from "../support/partActions";
import { openSetup } from "../support/setupActions";

/** The 50/100/50 channel with k 0.33 and Ri 2, whose flat length is 192.36 mm. */
async function seedReferenceChannel(api, setup, overrides = {}) {
  await api.saveRecord("materials", { ...setup.materials[0], kFactor: 0.33 });
  return seedPart(api, setup, { ...CHANNEL, insideRadiusOverrideMm: 2, ...overrides });
}

test("shows an empty shop how to start", async ({ page, shop }) => {
  await signIn(page, shop.administrator);

  await expect(page.getByText("No parts yet — tap New part.")).toBeVisible();
  await expect(getButton(page, "New part")).toBeVisible();
});

test("calculates the flat length of a new part", async ({ page, shop, api, setup }) => {
  await api.saveRecord("materials", { ...setup.materials[0], kFactor: 0.33 });
  await signIn(page, shop.administrator);

  await startFromShape(page, "U channel");
  await enterLengths(page, ["50", "100", "50"]);
  await enterSheet(page, "Mild steel", "2");
  await enterNumber(page, "Inside radius", "2");

  await expect(page.getByLabel("Flat length: 192.36 mm")).toBeVisible();
});

for (const [blank, expectedDelta] of [
  ["194.36", "+1.00"],
  ["195.49", "+1.57"],
]) {
  test(`grows the outer flanges by ${expectedDelta} for a blank of ${blank}`, async ({
    page,
    shop,
    api,
    setup,
  }) => {
    await seedReferenceChannel(api, setup);
    await openStep(page, shop.administrator, "Channel", "Adjust");

    await toggleCritical(page, 2);
    await enterNumber(page, "Blank length in hand", blank);

    await expect(page.getByRole("switch")).toContainText([expectedDelta, "100.00", expectedDelta]);
  });
}

test("blocks Next when every flange is critical and the blank differs", async ({
  page,
  shop,
  api,
  setup,
}) => {
  await seedReferenceChannel(api, setup, { blankLengthMm: 194.36 });
  await openStep(page, shop.administrator, "Channel", "Adjust");

  await toggleCritical(page, 1, 2, 3);

  await expect(page.getByText("Leave at least one flange non-critical.")).toBeVisible();
  await expect(getButton(page, "Next")).toBeDisabled();
});

test("sequences a channel in two clear steps", async ({ page, shop, api, setup }) => {
  await seedReferenceChannel(api, setup);
  await openStep(page, shop.administrator, "Channel", "Sequence");

  await tapButton(page, "Auto sequence");

  await expect(page.getByLabel("Y 6.31")).toHaveCount(2);
  await expect(page.getByLabel(/^X (48|98)\.09$/)).toHaveCount(2);
  await expect(page.getByRole("alert")).toHaveCount(0);
});

test("flags a short flange", async ({ page, shop, api, setup }) => {
  await seedPart(api, setup, { ...CHANNEL, lengthsMm: [5, 100, 50] });

  await openStep(page, shop.administrator, "Channel", "Sequence");

  await expect(page.getByText(/^Short flange: flange 1 is 5.00 mm/)).toBeVisible();
});

test("labels the depth column as the machine does", async ({ page, shop, api, setup }) => {
  await seedPlannedPart(api, setup, CHANNEL);
  await openSetup(page, shop.administrator, "Machines");
  await enterText(page, "Depth label", "Y1");
  await tapButton(page, "Save");
  await expect(page.getByText("Saved", { exact: true })).toBeVisible();
  await tapButton(page, "Back");

  await openPart(page, "Channel");

  await expect(page.getByRole("columnheader").getByText("Y1", { exact: true })).toBeVisible();
});

test("simulates the part after bend 1, then after bend 2", async ({ page, shop, api, setup }) => {
  await seedPlannedPart(api, setup, CHANNEL);
  await openStep(page, shop.administrator, "Channel", "Simulate");
  await expect(page.getByText("Flat blank")).toBeVisible();
  await expect.poll(() => measureSimulatedTurn(page)).toBe(0);

  await tapButton(page, "Next");
  await expect(page.getByText("After bend 1")).toBeVisible();
  await expect.poll(() => measureSimulatedTurn(page)).toBe(90);

  await tapButton(page, "Next");
  await expect(page.getByText("After bend 2")).toBeVisible();
  await expect.poll(() => measureSimulatedTurn(page)).toBe(180);
});

for (const hasShopCode of [true, false]) {
  test(`opens Parts after an approved request ${hasShopCode ? "with" : "without"} a shop code`, async ({
    page,
    shop,
    server,
    openDevice,
  }) => {
    const applicant = generateAccount("Applicant");
    await registerAccount(server.url, applicant);
    await submitSignIn(page, applicant);
    await enterText(page, "Your name", applicant.name);
    await enterText(page, "Shop name", hasShopCode ? "Another spelling" : shop.name.toUpperCase());
    if (hasShopCode) await enterText(page, "Shop code (optional)", shop.code.toLowerCase());
    await tapButton(page, "Send request");
    await expect(page.getByText("Request pending")).toBeVisible();

    const { page: administratorPage } = await openDevice();
    await signIn(administratorPage, shop.administrator);
    await tapButton(administratorPage, "Members, 1 waiting");
    await tapButton(administratorPage, "Approve Applicant");
    await expect(administratorPage.getByText("Nobody is waiting.")).toBeVisible();
    await tapButton(page, "Refresh");

    await expect(getButton(page, "New part")).toBeVisible();
  });
}

test("sends an offline rename after reconnecting", async ({ page, shop, api, setup, network }) => {
  await seedPart(api, setup, CHANNEL);
  await signInAndDisconnect({ page, network }, shop.administrator, "Channel");

  await renamePart(page, "Channel", "Cable tray");
  await expect(page.getByText("Waiting to sync")).toBeVisible();
  network.reconnect();

  await expect
    .poll(() => api.listRecords("parts"))
    .toMatchObject([{ name: "Cable tray", version: 2 }]);
});

test("deletes a part with its sequences", async ({ page, shop, api, setup }) => {
  const { sequence } = await seedPlannedPart(api, setup, CHANNEL);
  await api.saveRecord("sequences", {
    ...sequence,
    id: randomUUID(),
    version: undefined,
    name: "Second",
  });
  await signIn(page, shop.administrator);

  await swipePart(page, "Channel");
  await tapButton(page, "Delete");
  await tapButton(page.getByRole("dialog"), "Delete");

  await expect(page.getByText("No parts yet — tap New part.")).toBeVisible();
  await expect.poll(() => api.listRecords("parts")).toEqual([]);
  expect(await api.listRecords("sequences")).toEqual([]);
});
