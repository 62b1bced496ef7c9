import { createShiftContext } from './createShiftContext';
import type { TestBusinessOptions } from './createTestContext';

/** The day of TEST_START_TIME. */
export const TEST_DAY = { startDate: '2027-01-15', endDate: '2027-01-15' };

/** Returns a Pro business whose shift is open with a float of 100.00. */
export function createReportContext(options: TestBusinessOptions = {}) {
  return createShiftContext({ isPro: true, openingFloat: 10_000, ...options });
}
