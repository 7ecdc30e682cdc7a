// Every edit appends a unique token to the name that its editor holds, so a record's name lists
// the edits that it contains. A token may disappear only through a decision that a user made.
import assert from "node:assert/strict";

import { isLive } from "../../../src/services/api/recordRules";
import type { FakeServer } from "../../fakeApi/createFakeServer";

export const EDITED_COLLECTIONS = ["materials", "machines", "parts", "sequences"] as const;

function listTokens(record): string[] {
  return record?.name.split(" ") ?? [];
}

function sortById(records) {
  return JSON.parse(JSON.stringify(records)).sort((a, b) => (a.id < b.id ? -1 : 1));
}

export function createOracle(server: FakeServer) {
  const expectedTokens = new Set<string>();
  let expectedDeletes = [];
  let editCount = 0;

  function issueToken() {
    const token = `e${(editCount += 1)}`;
    expectedTokens.add(token);
    return token;
  }

  /** Notes that `client`'s user saw `record` and chose to delete, overwrite or discard it. */
  function releaseRecord(client, record) {
    for (const token of listTokens(record)) expectedTokens.delete(token);
    expectedDeletes = expectedDeletes.filter(
      (entry) => entry.client !== client || entry.record.id !== record.id || isLive(record),
    );
  }

  function expectDelete(client, record) {
    expectedDeletes.push({ client, record });
  }

  function listVersions(id: string) {
    return server.shop.changeLog.map(({ record }) => record).filter((record) => record.id === id);
  }

  function assertNoLostEdit() {
    const cascadedSequences = [...server.shop.records.sequences.values()].filter(
      (sequence) =>
        sequence.deletedAt &&
        sequence.deletedAt === server.findRecord("parts", sequence.partId).deletedAt,
    );
    const records = [...EDITED_COLLECTIONS.flatMap(server.listLiveRecords), ...cascadedSequences];
    const actualTokens = new Set(records.flatMap(listTokens));
    for (const token of expectedTokens) assert(actualTokens.has(token), `edit ${token} was lost`);
  }

  function assertNoLostDelete() {
    for (const { record } of expectedDeletes) {
      const versions = listVersions(record.id);
      // The versions are equal when a restored record is deleted again before it is sent.
      const isApplied = versions.some((other) => !isLive(other) && other.version >= record.version);
      assert(isApplied || versions.length === 0, `delete of ${record.id} was lost`);
    }
  }

  function assertNoRepeatedEdit() {
    const writes = server.shop.changeLog
      .filter(({ record }) => isLive(record))
      .map(({ record }) => `${record.id}: ${record.name}`);
    writes.forEach((write, index) =>
      assert.equal(writes.indexOf(write), index, `${write} was applied twice`),
    );
  }

  /** A conflict is false when the local record already contains the server's last edit. */
  function assertTrueConflict({ id, collection, localRecord, serverRecord }) {
    if (!serverRecord || !isLive(serverRecord)) return;
    // A part's delete is also held for an edit of its sequence, and a sequence for one of its part.
    const canBeHeldForOther = isLive(localRecord)
      ? collection === "sequences"
      : collection === "parts";
    if (canBeHeldForOther && localRecord.version === serverRecord.version) return;
    assert(
      !listTokens(localRecord).includes(listTokens(serverRecord).at(-1)),
      `conflict on ${id} is false`,
    );
  }

  async function assertConverged({ shop }) {
    assert.equal((await shop.sync.listQueue()).length, 0, "queue must be empty");
    for (const collection of EDITED_COLLECTIONS) {
      const expectedRecords = sortById([...server.shop.records[collection].values()]);
      assert.deepEqual(sortById(await shop.records.list(collection)), expectedRecords);
    }
    const { items } = await shop.parts.listPage({ search: "", limit: 1000 });
    assert.deepEqual(
      sortById(items.map(({ part }) => part)),
      sortById(server.listLiveRecords("parts")),
    );
  }

  async function assertFinalState(clients) {
    for (const client of clients) await assertConverged(client);
    assertNoLostEdit();
    assertNoLostDelete();
    assertNoRepeatedEdit();
  }

  return { issueToken, releaseRecord, expectDelete, assertTrueConflict, assertFinalState };
}
