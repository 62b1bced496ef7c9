import { createProduct } from '@/services/catalog/createProduct';
import type { ProductInput } from '@/services/catalog/productInputSchema';
import { createCustomer } from '@/services/customers/createCustomer';
import { openShift } from '@/services/shifts/openShift';

import { createOwnerPhone, joinStaffPhone, syncPhones } from './phoneActions';

/** Returns synced owner and staff phones, each with a float of 100.00, 10 units of milk and a debtor of 20.00. */
export async function createTwoPhones(productFields: Partial<ProductInput> = {}) {
  const owner = await createOwnerPhone();
  const { clock } = owner.environment;
  const product = await createProduct(owner, {
    name: 'Milk',
    salePrice: 200,
    costPrice: 100,
    quantity: 10_000,
    ...productFields,
  });
  const customer = await createCustomer(owner, { name: 'Customer A', openingBalance: 2000 });
  await openShift(owner, { openingFloat: 10_000 });
  const staff = await joinStaffPhone(owner);
  await openShift(staff, { openingFloat: 10_000 });
  await syncPhones(staff, owner);
  clock.advanceTime(60_000);
  return { owner, staff, clock, product, productId: product.id, customerId: customer.id };
}
