import type { Account } from '@/domain/ledger';
import type { ReportId } from '@/services/reports/reportAccess';
import type { ReportPeriod } from '@/services/reports/reportPeriod';

export type ReportsRoutes = {
  Reports: undefined;
  /** account limits the ledger to one account. */
  Report: { reportId: ReportId; period: ReportPeriod; account?: Account };
  LedgerDocument: { documentId: string };
  AccountantExport: undefined;
};
