import { creditAccount, debitAccount } from '@/domain/ledger';
import { createTestContext } from '@test/support/createTestContext';

import { appendDocument } from './appendDocument';
import { runInTransaction } from './runInTransaction';
import { updateBusiness } from '../business/updateBusiness';

function getLastChange(context) {
  return context.database
    .selectFrom('changeLog')
    .selectAll()
    .orderBy('sequenceNumber', 'desc')
    .executeTakeFirst();
}

test('rejects an unbalanced posting', async () => {
  const context = await createTestContext();
  const draft = {
    type: 'openingStock',
    rows: {},
    posting: [debitAccount('inventory', 1200), creditAccount('openingEquity', 1199)],
  };

  await expect(
    runInTransaction(context, (transaction) => appendDocument(transaction, draft)),
  ).rejects.toThrow('debitTotal=1200, creditTotal=1199');
});

test('logs only the changed fields of a patch', async () => {
  const context = await createTestContext();

  await updateBusiness(context, { name: 'Renamed', currencyCode: 'EUR' });

  expect(await getLastChange(context)).toMatchObject({ patch: '{"name":"Renamed"}' });
});

test('logicalTime increases when the clock is set back', async () => {
  const context = await createTestContext();
  const previousChange = await getLastChange(context);
  context.clock.advanceTime(-3_600_000);

  await updateBusiness(context, { name: 'Renamed' });

  expect(await getLastChange(context)).toMatchObject({ logicalTime: previousChange.logicalTime + 1 });
});
