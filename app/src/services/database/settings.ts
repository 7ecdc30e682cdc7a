import { eq } from "drizzle-orm";

import { settings } from "./schema";
import type { Orm } from "./types";

type SettingKey = "serverUrl" | "tokens" | "me" | "preferences";

export async function findSetting<Value>(orm: Orm, key: SettingKey): Promise<Value | undefined> {
  const row = await orm.select().from(settings).where(eq(settings.key, key)).get();
  return row?.value as Value | undefined;
}

export async function storeSetting(orm: Orm, key: SettingKey, value: unknown): Promise<void> {
  await orm
    .insert(settings)
    .values({ key, value })
    .onConflictDoUpdate({ target: settings.key, set: { value } });
}

export async function deleteSetting(orm: Orm, key: SettingKey): Promise<void> {
  await orm.delete(settings).where(eq(settings.key, key));
}
