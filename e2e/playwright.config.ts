import { defineConfig } from "@playwright/test";
import which from "which";

const APP_PORT = 8091;
const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

export const VIEWPORTS = {
  tablet: { width: 1280, height: 800 },
  portrait: { width: 800, height: 1280 },
  phone: { width: 390, height: 844 },
};

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error("chromium is not on PATH, and CHROMIUM_PATH is not set");
  return executablePath;
}

/** `E2E_APP_URL` names a running `npm run dev`, which saves exporting the web build. */
const runningAppUrl = process.env.E2E_APP_URL;

export default defineConfig({
  testDir: "tests",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: runningAppUrl ?? `http://127.0.0.1:${APP_PORT}`,
    viewport: VIEWPORTS.tablet,
    hasTouch: true,
    locale: "en-GB",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: runningAppUrl
    ? undefined
    : {
        command: `npm run export -w @bendline/dev && npm run serve -w @bendline/dev -- --port ${APP_PORT}`,
        cwd: "..",
        port: APP_PORT,
        timeout: 900_000,
      },
});
