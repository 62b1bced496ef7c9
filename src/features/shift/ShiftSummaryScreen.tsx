import { compact } from 'es-toolkit/array';
import FileText from 'lucide-react-native/icons/file-text';

import { ButtonRow } from '@/components/ButtonRow';
import { QueryView } from '@/components/data/QueryView';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import type { ScreenProps } from '@/components/navigation/Routes';
import { useShareShiftSummary } from '@/components/reports/useShareShiftSummary';
import { Screen } from '@/components/screen/Screen';
import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { useLocalization } from '@/i18n/useLocalization';
import { getShiftSummary } from '@/services/shifts/getShiftSummary';
import { Button } from '@/ui/Button';

import { ShiftClosedNotice } from './ShiftClosedNotice';
import { ShiftSummaryContent } from './ShiftSummaryContent';

export function ShiftSummaryScreen({ navigation, route }: ScreenProps<'ShiftSummary'>) {
  const { shiftId, isJustClosed } = route.params;
  const { t, formatShortDate } = useLocalization();
  const summaryQuery = useServiceQuery(getShiftSummary, { shiftId });
  const shareShiftSummary = useShareShiftSummary();
  const dateText = summaryQuery.data && formatShortDate(summaryQuery.data.openedAt);
  return (
    <Screen title={compact([t('shift.summary'), dateText]).join('\n')}>
      <QueryView query={summaryQuery}>
        {(summary) => (
          <>
            <ShiftSummaryContent summary={summary} notice={isJustClosed && <ShiftClosedNotice />} />
            <ScreenFooter>
              <ButtonRow>
                <Button
                  icon={FileText}
                  label={t('shift.exportPdf')}
                  variant={isJustClosed ? 'secondary' : 'primary'}
                  onPress={() => shareShiftSummary(shiftId)}
                />
                {isJustClosed && <Button label={t('common.done')} onPress={() => navigation.goBack()} />}
              </ButtonRow>
            </ScreenFooter>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
