import { mirrorPoint } from "../geometry/points";
import { toRadians } from "../units";
import { countArcChords, sampleArc } from "./arcSampling";
import {
  MIN_FACE_LENGTH_MM,
  TEMPLATE_CHORD_TOLERANCE_MM,
  TOOL_HEIGHT_RANGE_MM,
  type TemplateDefinition,
} from "./templateDefinition";

export type DieParameter =
  | "dieOpeningMm"
  | "angleDeg"
  | "dieShoulderRadiusMm"
  | "heightMm"
  | "bodyWidthMm"
  | "baseWidthMm"
  | "baseHeightMm";
type DieParameters = Record<DieParameter, number>;

const MIN_SHOULDER_CHORD_COUNT = 4;

function calculateGrooveDepth({ dieOpeningMm, angleDeg }: DieParameters): number {
  return dieOpeningMm / 2 / Math.tan(toRadians(angleDeg / 2));
}

/** The distance from the V's sharp corner to either end of the shoulder radius. */
function calculateShoulderSetback({ dieShoulderRadiusMm, angleDeg }: DieParameters): number {
  return dieShoulderRadiusMm * Math.tan(toRadians(45 - angleDeg / 4));
}

export const V_DIE: TemplateDefinition<DieParameter> = {
  ranges: {
    dieOpeningMm: { min: 2, max: 400 },
    angleDeg: { min: 20, max: 120 },
    dieShoulderRadiusMm: { min: 0.1, max: 50 },
    heightMm: TOOL_HEIGHT_RANGE_MM,
    bodyWidthMm: { min: 4, max: 600 },
    baseWidthMm: { min: 4, max: 600 },
    baseHeightMm: { min: 1, max: 200 },
  },
  defaults: {
    dieOpeningMm: 16,
    angleDeg: 85,
    dieShoulderRadiusMm: 1.5,
    heightMm: 80,
    bodyWidthMm: 26,
    baseWidthMm: 60,
    baseHeightMm: 20,
  },
  calculateMinimums: (parameters) => {
    const faceLengthMm = calculateShoulderSetback(parameters) + MIN_FACE_LENGTH_MM;
    return {
      dieOpeningMm: 2 * faceLengthMm * Math.sin(toRadians(parameters.angleDeg / 2)),
      bodyWidthMm: parameters.dieOpeningMm + 2 * faceLengthMm,
      heightMm: calculateGrooveDepth(parameters) + parameters.baseHeightMm + MIN_FACE_LENGTH_MM,
    };
  },
  buildGeometry: (parameters) => {
    const { bodyWidthMm, baseWidthMm, baseHeightMm, ...dimensions } = parameters;
    const { dieOpeningMm, angleDeg, dieShoulderRadiusMm, heightMm } = dimensions;
    const shoulder = {
      center: {
        x: dieOpeningMm / 2 + calculateShoulderSetback(parameters),
        y: -dieShoulderRadiusMm,
      },
      radius: dieShoulderRadiusMm,
      startRad: toRadians(180 - angleDeg / 2),
      sweepRad: -toRadians(90 - angleDeg / 2),
    };
    const chordCount = countArcChords(
      shoulder,
      TEMPLATE_CHORD_TOLERANCE_MM,
      MIN_SHOULDER_CHORD_COUNT,
    );
    const baseStep = [
      { x: bodyWidthMm / 2, y: baseHeightMm - heightMm },
      { x: baseWidthMm / 2, y: baseHeightMm - heightMm },
    ];
    const rearSide = [
      ...sampleArc(shoulder, chordCount),
      { x: bodyWidthMm / 2, y: 0 },
      ...(baseWidthMm === bodyWidthMm ? [] : baseStep),
      { x: baseWidthMm / 2, y: -heightMm },
    ];
    const frontSide = rearSide.map(mirrorPoint);
    const grooveBottom = { x: 0, y: -calculateGrooveDepth(parameters) };
    return {
      kind: "die",
      tipRadiusMm: 0,
      ...dimensions,
      profilePolygon: [grooveBottom, ...frontSide, ...rearSide.reverse()],
    };
  },
};
