import { useState } from 'react';

import { CustomerPickerSheet } from '@/components/customer/CustomerPickerSheet';
import { useServiceQuery } from '@/components/data/useServiceQuery';
import { PAYMENT_METHODS, type PaymentMethod } from '@/domain/payment';
import { useLocalization } from '@/i18n/useLocalization';
import { getCustomer } from '@/services/customers/getCustomer';
import { Notice } from '@/ui/Notice';
import { SectionTitle } from '@/ui/SectionTitle';
import { SegmentedControl } from '@/ui/SegmentedControl';

interface RefundMethod {
  method: PaymentMethod;
  customerId: string | null;
}

interface RefundMethodFieldsProps {
  value: RefundMethod;
  /** True when the sale has no customer, so that `credit` needs one to be picked. */
  canChangeCustomer: boolean;
  onChange: (value: RefundMethod) => void;
}

function CreditNotice({ customerId }: { customerId: string }) {
  const { t } = useLocalization();
  const { data: customer } = useServiceQuery(getCustomer, { customerId });
  return (
    customer && <Notice tone="blue" message={t('sales.refund.creditHint', { customerName: customer.name })} />
  );
}

export function RefundMethodFields({ value, canChangeCustomer, onChange }: RefundMethodFieldsProps) {
  const { t } = useLocalization();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectMethod(method: PaymentMethod) {
    if (!canChangeCustomer) onChange({ ...value, method });
    else if (method === 'credit') setIsPickerOpen(true);
    else onChange({ method, customerId: null });
  }

  function selectCustomer(customer: { id: string }) {
    onChange({ method: 'credit', customerId: customer.id });
    setIsPickerOpen(false);
  }

  return (
    <>
      <SectionTitle title={t('sales.refund.method')} />
      <SegmentedControl
        label={t('sales.refund.method')}
        options={PAYMENT_METHODS.map((method) => ({
          value: method,
          label: method === 'credit' ? t('sales.refund.account') : t(`common.paymentMethods.${method}`),
        }))}
        value={value.method}
        onChange={selectMethod}
      />
      {value.method === 'credit' && value.customerId !== null && (
        <CreditNotice customerId={value.customerId} />
      )}
      {isPickerOpen && (
        <CustomerPickerSheet onSelect={selectCustomer} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
