import { createTestParty } from '@test/support/createTestParty';

import { getDeliveryDraft, updateDeliveryDraft } from './deliveryDraft';
import { addDeliveryDraftQuantity, saveDeliveryDraftLine } from './deliveryDraftLines';
import { getDeliveryDraftSummary, listDeliveryDraftLines } from './deliveryDraftQueries';
import { postDeliveryDraft, postSupplierReturnDraft } from './postDeliveryDraft';
import { createProducts } from '../catalog/createProduct';
import { PAGE_SIZE } from '../paging';

const draftId = 'delivery';

async function createShop() {
  const { context, partyId: supplierId } = await createTestParty('supplier', 0);
  const [colaId, milkId] = await createProducts(context, [
    { name: 'Cola', salePrice: 95, costPrice: 40 },
    { name: 'Milk', salePrice: 119, costPrice: 80 },
  ]);
  const scanProduct = (productId) =>
    addDeliveryDraftQuantity(context, { draftId, productId, quantity: 1000 });
  const listLines = async () => (await listDeliveryDraftLines(context, { draftId })).rows;
  return { context, supplierId, colaId, milkId, scanProduct, listLines };
}

test('adds concurrent scans of one product to one line', async () => {
  const { colaId, scanProduct, listLines } = await createShop();

  await Promise.all([scanProduct(colaId), scanProduct(colaId), scanProduct(colaId)]);

  expect(await listLines()).toMatchObject([{ quantity: 3000 }]);
});

test('lists the most recently scanned line first', async () => {
  const { colaId, milkId, scanProduct, listLines } = await createShop();

  for (const productId of [colaId, milkId, colaId]) await scanProduct(productId);

  expect((await listLines()).map((line) => line.product.name)).toEqual(['Cola', 'Milk']);
});

test('scales a typed line total when a scan adds to the line', async () => {
  const { context, colaId, scanProduct, listLines } = await createShop();
  await saveDeliveryDraftLine(context, { draftId, productId: colaId, quantity: 3000, fixedAmount: 100 });

  await scanProduct(colaId);

  expect(await listLines()).toMatchObject([{ quantity: 4000, fixedAmount: 133 }]);
});

test('continues a long draft on the next page', async () => {
  const { context, colaId } = await createShop();
  for (let quantity = 1; quantity <= PAGE_SIZE + 1; quantity += 1) {
    await saveDeliveryDraftLine(context, { draftId, productId: colaId, quantity });
  }

  const { nextCursor } = await listDeliveryDraftLines(context, { draftId });
  const secondPage = await listDeliveryDraftLines(context, { draftId, cursor: nextCursor });

  expect(secondPage).toMatchObject({ rows: [{ quantity: 1 }], nextCursor: null });
});

test('cannot post the same lines twice', async () => {
  const { context, colaId, scanProduct } = await createShop();
  await scanProduct(colaId);
  await postDeliveryDraft(context);

  await expect(postDeliveryDraft(context)).rejects.toMatchObject({ code: 'valueRequired' });
});

test('keeps the draft when posting is refused', async () => {
  const { context, colaId, scanProduct } = await createShop();
  await scanProduct(colaId);
  await updateDeliveryDraft(context, { draftId, method: 'cash', note: 'Invoice 12' });

  await expect(postDeliveryDraft(context)).rejects.toMatchObject({ code: 'shiftNotOpen' });

  expect(await getDeliveryDraftSummary(context, { draftId })).toMatchObject({
    lineCount: 1,
    note: 'Invoice 12',
  });
});

test('carries only method and isVatIncluded over to the next draft', async () => {
  const { context, supplierId, colaId, scanProduct } = await createShop();
  const defaults = { draftId, method: 'credit', isVatIncluded: true };
  await scanProduct(colaId);
  await updateDeliveryDraft(context, { ...defaults, supplierId, note: 'Invoice 12' });

  await postDeliveryDraft(context);

  expect(await getDeliveryDraft(context, { draftId })).toEqual({ ...defaults, supplierId: null, note: '' });
});

test('posts a return draft without the lines of the delivery draft', async () => {
  const { context, supplierId, colaId, milkId, scanProduct, listLines } = await createShop();
  await scanProduct(colaId);
  await addDeliveryDraftQuantity(context, {
    draftId: `supplierReturn:${supplierId}`,
    productId: milkId,
    quantity: 1000,
  });

  const supplierReturn = await postSupplierReturnDraft(context, { supplierId });

  expect(supplierReturn.netTotal).toBe(-80);
  expect(await listLines()).toHaveLength(1);
});
