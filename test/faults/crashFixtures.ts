import { renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createArchiveFile } from '@/services/backup/createArchiveFile';
import { createCustomer } from '@/services/customers/createCustomer';
import type { ServiceContext } from '@/services/ServiceContext';
import { openShift } from '@/services/shifts/openShift';
import { createChangeSet } from '@/services/sync/createChangeSet';
import { createSeededRandom } from '@dev/createSeededRandom';

import { importProductCsv } from '../../bench/datasets/importProductCsv';
import { recordRandomSale } from '../../bench/datasets/recordRandomSale';
import { buildProductCsv, drawProducts } from '../../bench/datasets/sampleData';
import { createOwnerPhone, createStaffPhone } from '../../bench/phones';

export async function loadSaleSource(context: ServiceContext) {
  const products = await context.database.selectFrom('product').selectAll().execute();
  const customers = await context.database.selectFrom('customer').select('id').execute();
  return {
    context,
    random: createSeededRandom(1),
    products,
    customerIds: customers.map((customer) => customer.id),
  };
}

async function recordSales(context: ServiceContext, saleCount: number) {
  const source = await loadSaleSource(context);
  for (let saleIndex = 0; saleIndex < saleCount; saleIndex += 1) await recordRandomSale(source);
}

/** Writes an owner's phone, an older backup of it, a product list and a staff phone's change set. */
export async function writeCrashFixtures(fixtureDirectory: string) {
  const getPath = (name: string) => path.join(fixtureDirectory, name);
  const owner = await createOwnerPhone(getPath('owner'));
  await importProductCsv(owner.context, buildProductCsv(drawProducts(createSeededRandom(1), 30)));
  await createCustomer(owner.context, { name: 'Customer A' });
  await openShift(owner.context, { openingFloat: 10_000 });
  await recordSales(owner.context, 20);
  const backup = await createArchiveFile(owner.context, owner.dependencies, { staffDeviceId: null });
  renameSync(backup.uri, getPath('backup.zip'));
  await recordSales(owner.context, 5);

  const staff = await createStaffPhone(owner, getPath('staff'));
  await openShift(staff.context, { openingFloat: 5000 });
  await recordSales(staff.context, 30);
  writeFileSync(
    getPath('changes.zip'),
    await createChangeSet(staff.context, staff.dependencies.crypto, {
      recipientDeviceId: owner.context.deviceId,
    }),
  );
  writeFileSync(getPath('products.csv'), buildProductCsv(drawProducts(createSeededRandom(2), 600)));
  await Promise.all([owner, staff].map(({ context }) => context.database.destroy()));
}
