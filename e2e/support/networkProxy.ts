import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import { pipeline } from "node:stream";

export type NetworkProxy = {
  url: string;
  /** Cuts HTTP and WebSocket traffic to the server. The app itself still reloads, as on a device. */
  disconnect(): void;
  reconnect(): void;
  close(): void;
};

export async function createNetworkProxy(serverUrl: string): Promise<NetworkProxy> {
  const { hostname, port } = new URL(serverUrl);
  const sockets = new Set<Socket>();
  let isConnected = true;

  const listener = createServer((socket) => {
    if (!isConnected) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, connect(Number(port), hostname), socket, () => sockets.delete(socket));
  }).listen(0, hostname);
  await once(listener, "listening");

  function disconnect(): void {
    isConnected = false;
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: `http://${hostname}:${(listener.address() as AddressInfo).port}`,
    disconnect,
    reconnect() {
      isConnected = true;
    },
    close() {
      disconnect();
      listener.close();
    },
  };
}
