import type { FeatureScreens } from '@/components/navigation/Routes';

import { AccountantExportScreen } from './AccountantExportScreen';
import { LedgerDocumentScreen } from './LedgerDocumentScreen';
import { ReportScreen } from './ReportScreen';
import { ReportsScreen } from './ReportsScreen';

export const reportsScreens: FeatureScreens = {
  insideTabs: { Reports: ReportsScreen, Report: ReportScreen, LedgerDocument: LedgerDocumentScreen },
  aboveTabs: { AccountantExport: AccountantExportScreen },
};
