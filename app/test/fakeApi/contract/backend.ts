import { randomUUID } from "node:crypto";

import {
  createAccessRequest,
  fetchMe,
  registerAccount,
} from "../../../src/services/api/accountRequests";
import { addBearerToken } from "../../../src/services/api/authenticatedClient";
import type { SendRequest } from "../../../src/services/api/httpClient";
import { createMemberService } from "../../../src/services/api/memberService";
import { writeRecord } from "../../../src/services/api/recordRequests";
import type { Role } from "../../../src/services/api/records";
import type { EventSocket } from "../../../src/services/dependencies";

/** A server under test, with the commands of its administrator. */
export type Backend = {
  send: SendRequest;
  openEventSocket(): EventSocket;
  approveNewShop(requestId: string): Promise<unknown>;
  rotateEpoch(): Promise<unknown>;
};

export async function registerUser(backend: Backend) {
  const credentials = { username: `user-${randomUUID()}`, password: "test password" };
  const tokens = await registerAccount(backend.send, credentials);
  const send = addBearerToken(backend.send, tokens);
  const update = (collection, record, key = randomUUID()) =>
    writeRecord(send, collection, record, key);
  return {
    id: (await fetchMe(send)).id,
    credentials,
    tokens,
    send,
    members: createMemberService(send),
    update,
    create: (collection, record) => update(collection, { ...record, id: randomUUID(), version: 0 }),
    delete: (collection, record) => update(collection, { ...record, deletedAt: record.updatedAt }),
  };
}

export async function registerApplicant(backend: Backend, input) {
  const user = await registerUser(backend);
  await createAccessRequest(user.send, { name: "Test user", shopName: randomUUID(), ...input });
  return { ...user, requestId: (await fetchMe(user.send)).accessRequest.id };
}

export async function registerAdministrator(backend: Backend) {
  const user = await registerApplicant(backend, { isNewShop: true });
  await backend.approveNewShop(user.requestId);
  return { ...user, shop: (await fetchMe(user.send)).shop };
}

export async function registerMember(backend: Backend, administrator, role?: Role) {
  const user = await registerApplicant(backend, { shopCode: administrator.shop.code });
  await administrator.members.approveRequest(user.requestId, role);
  return user;
}

export function expectProblem(request: Promise<unknown>, code: string, details = {}) {
  return expect(request).rejects.toMatchObject({ code, ...details });
}
