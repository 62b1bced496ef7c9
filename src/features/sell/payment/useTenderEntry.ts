import { useState } from 'react';

import { useBusiness } from '@/components/contexts';
import type { Money } from '@/domain/money';
import type { PaymentMethod } from '@/domain/payment';
import { calculateChange } from '@/domain/salePayments';
import { buildPayments, calculateAmountDue, type Tender } from '@/domain/tender';
import { useKeypadInput } from '@/ui/keypad/useKeypadInput';

export type TenderEntry = ReturnType<typeof useTenderEntry>;

/** Tracks the tender being typed and, in a split payment, the earlier ones. Nothing typed means exact. */
export function useTenderEntry(total: Money) {
  const { cashRoundingStep } = useBusiness();
  const input = useKeypadInput('money');
  const [method, setMethod] = useState<PaymentMethod>('cash');
  const [isSplit, setIsSplit] = useState(false);
  const [earlierTenders, setEarlierTenders] = useState<Tender[]>([]);

  const amountDue = calculateAmountDue({ total, cashRoundingStep, tenders: earlierTenders }, method);
  const amount = input.value ?? amountDue;
  const tenders = [...earlierTenders, { method, amount }];
  const payments = buildPayments({ total, cashRoundingStep, tenders });

  function selectMethod(nextMethod: PaymentMethod) {
    setMethod(nextMethod);
    input.setValue(null);
  }

  return {
    input,
    method,
    isSplit,
    earlierTenders,
    amount,
    amountDue,
    /** Valid only when isSettled. */
    payments,
    isShort: amount < amountDue,
    isSettled: method === 'cash' ? amount >= amountDue : amount === amountDue,
    change: calculateChange(payments),
    selectMethod,
    toggleSplit() {
      setIsSplit(!isSplit);
      setEarlierTenders([]);
      input.setValue(null);
    },
    /** Accepts the typed amount as one part and continues with nextMethod. */
    acceptPart(nextMethod: PaymentMethod) {
      setIsSplit(true);
      setEarlierTenders(tenders.filter((tender) => tender.amount > 0));
      selectMethod(nextMethod);
    },
    removePart(tender: Tender) {
      setEarlierTenders(earlierTenders.filter((earlierTender) => earlierTender !== tender));
      input.setValue(null);
    },
  };
}
