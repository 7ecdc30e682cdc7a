import isEqual from "fast-deep-equal";
import { createStore, type StoreApi } from "zustand/vanilla";

import { deleteSession, fetchMe } from "../api/accountRequests";
import { createAuthenticatedClient, type AuthenticatedClient } from "../api/authenticatedClient";
import { createHttpClient, type SendRequest } from "../api/httpClient";
import type { Me, Tokens } from "../api/records";
import { ServiceError } from "../api/ServiceError";
import type { Database } from "../database/openDatabase";
import { storeSetting } from "../database/settings";
import type { Scope } from "../database/types";
import type { AppDependencies } from "../dependencies";
import { openShop, type OpenShop } from "../shop/openShop";
import { getSessionStatus, type SessionState } from "./sessionState";
import { deleteStoredSession, eraseUserCache, loadSession, storeAccount } from "./sessionStorage";

/** Keeps the stored session, the session state and the open shop consistent with each other. */
export type SessionManager = {
  store: StoreApi<SessionState>;
  /** Sends a request as the current session. */
  send: SendRequest;
  startSession: (serverUrl: string, tokens: Tokens, me: Me) => Promise<void>;
  refreshAccount: () => Promise<void>;
  signOut: () => Promise<void>;
  storeServerUrl: (serverUrl: string) => Promise<void>;
  close: () => void;
};

export async function createSessionManager(
  database: Database,
  dependencies: AppDependencies,
): Promise<SessionManager> {
  const stored = await database.read(loadSession);
  const store = createStore<SessionState>(() => ({
    serverUrl: stored.serverUrl ?? dependencies.defaultServerUrl,
    status: "signedOut",
  }));
  // Each session has its own client, so a late answer to an ended session changes nothing.
  let activeClient: AuthenticatedClient | undefined;
  let activeShop: OpenShop | undefined;

  function getActiveClient(): AuthenticatedClient {
    if (!activeClient) throw new ServiceError("unauthenticated", "no session is active");
    return activeClient;
  }

  function closeShop(): void {
    activeShop?.stopSync();
    activeShop = undefined;
  }

  function close(): void {
    closeShop();
    activeClient = undefined;
  }

  function publishAccount(
    client: AuthenticatedClient,
    serverUrl: string,
    me: Me,
    scope?: Scope,
  ): void {
    if (activeShop?.services.scopeId !== scope?.id) closeShop();
    if (scope) {
      const connection = { ...client, serverUrl, refreshAccount: () => refreshAccount(client) };
      activeShop ??= openShop(database, scope, connection, dependencies);
    }
    store.setState(
      { serverUrl, status: getSessionStatus(me), me, shop: activeShop?.services },
      true,
    );
  }

  async function startSession(serverUrl: string, tokens: Tokens, me: Me): Promise<void> {
    const scope = await database.write(async (orm) => {
      await storeSetting(orm, "tokens", tokens);
      return storeAccount(orm, serverUrl, me);
    });
    activateSession(serverUrl, tokens, me, scope);
  }

  function activateSession(serverUrl: string, tokens: Tokens, me: Me, scope?: Scope): void {
    const send = createHttpClient(serverUrl, dependencies.httpAdapter);
    const client = createAuthenticatedClient(send, tokens, {
      onRefreshed: (nextTokens) =>
        database.write(async (orm) => {
          if (client === activeClient) await storeSetting(orm, "tokens", nextTokens);
        }),
      onExpired: () => expireSession(client),
    });
    close();
    activeClient = client;
    publishAccount(client, serverUrl, me, scope);
  }

  async function refreshAccount(client: AuthenticatedClient): Promise<void> {
    const me = await fetchMe(client.send);
    const { serverUrl, me: previousMe } = store.getState();
    if (isEqual(me, previousMe)) return;
    const scope = await database.write(async (orm) =>
      client === activeClient ? storeAccount(orm, serverUrl, me) : undefined,
    );
    if (client === activeClient) publishAccount(client, serverUrl, me, scope);
  }

  async function expireSession(client: AuthenticatedClient): Promise<void> {
    if (client !== activeClient) return;
    const { serverUrl, me } = store.getState();
    close();
    store.setState(
      { serverUrl, status: "signedOut", signOutReason: "expired", lastUsername: me?.username },
      true,
    );
    await database.write(deleteStoredSession);
  }

  async function signOut(): Promise<void> {
    const client = activeClient;
    const { serverUrl, me } = store.getState();
    if (!client || !me) return;
    await database.write(async (orm) => {
      await deleteStoredSession(orm);
      await eraseUserCache(orm, me.id);
    });
    close();
    store.setState({ serverUrl, status: "signedOut" }, true);
    // Signing out works offline. A session that is not revoked expires on the server.
    deleteSession(client.send).catch(() => undefined);
  }

  async function storeServerUrl(serverUrl: string): Promise<void> {
    if (activeClient) throw new Error("serverUrl must not change while a session is active");
    await database.write((orm) => storeSetting(orm, "serverUrl", serverUrl));
    store.setState({ serverUrl });
  }

  if (stored.serverUrl && stored.tokens && stored.me) {
    activateSession(stored.serverUrl, stored.tokens, stored.me, stored.scope);
  }

  return {
    store,
    send: async (request) => getActiveClient().send(request),
    startSession,
    refreshAccount: async () => refreshAccount(getActiveClient()),
    signOut,
    storeServerUrl,
    close,
  };
}
