import { buildShiftSummaryReport } from '@/services/reports/definitions/buildShiftSummaryReport';

import { useSharePdf } from './useSharePdf';

export function useShareShiftSummary(): (shiftId: string) => Promise<void> {
  return useSharePdf(buildShiftSummaryReport);
}
