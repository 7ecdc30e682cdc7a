import type { RecordKey } from "../api/records";
import type { Orm, Scope, Transaction } from "./types";

export function createTransaction(orm: Orm, scope: Scope): Transaction {
  return { orm, scope, changedTopics: new Set(), changedPartIds: new Set() };
}

export function markChanged(transaction: Transaction, { collection, id }: RecordKey): void {
  transaction.changedTopics.add(collection);
  if (collection === "parts") transaction.changedPartIds.add(id);
}
