import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';

import { useCurrentDate } from '@/components/contexts';
import { useLocalization } from '@/i18n/useLocalization';
import { formatDateRange } from '@/services/reports/formatReportValue';
import { PERIOD_PRESETS, resolvePeriod, type ReportPeriod } from '@/services/reports/reportPeriod';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { OptionSheet } from '@/ui/sheets/OptionSheet';

import { DateRangeSheet } from './DateRangeSheet';

interface PeriodChipProps {
  period: ReportPeriod;
  onChange: (period: ReportPeriod) => void;
}

export function PeriodChip({ period, onChange }: PeriodChipProps) {
  const { t, formatShortDate } = useLocalization();
  const currentDate = useCurrentDate();
  const [openSheet, setOpenSheet] = useState<'presets' | 'dates' | null>(null);
  const isPreset = typeof period === 'string';
  return (
    <>
      <Chip
        isLarge
        icon={Calendar}
        label={isPreset ? t(`reports.periods.${period}`) : formatDateRange(period, formatShortDate)}
        onPress={() => setOpenSheet('presets')}
      />
      {openSheet === 'presets' && (
        <OptionSheet
          title={t('reports.period')}
          options={PERIOD_PRESETS.map((preset) => ({ value: preset, label: t(`reports.periods.${preset}`) }))}
          value={isPreset ? period : null}
          onChange={(preset) => onChange(preset ?? period)}
          onClose={() => setOpenSheet(null)}
          footer={
            <Button
              variant="secondary"
              icon={Calendar}
              label={t('reports.periods.custom')}
              onPress={() => setOpenSheet('dates')}
            />
          }
        />
      )}
      {openSheet === 'dates' && (
        <DateRangeSheet
          initialRange={resolvePeriod(period, currentDate)}
          onSubmit={onChange}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
