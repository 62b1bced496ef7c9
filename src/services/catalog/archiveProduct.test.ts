import { range } from 'es-toolkit/math';

import { createProductFixture } from '@test/support/createProductFixture';
import { getAccountBalances } from '@test/support/getAccountBalances';

import { archiveProduct, reactivateProduct } from './archiveProduct';
import { archiveCategory, createCategory } from './categories';
import { createProduct, createProducts } from './createProduct';
import { listProducts } from './listProducts';
import { updateProduct } from './updateProduct';

describe('archiveProduct', () => {
  test('removes the product from the list', async () => {
    const { context, productId } = await createProductFixture();

    await archiveProduct(context, { productId });

    expect((await listProducts(context, {})).rows).toEqual([]);
  });

  test('writes off the stock on hand', async () => {
    const { context, productId } = await createProductFixture();

    await archiveProduct(context, { productId });

    expect(await getAccountBalances(context)).toEqual({ inventoryLoss: 800, openingEquity: -800 });
  });

  test('counts negative stock to zero', async () => {
    const { context, productId, readProduct } = await createProductFixture({ quantity: -3000 });

    await archiveProduct(context, { productId });

    expect(await readProduct()).toMatchObject({ quantity: 0, costs: { stockValue: 0 } });
  });
});

describe('reactivateProduct', () => {
  test('lists the product again, with no stock', async () => {
    const { context, productId } = await createProductFixture();
    await archiveProduct(context, { productId });

    await reactivateProduct(context, { productId });

    expect((await listProducts(context, {})).rows).toMatchObject([{ id: productId, quantity: 0 }]);
  });

  test('drops only the barcode that another product has taken', async () => {
    const { context, productId, readProduct } = await createProductFixture({
      barcodes: [{ code: 'A1' }, { code: 'A2' }],
    });
    await archiveProduct(context, { productId });
    await createProduct(context, { name: 'Cola', salePrice: 95, barcodes: [{ code: 'A1' }] });

    await reactivateProduct(context, { productId });

    expect(await readProduct()).toMatchObject({ barcodes: [{ code: 'A2' }] });
  });

  test('clears a category that was deleted meanwhile', async () => {
    const { context, productId, readProduct } = await createProductFixture();
    const { id: categoryId } = await createCategory(context, { name: 'Dairy' });
    await updateProduct(context, { productId, categoryId });
    await archiveProduct(context, { productId });
    await archiveCategory(context, { categoryId });

    await reactivateProduct(context, { productId });

    expect(await readProduct()).toMatchObject({ categoryId: null });
  });

  test('is refused at the free product limit', async () => {
    const { context, productId } = await createProductFixture();
    await archiveProduct(context, { productId });
    await createProducts(
      context,
      range(100).map((index) => ({ name: `Product ${index}`, salePrice: 100 })),
    );

    await expect(reactivateProduct(context, { productId })).rejects.toMatchObject({
      code: 'productLimitReached',
    });
  });
});
