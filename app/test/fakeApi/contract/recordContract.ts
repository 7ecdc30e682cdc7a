import { randomUUID } from "node:crypto";

import { fetchChanges } from "../../../src/services/api/recordRequests";
import { COLLECTIONS, omitServerFields } from "../../../src/services/api/recordRules";
import {
  createDie,
  createMachine,
  createMaterial,
  createPart,
  createPunch,
  createSequence,
  createStep,
  createTestBend,
} from "../../support/recordFactories";
import { expectProblem, registerAdministrator, registerMember, type Backend } from "./backend";

/** Creates the records that others refer to, and returns a valid input for each collection. */
async function createInputs(user) {
  const { id: materialId } = await user.create("materials", createMaterial());
  const { id: machineId } = await user.create("machines", createMachine());
  const { id: punchId } = await user.create("tools", createPunch());
  const { id: dieId } = await user.create("tools", createDie());
  const { id: partId } = await user.create("parts", createPart({ materialId }));
  const steps = [createStep({ punchId, dieId, depthMm: null })];
  return {
    materials: createMaterial({ hasTypicalValues: false }),
    machines: createMachine(),
    tools: createDie(),
    parts: createPart({ materialId, name: "Tür <8¾>", insideRadiusOverrideMm: 0 }),
    sequences: createSequence({ partId, machineId, steps, savedAt: "2026-01-05T08:00:00.100Z" }),
    testBends: createTestBend({ machineId, materialId, punchId, dieId }),
  };
}

export function describeRecordContract(backend: Backend) {
  describe("records", () => {
    let administrator;
    let operator;
    let inputs;

    beforeAll(async () => {
      administrator = await registerAdministrator(backend);
      operator = await registerMember(backend, administrator);
      inputs = await createInputs(administrator);
    });

    function createRecord(collection, changes = {}) {
      return administrator.create(collection, { ...inputs[collection], ...changes });
    }

    describe.each(COLLECTIONS)("%s", (collection) => {
      test("a create returns the same content at version 1", async () => {
        const record = await createRecord(collection);
        expect(record).toMatchObject({ version: 1, shopId: administrator.shop.id });
        expect(omitServerFields(record)).toEqual(
          omitServerFields({ ...inputs[collection], id: record.id }),
        );
      });

      test("a stale create, update or delete returns the current record", async () => {
        const record = await createRecord(collection);
        const details = { currentRecord: await administrator.update(collection, record) };
        await expectProblem(
          administrator.update(collection, { ...record, version: 0 }),
          "version_conflict",
          details,
        );
        await expectProblem(administrator.update(collection, record), "version_conflict", details);
        await expectProblem(administrator.delete(collection, record), "version_conflict", details);
      });

      test("a delete returns a tombstone with all fields", async () => {
        const record = await createRecord(collection);
        expect(await administrator.delete(collection, record)).toMatchObject({
          ...omitServerFields(record),
          version: 2,
          deletedAt: expect.any(String),
        });
      });

      test("an update or delete of an unknown ID is not_found", async () => {
        const record = { ...inputs[collection], id: randomUUID() };
        await expectProblem(administrator.update(collection, record), "not_found");
        await expectProblem(
          administrator.delete(collection, { ...record, version: 0 }),
          "not_found",
        );
      });
    });

    test("a repeated write returns its first answer, also after later writes", async () => {
      const part = await createRecord("parts");
      const firstAnswer = await administrator.update("parts", part, "repeated-key");
      await operator.update("parts", firstAnswer);
      expect(await administrator.update("parts", part, "repeated-key")).toEqual(firstAnswer);
    });

    test("a key cannot be used for another write", async () => {
      const part = await administrator.update("parts", await createRecord("parts"), "reused-key");
      await expectProblem(
        administrator.update("parts", part, "reused-key"),
        "idempotency_key_reused",
      );
    });

    test.each([
      [{ thicknessMm: 99 }, "thicknessMm"],
      [{ name: " " }, "name"],
      [{ unknownField: 1 }, "unknownField"],
      [{ flanges: createPart().flanges.slice(0, 2) }, "flanges.1.bendAngleDeg"],
    ])("invalid input %# names its field", async (changes, field) => {
      await expectProblem(createRecord("parts", changes), "validation_failed", { field });
    });

    test("a deleted part's sequences get its deletedAt", async () => {
      const part = await createRecord("parts");
      const { id } = await createRecord("sequences", { partId: part.id });
      const { deletedAt } = await administrator.delete("parts", part);
      const { sequences } = await fetchChanges(administrator.send, null);
      expect(sequences).toContainEqual(expect.objectContaining({ id, deletedAt, version: 2 }));
    });

    test("a deleted part can be neither restored nor referred to", async () => {
      const part = await createRecord("parts");
      const { version } = await administrator.delete("parts", part);
      await expectProblem(administrator.update("parts", { ...part, version }), "version_conflict");
      await expectProblem(createRecord("sequences", { partId: part.id }), "reference_not_found", {
        field: "partId",
      });
    });

    test("a deleted material can be referred to and restored", async () => {
      const material = await createRecord("materials");
      const { version } = await administrator.delete("materials", material);
      await createRecord("parts", { materialId: material.id });
      expect(await administrator.update("materials", { ...material, version })).not.toHaveProperty(
        "deletedAt",
      );
    });

    test("deleting a tombstone changes nothing", async () => {
      const tombstone = await administrator.delete("tools", await createRecord("tools"));
      expect(await administrator.delete("tools", tombstone)).toEqual(tombstone);
    });

    test("an operator can change neither the setup nor another member's test bend", async () => {
      await expectProblem(operator.create("materials", inputs.materials), "role_required");
      await expectProblem(
        operator.delete("testBends", await createRecord("testBends")),
        "role_required",
      );
    });

    test("another shop can neither change nor refer to a record", async () => {
      const outsider = await registerAdministrator(backend);
      await expectProblem(outsider.delete("parts", await createRecord("parts")), "not_found");
      await expectProblem(outsider.create("parts", inputs.parts), "reference_not_found", {
        field: "materialId",
      });
    });
  });
}
