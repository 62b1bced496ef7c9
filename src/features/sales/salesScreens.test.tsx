import { screen, waitFor } from '@testing-library/react-native';

import { getBusiness } from '@/services/business/getBusiness';
import { createProduct } from '@/services/catalog/createProduct';
import { getProductSummary } from '@/services/catalog/productSummary';
import { createCustomer } from '@/services/customers/createCustomer';
import { getCustomer } from '@/services/customers/getCustomer';
import { getPaperWidth } from '@/services/receipts/receiptSettings';
import { closeShift } from '@/services/shifts/closeShift';
import { openShift } from '@/services/shifts/openShift';
import {
  fillNumberField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  selectOption,
  typeText,
} from '@test/support/appDriver';
import { createTestPhone } from '@test/support/createTestPhone';
import { sellAmount, sellProduct } from '@test/support/sellProduct';

/** Sells 3 of 10 units of milk for 3.57 in cash. */
async function createPhoneWithSale() {
  const phone = await createTestPhone();
  await openShift(phone.context, { openingFloat: 10000 });
  const product = await createProduct(phone.context, { name: 'Milk', salePrice: 119, quantity: 10_000 });
  const sale = await sellProduct(phone.context, product, { quantity: 3000 });
  return { ...phone, productId: product.id, sale };
}

async function openSaleDetail(phone) {
  await renderApp(phone);
  await pressButton('Sales history');
  await pressButton(phone.sale.receiptNumber);
}

test('filters the history by product name', async () => {
  const phone = await createPhoneWithSale();
  await sellAmount(phone.context, 500);
  await renderApp(phone);
  await pressButton('Sales history');
  await screen.findByRole('heading', { name: 'Today · €8.57' });

  await typeText('Receipt, customer or product', 'milk');

  await screen.findByRole('heading', { name: 'Today' });
  expect(screen.getByRole('button', { name: /Cash, 10:00/ })).toHaveTextContent(/€3\.57/);
});

test('voids a sale after confirmation', async () => {
  await openSaleDetail(await createPhoneWithSale());

  await pressButton('Void this sale');
  await pressButton('Void sale');

  expect(await screen.findByText('Voided')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Refund' })).toBeNull();
});

test('refunds part of a line without restocking it', async () => {
  const phone = await createPhoneWithSale();
  await openSaleDetail(phone);

  await pressButton('Refund');
  await pressButton('Refund less Milk');
  await pressControl('switch', 'Put back in stock');
  await pressButton('Refund €2.38');

  expect(await screen.findByText('Partly refunded')).toBeOnTheScreen();
  expect(await getProductSummary(phone.context, { productId: phone.productId })).toMatchObject({
    quantity: 7000,
  });
});

test('refuses a typed quantity above the sold quantity', async () => {
  await openSaleDetail(await createPhoneWithSale());
  await pressButton('Refund');

  await fillNumberField('Quantity of Milk', '4');

  expect(await screen.findByRole('alert')).toHaveTextContent(/more than is left to refund/);
});

test('refunds a sale without a customer to the account of a picked customer', async () => {
  const phone = await createPhoneWithSale();
  const { id: customerId } = await createCustomer(phone.context, { name: 'Customer A' });
  await openSaleDetail(phone);

  await pressButton('Refund');
  await selectOption('Account');
  await pressButton('Customer A');
  await pressButton('Refund €3.57');

  await screen.findByText('Refunded');
  expect(await getCustomer(phone.context, { customerId })).toMatchObject({ balance: -357 });
});

test('offers to open a shift on the refund screen', async () => {
  const phone = await createPhoneWithSale();
  await closeShift(phone.context, { countedCash: 10357 });
  await openSaleDetail(phone);

  await pressButton('Refund');

  expect(await screen.findByText('A refund needs an open shift.')).toBeOnTheScreen();
});

test('shares a receipt as text', async () => {
  const phone = await createPhoneWithSale();
  await openSaleDetail(phone);

  await pressButton('Receipt');
  await pressButton('Send as text');

  expect(phone.dependencies.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('Total: €3.57'));
});

test('shares a receipt as a PDF named after its number', async () => {
  const phone = await createPhoneWithSale();
  await openSaleDetail(phone);

  await pressButton('Receipt');
  await pressButton('PDF');

  const expectedUri = expect.stringContaining(`${phone.sale.receiptNumber}.pdf`);
  await waitFor(() =>
    expect(phone.dependencies.sharing.shareFile).toHaveBeenCalledWith(expectedUri, 'application/pdf'),
  );
});

test('prints a receipt at the selected paper width', async () => {
  const phone = await createPhoneWithSale();
  await openSaleDetail(phone);

  await pressButton('Receipt');
  await selectOption('80 mm paper');
  await pressButton('Print');

  const expectedJob = expect.objectContaining({ pageWidthPoints: 227 });
  await waitFor(() => expect(phone.dependencies.printer.openPrintDialog).toHaveBeenCalledWith(expectedJob));
});

test('saves the receipt settings', async () => {
  const phone = await createTestPhone();
  await renderApp(phone);
  await openTab('Settings');
  await pressButton('Receipt');

  await typeText('Footer', 'Thank you');
  await selectOption('80 mm paper');
  await pressButton('Save');

  await screen.findByRole('heading', { name: 'Settings' });
  expect(await getBusiness(phone.context)).toMatchObject({ receiptFooter: 'Thank you' });
  expect(await getPaperWidth(phone.context)).toBe(80);
});
