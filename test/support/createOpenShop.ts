import { openShift } from '@/services/shifts/openShift';

import { createTestContext, type TestBusinessOptions } from './createTestContext';

/** The day of TEST_START_TIME. */
export const TEST_DAY = { startDate: '2027-01-15', endDate: '2027-01-15' };

/** Returns a Pro business whose shift is open with a float of 100.00. */
export async function createOpenShop(options: TestBusinessOptions = {}) {
  const context = await createTestContext({ isPro: true, ...options });
  await openShift(context, { openingFloat: 10_000 });
  return context;
}
