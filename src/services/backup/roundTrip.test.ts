import { without } from 'es-toolkit/array';
import fc from 'fast-check';

import { DERIVED_TABLE_DEFINITIONS } from '@/database/derivedTableDefinitions';
import { MILLISECONDS_PER_DAY } from '@/domain/calendarDate';
import { CASH_IN_REASONS } from '@/domain/cashMovement';
import { createTestLocalization } from '@test/support/createTestLocalization';
import { createEmptyPhone, createTestPhone } from '@test/support/createTestPhone';
import { createBackup, restoreBackup } from '@test/support/restoreBackup';
import { sellProduct } from '@test/support/sellProduct';

import { ARCHIVE_TABLES } from './archive/archiveTables';
import { createProduct } from '../catalog/createProduct';
import { createCustomer } from '../customers/createCustomer';
import { recordCustomerPayment } from '../customers/recordCustomerPayment';
import { recordDelivery } from '../deliveries/recordDelivery';
import { verifyIntegrity } from '../ledger/verifyIntegrity';
import { setIsPro } from '../license/proStatus';
import { buildReport } from '../reports/buildReport';
import { listReportIds } from '../reports/reportAccess';
import { refundSale } from '../sales/refundSale';
import { voidSale } from '../sales/voidSale';
import { closeShift } from '../shifts/closeShift';
import { openShift } from '../shifts/openShift';
import { recordCashMovement } from '../shifts/recordCashMovement';
import { recordStockCount } from '../stock/recordStockCount';
import { createSupplier } from '../suppliers/createSupplier';

const COMMANDS = {
  sell: ({ context, product }, { quantity }) => sellProduct(context, product, { quantity }),
  async refund({ context, product }, { quantity }) {
    const { documentId: saleId } = await sellProduct(context, product, { quantity: 2 * quantity });
    await refundSale(context, { saleId, lines: [{ lineNumber: 1, quantity }], method: 'card' });
  },
  async void({ context, product }, { quantity }) {
    await voidSale(context, { saleId: (await sellProduct(context, product, { quantity })).documentId });
  },
  async payDebt({ context, product, customerId }, { quantity }) {
    await sellProduct(context, product, { quantity, method: 'credit', customerId });
    await recordCustomerPayment(context, { customerId, amount: 1, method: 'cash' });
  },
  receiveDelivery: ({ context, product, supplierId }, { quantity, amount }) =>
    recordDelivery(context, {
      supplierId,
      method: 'credit',
      lines: [{ productId: product.id, quantity, unitCost: amount, expiryDate: '2027-03-01' }],
    }),
  countStock: ({ context, product }, { quantity }) =>
    recordStockCount(context, { lines: [{ productId: product.id, countedQuantity: quantity }] }),
  addCash: ({ context }, { amount, text }) =>
    recordCashMovement(context, { type: 'cashIn', reason: CASH_IN_REASONS[0], amount, note: text }),
  addProduct: ({ context }, { amount, text }) =>
    createProduct(context, {
      name: `a"b;c${text}`,
      salePrice: amount,
      barcodes: [{ code: context.generateId().slice(-12) }],
    }),
  async startNextDay({ context }, { amount }) {
    await closeShift(context, { countedCash: amount });
    context.clock.advanceTime(MILLISECONDS_PER_DAY);
    await openShift(context, { openingFloat: 10000 });
  },
};

const stepArbitrary = fc.record({
  commandName: fc.constantFrom(...Object.keys(COMMANDS)),
  quantity: fc.integer({ min: 100, max: 9000 }),
  amount: fc.integer({ min: 1, max: 100_000 }),
  text: fc.string({
    unit: fc.oneof(
      fc.constantFrom('\n', '],\n[', '\\', 'İ', 'أرز', '🥖'),
      fc.string({ unit: 'grapheme', maxLength: 1 }),
    ),
  }),
});

async function createPhoneWithHistory(steps) {
  const phone = await createTestPhone({ defaultVatRateBasisPoints: 2100 });
  const { context } = phone;
  const shop = {
    context,
    product: await createProduct(context, {
      name: 'Cheese',
      unit: 'kg',
      salePrice: 1299,
      costPrice: 700,
      quantity: 5000,
    }),
    customerId: (await createCustomer(context, { name: 'Customer A', phone: '0555 123' })).id,
    supplierId: (await createSupplier(context, { name: 'Supplier A' })).id,
  };
  await openShift(context, { openingFloat: 10000 });
  for (const step of steps) await COMMANDS[step.commandName](shop, step);
  return phone;
}

/** Returns every report and every table, except the three tables that record the new device. */
async function readBooks(context) {
  const tables = [...ARCHIVE_TABLES, ...DERIVED_TABLE_DEFINITIONS.map(({ table }) => table)];
  const books = {};
  for (const table of without(tables, 'device', 'business', 'changeLog')) {
    books[table] = await context.database.selectFrom(table).selectAll().execute();
  }
  await setIsPro(context, true);
  const range = { startDate: '2027-01-01', endDate: '2027-02-28' };
  for (const reportId of listReportIds(true)) {
    books[`${reportId}Report`] = JSON.stringify(
      await buildReport(context, { reportId, range }, createTestLocalization()),
    );
  }
  return books;
}

test('restoring a backup of any history gives the same documents and reports', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 30, size: 'max' }), async (steps) => {
      const phone = await createPhoneWithHistory(steps);

      const { context } = await restoreBackup(await createEmptyPhone(), { file: await createBackup(phone) });

      expect(await readBooks(context)).toEqual(await readBooks(phone.context));
      expect(await verifyIntegrity(context)).toEqual([]);
    }),
    { numRuns: 10, endOnFailure: true },
  );
});
