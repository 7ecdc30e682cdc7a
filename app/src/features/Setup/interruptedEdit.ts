import type { FieldValues } from "react-hook-form";

import type { RecordInput, SetupCollection } from "../../services/api/records";

export const INTERRUPTED_EDIT_KEY = "interruptedSetupEdit";

/** An editor's unsaved state at the time that the session expired. */
export type InterruptedEdit<Name extends SetupCollection = SetupCollection> = {
  collection: Name;
  /** Has the version that the edit is based on, so that a later change by others conflicts. */
  baseRecord: RecordInput<Name>;
  values: FieldValues;
};
