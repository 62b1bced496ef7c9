import { clamp } from 'es-toolkit/math';
import { useState } from 'react';

import { DomainError } from '@/domain/errors/DomainError';
import type { Money } from '@/domain/money';
import { ONE_UNIT, type Quantity } from '@/domain/quantity';
import { formatLineName } from '@/i18n/formatLineName';
import { useLocalization } from '@/i18n/useLocalization';
import type { SaleDetailLine } from '@/services/sales/getSaleDetail';
import { ListRow } from '@/ui/ListRow';
import { NumberSheet } from '@/ui/sheets/NumberSheet';
import { Stepper } from '@/ui/Stepper';

interface RefundLineRowProps {
  /** What remains of the sold line. */
  line: SaleDetailLine;
  quantity: Quantity;
  amount: Money;
  onChange: (quantity: Quantity) => void;
}

export function RefundLineRow({ line, quantity, amount, onChange }: RefundLineRowProps) {
  const { t, formatMoney, formatQuantity } = useLocalization();
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);
  const name = formatLineName(line, t);
  const limitText = t('sales.refund.limit', { quantity: formatQuantity(line.quantity, line.unit) });
  // Weighed goods usually come back whole, so one step selects all of them.
  const step = line.unit === 'piece' ? ONE_UNIT : line.quantity;
  const addQuantity = (delta: Quantity) => onChange(clamp(quantity + delta, 0, line.quantity));

  function submitTypedQuantity(typedQuantity: Quantity) {
    if (typedQuantity > line.quantity) throw new DomainError('refundExceedsSale');
    onChange(typedQuantity);
  }

  const stepper = (
    <Stepper
      valueText={formatQuantity(quantity, line.unit)}
      edit={{ label: t('sales.refund.quantity', { name }), onPress: () => setIsKeypadOpen(true) }}
      decrease={{
        label: t('sales.refund.decrease', { name }),
        disabled: quantity === 0,
        onPress: () => addQuantity(-step),
      }}
      increase={{
        label: t('sales.refund.increase', { name }),
        disabled: quantity === line.quantity,
        onPress: () => addQuantity(step),
      }}
    />
  );
  return (
    <>
      <ListRow
        title={name}
        subtitle={quantity > 0 ? `${limitText} · ${formatMoney(amount)}` : limitText}
        detail={stepper}
      />
      {isKeypadOpen && (
        <NumberSheet
          title={name}
          kind={line.unit}
          initialValue={quantity || line.quantity}
          getCaption={() => limitText}
          onSubmit={(value) => submitTypedQuantity(value ?? 0)}
          onClose={() => setIsKeypadOpen(false)}
        />
      )}
    </>
  );
}
