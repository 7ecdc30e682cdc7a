import { refreshTokens } from "./accountRequests";
import type { ApiRequest, SendRequest } from "./httpClient";
import type { Tokens } from "./records";
import { getErrorCode } from "./ServiceError";

type TokenListener = {
  onRefreshed(tokens: Tokens): Promise<void>;
  /** Called only when the server refuses the refresh token. */
  onExpired(): Promise<void>;
};

export type AuthenticatedClient = { send: SendRequest; getAccessToken(): string };

export function addBearerToken(send: SendRequest, { accessToken }: Tokens): SendRequest {
  return (request) =>
    send({ ...request, headers: { ...request.headers, Authorization: `Bearer ${accessToken}` } });
}

/** Sends requests as one session. After a 401 it refreshes the tokens and repeats the request. */
export function createAuthenticatedClient(
  send: SendRequest,
  initialTokens: Tokens,
  listener: TokenListener,
): AuthenticatedClient {
  let tokens = initialTokens;
  let pendingRefresh: Promise<void> | undefined;

  async function rotateTokens(): Promise<void> {
    try {
      const nextTokens = await refreshTokens(send, tokens.refreshToken);
      // Using the new tokens before they are stored could invalidate the stored ones.
      await listener.onRefreshed(nextTokens);
      tokens = nextTokens;
    } catch (error) {
      if (getErrorCode(error) === "unauthenticated") await listener.onExpired();
      throw error;
    } finally {
      pendingRefresh = undefined;
    }
  }

  async function sendWithRefresh<Body>(request: ApiRequest): Promise<Body> {
    const attemptedTokens = tokens;
    try {
      return await addBearerToken(send, tokens)(request);
    } catch (error) {
      if (getErrorCode(error) !== "unauthenticated") throw error;
    }
    if (tokens === attemptedTokens) await (pendingRefresh ??= rotateTokens());
    return addBearerToken(send, tokens)(request);
  }

  return { send: sendWithRefresh, getAccessToken: () => tokens.accessToken };
}
