import { seedStarterSet, type ShopSetup } from "@bendline/dev/demo/seedRecords";
import type { ApiClient } from "@bendline/dev/server/apiClient";
import { createShop, type TestShop } from "@bendline/dev/server/createShop";
import type { RunningServer } from "@bendline/dev/server/serverProcess";
import { startServer } from "@bendline/dev/server/startServer";
import { test as baseTest, expect, type Page } from "@playwright/test";

import { createNetworkProxy, type NetworkProxy } from "./networkProxy";

export type Device = { page: Page; network: NetworkProxy };

type TestFixtures = {
  /** A new shop with an administrator and no records. */
  shop: TestShop;
  /** The administrator's direct access to the API. */
  api: ApiClient;
  /** Adds the starter set to `shop`. */
  setup: ShopSetup;
  /** The connection from `page` to the server. */
  network: NetworkProxy;
  /** Opens the app on another device, with its own storage and connection. */
  openDevice: () => Promise<Device>;
  pageErrors: Error[];
};

async function openApp({ page, network }: Device, pageErrors: Error[]): Promise<void> {
  page.on("pageerror", (error) => pageErrors.push(error));
  await page.goto(`/?server=${network.url}`);
}

export const test = baseTest.extend<TestFixtures, { server: RunningServer }>({
  server: [
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.stop();
    },
    { scope: "worker" },
  ],
  shop: async ({ server }, provide) => provide(await createShop(server)),
  api: ({ shop }, provide) => provide(shop.administrator.api),
  setup: async ({ api }, provide) => provide(await seedStarterSet(api)),
  network: async ({ server }, provide) => {
    const network = await createNetworkProxy(server.url);
    await provide(network);
    network.close();
  },
  pageErrors: async ({}, provide) => {
    const pageErrors: Error[] = [];
    await provide(pageErrors);
    expect(pageErrors).toEqual([]);
  },
  page: async ({ page, network, pageErrors }, provide) => {
    await openApp({ page, network }, pageErrors);
    await provide(page);
  },
  openDevice: async ({ browser, server, pageErrors }, provide) => {
    const devices: Device[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      const network = await createNetworkProxy(server.url);
      const device = { page: await context.newPage(), network };
      devices.push(device);
      await openApp(device, pageErrors);
      return device;
    });
    for (const { page, network } of devices) {
      await page.context().close();
      network.close();
    }
  },
});

export { expect };
