import { randomUUID } from "node:crypto";

import { seedPart } from "@bendline/dev/demo/seedRecords";

import {
  createDxf,
  createPolyline,
  DIE,
  explodeOutline,
  PUNCH,
  transformVertices,
} from "../../app/test/features/Setup/dxf/dxfFiles";
import {
  enterNumber,
  enterText,
  getButton,
  getField,
  tapButton,
  tapMenuItem,
} from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import {
  chooseDxfFile,
  chooseOption,
  openRecord,
  openSetup,
  selectTab,
} from "../support/setupActions";

test("empty shop", async ({ page, shop }) => {
  await openSetup(page, shop.administrator, "Machines");
  await expect(getButton(page, "Add starter set")).toBeVisible();
  await captureScreen(page, "setup-empty");
  await selectTab(page, "Test bends");
  await captureScreen(page, "setup-test-bends-empty");
});

test("machines", async ({ page, shop, setup }) => {
  await openSetup(page, shop.administrator, "Machines");
  await openRecord(page, setup.machines[0].name);
  await captureScreen(page, "setup-machine");
  await enterNumber(page, "Table width", "120");
  await captureScreen(page, "setup-machine-keypad");
  await enterText(page, "Depth label", "Y1");
  await captureScreen(page, "setup-machine-columns");

  await tapButton(page, "Set Y reference");
  await tapButton(page, "Punch: Choose");
  await tapMenuItem(page, "Straight 85°");
  await tapButton(page, "Next");
  await captureScreen(page, "setup-reference-tools");
  await tapButton(page, "Die: Choose");
  await tapMenuItem(page, "V16 85°");
  await tapButton(page, "Next");
  await enterNumber(page, "Sheet thickness", "2");
  await tapButton(page, "Next");
  await chooseOption(page, "Y gets larger");
  await tapButton(page, "Next");
  await enterNumber(page, "Y on the controller", "163");
  await captureScreen(page, "setup-reference-reading");
  await tapButton(page.getByRole("dialog"), "Save");
  await captureScreen(page, "setup-reference-saved");
});

test("tools", async ({ page, shop, setup }) => {
  await openSetup(page, shop.administrator, "Tools");
  await expect(getButton(page, /^Straight/)).toBeVisible();
  await captureScreen(page, "setup-tools");
  await openRecord(page, setup.tools[1].name);
  await captureScreen(page, "setup-tool");
  await enterNumber(page, "Throat depth", "90");
  await captureScreen(page, "setup-tool-invalid");
  await tapButton(page, "Back");
  await captureScreen(page, "setup-discard");
});

test("read-only", async ({ page, shop, setup }) => {
  await openSetup(page, await shop.addMember("operator"), "Tools");
  await openRecord(page, setup.tools[7].name);
  await captureScreen(page, "setup-read-only");
});

test("materials", async ({ page, shop, api, setup, network }) => {
  await seedPart(api, setup, {
    name: "Angle",
    thicknessMm: 2,
    lengthsMm: [40, 60],
    bendAnglesDeg: [90],
  });
  await api.saveRecord("materials", {
    ...setup.materials[2],
    name: "Stainless 304, 2B finish ".repeat(8),
  });
  await openSetup(page, shop.administrator, "Materials");
  await openRecord(page, "Mild steel");
  await captureScreen(page, "setup-material");
  await tapButton(page, "Delete");
  await captureScreen(page, "setup-delete-in-use");
  await tapButton(page, "Cancel");
  await enterNumber(page, "K-factor", ".7");
  await captureScreen(page, "setup-material-invalid");

  network.disconnect();
  await getField(page, "K-factor").fill("0.35");
  await tapButton(page, "Save");
  await expect(page.getByText("Saved", { exact: true })).toBeVisible();
  if (await page.getByRole("tablist").isHidden()) await tapButton(page, "Back");
  await expect(getButton(page, /^Mild steel.*Waiting to sync/)).toBeVisible();
  await captureScreen(page, "setup-waiting-to-sync");
});

test("DXF import", async ({ page, shop }) => {
  await openSetup(page, shop.administrator, "Tools");
  await chooseDxfFile(page, "P-1020.dwg", Buffer.from("AC1032"));
  await captureScreen(page, "setup-import-failed");
  await chooseDxfFile(
    page,
    "P-1020.dxf",
    createDxf({ entities: explodeOutline(PUNCH).toSpliced(7, 1).flat() }),
  );
  await captureScreen(page, "setup-import-gap");

  const entities = [...createPolyline(PUNCH), ...createPolyline(transformVertices(DIE, 1, 100))];
  await chooseDxfFile(page, "P-1020.dxf", createDxf({ entities, unitCode: 0 }));
  await captureScreen(page, "setup-import");
  await tapButton(page, "Rotate");
  await captureScreen(page, "setup-import-rotated");
  await chooseOption(page, "Punch");
  await tapButton(page, "Seats on face A");
  await tapButton(page, "Confirm");
  await captureScreen(page, "setup-imported-tool");
});

test("test bends", async ({ page, shop, api, setup }) => {
  const measurements = [
    { measuredBendAngleDeg: 70, depthMm: 5.4, setupFingerprint: "outdated" },
    { measuredBendAngleDeg: 87, depthMm: 6.3 },
    { measuredBendAngleDeg: 90, depthMm: 6.55 },
    { measuredBendAngleDeg: 42.5, depthMm: 3 },
  ];
  for (const [index, measurement] of measurements.entries()) {
    await api.saveRecord("testBends", {
      id: randomUUID(),
      machineId: setup.machines[0].id,
      materialId: setup.materials[0].id,
      punchId: setup.tools[0].id,
      dieId: setup.tools[7].id,
      thicknessMm: 2,
      measuredAt: `2027-01-0${index + 4}T09:30:00.000Z`,
      ...measurement,
    });
  }
  await openSetup(page, shop.administrator, "Test bends");
  await openRecord(page, "Mild steel · 2.00 mm");
  await captureScreen(page, "setup-test-bends");
});
