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
  sell: ({ context, product }, { quantity }) => sellProduct(context, product, { quantity }),
  count: ({ context, productId }, { quantity }) =>
    recordStockCount(context, { lines: [{ productId, countedQuantity: quantity }] }),
  damage: ({ context, productId }, { quantity }) => recordStockLoss(context, { productId, quantity }),
  edit: ({ context, productId }, { patch }) => updateProduct(context, { ...patch, productId }),
  archive: ({ context, productId }) => archiveProduct(context, { productId }),
  reactivate: ({ context, productId }) => reactivateProduct(context, { productId }),
};

const quantity = fc.integer({ min: 1, max: 15_000 });
const batch = fc.record({ expiryDate: fc.constantFrom('2027-03-01', '2027-06-01'), quantity });
const patch = fc.record(
  { quantity, costPrice: fc.nat(999), batches: fc.array(batch, { maxLength: 2 }), tracksStock: fc.boolean() },
  { requiredKeys: [] },
);
const step = fc.record({ commandName: fc.constantFrom(...Object.keys(COMMANDS)), quantity, patch });

function ignoreRefusal(error) {
  if (!['lossExceedsStock', 'batchesExceedQuantity'].includes(error.code)) throw error;
}

function checkAfterAnySteps(checkInvariant) {
  const property = fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 12 }), async (steps) => {
    const fixture = await createProductFixture({ batches: [{ expiryDate: '2027-03-01', quantity: 6000 }] });
    for (const { commandName, ...input } of steps)
      await COMMANDS[commandName](fixture, input).catch(ignoreRefusal);
    await checkInvariant(fixture);
  });
  return fc.assert(property, { numRuns: 25 });
}

test('the books stay consistent after any sequence of stock commands', () =>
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
