import { defineConfig } from "@playwright/test";

import baseConfig, { VIEWPORTS } from "./playwright.config";

const COLOR_SCHEMES = ["light", "dark"] as const;

export default defineConfig({
  ...baseConfig,
  testDir: "screenshots",
  projects: Object.entries(VIEWPORTS).flatMap(([sizeName, viewport]) =>
    COLOR_SCHEMES.map((colorScheme) => ({
      name: `${sizeName}-${colorScheme}`,
      use: { viewport, colorScheme },
    })),
  ),
});
