import { randomUUID } from "node:crypto";

import { ProblemError } from "./problems";
import type { Route } from "./router";
import { normalizeCode, type FakeAccount, type FakeSession, type FakeState } from "./state";
import { validatePassword } from "./validation";

function findAccount(state: FakeState, username: string) {
  const key = username.trim().toLowerCase();
  return state.accounts.find((account) => account.username.toLowerCase() === key);
}

function issueTokens(state: FakeState, session: FakeSession) {
  const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
  state.sessionsByAccessToken.set(tokens.accessToken, session);
  state.refreshTokens.set(tokens.refreshToken, { session, generation: session.usedGeneration + 1 });
  return tokens;
}

function startSession(state: FakeState, account: FakeAccount) {
  return issueTokens(state, { account, isRevoked: false, usedGeneration: 0 });
}

export function revokeSessions(state: FakeState, account: FakeAccount, keptSession?: FakeSession) {
  for (const { session } of state.refreshTokens.values()) {
    if (session.account === account && session !== keptSession) session.isRevoked = true;
  }
}

function registerAccount({ state, body: { username, password } }) {
  validatePassword("password", password);
  if (findAccount(state, username)) throw new ProblemError("username_taken", { field: "username" });
  const account: FakeAccount = {
    id: randomUUID(),
    username: username.trim(),
    password,
    status: "none",
  };
  state.accounts.push(account);
  return { status: 201, body: startSession(state, account) };
}

function createSession({ state, body: { username, password } }) {
  validatePassword("password", password);
  const account = findAccount(state, username);
  if (account?.password !== password) throw new ProblemError("invalid_credentials");
  return { status: 200, body: startSession(state, account) };
}

function deleteSession({ session }) {
  session.isRevoked = true;
  return { status: 204 };
}

function refreshSession({ state, body }) {
  const { session, generation } = state.refreshTokens.get(body.refreshToken) ?? {};
  if (session && generation < session.usedGeneration) session.isRevoked = true;
  if (!session || session.isRevoked) throw new ProblemError("unauthenticated");
  session.usedGeneration = generation;
  return { status: 200, body: issueTokens(state, session) };
}

function changePassword({ state, session, account, body }) {
  validatePassword("newPassword", body.newPassword);
  if (body.currentPassword !== account.password) {
    throw new ProblemError("incorrect_password", { field: "currentPassword" });
  }
  account.password = body.newPassword;
  revokeSessions(state, account, session);
  return { status: 204 };
}

function resetPassword({ state, body }) {
  validatePassword("newPassword", body.newPassword);
  const account = findAccount(state, body.username);
  if (account?.resetCode !== normalizeCode(body.resetCode)) {
    throw new ProblemError("invalid_reset_code", { field: "resetCode" });
  }
  Object.assign(account, { password: body.newPassword, resetCode: undefined });
  revokeSessions(state, account);
  return { status: 200, body: startSession(state, account) };
}

function getHealth() {
  return { status: 200, body: { service: "bendline", status: "ok" } };
}

export const authRoutes: Route[] = [
  { operation: "GET /health", access: "public", handle: getHealth },
  {
    operation: "POST /auth/register",
    access: "public",
    bodySchema: "Credentials",
    handle: registerAccount,
  },
  {
    operation: "POST /auth/session",
    access: "public",
    bodySchema: "Credentials",
    handle: createSession,
  },
  { operation: "DELETE /auth/session", access: "signedIn", handle: deleteSession },
  {
    operation: "POST /auth/refresh",
    access: "public",
    bodySchema: "RefreshInput",
    handle: refreshSession,
  },
  {
    operation: "POST /auth/password",
    access: "signedIn",
    bodySchema: "PasswordChangeInput",
    handle: changePassword,
  },
  {
    operation: "POST /auth/password-reset",
    access: "public",
    bodySchema: "PasswordResetInput",
    handle: resetPassword,
  },
];
