import { skipUnnamedRows, type Importer, type StoredEntity } from './Importer';
import { getNameKey, matchRecords } from './matchRecords';
import { createCustomer } from '../../customers/createCustomer';
import { updateCustomer } from '../../customers/updateCustomer';
import { appendPartyTransaction } from '../../parties/appendPartyTransaction';
import type { TransactionContext } from '../../writePath/runInTransaction';
import type { ImportRecord } from '../values/fieldParsers';

/** Ignores punctuation, and the leading zeros that a spreadsheet drops. */
function getPhoneKey({ phone = '' }: { phone?: string }): string {
  const digits = phone.replace(/\D/g, '').replace(/^0+/, '');
  return digits && `phone:${digits}`;
}

function haveDifferentPhones(record: ImportRecord, customer: StoredEntity): boolean {
  const [recordKey, customerKey] = [record, customer].map(getPhoneKey);
  return recordKey !== '' && customerKey !== '' && recordKey !== customerKey;
}

/** A balance with any history is never changed, so an old list cannot undo payments or repeat a debt. */
async function updateMatchedCustomer(
  transaction: TransactionContext,
  match: StoredEntity,
  record: ImportRecord,
) {
  const customerId = match.id;
  const phone = getPhoneKey(record) === getPhoneKey(match) ? undefined : record.phone;
  await updateCustomer(transaction, { ...record, phone, customerId });
  if (!record.openingBalance) return;
  const storedBalance = await transaction.database
    .selectFrom('partyBalance')
    .select('balance')
    .where('partyId', '=', customerId)
    .executeTakeFirst();
  if (storedBalance) return;
  await appendPartyTransaction(transaction, {
    type: 'customerOpeningBalance',
    partyType: 'customer',
    partyId: customerId,
    amount: record.openingBalance,
    offsetAccount: 'openingEquity',
  });
}

/** Matches by phone number, then name. */
export const customerImporter: Importer = {
  async planRows({ database }, records) {
    const customers = await database
      .selectFrom('customer')
      .select(['id', 'name', 'phone'])
      .where('isArchived', '=', 0)
      .execute();
    return skipUnnamedRows(
      matchRecords(records, customers, {
        keySelectors: [getPhoneKey, getNameKey],
        areDistinct: haveDifferentPhones,
      }),
    );
  },

  async saveRows(transaction, rows) {
    for (const { record, match } of rows) {
      if (match) await updateMatchedCustomer(transaction, match, record);
      else await createCustomer(transaction, { ...record, name: record.name ?? '' });
    }
  },

  rowsPerChunk: 50,
};
