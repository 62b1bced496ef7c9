import type { Localization } from '@/i18n/createLocalization';

import type { ServiceContext } from '../ServiceContext';
import { buildDailySummaryReport } from './definitions/buildDailySummaryReport';
import { buildEndOfDayReport } from './definitions/buildEndOfDayReport';
import { buildLedgerReport } from './definitions/buildLedgerReport';
import { buildProductSalesReport } from './definitions/buildProductSalesReport';
import { buildProfitAndLossReport } from './definitions/buildProfitAndLossReport';
import { buildStockValueReport } from './definitions/buildStockValueReport';
import { buildTrialBalanceReport } from './definitions/buildTrialBalanceReport';
import { buildVatReport } from './definitions/buildVatReport';
import type { ReportRequest } from './definitions/ReportRequest';
import type { Report } from './Report';

const REPORT_BUILDERS = {
  dailySummary: buildDailySummaryReport,
  endOfDay: buildEndOfDayReport,
  productSales: buildProductSalesReport,
  vat: buildVatReport,
  ledger: buildLedgerReport,
  trialBalance: buildTrialBalanceReport,
  profitAndLoss: buildProfitAndLossReport,
  stockValue: buildStockValueReport,
};

/** Returns the requested report without its empty tables. */
export async function buildReport(
  context: ServiceContext,
  request: ReportRequest,
  localization: Localization,
): Promise<Report> {
  const report = await REPORT_BUILDERS[request.reportId](context, request, localization);
  return { ...report, tables: report.tables.filter((table) => table.rows.length > 0) };
}
