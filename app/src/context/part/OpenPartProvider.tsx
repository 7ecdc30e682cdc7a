import { createContext, useMemo, useState, type PropsWithChildren, type ReactNode } from "react";

import { useRequiredContext } from "../../common/hooks/useRequiredContext";
import type { Machine, Material, Sequence, TestBend, Tool } from "../../services/api/records";
import type { StoredPart } from "../../services/shop/partService";
import type { DraftContent } from "./partContent";
import { NO_SEQUENCE_EDITS, type SequenceEdits } from "./sequenceEdits";
import { createSizedPart, parsePart, type SizedPart } from "./sizedPart";
import { usePartEditor, type PartEditor } from "./usePartEditor";
import { usePartSequences, type PartSequences } from "./usePartSequences";

/** The shop's collections, with their tombstones. */
type ShopRecords = {
  materials: Material[];
  machines: Machine[];
  tools: Tool[];
  testBends: TestBend[];
};

export type OpenPart = PartEditor &
  PartSequences &
  ShopRecords & {
    partId: string;
    /** The part was deleted elsewhere, and this device has no changes to it. */
    isDeleted: boolean;
    material?: Material;
    sizedPart?: SizedPart;
    sequenceEdits: SequenceEdits;
    updateSequenceEdits(changes: Partial<SequenceEdits>): void;
  };

type Props = PropsWithChildren<
  ShopRecords & { partId: string; stored: StoredPart<DraftContent>; storedSequences: Sequence[] }
>;

const OpenPartContext = createContext<OpenPart | null>(null);

export function OpenPartProvider({
  partId,
  stored,
  storedSequences,
  children,
  ...shopRecords
}: Props): ReactNode {
  const { materials, tools } = shopRecords;
  const partSequences = usePartSequences(partId, storedSequences);
  const steps = partSequences.activeSequence?.steps;
  const editor = usePartEditor(stored, { partId, materials, tools, steps });
  const { content } = editor;
  const [sequenceEdits, setSequenceEdits] = useState(NO_SEQUENCE_EDITS);
  const parsedPart = useMemo(
    () => parsePart(content, { partId, materials, tools }),
    [content, partId, materials, tools],
  );
  const sizedPart = useMemo(
    () => parsedPart && createSizedPart(parsedPart, steps),
    [parsedPart, steps],
  );

  const openPart: OpenPart = {
    ...editor,
    ...partSequences,
    ...shopRecords,
    partId,
    isDeleted: stored.part?.deletedAt !== undefined && !editor.isDraft,
    material: materials.find(({ id }) => id === content.materialId),
    sizedPart,
    sequenceEdits,
    updateSequenceEdits: (changes) => setSequenceEdits((edits) => ({ ...edits, ...changes })),
  };
  return <OpenPartContext value={openPart}>{children}</OpenPartContext>;
}

export function useOpenPart(): OpenPart {
  return useRequiredContext(OpenPartContext, "OpenPartProvider");
}

/** For the steps from Adjust to Program, which the navigator shows only for a sized part. */
export function useSizedPart(): SizedPart {
  const { partId, sizedPart } = useOpenPart();
  if (!sizedPart) throw new Error(`part ${partId} is not sized`);
  return sizedPart;
}
