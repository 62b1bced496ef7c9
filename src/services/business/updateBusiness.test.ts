import { createTestContext } from '@test/support/createTestContext';

import { getBusiness } from './getBusiness';
import { updateBusiness } from './updateBusiness';
import { removeVatRate } from './vatRates';
import { createProduct } from '../catalog/createProduct';
import { getProductSummary } from '../catalog/productSummary';

test('a currency change relabels amounts without converting them', async () => {
  const context = await createTestContext();
  const product = await createProduct(context, { name: 'Milk', salePrice: 12550 });

  await updateBusiness(context, { currencyCode: 'TRY' });

  expect(await getProductSummary(context, { productId: product.id })).toMatchObject({ salePrice: 12550 });
});

test('allows another exponent while no amount is stored', async () => {
  const context = await createTestContext();

  await updateBusiness(context, { currencyCode: 'KWD' });

  expect(await getBusiness(context)).toMatchObject({ currencyCode: 'KWD' });
});

test('rejects the removal of a VAT rate that a product uses', async () => {
  const context = await createTestContext();
  await createProduct(context, { name: 'Milk', salePrice: 119, vatRateBasisPoints: 400 });

  await expect(removeVatRate(context, { rateBasisPoints: 400 })).rejects.toMatchObject({
    code: 'vatRateInUse',
  });
});
