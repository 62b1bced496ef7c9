import { createTwoPhones } from '@test/simulation/createTwoPhones';
import { restorePhone, sendChanges, takeBackup } from '@test/simulation/phoneActions';
import { getAccountBalances } from '@test/support/getAccountBalances';
import { sellProduct } from '@test/support/sellProduct';

import { archiveProduct } from '../catalog/archiveProduct';
import { updateProduct } from '../catalog/updateProduct';
import { recordDelivery } from '../deliveries/recordDelivery';
import type { ServiceContext } from '../ServiceContext';
import { recordStockCount } from '../stock/recordStockCount';
import { StockMovementBuilder } from '../stock/StockMovementBuilder';
import { addCountedQuantity } from '../stockCounts/countedQuantity';
import { postStockCountDraft } from '../stockCounts/postStockCountDraft';
import { startStockCount } from '../stockCounts/stockCountDraft';

async function getStockState(context: ServiceContext, productId: string) {
  return (await StockMovementBuilder.load(context, [productId])).getProductStock(productId).state;
}

function countStock(context: ServiceContext, productId: string, countedQuantity: number) {
  return recordStockCount(context, { lines: [{ productId, countedQuantity }] });
}

test('posts nothing when the staff phone had current stock', async () => {
  const { owner, staff, product } = await createTwoPhones();
  await sellProduct(staff, product);
  await sendChanges(staff, owner);

  const { changeCounts } = await sendChanges(owner, staff);

  expect(changeCounts).toEqual([]);
});

test('posts the difference between costPrice and the moving average to inventoryVariance', async () => {
  const { owner, staff, product, productId } = await createTwoPhones();
  await recordDelivery(owner, { lines: [{ productId, quantity: 10_000, unitCost: 140 }] });
  await sellProduct(staff, product, { quantity: 5000 });

  await sendChanges(staff, owner);

  expect(await getAccountBalances(owner)).toMatchObject({
    inventory: 1800,
    cogs: 500,
    inventoryVariance: 100,
  });
});

test('moves a sale to the next batch when both phones sold the earliest one', async () => {
  const batches = [
    { expiryDate: '2027-02-01', quantity: 3000 },
    { expiryDate: '2027-03-01', quantity: 7000 },
  ];
  const { owner, staff, product, productId } = await createTwoPhones({ batches });
  await sellProduct(owner, product, { quantity: 3000 });
  await sellProduct(staff, product, { quantity: 2000 });

  await sendChanges(staff, owner);

  expect((await getStockState(owner, productId)).batches).toEqual([
    { expiryDate: '2027-03-01', quantity: 5000 },
  ]);
});

test('subtracts only the sales made after the latest count', async () => {
  const { owner, staff, clock, product, productId } = await createTwoPhones();
  await sellProduct(staff, product, { quantity: 3000 });
  clock.advanceTime(1000);
  await countStock(owner, productId, 7000);
  clock.advanceTime(1000);
  await sellProduct(staff, product, { quantity: 1000 });

  await sendChanges(staff, owner);

  expect(await getStockState(owner, productId)).toMatchObject({ quantity: 6000, value: 600 });
});

test('skips no sale for a count dated in the future', async () => {
  const { owner, staff, product, productId } = await createTwoPhones();
  owner.clock.skewMs = 86_400_000;
  await countStock(owner, productId, 7000);
  owner.clock.skewMs = 0;
  await sellProduct(staff, product);

  await sendChanges(staff, owner);

  expect(await getStockState(owner, productId)).toMatchObject({ quantity: 6000 });
});

test('leaves an archived product without stock', async () => {
  const { owner, staff, product, productId } = await createTwoPhones();
  await archiveProduct(owner, { productId });
  await sellProduct(staff, product);

  await sendChanges(staff, owner);

  expect(await getStockState(owner, productId)).toEqual({ quantity: 0, value: 0, batches: [] });
});

describe('with stock documents from a former owner', () => {
  test('applies a shortage once when both phones counted it', async () => {
    const { owner, clock, productId } = await createTwoPhones();
    const newOwner = await restorePhone(takeBackup(owner));
    await countStock(owner, productId, 7000);
    clock.advanceTime(1000);
    await countStock(newOwner, productId, 7000);

    await sendChanges(owner, newOwner);

    expect(await getStockState(newOwner, productId)).toMatchObject({ quantity: 7000, value: 700 });
  });

  test('takes a later count that found no difference on its own phone', async () => {
    const { owner, clock, product, productId } = await createTwoPhones();
    const newOwner = await restorePhone(takeBackup(owner));
    await sellProduct(newOwner, product);
    clock.advanceTime(1000);
    await countStock(owner, productId, 10_000);

    await sendChanges(owner, newOwner);

    expect(await getStockState(newOwner, productId)).toMatchObject({ quantity: 10_000 });
  });

  test('revalues only the stock that remained', async () => {
    const { owner, clock, product, productId } = await createTwoPhones();
    const newOwner = await restorePhone(takeBackup(owner));
    await sellProduct(newOwner, product, { quantity: 6000 });
    clock.advanceTime(1000);
    await updateProduct(owner, { productId, costPrice: 150 });

    await sendChanges(owner, newOwner);

    expect(await getStockState(newOwner, productId)).toMatchObject({ quantity: 4000, value: 600 });
  });
});

test('keeps an unsynced sale made between two scans of a count', async () => {
  const { owner, staff, clock, product, productId } = await createTwoPhones();
  await startStockCount(owner, { categoryId: null });
  await addCountedQuantity(owner, { productId, quantity: 10_000 });
  clock.advanceTime(60_000);
  await sellProduct(staff, product, { quantity: 3000 });
  clock.advanceTime(60_000);
  await addCountedQuantity(owner, { productId, quantity: 5000 });
  await postStockCountDraft(owner);

  await sendChanges(staff, owner);

  expect(await getStockState(owner, productId)).toMatchObject({ quantity: 12_000 });
});
