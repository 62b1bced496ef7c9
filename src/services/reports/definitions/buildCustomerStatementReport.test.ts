import { createReportContext } from '@test/support/createReportContext';
import { createTestLocalization } from '@test/support/createTestLocalization';
import { sellAmount } from '@test/support/sellProduct';

import { buildCustomerStatementReport } from './buildCustomerStatementReport';
import { createCustomer } from '../../customers/createCustomer';
import { recordCustomerPayment } from '../../customers/recordCustomerPayment';

const localization = createTestLocalization();

test('lists charges and payments with a running balance, earliest first', async () => {
  const context = await createReportContext();
  const { id: customerId } = await createCustomer(context, { name: 'Customer A' });
  await sellAmount(context, 3000, { method: 'credit', customerId });
  await recordCustomerPayment(context, { customerId, amount: 1000, method: 'cash' });

  const report = await buildCustomerStatementReport(context, customerId, localization);

  expect(report.tables[0].rows).toMatchObject([
    { description: 'Sale', chargedAmount: 3000, balance: 3000 },
    { description: 'Debt payment', creditedAmount: 1000, balance: 2000 },
  ]);
});

test('sums the entries before the latest 400 into an opening balance', async () => {
  const context = await createReportContext();
  const { id: customerId } = await createCustomer(context, { name: 'Customer A', openingBalance: 1000 });
  for (let paymentIndex = 0; paymentIndex < 401; paymentIndex += 1) {
    await recordCustomerPayment(context, { customerId, amount: 1, method: 'card' });
  }

  const report = await buildCustomerStatementReport(context, customerId, localization);

  expect(report.tables[0].rows[0]).toEqual({ description: 'Opening balance', balance: 999 });
});
