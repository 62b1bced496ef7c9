import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';

import { useCurrentDate } from '@/components/contexts';
import type { CalendarDate } from '@/domain/calendarDate';
import { useLocalization } from '@/i18n/useLocalization';
import { Chip } from '@/ui/Chip';
import { DateSheet } from '@/ui/sheets/DateSheet';

interface ExpiryDateChipProps {
  value: CalendarDate | null;
  onChange: (value: CalendarDate | null) => void;
}

export function ExpiryDateChip({ value, onChange }: ExpiryDateChipProps) {
  const { t, formatShortDate } = useLocalization();
  const currentDate = useCurrentDate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('purchasing.line.expiryDate');

  function selectDate(date: CalendarDate | null) {
    onChange(date);
    setIsSheetOpen(false);
  }

  return (
    <>
      <Chip
        icon={Calendar}
        label={value === null ? title : t('purchasing.line.expires', { date: formatShortDate(value) })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DateSheet
          title={title}
          value={value}
          currentDate={currentDate}
          onSelect={selectDate}
          onClose={() => setIsSheetOpen(false)}
          onClear={() => selectDate(null)}
        />
      )}
    </>
  );
}
