import { screen, waitFor } from '@testing-library/react-native';

import { createProduct, createProducts } from '@/services/catalog/createProduct';
import { writeLocalValue } from '@/services/localValues';
import { PDF_ROW_LIMIT } from '@/services/reports/pdf/buildPrintJob';
import { IS_STAFF_MODE_ACTIVE } from '@/services/session/role';
import { openShift } from '@/services/shifts/openShift';
import { openTab, pressButton, renderApp, selectOption } from '@test/support/appDriver';
import { createTestPhone } from '@test/support/createTestPhone';
import { sellProduct } from '@test/support/sellProduct';

let phone;

// Oil sells for 10.00 on 15 January, and Çay for 15.00 on 16 January, which is today.
beforeEach(async () => {
  phone = await createTestPhone({ isPro: true });
  const { context } = phone;
  await openShift(context, { openingFloat: 10_000 });
  await sellProduct(context, await createProduct(context, { name: 'Oil', costPrice: 200, salePrice: 1000 }));
  context.clock.setTime(Date.parse('2027-01-16T12:00Z'));
  await sellProduct(context, await createProduct(context, { name: 'Çay', costPrice: 1400, salePrice: 1500 }));
});

async function openReports(reportTitle?: string) {
  await renderApp(phone);
  await openTab('Reports');
  if (reportTitle) await pressButton(reportTitle);
}

async function sortProductsByProfit() {
  await openReports('Product sales');
  await selectOption('Profit');
  await pressButton('Sort by Profit');
}

async function expandCategory() {
  await openReports('Product sales');
  await pressButton('By category');
  await pressButton('No category');
}

/** FlashList recycles its cells, so their index prop gives the row order and the element tree does not. */
function getRowIndex(productName: string) {
  let element = screen.getByText(productName);
  while (element.props.index === undefined) element = element.parent;
  return element.props.index;
}

test('compares the sales of the selected period with the previous one', async () => {
  await openReports();

  await pressButton('Last 7 days');
  await selectOption('Today');

  expect(await screen.findByText('↑ 50%')).toBeOnTheScreen();
});

test('shows the sales of a custom period', async () => {
  await openReports();

  await pressButton('Last 7 days');
  await pressButton('Choose dates');
  await pressButton('To');
  await pressButton('15 Jan 2027');
  await pressButton('Done');

  expect(await screen.findByLabelText('Sales: €10.00')).toBeOnTheScreen();
});

test('shows the staff role a locked state', async () => {
  await writeLocalValue(phone.context, IS_STAFF_MODE_ACTIVE, true);

  await openReports();

  expect(await screen.findByText('For the owner only')).toBeOnTheScreen();
});

test('opens the upgrade sheet for a Pro report on the free tier', async () => {
  phone = await createTestPhone({ isPro: false });

  await openReports('Trial balance, Pro');

  expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
});

test('sorts in descending order on the first press of a figure heading', async () => {
  await sortProductsByProfit();

  await waitFor(() => expect(getRowIndex('Oil')).toBeLessThan(getRowIndex('Çay')));
});

test('sorts in ascending order on the second press of a figure heading', async () => {
  await sortProductsByProfit();
  await screen.findAllByText('Profit ↓');

  await pressButton('Sort by Profit');

  await screen.findAllByText('Profit ↑');
  await waitFor(() => expect(getRowIndex('Çay')).toBeLessThan(getRowIndex('Oil')));
});

test('expands a category to its products', async () => {
  await expandCategory();

  expect(await screen.findByRole('button', { name: 'Oil, Quantity: 1, Sales: €10.00' })).toBeOnTheScreen();
});

test('collapses an expanded category', async () => {
  await expandCategory();
  await screen.findByRole('button', { name: /^No category/, expanded: true });

  await pressButton('No category');

  expect(await screen.findByRole('button', { name: /^No category/, expanded: false })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Oil/ })).toBeNull();
});

test('opens the end-of-day report from a day of the summary', async () => {
  await openReports('Daily summary');

  await pressButton('Fri 15 Jan');

  expect(await screen.findByLabelText('Cash, Amount: €10.00')).toBeOnTheScreen();
});

test('opens the document of a ledger entry', async () => {
  await openReports('Accounting ledger');
  await pressButton('Cash');

  await pressButton('Shift opened');

  expect(await screen.findByRole('button', { name: 'Opening capital, Credit: €100.00' })).toBeOnTheScreen();
});

test('offers CSV when a report is too long for a PDF', async () => {
  await createProducts(
    phone.context,
    Array(PDF_ROW_LIMIT).fill({ name: 'Rice', salePrice: 400, quantity: 1000 }),
  );
  await openReports('Stock value');

  await pressButton('Export PDF');

  expect(
    await screen.findByText(/A PDF holds up to 2,000 rows. Export this report as CSV/),
  ).toBeOnTheScreen();
});

test('shows the cause when the PDF cannot be rendered', async () => {
  phone.dependencies.printer.renderPdf.mockRejectedValue(new Error('No print service'));
  await openReports('Daily summary');

  await pressButton('Export PDF');

  expect(await screen.findByRole('alert')).toHaveTextContent(/No print service/);
});
