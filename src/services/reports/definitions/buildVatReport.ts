import type { Localization } from '@/i18n/createLocalization';

import { createVatRateTable, VAT_FIGURES } from './createVatRateTable';
import { groupRows } from './groupRows';
import type { ReportRequest } from './ReportRequest';
import type { ServiceContext } from '../../ServiceContext';
import { getVatSummary } from '../queries/getVatSummary';
import type { Report } from '../Report';
import { sumFields } from '../sumFields';

export async function buildVatReport(
  context: ServiceContext,
  { range }: ReportRequest,
  { t }: Localization,
): Promise<Report> {
  const { outputRates, inputRates, dailyOutputRates, ...totals } = await getVatSummary(context, range);
  return {
    title: t('reports.titles.vat'),
    range,
    keyFigures: { columns: ['vatDue', 'outputVat', 'inputVat'], row: totals },
    notices: totals.vatDue < 0 ? [{ tone: 'blue', message: t('reports.notices.vatInCredit') }] : [],
    tables: [
      createVatRateTable(t('reports.tables.salesByVatRate'), outputRates),
      createVatRateTable(t('reports.tables.purchasesByVatRate'), inputRates),
      {
        ...createVatRateTable(t('reports.tables.salesByDay'), outputRates),
        labelColumns: ['businessDate', 'vatRateBasisPoints'],
        rows: groupRows(dailyOutputRates, 'businessDate', (rates) => sumFields(rates, VAT_FIGURES)),
      },
    ],
  };
}
