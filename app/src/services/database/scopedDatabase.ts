import type { Database } from "./openDatabase";
import { reindexChangedParts } from "./partIndex";
import { createTransaction } from "./transaction";
import type { Scope, Topic, Transaction } from "./types";

export type RunTransaction = <Result>(
  callback: (transaction: Transaction) => Promise<Result>,
) => Promise<Result>;

type ChangeListener = (topics: ReadonlySet<Topic>) => Promise<void> | void;

export type ScopedDatabase = {
  scope: Scope;
  read: RunTransaction;
  /** Resolves after the listeners have, so that queries are current when a save returns. */
  write: RunTransaction;
  /** Returns a function that removes `listener`. */
  subscribe: (listener: ChangeListener) => () => void;
};

export function createScopedDatabase(database: Database, scope: Scope): ScopedDatabase {
  const listeners = new Set<ChangeListener>();

  const write: RunTransaction = async (callback) => {
    const { result, topics } = await database.write(async (orm) => {
      const transaction = createTransaction(orm, scope);
      const result = await callback(transaction);
      await reindexChangedParts(transaction);
      return { result, topics: transaction.changedTopics };
    });
    if (topics.size > 0) await Promise.all([...listeners].map(async (notify) => notify(topics)));
    return result;
  };

  return {
    scope,
    read: (callback) => database.read((orm) => callback(createTransaction(orm, scope))),
    write,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
