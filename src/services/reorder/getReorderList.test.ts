import { MILLISECONDS_PER_DAY } from '@/domain/calendarDate';
import { createTestContext } from '@test/support/createTestContext';
import { createTestLocalization } from '@test/support/createTestLocalization';
import { sellProduct } from '@test/support/sellProduct';

import { getReorderList } from './getReorderList';
import { setReorderCoverage, setReorderQuantity } from './reorderDraft';
import { buildSupplierOrders, formatOrderText } from './supplierOrders';
import { createProduct } from '../catalog/createProduct';
import { recordDelivery } from '../deliveries/recordDelivery';
import { openShift } from '../shifts/openShift';
import { createSupplier } from '../suppliers/createSupplier';

/** Milk sold 20 units in its first 10 days, and 4 are left. */
async function createShop(milkFields = {}) {
  const context = await createTestContext();
  const milk = await createProduct(context, {
    name: 'Milk',
    salePrice: 119,
    quantity: 24_000,
    ...milkFields,
  });
  await openShift(context, { openingFloat: 0 });
  await sellProduct(context, milk, { quantity: 20_000 });
  context.clock.advanceTime(9 * MILLISECONDS_PER_DAY);
  const listLines = async () => (await getReorderList(context)).lines;
  return { context, milk, listLines };
}

test('forecasts the days of stock left from the daily sales rate', async () => {
  const { listLines } = await createShop();

  expect(await listLines()).toMatchObject([{ name: 'Milk', remainingDayCount: 2 }]);
});

test.each([
  [7, 10_000],
  [14, 24_000],
])('covers %i days with an order of %i', async (coverageDayCount, orderQuantity) => {
  const { context, listLines } = await createShop();

  await setReorderCoverage(context, { coverageDayCount });

  expect(await listLines()).toMatchObject([{ orderQuantity }]);
});

test('adds the low-stock threshold to the order', async () => {
  const { listLines } = await createShop({ lowStockThreshold: 3000 });

  expect(await listLines()).toMatchObject([{ orderQuantity: 13_000 }]);
});

test('rounds the order up to whole packs', async () => {
  const { listLines } = await createShop({ barcodes: [{ code: 'CASE', packSize: 12 }] });

  expect(await listLines()).toMatchObject([{ orderQuantity: 12_000 }]);
});

test('omits a product whose stock covers the period', async () => {
  const { listLines } = await createShop({ quantity: 34_000 });

  expect(await listLines()).toEqual([]);
});

test('ignores sales from before the previous month', async () => {
  const { context, listLines } = await createShop({ quantity: 20_000 });

  context.clock.setTime(Date.parse('2027-03-01T10:00:00Z'));

  expect(await listLines()).toEqual([]);
});

test('replaces the suggestion with an edited quantity', async () => {
  const { context, milk, listLines } = await createShop();

  await setReorderQuantity(context, { productId: milk.id, quantity: 30_000 });

  expect(await listLines()).toMatchObject([{ suggestedQuantity: 10_000, orderQuantity: 30_000 }]);
});

test('clears an edited quantity when the product is delivered', async () => {
  const { context, milk, listLines } = await createShop();
  await setReorderQuantity(context, { productId: milk.id, quantity: 30_000 });

  await recordDelivery(context, { lines: [{ productId: milk.id, quantity: 30_000 }] });

  expect(await listLines()).toEqual([]);
});

test('formats the whole list by supplier, with unassigned products last', async () => {
  const { context, listLines } = await createShop();
  const { id: supplierId } = await createSupplier(context, { name: 'Valley Farm' });
  await createProduct(context, {
    name: 'Tomatoes',
    salePrice: 240,
    unit: 'kg',
    lowStockThreshold: 5000,
    supplierId,
  });
  const orders = buildSupplierOrders(await listLines());

  const text = formatOrderText(createTestLocalization(), { businessName: 'Test shop', orders });

  expect(text).toBe('Order from Test shop\n\nValley Farm:\n5\u00a0kg × Tomatoes\n\nNo supplier:\n10 × Milk');
});
