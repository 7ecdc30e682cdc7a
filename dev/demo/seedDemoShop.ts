import type { Role } from "@bendline/app/src/services/api/records";
import { Client } from "pg";

import { createShop, TEST_PASSWORD, type Account } from "../server/createShop";
import type { RunningServer } from "../server/serverProcess";
import { DEMO_PROFILES } from "./profiles";
import { seedPlannedPart, seedStarterSet } from "./seedRecords";

export const DEMO_ACCOUNTS: Record<Role, Account> = {
  operator: { name: "Demo operator", username: "demo-operator", password: TEST_PASSWORD },
  setup: { name: "Demo setup lead", username: "demo-setup", password: TEST_PASSWORD },
  admin: { name: "Demo administrator", username: "demo-admin", password: TEST_PASSWORD },
};

async function hasAnyShop(databaseUrl: string): Promise<boolean> {
  const client = new Client(databaseUrl);
  await client.connect();
  const { rowCount } = await client.query("SELECT FROM shops LIMIT 1").finally(() => client.end());
  return rowCount !== 0;
}

/** Seeds only a database without shops, so that it runs once and never beside real data. */
export async function seedDemoShop(server: RunningServer): Promise<void> {
  if (await hasAnyShop(server.databaseUrl)) return;

  const shop = await createShop(server, "Demo shop", DEMO_ACCOUNTS.admin);
  await shop.addMember("setup", DEMO_ACCOUNTS.setup);
  await shop.addMember("operator", DEMO_ACCOUNTS.operator);
  const { api } = shop.administrator;
  const setup = await seedStarterSet(api);
  for (const profile of Object.values(DEMO_PROFILES)) await seedPlannedPart(api, setup, profile);
}
