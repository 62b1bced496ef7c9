import type { Localization } from '@/i18n/createLocalization';

import { createAccountRow } from './createAccountRow';
import { createLedgerTable } from './createLedgerTable';
import type { ReportRequest } from './ReportRequest';
import type { ServiceContext } from '../../ServiceContext';
import { getTrialBalance } from '../queries/getTrialBalance';
import type { Report, ReportTable } from '../Report';
import { sumFields } from '../sumFields';

/** Returns the entries of request.account or, without one, an index of the accounts and then all entries. */
export async function buildLedgerReport(
  context: ServiceContext,
  { range, account }: ReportRequest,
  { t }: Localization,
): Promise<Report> {
  const allBalances = await getTrialBalance(context, range);
  const balances = account ? allBalances.filter((balance) => balance.account === account) : allBalances;
  const totalRow = sumFields(balances, ['openingBalance', 'debit', 'credit', 'closingBalance']);
  const entryTables = balances.map((balance) => createLedgerTable(context, balance, range, t));
  if (account) {
    return {
      title: `${t('reports.titles.ledger')} · ${t(`reports.accounts.${account}`)}`,
      range,
      keyFigures: { columns: ['closingBalance', 'debit', 'credit'], row: totalRow },
      notices: [],
      tables: entryTables,
    };
  }

  const accountTable: ReportTable = {
    title: t('reports.tables.accounts'),
    subtitle: t('reports.hints.creditSign'),
    labelColumns: ['accountName'],
    figureColumns: ['openingBalance', 'debit', 'credit', 'closingBalance'],
    columnSets: [
      { label: t('reports.columns.balance'), columns: ['closingBalance'] },
      { label: t('reports.columnSets.movement'), columns: ['debit', 'credit'] },
    ],
    rows: balances.map((balance) => ({ ...balance, ...createAccountRow(balance.account, t) })),
    totalRow,
  };
  return {
    title: t('reports.titles.ledger'),
    range,
    keyFigures: {
      columns: ['debit', 'credit', 'difference'],
      row: { ...totalRow, difference: totalRow.debit - totalRow.credit },
    },
    notices: [],
    tables: [accountTable, ...entryTables],
  };
}
