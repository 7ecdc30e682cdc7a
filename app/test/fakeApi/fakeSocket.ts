import type { EventSocket } from "../../src/services/dependencies";
import { authorizeSession } from "./router";
import type { FakeShop, FakeState } from "./state";

const CLOSE_CODE_BASE = 4000;
const ABNORMAL_CLOSE_CODE = 1006;

/** The client's end of `/events`. */
export function createFakeSocket(state: FakeState, isReachable: boolean) {
  let accessToken: string;

  /** Without `shop`, it announces to any member, as the server does after authentication. */
  function announceChange(shop?: FakeShop) {
    try {
      const { account } = authorizeSession(state, accessToken, "member");
      if (!shop || shop === account.shop) socket.onmessage?.({ data: '{"type":"changed"}' });
    } catch (error) {
      socket.close(CLOSE_CODE_BASE + error.response.status);
    }
  }

  const socket = {
    isOpen: true,
    onopen: null,
    onmessage: null,
    onclose: null,
    send(message: string) {
      accessToken = JSON.parse(message).accessToken;
      state.changeListeners.add(announceChange);
      announceChange();
    },
    close(code = ABNORMAL_CLOSE_CODE) {
      if (!socket.isOpen) return;
      socket.isOpen = false;
      state.changeListeners.delete(announceChange);
      socket.onclose?.({ code });
    },
  } satisfies EventSocket & { isOpen: boolean };

  void Promise.resolve().then(() =>
    isReachable && socket.isOpen ? socket.onopen?.() : socket.close(),
  );
  return socket;
}
