import type { Clock } from "../../src/services/dependencies";
import { systemClock } from "../../src/services/device/systemClock";
import type { Preferences } from "../../src/services/preferenceService";
import type { SessionStatus } from "../../src/services/session/sessionState";
import {
  createFakeServer,
  type AccountOptions,
  type FakeServer,
  type SeedRecords,
} from "../fakeApi/createFakeServer";
import { createTestDevice } from "./createTestDevice";
import { TEST_USER_ID } from "./recordFactories";

export type TestServicesOptions = Pick<
  AccountOptions,
  "role" | "name" | "username" | "rejectionReason"
> & {
  /** With `signedOut`, `account` is an approved member that can sign in. */
  status?: SessionStatus;
  /** On the server, and already pulled. A save is refused if the records it names are missing. */
  records?: SeedRecords;
  preferences?: Partial<Preferences>;
  /** Pass the first device's server to add a second member on a second device. */
  server?: FakeServer;
  clock?: Clock;
};

const ACCOUNT_STATUSES = { signedOut: "approved", unregistered: "none" };

const openDevices: { close(): Promise<void> }[] = [];

afterEach(async () => {
  for (const testDevice of openDevices.splice(0)) await testDevice.close();
});

function createDeviceMocks() {
  return {
    haptics: { playTick: jest.fn(), playSuccess: jest.fn(), playError: jest.fn() },
    files: {
      pickFile: jest.fn().mockResolvedValue(null),
      shareText: jest.fn().mockResolvedValue(undefined),
    },
    printing: {
      printHtml: jest.fn().mockResolvedValue(undefined),
      sharePdf: jest.fn().mockResolvedValue(undefined),
    },
  };
}

/** Returns a test device that is signed in as an administrator. It is closed after the test. */
export async function createTestServices({
  status = "approved",
  role = "admin",
  records = {},
  preferences,
  clock = systemClock,
  server = createFakeServer(clock.getCurrentTime),
  ...accountOptions
}: TestServicesOptions = {}) {
  const account = server.createAccount({
    ...accountOptions,
    id: server.state.accounts.length === 0 ? TEST_USER_ID : undefined,
    role,
    status: ACCOUNT_STATUSES[status] ?? status,
  });
  server.seedRecords(records);
  const device = createDeviceMocks();
  const testDevice = await createTestDevice(server, { clock, device });
  openDevices.push(testDevice);
  if (preferences) await testDevice.services.preferences.update(preferences);
  if (status !== "signedOut") await testDevice.signIn(account);
  return Object.assign(testDevice, { server, account, device, clock });
}
