import { buildCustomerStatementReport } from '@/services/reports/definitions/buildCustomerStatementReport';

import { useSharePdf } from './useSharePdf';

/** The returned function requires the owner role. */
export function useShareCustomerStatement(): (customerId: string) => Promise<void> {
  return useSharePdf(buildCustomerStatementReport);
}
