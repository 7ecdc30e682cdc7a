import type { AxiosAdapter } from "axios";

import type { SqliteConnection } from "./database/types";
import type { DeviceServices } from "./device/types";

export type Clock = {
  getCurrentTime(): Date;
  /** Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
};

export type EventSocket = Pick<WebSocket, "send" | "close" | "onopen" | "onmessage" | "onclose">;

/** Registers `listener` and returns a function that removes it. */
type Subscribe = (listener: () => void) => () => void;

/** Everything that the services need from the platform. */
export type AppDependencies = {
  openConnection(): Promise<SqliteConnection>;
  /** Used until the user enters an address. Empty when the build has none. */
  defaultServerUrl: string;
  generateId(): string;
  clock: Clock;
  httpAdapter: AxiosAdapter;
  createWebSocket(url: string): EventSocket;
  subscribeToNetworkChange: Subscribe;
  subscribeToForeground: Subscribe;
  device: DeviceServices;
};
