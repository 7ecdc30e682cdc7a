import type { EventSocket } from "../dependencies";

type EventStreamOptions = {
  openSocket(): EventSocket;
  getAccessToken(): string;
  onChanged(): void;
  /** `closeCount` is the number of connections that have closed since the last message. */
  onClosed(closeCount: number): void;
};

type EventStream = {
  /** Does nothing while a socket is open or opening. */
  connect(): void;
  disconnect(): void;
};

/** The WebSocket on which the server announces that something in the shop has changed. */
export function createEventStream(options: EventStreamOptions): EventStream {
  let activeSocket: EventSocket | undefined;
  let closeCount = 0;

  function connect(): void {
    if (activeSocket) return;
    const socket = options.openSocket();
    activeSocket = socket;
    socket.onopen = (): void =>
      socket.send(JSON.stringify({ accessToken: options.getAccessToken() }));
    socket.onmessage = (): void => {
      closeCount = 0;
      options.onChanged();
    };
    socket.onclose = (): void => {
      activeSocket = undefined;
      closeCount += 1;
      options.onClosed(closeCount);
    };
  }

  function disconnect(): void {
    if (!activeSocket) return;
    activeSocket.onopen = activeSocket.onmessage = activeSocket.onclose = null;
    activeSocket.close();
    activeSocket = undefined;
  }

  return { connect, disconnect };
}
