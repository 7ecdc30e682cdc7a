import { z } from "zod";

import type { SendRequest } from "./httpClient";
import type { AccessRequest, Member, ResetCode, Role } from "./records";

/** The shop administrator's calls. They need a connection, and nothing of them is cached. */
export type MemberService = {
  listRequests(): Promise<AccessRequest[]>;
  approveRequest(requestId: string, role?: Role): Promise<AccessRequest>;
  rejectRequest(requestId: string, reason: string): Promise<AccessRequest>;
  listMembers(): Promise<Member[]>;
  changeRole(memberId: string, role: Role): Promise<Member>;
  removeMember(memberId: string): Promise<void>;
  createResetCode(memberId: string): Promise<ResetCode>;
};

const itemShape = z.object({ id: z.string(), username: z.string() });
const listShape = z.object({ items: z.array(itemShape) });
const resetCodeShape = z.object({ resetCode: z.string(), expiresAt: z.string() });

export function createMemberService(send: SendRequest): MemberService {
  async function fetchItems<Item>(url: string): Promise<Item[]> {
    return (await send<{ items: Item[] }>({ method: "GET", url, responseShape: listShape })).items;
  }

  function writeItem<Item>(method: "POST" | "PUT", url: string, data: object): Promise<Item> {
    return send({ method, url, data, responseShape: itemShape });
  }

  return {
    listRequests: () => fetchItems("/access-requests"),
    approveRequest: (id, role) => writeItem("POST", `/access-requests/${id}/approve`, { role }),
    rejectRequest: (id, reason) => writeItem("POST", `/access-requests/${id}/reject`, { reason }),
    listMembers: () => fetchItems("/members"),
    changeRole: (id, role) => writeItem("PUT", `/members/${id}`, { role }),
    removeMember: (id) => send({ method: "DELETE", url: `/members/${id}` }),
    createResetCode: (id) =>
      send({ method: "POST", url: `/members/${id}/reset-code`, responseShape: resetCodeShape }),
  };
}
