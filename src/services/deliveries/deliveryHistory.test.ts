import { createTestParty } from '@test/support/createTestParty';

import { listDeliveries } from './deliveryHistory';
import { recordDelivery } from './recordDelivery';
import { recordSupplierReturn } from './recordSupplierReturn';
import { createProduct } from '../catalog/createProduct';
import { writeLocalValue } from '../localValues';
import { IS_STAFF_MODE_ACTIVE } from '../session/role';

test("lists one supplier's deliveries and returns, newest first", async () => {
  const { context, partyId: supplierId } = await createTestParty('supplier', 0);
  const product = await createProduct(context, { name: 'Cola', salePrice: 95, costPrice: 40 });
  const lines = [{ productId: product.id, quantity: 1000 }];
  await recordDelivery(context, { supplierId, lines });
  await recordDelivery(context, { lines });
  await recordSupplierReturn(context, { supplierId, lines });

  const { rows } = await listDeliveries(context, { supplierId });

  expect(rows).toMatchObject([
    { type: 'supplierReturn', netTotal: -40 },
    { type: 'delivery', netTotal: 40 },
  ]);
});

test('hides deliveries from the staff role', async () => {
  const { context } = await createTestParty('supplier', 0);
  await writeLocalValue(context, IS_STAFF_MODE_ACTIVE, true);

  await expect(listDeliveries(context, {})).rejects.toMatchObject({ code: 'ownerRoleRequired' });
});
