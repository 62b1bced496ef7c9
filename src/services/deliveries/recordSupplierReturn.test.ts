import { createTestParty } from '@test/support/createTestParty';
import { getAccountBalances } from '@test/support/getAccountBalances';
import { getStockState } from '@test/support/getStockState';

import { recordSupplierReturn } from './recordSupplierReturn';
import { createProduct } from '../catalog/createProduct';

async function createShop() {
  const { context, partyId: supplierId } = await createTestParty('supplier', 0);
  const { id: productId } = await createProduct(context, {
    name: 'Milk',
    salePrice: 119,
    costPrice: 80,
    vatRateBasisPoints: 1000,
    quantity: 10_000,
    batches: [
      { expiryDate: '2027-02-01', quantity: 4000 },
      { expiryDate: '2027-03-01', quantity: 6000 },
    ],
  });
  return { context, supplierId, productId };
}

test('posts the difference between the credited and the average cost to cogs', async () => {
  const { context, supplierId, productId } = await createShop();

  await recordSupplierReturn(context, { supplierId, lines: [{ productId, quantity: 2000, unitCost: 70 }] });

  expect(await getAccountBalances(context)).toEqual({
    payables: 154,
    vatReceivable: -14,
    cogs: 20,
    inventory: 640,
    openingEquity: -800,
  });
});

test('takes the goods from the named batch', async () => {
  const { context, supplierId, productId } = await createShop();

  await recordSupplierReturn(context, {
    supplierId,
    lines: [{ productId, quantity: 6000, expiryDate: '2027-03-01' }],
  });

  const { batches } = await getStockState(context, productId);
  expect(batches).toEqual([{ expiryDate: '2027-02-01', quantity: 4000 }]);
});

test("leaves the product's costPrice unchanged", async () => {
  const { context, supplierId, productId } = await createShop();

  await recordSupplierReturn(context, { supplierId, lines: [{ productId, quantity: 1000, unitCost: 70 }] });

  expect(await getStockState(context, productId)).toMatchObject({ costPrice: 80 });
});
