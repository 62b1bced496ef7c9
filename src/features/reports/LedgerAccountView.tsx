import { useMemo } from 'react';

import { loadNextPage } from '@/components/data/PagedList';
import { QueryView } from '@/components/data/QueryView';
import { usePagedQuery } from '@/components/data/useServiceQuery';
import type { Account } from '@/domain/ledger';
import { useLocalization } from '@/i18n/useLocalization';
import { createLedgerRow } from '@/services/reports/definitions/createLedgerTable';
import { listLedgerEntries } from '@/services/reports/queries/listLedgerEntries';
import type { Report } from '@/services/reports/Report';
import type { ReportPeriod } from '@/services/reports/reportPeriod';

import { ReportView } from './ReportView';

interface LedgerAccountViewProps {
  report: Report;
  account: Account;
  period: ReportPeriod;
}

/** Replaces the row stream of one account's ledger with pages that load while the list scrolls. */
export function LedgerAccountView({ report, account, period }: LedgerAccountViewProps) {
  const { t } = useLocalization();
  const entriesQuery = usePagedQuery(listLedgerEntries, { account, range: report.range });
  const entries = entriesQuery.data;
  const tables = useMemo(() => {
    const entryRows = entries?.map((entry) => createLedgerRow(entry, t)) ?? [];
    return report.tables.map((table) => ({
      ...table,
      rows: [...table.rows, ...entryRows],
      streamRows: undefined,
    }));
  }, [entries, report, t]);
  return (
    <QueryView query={entriesQuery}>
      {() => (
        <ReportView
          report={{ ...report, tables }}
          period={period}
          onEndReached={() => loadNextPage(entriesQuery)}
        />
      )}
    </QueryView>
  );
}
