import { randomUUID } from "node:crypto";

import type { AccessRequest, Credentials, Me, Role } from "@bendline/app/src/services/api/records";

import { registerAccount, type ApiClient } from "./apiClient";
import type { RunningServer } from "./serverProcess";

export const TEST_PASSWORD = "bendline-demo";

export type Account = Credentials & { name: string };

type ShopMember = Account & { api: ApiClient };

export type TestShop = {
  name: string;
  code: string;
  administrator: ShopMember;
  addMember(role: Role, account?: Account): Promise<ShopMember>;
};

export function generateAccount(name: string): Account {
  return { name, username: `user-${randomUUID().slice(0, 8)}`, password: TEST_PASSWORD };
}

/** Creates an empty shop as a real one is created: by a request that is approved by command. */
export async function createShop(
  server: RunningServer,
  shopName: string = `Shop ${randomUUID().slice(0, 8)}`,
  administrator: Account = generateAccount("Demo administrator"),
): Promise<TestShop> {
  const api = await registerAccount(server.url, administrator);
  const shopRequest = await api.sendRequest<AccessRequest>("POST", "/access-requests", {
    name: administrator.name,
    shopName,
    isNewShop: true,
  });
  await server.runCommand("requests", "approve", shopRequest.id);
  const { shop } = await api.sendRequest<Required<Me>>("GET", "/me");

  return {
    name: shop.name,
    code: shop.code,
    administrator: { ...administrator, api },
    async addMember(role, account = generateAccount(`Demo ${role}`)) {
      const memberApi = await registerAccount(server.url, account);
      const request = await memberApi.sendRequest<AccessRequest>("POST", "/access-requests", {
        name: account.name,
        shopName,
        shopCode: shop.code,
      });
      await api.sendRequest("POST", `/access-requests/${request.id}/approve`, { role });
      return { ...account, api: memberApi };
    },
  };
}
