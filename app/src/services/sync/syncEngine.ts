import { createStore, type StoreApi } from "zustand/vanilla";

import { checkHealth } from "../api/accountRequests";
import type { AuthenticatedClient } from "../api/authenticatedClient";
import { getErrorCode, ServiceError, type ErrorCode } from "../api/ServiceError";
import type { RunTransaction, ScopedDatabase } from "../database/scopedDatabase";
import type { AppDependencies } from "../dependencies";
import { calculateBackoffMs } from "./backoff";
import { createEventStream } from "./eventStream";
import { pullChanges } from "./pull";
import { pushMutations } from "./push";
import { createScheduler } from "./scheduler";

/** Lets saves in quick succession merge into one mutation. */
const PUSH_DELAY_MS = 200;
/** Bounds how long a connection can be dead without anyone noticing. */
const POLL_INTERVAL_MS = 60_000;

export const OFFLINE_CODES: ErrorCode[] = [
  "unreachable",
  "invalid_response",
  "service_unavailable",
];

export type SyncState = {
  /** False from a request that finds no server until `/health` answers. */
  isOnline: boolean;
  isSyncing: boolean;
  /** False until the shop's records have been loaded once, so an empty list may be incomplete. */
  isLoaded: boolean;
  /** When the last cycle succeeded. Absent until one has since the app started. */
  lastSyncedAt?: Date;
  /** Why the last cycle failed. */
  errorCode?: ErrorCode;
};

export type ServerConnection = AuthenticatedClient & {
  serverUrl: string;
  /** Stops the engine before it resolves when the user has left the shop. */
  refreshAccount(): Promise<void>;
};

export type SyncEngine = {
  store: StoreApi<SyncState>;
  syncNow: () => Promise<void>;
  stop: () => void;
};

export function startSyncEngine(
  database: ScopedDatabase,
  connection: ServerConnection,
  dependencies: AppDependencies,
): SyncEngine {
  const { clock, generateId } = dependencies;
  const { send, serverUrl, getAccessToken } = connection;
  const store = createStore<SyncState>(() => ({
    isOnline: true,
    isSyncing: false,
    isLoaded: database.scope.isLoaded,
  }));
  const scheduler = createScheduler(clock, runCycle);
  const events = createEventStream({
    openSocket: () => dependencies.createWebSocket(`${serverUrl.replace(/^http/, "ws")}/events`),
    getAccessToken,
    onChanged: () => scheduler.runWithin(0),
    onClosed: (closeCount) => scheduler.runWithin(calculateBackoffMs(closeCount)),
  });
  let failureCount = 0;
  let isStopped = false;

  // An answer that arrives after sign-out must not refill the erased cache.
  const write: RunTransaction = (callback) =>
    database.write((transaction) => {
      if (isStopped) throw new ServiceError("unauthenticated", "sync engine is stopped");
      return callback(transaction);
    });

  async function exchangeChanges(): Promise<void> {
    if (!store.getState().isOnline) await checkHealth(send);
    store.setState({ isOnline: true });
    // The push comes last, so that it knows of a change of shop and of a restored server.
    await connection.refreshAccount();
    await pullChanges(write, send);
    store.setState({ isLoaded: true });
    if (!isStopped) events.connect();
    await pushMutations(write, send, generateId);
  }

  async function runCycle(): Promise<number> {
    store.setState({ isSyncing: true });
    try {
      await exchangeChanges();
    } catch (error) {
      return handleFailure(error);
    }
    failureCount = 0;
    store.setState({
      isSyncing: false,
      errorCode: undefined,
      lastSyncedAt: clock.getCurrentTime(),
    });
    return POLL_INTERVAL_MS;
  }

  /** Returns the delay before the next attempt. */
  function handleFailure(error: unknown): number {
    const errorCode = getErrorCode(error);
    const isOnline = store.getState().isOnline && !OFFLINE_CODES.includes(errorCode);
    if (!isOnline) events.disconnect();
    store.setState({ isSyncing: false, isOnline, errorCode });
    failureCount += 1;
    return (
      (error instanceof ServiceError && error.retryAfterMs) || calculateBackoffMs(failureCount)
    );
  }

  /** A socket can look open after the network has changed or the app has been suspended. */
  function reconnect(): void {
    events.disconnect();
    failureCount = 0;
    scheduler.runWithin(0);
  }

  const subscriptions = [
    dependencies.subscribeToNetworkChange(reconnect),
    dependencies.subscribeToForeground(reconnect),
    database.subscribe((topics) => {
      if (topics.has("queue") && failureCount === 0) scheduler.runWithin(PUSH_DELAY_MS);
    }),
  ];

  function stop(): void {
    isStopped = true;
    scheduler.stop();
    events.disconnect();
    for (const unsubscribe of subscriptions) unsubscribe();
  }

  scheduler.runWithin(0);
  return { store, syncNow: scheduler.runNow, stop };
}
