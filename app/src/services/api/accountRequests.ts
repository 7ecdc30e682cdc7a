import { z } from "zod";

import type { SendRequest } from "./httpClient";
import type {
  AccessRequestInput,
  Credentials,
  Me,
  PasswordChangeInput,
  PasswordResetInput,
  Tokens,
} from "./records";

const healthShape = z.object({ service: z.literal("bendline") });
const tokensShape = z.object({ accessToken: z.string(), refreshToken: z.string() });
const accountShape = z.object({ id: z.string(), username: z.string(), status: z.string() });

export async function checkHealth(send: SendRequest): Promise<void> {
  await send({ method: "GET", url: "/health", responseShape: healthShape });
}

function requestTokens(send: SendRequest, url: string, data: object): Promise<Tokens> {
  return send({ method: "POST", url, data, responseShape: tokensShape });
}

export function registerAccount(send: SendRequest, credentials: Credentials): Promise<Tokens> {
  return requestTokens(send, "/auth/register", credentials);
}

export function createSession(send: SendRequest, credentials: Credentials): Promise<Tokens> {
  return requestTokens(send, "/auth/session", credentials);
}

export function refreshTokens(send: SendRequest, refreshToken: string): Promise<Tokens> {
  return requestTokens(send, "/auth/refresh", { refreshToken });
}

export function resetPassword(send: SendRequest, input: PasswordResetInput): Promise<Tokens> {
  return requestTokens(send, "/auth/password-reset", input);
}

export function deleteSession(send: SendRequest): Promise<void> {
  return send({ method: "DELETE", url: "/auth/session" });
}

export function changePassword(send: SendRequest, data: PasswordChangeInput): Promise<void> {
  return send({ method: "POST", url: "/auth/password", data });
}

export function fetchMe(send: SendRequest): Promise<Me> {
  return send({ method: "GET", url: "/me", responseShape: accountShape });
}

export async function createAccessRequest(
  send: SendRequest,
  data: AccessRequestInput,
): Promise<void> {
  await send({ method: "POST", url: "/access-requests", data, responseShape: accountShape });
}
