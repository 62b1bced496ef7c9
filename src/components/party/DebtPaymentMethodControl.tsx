import { DEBT_PAYMENT_METHODS, type DebtPaymentMethod, type PartyType } from '@/domain/party';
import { useLocalization } from '@/i18n/useLocalization';
import { SegmentedControl } from '@/ui/SegmentedControl';

import { PAYMENT_METHOD_APPEARANCE } from '../paymentMethodAppearance';

interface DebtPaymentMethodControlProps {
  partyType: PartyType;
  value: DebtPaymentMethod;
  onChange: (method: DebtPaymentMethod) => void;
}

export function DebtPaymentMethodControl({ partyType, ...props }: DebtPaymentMethodControlProps) {
  const { t } = useLocalization();

  function formatMethod(method: DebtPaymentMethod): string {
    if (partyType === 'customer') return t(`common.paymentMethods.${method}`);
    return t(method === 'cash' ? 'customers.supplier.fromDrawer' : 'customers.supplier.fromBank');
  }

  const options = DEBT_PAYMENT_METHODS[partyType].map((method) => ({
    value: method,
    label: formatMethod(method),
    icon: PAYMENT_METHOD_APPEARANCE[method].icon,
  }));
  return <SegmentedControl label={t('common.paymentMethod')} options={options} {...props} />;
}
