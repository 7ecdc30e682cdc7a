import { createManualClock } from "../support/createManualClock";
import { createTestServices, type TestServicesOptions } from "../support/createTestServices";
import {
  createPart,
  createSequence,
  createSetupRecords,
  createTestBend,
} from "../support/recordFactories";

/** Returns a device with one record of each kind, which syncs only when the test says so. */
export async function createSyncedTablet(options: TestServicesOptions = {}) {
  const clock = createManualClock();
  const records = {
    ...createSetupRecords(),
    parts: [createPart()],
    sequences: [createSequence()],
    testBends: [createTestBend()],
    ...options.records,
  };
  const tablet = await createTestServices({ ...options, clock, records });
  await clock.advanceTime(0);

  return Object.assign(tablet, {
    clock,
    syncNow: () => tablet.shop.sync.syncNow(),
    listQueue: () => tablet.shop.sync.listQueue(),
    getSyncState: () => tablet.shop.sync.store.getState(),
    /** Saves as an editor that was opened on version 1 of the default part. */
    savePart: (changes) => tablet.shop.records.save("parts", createPart(changes)),
    async listPartNames(search = "") {
      const { items } = await tablet.shop.parts.listPage({ search, limit: 1000 });
      return items.map(({ name }) => name);
    },
    /** Returns the attempted record writes, such as `PUT /parts/part-1`. */
    listWrites: () =>
      tablet.network
        .listRequests()
        .filter(({ idempotencyKey }) => idempotencyKey)
        .map(({ method, path }) => `${method} ${path}`),
  });
}
