import { runSchedule } from "./runSchedule";

const SEEDS = Array.from({ length: 25 }, (_, index) => index + 1);

test.each(SEEDS)("three clients converge with no edit lost or repeated (seed %i)", async (seed) => {
  await expect(runSchedule(seed)).resolves.toBeUndefined();
});
