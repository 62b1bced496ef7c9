import * as fc from 'fast-check';

import { DELIVERY_METHODS } from '@/domain/deliveryPricing';
import { createProducts } from '@/services/catalog/createProduct';
import { recordDelivery } from '@/services/deliveries/recordDelivery';
import { recordSupplierReturn } from '@/services/deliveries/recordSupplierReturn';
import { verifyIntegrity } from '@/services/ledger/verifyIntegrity';
import { changePrices } from '@/services/pricing/changePrices';
import { undoPriceChange } from '@/services/pricing/undoPriceChange';
import { openShift } from '@/services/shifts/openShift';
import { addCountedQuantity } from '@/services/stockCounts/countedQuantity';
import { postStockCountDraft } from '@/services/stockCounts/postStockCountDraft';
import { createTestParty } from '@test/support/createTestParty';
import { sellProduct } from '@test/support/sellProduct';

const COMMANDS = {
  recordDelivery: (context, input) => recordDelivery(context, { ...input, lines: [input] }),
  recordSupplierReturn: (context, input) => recordSupplierReturn(context, { ...input, lines: [input] }),
  sellProduct: (context, { productId, quantity }) =>
    sellProduct(context, { id: productId, salePrice: 5000 }, { quantity }),
  addCountedQuantity,
  postCount: async (context, input) => {
    await addCountedQuantity(context, input);
    await postStockCountDraft(context);
  },
  changePrices: (context) =>
    changePrices(context, { scope: {}, rule: { type: 'margin', value: 2500, roundingStep: 5 } }),
  undoPriceChange: (context) => undoPriceChange(context),
};

const stepArbitrary = fc.record({
  commandName: fc.constantFrom(...Object.keys(COMMANDS)),
  productIndex: fc.nat(2),
  quantity: fc.integer({ min: 1, max: 20_000 }),
  unitCost: fc.option(fc.nat(9999)),
  expiryDate: fc.constantFrom(null, '2027-02-01', '2027-03-01'),
  method: fc.constantFrom(...DELIVERY_METHODS),
  isVatIncluded: fc.boolean(),
});

test('keeps every invariant through any sequence of purchasing commands and sales', async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 25 }), async (steps) => {
    const { context, partyId: supplierId } = await createTestParty('supplier', 1000);
    const productIds = await createProducts(context, [
      { name: 'Cola', salePrice: 95, costPrice: 41, vatRateBasisPoints: 2100 },
      {
        name: 'Cheese',
        salePrice: 1299,
        costPrice: 873,
        vatRateBasisPoints: 400,
        unit: 'kg',
        quantity: 5000,
      },
      { name: 'Rice', salePrice: 150, quantity: -2000 },
    ]);
    await openShift(context, { openingFloat: 10_000 });

    for (const { commandName, productIndex, ...input } of steps) {
      context.clock.advanceTime(1000);
      await COMMANDS[commandName](context, { ...input, supplierId, productId: productIds[productIndex] });
    }

    expect(await verifyIntegrity(context)).toEqual([]);
  });
  await fc.assert(property, { numRuns: 10 });
});
