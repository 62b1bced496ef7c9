import { sumBy } from 'es-toolkit/math';
import fc from 'fast-check';

import { createProductFixture } from '@test/support/createProductFixture';
import { sellProduct } from '@test/support/sellProduct';

import { recordStockCount } from './recordStockCount';
import { recordStockLoss } from './recordStockLoss';
import { archiveProduct, reactivateProduct } from '../catalog/archiveProduct';
import { updateProduct } from '../catalog/updateProduct';
import { verifyIntegrity } from '../ledger/verifyIntegrity';

const COMMANDS = {
  sellProduct: ({ context, product }, { quantity }) => sellProduct(context, product, { quantity }),
  recordStockCount: ({ context, productId }, { quantity }) =>
    recordStockCount(context, { lines: [{ productId, countedQuantity: quantity }] }),
  recordStockLoss: ({ context, productId }, { quantity }) =>
    recordStockLoss(context, { productId, quantity }),
  updateProduct: ({ context, productId }, { patch }) => updateProduct(context, { ...patch, productId }),
  archiveProduct: ({ context, productId }) => archiveProduct(context, { productId }),
  reactivateProduct: ({ context, productId }) => reactivateProduct(context, { productId }),
};

const quantityArbitrary = fc.integer({ min: 1, max: 15_000 });
const batchArbitrary = fc.record({
  expiryDate: fc.constantFrom('2027-03-01', '2027-06-01'),
  quantity: quantityArbitrary,
});
const patchArbitrary = fc.record(
  {
    quantity: quantityArbitrary,
    costPrice: fc.nat(999),
    batches: fc.array(batchArbitrary, { maxLength: 2 }),
    tracksStock: fc.boolean(),
  },
  { requiredKeys: [] },
);
const stepArbitrary = fc.record({
  commandName: fc.constantFrom(...Object.keys(COMMANDS)),
  quantity: quantityArbitrary,
  patch: patchArbitrary,
});

function ignoreRefusal(error) {
  if (!['lossExceedsStock', 'batchesExceedQuantity'].includes(error.code)) throw error;
}

function checkAfterAnySteps(checkInvariant) {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 4, maxLength: 12 }),
    async (steps) => {
      const fixture = await createProductFixture({ batches: [{ expiryDate: '2027-03-01', quantity: 6000 }] });
      for (const { commandName, ...input } of steps)
        await COMMANDS[commandName](fixture, input).catch(ignoreRefusal);
      await checkInvariant(fixture);
    },
  );
  return fc.assert(property, { numRuns: 25 });
}

test('keeps every invariant after any sequence of stock commands', () =>
  checkAfterAnySteps(async ({ context }) => {
    expect(await verifyIntegrity(context)).toEqual([]);
  }));

test('stored batches stay between zero and the quantity after any sequence of stock commands', () =>
  checkAfterAnySteps(async ({ context, readProduct }) => {
    const rows = await context.database.selectFrom('expiryBatch').select('quantity').execute();
    const product = await readProduct();

    expect(rows.filter((row) => row.quantity < 0)).toEqual([]);
    expect(sumBy(rows, (row) => row.quantity)).toBeLessThanOrEqual(Math.max(product.quantity, 0));
  }));
