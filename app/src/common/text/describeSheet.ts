import type { TFunction } from "i18next";

import type { Material } from "../../services/api/records";
import { formatQuantity } from "../units/formatQuantity";
import type { Quantity } from "../units/quantities";
import { formatRecordName } from "./formatRecordName";
import { joinDetails } from "./joinDetails";

/** `Mild steel · 2.00 mm`, without the items that a draft lacks. */
export function describeSheet(
  material: Material | undefined,
  thicknessMm: number | null,
  fineLength: Quantity,
  t: TFunction,
): string {
  return joinDetails(
    material && formatRecordName(material, t),
    thicknessMm ? formatQuantity(thicknessMm, fineLength) : undefined,
  );
}
