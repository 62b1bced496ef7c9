import { useState } from 'react';

import { ScanRefusalInput } from '@/components/scanner/ScanRefusalInput';
import type { NewCartLine } from '@/domain/cart/Cart';
import { getFixedAmountFields } from '@/domain/cart/createCartLine';
import { calculateLineAmount } from '@/domain/salePricing';
import { formatLineName } from '@/i18n/formatLineName';
import { useLocalization } from '@/i18n/useLocalization';
import { useKeypadInput } from '@/ui/keypad/useKeypadInput';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { KeypadSheet } from '@/ui/sheets/KeypadSheet';

interface QuantitySheetProps {
  line: NewCartLine;
  isNewLine: boolean;
  onSubmit: (patch: Partial<NewCartLine>) => unknown;
  onClose: () => void;
}

/** Takes a quantity or, for weighed goods, the amount of money that the customer asked for. */
export function QuantitySheet({ line, isNewLine, onSubmit, onClose }: QuantitySheetProps) {
  const { t, formatMoney, formatQuantity, formatUnitPrice } = useLocalization();
  const [isByAmount, setIsByAmount] = useState(line.fixedAmount !== null);
  const quantityInput = useKeypadInput(line.unit, isNewLine ? null : line.quantity);
  const amountInput = useKeypadInput('money', line.fixedAmount);
  const input = isByAmount ? amountInput : quantityInput;
  const value = input.value ?? 0;
  const patch =
    isByAmount && value > 0
      ? getFixedAmountFields(value, line.unitPrice)
      : { quantity: value, fixedAmount: null };
  const resultText = isByAmount
    ? formatQuantity(patch.quantity, line.unit)
    : formatMoney(calculateLineAmount({ ...line, ...patch }));

  return (
    <KeypadSheet
      title={formatLineName(line, t)}
      input={input}
      caption={formatUnitPrice(line.unitPrice, line.unit)}
      submitLabel={`${t(isNewLine ? 'common.add' : 'common.save')} · ${resultText}`}
      canSubmit={value > 0}
      onSubmit={() => onSubmit(patch)}
      onClose={onClose}
    >
      {line.unit !== 'piece' && (
        <SegmentedControl
          label={t('sell.sellBy')}
          options={[
            { value: false, label: t(line.unit === 'kg' ? 'sell.weight' : 'common.quantity') },
            { value: true, label: t('sell.amount') },
          ]}
          value={isByAmount}
          onChange={setIsByAmount}
        />
      )}
      <ScanRefusalInput />
    </KeypadSheet>
  );
}
