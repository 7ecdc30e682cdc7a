import { createContext, useState, type PropsWithChildren, type ReactNode } from "react";
import { useStore } from "zustand";

import { useRequiredContext } from "../hooks/useRequiredContext";
import { createKeypadStore, selectActiveField, type KeypadStore } from "./keypadStore";

const KeypadContext = createContext<KeypadStore | null>(null);

/** Connects the number fields of one screen or dialog to its `Keypad`. */
export function KeypadProvider({ children }: PropsWithChildren): ReactNode {
  const [store] = useState(createKeypadStore);
  return <KeypadContext value={store}>{children}</KeypadContext>;
}

export function useKeypadStore(): KeypadStore {
  return useRequiredContext(KeypadContext, "KeypadProvider");
}

export function useIsKeypadActive(): boolean {
  return useStore(useKeypadStore(), (state) => selectActiveField(state) !== undefined);
}
