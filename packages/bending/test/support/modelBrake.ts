/** Finds the argument in [low, high] at which an increasing function equals `target`. */
export function solveIncreasing(evaluate, target, low, high) {
  for (let iteration = 0; iteration < 40; iteration++) {
    const middle = (low + high) / 2;
    if (evaluate(middle) < target) low = middle;
    else high = middle;
  }
  return (low + high) / 2;
}

export function calculateShoulderX({ dieOpeningMm, dieShoulderRadiusMm, angleDeg }) {
  return dieOpeningMm / 2 + dieShoulderRadiusMm * Math.tan(((180 - angleDeg) * Math.PI) / 720);
}

/**
 * A geometric brake whose datum, formed radius and springback are unknown to the engine. Returns a
 * function from the depth that is run to the bend angle after springback.
 */
export function createModelBrake({ die, thicknessMm }, { datumMm, radiusFactor, springbackDeg }) {
  const centerDistanceMm = radiusFactor * die.dieOpeningMm + thicknessMm + die.dieShoulderRadiusMm;
  const calculateDepth = (halfAngleRad) =>
    datumMm +
    centerDistanceMm -
    (centerDistanceMm - calculateShoulderX(die) * Math.sin(halfAngleRad)) / Math.cos(halfAngleRad);
  return (depthMm) => {
    const loadedAngleDeg = (solveIncreasing(calculateDepth, depthMm, 0, 1.4) * 360) / Math.PI;
    return loadedAngleDeg / (1 + springbackDeg / 90);
  };
}
