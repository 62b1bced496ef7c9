import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { listMonthWeeks, type CalendarDate } from '@/domain/calendarDate';
import { useLocalization } from '@/i18n/useLocalization';

import { Button } from '../Button';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { layoutStyles } from '../layoutStyles';
import { Text } from '../Text';
import { useTheme } from '../theme';
import { RADIUS } from '../tokens';
import { Touchable } from '../Touchable';
import { Sheet } from './Sheet';

interface DateSheetProps {
  title: string;
  value: CalendarDate | null;
  currentDate: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  /** The caller closes the sheet. */
  onSelect: (date: CalendarDate) => unknown;
  onClose: () => void;
  /** Offers to remove the date. The caller closes the sheet. */
  onClear?: () => void;
}

export function DateSheet({
  value,
  currentDate,
  minimumDate,
  maximumDate,
  onSelect,
  onClear,
  ...props
}: DateSheetProps) {
  const theme = useTheme();
  const { t, language, firstWeekday, formatDate, formatDatePattern } = useLocalization();
  const [visibleDate, setVisibleDate] = useState(value ?? currentDate);
  const weeks = listMonthWeeks(visibleDate, firstWeekday);

  function renderPager(unit: 'Month' | 'Year', monthCount: number, pattern: string) {
    const shiftMonths = (offset: number) =>
      setVisibleDate(formatISO(addMonths(parseISO(visibleDate), offset), { representation: 'date' }));
    return (
      <View style={styles.pager}>
        <IconButton
          icon={ChevronLeft}
          label={t(`common.previous${unit}`)}
          onPress={() => shiftMonths(-monthCount)}
        />
        <Text weight={600} maxFontSizeMultiplier={1.2}>
          {formatDatePattern(visibleDate, pattern)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t(`common.next${unit}`)}
          onPress={() => shiftMonths(monthCount)}
        />
      </View>
    );
  }

  function renderDay(date: CalendarDate) {
    if (!isSameMonth(parseISO(date), parseISO(visibleDate))) return <View key={date} style={styles.day} />;
    const isSelected = date === value;
    return (
      <Touchable
        key={date}
        label={formatDate(date)}
        aria-selected={isSelected}
        disabled={date < (minimumDate ?? date) || date > (maximumDate ?? date)}
        onPress={() => onSelect(date)}
        style={[
          styles.day,
          date === currentDate && { backgroundColor: theme.tones.green.fill },
          isSelected && { backgroundColor: theme.primary },
        ]}
      >
        <Text weight={500} color={isSelected ? theme.onPrimary : theme.text} maxFontSizeMultiplier={1.4}>
          {formatDatePattern(date, 'd')}
        </Text>
      </Touchable>
    );
  }

  return (
    <Sheet
      {...props}
      footer={
        onClear &&
        value !== null && <Button label={t('common.remove')} variant="secondary" onPress={onClear} />
      }
    >
      <View style={layoutStyles.wrappingRow}>
        {renderPager('Month', 1, 'LLL')}
        {renderPager('Year', 12, 'yyyy')}
      </View>
      <Card style={styles.card}>
        <View aria-hidden style={styles.weekdays}>
          {weeks[0]?.map((date) => (
            <Text
              key={date}
              variant="label"
              align="center"
              maxFontSizeMultiplier={1.4}
              style={layoutStyles.fill}
            >
              {formatDatePattern(date, language === 'ar' ? 'EEEEE' : 'EEE')}
            </Text>
          ))}
        </View>
        {weeks.map((week) => (
          <View key={week[0]} style={styles.week}>
            {week.map(renderDay)}
          </View>
        ))}
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pager: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  card: { paddingHorizontal: 4, paddingVertical: 12 },
  weekdays: { flexDirection: 'row', paddingBottom: 4 },
  week: { flexDirection: 'row' },
  day: {
    flex: 1,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
  },
});
