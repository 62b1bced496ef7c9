import { createTestParty } from '@test/support/createTestParty';

import { changePrices } from './changePrices';
import { undoPriceChange } from './undoPriceChange';
import { createCategory } from '../catalog/categories';
import { createProducts } from '../catalog/createProduct';
import { findProductByBarcode } from '../catalog/findProductByBarcode';
import { listProducts } from '../catalog/listProducts';
import { updateProduct } from '../catalog/updateProduct';
import { setIsPro } from '../license/proStatus';
import { writeLocalValue } from '../localValues';
import { IS_STAFF_MODE_ACTIVE } from '../session/role';

const rule = { type: 'percent', value: 1000, roundingStep: 1 };
const INITIAL_PRICES = { Cola: 100, Milk: 200, Rice: 300, Sweets: 400 };

async function createShop() {
  const { context, partyId: supplierId } = await createTestParty('supplier', 0);
  const { id: categoryId } = await createCategory(context, { name: 'Dairy' });
  const [, , riceId] = await createProducts(context, [
    { name: 'Cola', salePrice: 100, supplierId, barcodes: [{ code: 'PACK', packSize: 6, packPrice: 500 }] },
    { name: 'Milk', salePrice: 200, categoryId },
    { name: 'Rice', salePrice: 300 },
    { name: 'Sweets', salePrice: 400, isOpenPrice: true },
  ]);
  return { context, supplierId, categoryId, riceId };
}

async function getPricesByName(context) {
  const { rows } = await listProducts(context, {});
  return Object.fromEntries(rows.map((product) => [product.name, product.salePrice]));
}

test('changes every product except open-priced ones', async () => {
  const { context } = await createShop();

  await changePrices(context, { scope: {}, rule });

  expect(await getPricesByName(context)).toEqual({ Cola: 110, Milk: 220, Rice: 330, Sweets: 400 });
});

test('limits the change to a category', async () => {
  const { context, categoryId } = await createShop();

  await changePrices(context, { scope: { categoryId }, rule });

  expect(await getPricesByName(context)).toEqual({ ...INITIAL_PRICES, Milk: 220 });
});

test('limits the change to a supplier', async () => {
  const { context, supplierId } = await createShop();

  await changePrices(context, { scope: { supplierId }, rule });

  expect(await getPricesByName(context)).toEqual({ ...INITIAL_PRICES, Cola: 110 });
});

test('limits the change to a selection', async () => {
  const { context, riceId } = await createShop();

  await changePrices(context, { scope: { productIds: [riceId] }, rule });

  expect(await getPricesByName(context)).toEqual({ ...INITIAL_PRICES, Rice: 330 });
});

test("changes a pack's own price in proportion", async () => {
  const { context } = await createShop();

  await changePrices(context, { scope: {}, rule });

  expect(await findProductByBarcode(context, { code: 'PACK' })).toMatchObject({ packPrice: 550 });
});

test('changes nothing when canceled after the first chunk', async () => {
  const { context } = await createShop();
  await setIsPro(context, true);
  await createProducts(
    context,
    Array.from({ length: 500 }, () => ({ name: 'Tea', salePrice: 100 })),
  );
  const controller = new AbortController();
  const onProgress = (completedFraction) => completedFraction > 0 && controller.abort();

  const result = changePrices(context, { scope: {}, rule }, { signal: controller.signal, onProgress });

  await expect(result).rejects.toMatchObject({ code: 'operationCanceled' });
  expect(await getPricesByName(context)).toMatchObject(INITIAL_PRICES);
});

test('rejects a margin of 100%', async () => {
  const { context } = await createShop();

  const result = changePrices(context, { scope: {}, rule: { ...rule, type: 'margin', value: 10_000 } });

  await expect(result).rejects.toMatchObject({ code: 'numberTooLarge' });
});

test('rejects the staff role', async () => {
  const { context } = await createShop();
  await writeLocalValue(context, IS_STAFF_MODE_ACTIVE, true);

  const result = changePrices(context, { scope: {}, rule });

  await expect(result).rejects.toMatchObject({ code: 'ownerRoleRequired' });
});

describe('undoPriceChange', () => {
  test('restores product and pack prices', async () => {
    const { context } = await createShop();
    await changePrices(context, { scope: {}, rule });

    await undoPriceChange(context);

    expect(await getPricesByName(context)).toEqual(INITIAL_PRICES);
    expect(await findProductByBarcode(context, { code: 'PACK' })).toMatchObject({ packPrice: 500 });
  });

  test('keeps a price that was edited after the change', async () => {
    const { context, riceId } = await createShop();
    await changePrices(context, { scope: {}, rule });
    await updateProduct(context, { productId: riceId, salePrice: 350 });

    await undoPriceChange(context);

    expect(await getPricesByName(context)).toEqual({ ...INITIAL_PRICES, Rice: 350 });
  });
});
