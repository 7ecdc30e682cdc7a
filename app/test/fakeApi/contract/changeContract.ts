import { EventEmitter, once } from "node:events";

import { fetchChanges } from "../../../src/services/api/recordRequests";
import { createMaterial } from "../../support/recordFactories";
import { expectProblem, registerAdministrator, registerUser, type Backend } from "./backend";

export function describeChangeContract(backend: Backend) {
  describe("changes", () => {
    let administrator;
    let socket;

    beforeEach(async () => {
      administrator = await registerAdministrator(backend);
    });

    afterEach(() => socket?.close());

    function listenToEvents(accessToken: string) {
      const events = new EventEmitter();
      socket = backend.openEventSocket();
      socket.onopen = () => socket.send(JSON.stringify({ accessToken }));
      socket.onmessage = ({ data }) => events.emit("message", JSON.parse(data));
      socket.onclose = ({ code }) => events.emit("close", code);
      return events;
    }

    test("a pull returns the last version of what changed after the cursor", async () => {
      await administrator.create("materials", createMaterial());
      const { cursor } = await fetchChanges(administrator.send, null);
      const material = await administrator.create("materials", createMaterial());
      const tombstone = await administrator.delete("materials", material);
      expect(await fetchChanges(administrator.send, cursor)).toMatchObject({
        materials: [tombstone],
        hasMore: false,
      });
    });

    test("an empty pull returns the same cursor", async () => {
      await administrator.create("materials", createMaterial());
      const { cursor } = await fetchChanges(administrator.send, null);
      expect(await fetchChanges(administrator.send, cursor)).toMatchObject({
        cursor,
        materials: [],
      });
    });

    test("a cursor of another epoch is expired", async () => {
      const { cursor } = await fetchChanges(administrator.send, null);
      await backend.rotateEpoch();
      await expectProblem(fetchChanges(administrator.send, cursor), "cursor_expired");
    });

    test("/events sends a message at once and after a write", async () => {
      const events = listenToEvents(administrator.tokens.accessToken);
      await once(events, "message");
      const nextMessage = once(events, "message");
      await administrator.create("materials", createMaterial());
      expect(await nextMessage).toEqual([{ type: "changed" }]);
    });

    test("/events closes with 4401 for an invalid token", async () => {
      expect(await once(listenToEvents("invalid"), "close")).toEqual([4401]);
    });

    test("/events closes with 4403 for an account that is no member", async () => {
      const { tokens } = await registerUser(backend);
      expect(await once(listenToEvents(tokens.accessToken), "close")).toEqual([4403]);
    });
  });
}
