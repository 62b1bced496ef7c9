import { compact } from 'es-toolkit/array';
import { upperFirst } from 'es-toolkit/string';

import { PagedList } from '@/components/data/PagedList';
import { usePagedQuery } from '@/components/data/useServiceQuery';
import type { ScreenProps } from '@/components/navigation/Routes';
import { Screen } from '@/components/screen/Screen';
import { useLocalization } from '@/i18n/useLocalization';
import { listShifts, type ShiftListRow } from '@/services/shifts/listShifts';
import { Badge } from '@/ui/Badge';
import { ListRow } from '@/ui/ListRow';

import { NoShiftState } from './NoShiftState';
import { describeShiftStatus } from './shiftStatusBadges';
import { useShiftDeviceName } from './useShiftDeviceName';

export function ShiftHistoryScreen({ navigation }: ScreenProps<'ShiftHistory'>) {
  const { t, formatMoney, formatTime, formatDatePattern, formatWeekdayDate } = useLocalization();
  const shiftsQuery = usePagedQuery(listShifts, {});
  const getDeviceName = useShiftDeviceName();

  function renderShift(shift: ShiftListRow) {
    const title = upperFirst(formatWeekdayDate(shift.openedAt, 'EEEE'));
    const timeRange = compact([shift.openedAt, shift.closedAt]).map(formatTime).join(' – ');
    const subtitle = compact([timeRange, getDeviceName(shift)]).join(' · ');
    const badge = describeShiftStatus(shift, t);
    return (
      <ListRow
        title={title}
        subtitle={subtitle}
        value={formatMoney(shift.salesTotal)}
        detail={<Badge {...badge} />}
        label={[title, subtitle, t('shift.salesTitle', { amount: shift.salesTotal }), badge.label].join(', ')}
        onPress={() => navigation.navigate('ShiftSummary', { shiftId: shift.id })}
      />
    );
  }

  return (
    <Screen title={t('shift.history')}>
      {shiftsQuery.data?.length === 0 ? (
        <NoShiftState />
      ) : (
        <PagedList
          query={shiftsQuery}
          getRowKey={(shift) => shift.id}
          getSectionTitle={(shift) => upperFirst(formatDatePattern(shift.openedAt, 'LLLL yyyy'))}
          renderRow={renderShift}
        />
      )}
    </Screen>
  );
}
