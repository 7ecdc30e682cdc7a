import type { FieldValues } from "react-hook-form";

import type { RecordInput, SetupCollection } from "../../services/api/records";

export const INTERRUPTED_EDIT_KEY = "interruptedSetupEdit";

/** An editor's unsaved state at the time that the session expired. */
export type InterruptedEdit<Name extends SetupCollection = SetupCollection> = {
  collection: Name;
  /** Has the version that the edit is based on, so that a later change by others conflicts. */
  baseRecord: RecordInput<Name>;
  serializedValues: string;
};

/** Plain JSON turns an invalid number (NaN) into null, which an optional field would accept. */
export function serializeFormValues(values: FieldValues): string {
  return JSON.stringify(values, (_key, value) => (Number.isNaN(value) ? { isNaN: true } : value));
}

export function parseFormValues(serializedValues: string): FieldValues {
  return JSON.parse(serializedValues, (_key, value) => (value?.isNaN ? NaN : value));
}
