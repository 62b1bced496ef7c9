import { without } from 'es-toolkit/array';
import fc from 'fast-check';

import { DERIVED_TABLE_DEFINITIONS } from '@/database/derivedTableDefinitions';
import { runRandomCommands } from '@test/simulation/randomCommands';
import { createTestLocalization } from '@test/support/createTestLocalization';
import { createEmptyPhone, createTestPhone } from '@test/support/createTestPhone';
import { createBackup, createTradingPhone, restoreBackup } from '@test/support/restoreBackup';
import { sellProduct } from '@test/support/sellProduct';

import { ARCHIVE_TABLES } from './archive/archiveTables';
import { createProduct } from '../catalog/createProduct';
import { verifyIntegrity } from '../ledger/verifyIntegrity';
import { setIsPro } from '../license/proStatus';
import { buildReport } from '../reports/buildReport';
import { listReportIds } from '../reports/reportAccess';

const REPORT_RANGE = { startDate: '2027-01-01', endDate: '2027-02-28' };
const ALL_TABLES = [...ARCHIVE_TABLES, ...DERIVED_TABLE_DEFINITIONS.map(({ table }) => table)];

/** Omits the three tables that record the new device. */
function readTables({ database }) {
  const tables = without(ALL_TABLES, 'device', 'business', 'changeLog');
  return Promise.all(tables.map((table) => database.selectFrom(table).selectAll().execute()));
}

/** Returns the reports without their functions, which would compare by identity. */
async function buildReports(context) {
  const requests = listReportIds(true).map((reportId) => ({ reportId, range: REPORT_RANGE }));
  const localization = createTestLocalization();
  const reports = await Promise.all(requests.map((request) => buildReport(context, request, localization)));
  return JSON.parse(JSON.stringify(reports));
}

/** Returns the context of a new Pro phone with the data and the time of phone. */
async function restoreOnNewPhone(phone) {
  const newPhone = await createEmptyPhone();
  newPhone.context.clock.setTime(phone.context.clock.getTime());
  const { context } = await restoreBackup(newPhone, { file: await createBackup(phone) });
  await setIsPro(context, true);
  return context;
}

describe.each(fc.sample(fc.nat(), 4))('restoring a backup of the random history with seed %i', (seed) => {
  let sourceContext;
  let restoredContext;

  beforeAll(async () => {
    const phone = await createTestPhone({ defaultVatRateBasisPoints: 2100, isPro: true });
    await runRandomCommands(phone.context, { seed, commandCount: 100 });
    sourceContext = phone.context;
    restoredContext = await restoreOnNewPhone(phone);
  });

  test('gives the same table rows', async () => {
    expect(await readTables(restoredContext)).toEqual(await readTables(sourceContext));
  });

  test('gives the same reports', async () => {
    expect(await buildReports(restoredContext)).toEqual(await buildReports(sourceContext));
  });

  test('keeps every invariant', async () => {
    expect(await verifyIntegrity(restoredContext)).toEqual([]);
  });
});

test('restoring a backup keeps any text unchanged', async () => {
  const examples = [[['=1+1', '<b>x</b>', '100%', 'true', 'a"b;c', '\\', '],\n[', 'İ أرز 🥖']]];
  const nameArbitrary = fc.string({ unit: 'binary' }).map((text) => `A${text}`);

  await fc.assert(
    fc.asyncProperty(fc.array(nameArbitrary), async (names) => {
      const phone = await createTradingPhone();
      for (const name of names) {
        await sellProduct(phone.context, await createProduct(phone.context, { name, salePrice: 100 }));
      }

      const context = await restoreOnNewPhone(phone);

      expect(await readTables(context)).toEqual(await readTables(phone.context));
    }),
    { numRuns: 4, examples },
  );
});
