import { useLocalization } from '@/i18n/useLocalization';
import { Chip } from '@/ui/Chip';
import { ChipRow } from '@/ui/ChipRow';

import { useSession } from '../contexts';

/** The one-tap form of VatRateField, for keypad sheets. */
export function VatRateChips({
  value,
  onChange,
}: {
  value: number;
  onChange: (rateBasisPoints: number) => void;
}) {
  const { t, formatPercent } = useLocalization();
  const { vatRates, isVatEnabled } = useSession();
  if (!isVatEnabled) return null;
  return (
    <ChipRow>
      {vatRates.map((rate) => (
        <Chip
          key={rate}
          label={`${t('common.vat')} ${formatPercent(rate)}`}
          isSelected={rate === value}
          onPress={() => onChange(rate)}
        />
      ))}
    </ChipRow>
  );
}
