import { createStore, type StoreApi } from "zustand/vanilla";

import type { Database } from "./database/openDatabase";
import { findSetting, storeSetting } from "./database/settings";

export type Preferences = {
  /** Absent until the user chooses one. */
  lengthUnit?: "mm" | "inch";
  /** The angle that is typed on Size. */
  angleConvention: "bend" | "inside";
  themeMode: "light" | "dark" | "automatic";
};

/** Settings of the device, whoever is signed in. */
export type PreferenceService = {
  store: StoreApi<Preferences>;
  /** Applies `changes` at once, and resolves when they are stored. */
  update(changes: Partial<Preferences>): Promise<void>;
};

export async function createPreferenceService(database: Database): Promise<PreferenceService> {
  const stored = await database.read((orm) => findSetting<Preferences>(orm, "preferences"));
  const store = createStore<Preferences>(() => ({
    themeMode: "automatic",
    angleConvention: "bend",
    ...stored,
  }));
  return {
    store,
    update(changes): Promise<void> {
      store.setState(changes);
      return database.write((orm) => storeSetting(orm, "preferences", store.getState()));
    },
  };
}
