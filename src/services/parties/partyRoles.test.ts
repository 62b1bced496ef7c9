import { createTestParty } from '@test/support/createTestParty';

import { archiveParty } from './archiveParty';
import { correctPartyBalance } from './correctPartyBalance';
import { getParty } from './getParty';
import { getPartyDetail } from './getPartyDetail';
import { getPartyTotals } from './getPartyTotals';
import { listPartyHistory } from './listPartyHistory';
import { recordPartyPayment } from './recordPartyPayment';
import { reversePartyPayment } from './reversePartyPayment';
import { createCustomer } from '../customers/createCustomer';
import { writeOffCustomerDebt } from '../customers/writeOffCustomerDebt';
import { writeLocalValue } from '../localValues';
import { IS_STAFF_MODE_ACTIVE } from '../session/role';
import { openShift } from '../shifts/openShift';
import { createSupplier } from '../suppliers/createSupplier';
import { listSuppliers } from '../suppliers/listSuppliers';
import { updateSupplier } from '../suppliers/updateSupplier';

async function createPartyInStaffMode(partyType) {
  const testParty = await createTestParty(partyType, 2000);
  await writeLocalValue(testParty.context, IS_STAFF_MODE_ACTIVE, true);
  return testParty;
}

test.each([
  [
    'a write-off',
    (context, key) => writeOffCustomerDebt(context, { customerId: key.partyId, amount: 1, note: 'Reason' }),
  ],
  ['a correction', (context, key) => correctPartyBalance(context, { ...key, balance: 0, note: 'Reason' })],
  [
    'a negative opening balance',
    (context) => createCustomer(context, { name: 'Customer B', openingBalance: -1 }),
  ],
  ['archiving', archiveParty],
])('denies staff %s for a customer', async (_description, runService) => {
  const { context, partyKey } = await createPartyInStaffMode('customer');

  await expect(runService(context, partyKey)).rejects.toMatchObject({ code: 'ownerRoleRequired' });
});

test.each([
  ['list', (context) => listSuppliers(context)],
  ['totals', getPartyTotals],
  ['detail', getPartyDetail],
  ['history', listPartyHistory],
  ['creation', (context) => createSupplier(context, { name: 'Supplier B' })],
  ['update', (context, key) => updateSupplier(context, { supplierId: key.partyId, name: 'Supplier B' })],
  ['payment', (context, key) => recordPartyPayment(context, { ...key, amount: 1, method: 'transfer' })],
])('denies staff the supplier %s', async (_description, runService) => {
  const { context, partyKey } = await createPartyInStaffMode('supplier');

  await expect(runService(context, partyKey)).rejects.toMatchObject({ code: 'ownerRoleRequired' });
});

test('lets staff create a customer with an opening debt', async () => {
  const { context } = await createPartyInStaffMode('customer');

  expect(await createCustomer(context, { name: 'Customer B', openingBalance: 500 })).toMatchObject({
    balance: 500,
  });
});

test('lets staff reverse a payment of the open shift', async () => {
  const { context, partyKey } = await createPartyInStaffMode('customer');
  await openShift(context, { openingFloat: 0 });
  const payment = await recordPartyPayment(context, { ...partyKey, amount: 500, method: 'cash' });

  await reversePartyPayment(context, payment);

  expect(await getParty(context, partyKey)).toMatchObject({ balance: 2000 });
});

test('denies staff the reversal of a payment outside the open shift', async () => {
  const { context, partyKey } = await createPartyInStaffMode('customer');
  const payment = await recordPartyPayment(context, { ...partyKey, amount: 500, method: 'card' });

  await expect(reversePartyPayment(context, payment)).rejects.toMatchObject({ code: 'ownerRoleRequired' });
});
