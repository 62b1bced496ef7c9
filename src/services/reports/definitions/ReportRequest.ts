import type { DateRange } from '@/domain/calendarDate';
import type { Account } from '@/domain/ledger';

import type { ReportId } from '../reportAccess';

export interface ReportRequest {
  reportId: ReportId;
  /** The stock value is taken at its end. */
  range: DateRange;
  /** Groups product sales by category. */
  isGrouped?: boolean;
  /** Limits the ledger to one account. */
  account?: Account;
}
