import { useNavigation } from '@react-navigation/native';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import { useState } from 'react';

import { useSession } from '@/components/contexts';
import { UpgradeSheet } from '@/components/UpgradeSheet';
import { useLocalization } from '@/i18n/useLocalization';
import { isProReport, listReportIds } from '@/services/reports/reportAccess';
import type { ReportPeriod } from '@/services/reports/reportPeriod';
import { RowGroup } from '@/ui/RowGroup';

import { REPORT_ICONS } from '../reportIcons';
import { ReportMenuRow } from './ReportMenuRow';

export function ReportMenu({ period }: { period: ReportPeriod }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { isPro, isVatEnabled } = useSession();
  const [isUpgradeSheetOpen, setIsUpgradeSheetOpen] = useState(false);
  return (
    <>
      <RowGroup>
        {listReportIds(isVatEnabled).map((reportId) => (
          <ReportMenuRow
            key={reportId}
            {...REPORT_ICONS[reportId]}
            title={t(`reports.titles.${reportId}`)}
            isLocked={!isPro && isProReport(reportId)}
            onPress={() => navigation.navigate('Report', { reportId, period })}
            onUpgrade={() => setIsUpgradeSheetOpen(true)}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <ReportMenuRow
          icon={FolderArchive}
          tone="purple"
          title={t('reports.accountant.title')}
          subtitle={t('reports.accountant.subtitle')}
          isLocked={!isPro}
          onPress={() => navigation.navigate('AccountantExport')}
          onUpgrade={() => setIsUpgradeSheetOpen(true)}
        />
      </RowGroup>
      {isUpgradeSheetOpen && <UpgradeSheet reason="reports" onClose={() => setIsUpgradeSheetOpen(false)} />}
    </>
  );
}
