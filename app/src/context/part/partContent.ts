import { isTangentReferenceAllowed, type LengthReference } from "@bendline/bending";

import type { Flange, Part } from "../../services/api/records";
import type { Draft } from "../../services/database/types";
import type { StoredPart } from "../../services/shop/partService";

/** A number field's value: null while it is empty, NaN while its text is no number. */
type FieldValue = number | null;

export type FlangeContent = Pick<
  Flange,
  "critical" | "direction" | "startReference" | "endReference"
> & {
  lengthMm: FieldValue;
  /** Absent on the last flange. */
  bendAngleDeg?: FieldValue;
};

/** A part as it is being edited. Any value may be missing or out of range. */
export type PartContent = {
  name: string;
  /** The vertices, with +y up, at any scale. The first segment orients every drawing. */
  sketch: Part["sketch"];
  materialId?: string;
  thicknessMm: FieldValue;
  insideRadiusOverrideMm: FieldValue;
  bendLengthMm: FieldValue;
  blankLengthMm: FieldValue;
  flanges: FlangeContent[];
  /** The version of the record that the values came from. Absent for a new part. */
  version?: number;
};

const OPTIONAL_FIELDS = ["insideRadiusOverrideMm", "bendLengthMm", "blankLengthMm"] as const;

export type DraftContent = Omit<PartContent, keyof Draft> & {
  /** JSON stores NaN as null, which these fields would take for a valid empty value. */
  invalidFields: (typeof OPTIONAL_FIELDS)[number][];
};

function toFlangeContent({ index, adjustedLengthMm, ...content }: Flange): FlangeContent {
  return content;
}

/** Past 90°, apex and tangent lengths differ enough to scrap the part, so neither is assumed. */
export function findBendWithoutReference(flanges: readonly FlangeContent[]): number | undefined {
  const bendIndex = flanges.findIndex(
    (flange, index) =>
      isTangentReferenceAllowed(flange.bendAngleDeg ?? 0) &&
      !(flange.endReference && flanges[index + 1].startReference),
  );
  return bendIndex < 0 ? undefined : bendIndex;
}

/** Sets `reference` at every bend past 90° that has none. */
export function fillMissingReferences(
  flanges: readonly FlangeContent[],
  reference: LengthReference,
): FlangeContent[] {
  return flanges.map((flange, index) => {
    const [startDefault, endDefault] = [flanges[index - 1], flange].map((owner) =>
      isTangentReferenceAllowed(owner?.bendAngleDeg ?? 0) ? reference : undefined,
    );
    return {
      ...flange,
      startReference: flange.startReference ?? startDefault,
      endReference: flange.endReference ?? endDefault,
    };
  });
}

export function toPartContent(
  { part, draft }: StoredPart<DraftContent>,
  defaultName: string,
): PartContent {
  if (draft) {
    const { id, editedAt, content, thicknessMm = null, ...summary } = draft;
    const { invalidFields, ...values } = content;
    for (const field of invalidFields) values[field] = NaN;
    return { ...values, ...summary, thicknessMm };
  }
  return {
    name: part?.name ?? defaultName,
    sketch: part?.sketch ?? [],
    materialId: part?.materialId,
    thicknessMm: part?.thicknessMm ?? null,
    insideRadiusOverrideMm: part?.insideRadiusOverrideMm ?? null,
    bendLengthMm: part?.bendLengthMm ?? null,
    blankLengthMm: part?.blankLengthMm ?? null,
    flanges: fillMissingReferences(part?.flanges.map(toFlangeContent) ?? [], "outside"),
    version: part?.version,
  };
}

export function toDraft(
  id: string,
  { version, name, sketch, materialId, thicknessMm, ...content }: PartContent,
): Omit<Draft<DraftContent>, "editedAt"> {
  const invalidFields = OPTIONAL_FIELDS.filter((field) => Number.isNaN(content[field]));
  return {
    id,
    version,
    name,
    sketch,
    materialId,
    thicknessMm: thicknessMm || undefined,
    content: { ...content, invalidFields },
  };
}
