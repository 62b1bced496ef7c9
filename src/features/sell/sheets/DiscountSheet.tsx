import { useState } from 'react';

import { ScanRefusalInput } from '@/components/scanner/ScanRefusalInput';
import type { Discount } from '@/domain/cart/Cart';
import { calculateDiscount } from '@/domain/cart/priceCart';
import type { Money } from '@/domain/money';
import { useLocalization } from '@/i18n/useLocalization';
import { useKeypadInput } from '@/ui/keypad/useKeypadInput';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { KeypadSheet } from '@/ui/sheets/KeypadSheet';

interface DiscountSheetProps {
  title: string;
  baseAmount: Money;
  discount: Discount | null;
  onSubmit: (discount: Discount | null) => unknown;
  onClose: () => void;
}

export function DiscountSheet({ title, baseAmount, discount, onSubmit, onClose }: DiscountSheetProps) {
  const { t } = useLocalization();
  const [kind, setKind] = useState(discount?.kind ?? 'percent');
  const inputs = { percent: useKeypadInput('percent'), money: useKeypadInput('money') };
  const value = inputs[kind].value ?? 0;
  const nextDiscount = value > 0 ? { kind, value } : null;
  const exceedsBaseAmount = kind === 'money' && value > baseAmount;

  return (
    <KeypadSheet
      title={title}
      input={inputs[kind]}
      caption={
        exceedsBaseAmount
          ? t('errors.discountExceedsTotal')
          : t('sell.discountResult', {
              baseAmount,
              newAmount: baseAmount - calculateDiscount(baseAmount, nextDiscount),
            })
      }
      captionTone={exceedsBaseAmount ? 'red' : 'neutral'}
      submitLabel={t(discount && !nextDiscount ? 'sell.removeDiscount' : 'sell.applyDiscount')}
      canSubmit={!exceedsBaseAmount && (nextDiscount ?? discount) !== null}
      onSubmit={() => onSubmit(nextDiscount)}
      onClose={onClose}
    >
      <SegmentedControl<Discount['kind']>
        label={t('sell.discount')}
        options={[
          { value: 'percent', label: t('sell.percent') },
          { value: 'money', label: t('sell.amount') },
        ]}
        value={kind}
        onChange={setKind}
      />
      <ScanRefusalInput />
    </KeypadSheet>
  );
}
