import type { Me } from "../api/records";
import type { ShopServices } from "../shop/openShop";

/** `unregistered` is an account that has credentials but has sent no access request. */
export type SessionStatus = "signedOut" | "unregistered" | Exclude<Me["status"], "none">;

export type SessionState = {
  /** Empty when the build has no address and the user has entered none. */
  serverUrl: string;
  status: SessionStatus;
  /** Present unless `status` is `signedOut`. */
  me?: Me;
  /** Present while `status` is `approved`. */
  shop?: ShopServices;
  /** Present when the server, not the user, ended the last session. */
  signOutReason?: "expired";
  /** Whose session expired. */
  lastUsername?: string;
};

export function getSessionStatus(me: Me): SessionStatus {
  return me.status === "none" ? "unregistered" : me.status;
}
