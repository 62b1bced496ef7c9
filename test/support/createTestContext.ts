import { openDatabase } from '@/database/openDatabase';
import type { CurrencyCode } from '@/domain/currency';
import { createBusiness } from '@/services/business/createBusiness';
import { createIdGenerator } from '@/services/createIdGenerator';
import { setIsPro } from '@/services/license/proStatus';
import type { ServiceContext } from '@/services/ServiceContext';
import { createFakeClock } from '@dev/fakeClock';
import { openNodeSqliteConnection } from '@dev/node/createNodeSqliteDriver';
import { nodeCrypto } from '@dev/node/nodeCrypto';

export const TEST_START_TIME = Date.parse('2027-01-15T10:00:00Z');

export interface TestBusinessOptions {
  currencyCode?: CurrencyCode;
  defaultVatRateBasisPoints?: number;
  isPro?: boolean;
}

export async function createTestBusiness(context: ServiceContext, options: TestBusinessOptions) {
  const { currencyCode = 'EUR', defaultVatRateBasisPoints = 0, isPro = false } = options;
  await createBusiness(context, { name: 'Test shop', currencyCode, defaultVatRateBasisPoints });
  await setIsPro(context, isPro);
}

/** Returns a business on an in-memory database. executedStatements logs every SQL statement. */
export async function createTestContext(options: TestBusinessOptions = {}) {
  const connection = openNodeSqliteConnection(':memory:');
  const executedStatements: string[] = [];
  const database = await openDatabase({
    ...connection,
    query(statement, parameters) {
      executedStatements.push(statement);
      return connection.query(statement, parameters);
    },
  });
  const clock = createFakeClock(TEST_START_TIME);
  const generateId = createIdGenerator(clock, nodeCrypto);
  const context = { database, clock, generateId, deviceId: generateId(), executedStatements };
  await createTestBusiness(context, options);
  return context;
}
