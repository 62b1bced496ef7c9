import type { Localization } from '@/i18n/createLocalization';

import { calculateShare } from './calculateShare';
import { createAccountRow } from './createAccountRow';
import { listUncostedNotices } from './listUncostedNotices';
import type { ReportRequest } from './ReportRequest';
import type { ServiceContext } from '../../ServiceContext';
import { getDailySummary } from '../queries/getDailySummary';
import { getProfitAndLoss, type ResultLine } from '../queries/getProfitAndLoss';
import type { Report } from '../Report';

export async function buildProfitAndLossReport(
  context: ServiceContext,
  { range }: ReportRequest,
  { t }: Localization,
): Promise<Report> {
  const { salesLines, costLines, otherLines, ...totals } = await getProfitAndLoss(context, range);
  const createSection = (lines: ResultLine[], total: keyof typeof totals) => [
    ...lines.map(({ account, amount }) => ({ ...createAccountRow(account, t), amount })),
    { accountName: t(`reports.columns.${total}`), amount: totals[total], isTotal: true },
  ];
  const rows = [
    ...createSection(salesLines, 'netSales'),
    ...createSection(costLines, 'grossProfit'),
    ...createSection(otherLines, 'netProfit'),
  ].map((row) => ({ ...row, salesShare: calculateShare(row.amount, totals.netSales) }));
  return {
    title: t('reports.titles.profitAndLoss'),
    range,
    keyFigures: { columns: ['netProfit', 'netSales', 'grossProfit'], row: totals },
    notices: listUncostedNotices(await getDailySummary(context, range), t),
    tables: [
      {
        title: t('reports.tables.incomeAndCosts'),
        subtitle: t('reports.hints.incomeAndCosts'),
        labelColumns: ['accountName'],
        figureColumns: ['amount', 'salesShare'],
        rows: rows.every((row) => row.isTotal) ? [] : rows,
      },
    ],
  };
}
