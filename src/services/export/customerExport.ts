import { sql, type SqlBool } from 'kysely';

import { EXPORT_PAGE_SIZE, type CsvExport } from './CsvExport';
import { createRowCountEstimator } from './progressEstimators';
import type { ServiceContext } from '../ServiceContext';

function listCustomerPage({ database }: ServiceContext, { searchText, id } = { searchText: '', id: '' }) {
  return database
    .selectFrom('customer')
    .leftJoin('partyBalance', 'partyBalance.partyId', 'customer.id')
    .selectAll('customer')
    .select('balance')
    .where('isArchived', '=', 0)
    .where(sql<SqlBool>`(searchText, id) > (${searchText}, ${id})`)
    .orderBy('searchText')
    .orderBy('id')
    .limit(EXPORT_PAGE_SIZE)
    .execute();
}

export const customerExport: CsvExport<Awaited<ReturnType<typeof listCustomerPage>>[number]> = {
  listPage: listCustomerPage,
  createProgressEstimator: (context) => createRowCountEstimator(context, 'customer'),
  listColumns: ({ t, formatAmount }) => [
    [t('importExport.fields.name'), (row) => row.name],
    [t('importExport.fields.phone'), (row) => row.phone],
    [t('importExport.fields.openingBalance'), (row) => formatAmount(row.balance ?? 0)],
    [t('importExport.fields.creditLimit'), (row) => formatAmount(row.creditLimit)],
    [t('importExport.fields.note'), (row) => row.note],
  ],
};
