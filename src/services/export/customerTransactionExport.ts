import { sql, type SqlBool } from 'kysely';

import { EXPORT_PAGE_SIZE, type CsvExport } from './CsvExport';
import { createRowCountEstimator } from './progressEstimators';
import type { ServiceContext } from '../ServiceContext';

const START_CURSOR = { partyId: '', occurredAt: 0, id: '', balance: 0 };

/** Lists each customer's transactions in time order, with the balance after each. */
async function listTransactionPage({ database }: ServiceContext, lastRow = START_CURSOR) {
  const sortKey = sql`partyId, partyHistory.occurredAt, partyHistory.documentId`;
  const rows = await database
    .selectFrom('partyHistory')
    .crossJoin('customer')
    .innerJoin('document', 'document.id', 'partyHistory.documentId')
    .leftJoin('sale', 'sale.documentId', 'document.id')
    .selectAll('document')
    .select(['partyId', 'amount', 'method', 'receiptNumber', 'customer.name', 'customer.phone'])
    .whereRef('customer.id', '=', 'partyId')
    .where(sql<SqlBool>`(${sortKey}) > (${lastRow.partyId}, ${lastRow.occurredAt}, ${lastRow.id})`)
    .orderBy(sortKey)
    .limit(EXPORT_PAGE_SIZE)
    .execute();

  const balances = new Map([[lastRow.partyId, lastRow.balance]]);
  return rows.map((row) => {
    const balance = (balances.get(row.partyId) ?? 0) + row.amount;
    balances.set(row.partyId, balance);
    return { ...row, balance };
  });
}

export const customerTransactionExport: CsvExport<Awaited<ReturnType<typeof listTransactionPage>>[number]> = {
  listPage: listTransactionPage,
  createProgressEstimator: (context) => createRowCountEstimator(context, 'partyTransaction'),
  listColumns: ({ t, formatAmount, formatTimestamp, formatDocumentType }) => [
    [t('sales.customer'), (row) => row.name],
    [t('importExport.fields.phone'), (row) => row.phone],
    [t('importExport.columns.date'), formatTimestamp],
    [t('importExport.columns.type'), (row) => formatDocumentType(row.type)],
    [t('sales.receipt'), (row) => row.receiptNumber],
    [t('common.paymentMethod'), (row) => row.method && t(`common.paymentMethods.${row.method}`)],
    [t('importExport.columns.amount'), (row) => formatAmount(row.amount)],
    [t('importExport.columns.balance'), (row) => formatAmount(row.balance)],
    [t('common.note'), (row) => row.note],
  ],
};
