import { createReportContext } from '@test/support/createReportContext';
import { createTestLocalization } from '@test/support/createTestLocalization';
import { sellAmount } from '@test/support/sellProduct';

import { buildShiftSummaryReport } from './buildShiftSummaryReport';
import { writeLocalValue } from '../../localValues';
import { IS_STAFF_MODE_ACTIVE } from '../../session/role';
import { closeShift } from '../../shifts/closeShift';

test('gives the staff role the reconciliation of its own shift, without Pro', async () => {
  const context = await createReportContext({ isPro: false });
  await writeLocalValue(context, IS_STAFF_MODE_ACTIVE, true);
  await sellAmount(context, 2000);
  const { shiftId } = await closeShift(context, { countedCash: 11_500 });

  const report = await buildShiftSummaryReport(context, shiftId, createTestLocalization());

  expect(report.tables[0].rows.map((row) => [row.description, row.amount])).toEqual([
    ['Opening float', 10_000],
    ['Cash sales', 2000],
    ['Expected cash', 12_000],
    ['Counted cash', 11_500],
    ['Difference', -500],
  ]);
});
