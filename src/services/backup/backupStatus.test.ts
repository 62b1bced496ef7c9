import { MILLISECONDS_PER_DAY } from '@/domain/calendarDate';
import { createTestContext } from '@test/support/createTestContext';

import { getBackupStatus, recordBackupExport } from './backupStatus';

test.each([
  [6, false],
  [7, true],
])('%i days after an export, isOverdue is %p', async (elapsedDayCount, isOverdue) => {
  const context = await createTestContext();
  context.clock.advanceTime(30 * MILLISECONDS_PER_DAY);
  await recordBackupExport(context, { createdAt: context.clock.getTime() });

  context.clock.advanceTime(elapsedDayCount * MILLISECONDS_PER_DAY);

  expect(await getBackupStatus(context)).toMatchObject({ elapsedDayCount, isOverdue });
});

test('counts from the creation of the business until the first export', async () => {
  const context = await createTestContext();

  context.clock.advanceTime(7 * MILLISECONDS_PER_DAY);

  expect(await getBackupStatus(context)).toMatchObject({ exportedAt: null, isOverdue: true });
});
