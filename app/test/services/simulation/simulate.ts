// Usage: npm run simulate -- [SCHEDULE_COUNT] [FIRST_SEED]
import { createCounts, runSchedule } from "./runSchedule";

async function runSchedules(scheduleCount = 1000, firstSeed = 1) {
  if (![scheduleCount, firstSeed].every(Number.isInteger)) {
    throw new Error(`SCHEDULE_COUNT and FIRST_SEED must be integers, got ${process.argv.slice(2)}`);
  }
  const counts = createCounts();
  let failureCount = 0;
  for (let seed = firstSeed; seed < firstSeed + scheduleCount; seed += 1) {
    await runSchedule(seed, counts).catch((error) => {
      failureCount += 1;
      console.error(`Seed ${seed} failed:`, error);
    });
  }
  console.table({ schedules: scheduleCount, failures: failureCount, ...counts });
  process.exitCode = failureCount > 0 ? 1 : 0;
}

// Stays 1 if the event loop empties while a schedule is deadlocked.
process.exitCode = 1;
void runSchedules(...process.argv.slice(2).map(Number));
