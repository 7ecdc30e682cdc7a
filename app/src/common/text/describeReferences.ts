import { resolveLengthReference, type LengthReference } from "@bendline/bending";
import type { TFunction } from "i18next";

import type { Flange } from "../../services/api/records";

type ReferencedFlange = Pick<Flange, "startReference" | "endReference"> & {
  bendAngleDeg?: number | null;
};

/** Where the two ends of a flange are measured. Null is a cut edge. */
export type EndReferences = [start: LengthReference | null, end: LengthReference | null];

export function getEndReferences(
  flanges: readonly ReferencedFlange[],
  index: number,
): EndReferences {
  const { startReference, endReference, bendAngleDeg } = flanges[index];
  return [
    index === 0
      ? null
      : resolveLengthReference(startReference, flanges[index - 1].bendAngleDeg ?? 0),
    index === flanges.length - 1 ? null : resolveLengthReference(endReference, bendAngleDeg ?? 0),
  ];
}

export function isOutsideLength(references: EndReferences): boolean {
  return references.every((reference) => reference === null || reference === "outside");
}

/** `Inside to edge` */
export function describeReferences([start, end]: EndReferences, t: TFunction): string {
  return t(`part.references.to.${end ?? "edge"}`, {
    from: t(`part.references.from.${start ?? "edge"}`),
  });
}
