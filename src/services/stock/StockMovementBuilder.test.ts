import { createProductFixture } from '@test/support/createProductFixture';

import { StockMovementBuilder } from './StockMovementBuilder';

async function loadBuilder() {
  const { context, productId } = await createProductFixture({
    quantity: 12_000,
    batches: [
      { expiryDate: '2027-06-01', quantity: 2000 },
      { expiryDate: '2027-03-01', quantity: 10_000 },
    ],
  });
  const builder = await StockMovementBuilder.load(context, [productId]);
  const applySale = (quantity) =>
    builder.applyChange({ productId, reason: 'sale', change: { type: 'decrease', quantity } });
  return { builder, applySale };
}

test('consumes the earliest stored batch first', async () => {
  const { applySale } = await loadBuilder();

  expect(applySale(2000).state.batches).toEqual([
    { expiryDate: '2027-03-01', quantity: 8000 },
    { expiryDate: '2027-06-01', quantity: 2000 },
  ]);
});

test('applies each change to the state that the previous one left', async () => {
  const { builder, applySale } = await loadBuilder();

  applySale(10_000);
  applySale(1000);

  expect(builder.movements).toMatchObject([
    { expiryDate: '2027-03-01', quantityDelta: -10_000, valueDelta: -800 },
    { expiryDate: '2027-06-01', quantityDelta: -1000, valueDelta: -80 },
  ]);
});

test('throws for a product that was not loaded', async () => {
  const { builder } = await loadBuilder();

  expect(() => builder.getProductStock('unknown')).toThrow('Product not found: productId=unknown');
});
