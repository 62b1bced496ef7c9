import { createTestContext } from '@test/support/createTestContext';
import { getAccountBalances } from '@test/support/getAccountBalances';
import { getStockState } from '@test/support/getStockState';

import { recordDelivery } from './recordDelivery';
import { archiveProduct } from '../catalog/archiveProduct';
import { createProduct } from '../catalog/createProduct';
import { writeLocalValue } from '../localValues';
import { getParty, getPartyKey } from '../parties/getParty';
import { IS_STAFF_MODE_ACTIVE } from '../session/role';
import { getDrawer } from '../shifts/currentShift';
import { openShift } from '../shifts/openShift';
import { createSupplier } from '../suppliers/createSupplier';

async function createShop(productFields = {}) {
  const context = await createTestContext({ defaultVatRateBasisPoints: 1000 });
  const { id: productId } = await createProduct(context, {
    name: 'Cola',
    salePrice: 95,
    costPrice: 40,
    ...productFields,
  });
  const supplier = await createSupplier(context, { name: 'Supplier A' });
  return { context, productId, supplier, line: { productId, quantity: 10_000, unitCost: 50 } };
}

test('posts inventory and input VAT against the bank by default', async () => {
  const { context, line } = await createShop();

  await recordDelivery(context, { lines: [line] });

  expect(await getAccountBalances(context)).toEqual({
    inventory: 500,
    vatReceivable: 50,
    externalFunds: -550,
  });
});

test('takes a cash payment from the drawer', async () => {
  const { context, line } = await createShop();
  await openShift(context, { openingFloat: 1000 });

  await recordDelivery(context, { method: 'cash', lines: [line] });

  expect(await getDrawer(context)).toMatchObject({ balance: 450 });
});

test('rejects a cash payment without an open shift', async () => {
  const { context, line } = await createShop();

  const result = recordDelivery(context, { method: 'cash', lines: [line] });

  await expect(result).rejects.toMatchObject({ code: 'shiftNotOpen' });
});

test("adds a delivery on account to the supplier's balance", async () => {
  const { context, supplier, line } = await createShop();

  await recordDelivery(context, { supplierId: supplier.id, method: 'credit', lines: [line] });

  expect(await getParty(context, getPartyKey(supplier))).toMatchObject({ balance: 550 });
});

test('rejects a delivery on account without a supplier', async () => {
  const { context, line } = await createShop();

  const result = recordDelivery(context, { method: 'credit', lines: [line] });

  await expect(result).rejects.toMatchObject({ code: 'supplierRequired' });
});

test("updates the product's net cost, sale price and supplier", async () => {
  const { context, productId, supplier, line } = await createShop();

  await recordDelivery(context, {
    supplierId: supplier.id,
    isVatIncluded: true,
    lines: [{ ...line, unitCost: 55, newSalePrice: 119 }],
  });

  expect(await getStockState(context, productId)).toMatchObject({
    costPrice: 50,
    salePrice: 119,
    supplierId: supplier.id,
  });
});

test('does not take costPrice from a line of free goods', async () => {
  const { context, productId, line } = await createShop();

  await recordDelivery(context, { lines: [line, { productId, quantity: 2000, unitCost: 0 }] });

  expect(await getStockState(context, productId)).toMatchObject({
    quantity: 12_000,
    value: 500,
    costPrice: 50,
  });
});

test('covers negative stock before it fills the expiry batch', async () => {
  const { context, productId, line } = await createShop({ quantity: -3000 });

  await recordDelivery(context, { lines: [{ ...line, expiryDate: '2027-03-01' }] });

  const { batches } = await getStockState(context, productId);
  expect(batches).toEqual([{ expiryDate: '2027-03-01', quantity: 7000 }]);
});

test('posts the cost of an untracked product to cogs', async () => {
  const { context, line } = await createShop({ tracksStock: false });

  await recordDelivery(context, { lines: [line] });

  expect(await getAccountBalances(context)).toEqual({ cogs: 500, vatReceivable: 50, externalFunds: -550 });
});

test('records one delivery for two concurrent calls with the same id', async () => {
  const { context, productId, line } = await createShop();
  const input = { id: context.generateId(), lines: [line] };

  await Promise.all([recordDelivery(context, input), recordDelivery(context, input)]);

  expect(await getStockState(context, productId)).toMatchObject({ quantity: 10_000 });
});

test('rejects a total past the amount limit', async () => {
  const { context, productId } = await createShop();

  const result = recordDelivery(context, {
    lines: [{ productId, quantity: 999_999_000, unitCost: 999_999_999 }],
  });

  await expect(result).rejects.toMatchObject({ code: 'numberTooLarge' });
});

test('rejects an archived product', async () => {
  const { context, productId, line } = await createShop();
  await archiveProduct(context, { productId });

  const result = recordDelivery(context, { lines: [line] });

  await expect(result).rejects.toMatchObject({ code: 'lineProductArchived' });
});

test('rejects the staff role', async () => {
  const { context, line } = await createShop();
  await writeLocalValue(context, IS_STAFF_MODE_ACTIVE, true);

  const result = recordDelivery(context, { lines: [line] });

  await expect(result).rejects.toMatchObject({ code: 'ownerRoleRequired' });
});
