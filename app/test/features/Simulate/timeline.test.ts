import { interpolateFrame } from "../../../src/features/Simulate/frameWorklets";
import { createTimeline } from "../../../src/features/Simulate/timeline";
import { createTestPlan } from "../../support/createTestPlan";
import { createCollidingRecords } from "../../support/partRecords";

function flattenPose({ centerLine }) {
  return centerLine.flatMap(({ x, y }) => [expect.closeTo(x, 6), expect.closeTo(y, 6)]);
}

test("shows the collision check's own pose at first contact", () => {
  const [first, second] = createTestPlan(createCollidingRecords()).steps;
  const { keyframes, contactProgress } = createTimeline(second, first);

  const { coordinates } = interpolateFrame(keyframes, contactProgress);

  expect(coordinates).toEqual(
    flattenPose(second.scene.getPose(second.scene.collision.strokeAngleDeg)),
  );
});

test("starts a step where the previous one ended", () => {
  const [first, second] = createTestPlan().steps;

  const start = interpolateFrame(createTimeline(second, first).keyframes, 0);

  expect(start.coordinates).toEqual(flattenPose(first.scene.getReleasedPose()));
});

test.each([
  [false, false],
  [true, false],
  [false, true],
  [true, true],
])("has strictly increasing keyframes with flip %s and rotate %s", (flip, rotate) => {
  const [first, second] = createTestPlan().steps;

  const progresses = createTimeline({ ...second, flip, rotate }, first).keyframes.map(
    ({ progress }) => progress,
  );

  expect(progresses).toEqual([...new Set(progresses)].sort((a, b) => a - b));
});
