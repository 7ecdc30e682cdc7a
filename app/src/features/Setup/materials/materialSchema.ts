import { MAX_K_FACTOR, MIN_K_FACTOR, type GaugeTable } from "@bendline/bending";
import type { TFunction } from "i18next";
import { z } from "zod";

import { createNameSchema } from "../../../common/fields/nameSchema";
import { formatExactNumber } from "../../../common/units/formatQuantity";
import { ANGLE, RATIO, type LengthUnit, type Quantity } from "../../../common/units/quantities";
import type { Material } from "../../../services/api/records";
import {
  createRangeSchema,
  createRequiredNumberSchema,
  formatRangeError,
  type FormValues,
} from "../numberSchema";

const MPA_PER_KSI = 6.894757;
const STRESS_SUFFIX_SCALES = { mpa: 1, ksi: MPA_PER_KSI, psi: MPA_PER_KSI / 1000 };

/** Stored in MPa. Shops that work in inches read ksi on their material certificates. */
export const STRESS: Record<LengthUnit, Quantity> = {
  mm: { symbol: "MPa", scale: 1, decimals: 0, maxDecimals: 1, suffixScales: STRESS_SUFFIX_SCALES },
  inch: {
    symbol: "ksi",
    scale: MPA_PER_KSI,
    decimals: 0,
    maxDecimals: 1,
    suffixScales: STRESS_SUFFIX_SCALES,
  },
};

type MaterialFields = Pick<
  Material,
  "name" | "tensileMPa" | "kFactor" | "radiusFactor" | "springbackDeg"
> & {
  gaugeTable: GaugeTable | null;
};

export const GAUGE_TABLES = ["steel", "galvanized", "stainless", "aluminum"] as const;

function formatKFactorError(t: TFunction, kFactor: number): string {
  const rangeError = formatRangeError(t, RATIO, MIN_K_FACTOR, MAX_K_FACTOR);
  if (kFactor <= MAX_K_FACTOR) return rangeError;
  return kFactor <= 2 * MAX_K_FACTOR
    ? t("setup.materials.dinValue", { half: formatExactNumber(kFactor / 2, RATIO) })
    : t("setup.materials.dinHint", { rangeError });
}

export function createMaterialSchema(
  t: TFunction,
  stress: Quantity,
): z.ZodType<MaterialFields, FormValues<MaterialFields>> {
  return z.object({
    name: createNameSchema(t),
    tensileMPa: createRangeSchema(t, stress, 10, 5000),
    kFactor: createRequiredNumberSchema(t).refine(
      (value) => value >= MIN_K_FACTOR && value <= MAX_K_FACTOR,
      {
        error: ({ input }) => formatKFactorError(t, Number(input)),
      },
    ),
    radiusFactor: createRangeSchema(t, RATIO, 0.01, 1),
    springbackDeg: createRangeSchema(t, ANGLE, 0, 45),
    gaugeTable: z.enum(GAUGE_TABLES).nullable(),
  });
}
