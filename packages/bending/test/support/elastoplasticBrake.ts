import { calculateShoulderX, solveIncreasing } from "./modelBrake";

/**
 * Air bending as a frictionless plane-strain beam with large rotations and power-law hardening.
 * The sheet's shape follows from the bending moment: no radius or springback is assumed.
 */

const POISSON_RATIO = 0.3;
const FIBER_COUNT = 100;
const CURVATURE_COUNT = 600;
const CURVATURE_DECADES = 5;
const HALF_ANGLE_STEP_RAD = 0.005;

function getPlaneStrainModulus({ youngsModulusMPa }) {
  return youngsModulusMPa / (1 - POISSON_RATIO ** 2);
}

function calculateMoment(metal, thicknessMm, curvature) {
  const misesFactor = 2 / Math.sqrt(3);
  const fiberHeightMm = thicknessMm / 2 / FIBER_COUNT;
  let moment = 0;
  for (let index = 0; index < FIBER_COUNT; index++) {
    const offsetMm = (index + 0.5) * fiberHeightMm;
    const strain = curvature * offsetMm;
    const flowStress =
      misesFactor * metal.strengthMPa * (misesFactor * strain) ** metal.hardeningExponent;
    moment +=
      2 * Math.min(getPlaneStrainModulus(metal) * strain, flowStress) * offsetMm * fiberHeightMm;
  }
  return moment;
}

/** Moment against curvature, up to the curvature at which the sheet wraps the punch tip. */
function tabulateMoments(metal, thicknessMm, maxCurvature) {
  return Array.from({ length: CURVATURE_COUNT + 1 }, (_, index) => {
    const curvature = maxCurvature * 10 ** (CURVATURE_DECADES * (index / CURVATURE_COUNT - 1));
    return { curvature, moment: calculateMoment(metal, thicknessMm, curvature) };
  });
}

/**
 * Integrates the mid-surface from the shoulder contact inward until it has turned by `halfAngleRad`.
 * The moment is `reaction` times the distance along the contact's tangent.
 */
function integrateBeam(table, reaction, halfAngleRad) {
  const beam = { alongMm: 0, acrossMm: 0, momentIntegral: 0 };
  const endSine = Math.sin(halfAngleRad);
  for (let index = 0, sine = 0; sine < endSine; index++) {
    const isWrapped = index === CURVATURE_COUNT;
    const [near, far] = [table[index], table[isWrapped ? index : index + 1]];
    const curvature = (near.curvature + far.curvature) / 2;
    const nextSine = isWrapped
      ? endSine
      : Math.min(endSine, sine + (curvature * (far.moment - near.moment)) / reaction);
    const lengthMm = (Math.asin(nextSine) - Math.asin(sine)) / curvature;
    beam.alongMm += (nextSine - sine) / curvature;
    beam.acrossMm += (Math.sqrt(1 - sine ** 2) - Math.sqrt(1 - nextSine ** 2)) / curvature;
    beam.momentIntegral += (lengthMm * (near.moment + far.moment)) / 2;
    sine = nextSine;
  }
  return beam;
}

function solveEquilibrium({ die, thicknessMm }, metal, table, halfAngleRad) {
  const [sine, cosine] = [Math.sin(halfAngleRad), Math.cos(halfAngleRad)];
  const contactRadiusMm = die.dieShoulderRadiusMm + thicknessMm / 2;
  const contactX = calculateShoulderX(die) - contactRadiusMm * sine;
  const contactY = contactRadiusMm * cosine - die.dieShoulderRadiusMm;
  const getBeam = (logCompliance) => integrateBeam(table, Math.exp(-logCompliance), halfAngleRad);
  const getSpan = ({ alongMm, acrossMm }) => alongMm * cosine + acrossMm * sine;

  // The reaction is the one for which the beam becomes level at x = 0.
  const beam = getBeam(solveIncreasing((value) => getSpan(getBeam(value)), contactX, -15, 5));
  const stiffness = (getPlaneStrainModulus(metal) * thicknessMm ** 3) / 12;
  return {
    depthMm: thicknessMm / 2 - (contactY - beam.alongMm * sine + beam.acrossMm * cosine),
    angleDeg: ((halfAngleRad - beam.momentIntegral / stiffness) * 360) / Math.PI,
  };
}

/** Returns a function from the depth that is run to the bend angle after elastic unloading. */
export function createElastoplasticBrake(setup, metal) {
  const { punch, die, thicknessMm } = setup;
  const bottomingHalfAngleRad = ((180 - die.angleDeg) * Math.PI) / 360;
  const table = tabulateMoments(metal, thicknessMm, 1 / (punch.tipRadiusMm + thicknessMm / 2));
  const states = [{ depthMm: 0, angleDeg: 0 }];
  return (depthMm) => {
    while (states.at(-1).depthMm < depthMm) {
      const halfAngleRad = states.length * HALF_ANGLE_STEP_RAD;
      if (halfAngleRad > bottomingHalfAngleRad) return states.at(-1).angleDeg;
      states.push(solveEquilibrium(setup, metal, table, halfAngleRad));
    }
    const index = states.findIndex((state) => state.depthMm >= depthMm);
    const [before, after] = [states[index - 1], states[index]];
    const fraction = (depthMm - before.depthMm) / (after.depthMm - before.depthMm);
    return before.angleDeg + fraction * (after.angleDeg - before.angleDeg);
  };
}
