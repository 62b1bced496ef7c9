import { CRASH_OPERATIONS, runCrashTrials } from './runCrashTrials';

const TRIALS_PER_OPERATION = 200;

async function runAllCrashTrials() {
  for (const operationName of CRASH_OPERATIONS) {
    const interruptedCount = await runCrashTrials(
      operationName,
      TRIALS_PER_OPERATION,
      Number(process.env.TEST_SEED ?? 1),
    );
    console.log(
      `Passed: operationName=${operationName}, trialCount=${TRIALS_PER_OPERATION}, interruptedCount=${interruptedCount}`,
    );
  }
}

void runAllCrashTrials();
