import { createTestContext } from '@test/support/createTestContext';

import { archiveCategory, createCategory, listCategories, updateCategory } from './categories';
import { createProduct } from './createProduct';
import { moveCategory } from './moveCategory';

async function createCategoryFixture() {
  const context = await createTestContext();
  await createCategory(context, { name: 'İçecek' });
  const { id: categoryId } = await createCategory(context, { name: 'Dairy', icon: 'milk', tint: 'blue' });
  const listNames = async () => (await listCategories(context)).map((category) => category.name);
  return { context, categoryId, listNames };
}

test('rejects a new name that differs only in case and accents', async () => {
  const { context } = await createCategoryFixture();

  await expect(createCategory(context, { name: 'icecek' })).rejects.toMatchObject({
    code: 'categoryNameInUse',
  });
});

test('renames a category to another spelling of its own name', async () => {
  const { context, categoryId, listNames } = await createCategoryFixture();

  await updateCategory(context, { categoryId, name: 'DAIRY', icon: null, tint: 'red' });

  expect(await listNames()).toEqual(['İçecek', 'DAIRY']);
});

test('rejects renaming to the name of another category', async () => {
  const { context, categoryId } = await createCategoryFixture();

  const result = updateCategory(context, { categoryId, name: 'İçecek', icon: null, tint: 'red' });

  await expect(result).rejects.toMatchObject({ code: 'categoryNameInUse' });
});

test('gives a product its icon and tint', async () => {
  const { context, categoryId } = await createCategoryFixture();

  expect(await createProduct(context, { name: 'Butter', salePrice: 100, categoryId })).toMatchObject({
    icon: 'milk',
    tint: 'blue',
  });
});

test('archives an empty category', async () => {
  const { context, categoryId, listNames } = await createCategoryFixture();

  await archiveCategory(context, { categoryId });

  expect(await listNames()).toEqual(['İçecek']);
});

test('refuses to archive a category with an active product', async () => {
  const { context, categoryId } = await createCategoryFixture();
  await createProduct(context, { name: 'Butter', salePrice: 100, categoryId });

  await expect(archiveCategory(context, { categoryId })).rejects.toMatchObject({ code: 'categoryNotEmpty' });
});

test.each([
  [-1, ['Dairy', 'İçecek']],
  [1, ['İçecek', 'Dairy']],
])('moving the last category by %i gives %j', async (offset, expectedNames) => {
  const { context, categoryId, listNames } = await createCategoryFixture();

  await moveCategory(context, { categoryId, offset });

  expect(await listNames()).toEqual(expectedNames);
});
