import { createArchiveFile } from '@/services/backup/createArchiveFile';
import { commitRestore, stageRestore, type RestoreSource } from '@/services/backup/restore';
import { createProduct } from '@/services/catalog/createProduct';
import { createCustomer } from '@/services/customers/createCustomer';
import { openServiceContext } from '@/services/session/openServiceContext';
import { openShift } from '@/services/shifts/openShift';

import { createTestPhone, type TestPhone } from './createTestPhone';
import { sellProduct } from './sellProduct';

/** Returns a phone with one product, one customer, and an open shift with a cash sale and a credit sale. */
export async function createTradingPhone(): Promise<TestPhone> {
  const phone = await createTestPhone();
  const { context } = phone;
  const product = await createProduct(context, {
    name: 'Milk',
    salePrice: 119,
    costPrice: 80,
    quantity: 10000,
  });
  const customer = await createCustomer(context, { name: 'Customer A' });
  await openShift(context, { openingFloat: 10000 });
  await sellProduct(context, product);
  await sellProduct(context, product, { method: 'credit', customerId: customer.id });
  return phone;
}

export function createBackup({ context, dependencies }: TestPhone) {
  return createArchiveFile(context, dependencies, { staffDeviceId: null });
}

/** Closes the phone's context and returns the phone with a new one, as after an app restart. */
export async function restartPhone(phone: TestPhone): Promise<TestPhone> {
  await phone.context.database.destroy();
  const { dependencies } = phone;
  return { ...phone, context: { ...(await openServiceContext(dependencies)), clock: dependencies.clock } };
}

export async function restoreBackup(phone: TestPhone, source: RestoreSource): Promise<TestPhone> {
  const { context, dependencies } = phone;
  await commitRestore(context, dependencies, await stageRestore(context, dependencies, source));
  return restartPhone(phone);
}
