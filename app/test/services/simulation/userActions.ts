import { isLive } from "../../../src/services/api/recordRules";
import {
  createMachine,
  createMaterial,
  createPart,
  createSequence,
} from "../../support/recordFactories";
import { EDITED_COLLECTIONS } from "./oracle";

const FACTORIES = {
  materials: createMaterial,
  machines: createMachine,
  parts: createPart,
  sequences: createSequence,
};

/** Picks a record as a screen would offer it: live, and a sequence only through its part. */
async function pickRecord(simulation, client, collection) {
  if (collection !== "sequences") {
    return simulation.random.pickItem((await client.shop.records.list(collection)).filter(isLive));
  }
  const part = await pickRecord(simulation, client, "parts");
  return part && simulation.random.pickItem(await client.shop.parts.listSequences(part.id));
}

/** Appends a token, and may point the record to one that was queued after it. */
async function saveEdit(simulation, client) {
  const { collection, record } = client.editor;
  record.name += ` ${simulation.oracle.issueToken()}`;
  for (const [field, target] of [
    ["materialId", "materials"],
    ["machineId", "machines"],
  ]) {
    if (field in record)
      record[field] = (await pickRecord(simulation, client, target))?.id ?? record[field];
  }
  await client.shop.records.save(collection, record);
  simulation.counts.edits += 1;
}

export async function openEditor(simulation, client) {
  const collection = simulation.random.pickItem([...EDITED_COLLECTIONS, "parts", "sequences"]);
  const record = await pickRecord(simulation, client, collection);
  client.editor = record && { collection, record };
}

/** The editor keeps the version that it was opened on, across its own saves and any pulls. */
export async function editRecord(simulation, client) {
  if (!client.editor) await openEditor(simulation, client);
  if (client.editor) await saveEdit(simulation, client);
}

export async function createRecord(simulation, client) {
  const collection = simulation.random.pickItem(EDITED_COLLECTIONS);
  const record = FACTORIES[collection]({ id: simulation.generateId(), version: 0, name: "new" });
  if (collection === "sequences") {
    record.partId = (await pickRecord(simulation, client, "parts"))?.id;
    if (!record.partId) return;
  }
  client.editor = { collection, record };
  await saveEdit(simulation, client);
}

async function releaseSequences({ oracle }, client, partId: string) {
  for (const sequence of await client.shop.records.list("sequences")) {
    if (sequence.partId === partId) oracle.releaseRecord(client, sequence);
  }
}

export async function deleteRecord(simulation, client) {
  const collection = simulation.random.pickItem(EDITED_COLLECTIONS);
  const record = await pickRecord(simulation, client, collection);
  if (!record) return;
  client.editor = undefined;
  simulation.oracle.releaseRecord(client, record);
  simulation.oracle.expectDelete(client, record);
  if (collection === "parts") await releaseSequences(simulation, client, record.id);
  await client.shop.records.delete(collection, record.id);
  simulation.counts.deletes += 1;
}

async function resolveConflict(simulation, client, entry) {
  const { oracle, random, counts } = simulation;
  oracle.assertTrueConflict(entry);
  counts.conflicts += 1;
  if (random.drawInteger(2) === 0) {
    if (entry.serverRecord && isLive(entry.serverRecord))
      oracle.releaseRecord(client, entry.serverRecord);
    const { copiedPartId } = await client.shop.sync.keepMine(entry);
    if (copiedPartId) client.editor = undefined;
    return;
  }
  client.editor = undefined;
  oracle.releaseRecord(client, entry.localRecord);
  if (entry.collection === "parts" && entry.isPartDeleted)
    await releaseSequences(simulation, client, entry.id);
  await client.shop.sync.takeServer(entry);
}

/** Resolves one conflict or retries one refusal. Returns false when nothing is held. */
export async function resolveHeldEntry(simulation, client) {
  const queue = await client.shop.sync.listQueue();
  const entry = simulation.random.pickItem(queue.filter(({ status }) => status !== "waiting"));
  if (entry?.status === "conflict") await resolveConflict(simulation, client, entry);
  if (entry?.status === "refused") await client.shop.sync.retry(entry);
  return entry !== undefined;
}

export async function signOut(_simulation, client) {
  await client.services.session.signOut();
}

export async function signIn(_simulation, client) {
  const { username, password } = client.account;
  client.editor = undefined;
  client.network.clearFaults();
  client.network.setOnline(true);
  await client.services.session.signIn({ username, password });
}
