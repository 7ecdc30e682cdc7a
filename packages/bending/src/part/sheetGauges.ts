import type { GaugeTable } from "../records";
import { MM_PER_INCH } from "../units";
import { MIN_THICKNESS_MM } from "./limits";

export type SheetGauge = { gauge: number; thicknessMm: number };

const THICKNESS_TOLERANCE_MM = 0.001;

/** US sheet gauges: thickness in inches of consecutive gauge numbers from `firstGauge`. */
const GAUGE_TABLES: Record<GaugeTable, { firstGauge: number; thicknessesIn: number[] }> = {
  steel: {
    firstGauge: 3,
    thicknessesIn: [
      0.2391, 0.2242, 0.2092, 0.1943, 0.1793, 0.1644, 0.1495, 0.1345, 0.1196, 0.1046, 0.0897,
      0.0747, 0.0673, 0.0598, 0.0538, 0.0478, 0.0418, 0.0359, 0.0329, 0.0299, 0.0269, 0.0239,
      0.0209, 0.0179, 0.0164, 0.0149, 0.0135, 0.012,
    ],
  },
  galvanized: {
    firstGauge: 8,
    thicknessesIn: [
      0.1681, 0.1532, 0.1382, 0.1233, 0.1084, 0.0934, 0.0785, 0.071, 0.0635, 0.0575, 0.0516, 0.0456,
      0.0396, 0.0366, 0.0336, 0.0306, 0.0276, 0.0247, 0.0217, 0.0202, 0.0187, 0.0172, 0.0157,
    ],
  },
  stainless: {
    firstGauge: 3,
    thicknessesIn: [
      0.25, 0.2344, 0.2188, 0.2031, 0.1875, 0.1719, 0.1563, 0.1406, 0.125, 0.1094, 0.0938, 0.0781,
      0.0703, 0.0625, 0.0563, 0.05, 0.0438, 0.0375, 0.0344, 0.0313, 0.0281, 0.025, 0.0219, 0.0188,
    ],
  },
  aluminum: {
    firstGauge: 3,
    thicknessesIn: [
      0.2294, 0.2043, 0.1819, 0.162, 0.1443, 0.1285, 0.1144, 0.1019, 0.0907, 0.0808, 0.072, 0.0641,
      0.0571, 0.0508, 0.0453, 0.0403, 0.0359, 0.032, 0.0285, 0.0253, 0.0226, 0.0201, 0.0179, 0.0159,
    ],
  },
};

/** The gauges within the supported thickness range, thickest first. */
export function listSheetGauges(table: GaugeTable): SheetGauge[] {
  const { firstGauge, thicknessesIn } = GAUGE_TABLES[table];
  return thicknessesIn
    .map((thicknessIn, index) => ({
      gauge: firstGauge + index,
      // Five decimals hold the product exactly, without its floating-point error.
      thicknessMm: Number((thicknessIn * MM_PER_INCH).toFixed(5)),
    }))
    .filter(({ thicknessMm }) => thicknessMm >= MIN_THICKNESS_MM);
}

export function findSheetGauge(table: GaugeTable, thicknessMm: number): SheetGauge | undefined {
  return listSheetGauges(table).find(
    (entry) => Math.abs(entry.thicknessMm - thicknessMm) < THICKNESS_TOLERANCE_MM,
  );
}
