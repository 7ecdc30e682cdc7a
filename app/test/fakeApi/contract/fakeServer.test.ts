import { createHttpClient } from "../../../src/services/api/httpClient";
import { systemClock } from "../../../src/services/device/systemClock";
import { createFakeNetwork } from "../createFakeNetwork";
import { createFakeServer } from "../createFakeServer";
import { describeApiContract } from "./describeApiContract";

const server = createFakeServer();
const { httpAdapter, createWebSocket } = createFakeNetwork(server, systemClock).dependencies;

describeApiContract({
  send: createHttpClient("https://bendline.test", httpAdapter),
  openEventSocket: createWebSocket,
  approveNewShop: async (requestId) =>
    server.approveAccount(
      server.state.accounts.find(({ accessRequest }) => accessRequest?.id === requestId),
    ),
  rotateEpoch: async () => (server.state.epoch += 1),
});
