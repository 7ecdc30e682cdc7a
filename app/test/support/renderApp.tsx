import { act, fireEvent, render, screen, userEvent, within } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { Dimensions } from "react-native";

import { StartedApp } from "../../src/App";
import { KeypadProvider } from "../../src/common/fields/KeypadProvider";
import type { PartRoute, RootStackParamList } from "../../src/common/routes";
import { UiProvider } from "../../src/context/UiProvider";
import type { Preferences } from "../../src/services/preferenceService";
import { createTestServices, type TestServicesOptions } from "./createTestServices";
import { createPart } from "./recordFactories";

const WINDOW_SIZES = {
  tablet: { width: 1280, height: 800 },
  portrait: { width: 800, height: 1280 },
  phone: { width: 390, height: 844 },
};
const KEY_LABELS = { ".": "Decimal sign", "-": "Change sign", "/": "Fraction bar", " ": "Space" };

type WindowOptions = { windowSize?: keyof typeof WINDOW_SIZES };
type AppOptions = TestServicesOptions & WindowOptions;
type Route = { name: keyof RootStackParamList; params?: object };

function setWindowSize({ windowSize = "tablet" }: WindowOptions) {
  const window = { ...WINDOW_SIZES[windowSize], scale: 2, fontScale: 1 };
  Dimensions.set({ window, screen: window });
}

/** Renders the whole app on test services, with `route` on top of Parts when it is given. */
export async function renderApp(options: AppOptions = {}, route?: Route) {
  setWindowSize(options);
  const testServices = await createTestServices(options);
  const initialState = route && { routes: [{ name: "Parts" }, route] };
  await render(<StartedApp services={testServices.services} initialState={initialState} />);
  return Object.assign(testServices, { user: userEvent.setup() });
}

/** Opens a step of the first part of `options.records`, or of a new part. */
export function renderPartStep(step: PartRoute, options: AppOptions = {}) {
  const { id: partId } = options.records?.parts?.[0] ?? createPart();
  return renderApp(options, { name: "Part", params: { partId, screen: step } });
}

/** Renders a component that needs neither services nor navigation. */
export async function renderComponent(
  element: ReactElement,
  options: WindowOptions & Partial<Preferences> = {},
) {
  setWindowSize(options);
  await render(element, {
    wrapper: ({ children }) => (
      <UiProvider {...options}>
        <KeypadProvider>{children}</KeypadProvider>
      </UiProvider>
    ),
  });
}

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole("button", { name }));
}

export async function pressMenuItem(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole("menuitem", { name }));
}

export async function pressRadio(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole("radio", { name }));
}

export async function pressSwitch(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole("switch", { name }));
}

export async function typeOnKeypad(text: string) {
  for (const character of text) {
    const keypad = within(screen.getAllByLabelText("Keypad").at(-1));
    await fireEvent.press(keypad.getByLabelText(KEY_LABELS[character] ?? character));
  }
}

/** Focuses a number field and types on the docked keypad. */
export async function enterNumber(label: string, text: string) {
  await fireEvent(await screen.findByLabelText(label), "focus");
  await typeOnKeypad(text);
}

/** Replaces a field's text, as a keyboard does. */
export async function enterText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Jest runs no layout, and a drawing appears only once its canvas has a size. */
export async function measureDrawings(size = { width: 760, height: 520 }) {
  for (const canvas of await screen.findAllByRole("img")) {
    await act(() => canvas.props.onLayout?.({ nativeEvent: { layout: { x: 0, y: 0, ...size } } }));
  }
}
