import type { Localization } from '@/i18n/createLocalization';

import { createAccountRow } from './createAccountRow';
import type { ReportRequest } from './ReportRequest';
import { reconcileAccounts } from '../../ledger/reconcileAccounts';
import type { ServiceContext } from '../../ServiceContext';
import { getTrialBalance } from '../queries/getTrialBalance';
import type { Report, ReportTable } from '../Report';
import { sumFields } from '../sumFields';

const FIGURES = [
  'openingDebit',
  'openingCredit',
  'debit',
  'credit',
  'closingDebit',
  'closingCredit',
] as const;

/** Drawers, parties and stock have only a current balance, so this table does not follow the range. */
async function buildReconciliationTable(context: ServiceContext, t: Localization['t']): Promise<ReportTable> {
  const reconciliations = await reconcileAccounts(context);
  return {
    title: t('reports.tables.reconciliation'),
    subtitle: t('reports.asOf', { time: context.clock.getTime() }),
    labelColumns: ['accountName', 'details'],
    figureColumns: ['ledgerBalance', 'subledgerBalance', 'difference'],
    columnSets: [
      { label: t('reports.tables.reconciliation'), columns: ['ledgerBalance', 'subledgerBalance'] },
    ],
    rows: reconciliations.map(({ account, ...balances }) => ({
      ...createAccountRow(account, t),
      ...balances,
      details: t(`reports.subledgers.${account}`),
      difference: balances.ledgerBalance - balances.subledgerBalance,
    })),
  };
}

export async function buildTrialBalanceReport(
  context: ServiceContext,
  { range }: ReportRequest,
  { t }: Localization,
): Promise<Report> {
  const accounts = (await getTrialBalance(context, range)).map((balance) => ({
    ...balance,
    openingDebit: Math.max(balance.openingBalance, 0),
    openingCredit: Math.max(-balance.openingBalance, 0),
    closingDebit: Math.max(balance.closingBalance, 0),
    closingCredit: Math.max(-balance.closingBalance, 0),
  }));
  const totalRow = sumFields(accounts, FIGURES);
  const accountTable: ReportTable = {
    title: t('reports.tables.accounts'),
    labelColumns: ['accountName'],
    figureColumns: [...FIGURES],
    columnSets: [
      { label: t('reports.columnSets.closing'), columns: ['closingDebit', 'closingCredit'] },
      { label: t('reports.columnSets.movement'), columns: ['debit', 'credit'] },
      { label: t('reports.columnSets.opening'), columns: ['openingDebit', 'openingCredit'] },
    ],
    rows: accounts.map((balance) => ({
      ...createAccountRow(balance.account, t),
      ...Object.fromEntries(FIGURES.map((figure) => [figure, balance[figure] || null])),
    })),
    totalRow,
  };
  const reconciliationTable = await buildReconciliationTable(context, t);
  const difference = totalRow.closingDebit - totalRow.closingCredit;
  const isBalanced = difference === 0 && reconciliationTable.rows.every((row) => row.difference === 0);
  return {
    title: t('reports.titles.trialBalance'),
    range,
    keyFigures: {
      columns: ['closingDebit', 'closingCredit', 'difference'],
      row: { ...totalRow, difference },
    },
    notices: [
      isBalanced
        ? { tone: 'green', message: t('reports.notices.balanced') }
        : { tone: 'red', message: t('reports.notices.unbalanced') },
    ],
    tables: accounts.length > 0 ? [accountTable, reconciliationTable] : [],
  };
}
