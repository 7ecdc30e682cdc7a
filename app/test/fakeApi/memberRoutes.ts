import { randomUUID } from "node:crypto";

import type { AccessRequestInput, Role } from "../../src/services/api/records";
import { ProblemError } from "./problems";
import type { Route } from "./router";
import { addShop, announceChange, normalizeCode, type FakeAccount, type FakeState } from "./state";

const RESET_CODE_LIFETIME_MS = 3_600_000;

function listShopAccounts({ state, account }, status: FakeAccount["status"]): FakeAccount[] {
  return state.accounts.filter((other) => other.shop === account.shop && other.status === status);
}

function convertToMember({ id, username, name, role }: FakeAccount) {
  return { id, username, name, role };
}

function getMe(context) {
  const { id, username, name, status, role, shop, accessRequest } = context.account;
  const membership = status === "approved" && {
    role,
    shop: { id: shop.id, name: shop.name, code: shop.code },
    pendingRequestCount: role === "admin" ? listShopAccounts(context, "pending").length : undefined,
  };
  const rejectionReason = accessRequest?.reason;
  return {
    status: 200,
    body: { id, username, name, status, accessRequest, rejectionReason, ...membership },
  };
}

function findRequestedShop(
  state: FakeState,
  { shopName, shopCode = "", isNewShop }: AccessRequestInput,
) {
  if (normalizeCode(shopCode)) {
    const shop = state.shops.find(({ code }) => code === normalizeCode(shopCode));
    if (!shop) throw new ProblemError("unknown_shop_code", { field: "shopCode" });
    return shop;
  }
  const shops = state.shops.filter(({ name }) => normalizeCode(name) === normalizeCode(shopName));
  return shops.length === 1 && !isNewShop ? shops[0] : undefined;
}

export function requestAccess(state: FakeState, account: FakeAccount, input: AccessRequestInput) {
  if (account.status === "approved") throw new ProblemError("already_member");
  const shop = findRequestedShop(state, input);
  const accessRequest = {
    isNewShop: false,
    ...input,
    id: randomUUID(),
    userId: account.id,
    username: account.username,
    approver: shop ? "shopAdministrator" : "serverAdministrator",
    status: "pending",
    createdAt: state.getTimestamp(),
  };
  Object.assign(account, { name: input.name, status: "pending", shop, accessRequest });
  if (shop) announceChange(state, shop);
  return accessRequest;
}

export function approveApplicant(
  state: FakeState,
  applicant: FakeAccount,
  role: Role = "operator",
) {
  applicant.role = applicant.shop ? role : "admin";
  applicant.shop ??= addShop(state, applicant.accessRequest.shopName);
  applicant.status = applicant.accessRequest.status = "approved";
  announceChange(state, applicant.shop);
  return applicant.accessRequest;
}

export function rejectApplicant(state: FakeState, applicant: FakeAccount, reason: string) {
  applicant.status = applicant.accessRequest.status = "rejected";
  applicant.accessRequest.reason = reason;
  announceChange(state, applicant.shop);
  return applicant.accessRequest;
}

export function updateMember(state: FakeState, member: FakeAccount, changes: Partial<FakeAccount>) {
  Object.assign(member, changes);
  announceChange(state, member.shop);
}

function getApplicant({ state, account, id }) {
  const applicant = state.accounts.find((other) => other.accessRequest?.id === id);
  if (applicant?.shop !== account.shop) throw new ProblemError("not_found");
  if (applicant.status !== "pending") throw new ProblemError("request_already_decided");
  return applicant;
}

function getMember(context) {
  const member = listShopAccounts(context, "approved").find(({ id }) => id === context.id);
  if (!member) throw new ProblemError("not_found");
  return member;
}

function requireOtherAdministrator(context) {
  const members = listShopAccounts(context, "approved");
  if (!members.some(({ id, role }) => role === "admin" && id !== context.id)) {
    throw new ProblemError("last_administrator");
  }
}

function createRequest({ state, account, body }) {
  return { status: 201, body: requestAccess(state, account, body) };
}

function listRequests(context) {
  const items = listShopAccounts(context, "pending").map(({ accessRequest }) => accessRequest);
  return { status: 200, body: { items } };
}

function approveRequest(context) {
  return {
    status: 200,
    body: approveApplicant(context.state, getApplicant(context), context.body.role),
  };
}

function rejectRequest(context) {
  return {
    status: 200,
    body: rejectApplicant(context.state, getApplicant(context), context.body.reason),
  };
}

function listMembers(context) {
  const members = listShopAccounts(context, "approved").map(convertToMember);
  return { status: 200, body: { items: members.sort((a, b) => a.name.localeCompare(b.name)) } };
}

function changeRole(context) {
  const member = getMember(context);
  if (context.body.role !== "admin") requireOtherAdministrator(context);
  updateMember(context.state, member, context.body);
  return { status: 200, body: convertToMember(member) };
}

function removeMember(context) {
  const member = getMember(context);
  requireOtherAdministrator(context);
  updateMember(context.state, member, { status: "removed", resetCode: undefined });
  return { status: 204 };
}

function createResetCode(context) {
  const resetCode = randomUUID().slice(0, 8).toUpperCase();
  getMember(context).resetCode = resetCode;
  const expiresAt = context.state.getTimestamp(RESET_CODE_LIFETIME_MS);
  return { status: 201, body: { resetCode, expiresAt } };
}

export const memberRoutes: Route[] = [
  { operation: "GET /me", access: "signedIn", handle: getMe },
  {
    operation: "POST /access-requests",
    access: "signedIn",
    bodySchema: "AccessRequestInput",
    handle: createRequest,
  },
  { operation: "GET /access-requests", access: "admin", handle: listRequests },
  {
    operation: "POST /access-requests/{id}/approve",
    access: "admin",
    bodySchema: "ApprovalInput",
    handle: approveRequest,
  },
  {
    operation: "POST /access-requests/{id}/reject",
    access: "admin",
    bodySchema: "RejectionInput",
    handle: rejectRequest,
  },
  { operation: "GET /members", access: "admin", handle: listMembers },
  {
    operation: "PUT /members/{id}",
    access: "admin",
    bodySchema: "MemberInput",
    handle: changeRole,
  },
  { operation: "DELETE /members/{id}", access: "admin", handle: removeMember },
  { operation: "POST /members/{id}/reset-code", access: "admin", handle: createResetCode },
];
