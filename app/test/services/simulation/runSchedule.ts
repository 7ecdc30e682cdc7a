import { createFakeServer } from "../../fakeApi/createFakeServer";
import { createManualClock } from "../../support/createManualClock";
import { createTestDevice } from "../../support/createTestDevice";
import { createPart, createSequence, createSetupRecords } from "../../support/recordFactories";
import * as faults from "./faultActions";
import { createOracle } from "./oracle";
import { createRandom } from "./random";
import * as user from "./userActions";

const CLIENT_COUNT = 3;
const ACTION_COUNT = 60;
const MAX_SETTLING_ROUND_COUNT = 20;
/** Longer than the request timeout, so that no request is left in flight. */
const DRAIN_DURATION_MS = 16_000;

function advanceTime({ clock, random }) {
  return clock.advanceTime(random.pickItem([100, 300, 300, 1500, 4000]));
}

const WEIGHTED_ACTIONS = [
  [12, user.editRecord],
  [4, user.openEditor],
  [3, user.createRecord],
  [2, user.deleteRecord],
  [5, user.resolveHeldEntry],
  [1, user.signOut],
  [10, advanceTime],
  [4, faults.toggleNetwork],
  [4, faults.loseResponse],
  [2, faults.delayResponse],
  [2, faults.failRequest],
  [1, faults.expireAccessTokens],
  [1, faults.expireSession],
  [1, faults.failCommits],
  [2, faults.restartApp],
].flatMap(([weight, action]) => Array(weight).fill(action));

export function createCounts() {
  return {
    edits: 0,
    deletes: 0,
    conflicts: 0,
    outages: 0,
    lostResponses: 0,
    expiredSessions: 0,
    restarts: 0,
  };
}

async function createSimulation(seed: number, counts) {
  const clock = createManualClock();
  const server = createFakeServer(clock.getCurrentTime);
  const random = createRandom(seed);
  let idCount = 0;
  const generateId = () => `id-${(idCount += 1)}`;
  server.state.pageSize = random.pickItem([4, 500, 500]);
  server.seedRecords({
    ...createSetupRecords(),
    parts: [createPart()],
    sequences: [createSequence()],
  });

  const clients = [];
  for (let index = 0; index < CLIENT_COUNT; index += 1) {
    const client = await createTestDevice(server, { clock, generateId });
    const account = server.createAccount({ role: "setup" });
    await client.signIn(account);
    clients.push(Object.assign(client, { account, editor: undefined }));
  }
  return { clock, server, random, generateId, clients, counts, oracle: createOracle(server) };
}

/** Returns true when the client had nothing to send or decide. */
async function settleClient(simulation, client) {
  if (!client.shop) await user.signIn(simulation, client);
  const wasIdle = (await client.shop.sync.listQueue()).length === 0;
  while (await user.resolveHeldEntry(simulation, client));
  await client.shop.sync.syncNow();
  return wasIdle && client.shop !== undefined;
}

async function settleClients(simulation) {
  for (const { network } of simulation.clients) {
    network.clearFaults();
    network.setOnline(true);
  }
  await simulation.clock.advanceTime(DRAIN_DURATION_MS);
  for (let round = 0; round < MAX_SETTLING_ROUND_COUNT; round += 1) {
    const idleStates = [];
    for (const client of simulation.clients)
      idleStates.push(await settleClient(simulation, client));
    if (idleStates.every(Boolean)) return;
  }
}

/** Runs the schedule that `seed` determines, adds to `counts`, and rejects on a violation. */
export async function runSchedule(seed: number, counts = createCounts()) {
  const simulation = await createSimulation(seed, counts);
  const { clients, random, oracle } = simulation;
  try {
    for (let index = 0; index < ACTION_COUNT; index += 1) {
      const client = random.pickItem(clients);
      const runAction = client.shop ? random.pickItem(WEIGHTED_ACTIONS) : user.signIn;
      await runAction(simulation, client);
    }
    await settleClients(simulation);
    await oracle.assertFinalState(clients);
  } finally {
    for (const client of clients) await client.close();
  }
}
