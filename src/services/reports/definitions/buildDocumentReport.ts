import type { Localization } from '@/i18n/createLocalization';

import { createAccountRow } from './createAccountRow';
import { createDocumentRow } from './createDocumentRow';
import type { ServiceContext } from '../../ServiceContext';
import { formatReportValue } from '../formatReportValue';
import { getDocumentDetail } from '../queries/getDocumentDetail';
import type { Report, ReportTable } from '../Report';
import { sumFields } from '../sumFields';

/** Describes a document that has no screen of its own, such as a cash movement or a stock count. */
export async function buildDocumentReport(
  context: ServiceContext,
  documentId: string,
  localization: Localization,
): Promise<Report> {
  const { t } = localization;
  const { header, range, entries, movements } = await getDocumentDetail(context, { documentId });
  const documentRow = createDocumentRow(header, t);
  const summary = [formatReportValue(documentRow, 'localTime', localization), documentRow.details];
  const totalRow = sumFields(entries, ['debit', 'credit']);
  const tables: ReportTable[] = [
    {
      title: t('reports.tables.entries'),
      labelColumns: ['accountName'],
      figureColumns: ['debit', 'credit'],
      rows: entries.map(({ account, debit, credit }) => ({
        ...createAccountRow(account, t),
        debit: debit || null,
        credit: credit || null,
      })),
      totalRow,
    },
    {
      title: t('reports.tables.byProduct'),
      labelColumns: ['productName'],
      figureColumns: ['quantity', 'stockValue'],
      rows: movements.map((row) => ({ ...row, link: { type: 'product', productId: row.productId } })),
    },
  ];
  return {
    title: t(`common.documentTypes.${header.documentType}`),
    range,
    keyFigures: { columns: ['amount'], row: { amount: totalRow.debit } },
    notices: [{ tone: 'blue', message: summary.filter(Boolean).join(' · ') }],
    tables: tables.filter((table) => table.rows.length > 0),
  };
}
