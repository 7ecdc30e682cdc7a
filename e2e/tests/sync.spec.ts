import { seedPart, seedPlannedPart } from "@bendline/dev/demo/seedRecords";

import { signOut } from "../support/accountActions";
import { enterNumber, getButton, openPart, signIn, tapButton } from "../support/actions";
import { expect, test } from "../support/fixtures";
import { CHANNEL, renamePart, signInAndDisconnect } from "../support/partActions";
import { openRecord, openSetup } from "../support/setupActions";

test("sends ten offline edits as one version after a restart", async ({
  page,
  shop,
  api,
  setup,
  network,
}) => {
  await seedPart(api, setup, { ...CHANNEL, name: "Edit 0" });
  await signInAndDisconnect({ page, network }, shop.administrator, "Edit 0");
  for (let number = 1; number <= 10; number++)
    await renamePart(page, `Edit ${number - 1}`, `Edit ${number}`);

  await page.reload();
  await expect(page.getByText(/You're offline. 1 change is saved/)).toBeVisible();
  network.reconnect();

  await expect
    .poll(() => api.listRecords("parts"))
    .toMatchObject([{ name: "Edit 10", version: 2 }]);
});

for (const [choice, expectedName] of [
  ["Keep mine", "Offline name"],
  ["Take server", "Online name"],
]) {
  test(`resolves a conflict between two devices with ${choice}`, async ({
    page,
    shop,
    api,
    setup,
    network,
    openDevice,
  }) => {
    await seedPart(api, setup, CHANNEL);
    await signInAndDisconnect({ page, network }, await shop.addMember("operator"), "Channel");
    await renamePart(page, "Channel", "Offline name");
    const { page: secondPage } = await openDevice();
    await signIn(secondPage, shop.administrator);
    await renamePart(secondPage, "Channel", "Online name");
    await expect.poll(() => api.listRecords("parts")).toMatchObject([{ version: 2 }]);

    network.reconnect();
    await tapButton(page, /^You're offline|needs your decision/);
    await tapButton(page, "Sync now");
    await tapButton(page, "Review Offline name");
    await tapButton(page, choice);
    await expect(page.getByText("Nothing is waiting")).toBeVisible();
    await tapButton(page, "Back");

    await expect(getButton(page, `Open ${expectedName}`)).toBeVisible();
    await expect(getButton(secondPage, `Open ${expectedName}`)).toBeVisible();
  });
}

test("tells an open Program that a die was edited on another device", async ({
  page,
  shop,
  api,
  setup,
  openDevice,
}) => {
  await seedPlannedPart(api, setup, CHANNEL);
  await signIn(page, await shop.addMember("operator"));
  await openPart(page, "Channel");
  const { page: secondPage } = await openDevice();
  await openSetup(secondPage, shop.administrator, "Tools");

  await openRecord(secondPage, "V16 85°");
  await enterNumber(secondPage, "V opening", "16.5");
  await tapButton(secondPage, "Save");

  await expect(page.getByText("Values changed since this program was saved")).toBeVisible();
  await expect(page.getByText("was 6.31")).toHaveCount(2);
});

test("keeps a user's unsent edit from the next user of the tablet", async ({
  page,
  shop,
  api,
  setup,
  network,
}) => {
  const operator = await shop.addMember("operator");
  await seedPart(api, setup, CHANNEL);
  await signInAndDisconnect({ page, network }, operator, "Channel");
  await renamePart(page, "Channel", "Unsent name");
  await signOut(page);
  await expect(getButton(page, "Sign in")).toBeVisible();
  network.reconnect();

  await signIn(page, shop.administrator);
  await expect(getButton(page, "Open Channel")).toBeVisible();
  await signOut(page);
  expect(await api.listRecords("parts")).toMatchObject([{ name: "Channel" }]);

  await signIn(page, operator);
  await expect.poll(() => api.listRecords("parts")).toMatchObject([{ name: "Unsent name" }]);
});
