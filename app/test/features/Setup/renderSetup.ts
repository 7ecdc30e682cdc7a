import { act, fireEvent, screen, within } from "@testing-library/react-native";

import { createSetupRecords } from "../../support/recordFactories";
import { pressButton, renderApp } from "../../support/renderApp";

export function renderSetup(tab: string, options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp(
    { records: createSetupRecords(), ...options },
    { name: "Setup", params: { tab } },
  );
}

export async function chooseOption(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole("radio", { name }));
}

export async function pressDialogButton(dialogTitle: string | RegExp, name: string) {
  const dialog = await screen.findByLabelText(dialogTitle);
  await fireEvent.press(within(dialog).getByRole("button", { name }));
}

/** Waits for the confirmation of a save, and sends the queue to the fake server. */
export async function waitForSave({ shop }) {
  await screen.findByText("Saved");
  await act(() => shop.sync.syncNow());
}

export async function saveForm(app) {
  await pressButton("Save");
  await waitForSave(app);
}
