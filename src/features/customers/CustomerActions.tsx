import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { useBusiness, useCurrentDate, useDependencies, useIsOwner } from '@/components/contexts';
import { ActionTile } from '@/components/party/ActionTile';
import { useShareCustomerStatement } from '@/components/reports/useShareCustomerStatement';
import { useLocalization } from '@/i18n/useLocalization';
import type { Customer } from '@/services/customers/getCustomer';

export function CustomerActions({ customer }: { customer: Customer }) {
  const { t } = useLocalization();
  const { sharing } = useDependencies();
  const business = useBusiness();
  const currentDate = useCurrentDate();
  const isOwner = useIsOwner();
  const shareStatement = useShareCustomerStatement();

  function shareReminder() {
    return sharing.shareText(
      t('customers.customer.reminderText', {
        customerName: customer.name,
        businessName: business.name,
        balance: customer.balance,
        currentDate,
      }),
    );
  }

  return (
    <>
      <ActionTile
        icon={MessageCircle}
        label={t('customers.customer.remind')}
        disabled={customer.balance <= 0}
        onPress={shareReminder}
      />
      {isOwner && (
        <ActionTile
          icon={FileText}
          label={t('customers.customer.statement')}
          onPress={() => shareStatement(customer.id)}
        />
      )}
    </>
  );
}
