import { CRASH_OPERATIONS, runCrashTrials } from './runCrashTrials';

test.each(CRASH_OPERATIONS)(
  'a process killed during %s leaves exactly the committed data',
  async (operationName) => {
    await expect(runCrashTrials(operationName, 4, 1)).resolves.toBeGreaterThan(0);
  },
);
