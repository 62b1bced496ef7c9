import { CRASH_OPERATIONS, runCrashTrials } from './runCrashTrials';

test.each(CRASH_OPERATIONS)(
  'a process killed during %s loses nothing and leaves no partial write',
  async (operationName) => {
    await expect(runCrashTrials(operationName, 4, 1)).resolves.toBeGreaterThan(0);
  },
);
