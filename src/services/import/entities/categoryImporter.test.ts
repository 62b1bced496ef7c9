import { createTestContext } from '@test/support/createTestContext';
import { importFile } from '@test/support/importFile';

import { createCategory, listCategories } from '../../catalog/categories';

test('updates the category with the same name in another case', async () => {
  const context = await createTestContext();
  await createCategory(context, { name: 'Dairy', icon: 'milk' });

  await importFile(context, 'Category,Icon,Colour\nDAIRY,,Blue', { entity: 'categories' });

  expect(await listCategories(context)).toMatchObject([{ name: 'Dairy', icon: 'milk', tint: 'blue' }]);
});

test('reports a name that repeats within the file', async () => {
  const result = await importFile(await createTestContext(), 'Category\nDairy\ndairy', {
    entity: 'categories',
  });

  expect(result).toMatchObject({ createdCount: 1, skippedRows: [{ rowNumber: 3, reason: 'duplicateName' }] });
});
