import { randomUUID } from "node:crypto";

import { createAppServices } from "../../src/services/createAppServices";
import type { AppDependencies } from "../../src/services/dependencies";
import { createFakeNetwork } from "../fakeApi/createFakeNetwork";
import type { FakeServer } from "../fakeApi/createFakeServer";
import { createTestStorage } from "./createTestStorage";

/** The real services on sql.js, with a connection of their own to `server`. Nobody is signed in. */
export async function createTestDevice(
  server: FakeServer,
  overrides: Pick<AppDependencies, "clock"> & Partial<AppDependencies>,
) {
  const storage = await createTestStorage();
  const network = createFakeNetwork(server, overrides.clock);
  const dependencies = {
    ...network.dependencies,
    openConnection: storage.openConnection,
    defaultServerUrl: "https://bendline.test",
    generateId: () => randomUUID(),
    ...overrides,
  } as AppDependencies;

  const testDevice = {
    network,
    storage,
    dependencies,
    services: await createAppServices(dependencies),
    get session() {
      return testDevice.services.session.store.getState();
    },
    get shop() {
      return testDevice.session.shop;
    },
    /** Signs in, and waits for the first sync. */
    async signIn({ username, password }) {
      await testDevice.services.session.signIn({ username, password });
      await testDevice.shop?.sync.syncNow();
    },
    /** Replaces `services` and `shop` with new ones on the same storage. */
    async restart() {
      await testDevice.services.close();
      testDevice.services = await createAppServices(dependencies);
      return testDevice;
    },
    async close() {
      await testDevice.services.close();
      storage.delete();
    },
  };
  return testDevice;
}
