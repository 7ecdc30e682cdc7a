import { randomUUID } from "node:crypto";

import { createHttpClient } from "@bendline/app/src/services/api/httpClient";
import { describeApiContract } from "@bendline/app/test/fakeApi/contract/describeApiContract";
import { createManualClock } from "@bendline/app/test/support/createManualClock";
import { createMaterial } from "@bendline/app/test/support/recordFactories";

import { createShop } from "../server/createShop";
import { startServer } from "../server/startServer";
import { createConnectedDevice, createWebSocket, httpAdapter } from "./createConnectedDevice";

let server;

beforeAll(async () => {
  server = await startServer();
});

afterAll(() => server.stop());

describeApiContract({
  send: (request) => createHttpClient(server.url, httpAdapter)(request),
  openEventSocket: () => createWebSocket(`${server.url}/events`),
  approveNewShop: (requestId) => server.runCommand("requests", "approve", requestId),
  rotateEpoch: () => server.runCommand("rotate-epoch"),
});

describe("two devices", () => {
  let manualDevice;
  let liveDevice;
  let material;

  beforeEach(async () => {
    const shop = await createShop(server);
    manualDevice = await createConnectedDevice(server.url, shop.administrator, createManualClock());
    liveDevice = await createConnectedDevice(server.url, await shop.addMember("setup"));
    material = createMaterial({ id: randomUUID() });
    await saveAndSync(manualDevice, { version: 0 });
    await liveDevice.sync.syncNow();
  });

  afterEach(() => Promise.all([manualDevice.close(), liveDevice.close()]));

  async function saveAndSync(device, changes) {
    await device.records.save("materials", { ...material, ...changes });
    await device.sync.syncNow();
  }

  test("an edit reaches the other device through /events", async () => {
    const change = new Promise((resolve) => liveDevice.subscribe(resolve));
    await saveAndSync(manualDevice, { name: "Brass" });
    await change;
    expect(await liveDevice.records.list("materials")).toMatchObject([{ name: "Brass" }]);
  }, 20_000);

  test("keep mine resolves a conflict", async () => {
    await saveAndSync(liveDevice, { name: "Theirs" });
    await saveAndSync(manualDevice, { name: "Mine" });
    const [conflict] = await manualDevice.sync.listQueue();
    await manualDevice.sync.keepMine(conflict);
    await manualDevice.sync.syncNow();
    await liveDevice.sync.syncNow();
    expect(await liveDevice.records.list("materials")).toMatchObject([
      { name: "Mine", version: 3 },
    ]);
  });

  test("a reload in a new epoch raises no conflict", async () => {
    await server.runCommand("rotate-epoch");
    await saveAndSync(manualDevice, { name: "Brass" });
    expect(await manualDevice.sync.listQueue()).toEqual([]);
  });
});
