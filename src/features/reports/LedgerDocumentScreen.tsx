import { QueryView } from '@/components/data/QueryView';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import type { ScreenProps } from '@/components/navigation/Routes';
import { Screen } from '@/components/screen/Screen';
import { useLocalization } from '@/i18n/useLocalization';
import { buildDocumentReport } from '@/services/reports/definitions/buildDocumentReport';

import { ReportView } from './ReportView';

export function LedgerDocumentScreen({ route }: ScreenProps<'LedgerDocument'>) {
  const reportQuery = useServiceQuery(buildDocumentReport, route.params.documentId, useLocalization());
  return (
    <Screen title={reportQuery.data?.title ?? ''}>
      <QueryView query={reportQuery}>
        {(report) => <ReportView report={report} period={report.range} />}
      </QueryView>
    </Screen>
  );
}
