import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import {
  useBusiness,
  useCurrentDate,
  useDependencies,
  useServiceContext,
  useSession,
} from '@/components/contexts';
import { Screen } from '@/components/screen/Screen';
import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { ScreenToolbar } from '@/components/screen/ScreenToolbar';
import { TaskProgress } from '@/components/TaskProgress';
import { useLongTask } from '@/components/useLongTask';
import { useLocalization } from '@/i18n/useLocalization';
import { getMonthRange } from '@/services/reports/calendarMonths';
import { shareReportArchive } from '@/services/reports/export/shareReportArchive';
import { listReportIds } from '@/services/reports/reportAccess';
import { Button } from '@/ui/Button';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { RowGroup } from '@/ui/RowGroup';
import { ScrollContent } from '@/ui/ScrollContent';
import { Text } from '@/ui/Text';

import { MonthPager } from './period/MonthPager';
import { REPORT_ICONS } from './reportIcons';

export function AccountantExportScreen() {
  const localization = useLocalization();
  const { t } = localization;
  const context = useServiceContext();
  const dependencies = useDependencies();
  const { isVatEnabled } = useSession();
  const currentDate = useCurrentDate();
  const task = useLongTask();
  const isFirstMonth = isSameMonth(useBusiness().createdAt, parseISO(currentDate));
  const [month, setMonth] = useState(getMonthRange(currentDate, isFirstMonth ? 0 : -1));

  function shareArchive() {
    return task.runTask((options) =>
      shareReportArchive(context, month, { ...options, dependencies, localization }),
    );
  }

  return (
    <Screen title={t('reports.accountant.title')} headerKind="close">
      <ScreenToolbar>
        <MonthPager month={month} disabled={task.isRunning} onChange={setMonth} />
      </ScreenToolbar>
      <ScrollContent>
        {month.endDate >= currentDate && (
          <Notice tone="blue" message={t('reports.accountant.unfinishedMonth')} />
        )}
        <Text variant="secondary">{t('reports.accountant.description')}</Text>
        <RowGroup>
          {listReportIds(isVatEnabled).map((reportId) => (
            <ListRow
              key={reportId}
              leading={<IconTile {...REPORT_ICONS[reportId]} size={32} />}
              title={t(`reports.titles.${reportId}`)}
            />
          ))}
        </RowGroup>
      </ScrollContent>
      <ScreenFooter>
        {task.isRunning ? (
          <TaskProgress label={t('reports.exporting')} task={task} />
        ) : (
          <Button icon={Share} label={t('reports.accountant.share')} onPress={shareArchive} />
        )}
      </ScreenFooter>
    </Screen>
  );
}
