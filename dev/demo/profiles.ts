export type Profile = {
  name: string;
  /** The name of a material of the starter set, or part of it. Default: mild steel. */
  materialName?: string;
  thicknessMm: number;
  lengthsMm: number[];
  /** Positive bends up, negative down. */
  bendAnglesDeg: number[];
  /** Direction of the first flange, counter-clockwise from the right. Default: 0. */
  headingDeg?: number;
  criticalIndices?: number[];
  insideRadiusOverrideMm?: number;
  blankLengthMm?: number;
  bendLengthMm?: number;
};

export const DEMO_PROFILES = {
  zOffset: {
    name: "Z offset",
    thicknessMm: 1.5,
    lengthsMm: [40, 35, 40],
    bendAnglesDeg: [90, -90],
    criticalIndices: [1],
    bendLengthMm: 600,
  },
  acuteBracket: {
    name: "Acute bracket",
    materialName: "304",
    thicknessMm: 2,
    lengthsMm: [80, 60],
    bendAnglesDeg: [120],
    bendLengthMm: 150,
  },
  deepChannel: {
    name: "Deep channel",
    thicknessMm: 2,
    lengthsMm: [60, 50, 60],
    bendAnglesDeg: [90, 90],
    headingDeg: -90,
    criticalIndices: [1],
    bendLengthMm: 800,
  },
  boxGutter: {
    name: "Box gutter",
    materialName: "Galvanized",
    thicknessMm: 1,
    lengthsMm: [15, 90, 125, 130, 40],
    bendAnglesDeg: [90, 90, 90, -60],
    headingDeg: 180,
    criticalIndices: [2],
    bendLengthMm: 2500,
  },
  trapezoidDeck: {
    name: "Trapezoid deck",
    materialName: "5052",
    thicknessMm: 1,
    lengthsMm: [30, 30, 35, 30, 35, 30, 35, 30, 35, 30, 35, 30],
    bendAnglesDeg: [60, -60, -60, 60, 60, -60, -60, 60, 60, -60, -60],
    bendLengthMm: 2000,
  },
  lippedChannel: {
    name: "Lipped channel",
    materialName: "304",
    thicknessMm: 2,
    lengthsMm: [20, 60, 120, 60, 20],
    bendAnglesDeg: [90, 90, 90, 90],
    headingDeg: 180,
    criticalIndices: [2],
    bendLengthMm: 1500,
  },
  doorFrame: {
    name: "Door frame",
    materialName: "Galvanized",
    thicknessMm: 1.5,
    lengthsMm: [13, 51, 49, 17.5, 51, 17.5, 49, 51, 13],
    bendAnglesDeg: [90, 90, -90, 90, 90, -90, 90, 90],
    headingDeg: 180,
    criticalIndices: [2, 4],
    bendLengthMm: 2100,
  },
  hatSection: {
    name: "Hat section",
    thicknessMm: 2,
    lengthsMm: [25, 40, 70, 40, 25],
    bendAnglesDeg: [90, -90, -90, 90],
    criticalIndices: [1, 2],
    blankLengthMm: 186.1,
    bendLengthMm: 1200,
  },
} satisfies Record<string, Profile>;
