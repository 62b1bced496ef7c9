import type { Localization } from '@/i18n/createLocalization';

import { createDocumentRow, DOCUMENT_LABEL_COLUMNS } from './createDocumentRow';
import type { ServiceContext } from '../../ServiceContext';
import { DOCUMENT_LIST_NAMES, listDocumentAmounts, type DocumentScope } from '../queries/listDocumentAmounts';
import type { ReportTable } from '../Report';
import { sumFields } from '../sumFields';

/** Returns a table each for the cash movements, debts, refunds and voids that scope has. */
export async function buildDocumentTables(
  context: ServiceContext,
  scope: DocumentScope,
  t: Localization['t'],
): Promise<ReportTable[]> {
  const tables: ReportTable[] = [];
  for (const listName of DOCUMENT_LIST_NAMES) {
    const entries = await listDocumentAmounts(context, scope, listName);
    if (entries.length === 0) continue;
    tables.push({
      title: t(`reports.tables.${listName}`),
      labelColumns: DOCUMENT_LABEL_COLUMNS,
      figureColumns: ['amount'],
      rows: entries.map((entry) => ({ ...createDocumentRow(entry, t), amount: entry.amount })),
      totalRow: sumFields(entries, ['amount']),
    });
  }
  return tables;
}
