import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';

import type { CalendarDate } from '@/domain/calendarDate';
import { useLocalization } from '@/i18n/useLocalization';
import type { FieldProps } from '@/ui/fields/FieldFrame';
import { PickerField } from '@/ui/fields/PickerField';
import { DateSheet } from '@/ui/sheets/DateSheet';

import { useCurrentDate } from '../contexts';

interface DateFieldProps extends FieldProps {
  value: CalendarDate | null;
  onChange: (value: CalendarDate) => void;
  /** Makes the date optional. */
  onClear?: () => void;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

export function DateField({
  value,
  onChange,
  onClear,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps) {
  const { t, formatDate } = useLocalization();
  const currentDate = useCurrentDate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectDate(date: CalendarDate | null) {
    if (date === null) onClear?.();
    else onChange(date);
    setIsSheetOpen(false);
  }

  return (
    <>
      <PickerField
        valueText={value && formatDate(value)}
        placeholder={onClear && t('common.optional')}
        icon={Calendar}
        onPress={() => setIsSheetOpen(true)}
        {...fieldProps}
      />
      {isSheetOpen && (
        <DateSheet
          title={fieldProps.label}
          value={value}
          currentDate={currentDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={selectDate}
          onClose={() => setIsSheetOpen(false)}
          onClear={onClear && (() => selectDate(null))}
        />
      )}
    </>
  );
}
