import { mirrorPoint } from "../geometry/points";
import type { Point } from "../records";
import { toRadians } from "../units";
import { countArcChords, sampleArc } from "./arcSampling";
import {
  MIN_FACE_LENGTH_MM,
  TEMPLATE_CHORD_TOLERANCE_MM,
  TOOL_HEIGHT_RANGE_MM,
  type TemplateDefinition,
} from "./templateDefinition";
import type { ToolGeometry } from "./toolGeometry";

type PunchParameter = "angleDeg" | "tipRadiusMm" | "heightMm";
type PunchParameters = Record<PunchParameter, number>;
export type BladePunchParameter =
  PunchParameter | "bladeWidthMm" | "bladeHeightMm" | "shankWidthMm";
export type GooseneckParameter =
  PunchParameter | "noseWidthMm" | "throatDepthMm" | "neckWidthMm" | "shankWidthMm";

const MIN_TIP_CHORD_COUNT = 6;
const MIN_SHANK_HEIGHT_MM = 5;
const SHANK_WIDTH_RANGE_MM = { min: 5, max: 150 };
const PUNCH_RANGES = {
  angleDeg: { min: 20, max: 120 },
  tipRadiusMm: { min: 0.1, max: 50 },
  heightMm: TOOL_HEIGHT_RANGE_MM,
};

/** The x at which the tip radius meets the flank. */
function calculateTipHalfWidth({ angleDeg, tipRadiusMm }: PunchParameters): number {
  return tipRadiusMm * Math.cos(toRadians(angleDeg / 2));
}

function getFlankPoint({ angleDeg, tipRadiusMm }: PunchParameters, x: number): Point {
  const halfAngleRad = toRadians(angleDeg / 2);
  const apexY = tipRadiusMm * (1 - 1 / Math.sin(halfAngleRad));
  return { x, y: apexY + Math.abs(x) / Math.tan(halfAngleRad) };
}

/** `body` runs counter-clockwise from the end of the rear flank to the end of the front flank. */
function buildPunch(parameters: PunchParameters, body: Point[]): ToolGeometry {
  const { angleDeg, tipRadiusMm, heightMm } = parameters;
  const sweepRad = toRadians(180 - angleDeg);
  const arc = {
    center: { x: 0, y: tipRadiusMm },
    radius: tipRadiusMm,
    startRad: -(Math.PI + sweepRad) / 2,
    sweepRad,
  };
  const tip = sampleArc(arc, countArcChords(arc, TEMPLATE_CHORD_TOLERANCE_MM, MIN_TIP_CHORD_COUNT));
  return { kind: "punch", angleDeg, tipRadiusMm, heightMm, profilePolygon: [...tip, ...body] };
}

/** A symmetric punch. `taperFraction` is the share of the height above the blade that tapers. */
function defineBladePunch(
  defaults: Record<BladePunchParameter, number>,
  taperFraction: number,
): TemplateDefinition<BladePunchParameter> {
  return {
    ranges: {
      ...PUNCH_RANGES,
      bladeWidthMm: { min: 1, max: 120 },
      bladeHeightMm: { min: 1, max: 500 },
      shankWidthMm: SHANK_WIDTH_RANGE_MM,
    },
    defaults,
    calculateMinimums: (parameters) => ({
      bladeWidthMm: 2 * (calculateTipHalfWidth(parameters) + MIN_FACE_LENGTH_MM),
      bladeHeightMm: getFlankPoint(parameters, parameters.bladeWidthMm / 2).y + MIN_FACE_LENGTH_MM,
      heightMm: parameters.bladeHeightMm + MIN_SHANK_HEIGHT_MM,
    }),
    buildGeometry: (parameters) => {
      const { heightMm, bladeWidthMm, bladeHeightMm, shankWidthMm } = parameters;
      const rearSide = [
        getFlankPoint(parameters, bladeWidthMm / 2),
        { x: bladeWidthMm / 2, y: bladeHeightMm },
        { x: shankWidthMm / 2, y: bladeHeightMm + taperFraction * (heightMm - bladeHeightMm) },
        { x: shankWidthMm / 2, y: heightMm },
      ];
      const frontSide = rearSide.map(mirrorPoint).reverse();
      return buildPunch(parameters, [...rearSide, ...frontSide]);
    },
  };
}

export const STRAIGHT_PUNCH = defineBladePunch(
  {
    angleDeg: 85,
    tipRadiusMm: 0.8,
    heightMm: 100,
    bladeWidthMm: 8,
    bladeHeightMm: 50,
    shankWidthMm: 26,
  },
  1 / 2,
);

export const ACUTE_PUNCH = defineBladePunch(
  {
    angleDeg: 28,
    tipRadiusMm: 0.8,
    heightMm: 120,
    bladeWidthMm: 12,
    bladeHeightMm: 85,
    shankWidthMm: 26,
  },
  3 / 7,
);

/** Where a gooseneck's long rear flank ends and its neck begins. */
function getNeckBase(parameters: Record<GooseneckParameter, number>): Point {
  return getFlankPoint(parameters, parameters.throatDepthMm + (5 / 7) * parameters.neckWidthMm);
}

/** The throat opens toward the operator. Nose and throat are measured from the bend line. */
export const GOOSENECK_PUNCH: TemplateDefinition<GooseneckParameter> = {
  ranges: {
    ...PUNCH_RANGES,
    noseWidthMm: { min: 1, max: 60 },
    throatDepthMm: { min: 2, max: 200 },
    neckWidthMm: { min: 5, max: 100 },
    shankWidthMm: SHANK_WIDTH_RANGE_MM,
  },
  defaults: {
    angleDeg: 85,
    tipRadiusMm: 0.8,
    heightMm: 120,
    noseWidthMm: 5.5,
    throatDepthMm: 33,
    neckWidthMm: 21,
    shankWidthMm: 28,
  },
  calculateMinimums: (parameters) => ({
    noseWidthMm: calculateTipHalfWidth(parameters) + MIN_FACE_LENGTH_MM,
    throatDepthMm: parameters.noseWidthMm,
    heightMm: getNeckBase(parameters).y + parameters.neckWidthMm,
  }),
  buildGeometry: (parameters) => {
    const { heightMm, noseWidthMm, throatDepthMm, neckWidthMm, shankWidthMm } = parameters;
    const neckBase = getNeckBase(parameters);
    const backX = throatDepthMm + neckWidthMm;
    const shankRearX = (5 / 7) * shankWidthMm;
    const shankFrontX = shankRearX - shankWidthMm;
    // Each entry is an x and a fraction of the height between the neck's base and the seat.
    const neck = [
      [backX, 12 / 68],
      [backX, 36 / 68],
      [shankRearX, 62 / 68],
      [shankRearX, 1],
      [shankFrontX, 1],
      [shankFrontX, 52 / 68],
      [(26 / 33) * throatDepthMm, 30 / 68],
      [(32 / 33) * throatDepthMm, 21 / 68],
      [throatDepthMm, 10 / 68],
      [(29 / 33) * throatDepthMm, 0],
    ].map(([x, fraction]) => ({ x, y: neckBase.y + fraction * (heightMm - neckBase.y) }));
    return buildPunch(parameters, [neckBase, ...neck, getFlankPoint(parameters, -noseWidthMm)]);
  },
};
