import { createStore, type StoreApi } from "zustand";

import type { KeypadEdit } from "./keypadEdits";

export type KeypadField = {
  id: string;
  /** Fields follow each other by `order`, then by the time that they were mounted. */
  order: number;
  isSigned: boolean;
  acceptsFractions: boolean;
  focus(): void;
  blur(): void;
  applyEdit(edit: KeypadEdit): void;
};

type KeypadState = {
  fields: KeypadField[];
  /** The field that receives the keys. It stays active while a key has the input focus. */
  activeFieldId: string | null;
  /** Returns the function that unregisters `field`. */
  registerField(field: KeypadField): () => void;
  setActiveField(id: string | null): void;
  focusField(id: string): void;
  /** Hides the keypad after the last field. */
  focusNextField(): void;
  hideKeypad(): void;
};

export type KeypadStore = StoreApi<KeypadState>;

export function selectActiveField(state: KeypadState): KeypadField | undefined {
  return state.fields.find((field) => field.id === state.activeFieldId);
}

/** With no active field, the next field is the first. */
export function selectNextField(state: KeypadState): KeypadField | undefined {
  return state.fields[state.fields.findIndex((field) => field.id === state.activeFieldId) + 1];
}

export function createKeypadStore(): KeypadStore {
  const mountedIds: string[] = [];

  function compareFields(first: KeypadField, second: KeypadField): number {
    return (
      first.order - second.order || mountedIds.indexOf(first.id) - mountedIds.indexOf(second.id)
    );
  }

  return createStore<KeypadState>((set, get) => ({
    fields: [],
    activeFieldId: null,
    registerField(field) {
      if (!mountedIds.includes(field.id)) mountedIds.push(field.id);
      set({ fields: [...get().fields, field].sort(compareFields) });
      return () => set({ fields: get().fields.filter((other) => other !== field) });
    },
    setActiveField(id) {
      set({ activeFieldId: id });
    },
    focusField(id) {
      const { fields } = get();
      fields.find((field) => field.id === id)?.focus();
    },
    focusNextField() {
      const nextField = selectNextField(get());
      if (nextField) nextField.focus();
      else get().hideKeypad();
    },
    hideKeypad() {
      selectActiveField(get())?.blur();
      set({ activeFieldId: null });
    },
  }));
}
