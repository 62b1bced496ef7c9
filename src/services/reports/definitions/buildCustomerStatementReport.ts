import { sumBy } from 'es-toolkit/math';

import type { Localization } from '@/i18n/createLocalization';

import { createDocumentRow, DOCUMENT_LABEL_COLUMNS } from './createDocumentRow';
import { getCurrentDate } from '../../getCurrentDate';
import type { ServiceContext } from '../../ServiceContext';
import { getCustomerStatement } from '../queries/getCustomerStatement';
import type { Report } from '../Report';

export async function buildCustomerStatementReport(
  context: ServiceContext,
  customerId: string,
  { t }: Localization,
): Promise<Report> {
  const { customer, entries } = await getCustomerStatement(context, customerId);
  const rows = entries.map(({ amount, balance, ...header }) => ({
    ...createDocumentRow({ ...header, partyName: null }, t),
    chargedAmount: amount > 0 ? amount : null,
    creditedAmount: amount < 0 ? -amount : null,
    balance,
  }));
  const chargedAmount = sumBy(rows, (row) => row.chargedAmount ?? 0);
  const creditedAmount = sumBy(rows, (row) => row.creditedAmount ?? 0);
  const totalRow = { chargedAmount, creditedAmount, balance: customer.balance };
  const openingRow = {
    description: t('reports.columns.openingBalance'),
    balance: customer.balance - chargedAmount + creditedAmount,
  };
  const endDate = getCurrentDate(context.clock);
  return {
    title: t('reports.titles.statement', { name: customer.name }),
    range: { startDate: entries[0]?.localTime.slice(0, 10) ?? endDate, endDate },
    keyFigures: { columns: ['balance', 'chargedAmount', 'creditedAmount'], row: totalRow },
    notices: customer.balance < 0 ? [{ tone: 'blue', message: t('reports.notices.customerInCredit') }] : [],
    tables: [
      {
        title: customer.name,
        subtitle: customer.phone,
        labelColumns: DOCUMENT_LABEL_COLUMNS,
        figureColumns: ['chargedAmount', 'creditedAmount', 'balance'],
        rows: openingRow.balance === 0 ? rows : [openingRow, ...rows],
        totalRow,
      },
    ],
  };
}
