import { useState } from 'react';

import { splitTenderedAmount } from '@/domain/debtPayment';
import type { DebtPaymentMethod } from '@/domain/party';
import { useLocalization } from '@/i18n/useLocalization';
import type { Party } from '@/services/parties/getParty';
import type { DebtPayment } from '@/services/parties/recordPartyPayment';
import { useKeypadInput } from '@/ui/keypad/useKeypadInput';
import { Notice } from '@/ui/Notice';
import { RowGroup } from '@/ui/RowGroup';
import { KeypadSheet } from '@/ui/sheets/KeypadSheet';
import { useTheme } from '@/ui/theme';
import { useToast } from '@/ui/useToast';
import { ValueRow } from '@/ui/ValueRow';

import { useDependencies } from '../contexts';
import { DebtPaymentMethodControl } from './DebtPaymentMethodControl';
import { ShiftRequiredNotice } from '../shift/ShiftRequiredNotice';
import { useIsShiftClosed } from '../shift/useIsShiftClosed';

interface DebtPaymentSheetProps {
  party: Party;
  /** The sheet closes when it resolves. */
  onSubmit: (payment: DebtPayment) => Promise<unknown>;
  onClose: () => void;
}

/** Starts at the whole debt; the first digit replaces it. */
export function DebtPaymentSheet({
  party: { partyType, balance },
  onSubmit,
  onClose,
}: DebtPaymentSheetProps) {
  const { t, formatMoney } = useLocalization();
  const theme = useTheme();
  const showToast = useToast();
  const { haptics } = useDependencies();
  // balance falls as soon as the payment is stored, a render before the sheet closes.
  const [debt] = useState(balance);
  const [method, setMethod] = useState<DebtPaymentMethod>('cash');
  const input = useKeypadInput('money', debt);
  const isShiftRequired = useIsShiftClosed() && method === 'cash';
  const { amount, change } = splitTenderedAmount({ partyType, method, debt, tendered: input.value ?? 0 });

  async function submitPayment() {
    await onSubmit({ amount, method });
    haptics.playFeedback('success');
    showToast(
      change > 0 ? t('customers.payment.recordedWithChange', { change }) : t('customers.payment.recorded'),
    );
    onClose();
  }

  function renderResult() {
    if (isShiftRequired) return <ShiftRequiredNotice message={t('customers.payment.shiftRequired')} />;
    if (amount > debt) return <Notice tone="red" message={t('errors.paymentExceedsBalance', { debt })} />;
    return (
      <RowGroup>
        {change > 0 ? (
          <ValueRow
            label={t('customers.payment.change')}
            value={formatMoney(change)}
            valueColor={theme.primary}
            isTotal
          />
        ) : (
          <ValueRow label={t('customers.payment.remainingDebt')} value={formatMoney(debt - amount)} />
        )}
      </RowGroup>
    );
  }

  return (
    <KeypadSheet
      title={t('customers.payment.title')}
      input={input}
      submitLabel={t('customers.payment.submit', { amount })}
      canSubmit={amount > 0 && amount <= debt && !isShiftRequired}
      onSubmit={submitPayment}
      onClose={onClose}
    >
      <DebtPaymentMethodControl partyType={partyType} value={method} onChange={setMethod} />
      {renderResult()}
    </KeypadSheet>
  );
}
