import { calculateBounds } from "@bendline/bending";
import { screen } from "@testing-library/react-native";

import { measureDrawings, pressButton } from "../../support/renderApp";
import {
  createDxf,
  createPolyline,
  DIE,
  explodeOutline,
  PUNCH,
  transformVertices,
} from "./dxf/dxfFiles";
import { chooseOption, renderSetup, saveForm } from "./renderSetup";

async function importFile(entities, fileOverrides = {}) {
  const app = await renderSetup("tools", { records: {} });
  const bytes = createDxf({ entities });
  const file = { name: "P-1020.DXF", sizeBytes: bytes.length, readBytes: async () => bytes };
  app.device.files.pickFile.mockResolvedValue({ ...file, ...fileOverrides });
  await pressButton("Import DXF");
  return app;
}

it("saves a punch with the height of the marked face, under the name of its file", async () => {
  const app = await importFile(createPolyline(PUNCH));
  await measureDrawings();
  await pressButton("Seats on face A");
  await pressButton("Confirm");

  await saveForm(app);

  expect(app.server.listLiveRecords("tools")).toMatchObject([
    { name: "P-1020", kind: "punch", angleDeg: 90, tipRadiusMm: 1, heightMm: 100 },
  ]);
});

it("disables Confirm until a seating face is marked", async () => {
  await importFile(createPolyline(PUNCH));

  expect(await screen.findByRole("button", { name: "Confirm" })).toBeDisabled();
});

it("mirrors the outline", async () => {
  const app = await importFile(createPolyline(PUNCH));
  await chooseOption("A 100.00");
  await pressButton("Mirror");
  await pressButton("Confirm");

  await saveForm(app);

  const [{ profilePolygon }] = app.server.listLiveRecords("tools");
  expect(calculateBounds(profilePolygon)).toMatchObject({ minX: -20, maxX: 10 });
});

it("asks to rotate a die that lies on its side", async () => {
  await importFile(createPolyline(DIE));

  await pressButton("Rotate");

  expect(screen.getByText("Rotate until the V opens upward.")).toBeOnTheScreen();
});

it("measures the chosen one of several outlines", async () => {
  await importFile([...createPolyline(PUNCH), ...createPolyline(transformVertices(DIE, 1, 100))]);

  await chooseOption("2. Die");

  expect(screen.getByLabelText("V opening: 16.00 mm")).toBeOnTheScreen();
});

it("refuses a unit in which the tool would be metres tall", async () => {
  await importFile(createPolyline(DIE));

  await chooseOption("inch");

  expect(screen.getByText(/too large or too small/)).toBeOnTheScreen();
});

it("gives the coordinates of a gap", async () => {
  await importFile(explodeOutline(PUNCH).toSpliced(5, 1).flat());
  await measureDrawings();

  expect(
    screen.getByText(/from X 6, Y 130 to X −6, Y 130|from X −6, Y 130 to X 6, Y 130/),
  ).toBeOnTheScreen();
});

it("refuses a file over 5 MB without reading it", async () => {
  const readBytes = jest.fn();

  await importFile([], { sizeBytes: 80_000_000, readBytes });

  expect(await screen.findByText("The file is over 5 MB")).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});

it("asks before an imported tool is left unsaved", async () => {
  await importFile(createPolyline(DIE));
  await pressButton("Confirm");
  await screen.findByLabelText("Max load");

  await pressButton("Back");

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});
