import type { StepParameters } from "@bendline/bending";

import type { PartSequence } from "./sequenceRecords";

/** What Undo restores. `insideRadiusOverrideMm` is present when the edit changed it. */
export type UndoEntry = { sequence: PartSequence; insideRadiusOverrideMm?: number | null };

/** Sequence's state that lasts while the part is open, so that a look at Simulate does not lose it. */
export type SequenceEdits = {
  undoEntries: UndoEntry[];
  /** Identifies the sequence that the last edit saved. */
  savedKey?: string;
  /** The result of the last Auto sequence. */
  automaticSteps: StepParameters[];
};

export const NO_SEQUENCE_EDITS: SequenceEdits = { undoEntries: [], automaticSteps: [] };
