import { upperFirst } from 'es-toolkit/string';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { useCurrentDate } from '@/components/contexts';
import type { DateRange } from '@/domain/calendarDate';
import { useLocalization } from '@/i18n/useLocalization';
import { getMonthRange } from '@/services/reports/calendarMonths';
import { IconButton } from '@/ui/IconButton';
import { layoutStyles } from '@/ui/layoutStyles';
import { Text } from '@/ui/Text';

interface MonthPagerProps {
  month: DateRange;
  disabled: boolean;
  onChange: (month: DateRange) => void;
}

export function MonthPager({ month, disabled, onChange }: MonthPagerProps) {
  const { t, formatDatePattern } = useLocalization();
  const currentDate = useCurrentDate();
  return (
    <View style={layoutStyles.row}>
      <IconButton
        icon={ChevronLeft}
        label={t('common.previousMonth')}
        disabled={disabled}
        onPress={() => onChange(getMonthRange(month.startDate, -1))}
      />
      <Text variant="subtitle" align="center" style={layoutStyles.fill}>
        {upperFirst(formatDatePattern(month.startDate, 'LLLL yyyy'))}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('common.nextMonth')}
        disabled={disabled || month.endDate >= currentDate}
        onPress={() => onChange(getMonthRange(month.startDate, 1))}
      />
    </View>
  );
}
