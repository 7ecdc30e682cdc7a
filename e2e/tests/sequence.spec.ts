import { DEMO_PROFILES } from "@bendline/dev/demo/profiles";
import { seedPlannedPart } from "@bendline/dev/demo/seedRecords";

import { enterText, getButton, tapButton, tapMenuItem } from "../support/actions";
import { expect, test } from "../support/fixtures";
import { dragByTouch, getCenter } from "../support/gestures";
import { CHANNEL, openStep, pickTool } from "../support/partActions";

async function listBendOrder(api) {
  const [sequence] = await api.listRecords("sequences");
  return sequence.steps.map(({ bendIndex }) => bendIndex);
}

test("reorders steps by dragging", async ({ page, shop, api, setup }) => {
  await seedPlannedPart(api, setup, DEMO_PROFILES.hatSection);
  const [first, second, ...rest] = await listBendOrder(api);
  await openStep(page, shop.administrator, "Hat section", "Sequence");
  await tapButton(page, /^Step 1, /);
  const from = await getCenter(page.getByLabel("Drag step 1"));
  const target = await getCenter(page.getByLabel("Drag step 2"));

  await dragByTouch(page, [{ from, to: { ...target, y: target.y + 20 } }], 300);

  await expect(getButton(page, `Step 2, bend ${first + 1}`)).toBeVisible();
  await expect.poll(() => listBendOrder(api)).toEqual([second, first, ...rest]);
});

test("shows a collision after a tool change, and clears it with the offered tool", async ({
  page,
  shop,
  api,
  setup,
}) => {
  await seedPlannedPart(api, setup, DEMO_PROFILES.deepChannel);
  await openStep(page, shop.administrator, "Deep channel", "Sequence");

  await pickTool(page, /^Step 2 punch/, /^Straight 85° · Doesn't clear/);
  await expect(page.getByText("Flange 1 hits the punch.")).toBeVisible();
  await tapButton(page, /^Use Gooseneck/);

  await expect(page.getByRole("alert")).toHaveCount(0);
});

test("saves, switches, renames and deletes variants", async ({ page, shop, api, setup }) => {
  await seedPlannedPart(api, setup, CHANNEL);
  await openStep(page, shop.administrator, "Channel", "Sequence");

  await pickTool(page, /^Step 1 die/, /^V20 85°/);
  await tapButton(page, "Save as variant");
  await enterText(page, "Name", "Wide die");
  await tapButton(page, "Save");
  await tapButton(page, "Variant: Wide die");
  await expect(page.getByRole("dialog")).toContainText("1 tool change");
  await tapButton(page, "Use Standard");
  await expect(getButton(page, "Step 1 die: V16 85°")).toBeVisible();

  await tapButton(page, "Variant: Standard");
  await tapButton(page, "Actions for Wide die");
  await tapMenuItem(page, "Rename");
  await enterText(page, "Name", "V20");
  await tapButton(page, "Save");
  await tapButton(page, "Actions for Standard");
  await tapMenuItem(page, "Delete");
  await tapButton(page, "Delete");
  await tapButton(page, "Close");

  await expect(getButton(page, "Step 1 die: V20 85°")).toBeVisible();
  await expect.poll(() => api.listRecords("sequences")).toMatchObject([{ name: "V20" }]);
});

test("zooms the simulation by pinching", async ({ page, shop, api, setup }) => {
  await seedPlannedPart(api, setup, CHANNEL);
  await openStep(page, shop.administrator, "Channel", "Simulate");
  const getSheetWidth = async () =>
    Number(await page.getByTestId("simulatedSheet").getAttribute("stroke-width"));
  const fittedWidth = await getSheetWidth();
  const { x, y } = await getCenter(page.getByRole("img", { name: /^Step 1 on the machine/ }));

  await dragByTouch(
    page,
    [-1, 1].map((sign) => ({ from: { x: x + 40 * sign, y }, to: { x: x + 200 * sign, y } })),
  );

  await expect.poll(getSheetWidth).toBeGreaterThan(2 * fittedWidth);
});
