import fc from "fast-check";

import { createStepScene, evaluateSequence } from "../../src";
import { assertProperty, generateSequenceSteps } from "../support/arbitraries";
import { createInput } from "../support/builders";
import { doPolygonsCross, insetSheetOutline, measureDistanceToOutline } from "../support/polygons";

/** The engine's tolerance of 0.15 mm lies between these, with room for the chords of the outline. */
const SHALLOW_OVERLAP_MM = 0.1;
const DEEP_OVERLAP_MM = 0.2;
const SAMPLE_STEP_DEG = 0.25;

function listSampleAngles(endAngleDeg) {
  const sampleCount = Math.ceil(endAngleDeg / SAMPLE_STEP_DEG);
  return Array.from({ length: sampleCount + 1 }, (_, index) => (endAngleDeg * index) / sampleCount);
}

function getObstacles(scene, angleDeg) {
  const { punch, ram } = scene.getPose(angleDeg);
  return { punch, ram, die: scene.die, table: scene.table };
}

function listOverlappedObstacles(scene, angleDeg, overlapMm) {
  const sheet = insetSheetOutline(scene.getPose(angleDeg).outline, overlapMm);
  return Object.entries(getObstacles(scene, angleDeg))
    .filter(([, polygon]) => doPolygonsCross(sheet, polygon))
    .map(([obstacle]) => obstacle);
}

function isFingerHit(scene, angleDeg, shiftMm, overlapMm) {
  const { minX, minY, maxY } = scene.finger;
  const finger = [
    { x: minX + shiftMm, y: minY },
    { x: 5000, y: minY },
    { x: 5000, y: maxY },
    { x: minX + shiftMm, y: maxY },
  ];
  const { outline, punch } = scene.getPose(angleDeg);
  const insetPunch = punch.map(({ x, y }) => ({ x: x - overlapMm, y }));
  return [insetSheetOutline(outline, overlapMm), insetPunch].some((polygon) =>
    doPolygonsCross(polygon, finger),
  );
}

function assertForScenes(runCount, check) {
  assertProperty(generateSequenceSteps(7), runCount, ({ part, steps, stepIndex }) => {
    const input = createInput(part);
    check(
      createStepScene(input, steps, stepIndex),
      evaluateSequence(input, steps).steps[stepIndex],
    );
  });
}

describe("the collision check, against dense sampling of the drawn polygons", () => {
  it("misses no overlap before the reported first contact", () => {
    assertForScenes(80, (scene) => {
      const clearAngleDeg = scene.collision
        ? scene.collision.strokeAngleDeg - 0.03
        : scene.endAngleDeg;
      fc.pre(clearAngleDeg > 0);

      const overlaps = listSampleAngles(clearAngleDeg).flatMap((angleDeg) =>
        listOverlappedObstacles(scene, angleDeg, DEEP_OVERLAP_MM),
      );

      expect(overlaps).toEqual([]);
    });
  });

  it("reports only obstacles that the drawn part overlaps", () => {
    assertForScenes(80, (scene) => {
      fc.pre(scene.collision !== null);
      const { strokeAngleDeg, obstacle } = scene.collision;

      expect(listOverlappedObstacles(scene, strokeAngleDeg, SHALLOW_OVERLAP_MM)).toContain(
        obstacle,
      );
    });
  });

  it("puts the contact point on the outlines of both the part and the obstacle", () => {
    assertForScenes(50, (scene) => {
      fc.pre(scene.collision?.strokeAngleDeg > 0);
      const { strokeAngleDeg, obstacle, contactPoint } = scene.collision;

      const obstacleOutline = getObstacles(scene, strokeAngleDeg)[obstacle];
      expect(measureDistanceToOutline(contactPoint, obstacleOutline)).toBeCloseTo(0, 6);
      expect(
        measureDistanceToOutline(contactPoint, scene.getPose(strokeAngleDeg).outline),
      ).toBeLessThan(0.3);
    });
  });
});

describe("the backgauge, against dense sampling of the drawn polygons", () => {
  it("touches the part without overlapping it at sheet contact", () => {
    assertForScenes(150, (scene, { gaugeContact }) => {
      fc.pre(gaugeContact !== null && scene.collision?.strokeAngleDeg !== 0);

      expect(measureDistanceToOutline(gaugeContact.point, scene.getPose(0).outline)).toBeLessThan(
        0.05,
      );
      expect(isFingerHit(scene, 0, 0, DEEP_OVERLAP_MM)).toBe(false);
    });
  });

  it("stays clear for the whole stroke at 5 mm less than its retract", () => {
    assertForScenes(80, (scene, { retractMm }) => {
      fc.pre(scene.finger !== null && scene.collision === null);
      const shiftMm = Math.max(0, retractMm - 5);

      const hitAnglesDeg = listSampleAngles(scene.endAngleDeg).filter((angleDeg) =>
        isFingerHit(scene, angleDeg, shiftMm, DEEP_OVERLAP_MM),
      );

      expect(hitAnglesDeg).toEqual([]);
    });
  });

  it("is hit at 6 mm less than its retract", () => {
    assertForScenes(40, (scene, { retractMm }) => {
      fc.pre(retractMm > 0);

      const isHit = listSampleAngles(scene.endAngleDeg).some((angleDeg) =>
        isFingerHit(scene, angleDeg, retractMm - 6, SHALLOW_OVERLAP_MM),
      );

      expect(isHit).toBe(true);
    });
  });
});
