import type { Localization } from '@/i18n/createLocalization';
import { useLocalization } from '@/i18n/useLocalization';
import { shareReportPdf } from '@/services/reports/export/shareReport';
import type { Report } from '@/services/reports/Report';
import type { ServiceContext } from '@/services/ServiceContext';

import { useDependencies, useServiceContext } from '../contexts';

type RecordReportBuilder = (
  context: ServiceContext,
  id: string,
  localization: Localization,
) => Promise<Report>;

/** Returns a function that builds the report of one record and opens the share sheet with its PDF. */
export function useSharePdf(buildRecordReport: RecordReportBuilder): (id: string) => Promise<void> {
  const context = useServiceContext();
  const dependencies = useDependencies();
  const localization = useLocalization();
  return async (id) => {
    const report = await buildRecordReport(context, id, localization);
    await shareReportPdf(context, report, { dependencies, localization });
  };
}
