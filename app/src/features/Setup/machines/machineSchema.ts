import { KN_PER_TONNE, type RamReference } from "@bendline/bending";
import type { TFunction } from "i18next";
import { z } from "zod";

import { createNameSchema } from "../../../common/fields/nameSchema";
import { COLUMNS } from "../../../common/steps/columns";
import { FORCE, type ForceUnit, type Quantity } from "../../../common/units/quantities";
import type { RecordInput } from "../../../services/api/records";
import { createRangeSchema, createRequiredNumberSchema, type FormValues } from "../numberSchema";

export const MACHINE_CHOICES = {
  lengthUnit: ["mm", "inch"],
  angleConvention: ["inside", "bend"],
  forceUnit: ["tonne", "usTon", "kilonewton"],
} as const;

const MAX_TONNAGE = 100_000;
const MAX_TRAVEL_MM = 10_000;

export type MachineFields = Required<
  Omit<RecordInput<"machines">, "id" | "version" | "hasTypicalValues" | "ramReference">
> & { ramReference: RamReference | null };
export type MachineValues = FormValues<MachineFields>;

/** `maxTonnage` is stored in metric tonnes, whereas `FORCE` converts from kN. */
export function getTonnageQuantity(forceUnit: ForceUnit = "tonne"): Quantity {
  return { ...FORCE[forceUnit], scale: FORCE[forceUnit].scale / KN_PER_TONNE, decimals: 0 };
}

export function createMachineSchema(
  t: TFunction,
  length: Quantity,
): z.ZodType<MachineFields, MachineValues> {
  const travel = createRangeSchema(t, length, -MAX_TRAVEL_MM, MAX_TRAVEL_MM);
  return z
    .object({
      name: createNameSchema(t),
      maxTonnage: createRequiredNumberSchema(t)
        .refine((value) => value > 0, t("setup.machines.forceNotPositive"))
        .refine((value) => value <= MAX_TONNAGE, t("setup.machines.forceTooLarge")),
      gaugeFingerOffsetMm: createRangeSchema(t, length, -1000, 1000),
      ramThicknessMm: createRangeSchema(t, length, 1, 2000),
      tableWidthMm: createRangeSchema(t, length, 1, 2000),
      fingerHeightMm: createRangeSchema(t, length, 1, 200),
      backgaugeMinMm: travel,
      backgaugeMaxMm: travel,
      gaugeHeightMinMm: travel,
      gaugeHeightMaxMm: travel,
      hasGaugeHeightAxis: z.boolean(),
      lengthUnit: z.enum(MACHINE_CHOICES.lengthUnit),
      angleConvention: z.enum(MACHINE_CHOICES.angleConvention),
      forceUnit: z.enum(MACHINE_CHOICES.forceUnit),
      columnLabels: z.record(
        z.enum(COLUMNS),
        createNameSchema(t, t("setup.machines.labelRequired")),
      ),
      ramReference: z.custom<RamReference>().nullable(),
    })
    .refine((machine) => machine.backgaugeMinMm < machine.backgaugeMaxMm, {
      path: ["backgaugeMaxMm"],
      error: t("setup.machines.backgaugeOrder"),
    })
    .refine((machine) => machine.gaugeHeightMinMm <= machine.gaugeHeightMaxMm, {
      path: ["gaugeHeightMaxMm"],
      error: t("setup.machines.gaugeHeightOrder"),
    });
}
