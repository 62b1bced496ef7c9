import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { range } from 'es-toolkit/math';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { addCalendarDays, type CalendarDate } from '@/domain/calendarDate';
import { useLocalization } from '@/i18n/useLocalization';

import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { layoutStyles } from '../layoutStyles';
import { Text } from '../Text';
import { useTheme } from '../theme';
import { RADIUS } from '../tokens';
import { Touchable } from '../Touchable';
import { Sheet } from './Sheet';

const REFERENCE_MONDAY = '2024-01-01';

/** Replaces the library's header, whose month names are global and which cannot page by year. */
const EmptyHeader = () => null;

interface DateSheetProps {
  title: string;
  value: CalendarDate | null;
  currentDate: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  /** The caller closes the sheet. */
  onSelect: (date: CalendarDate) => unknown;
  onClose: () => void;
  footer?: ReactNode;
}

export function DateSheet({
  value,
  currentDate,
  minimumDate,
  maximumDate,
  onSelect,
  ...props
}: DateSheetProps) {
  const theme = useTheme();
  const { t, language, formatDate, formatDatePattern } = useLocalization();
  const [visibleDate, setVisibleDate] = useState(value ?? currentDate);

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

  function renderDay({ date }: { date?: DateData }) {
    if (!date) return null;
    const { dateString, day } = date;
    const isSelected = dateString === value;
    return (
      <Touchable
        label={formatDate(dateString)}
        aria-selected={isSelected}
        disabled={dateString < (minimumDate ?? dateString) || dateString > (maximumDate ?? dateString)}
        onPress={() => onSelect(dateString)}
        style={[
          styles.day,
          dateString === currentDate && { backgroundColor: theme.tones.green.fill },
          isSelected && { backgroundColor: theme.primary },
        ]}
      >
        <Text weight={500} color={isSelected ? theme.onPrimary : theme.text} maxFontSizeMultiplier={1.4}>
          {day}
        </Text>
      </Touchable>
    );
  }

  return (
    <Sheet {...props}>
      <View style={layoutStyles.wrappingRow}>
        {renderPager('Month', 1, 'LLL')}
        {renderPager('Year', 12, 'yyyy')}
      </View>
      <Card style={styles.card}>
        <View aria-hidden style={styles.weekdays}>
          {range(7).map((dayIndex) => (
            <Text
              key={dayIndex}
              variant="label"
              align="center"
              maxFontSizeMultiplier={1.4}
              style={layoutStyles.fill}
            >
              {formatDatePattern(
                addCalendarDays(REFERENCE_MONDAY, dayIndex),
                language === 'ar' ? 'EEEEE' : 'EEE',
              )}
            </Text>
          ))}
        </View>
        <Calendar
          initialDate={visibleDate}
          firstDay={1}
          hideExtraDays
          customHeader={EmptyHeader}
          dayComponent={renderDay}
          theme={{ calendarBackground: 'transparent', weekVerticalMargin: 0 }}
          style={styles.calendar}
        />
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pager: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  card: { paddingHorizontal: 4, paddingVertical: 12 },
  weekdays: { flexDirection: 'row', paddingHorizontal: 5, paddingBottom: 4 },
  // Six weeks, so that the pagers do not move between months.
  calendar: { minHeight: 6 * 44 },
  day: {
    alignSelf: 'stretch',
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
  },
});
