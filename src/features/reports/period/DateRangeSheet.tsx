import { useState } from 'react';

import { useCurrentDate } from '@/components/contexts';
import { DateField } from '@/components/form/DateField';
import type { DateRange } from '@/domain/calendarDate';
import { useLocalization } from '@/i18n/useLocalization';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/sheets/Sheet';

interface DateRangeSheetProps {
  initialRange: DateRange;
  onSubmit: (range: DateRange) => void;
  onClose: () => void;
}

/** Moving one bound past the other moves both, so the range is always valid. */
export function DateRangeSheet({ initialRange, onSubmit, onClose }: DateRangeSheetProps) {
  const { t } = useLocalization();
  const currentDate = useCurrentDate();
  const [{ startDate, endDate }, setRange] = useState(initialRange);

  function submitRange() {
    onSubmit({ startDate, endDate });
    onClose();
  }

  return (
    <Sheet
      title={t('reports.periods.custom')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={submitRange} />}
    >
      <DateField
        label={t('reports.startDate')}
        value={startDate}
        maximumDate={currentDate}
        onChange={(date) => setRange({ startDate: date, endDate: date > endDate ? date : endDate })}
      />
      <DateField
        label={t('reports.endDate')}
        value={endDate}
        maximumDate={currentDate}
        onChange={(date) => setRange({ startDate: date < startDate ? date : startDate, endDate: date })}
      />
    </Sheet>
  );
}
