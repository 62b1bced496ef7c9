import { openShift } from '@/services/shifts/openShift';

import { createTestContext, type TestBusinessOptions } from './createTestContext';

/** Returns a test context with an open shift. */
export async function createShiftContext(options: TestBusinessOptions & { openingFloat?: number } = {}) {
  const context = await createTestContext(options);
  const shift = await openShift(context, { openingFloat: options.openingFloat ?? 0 });
  return { ...context, shiftId: shift.id };
}
