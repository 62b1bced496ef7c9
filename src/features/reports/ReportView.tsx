import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Coins from 'lucide-react-native/icons/coins';
import Receipt from 'lucide-react-native/icons/receipt-text';

import { useLocalization } from '@/i18n/useLocalization';
import type { Report } from '@/services/reports/Report';
import type { ReportPeriod } from '@/services/reports/reportPeriod';
import { EmptyState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';

import { KeyFiguresCard } from './KeyFiguresCard';
import { TableCard } from './table/TableCard';
import { VirtualizedTable } from './table/VirtualizedTable';
import { useOpenReportLink } from './useOpenReportLink';

interface ReportViewProps {
  report: Report;
  /** The period in which a row opens an account's ledger. */
  period: ReportPeriod;
  onEndReached?: () => void;
}

/** Shows the key figures, then each table that is held in memory. Only the last table is virtualized. */
export function ReportView({ report, period, onEndReached }: ReportViewProps) {
  const { t } = useLocalization();
  const openLink = useOpenReportLink(period);
  const tables = report.tables.filter((table) => !table.streamRows);
  const lastTable = tables.at(-1);
  if (!lastTable) {
    return (
      <EmptyState
        icon={CalendarSearch}
        accentIcons={[Coins, ChartColumn, Receipt]}
        title={t('reports.emptyTitle')}
        message={t('reports.emptyMessage')}
      />
    );
  }
  return (
    <VirtualizedTable
      key={lastTable.title}
      table={lastTable}
      onOpenLink={openLink}
      onEndReached={onEndReached}
    >
      <KeyFiguresCard keyFigures={report.keyFigures} />
      {report.notices.map((notice) => (
        <Notice key={notice.message} {...notice} />
      ))}
      {tables.slice(0, -1).map((table) => (
        <TableCard key={`${table.title} ${table.subtitle}`} table={table} onOpenLink={openLink} />
      ))}
    </VirtualizedTable>
  );
}
