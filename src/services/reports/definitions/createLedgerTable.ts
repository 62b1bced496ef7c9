import { countDaysBetween, type DateRange } from '@/domain/calendarDate';
import type { Localization } from '@/i18n/createLocalization';

import { createDocumentRow, DOCUMENT_LABEL_COLUMNS } from './createDocumentRow';
import { reportProgress, type LongTaskOptions } from '../../longTask';
import type { ServiceContext } from '../../ServiceContext';
import { EXPORT_CHUNK_SIZE } from '../export/readTableRows';
import type { AccountBalance } from '../queries/getTrialBalance';
import { listLedgerEntries, type LedgerEntry, type LedgerPage } from '../queries/listLedgerEntries';
import type { ReportRow, ReportTable } from '../Report';
import { sumFields } from '../sumFields';

export function createLedgerRow(entry: LedgerEntry, t: Localization['t']): ReportRow {
  const { debit, credit, balance } = entry;
  return {
    ...createDocumentRow(entry, t),
    debit: debit || null,
    credit: credit || null,
    amount: debit - credit,
    balance,
  };
}

/** Holds only the opening balance. Exports stream the entries, and the screen pages them. */
export function createLedgerTable(
  context: ServiceContext,
  { account, openingBalance }: AccountBalance,
  range: DateRange,
  t: Localization['t'],
): ReportTable {
  const dayCount = countDaysBetween(range.startDate, range.endDate) + 1;

  // The total is summed from the entries read, so it matches them even if a sale is recorded meanwhile.
  async function* streamRows(options: LongTaskOptions): AsyncGenerator<ReportRow[]> {
    let totals = { debit: 0, credit: 0 };
    let cursor: LedgerPage['nextCursor'] = null;
    do {
      await reportProgress(
        options,
        cursor ? countDaysBetween(range.startDate, cursor.businessDate) / dayCount : 0,
      );
      const page: LedgerPage = await listLedgerEntries(context, {
        account,
        range,
        cursor,
        pageSize: EXPORT_CHUNK_SIZE,
      });
      totals = sumFields([totals, ...page.rows], ['debit', 'credit']);
      cursor = page.nextCursor;
      yield page.rows.map((entry) => createLedgerRow(entry, t));
    } while (cursor);
    yield [{ ...totals, balance: openingBalance + totals.debit - totals.credit, isTotal: true }];
  }

  return {
    title: t(`reports.accounts.${account}`),
    subtitle: t('reports.hints.creditSign'),
    labelColumns: DOCUMENT_LABEL_COLUMNS,
    figureColumns: ['debit', 'credit', 'balance'],
    columnSets: [{ label: t('reports.columns.balance'), columns: ['amount', 'balance'] }],
    rows: [{ description: t('reports.columns.openingBalance'), balance: openingBalance }],
    streamRows,
  };
}
