import { deleteLocalState, findLocalState, storeLocalState } from "../database/localState";
import type { Database } from "../database/openDatabase";
import { createScopedDatabase, type ScopedDatabase } from "../database/scopedDatabase";
import type { Scope } from "../database/types";
import type { AppDependencies } from "../dependencies";
import { startSyncEngine, type ServerConnection } from "../sync/syncEngine";
import { createPartService, type PartService } from "./partService";
import { createRecordService, type RecordService } from "./recordService";
import { createSyncService, type SyncService } from "./syncService";

/** JSON values that stay on the device, such as the progress of a run. */
type LocalStateService = {
  get<Value>(key: string): Promise<Value | null>;
  set(key: string, value: NonNullable<unknown>): Promise<void>;
  delete(key: string): Promise<void>;
};

/**
 * One user's data in one shop. It still accepts writes after the session has ended, so an editor
 * that saves while it unmounts adds to its own author's queue.
 */
export type ShopServices = {
  scopeId: number;
  records: RecordService;
  parts: PartService;
  localState: LocalStateService;
  sync: SyncService;
  subscribe: ScopedDatabase["subscribe"];
};

export type OpenShop = { services: ShopServices; stopSync: () => void };

export function openShop(
  sharedDatabase: Database,
  scope: Scope,
  connection: ServerConnection,
  dependencies: AppDependencies,
): OpenShop {
  const database = createScopedDatabase(sharedDatabase, scope);
  const { read, write, subscribe } = database;
  const engine = startSyncEngine(database, connection, dependencies);
  const services: ShopServices = {
    scopeId: scope.id,
    records: createRecordService(database, dependencies.clock),
    parts: createPartService(database, dependencies),
    localState: {
      get: (key) => read((transaction) => findLocalState(transaction, key)),
      set: (key, value) => write((transaction) => storeLocalState(transaction, key, value)),
      delete: (key) => write((transaction) => deleteLocalState(transaction, key)),
    },
    sync: createSyncService(database, engine, dependencies),
    subscribe,
  };
  return { services, stopSync: engine.stop };
}
