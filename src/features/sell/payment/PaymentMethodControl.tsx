import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import X from 'lucide-react-native/icons/x';

import { PAYMENT_METHODS, type PaymentMethod } from '@/domain/payment';
import { useLocalization } from '@/i18n/useLocalization';
import { Chip } from '@/ui/Chip';
import { ChipRow } from '@/ui/ChipRow';
import { SegmentedControl } from '@/ui/SegmentedControl';

import type { TenderEntry } from './useTenderEntry';

const METHOD_ICONS = { cash: Banknote, card: CreditCard, transfer: Landmark, credit: NotebookPen };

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
    icon: METHOD_ICONS[method],
  }));
  return (
    <>
      {entry.earlierTenders.length > 0 && (
        <ChipRow>
          {entry.earlierTenders.map((tender, index) => (
            <Chip
              key={index}
              icon={X}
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
