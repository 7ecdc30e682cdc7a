import { seedPlannedPart } from "@bendline/dev/demo/seedRecords";

import { createDxf, explodeOutline, PUNCH } from "../../app/test/features/Setup/dxf/dxfFiles";
import { selectInches } from "../support/accountActions";
import {
  enterNumber,
  enterText,
  getButton,
  getField,
  openPart,
  signIn,
  tapButton,
  tapMenuItem,
} from "../support/actions";
import { expect, test } from "../support/fixtures";
import { PHONE_VIEWPORT } from "../support/partActions";
import {
  chooseDxfFile,
  chooseOption,
  openRecord,
  openSetup,
  selectTab,
} from "../support/setupActions";

test("adds the starter set to an empty shop with one tap", async ({ page, shop, api }) => {
  await openSetup(page, shop.administrator, "Machines");

  await tapButton(page, "Add starter set");

  await expect.poll(() => api.listRecords("tools")).toHaveLength(19);
  expect(await api.listRecords("materials")).toHaveLength(4);
  expect(await api.listRecords("machines")).toMatchObject([{ hasTypicalValues: true }]);
});

test("lets a setup lead add a machine with its own column labels", async ({ page, shop, api }) => {
  await openSetup(page, await shop.addMember("setup"), "Machines");

  await tapButton(page, "Add machine");
  await enterText(page, "Name", "Brake 2");
  await enterNumber(page, "Max force", "135");
  await enterNumber(page, "Lowest R", "-30");
  await enterText(page, "Depth label", "Y1");
  await expect(page.getByRole("group", { name: "Preview" })).toContainText("Y1");
  await tapButton(page, "Save");

  await expect
    .poll(() => api.listRecords("machines"))
    .toMatchObject([
      { name: "Brake 2", maxTonnage: 135, gaugeHeightMinMm: -30, columnLabels: { depth: "Y1" } },
    ]);
});

test("references Y to the machine's scale", async ({ page, shop, api, setup }) => {
  await openSetup(page, shop.administrator, "Machines");

  await tapButton(page, "Set Y reference");
  await tapButton(page, "Punch: Choose");
  await tapMenuItem(page, "Gooseneck 85°");
  await tapButton(page, "Die: Choose");
  await tapMenuItem(page, "V16 85°");
  await tapButton(page, "Next");
  await enterNumber(page, "Sheet thickness", "2");
  await tapButton(page, "Next");
  await chooseOption(page, "Y gets larger");
  await tapButton(page, "Next");
  await enterNumber(page, "Y on the controller", "163.5");
  await tapButton(page.getByRole("dialog"), "Save");

  await expect
    .poll(() => api.listRecords("machines"))
    .toMatchObject([
      {
        id: setup.machines[0].id,
        ramReference: { readingMm: 163.5, direction: "rises", stackHeightMm: 202 },
      },
    ]);
});

test("adds a material after correcting a DIN k-factor", async ({ page, shop, api }) => {
  await openSetup(page, shop.administrator, "Materials");

  await tapButton(page, "Add material");
  await enterText(page, "Name", "S355");
  await enterNumber(page, "K-factor", "0.7");
  await expect(page.getByText(/DIN values are twice ours/)).toBeVisible();
  await tapButton(page, "Clear");
  await enterNumber(page, "K-factor", "0.35");
  await tapButton(page, "Save");

  await expect
    .poll(() => api.listRecords("materials"))
    .toMatchObject([{ name: "S355", kFactor: 0.35 }]);
});

test("adds a die from the template on a phone", async ({ page, shop, api }) => {
  await page.setViewportSize(PHONE_VIEWPORT);
  await openSetup(page, shop.administrator, "Tools");

  await tapButton(page, "Add tool");
  await tapMenuItem(page, "V die");
  await enterNumber(page, "V opening", "22");
  await tapButton(page, "Save");

  await expect
    .poll(() => api.listRecords("tools"))
    .toMatchObject([{ name: "V22 85°", dieOpeningMm: 22 }]);
});

test("keeps unsaved changes when the tablet is turned", async ({ page, shop, setup }) => {
  await openSetup(page, shop.administrator, "Machines");
  await expect(getField(page, "Name")).toHaveValue(setup.machines[0].name);
  await enterText(page, "Name", "Brake 2");

  await page.setViewportSize({ width: 800, height: 1280 });

  await expect(page.getByRole("tablist")).toBeHidden();
  await expect(getField(page, "Name")).toHaveValue("Brake 2");
});

