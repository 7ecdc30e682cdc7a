import { randomUUID } from "node:crypto";

import type { Credentials } from "@bendline/app/src/services/api/records";
import { createAppServices } from "@bendline/app/src/services/createAppServices";
import type { Clock, EventSocket } from "@bendline/app/src/services/dependencies";
import { systemClock } from "@bendline/app/src/services/device/systemClock";
import type { DeviceServices } from "@bendline/app/src/services/device/types";
import { createTestStorage } from "@bendline/app/test/support/createTestStorage";
import axios from "axios";
import { WebSocket } from "ws";

export const httpAdapter = axios.getAdapter("http");

export function createWebSocket(url: string): EventSocket {
  // Unlike a device's WebSocket, `ws` throws an error that has no listener. `close` follows it.
  return new WebSocket(url).on("error", () => undefined);
}

/** The app's services on sql.js, signed in to a real server. */
export async function createConnectedDevice(
  serverUrl: string,
  { username, password }: Credentials,
  clock: Clock = systemClock,
) {
  const storage = await createTestStorage();
  const services = await createAppServices({
    openConnection: storage.openConnection,
    defaultServerUrl: serverUrl,
    generateId: () => randomUUID(),
    clock,
    httpAdapter,
    createWebSocket,
    subscribeToNetworkChange: () => () => undefined,
    subscribeToForeground: () => () => undefined,
    device: {} as DeviceServices,
  });
  await services.session.signIn({ username, password });
  return {
    ...services.session.store.getState().shop,
    async close() {
      await services.close();
      storage.delete();
    },
  };
}
