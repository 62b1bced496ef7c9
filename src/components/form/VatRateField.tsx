import { useLocalization } from '@/i18n/useLocalization';
import type { FieldProps } from '@/ui/fields/FieldFrame';
import { SelectField } from '@/ui/fields/SelectField';

import { useSession } from '../contexts';

interface VatRateFieldProps extends Omit<FieldProps, 'label'> {
  value: number;
  onChange: (rateBasisPoints: number) => void;
}

/** Renders nothing while every VAT rate of the business is 0. */
export function VatRateField(props: VatRateFieldProps) {
  const { t, formatPercent } = useLocalization();
  const { vatRates, isVatEnabled } = useSession();
  if (!isVatEnabled) return null;
  return (
    <SelectField
      label={t('common.vatRate')}
      options={vatRates.map((rate) => ({ value: rate, label: formatPercent(rate) }))}
      {...props}
    />
  );
}
