import { useStore } from "zustand";

import type { SessionState } from "../services/session/sessionState";
import { useServices } from "./ServicesProvider";

/** The actions are on `useServices().session`. */
export function useSession(): SessionState {
  return useStore(useServices().session.store);
}
