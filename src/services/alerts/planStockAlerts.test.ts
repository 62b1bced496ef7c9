import { range } from 'es-toolkit/math';

import { addCalendarDays } from '@/domain/calendarDate';
import { createTestContext } from '@test/support/createTestContext';
import { createTestLocalization } from '@test/support/createTestLocalization';
import { sellProduct } from '@test/support/sellProduct';

import { planStockAlerts } from './planStockAlerts';
import { createProduct, createProducts } from '../catalog/createProduct';
import { openShift } from '../shifts/openShift';
import { recordStockLoss } from '../stock/recordStockLoss';

const { t } = createTestLocalization();

function buildDatedProduct(name, expiryDate) {
  return { name, salePrice: 100, quantity: 10000, batches: [{ expiryDate, quantity: 10000 }] };
}

test('alerts at 09:00 local time, seven days before and on the expiry date', async () => {
  const context = await createTestContext();
  context.clock.setUtcOffsetMinutes(180);
  await createProduct(context, buildDatedProduct('Milk', '2027-02-01'));

  expect(await planStockAlerts(context, t)).toMatchObject([
    { deliverAt: Date.parse('2027-01-25T09:00:00+03:00'), body: 'Expires within 7 days: Milk' },
    { deliverAt: Date.parse('2027-02-01T09:00:00+03:00'), body: 'Expires today: Milk' },
  ]);
});

test('schedules nothing in the past', async () => {
  const context = await createTestContext();
  await createProduct(context, buildDatedProduct('Milk', '2027-01-15'));

  expect(await planStockAlerts(context, t)).toEqual([]);
});

test('has no alert for a batch that was partly damaged and partly sold', async () => {
  const context = await createTestContext();
  const product = await createProduct(context, buildDatedProduct('Milk', '2027-02-01'));
  await openShift(context, { openingFloat: 0 });

  await recordStockLoss(context, { productId: product.id, quantity: 4000, reason: 'damage' });
  await sellProduct(context, product, { quantity: 6000 });

  expect(await planStockAlerts(context, t)).toEqual([]);
});

test('fits 500 batches into one digest for each of the next 59 mornings', async () => {
  const context = await createTestContext({ isPro: true });
  await createProducts(
    context,
    range(500).map((index) =>
      buildDatedProduct(`Product ${index}`, addCalendarDays('2027-01-16', index % 100)),
    ),
  );

  const alerts = await planStockAlerts(context, t);

  expect(alerts.map((alert) => alert.deliverAt)).toEqual(
    range(59).map((index) => Date.parse(`${addCalendarDays('2027-01-16', index)}T09:00Z`)),
  );
});

test('names five low-stock products and counts the rest', async () => {
  const context = await createTestContext();
  await createProducts(
    context,
    [...'ABCDEFG'].map((name) => ({ name, salePrice: 100, quantity: 1000, lowStockThreshold: 5000 })),
  );

  expect(await planStockAlerts(context, t)).toMatchObject([
    { body: 'Running low: A, B, C, D, E and 2 more', stockFilter: 'low' },
  ]);
});
