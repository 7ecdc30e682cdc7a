import { act, fireEvent, screen } from "@testing-library/react-native";

import {
  createMachine,
  createMaterial,
  createPart,
  createSetupRecords,
} from "../../support/recordFactories";
import { enterText, pressButton } from "../../support/renderApp";
import { pressDialogButton, renderSetup, saveForm, waitForSave } from "./renderSetup";

describe("an empty shop", () => {
  it("adds only the parts of the starter set that the shop lacks", async () => {
    const { server, shop } = await renderSetup("materials", {
      records: { machines: [createMachine()] },
    });

    await pressButton("Add starter set");

    expect(await screen.findByLabelText(/^Stainless 304,.*Typical values/)).toBeOnTheScreen();
    await act(() => shop.sync.syncNow());
    expect(server.listLiveRecords("tools")).toHaveLength(19);
    expect(server.listLiveRecords("machines")).toHaveLength(1);
  });

  it("refers an operator to the setup lead", async () => {
    await renderSetup("tools", { role: "operator", records: {} });

    expect(await screen.findByText(/Ask your setup lead/)).toBeOnTheScreen();
    expect(screen.queryByText("Add starter set")).toBeNull();
  });
});

describe("an editor", () => {
  it("is read-only for an operator", async () => {
    await renderSetup("materials", { role: "operator" });

    expect(await screen.findByLabelText("K-factor")).toHaveProp("editable", false);
    expect(screen.queryByText(/^(Save|Delete|Add material)$/)).toBeNull();
  });

  it("keeps unsaved changes when the user declines to leave the tab", async () => {
    await renderSetup("materials");
    await enterText("Name", "S235");

    await fireEvent.press(screen.getByRole("tab", { name: "Tools" }));
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("S235");
  });

  it("returns to the list on a phone once the changes are discarded", async () => {
    await renderSetup("materials", { windowSize: "phone" });
    await pressButton(/^Mild steel/);
    await enterText("Name", "S235");

    await pressButton("Back");
    await pressButton("Discard");

    expect(screen.getByRole("button", { name: /^Mild steel/ })).toBeOnTheScreen();
  });

  it("keeps the values after a failed save, and saves them on Retry", async () => {
    const app = await renderSetup("materials");
    await enterText("Name", "S235");
    app.storage.failStatements();
    await pressButton("Save");
    await screen.findByText(/Couldn't save/);

    app.storage.clearFailures();
    await pressButton("Retry");
    await waitForSave(app);

    expect(app.server.findRecord("materials", "material-1").name).toBe("S235");
  });

  it("marks a record that was saved offline", async () => {
    const app = await renderSetup("materials");
    await enterText("Name", "S235");
    await act(() => app.network.setOnline(false));

    await saveForm(app);

    expect(await screen.findByLabelText(/^S235,.*Waiting to sync/)).toBeOnTheScreen();
  });

  it("loads another device's change while it has none of its own", async () => {
    const { server, shop } = await renderSetup("materials");
    await screen.findByLabelText("Name");

    server.saveRecord("materials", createMaterial({ name: "DC01" }));
    await act(() => shop.sync.syncNow());

    expect(await screen.findByDisplayValue("DC01")).toBeOnTheScreen();
  });

  it("saves into a conflict when another device changed the record meanwhile", async () => {
    const app = await renderSetup("materials");
    await enterText("Name", "S235");
    app.server.saveRecord("materials", createMaterial({ name: "DC01" }));
    await act(() => app.shop.sync.syncNow());

    await saveForm(app);

    expect(await screen.findByText("Someone else changed this too.")).toBeOnTheScreen();
    expect(app.server.findRecord("materials", "material-1").name).toBe("DC01");
  });
});

describe("deleting", () => {
  it("says how many parts use the record", async () => {
    const parts = [createPart(), createPart({ id: "part-2" })];
    await renderSetup("materials", { records: { ...createSetupRecords(), parts } });

    await pressButton("Delete");

    expect(await screen.findByText(/^2 parts use it/)).toBeOnTheScreen();
  });

  it("closes an editor that has unsaved changes", async () => {
    await renderSetup("materials");
    await enterText("Name", "S235");

    await pressButton("Delete");
    await pressDialogButton("Delete Mild steel?", "Delete");

    expect(await screen.findByText("No materials yet")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Name")).toBeNull();
  });
});
