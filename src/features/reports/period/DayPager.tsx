import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';

import { useCurrentDate } from '@/components/contexts';
import { addCalendarDays, type CalendarDate } from '@/domain/calendarDate';
import { useLocalization } from '@/i18n/useLocalization';
import { Chip } from '@/ui/Chip';
import { IconButton } from '@/ui/IconButton';
import { layoutStyles } from '@/ui/layoutStyles';
import { DateSheet } from '@/ui/sheets/DateSheet';

export function DayPager({ date, onChange }: { date: CalendarDate; onChange: (date: CalendarDate) => void }) {
  const { t, formatRelativeDate } = useLocalization();
  const currentDate = useCurrentDate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectDate(selectedDate: CalendarDate) {
    setIsSheetOpen(false);
    onChange(selectedDate);
  }

  return (
    <View style={layoutStyles.row}>
      <Chip isLarge icon={Calendar} label={formatRelativeDate(date)} onPress={() => setIsSheetOpen(true)} />
      <View style={layoutStyles.fill} />
      <IconButton
        icon={ChevronLeft}
        label={t('reports.previousDay')}
        onPress={() => onChange(addCalendarDays(date, -1))}
      />
      <IconButton
        icon={ChevronRight}
        label={t('reports.nextDay')}
        disabled={date >= currentDate}
        onPress={() => onChange(addCalendarDays(date, 1))}
      />
      {isSheetOpen && (
        <DateSheet
          title={t('reports.columns.businessDate')}
          value={date}
          currentDate={currentDate}
          maximumDate={currentDate}
          onSelect={selectDate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
