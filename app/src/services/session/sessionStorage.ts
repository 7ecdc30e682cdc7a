import type { Me, Tokens } from "../api/records";
import { eraseCache, eraseShopData, listUserScopes, openScope } from "../database/scopes";
import { deleteSetting, findSetting, storeSetting } from "../database/settings";
import { createTransaction } from "../database/transaction";
import type { Orm, Scope } from "../database/types";

type StoredSession = { serverUrl?: string; tokens?: Tokens; me?: Me; scope?: Scope };

export async function loadSession(orm: Orm): Promise<StoredSession> {
  const serverUrl = await findSetting<string>(orm, "serverUrl");
  const tokens = await findSetting<Tokens>(orm, "tokens");
  const me = await findSetting<Me>(orm, "me");
  const scopes = me ? await listUserScopes(orm, me.id) : [];
  return { serverUrl, tokens, me, scope: scopes.find(({ shopId }) => shopId === me?.shop?.id) };
}

/** Erases the data of every shop that `me` has left, and returns the scope of its current shop. */
export async function storeAccount(
  orm: Orm,
  serverUrl: string,
  me: Me,
): Promise<Scope | undefined> {
  // Pins the session to its server, in case a later build has another default address.
  await storeSetting(orm, "serverUrl", serverUrl);
  await storeSetting(orm, "me", me);
  for (const scope of await listUserScopes(orm, me.id)) {
    if (scope.shopId !== me.shop?.id) await eraseShopData(createTransaction(orm, scope));
  }
  return me.shop && openScope(orm, { shopId: me.shop.id, userId: me.id });
}

export async function deleteStoredSession(orm: Orm): Promise<void> {
  await deleteSetting(orm, "tokens");
  await deleteSetting(orm, "me");
}

export async function eraseUserCache(orm: Orm, userId: string): Promise<void> {
  for (const scope of await listUserScopes(orm, userId)) {
    await eraseCache(createTransaction(orm, scope));
  }
}
