import { readFileSync } from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';
import Papa from 'papaparse';

import { createProduct } from '@/services/catalog/createProduct';
import { openShift } from '@/services/shifts/openShift';
import { openTab, pressButton, renderApp } from '@test/support/appDriver';
import { createTestPhone } from '@test/support/createTestPhone';
import { sellProduct } from '@test/support/sellProduct';

/** The debits are cash 112.10, card 12.10, stock 18.00 and cost of goods sold 12.00. */
async function openTrialBalanceAfterSales() {
  const phone = await createTestPhone({ isPro: true, defaultVatRateBasisPoints: 2100 });
  const product = await createProduct(phone.context, {
    name: 'Oil',
    costPrice: 600,
    salePrice: 1210,
    quantity: 5000,
  });
  await openShift(phone.context, { openingFloat: 10_000 });
  await sellProduct(phone.context, product);
  await sellProduct(phone.context, product, { method: 'card' });
  await renderApp(phone);
  await openTab('Reports');
  await pressButton('Trial balance');
  return phone;
}

test('acceptance check 12: total debits equal total credits after a day with sales', async () => {
  await openTrialBalanceAfterSales();

  expect(
    await screen.findByLabelText('Total, Closing debit: €154.20, Closing credit: €154.20'),
  ).toBeOnTheScreen();
});

test('acceptance check 12: the trial balance exports as CSV with numeric totals', async () => {
  const { shareFile } = (await openTrialBalanceAfterSales()).dependencies.sharing;

  await pressButton('Export CSV');

  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  const { data: rows } = Papa.parse(readFileSync(shareFile.mock.lastCall[0], 'utf8'), {
    delimiter: ',',
    dynamicTyping: true,
  });
  expect(rows).toContainEqual(['Total', 0, 0, 166.2, 166.2, 154.2, 154.2]);
});
