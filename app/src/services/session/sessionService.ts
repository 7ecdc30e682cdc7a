import type { AxiosAdapter } from "axios";
import type { StoreApi } from "zustand/vanilla";

import {
  changePassword,
  checkHealth,
  createAccessRequest,
  createSession,
  fetchMe,
  registerAccount,
  resetPassword,
} from "../api/accountRequests";
import { addBearerToken } from "../api/authenticatedClient";
import { createHttpClient, type SendRequest } from "../api/httpClient";
import type {
  AccessRequestInput,
  Credentials,
  PasswordChangeInput,
  PasswordResetInput,
  Tokens,
} from "../api/records";
import { normalizeServerUrl } from "../api/serverUrl";
import { getErrorCode } from "../api/ServiceError";
import type { SessionManager } from "./sessionManager";
import type { SessionState } from "./sessionState";

export type SessionService = {
  store: StoreApi<SessionState>;
  /** Normalizes `address`, checks that a Bendline server answers there, and stores it. */
  setServerUrl(address: string): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  /**
   * Sends or replaces the account's access request. With `credentials` it registers them first,
   * and signs in only when the request is accepted, so a form with an error can be resubmitted.
   */
  requestAccess(input: AccessRequestInput, credentials?: Credentials): Promise<void>;
  /** Fetches the account's status, role and shop. */
  refreshAccount(): Promise<void>;
  changePassword(input: PasswordChangeInput): Promise<void>;
  /** Sets the password and signs in. */
  resetPassword(input: PasswordResetInput): Promise<void>;
  /** Erases tokens and cached records. Drafts and unsent edits stay for their author. */
  signOut(): Promise<void>;
};

export function createSessionService(
  manager: SessionManager,
  httpAdapter: AxiosAdapter,
): SessionService {
  const { store, refreshAccount, signOut } = manager;

  async function authenticate(fetchTokens: (send: SendRequest) => Promise<Tokens>): Promise<void> {
    const serverUrl = normalizeServerUrl(store.getState().serverUrl);
    const send = createHttpClient(serverUrl, httpAdapter);
    const tokens = await fetchTokens(send);
    await manager.startSession(serverUrl, tokens, await fetchMe(addBearerToken(send, tokens)));
  }

  async function setServerUrl(address: string): Promise<void> {
    const serverUrl = normalizeServerUrl(address);
    await checkHealth(createHttpClient(serverUrl, httpAdapter));
    await manager.storeServerUrl(serverUrl);
  }

  async function requestAccess(
    input: AccessRequestInput,
    credentials?: Credentials,
  ): Promise<void> {
    if (!credentials) {
      await submitAccessRequest(manager.send, input);
      return refreshAccount();
    }
    return authenticate(async (send) => {
      const tokens = await registerOrSignIn(send, credentials);
      await submitAccessRequest(addBearerToken(send, tokens), input);
      return tokens;
    });
  }

  return {
    store,
    setServerUrl,
    signIn: (credentials) => authenticate((send) => createSession(send, credentials)),
    requestAccess,
    refreshAccount,
    changePassword: (input) => changePassword(manager.send, input),
    resetPassword: (input) => authenticate((send) => resetPassword(send, input)),
    signOut,
  };
}

/** An earlier submission of the same form may have registered `credentials` already. */
async function registerOrSignIn(send: SendRequest, credentials: Credentials): Promise<Tokens> {
  try {
    return await registerAccount(send, credentials);
  } catch (registrationError) {
    if (getErrorCode(registrationError) !== "username_taken") throw registrationError;
    return createSession(send, credentials).catch((error: unknown) => {
      throw getErrorCode(error) === "invalid_credentials" ? registrationError : error;
    });
  }
}

/** An account that was approved in the meantime has the access that it asks for. */
async function submitAccessRequest(send: SendRequest, input: AccessRequestInput): Promise<void> {
  try {
    await createAccessRequest(send, input);
  } catch (error) {
    if (getErrorCode(error) !== "already_member") throw error;
  }
}
