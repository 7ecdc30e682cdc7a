import { KN_PER_TONNE, MM_PER_INCH } from "@bendline/bending";

import type { Machine } from "../../services/api/records";

export type LengthUnit = Machine["lengthUnit"];

export type ForceUnit = NonNullable<Machine["forceUnit"]>;

/** How a stored value (mm, degrees, kN…) is displayed and typed. */
export type Quantity = {
  symbol: string;
  /** Stored units per displayed unit. */
  scale: number;
  /** Decimals of a displayed result. */
  decimals: number;
  /** A field adds decimals up to this count, so that it shows what was typed. */
  maxDecimals: number;
  /** Scales of the other units that may follow a typed number, by lower-case suffix. */
  suffixScales?: Readonly<Record<string, number>>;
};

export const MM_PER_FOOT = 304.8;
const KN_PER_US_TON = 8.896443;

const LENGTH_SUFFIX_SCALES = {
  mm: 1,
  cm: 10,
  m: 1000,
  '"': MM_PER_INCH,
  in: MM_PER_INCH,
  inch: MM_PER_INCH,
  inches: MM_PER_INCH,
  "'": MM_PER_FOOT,
  ft: MM_PER_FOOT,
};

export const LENGTH: Record<LengthUnit, Quantity> = {
  mm: { symbol: "mm", scale: 1, decimals: 2, maxDecimals: 3, suffixScales: LENGTH_SUFFIX_SCALES },
  inch: {
    symbol: "in",
    scale: MM_PER_INCH,
    decimals: 3,
    maxDecimals: 4,
    suffixScales: LENGTH_SUFFIX_SCALES,
  },
};

/** For thickness and ram depth, where 0.001 in is too coarse. */
export const FINE_LENGTH: Record<LengthUnit, Quantity> = {
  mm: LENGTH.mm,
  inch: { ...LENGTH.inch, decimals: 4 },
};

export const ANGLE: Quantity = {
  symbol: "°",
  scale: 1,
  decimals: 0,
  maxDecimals: 2,
  suffixScales: { deg: 1, degrees: 1 },
};

export const PROGRAM_ANGLE: Quantity = { ...ANGLE, decimals: 1 };

export const RATIO: Quantity = { symbol: "", scale: 1, decimals: 2, maxDecimals: 4 };

export const COUNT: Quantity = { symbol: "", scale: 1, decimals: 0, maxDecimals: 2 };

/** Stored in kN. */
export const FORCE: Record<ForceUnit, Quantity> = {
  tonne: { symbol: "t", scale: KN_PER_TONNE, decimals: 1, maxDecimals: 2 },
  usTon: { symbol: "US tons", scale: KN_PER_US_TON, decimals: 1, maxDecimals: 2 },
  kilonewton: { symbol: "kN", scale: 1, decimals: 0, maxDecimals: 1 },
};

/** Force per length of bend, stored in kN/m. */
export const LINEAR_LOAD: Record<ForceUnit, Quantity> = {
  tonne: { ...FORCE.tonne, symbol: "t/m" },
  usTon: { ...FORCE.usTon, symbol: "US tons/ft", scale: (KN_PER_US_TON * 1000) / MM_PER_FOOT },
  kilonewton: { ...FORCE.kilonewton, symbol: "kN/m" },
};
