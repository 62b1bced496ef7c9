import X from 'lucide-react-native/icons/x';

import { PAYMENT_METHOD_APPEARANCE } from '@/components/paymentMethodAppearance';
import { PAYMENT_METHODS, type PaymentMethod } from '@/domain/payment';
import { useLocalization } from '@/i18n/useLocalization';
import { Chip } from '@/ui/Chip';
import { ChipRow } from '@/ui/ChipRow';
import { SegmentedControl } from '@/ui/SegmentedControl';

import type { TenderEntry } from './useTenderEntry';

/** The parts already paid, each removable, and the method of the current part. */
export function PaymentMethodControl({
  entry,
  onChange,
}: {
  entry: TenderEntry;
  onChange: (method: PaymentMethod) => void;
}) {
  const { t, formatMoney } = useLocalization();
  const options = PAYMENT_METHODS.map((method) => ({
    value: method,
    label: t(`common.paymentMethods.${method}`),
    icon: PAYMENT_METHOD_APPEARANCE[method].icon,
  }));
  return (
    <>
      {entry.earlierTenders.length > 0 && (
        <ChipRow>
          {entry.earlierTenders.map((tender, index) => (
            <Chip
              key={index}
              icon={X}
              hint={t('common.remove')}
              label={`${t(`common.paymentMethods.${tender.method}`)} ${formatMoney(tender.amount)}`}
              onPress={() => entry.removePart(tender)}
            />
          ))}
        </ChipRow>
      )}
      <SegmentedControl
        label={t('common.paymentMethod')}
        options={options}
        value={entry.method}
        onChange={onChange}
      />
    </>
  );
}