test("imports a punch from a DXF file, after one with a gap", async ({ page, shop, api }) => {
  const edges = explodeOutline(PUNCH);
  await openSetup(page, shop.administrator, "Tools");

  await chooseDxfFile(page, "open.dxf", createDxf({ entities: edges.slice(1).flat() }));
  await expect(page.getByText("The outline isn't closed")).toBeVisible();
  await chooseDxfFile(page, "P-1020.dxf", createDxf({ entities: edges.flat() }));
  await tapButton(page, "Seats on face A");
  await tapButton(page, "Confirm");
  await tapButton(page, "Save");

  await expect
    .poll(() => api.listRecords("tools"))
    .toMatchObject([
      { name: "P-1020", kind: "punch", angleDeg: 90, tipRadiusMm: 1, heightMm: 100 },
    ]);
});

test("shows an operator the tools without a way to change them", async ({ page, shop, setup }) => {
  await openSetup(page, await shop.addMember("operator"), "Tools");

  await openRecord(page, setup.tools[1].name);

  await expect(getField(page, "Working height")).not.toBeEditable();
  await expect(getButton(page, /^(Save|Delete|Add tool|Import DXF)$/)).toHaveCount(0);
});

test("deletes a die in use, and its part still has a program", async ({
  page,
  shop,
  api,
  setup,
}) => {
  await seedPlannedPart(api, setup, {
    name: "Channel",
    thicknessMm: 2,
    lengthsMm: [50, 100, 50],
    bendAnglesDeg: [90, 90],
  });
  await openSetup(page, shop.administrator, "Tools");

  await openRecord(page, "V16 85°");
  await tapButton(page, "Delete");
  await expect(page.getByRole("dialog")).toContainText("1 part uses it");
  await tapButton(page.getByRole("dialog"), "Delete");

  await expect.poll(() => api.listRecords("tools")).toHaveLength(18);
  await tapButton(page, "Back");
  await openPart(page, "Channel");
  await expect(page.getByText("Depth (Y)").first()).toBeVisible();
  await expect(page.getByText("V16 85°").first()).toBeVisible();
});

test("renames a metric die whose opening is changed in inches", async ({ page, shop, setup }) => {
  await signIn(page, shop.administrator);
  await selectInches(page);
  await tapButton(page, "Setup");
  await selectTab(page, "Tools");
  await openRecord(page, setup.tools[7].name);

  await enterNumber(page, "V opening", ".75");

  await expect(getField(page, "Name")).toHaveValue("V19.05 85°");
});

test("adds the starter set once when two devices add it", async ({
  page,
  shop,
  api,
  network,
  openDevice,
}) => {
  await openSetup(page, shop.administrator, "Tools");
  await expect(getButton(page, "Add starter set")).toBeVisible();
  network.disconnect();
  const { page: secondPage } = await openDevice();
  await openSetup(secondPage, shop.administrator, "Tools");

  for (const devicePage of [page, secondPage]) await tapButton(devicePage, "Add starter set");
  await expect(page.getByText("Waiting to sync").first()).toBeVisible();
  network.reconnect();

  await expect(page.getByText(/Waiting to sync|Conflict/)).toHaveCount(0);
  expect(await api.listRecords("tools")).toHaveLength(19);
});

test("keeps an unsaved die on a phone when the session expires", async ({ page, shop, api }) => {
  const newPassword = "another password";
  await page.setViewportSize(PHONE_VIEWPORT);
  await openSetup(page, shop.administrator, "Tools");
  await tapButton(page, "Add tool");
  await tapMenuItem(page, "V die");
  await enterNumber(page, "V opening", "22");

  const currentPassword = shop.administrator.password;
  await api.sendRequest("POST", "/auth/password", { currentPassword, newPassword });
  await signIn(page, { ...shop.administrator, password: newPassword });
  await tapButton(page, "Setup");
  await tapButton(page, "Save");

  await expect
    .poll(() => api.listRecords("tools"))
    .toMatchObject([{ name: "V22 85°", dieOpeningMm: 22 }]);
});
