import { sumBy } from 'es-toolkit/math';
import { useState } from 'react';

import { useBusiness } from '@/components/contexts';
import { useForm } from '@/components/form/useForm';
import type { PaymentMethod } from '@/domain/payment';
import type { Quantity } from '@/domain/quantity';
import { calculateRefundPayment, calculateRefundShare } from '@/domain/refundAmount';
import type { SaleDetail } from '@/services/sales/getSaleDetail';
import { refundInputSchema } from '@/services/sales/refundSale';

/** Goods bought on credit may not be paid for yet, so their refund defaults to the customer's account. */
function selectDefaultMethod({ payments }: SaleDetail): PaymentMethod {
  return (payments.find((payment) => payment.method === 'credit') ?? payments[0])?.method ?? 'cash';
}

/** Holds the refund of sale. A sale with one refundable line starts with that line selected. */
export function useRefundForm(sale: SaleDetail) {
  const { cashRoundingStep } = useBusiness();
  // Saving refetches sale before the screen closes, and the form must not change meanwhile.
  const [refundableLines] = useState(sale.refundableLines);
  const allLines = refundableLines.map(({ lineNumber, quantity }) => ({ lineNumber, quantity }));
  const form = useForm(refundInputSchema, {
    saleId: sale.id,
    lines: allLines.length === 1 ? allLines : [],
    method: selectDefaultMethod(sale),
    isRestocked: true,
    customerId: sale.customerId,
    note: '',
  });

  const selections = refundableLines.map((line) => {
    const quantity =
      form.values.lines.find(({ lineNumber }) => lineNumber === line.lineNumber)?.quantity ?? 0;
    return { line, quantity, amount: calculateRefundShare(line.lineTotal, quantity, line.quantity) };
  });
  const total = sumBy(selections, (selection) => selection.amount);

  function setQuantity(lineNumber: number, quantity: Quantity) {
    form.updateValues((draft) => {
      draft.lines = draft.lines.filter((line) => line.lineNumber !== lineNumber);
      if (quantity > 0) draft.lines.push({ lineNumber, quantity });
      draft.lines.sort((first, second) => first.lineNumber - second.lineNumber);
    });
  }

  return {
    form,
    selections,
    paymentAmount: calculateRefundPayment(total, form.values.method, cashRoundingStep),
    setQuantity,
    selectAllLines: () => form.getFieldProps('lines').onChange(allLines),
  };
}
