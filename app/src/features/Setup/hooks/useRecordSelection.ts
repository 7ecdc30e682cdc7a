import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo, useState } from "react";

import { useLayout } from "../../../common/layout/LayoutProvider";
import { useLiveRecords } from "../../../context/useRecords";
import type { RecordInput, RecordOf, SetupCollection } from "../../../services/api/records";
import { useInterruptedEdit, useSetup } from "./useSetup";

export type RecordSelection<Item> = {
  query: UseQueryResult;
  records: Item[];
  /** The record in the editor. One that has not been saved yet has no `version`. */
  selected: Item | undefined;
  /** Asks first if the editor has unsaved changes. */
  selectRecord: (record: Item | undefined) => void;
  setSelected: (record: Item | undefined) => void;
};

export function useRecordSelection<Name extends SetupCollection>(
  collection: Name,
  compareRecords: (a: RecordOf<Name>, b: RecordOf<Name>) => number,
): RecordSelection<RecordInput<Name>> {
  const { isWide } = useLayout();
  const { hasUnsavedChanges, confirmDiscard } = useSetup();
  const query = useLiveRecords(collection);
  const records: RecordInput<Name>[] = useMemo(
    () => [...(query.data ?? [])].sort(compareRecords),
    [query.data, compareRecords],
  );
  const interruptedRecord = useInterruptedEdit(collection)?.baseRecord;
  const [snapshot, setSelected] = useState<RecordInput<Name>>();

  // A record that someone else deletes stays open for as long as it has unsaved changes.
  const keepsSnapshot = snapshot?.version === undefined || hasUnsavedChanges;
  const stored = records.find(({ id }) => id === snapshot?.id);
  const selected =
    interruptedRecord ??
    stored ??
    (keepsSnapshot ? snapshot : undefined) ??
    (isWide ? records.at(0) : undefined);
  if (selected !== snapshot) setSelected(selected);

  function selectRecord(record: RecordInput<Name> | undefined): void {
    if (record?.id !== selected?.id) confirmDiscard(() => setSelected(record));
  }

  return { query, records, selected, selectRecord, setSelected };
}
