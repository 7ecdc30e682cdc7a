import { toInsideAngle } from "@bendline/bending";
import type { TFunction } from "i18next";

import { convertAngle, type AngleConvention } from "../units/convertAngle";
import { formatExactQuantity } from "../units/formatQuantity";
import { ANGLE } from "../units/quantities";

/** `90°`, or with its convention where the two differ: `100° inside`. */
export function describeAngle(
  bendAngleDeg: number,
  convention: AngleConvention,
  t: TFunction,
): string {
  const angle = formatExactQuantity(convertAngle(bendAngleDeg, convention), ANGLE);
  return bendAngleDeg === toInsideAngle(bendAngleDeg)
    ? angle
    : t(`part.angles.${convention}`, { angle });
}
