import { act, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

import { createPartRecords } from "../support/partRecords";
import { enterNumber, pressButton, renderPartStep } from "../support/renderApp";

let handlers;

beforeEach(() => {
  handlers = new Set();
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
});

afterEach(() => jest.restoreAllMocks());

/** Android calls the newest handler first, and stops at one that returns true. */
function pressBack() {
  return act(() => [...handlers].reverse().some((handler) => handler()));
}

async function openSizeFromSketch() {
  await renderPartStep("Sketch", { records: createPartRecords(), windowSize: "phone" });
  await pressButton("Next");
}

test("Back returns to the previous step", async () => {
  await openSizeFromSketch();

  await pressBack();

  expect(await screen.findByRole("button", { name: /^Steps: Sketch/ })).toBeOnTheScreen();
});

test("Back only closes an open keypad", async () => {
  await openSizeFromSketch();
  await enterNumber("Flange 1 length", "60");

  await pressBack();

  expect(screen.queryByLabelText("Keypad")).toBeNull();
  expect(screen.getByLabelText("Flange 1 length")).toBeOnTheScreen();
});

test("Back only closes an open menu", async () => {
  await openSizeFromSketch();
  await pressButton(/^Steps: Size/);

  await pressBack();

  expect(screen.queryByRole("menuitem")).toBeNull();
  expect(screen.getByLabelText("Flange 1 length")).toBeOnTheScreen();
});
